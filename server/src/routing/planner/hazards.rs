//! Bypasses fords, rough roads and truck bans where it can. The driver is warned of the rest.

use super::search::{LegRequest, LegSearch};
use super::{Goal, LegResult, PlanError, PlannedLeg, Planner};
use crate::restrictions::{Hit, Restriction, is_heavy};
use crate::routing::valhalla::{Path, Profile};

const MAX_BYPASS_ATTEMPT_COUNT: usize = 8;
/// Most mapped fords are dry for most of the year, so they justify only a short bypass.
const MAX_FORD_BYPASS_MI: f64 = 15.0;
/// A heavy rig takes a road that is closed to trucks if it leads this much nearer to a waypoint.
const MIN_TRUCK_BAN_GAIN_M: f64 = 50.0;

impl Planner<'_> {
    /// The legal leg with the fewest hazards.
    pub(super) async fn find_safest_leg(
        &self,
        request: LegRequest,
        profile: Profile,
        draft: Option<Path>,
    ) -> LegResult {
        let mut search = LegSearch::new(self, request, profile);
        let mut leg = search.find_legal_leg(draft).await?;
        if !leg.profile.allows_truck_bans && self.stops_at_truck_ban(request, &leg) {
            let mut relaxed_search = LegSearch::new(self, request, leg.profile.allow_truck_bans());
            match relaxed_search.find_legal_leg(None).await {
                Err(PlanError::Refused(_)) => {}
                result => (search, leg) = (relaxed_search, result?),
            }
        }
        match self.goal {
            Goal::BestLegs => bypass_hazards(search, leg).await,
            Goal::AnyLegalLegs => Ok(leg),
        }
    }

    fn stops_at_truck_ban(&self, request: LegRequest, leg: &PlannedLeg) -> bool {
        is_heavy(self.rig)
            && request.measure_gaps_m(&leg.path).any(|(location, gap_m)| {
                let radius_m = gap_m - MIN_TRUCK_BAN_GAIN_M;
                radius_m > 0.0 && self.index.has_truck_ban_within(location.position, radius_m)
            })
    }
}

/// Excludes one hazard at a time, so that an unavoidable one does not excuse the others.
async fn bypass_hazards(mut search: LegSearch<'_>, mut best_leg: PlannedLeg) -> LegResult {
    let mut unavoidable_hazards: Vec<Hit> = Vec::new();
    // A bypass that has hazards of its own and is no improvement yet.
    let mut pending_leg: Option<PlannedLeg> = None;
    for _ in 0..MAX_BYPASS_ATTEMPT_COUNT {
        let leg = pending_leg.as_ref().unwrap_or(&best_leg);
        let is_untried = |hit: &&Hit| {
            !unavoidable_hazards
                .iter()
                .any(|other| other.is_same_restriction(hit))
        };
        let Some(hazard) = leg.hazards().find(is_untried) else {
            break;
        };

        let mut attempt = search.clone();
        attempt.exclude_restrictions(&leg.path, &[hazard]);
        match attempt.find_legal_leg(None).await {
            Ok(bypass) if is_worthwhile(hazard, &best_leg, &bypass) => {
                search = attempt;
                if bypass.hazards().count() < best_leg.hazards().count() {
                    (best_leg, pending_leg) = (bypass, None);
                } else {
                    pending_leg = Some(bypass);
                }
            }
            Ok(_) | Err(PlanError::Refused(_)) => unavoidable_hazards.push(hazard.clone()),
            Err(error) => return Err(error),
        }
    }
    Ok(best_leg)
}

fn is_worthwhile(hazard: &Hit, direct_leg: &PlannedLeg, bypass: &PlannedLeg) -> bool {
    let added_mi = bypass.path.line.length_mi() - direct_leg.path.line.length_mi();
    hazard.restriction != Restriction::Ford || added_mi <= MAX_FORD_BYPASS_MI
}
