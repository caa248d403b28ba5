//! Chooses whether the rig drives on from a stop or turns around there.

use super::search::LegRequest;
use super::surface::NEGLIGIBLE_UNPAVED_MI;
use super::{LegResult, PlanError, PlannedLeg, Planner};
use crate::routing::turns::find_reversals;
use crate::routing::valhalla::{Location, Path};
use crate::units::METERS_PER_MILE;

/// Driving on may add this much distance before turning around is preferred.
const MAX_ADDED_MI: f64 = 2.5;

impl Planner<'_> {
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
            Ok(onward_leg) if is_improvable(&onward_leg) => match self
                .find_best_leg(turning_request, None)
                .await
            {
                Ok(turning_leg) if is_clearly_better(&turning_leg, &onward_leg) => Ok(turning_leg),
                _ => Ok(onward_leg),
            },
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
