//! Merges the records of one business: a node and its area, or a truck stop's several canopies.
//!
//! A record's outcome depends only on the records around it, so tiles can be resolved separately
//! and in any order.

#[cfg(test)]
mod tests;

use std::cmp::Reverse;
use std::sync::Arc;

use itertools::Itertools;

use super::model::{Amenity, NameQuality, OvernightOption};
use super::tile::PlaceTree;
use super::{Place, PlaceKind};
use crate::geometry::build_envelope;
use crate::rigs::FuelType;

/// A large campground's center can be this far from the node at its entrance.
pub const MAX_DUPLICATE_DISTANCE_M: f64 = 500.0;
const TRUCK_STOP_LOT_SIZE_M: f64 = 250.0;
/// The extent of a store, or of a group of unnamed campsites.
const LARGE_LOT_SIZE_M: f64 = 150.0;
const NODE_TO_AREA_DISTANCE_M: f64 = 100.0;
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

pub fn resolve_duplicates(record: &Arc<Place>, nearby_records: &PlaceTree) -> ResolvedPlace {
    let duplicates = nearby_records
        .locate_in_envelope(build_envelope(
            &[record.coordinate()],
            MAX_DUPLICATE_DISTANCE_M,
        ))
        .map(|entry| &*entry.data)
        .filter(|other| are_duplicates(record, other))
        .sorted_by_key(|other| Reverse(rank_record(other)))
        .collect_vec();
    let mut place = record.clone();
    for duplicate in &duplicates {
        merge_attributes(Arc::make_mut(&mut place), duplicate);
    }
    let is_best_record = duplicates
        .iter()
        .all(|other| rank_record(other) < rank_record(record));
    ResolvedPlace {
        place,
        is_listed: is_best_record && !record.is_unnamed_station(),
    }
}

/// The best name wins. Among equals a node does, since an area's center may be far from its roads.
fn rank_record(place: &Place) -> impl Ord + use<> {
    (
        !is_alternative_fuel_only(place),
        place.identity.name_quality,
        Reverse(place.summary.id),
    )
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
        && (has_same_name || first_identity.business_name == second_identity.business_name);
    let is_node_and_area = first.id.is_area() != second.id.is_area();
    let lot_size_m = if is_node_and_area {
        NODE_TO_AREA_DISTANCE_M
    } else {
        SMALL_LOT_SIZE_M
    };
    let has_truck_stop = first.is_truck_stop || second.is_truck_stop;

    if first.kind.is_camping() && second.kind.is_camping() {
        let is_specific = worst_name_quality == NameQuality::Specific;
        Some(
            if is_specific && (has_same_name || (has_same_business && is_node_and_area)) {
                MAX_DUPLICATE_DISTANCE_M
            } else if has_same_business || has_anonymous_record {
                LARGE_LOT_SIZE_M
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
            _ => lot_size_m,
        })
    } else {
        match (first.overnight_option?, second.overnight_option?) {
            (OvernightOption::Retailer, OvernightOption::Retailer) => {
                has_same_business.then_some(LARGE_LOT_SIZE_M)
            }
            (OvernightOption::RestArea, OvernightOption::RestArea) => {
                (has_same_business || has_anonymous_record).then_some(lot_size_m)
            }
            _ => None,
        }
    }
}

fn is_alternative_fuel_only(place: &Place) -> bool {
    place.summary.unavailable_fuel_types == [FuelType::Gas, FuelType::Diesel]
}

/// Fills in what `place` lacks. Of two restrictions the lower one applies.
fn merge_attributes(place: &mut Place, duplicate: &Place) {
    let (summary, other) = (&mut place.summary, &duplicate.summary);
    if other.kind == PlaceKind::RvPark {
        summary.kind = PlaceKind::RvPark;
    }
    // A fee on either record means that the place is not known to be free.
    summary.free = summary.free.into_iter().chain(other.free).min();
    summary.hookups = summary.hookups.max(other.hookups);
    summary.is_truck_stop |= other.is_truck_stop;
    summary.amenities = summary
        .amenities
        .iter()
        .merge(&other.amenities)
        .dedup()
        .copied()
        .collect();
    // A propane tank on the lot says nothing about the pumps.
    if summary.unavailable_fuel_types.is_empty() && !is_alternative_fuel_only(duplicate) {
        summary
            .unavailable_fuel_types
            .clone_from(&other.unavailable_fuel_types);
    }
    if summary.amenities.contains(&Amenity::Diesel) {
        summary
            .unavailable_fuel_types
            .retain(|&fuel_type| fuel_type != FuelType::Diesel);
    }
    for (maximum, other_maximum) in [
        (&mut summary.max_length_ft, other.max_length_ft),
        (&mut summary.max_height_in, other.max_height_in),
        (&mut summary.max_width_in, other.max_width_in),
        (&mut summary.max_weight_lb, other.max_weight_lb),
    ] {
        *maximum = maximum
            .iter()
            .copied()
            .chain(other_maximum)
            .reduce(f64::min);
    }

    let (details, other_details) = (&mut place.details, &duplicate.details);
    for (text, other_text) in [
        (&mut summary.phone, &other.phone),
        (&mut details.town, &other_details.town),
        (&mut details.website, &other_details.website),
        (&mut details.opening_hours, &other_details.opening_hours),
        (&mut details.max_stay, &other_details.max_stay),
    ] {
        *text = text.take().or_else(|| other_text.clone());
    }
    details.rating = details.rating.or(other_details.rating);
    details.photo_urls = details
        .photo_urls
        .iter()
        .chain(&other_details.photo_urls)
        .unique()
        .cloned()
        .collect();
}
