//! Narrows unpaved stretches down, as the router flags a whole maneuver for any unpaved part.

use std::ops::Range;
use std::time::Duration;

use futures_util::future::join_all;
use itertools::Itertools;

use super::{PlannedLeg, Planner};
use crate::geometry::{RouteLine, merge_stretches};

/// The driver is warned either way, so the measurement may not delay the route for long.
const MEASUREMENT_TIMEOUT: Duration = Duration::from_millis(800);
const MIN_SAMPLE_SPACING_MI: f64 = 0.02;
const MAX_SAMPLE_COUNT: usize = 50;

impl Planner<'_> {
    /// Replaces each unpaved stretch with its measured parts. An unmeasured stretch stays whole.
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
