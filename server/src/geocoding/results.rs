//! Search results, and the merging of the geocoder's with our own.

use serde::Serialize;
use utoipa::ToSchema;

use crate::geometry::Coordinate;
use crate::places::{Place, PlaceKind};

/// A business is often mapped several times: as a node, a building and its grounds.
const DUPLICATE_RADIUS_M: f64 = 300.0;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GeocodeKind {
    Town,
    Region,
    Address,
    Landmark,
    Campground,
    RvPark,
    OvernightOther,
    Fuel,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GeocodeResult {
    /// "Denver, CO", "12 Main Street" or "Pine RV".
    pub name: String,
    /// Where the result is, for a second line.
    #[schema(required)]
    pub description: Option<String>,
    pub kind: GeocodeKind,
    pub lat: f64,
    pub lon: f64,
    #[schema(required)]
    pub place_id: Option<String>,
}

impl From<&Place> for GeocodeResult {
    fn from(place: &Place) -> Self {
        Self {
            name: place.summary.name.to_string(),
            description: place.details.town.clone(),
            kind: match place.summary.kind {
                PlaceKind::Campground => GeocodeKind::Campground,
                PlaceKind::RvPark => GeocodeKind::RvPark,
                PlaceKind::OvernightOther => GeocodeKind::OvernightOther,
                PlaceKind::Fuel => GeocodeKind::Fuel,
            },
            lat: place.summary.lat,
            lon: place.summary.lon,
            place_id: Some(place.summary.id.to_string()),
        }
    }
}

impl GeocodeResult {
    fn to_coordinate(&self) -> Coordinate {
        Coordinate {
            lat: self.lat,
            lon: self.lon,
        }
    }

    fn is_duplicate_of(&self, other: &Self) -> bool {
        if self.place_id.is_some() && other.place_id.is_some() {
            return self.place_id == other.place_id;
        }
        let is_nearby = self.to_coordinate().distance_m(other.to_coordinate()) < DUPLICATE_RADIUS_M;
        // A street has a feature per segment, and a town one for its centre and its boundary.
        let is_same_area = self.kind == other.kind
            && self.kind != GeocodeKind::Landmark
            && self.description == other.description;
        self.name.eq_ignore_ascii_case(&other.name) && (is_nearby || is_same_area)
    }
}

/// Inserts our places after the geocoder's leading towns and regions, so that "Denver" lists the
/// city before Denver RV Park, and removes duplicates.
pub fn merge_results(
    mut geocoder_results: Vec<GeocodeResult>,
    place_results: Vec<GeocodeResult>,
) -> Vec<GeocodeResult> {
    let area_count = geocoder_results
        .iter()
        .take_while(|result| matches!(result.kind, GeocodeKind::Town | GeocodeKind::Region))
        .count();
    geocoder_results.splice(area_count..area_count, place_results);

    let mut results: Vec<GeocodeResult> = Vec::new();
    for candidate in geocoder_results {
        match results
            .iter_mut()
            .find(|result| candidate.is_duplicate_of(result))
        {
            // Most of our places have no address tags, but the geocoder knows their town.
            Some(result) => {
                result.description = result.description.take().or(candidate.description)
            }
            None => results.push(candidate),
        }
    }
    results
}
