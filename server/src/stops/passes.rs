//! Finds where a route passes one point.

use std::ops::Range;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::geometry::{Coordinate, LocalPlane, RouteLine, Vector, project_onto_segment};
use crate::units::METERS_PER_MILE;

/// A new pass begins once the route has stayed out of range for this many corridor radii. With
/// fewer, a bend in the road would list a stop twice.
const PASS_SEPARATION_RADII: f64 = 4.0;
/// Of two segments that are equally near within rounding error, the earlier one decides the side.
const TIE_TOLERANCE_MI: f64 = 1e-7;

/// The side of the road, in the direction of travel.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Side {
    Left,
    Right,
}

/// The nearest approach of one pass.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Pass {
    pub route_mile: f64,
    pub off_route_mi: f64,
    pub side: Side,
}

/// Returns the passes within `radius_mi` of `target`, in route order. `segment_ranges` must be
/// ascending, and include every segment that comes that close.
pub fn find_passes(
    line: &RouteLine,
    segment_ranges: impl Iterator<Item = Range<usize>>,
    target: Coordinate,
    radius_mi: f64,
) -> Vec<Pass> {
    let plane = LocalPlane::new(target);
    let project_segment =
        |index: usize| [index, index + 1].map(|index| plane.project(line.points()[index]));
    let radius_m = radius_mi * METERS_PER_MILE;
    let measure_gap_mi = |earlier_index: usize, later_index: usize| {
        let exit_fraction = intersect_circle(project_segment(earlier_index), radius_m).end;
        let entry_fraction = intersect_circle(project_segment(later_index), radius_m).start;
        line.mile_at(later_index, entry_fraction) - line.mile_at(earlier_index, exit_fraction)
    };

    let mut passes: Vec<Pass> = Vec::new();
    let mut last_index_in_range = None;
    for index in segment_ranges.flatten() {
        let [start, end] = project_segment(index);
        let projection = project_onto_segment(Vector::ZERO, start, end);
        // A repeated point has no direction, and so no side.
        if projection.distance_m > radius_m || start == end {
            continue;
        }
        let is_same_pass = last_index_in_range
            .replace(index)
            .is_some_and(|last_index| {
                let max_gap_mi = line.miles()[index + 1] - line.miles()[last_index];
                let separation_mi = PASS_SEPARATION_RADII * radius_mi;
                max_gap_mi < separation_mi || measure_gap_mi(last_index, index) < separation_mi
            });
        let approach = Pass {
            route_mile: line.mile_at(index, projection.fraction),
            off_route_mi: projection.distance_m / METERS_PER_MILE,
            side: if projection.is_left {
                Side::Left
            } else {
                Side::Right
            },
        };
        match passes.last_mut().filter(|_| is_same_pass) {
            Some(pass) if approach.off_route_mi < pass.off_route_mi - TIE_TOLERANCE_MI => {
                *pass = approach
            }
            Some(_) => {}
            None => passes.push(approach),
        }
    }
    passes
}

/// Returns the fractions of a segment between which it is within `radius_m` of the origin.
fn intersect_circle([start, end]: [Vector; 2], radius_m: f64) -> Range<f64> {
    let direction = end - start;
    let length_m = direction.length();
    let foot_m = -start.dot(direction) / length_m;
    let line_distance_m = start.cross(direction) / length_m;
    let half_chord_m = (radius_m.powi(2) - line_distance_m.powi(2)).max(0.0).sqrt();
    let convert_to_fraction = |offset_m: f64| (offset_m / length_m).clamp(0.0, 1.0);
    convert_to_fraction(foot_m - half_chord_m)..convert_to_fraction(foot_m + half_chord_m)
}
