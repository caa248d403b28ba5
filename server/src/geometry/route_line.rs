//! A polyline with the distance along it at each point.

use std::ops::Range;

use itertools::Itertools;

use super::Coordinate;
use crate::units::METERS_PER_MILE;

#[derive(Clone, Debug)]
pub struct RouteLine {
    points: Vec<Coordinate>,
    miles: Vec<f64>,
}

impl RouteLine {
    /// # Panics
    /// If there are fewer than two points.
    pub fn new(points: Vec<Coordinate>) -> Self {
        assert!(
            points.len() >= 2,
            "line is too short: point_count={}",
            points.len()
        );
        let mut miles = Vec::with_capacity(points.len());
        let mut total_mi = 0.0;
        miles.push(total_mi);
        for segment in points.windows(2) {
            total_mi += segment[0].distance_m(segment[1]) / METERS_PER_MILE;
            miles.push(total_mi);
        }
        Self { points, miles }
    }

    pub fn points(&self) -> &[Coordinate] {
        &self.points
    }

    /// Cumulative miles, one per point.
    pub fn miles(&self) -> &[f64] {
        &self.miles
    }

    pub fn length_mi(&self) -> f64 {
        self.miles[self.miles.len() - 1]
    }

    pub fn start(&self) -> Coordinate {
        self.points[0]
    }

    pub fn end(&self) -> Coordinate {
        self.points[self.points.len() - 1]
    }

    pub fn mile_at(&self, segment_index: usize, fraction: f64) -> f64 {
        let start_mile = self.miles[segment_index];
        start_mile + (self.miles[segment_index + 1] - start_mile) * fraction
    }

    /// Index of the segment that contains `mile`. At a vertex, the later segment.
    pub fn segment_at(&self, mile: f64) -> usize {
        let next_index = self.miles.partition_point(|&point_mile| point_mile <= mile);
        next_index.clamp(1, self.points.len() - 1) - 1
    }

    /// The point at `mile`, clamped to the line's ends.
    pub fn point_at(&self, mile: f64) -> Coordinate {
        let index = self.segment_at(mile);
        let length_mi = self.miles[index + 1] - self.miles[index];
        if length_mi == 0.0 {
            return self.points[index];
        }
        let fraction = ((mile - self.miles[index]) / length_mi).clamp(0.0, 1.0);
        self.points[index].interpolate(self.points[index + 1], fraction)
    }

    /// Heading of travel at `mile`, in degrees.
    pub fn heading_at(&self, mile: f64) -> f64 {
        let index = self.segment_at(mile);
        self.points[index].heading_deg(self.points[index + 1])
    }

    /// Runs of up to `segment_count` segments, each as its first point's index and its points.
    /// Consecutive runs share a point.
    pub fn segment_runs(
        &self,
        segment_count: usize,
    ) -> impl Iterator<Item = (usize, &[Coordinate])> {
        let last_index = self.points.len() - 1;
        (0..last_index)
            .step_by(segment_count)
            .map(move |start_index| {
                let end_index = (start_index + segment_count).min(last_index);
                (start_index, &self.points[start_index..=end_index])
            })
    }
}

/// Merges ranges of miles that touch or overlap. `stretches` are sorted by start.
pub fn merge_stretches(stretches: impl Iterator<Item = Range<f64>>) -> Vec<Range<f64>> {
    stretches
        .coalesce(|a, b| {
            if b.start <= a.end {
                Ok(a.start..a.end.max(b.end))
            } else {
                Err((a, b))
            }
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use crate::geometry::testing::{build_line, build_point};
    use crate::units::METERS_PER_MILE;

    const EAST_THEN_NORTH: [(f64, f64); 3] = [
        (0.0, 0.0),
        (METERS_PER_MILE, 0.0),
        (METERS_PER_MILE, METERS_PER_MILE),
    ];

    #[test]
    fn point_at_interpolates_within_a_segment() {
        let point = build_line(&EAST_THEN_NORTH).point_at(1.5);

        assert!(point.distance_m(build_point(METERS_PER_MILE, METERS_PER_MILE / 2.0)) < 0.1);
    }

    #[test]
    fn point_at_clamps_to_the_ends() {
        let line = build_line(&EAST_THEN_NORTH);

        assert_eq!(line.point_at(-1.0), line.start());
        assert_eq!(line.point_at(9.0), line.end());
    }

    #[test]
    fn heading_at_follows_the_segment() {
        let line = build_line(&EAST_THEN_NORTH);

        assert_eq!([line.heading_at(0.5), line.heading_at(1.5)], [90.0, 0.0]);
    }

    #[test]
    fn segment_runs_cover_every_segment_once() {
        let line = build_line(&[0.0, 1.0, 2.0, 3.0, 4.0, 5.0].map(|east_m| (east_m, 0.0)));

        let runs: Vec<_> = line
            .segment_runs(2)
            .map(|(index, run)| (index, run.len()))
            .collect();

        assert_eq!(runs, [(0, 3), (2, 3), (4, 2)]);
    }
}
