//! The summary of the restrictions that a route passes and avoids.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::planner::PlannedLeg;
use super::route::RouteLeg;
use crate::restrictions::{RestrictionKind, RestrictionSummary};

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PassedRestriction {
    #[serde(flatten)]
    pub restriction: RestrictionSummary,
    pub route_mile: f64,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteCheck {
    /// The mapped size and weight restrictions on the route that the rig is known to fit.
    pub restriction_count: usize,
    #[schema(required)]
    pub lowest_clearance: Option<PassedRestriction>,
    #[schema(required)]
    pub lowest_weight_restriction: Option<PassedRestriction>,
    /// The restrictions that the audit planned around.
    pub avoided_restrictions: Vec<RestrictionSummary>,
}

pub fn build_check(planned_legs: &[PlannedLeg], legs: &[RouteLeg]) -> RouteCheck {
    let mut maximums = Vec::new();
    for (planned_leg, leg) in planned_legs.iter().zip(legs) {
        maximums.extend(planned_leg.hits.iter().filter_map(|hit| {
            let route_mile = leg.start_route_mile + hit.start_mile;
            Some((
                hit.restriction.maximum()?,
                PassedRestriction {
                    restriction: hit.summarize(),
                    route_mile,
                },
            ))
        }));
    }
    let find_lowest = |kind: RestrictionKind| {
        let candidates = maximums
            .iter()
            .filter(|(_, passed)| passed.restriction.kind == kind);
        candidates
            .min_by(|(a, _), (b, _)| a.total_cmp(b))
            .map(|(_, passed)| passed.clone())
    };
    let avoided_restrictions = planned_legs
        .iter()
        .flat_map(|leg| leg.avoided_restrictions.clone());
    RouteCheck {
        restriction_count: maximums.len(),
        lowest_clearance: find_lowest(RestrictionKind::Height),
        lowest_weight_restriction: find_lowest(RestrictionKind::Weight),
        avoided_restrictions: deduplicate_restrictions(avoided_restrictions),
    }
}

/// Keeps the first of the restrictions that a driver would read as the same sentence.
pub fn deduplicate_restrictions(
    restrictions: impl Iterator<Item = RestrictionSummary>,
) -> Vec<RestrictionSummary> {
    restrictions
        .unique_by(|summary| {
            (
                summary.kind,
                summary.value.map(f64::to_bits),
                summary.road_name.clone(),
            )
        })
        .collect()
}
