//! Merges the records of one business: a node and its area, or a truck stop's several canopies.

mod merge;
#[cfg(test)]
mod tests;

use std::cmp::Reverse;
use std::collections::HashSet;
use std::sync::Arc;

use itertools::Itertools;

use super::model::{NameQuality, OvernightOption};
use super::point_set::PointSet;
use super::{Place, PlaceKind};
use crate::geometry::build_envelope;
use merge::{is_alternative_fuel_only, merge_attributes};

/// How far beyond a tile records are considered, so that adjacent tiles agree on a chain of
/// duplicates that crosses their border.
pub const TILE_MARGIN_M: f64 = 4.0 * MAX_DUPLICATE_DISTANCE_M;
/// A large campground's center can be this far from the node at its entrance.
const MAX_DUPLICATE_DISTANCE_M: f64 = 500.0;
const TRUCK_STOP_LOT_SIZE_M: f64 = 250.0;
/// The extent of a campground's loops and sites.
const CAMPGROUND_SIZE_M: f64 = 250.0;
/// The extent of a store.
const LARGE_LOT_SIZE_M: f64 = 150.0;
/// Covers the gas and diesel canopies of one station.
const STATION_LOT_SIZE_M: f64 = 100.0;
/// Below the distance between twin facilities on the two sides of a divided highway.
const SMALL_LOT_SIZE_M: f64 = 50.0;
/// Two names this close are one business, such as a Shell that is also a Circle K.
const SAME_SPOT_DISTANCE_M: f64 = 15.0;

pub struct ResolvedPlace {
    /// The record, completed with the attributes of its duplicates.
    pub place: Arc<Place>,
    /// False if a duplicate represents the business in lists.
    pub is_listed: bool,
}

/// Visits `records` from best to worst, and lists each one that duplicates no listed record.
pub fn resolve_duplicates<'a>(records: impl Iterator<Item = &'a Arc<Place>>) -> Vec<ResolvedPlace> {
    let records = PointSet::new(records);
    let mut listed_ids = HashSet::new();
    let mut resolved_places = Vec::new();
    for record in sort_best_first(records.list_places()) {
        let duplicates = find_duplicates(record, &records);
        let is_listed = !record.is_unnamed_station()
            && !duplicates
                .iter()
                .any(|other| listed_ids.contains(&other.summary.id));
        if is_listed {
            listed_ids.insert(record.summary.id);
        }
        let mut place = record.clone();
        for duplicate in duplicates {
            merge_attributes(Arc::make_mut(&mut place), duplicate);
        }
        resolved_places.push(ResolvedPlace { place, is_listed });
    }
    resolved_places
}

fn find_duplicates<'a>(record: &Place, records: &'a PointSet) -> Vec<&'a Arc<Place>> {
    let bounds = build_envelope(&[record.coordinate()], MAX_DUPLICATE_DISTANCE_M);
    let nearby_records = records.find_places(bounds);
    sort_best_first(nearby_records.filter(|other| are_duplicates(record, other)))
}

/// The best name wins. Among equals a node does, since an area's center may be far from its roads.
fn sort_best_first<'a>(records: impl Iterator<Item = &'a Arc<Place>>) -> Vec<&'a Arc<Place>> {
    records
        .sorted_by_key(|place| {
            (
                is_alternative_fuel_only(place),
                Reverse(place.identity.name_quality),
                place.summary.id,
            )
        })
        .collect()
}

fn are_duplicates(place: &Place, other: &Place) -> bool {
    place.summary.id != other.summary.id
        && find_max_distance_m([place, other]).is_some_and(|max_distance_m| {
            place.coordinate().distance_m(other.coordinate()) <= max_distance_m
        })
}

/// Returns the distance within which the pair is one business, or `None` if it never is.
fn find_max_distance_m(pair: [&Place; 2]) -> Option<f64> {
    let [first, second] = pair.map(|place| &place.summary);
    let [first_identity, second_identity] = pair.map(|place| &place.identity);
    let worst_name_quality = first_identity
        .name_quality
        .min(second_identity.name_quality);
    let has_anonymous_record = worst_name_quality <= NameQuality::Generic;
    let has_same_name = first_identity.normalized_name == second_identity.normalized_name;
    let has_same_business = !has_anonymous_record
        && (has_same_name
            || is_either_contained(
                &first_identity.business_name,
                &second_identity.business_name,
            ));
    let is_node_and_area = first.id.is_area() != second.id.is_area();
    let has_truck_stop = first.is_truck_stop || second.is_truck_stop;

    if first.kind.is_camping() && second.kind.is_camping() {
        let is_specific = worst_name_quality == NameQuality::Specific;
        Some(
            if is_specific && (has_same_name || (has_same_business && is_node_and_area)) {
                MAX_DUPLICATE_DISTANCE_M
            } else if has_same_business || has_anonymous_record {
                CAMPGROUND_SIZE_M
            } else {
                SAME_SPOT_DISTANCE_M
            },
        )
    } else if first.kind == PlaceKind::Fuel && second.kind == PlaceKind::Fuel {
        Some(match worst_name_quality {
            NameQuality::Generic if has_truck_stop => LARGE_LOT_SIZE_M,
            NameQuality::Missing | NameQuality::Generic => SMALL_LOT_SIZE_M,
            _ if !has_same_business => SAME_SPOT_DISTANCE_M,
            NameQuality::Section => TRUCK_STOP_LOT_SIZE_M,
            _ if has_truck_stop => TRUCK_STOP_LOT_SIZE_M,
            _ => STATION_LOT_SIZE_M,
        })
    } else {
        match (first.overnight_option?, second.overnight_option?) {
            (OvernightOption::Retailer, OvernightOption::Retailer) => {
                has_same_business.then_some(LARGE_LOT_SIZE_M)
            }
            (OvernightOption::RestArea, OvernightOption::RestArea) => {
                let lot_size_m = if is_node_and_area {
                    STATION_LOT_SIZE_M
                } else {
                    SMALL_LOT_SIZE_M
                };
                (has_same_business || has_anonymous_record).then_some(lot_size_m)
            }
            _ => None,
        }
    }
}

/// Whether one name has all the words of the other, as "gothenburg koa" has those of "koa".
fn is_either_contained(name: &str, other_name: &str) -> bool {
    let has_words =
        |name: &str, words: &str| words.split(' ').all(|word| name.split(' ').contains(&word));
    has_words(name, other_name) || has_words(other_name, name)
}
