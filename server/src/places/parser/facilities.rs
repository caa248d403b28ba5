//! Fees, hookups, amenities and ratings. An absent tag is unknown, never no.

use super::fuel::FuelService;
use super::tags::Tags;
use crate::places::model::{Amenity, Hookups};

const STAR_RANGE: std::ops::RangeInclusive<f64> = 1.0..=5.0;

/// A place is free only if it never charges, since a trip has no date.
pub fn parse_free(tags: Tags) -> Option<bool> {
    let has_conditional_fee = tags
        .get("fee:conditional")
        .is_some_and(|rules| rules.split(';').any(|rule| rule.trim().starts_with("yes")));
    if has_conditional_fee {
        return Some(false);
    }
    let fee = tags.get("fee")?.to_lowercase();
    Some(matches!(fee.as_str(), "no" | "donation" | "free"))
}

pub fn parse_hookups(tags: Tags) -> Hookups {
    let has_water = tags.is_affirmed("water_hookup");
    match tags.is_affirmed("power_supply") {
        true if has_water && tags.is_affirmed("sewer_hookup") => Hookups::Full,
        true => Hookups::Electric,
        false if has_water => Hookups::Water,
        false if tags.is_no("power_supply") => Hookups::None,
        false => Hookups::Unknown,
    }
}

pub fn parse_amenities(tags: Tags, fuel_service: &FuelService) -> Vec<Amenity> {
    let has_drinking_water = tags.is_affirmed("water_point")
        || (tags.is_affirmed("drinking_water")
            && !tags.has_value("drinking_water", &["untreated"]));
    [
        (Amenity::Diesel, fuel_service.has_diesel),
        (Amenity::Propane, fuel_service.has_propane),
        (
            Amenity::DumpStation,
            tags.is_affirmed("sanitary_dump_station"),
        ),
        (Amenity::DrinkingWater, has_drinking_water),
        (Amenity::Toilets, tags.is_affirmed("toilets")),
        (Amenity::Showers, tags.is_affirmed("shower")),
        (
            Amenity::Wifi,
            tags.has_value("internet_access", &["wlan", "wifi", "yes"]),
        ),
    ]
    .into_iter()
    .filter_map(|(amenity, is_present)| is_present.then_some(amenity))
    .collect()
}

/// Reads `stars`. The suffix of `4S` means "superior".
pub fn parse_rating(tags: Tags) -> Option<f64> {
    let stars = tags
        .get("stars")?
        .trim_end_matches(['S', 's'])
        .parse()
        .ok()?;
    STAR_RANGE.contains(&stars).then_some(stars)
}

/// Reads `maxstay`, which means nothing without a number and a unit.
pub fn parse_max_stay(tags: Tags) -> Option<String> {
    tags.get("maxstay")
        .filter(|value| value.starts_with(char::is_numeric) && value.ends_with(char::is_alphabetic))
        .map(str::to_owned)
}
