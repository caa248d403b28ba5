//! A planned route as the API returns it.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::check::RouteCheck;
use super::maneuver::Maneuver;
use super::warnings::RouteWarning;

/// Every distance and route mile is measured along `routeGeometry`.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Route {
    pub route_id: Uuid,
    /// An encoded polyline of precision 6.
    pub route_geometry: String,
    pub distance_mi: f64,
    pub duration_min: f64,
    pub legs: Vec<RouteLeg>,
    pub maneuvers: Vec<Maneuver>,
    /// Sorted by route mile.
    pub warnings: Vec<RouteWarning>,
    pub check: RouteCheck,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteLeg {
    pub distance_mi: f64,
    pub duration_min: f64,
    pub start_route_mile: f64,
    pub end_route_mile: f64,
    /// Index into the decoded `routeGeometry`. A leg starts at the previous leg's end point.
    pub start_point_index: usize,
    pub end_point_index: usize,
}
