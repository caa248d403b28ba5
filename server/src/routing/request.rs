//! The body of `POST /route` and its limits.

use garde::Validate;
use geo::{Distance, Haversine};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::valhalla::{Location, RoadFilter};
use crate::geometry::Coordinate;
use crate::http::validation::{
    check_condition, check_count, check_latitude, check_longitude, check_name,
};
use crate::http::{ApiError, ApiResult};
use crate::rigs::{Rig, UnitSystem};
use crate::units::METERS_PER_MILE;

pub const MAX_WAYPOINT_COUNT: usize = 50;
pub const MAX_AVOIDED_ROAD_COUNT: usize = 50;
pub const MAX_TRIP_DISTANCE_MI: f64 = 6000.0;
/// Consecutive waypoints nearer than this are the same place.
const MIN_WAYPOINT_SPACING_M: f64 = 5.0;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RouteRequest {
    #[garde(dive)]
    pub rig: Rig,
    #[garde(dive, custom(check_count(2..=MAX_WAYPOINT_COUNT, "A trip needs a start and a destination, and can have up to 50 places in all.")))]
    pub waypoints: Vec<RouteWaypoint>,
    #[serde(default)]
    #[garde(dive, custom(check_count(0..=MAX_AVOIDED_ROAD_COUNT, "A trip can avoid up to 50 roads.")))]
    pub avoided_roads: Vec<AvoidedRoad>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct RouteWaypoint {
    #[garde(custom(check_latitude))]
    pub lat: f64,
    #[garde(custom(check_longitude))]
    pub lon: f64,
    /// Makes the route reach the place by its own access road.
    #[garde(inner(custom(check_name)))]
    pub place_id: Option<String>,
    /// Direction of travel at this point, for a re-plan while driving.
    #[garde(inner(custom(check_heading)))]
    pub heading_deg: Option<f64>,
}

/// A point on a road that the route must not pass, in either direction.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct AvoidedRoad {
    #[garde(custom(check_latitude))]
    pub lat: f64,
    #[garde(custom(check_longitude))]
    pub lon: f64,
    /// Distinguishes the road from one that crosses it.
    #[garde(custom(check_heading))]
    pub heading_deg: f64,
    #[garde(inner(custom(check_name)))]
    pub road_name: Option<String>,
}

fn check_heading(heading_deg: &f64, _context: &()) -> garde::Result {
    check_condition(
        (0.0..=360.0).contains(heading_deg),
        "Enter a heading from 0 to 360.",
    )
}

impl RouteWaypoint {
    pub fn position(&self) -> Coordinate {
        Coordinate {
            lat: self.lat,
            lon: self.lon,
        }
    }

    pub(super) fn to_location(&self) -> Location {
        let road_filter = match self.place_id {
            Some(_) => RoadFilter::AccessRoad,
            None => RoadFilter::Permitted,
        };
        Location {
            heading_deg: self.heading_deg,
            ..Location::new(self.position(), road_filter)
        }
    }
}

impl RouteRequest {
    /// Rejects waypoints that are too near together or too far apart to send to the router.
    pub(super) fn check_spacing(&self) -> ApiResult<()> {
        let mut total_m = 0.0;
        for (leg_index, pair) in self.waypoints.windows(2).enumerate() {
            let [start, end] =
                [&pair[0], &pair[1]].map(|waypoint| waypoint.position().to_index_point().into());
            let distance_m: f64 = Haversine.distance(start, end);
            if distance_m < MIN_WAYPOINT_SPACING_M {
                let [first, second] =
                    [leg_index, leg_index + 1].map(|index| self.name_waypoint(index));
                let message = format!(
                    "You chose the same place for {first} and {second}. Change one of them."
                );
                let path = format!("waypoints[{}]", leg_index + 1);
                return Err(ApiError::invalid_field(path, message).with_leg_index(leg_index));
            }
            total_m += distance_m;
        }
        self.check_distance(total_m / METERS_PER_MILE)
    }

    pub(super) fn check_distance(&self, distance_mi: f64) -> ApiResult<()> {
        if distance_mi <= MAX_TRIP_DISTANCE_MI {
            return Ok(());
        }
        let limit = match self.rig.units {
            UnitSystem::Imperial => "6,000 mi",
            UnitSystem::Metric => "9,656 km",
        };
        let message = format!("A trip can be up to {limit} long. Split this one into two trips.");
        Err(ApiError::unprocessable("trip_too_long", &message)
            .with_field_error("waypoints", message))
    }

    /// How a message to the driver refers to a waypoint.
    pub(super) fn name_waypoint(&self, waypoint_index: usize) -> String {
        match waypoint_index {
            0 => "the start".to_owned(),
            index if index + 1 == self.waypoints.len() => "the destination".to_owned(),
            index => format!("stop {index}"),
        }
    }
}
