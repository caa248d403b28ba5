//! Combines the attributes of two records of one business.

use itertools::Itertools;

use crate::places::model::{Amenity, NameQuality, Place, PlaceCaveat, PlaceKind};
use crate::places::parser::UNNAMED_CAMPGROUND;
use crate::rigs::FuelType;

pub fn is_alternative_fuel_only(place: &Place) -> bool {
    place.summary.unavailable_fuel_types == [FuelType::Gas, FuelType::Diesel]
}

/// Fills in what `place` lacks. Of two restrictions the lower one applies.
pub fn merge_attributes(place: &mut Place, duplicate: &Place) {
    merge_names(place, duplicate);
    merge_unavailable_fuel_types(place, duplicate);
    place.ban = place.ban.or(duplicate.ban);
    let (summary, other) = (&mut place.summary, &duplicate.summary);
    if other.kind == PlaceKind::RvPark {
        summary.kind = PlaceKind::RvPark;
        if summary.caveat == Some(PlaceCaveat::RvAccessUnconfirmed) {
            summary.caveat = other.caveat;
        }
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

fn merge_names(place: &mut Place, duplicate: &Place) {
    let name = &mut place.summary.name;
    match (place.identity.name_quality, duplicate.identity.name_quality) {
        // "Conoco (Trucks)" and "Conoco (Cars)" together are "Conoco".
        (NameQuality::Section, _) => name.truncate(name.find(" (").unwrap_or(name.len())),
        // Neither "Campsite 101" nor "Campsite 102" names the campground that both are part of.
        (NameQuality::Generic, NameQuality::Generic)
            if place.summary.kind.is_camping() && *name != duplicate.summary.name =>
        {
            UNNAMED_CAMPGROUND.clone_into(name);
        }
        _ => {}
    }
}

/// What a truck lane or a propane tank lacks says nothing about the station's other pumps.
fn merge_unavailable_fuel_types(place: &mut Place, duplicate: &Place) {
    let [is_section, is_duplicate_section] = [&*place, duplicate].map(|record| {
        is_alternative_fuel_only(record)
            || matches!(
                record.identity.name_quality,
                NameQuality::Generic | NameQuality::Section
            )
    });
    let fuel_types = &mut place.summary.unavailable_fuel_types;
    let other_fuel_types = &duplicate.summary.unavailable_fuel_types;
    if is_section {
        fuel_types.retain(|fuel_type| other_fuel_types.contains(fuel_type));
    } else if fuel_types.is_empty() && !is_duplicate_section {
        fuel_types.clone_from(other_fuel_types);
    }
}
