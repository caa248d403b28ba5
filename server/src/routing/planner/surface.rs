//! Keeps unpaved stretches short, and measures them.

use std::ops::Range;
use std::time::Duration;

use futures_util::future::join_all;
use itertools::Itertools;

use super::search::LegRequest;
use super::{LegResult, PlannedLeg, Planner};
use crate::geometry::{RouteLine, merge_stretches};
use crate::routing::valhalla::Path;

/// The driver is warned either way, so the measurement may not delay the route for long.
const MEASUREMENT_TIMEOUT: Duration = Duration::from_millis(800);
/// Less unpaved road than this does not justify another request or a turn-around.
pub(super) const NEGLIGIBLE_UNPAVED_MI: f64 = 0.5;
const MIN_SAMPLE_SPACING_MI: f64 = 0.02;
const MAX_SAMPLE_COUNT: usize = 50;

impl Planner<'_> {
    /// The strict profile allows only one unbroken unpaved stretch at each end of a leg. A paved
    /// bridge on the direct dirt road thus sends its path along a much longer dirt road.
    pub(super) async fn find_best_leg(
        &self,
        request: LegRequest,
        draft: Option<Path>,
    ) -> LegResult {
        let strict_leg = self
            .find_safest_leg(request, self.initial_profile, draft)
            .await?;
        if !strict_leg.profile.allows_unpaved
            && strict_leg.path.unpaved_mi() > NEGLIGIBLE_UNPAVED_MI
            && let Ok(direct_leg) = self
                .find_safest_leg(request, self.initial_profile.allow_unpaved(), None)
                .await
            && direct_leg.path.line.length_mi() < strict_leg.path.line.length_mi()
            && direct_leg.hazards().count() <= strict_leg.hazards().count()
            && self.has_less_unpaved_road(&direct_leg, &strict_leg).await
        {
            return Ok(direct_leg);
        }
        Ok(strict_leg)
    }

    async fn has_less_unpaved_road(&self, leg: &PlannedLeg, other_leg: &PlannedLeg) -> bool {
        let mut legs = [leg.clone(), other_leg.clone()];
        self.measure_unpaved_stretches(&mut legs).await;
        legs[0].path.unpaved_mi() < legs[1].path.unpaved_mi()
    }

    /// The router flags a whole maneuver for any unpaved part. This replaces each such stretch with
    /// its measured parts. An unmeasured stretch stays whole.
    pub(super) async fn measure_unpaved_stretches(&self, legs: &mut [PlannedLeg]) {
        join_all(legs.iter_mut().map(async |leg| {
            let measurements = leg.path.unpaved_stretches.iter().map(async |stretch| {
                let parts = self.sample_surface(&leg.path.line, stretch).await;
                parts
                    .filter(|parts| !parts.is_empty())
                    .unwrap_or_else(|| vec![stretch.clone()])
            });
            leg.path.unpaved_stretches = join_all(measurements).await.concat();
        }))
        .await;
    }

    async fn sample_surface(
        &self,
        line: &RouteLine,
        stretch: &Range<f64>,
    ) -> Option<Vec<Range<f64>>> {
        let length_mi = stretch.end - stretch.start;
        let sample_count =
            ((length_mi / MIN_SAMPLE_SPACING_MI) as usize).clamp(1, MAX_SAMPLE_COUNT);
        let get_mile =
            |sample_index: f64| stretch.start + length_mi * sample_index / sample_count as f64;
        let positions = (0..sample_count)
            .map(|index| line.point_at(get_mile(index as f64 + 0.5)))
            .collect_vec();
        let request = self.router.locate_roads(self.rig, &positions, 0);
        let road_lists = tokio::time::timeout(MEASUREMENT_TIMEOUT, request)
            .await
            .ok()?
            .ok()?;
        let unpaved_indexes = road_lists
            .iter()
            .positions(|roads| roads.iter().any(|road| road.is_unpaved));
        Some(merge_stretches(unpaved_indexes.map(|index| {
            get_mile(index as f64)..get_mile(index as f64 + 1.0)
        })))
    }
}
