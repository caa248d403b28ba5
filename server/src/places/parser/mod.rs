//! The tag parser that the import and Overpass share.

mod contact;
mod facilities;
mod feature;
mod fuel;
mod maximums;
mod name;
mod tags;
#[cfg(test)]
mod tests;
mod truck_stops;
mod usability;

use super::model::{PlaceDetails, PlaceSummary};
use super::{Place, PlaceId, round_to_decimals};
use crate::geometry::Coordinate;
use crate::restrictions::Dimension;
pub use feature::is_place_tag;
use feature::{Feature, classify_feature};
use fuel::{FuelService, parse_fuel_service};
use maximums::parse_place_maximum;
pub use name::{UNNAMED_CAMPGROUND, normalize_name};
use tags::Tags;

/// The precision of OpenStreetMap.
const COORDINATE_DECIMAL_COUNT: i32 = 7;

/// Returns `None` for an element that is not a place, or that an RV cannot use. The `coordinate`
/// of a way or relation is the center of its bounding box.
pub fn parse_place(id: PlaceId, coordinate: Coordinate, tags: &[(&str, &str)]) -> Option<Place> {
    let tags = Tags(tags);
    let normalized_name = normalize_name(name::find_name(tags).unwrap_or_default());
    let feature = classify_feature(tags, &normalized_name)?;
    if !usability::is_usable(feature, tags, &normalized_name) {
        return None;
    }
    let identity = name::build_identity(feature, tags, &normalized_name);
    let fuel_service = match feature {
        Feature::Station => parse_fuel_service(tags, &normalized_name),
        _ => FuelService::default(),
    };
    if fuel_service.lacks_every_rv_fuel() {
        return None;
    }
    let summary = PlaceSummary {
        id,
        lat: round_to_decimals(coordinate.lat, COORDINATE_DECIMAL_COUNT),
        lon: round_to_decimals(coordinate.lon, COORDINATE_DECIMAL_COUNT),
        name: name::build_display_name(feature, tags, &normalized_name),
        kind: feature.kind(),
        free: facilities::parse_free(tags),
        hookups: facilities::parse_hookups(tags),
        is_truck_stop: fuel_service.is_truck_stop,
        overnight_option: feature.overnight_option(),
        caveat: usability::find_caveat(feature, tags, &identity),
        amenities: facilities::parse_amenities(tags, &fuel_service),
        unavailable_fuel_types: fuel_service.unavailable_fuel_types,
        max_length_ft: parse_place_maximum(tags, "maxlength", Dimension::Length),
        max_height_in: parse_place_maximum(tags, "maxheight", Dimension::Height),
        max_width_in: parse_place_maximum(tags, "maxwidth", Dimension::Width),
        max_weight_lb: parse_place_maximum(tags, "maxweight", Dimension::Weight),
        phone: contact::parse_phone(tags),
    };
    let details = PlaceDetails {
        town: contact::parse_town(tags),
        rating: facilities::parse_rating(tags),
        website: contact::parse_website(tags),
        opening_hours: tags.get("opening_hours").map(str::to_owned),
        max_stay: facilities::parse_max_stay(tags),
        photo_urls: contact::parse_photo_urls(tags),
    };
    let place = Place {
        summary,
        details,
        identity,
        ban: usability::find_ban(tags),
    };
    let has_restriction = place.summary.list_maximums().next().is_some();
    (has_restriction || !place.is_unnamed_station()).then_some(place)
}
