//! Why a leg has no route, and how the API says so.

use super::request::RouteRequest;
use crate::http::ApiError;
use crate::restrictions::RestrictionSummary;

#[derive(Clone, Debug)]
pub enum RefusalCause {
    Restriction(RestrictionSummary),
    AvoidedRoad {
        road_name: Option<String>,
    },
    NoRoadAtOrigin,
    NoRoadAtDestination,
    /// The router does not say at which end of the leg.
    NoRoadAtEitherEnd,
    NoAccessRoad,
    NoConnection,
    /// Only a request that ignores restrictions has a path, yet the rig meets its weight restrictions.
    MisreadWeight,
    LegTooLong,
}

#[derive(Debug)]
pub struct Refusal {
    pub leg_index: usize,
    pub cause: RefusalCause,
}

impl Refusal {
    pub fn into_api_error(self, request: &RouteRequest) -> ApiError {
        let [origin, destination] =
            [self.leg_index, self.leg_index + 1].map(|index| request.name_waypoint(index));
        let leg = format!("from {origin} to {destination}");
        let describe_missing_road = |waypoint: &str| {
            format!("We found no road to drive near {waypoint}. Choose a spot closer to a road.")
        };
        let (code, message) = match self.cause {
            RefusalCause::Restriction(restriction) => (
                "no_legal_route",
                format!(
                    "No route {leg} fits your rig. The way there has {}.",
                    restriction.describe(request.rig.units)
                ),
            ),
            RefusalCause::AvoidedRoad { road_name } => (
                "no_legal_route",
                format!(
                    "No route {leg} fits your rig and avoids {}.",
                    road_name.as_deref().unwrap_or("that road")
                ),
            ),
            RefusalCause::NoRoadAtOrigin => ("no_road_nearby", describe_missing_road(&origin)),
            RefusalCause::NoRoadAtDestination => {
                ("no_road_nearby", describe_missing_road(&destination))
            }
            RefusalCause::NoRoadAtEitherEnd => (
                "no_road_nearby",
                describe_missing_road(&format!("{origin} or {destination}")),
            ),
            RefusalCause::NoAccessRoad => (
                "no_legal_route",
                format!("We found no open road into {destination}. Choose another place."),
            ),
            RefusalCause::NoConnection | RefusalCause::MisreadWeight => (
                "no_legal_route",
                format!("We found no route {leg} that your rig can drive."),
            ),
            RefusalCause::LegTooLong => (
                "trip_too_long",
                format!("It is too far {leg} to plan in one go. Add a stop in between."),
            ),
        };
        ApiError::unprocessable(code, message).with_leg_index(self.leg_index)
    }
}
