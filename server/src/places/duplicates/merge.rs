//! Combines the attributes of two records of one business.

use itertools::Itertools;

use crate::places::model::{Amenity, NameQuality, Place, PlaceCaveat, PlaceKind};
use crate::rigs::FuelType;

pub fn is_alternative_fuel_only(place: &Place) -> bool {
    place.summary.unavailable_fuel_types == [FuelType::Gas, FuelType::Diesel]
}

/// Fills in what `place` lacks. Of two restrictions the lower one applies.
pub fn merge_attributes(place: &mut Place, duplicate: &Place) {
    let (summary, other) = (&mut place.summary, &duplicate.summary);
    if other.kind == PlaceKind::RvPark {
        summary.kind = PlaceKind::RvPark;
        if summary.caveat == Some(PlaceCaveat::RvAccessUnconfirmed) {
            summary.caveat = other.caveat;
        }
    }
    // "Conoco (Trucks)" and "Conoco (Cars)" together are "Conoco".
    if place.identity.name_quality == NameQuality::Section
        && let Some(label_offset) = summary.name.find(" (")
    {
        summary.name.truncate(label_offset);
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
