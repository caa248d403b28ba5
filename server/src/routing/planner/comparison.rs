//! Finds out what is in a rig's way by auditing a path that ignores restrictions.

use futures_util::{StreamExt, TryStreamExt, stream};

use super::exclusions::find_likeliest_obstacle;
use super::search::LegRequest;
use super::{Planner, apply_timeout};
use crate::geometry::RouteLine;
use crate::restrictions::{Dimension, Hit, Restriction, RestrictionSummary, Severity};
use crate::routing::refusal::RefusalCause;
use crate::routing::valhalla::{Location, Profile, RouterError};

const MAX_CONCURRENT_REQUEST_COUNT: usize = 4;

struct Comparison {
    line: RouteLine,
    blocking_hits: Vec<Hit>,
    /// Blocking or not.
    has_weight_restriction: bool,
}

impl Planner<'_> {
    /// The restrictions that the rig would break on an unrestricted route through `locations`.
    pub async fn list_broken_restrictions(
        &self,
        locations: &[Location],
    ) -> Result<Vec<RestrictionSummary>, RouterError> {
        let requests = stream::iter(1..locations.len())
            .map(|index| self.compare_leg(locations[index - 1], locations[index]));
        let comparisons: Vec<Option<Comparison>> = apply_timeout(
            requests
                .buffered(MAX_CONCURRENT_REQUEST_COUNT)
                .try_collect(),
        )
        .await?;
        let hits = comparisons
            .iter()
            .flatten()
            .flat_map(|comparison| &comparison.blocking_hits);
        Ok(hits.map(Hit::summarize).collect())
    }

    /// Makes `cause` specific where the router only reported that it found nothing.
    pub(super) async fn explain_refusal(
        &self,
        request: LegRequest,
        cause: RefusalCause,
    ) -> Result<RefusalCause, RouterError> {
        if !matches!(
            cause,
            RefusalCause::NoConnection | RefusalCause::NoRoadAtEitherEnd
        ) {
            return Ok(cause);
        }
        if let Some(comparison) = self
            .compare_leg(request.origin, request.destination)
            .await?
        {
            if let Some(hit) =
                find_likeliest_obstacle(&comparison.line, comparison.blocking_hits.iter())
            {
                return Ok(RefusalCause::Restriction(hit.summarize()));
            }
            if comparison.has_weight_restriction {
                return Ok(RefusalCause::MisreadWeight);
            }
        }
        Ok(match cause {
            RefusalCause::NoRoadAtEitherEnd => {
                self.find_roadless_end(request).await.unwrap_or(cause)
            }
            _ => cause,
        })
    }

    /// Why no legal leg ends within `max_gap_m` of a place. A restriction is the cause only if an
    /// unrestricted path does end there.
    pub(super) async fn explain_missing_access(
        &self,
        request: LegRequest,
        max_gap_m: f64,
    ) -> Result<RefusalCause, RouterError> {
        let place = request.destination.position;
        let Some(comparison) = self
            .compare_leg(request.origin, request.destination)
            .await?
            .filter(|comparison| comparison.line.end().distance_m(place) <= max_gap_m)
        else {
            return Ok(RefusalCause::NoAccessRoad);
        };
        Ok(match comparison.blocking_hits.last() {
            Some(hit) => RefusalCause::Restriction(hit.summarize()),
            None if comparison.has_weight_restriction => RefusalCause::MisreadWeight,
            None => RefusalCause::NoAccessRoad,
        })
    }

    async fn find_roadless_end(&self, request: LegRequest) -> Option<RefusalCause> {
        let positions = [request.origin.position, request.destination.position];
        let road_lists = self
            .router
            .locate_roads(self.rig, &positions, 0)
            .await
            .ok()?;
        match road_lists.iter().position(Vec::is_empty)? {
            0 => Some(RefusalCause::NoRoadAtOrigin),
            _ => Some(RefusalCause::NoRoadAtDestination),
        }
    }

    async fn compare_leg(
        &self,
        origin: Location,
        destination: Location,
    ) -> Result<Option<Comparison>, RouterError> {
        let result = self
            .router
            .request_paths(self.rig, Profile::COMPARISON, &[origin, destination], &[])
            .await?;
        Ok(result.ok().map(|mut paths| {
            let line = paths.remove(0).line;
            let mut hits = self.index.audit_line(&line, self.rig);
            let has_weight_restriction = hits.iter().any(|hit| {
                matches!(
                    hit.restriction,
                    Restriction::Maximum {
                        dimension: Dimension::Weight | Dimension::AxleLoad,
                        ..
                    }
                )
            });
            hits.retain(|hit| hit.severity == Severity::Blocking);
            Comparison {
                line,
                blocking_hits: hits,
                has_weight_restriction,
            }
        }))
    }
}
