//! Plans the legs of a trip in order, each from where the previous one arrives.

use super::search::LegRequest;
use super::{LegResult, PlanError, PlannedLeg, Planner, apply_timeout};
use crate::restrictions::Restriction;
use crate::routing::refusal::{Refusal, RefusalCause};
use crate::routing::valhalla::{Location, Path, RouterError};

/// Valhalla's default limit on the locations of one request.
const MAX_BATCH_LOCATION_COUNT: usize = 20;
/// Below Valhalla's default limit of 5,000 km of straight lines.
const MAX_BATCH_DISTANCE_M: f64 = 4_800_000.0;

/// An unaudited path that saves a request when its leg starts at `origin`.
struct Draft {
    origin: Location,
    path: Path,
}

impl Planner<'_> {
    /// Plans the legs of a route for the driver, with its unpaved stretches measured.
    pub async fn plan_trip(&self, locations: &[Location]) -> Result<Vec<PlannedLeg>, PlanError> {
        let mut legs = self.plan_legs(locations).await?;
        self.measure_unpaved_stretches(&mut legs).await;
        Ok(legs)
    }

    /// One audited leg for each pair of consecutive `locations`.
    pub async fn plan_legs(&self, locations: &[Location]) -> Result<Vec<PlannedLeg>, PlanError> {
        // Boxing keeps the large state of the nested searches off the caller's stack.
        apply_timeout(Box::pin(self.plan_legs_in_order(locations))).await
    }

    async fn plan_legs_in_order(
        &self,
        locations: &[Location],
    ) -> Result<Vec<PlannedLeg>, PlanError> {
        let start = self.snap_moving_origin(locations[0]).await?;
        let destinations = &locations[1..];
        let mut drafts = self.request_drafts(start, destinations).await?.into_iter();
        let mut legs: Vec<PlannedLeg> = Vec::new();
        for (leg_index, &destination) in destinations.iter().enumerate() {
            let origin = legs.last().map_or(start, |leg| leg.path.continuation());
            let request = LegRequest {
                origin,
                destination,
                starts_at_stop: leg_index > 0,
            };
            let draft = drafts
                .next()
                .filter(|draft| draft.origin == origin)
                .map(|draft| draft.path);
            match self.plan_leg(request, draft).await {
                Ok(leg) => legs.push(leg),
                Err(PlanError::Router(error)) => return Err(error.into()),
                Err(PlanError::Refused(cause)) => {
                    return Err(PlanError::Refused(Refusal { leg_index, cause }));
                }
            }
        }
        Ok(legs)
    }

    async fn plan_leg(&self, request: LegRequest, draft: Option<Path>) -> LegResult {
        match self.reach_destination(request, draft).await {
            Err(PlanError::Refused(cause)) => match self.explain_refusal(request, cause).await? {
                RefusalCause::MisreadWeight => self.pass_misread_weight(request).await,
                cause => Err(PlanError::Refused(cause)),
            },
            result => result,
        }
    }

    /// Leaves the rig's exact weight to the audit, and so refuses a leg with an unreadable value.
    async fn pass_misread_weight(&self, request: LegRequest) -> LegResult {
        let planner = Self {
            initial_profile: self.initial_profile.round_weights_down(),
            ..*self
        };
        let leg = planner.reach_destination(request, None).await?;
        let mut restrictions = leg.hits.iter().map(|hit| &hit.restriction);
        if restrictions.any(|restriction| matches!(restriction, Restriction::Unreadable { .. })) {
            return Err(PlanError::Refused(RefusalCause::NoConnection));
        }
        Ok(leg)
    }

    /// Requests many legs at once, and stops at the first batch that has no path.
    async fn request_drafts(
        &self,
        mut origin: Location,
        destinations: &[Location],
    ) -> Result<Vec<Draft>, RouterError> {
        let mut drafts = Vec::new();
        // A single remaining leg gains nothing from a draft.
        while drafts.len() + 1 < destinations.len() {
            let batch = build_batch(origin, &destinations[drafts.len()..]);
            let Ok(paths) = self
                .router
                .request_paths(self.rig, self.initial_profile, &batch, &[])
                .await?
            else {
                break;
            };
            for path in paths {
                let next_origin = path.continuation();
                drafts.push(Draft { origin, path });
                origin = next_origin;
            }
        }
        Ok(drafts)
    }
}

/// `origin` and as many of `destinations` as one request may hold, but at least one.
fn build_batch(origin: Location, destinations: &[Location]) -> Vec<Location> {
    let mut batch = vec![origin];
    let mut distance_m = 0.0;
    for &destination in destinations.iter().take(MAX_BATCH_LOCATION_COUNT - 1) {
        distance_m += batch[batch.len() - 1]
            .position
            .distance_m(destination.position);
        if distance_m > MAX_BATCH_DISTANCE_M && batch.len() > 1 {
            break;
        }
        batch.push(destination);
    }
    batch
}
