//! Turn-by-turn instructions.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ManeuverKind {
    Depart,
    Arrive,
    Straight,
    SlightLeft,
    SlightRight,
    Left,
    Right,
    SharpLeft,
    SharpRight,
    UTurnLeft,
    UTurnRight,
    RampLeft,
    RampRight,
    ExitLeft,
    ExitRight,
    KeepLeft,
    KeepRight,
    Merge,
    Roundabout,
    RoundaboutExit,
    Ferry,
}

/// Each leg starts with a `depart` maneuver and ends with an `arrive` maneuver.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Maneuver {
    pub index: usize,
    pub leg_index: usize,
    pub kind: ManeuverKind,
    pub instruction: String,
    /// This maneuver alone, with no distance, so that it suits either unit system.
    pub spoken_instruction: String,
    #[schema(required)]
    pub road_name: Option<String>,
    #[schema(required)]
    pub exit_number: Option<String>,
    /// Distance from this maneuver to the next.
    pub distance_mi: f64,
    /// Time from this maneuver to the next.
    pub duration_min: f64,
    pub route_mile: f64,
    pub point_index: usize,
    pub lat: f64,
    pub lon: f64,
}

/// Driving time between two route miles, assuming a constant speed within each maneuver.
pub fn measure_duration_min(maneuvers: &[Maneuver], start_mile: f64, end_mile: f64) -> f64 {
    maneuvers
        .iter()
        .filter(|maneuver| maneuver.distance_mi > 0.0)
        .map(|maneuver| {
            let overlap_mi = end_mile.min(maneuver.route_mile + maneuver.distance_mi)
                - start_mile.max(maneuver.route_mile);
            maneuver.duration_min * overlap_mi.max(0.0) / maneuver.distance_mi
        })
        .sum()
}
