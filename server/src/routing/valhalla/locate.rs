//! Parses the verbose response of `/locate`.

use anyhow::ensure;
use serde::Deserialize;

use crate::geometry::Coordinate;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum RoadKind {
    Motorway,
    Ramp,
    Track,
    Ordinary,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct NearbyRoad {
    pub kind: RoadKind,
    pub is_unpaved: bool,
    /// The road's nearest point to the requested position.
    pub position: Coordinate,
    pub distance_m: f64,
    /// Direction of travel at `position`. A two-way road is listed once for each direction.
    pub heading_deg: Option<f64>,
}

#[derive(Deserialize)]
struct LocateResult {
    edges: Option<Vec<Candidate>>,
}

#[derive(Deserialize)]
struct Candidate {
    correlated_lat: f64,
    correlated_lon: f64,
    heading: Option<f64>,
    #[serde(default)]
    edge: Edge,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Edge {
    classification: Classification,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Classification {
    #[serde(rename = "classification")]
    road_class: String,
    #[serde(rename = "use")]
    road_use: String,
    surface: String,
}

/// The roads near each of `positions`, nearest first.
pub fn parse_nearby_roads(
    body: &[u8],
    positions: &[Coordinate],
) -> anyhow::Result<Vec<Vec<NearbyRoad>>> {
    let results: Vec<LocateResult> = serde_json::from_slice(body)?;
    ensure!(
        results.len() == positions.len(),
        "wrong number of locate results: result_count={}, expected={}",
        results.len(),
        positions.len()
    );
    let road_lists = results
        .into_iter()
        .zip(positions)
        .map(|(result, &requested)| {
            let candidates = result.edges.into_iter().flatten();
            let mut roads: Vec<NearbyRoad> = candidates
                .map(|candidate| convert_candidate(&candidate, requested))
                .collect();
            roads.sort_by(|a, b| a.distance_m.total_cmp(&b.distance_m));
            roads
        });
    Ok(road_lists.collect())
}

fn convert_candidate(candidate: &Candidate, requested: Coordinate) -> NearbyRoad {
    let Classification {
        road_class,
        road_use,
        surface,
    } = &candidate.edge.classification;
    let kind = match (road_class.as_str(), road_use.as_str()) {
        (_, "ramp") => RoadKind::Ramp,
        (_, "track") => RoadKind::Track,
        ("motorway", _) => RoadKind::Motorway,
        _ => RoadKind::Ordinary,
    };
    let is_unpaved = matches!(
        surface.as_str(),
        "compacted" | "dirt" | "gravel" | "path" | "impassable"
    );
    let position = Coordinate {
        lat: candidate.correlated_lat,
        lon: candidate.correlated_lon,
    };
    NearbyRoad {
        kind,
        is_unpaved,
        position,
        distance_m: requested.distance_m(position),
        heading_deg: candidate.heading,
    }
}
