//! Photon's requests, and the names that drivers see for its features.

use std::time::Duration;

use itertools::Itertools;
use reqwest::RequestBuilder;
use serde::Deserialize;

use super::SearchScope;
use super::results::{GeocodeKind, GeocodeResult};
use super::states::abbreviate_state;
use crate::geometry::Coordinate;
use crate::http::join_url_path;
use crate::http::validation::{check_latitude, check_longitude};
use crate::places::{OsmType, PlaceId};
use crate::state::AppState;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_FEATURE_COUNT: usize = 10;
const REGION_LAYERS: [&str; 3] = ["city", "county", "state"];
const TOWN_SEARCH_RADIUS_KM: f64 = 50.0;

#[derive(Deserialize)]
struct FeatureCollection {
    features: Vec<Feature>,
}

#[derive(Deserialize)]
pub struct Feature {
    geometry: Geometry,
    properties: Properties,
}

#[derive(Deserialize)]
struct Geometry {
    /// Longitude, then latitude.
    coordinates: [f64; 2],
}

#[derive(Deserialize)]
struct Properties {
    #[serde(rename = "type")]
    layer: Option<String>,
    name: Option<String>,
    housenumber: Option<String>,
    street: Option<String>,
    city: Option<String>,
    county: Option<String>,
    state: Option<String>,
    osm_type: Option<String>,
    osm_id: Option<i64>,
}

pub async fn fetch_features(
    state: &AppState,
    text: &str,
    position: Option<Coordinate>,
    scope: SearchScope,
) -> reqwest::Result<Vec<Feature>> {
    let mut request = build_request(state, "api")
        .query(&[("q", text), ("lang", "en"), ("countrycode", "US")])
        .query(&[("limit", MAX_FEATURE_COUNT)]);
    if let Some(Coordinate { lat, lon }) = position {
        request = request.query(&[("lat", lat), ("lon", lon)]);
    }
    if scope == SearchScope::Regions {
        request = request.query(&REGION_LAYERS.map(|layer| ("layer", layer)));
    }
    send_request(request).await
}

/// Returns at most one feature, within `TOWN_SEARCH_RADIUS_KM` of the position.
pub async fn fetch_nearest_town(
    state: &AppState,
    Coordinate { lat, lon }: Coordinate,
) -> reqwest::Result<Vec<Feature>> {
    let request = build_request(state, "reverse")
        .query(&[
            ("lat", lat),
            ("lon", lon),
            ("radius", TOWN_SEARCH_RADIUS_KM),
        ])
        .query(&[("layer", "city"), ("lang", "en"), ("limit", "1")]);
    send_request(request).await
}

fn build_request(state: &AppState, path: &str) -> RequestBuilder {
    state
        .http_client
        .get(join_url_path(&state.config.geocoder_url, path))
        .timeout(REQUEST_TIMEOUT)
}

async fn send_request(request: RequestBuilder) -> reqwest::Result<Vec<Feature>> {
    let collection: FeatureCollection = request.send().await?.error_for_status()?.json().await?;
    Ok(collection.features)
}

impl Feature {
    /// Returns `None` for a feature with neither a name nor a street, or with an invalid position.
    pub fn to_result(&self) -> Option<GeocodeResult> {
        let (kind, name, description) = self.properties.build_labels()?;
        let [lon, lat] = self.geometry.coordinates;
        check_latitude(&lat, &()).ok()?;
        check_longitude(&lon, &()).ok()?;
        Some(GeocodeResult {
            name,
            description: Some(description).filter(|text| !text.is_empty()),
            kind,
            lat,
            lon,
            place_id: None,
        })
    }

    /// The ID that this OpenStreetMap element has if it is one of our places.
    pub fn to_place_id(&self) -> Option<PlaceId> {
        let osm_type = match self.properties.osm_type.as_deref()? {
            "N" => OsmType::Node,
            "W" => OsmType::Way,
            "R" => OsmType::Relation,
            _ => return None,
        };
        Some(PlaceId::new(osm_type, self.properties.osm_id?))
    }
}

impl Properties {
    /// Returns the kind, the name and the description.
    fn build_labels(&self) -> Option<(GeocodeKind, String, String)> {
        let state = self.state.as_deref();
        let state_code = state.map(abbreviate_state);
        let county = self.county.as_deref();
        let town = self.city.as_deref().or(county);
        let address = self
            .street
            .as_ref()
            .map(|street| self.housenumber.iter().chain([street]).join(" "));

        let Some(name) = self.name.as_deref() else {
            return Some((
                GeocodeKind::Address,
                address?,
                join_parts(&[town, state_code]),
            ));
        };
        let name_with_state = join_parts(&[Some(name), state_code]);
        Some(match self.layer.as_deref() {
            Some("state" | "country") => (GeocodeKind::Region, name.to_owned(), String::new()),
            Some("county") => (GeocodeKind::Region, name_with_state, join_parts(&[state])),
            Some("city") => (
                GeocodeKind::Town,
                name_with_state,
                join_parts(&[county, state]),
            ),
            Some("district" | "locality") => (
                GeocodeKind::Town,
                name_with_state,
                join_parts(&[town, state]),
            ),
            Some("street") => (
                GeocodeKind::Address,
                name.to_owned(),
                join_parts(&[town, state_code]),
            ),
            _ => (
                GeocodeKind::Landmark,
                name.to_owned(),
                join_parts(&[address.as_deref(), town, state_code]),
            ),
        })
    }
}

fn join_parts(parts: &[Option<&str>]) -> String {
    parts.iter().flatten().join(", ")
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    fn format_labels(properties: Value) -> Option<String> {
        let properties: Properties = serde_json::from_value(properties).unwrap();
        let (kind, name, description) = properties.build_labels()?;
        Some(format!("{kind:?} | {name} | {description}"))
    }

    #[test]
    fn town_name_has_the_state_code() {
        let town = json!({"type": "city", "name": "Moab", "county": "Grand", "state": "Utah"});

        assert_eq!(
            format_labels(town).unwrap(),
            "Town | Moab, UT | Grand, Utah"
        );
    }

    #[test]
    fn state_name_is_not_repeated() {
        let state = json!({"type": "state", "name": "Utah", "state": "Utah"});

        assert_eq!(format_labels(state).unwrap(), "Region | Utah | ");
    }

    #[test]
    fn unnamed_house_is_named_by_its_address() {
        let house =
            json!({"housenumber": "12", "street": "Main Street", "city": "Ely", "state": "NV"});

        assert_eq!(
            format_labels(house).unwrap(),
            "Address | 12 Main Street | Ely, NV"
        );
    }

    #[test]
    fn landmark_is_described_by_its_street() {
        let landmark =
            json!({"type": "house", "name": "Depot", "street": "Avenue A", "city": "Ely"});

        assert_eq!(
            format_labels(landmark).unwrap(),
            "Landmark | Depot | Avenue A, Ely"
        );
    }

    #[test]
    fn feature_without_name_or_street_is_omitted() {
        assert_eq!(format_labels(json!({"housenumber": "12"})), None);
    }
}
