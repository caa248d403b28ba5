//! Chooses the road and the direction in which a leg starts.

use super::search::LegRequest;
use super::surface::NEGLIGIBLE_UNPAVED_MI;
use super::{Goal, LegResult, PlanError, PlannedLeg, Planner};
use crate::geometry::measure_turn_deg;
use crate::routing::turns::find_reversals;
use crate::routing::valhalla::{Location, Path, RoadFilter, RouterError};
use crate::units::METERS_PER_MILE;

/// Driving on may add this much distance before turning around is preferred.
const MAX_ADDED_MI: f64 = 2.5;
/// How far a GPS fix, and its course, may be from the road that the rig is on.
const MAX_FIX_ERROR_M: u32 = 35;
const MAX_COURSE_ERROR_DEG: f64 = 45.0;

impl Planner<'_> {
    /// Moves a GPS fix onto the nearest road that runs in its direction of travel. The router takes
    /// the nearest road whatever its direction, which can be the opposite carriageway.
    pub(super) async fn snap_moving_origin(
        &self,
        origin: Location,
    ) -> Result<Location, RouterError> {
        let (Some(course_deg), RoadFilter::Permitted) = (origin.heading_deg, origin.road_filter)
        else {
            return Ok(origin);
        };
        let roads = self
            .router
            .locate_roads(self.rig, &[origin.position], MAX_FIX_ERROR_M)
            .await?
            .remove(0);
        let matches_course =
            |heading_deg| measure_turn_deg(course_deg, heading_deg).abs() <= MAX_COURSE_ERROR_DEG;
        let road = roads
            .iter()
            .find(|road| road.heading_deg.is_some_and(matches_course));
        Ok(Location {
            position: road.map_or(origin.position, |road| road.position),
            ..origin
        })
    }

    /// Drives on from a stop, unless turning around there is clearly better.
    pub(super) async fn choose_departure(
        &self,
        request: LegRequest,
        draft: Option<Path>,
    ) -> LegResult {
        let onward_result = self.find_best_leg(request, draft).await;
        if !request.starts_at_stop {
            return onward_result;
        }
        let turning_request = LegRequest {
            origin: Location {
                heading_deg: None,
                ..request.origin
            },
            ..request
        };
        match onward_result {
            Ok(onward_leg) if self.goal == Goal::BestLegs && is_improvable(&onward_leg) => {
                match self.find_best_leg(turning_request, None).await {
                    Ok(turning_leg) if is_clearly_better(&turning_leg, &onward_leg) => {
                        Ok(turning_leg)
                    }
                    _ => Ok(onward_leg),
                }
            }
            Err(PlanError::Refused(_)) => self.find_best_leg(turning_request, None).await,
            result => result,
        }
    }
}

/// Whether any leg could be clearly better. If none could, the second request is skipped.
fn is_improvable(leg: &PlannedLeg) -> bool {
    let line = &leg.path.line;
    let straight_mi = line.start().distance_m(line.end()) / METERS_PER_MILE;
    line.length_mi() - straight_mi > MAX_ADDED_MI
        || leg.path.unpaved_mi() > NEGLIGIBLE_UNPAVED_MI
        || count_difficulties(leg) > 0
}

fn is_clearly_better(turning_leg: &PlannedLeg, onward_leg: &PlannedLeg) -> bool {
    let (turning_count, onward_count) = (
        count_difficulties(turning_leg),
        count_difficulties(onward_leg),
    );
    if turning_count != onward_count {
        return turning_count < onward_count;
    }
    onward_leg.path.line.length_mi() - turning_leg.path.line.length_mi() > MAX_ADDED_MI
        || onward_leg.path.unpaved_mi() - turning_leg.path.unpaved_mi() > NEGLIGIBLE_UNPAVED_MI
}

/// Reversing at a dead end further on counts, as it is no easier than turning at the stop.
fn count_difficulties(leg: &PlannedLeg) -> usize {
    leg.hazards().count() + find_reversals(&leg.path.line).count()
}
