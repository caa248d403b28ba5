//! Chooses the points that make the router avoid a stretch of a path.

use std::ops::Range;

use crate::geometry::{
    Coordinate, LocalPlane, RouteLine, SegmentProjection, Vector, measure_turn_deg,
    merge_stretches, project_onto_segment,
};
use crate::restrictions::Hit;
use crate::routing::request::AvoidedRoad;
use crate::routing::valhalla::{Location, RoadFilter};
use crate::units::METERS_PER_MILE;

/// Off center, because a bridge tends to cross the middle of the underpass beneath it.
const EXCLUSION_FRACTION: f64 = 0.37;
/// A node is excluded by a point within this distance, on the edge that leads to it.
const NODE_APPROACH_MI: f64 = 5.0 / METERS_PER_MILE;
/// Nearer than this to a path's start, a node has no edge leading to it.
const MIN_APPROACH_MI: f64 = 0.5 / METERS_PER_MILE;
/// A point on a junction means the road that starts there, so it is moved this far along its heading.
const AVOIDED_ROAD_OFFSET_M: f64 = 1.0;
const AVOIDED_ROAD_TOLERANCE_M: f64 = 5.0;
const AVOIDED_ROAD_TOLERANCE_DEG: f64 = 40.0;

/// One exclusion for each run of adjoining `hits`, which are sorted by start mile.
///
/// A path that dodges the excluded edge and rejoins the road splits the run in two, so the number
/// of exclusions on a long road doubles with each round.
pub fn exclude_hits(line: &RouteLine, hits: &[&Hit]) -> Vec<Location> {
    merge_stretches(hits.iter().map(|hit| hit.start_mile..hit.end_mile))
        .into_iter()
        .map(
            |Range {
                 start: start_mile,
                 end: end_mile,
             }| {
                if end_mile - start_mile > MIN_APPROACH_MI {
                    exclude_stretch(line, start_mile, end_mile, start_mile.midpoint(end_mile))
                } else if start_mile > MIN_APPROACH_MI {
                    exclude_stretch(
                        line,
                        start_mile - NODE_APPROACH_MI,
                        start_mile,
                        start_mile - MIN_APPROACH_MI,
                    )
                } else {
                    exclude_stretch(line, end_mile, NODE_APPROACH_MI, end_mile + MIN_APPROACH_MI)
                }
            },
        )
        .collect()
}

/// The exclusion for `road`, if `line` passes it in either direction.
pub fn exclude_avoided_road(line: &RouteLine, road: &AvoidedRoad) -> Option<Location> {
    // A line that turns off just before the point is within the tolerance too, but goes no further.
    find_pass(line, road, AVOIDED_ROAD_OFFSET_M + AVOIDED_ROAD_TOLERANCE_M)?;
    let (index, projection) = find_pass(line, road, AVOIDED_ROAD_OFFSET_M)?;
    let mile = line.mile_at(index, projection.fraction);
    Some(exclude_stretch(
        line,
        mile - NODE_APPROACH_MI,
        mile + NODE_APPROACH_MI,
        line.mile_at(index, 0.5),
    ))
}

/// The segment of `line` that runs along `road` at `offset_m` past its point.
fn find_pass(
    line: &RouteLine,
    road: &AvoidedRoad,
    offset_m: f64,
) -> Option<(usize, SegmentProjection)> {
    let plane = LocalPlane::new(Coordinate {
        lat: road.lat,
        lon: road.lon,
    });
    let (sine, cosine) = road.heading_deg.to_radians().sin_cos();
    let target = Vector {
        x: sine * offset_m,
        y: cosine * offset_m,
    };
    let passes = line
        .points()
        .windows(2)
        .enumerate()
        .filter_map(|(index, pair)| {
            let projection =
                project_onto_segment(target, plane.project(pair[0]), plane.project(pair[1]));
            if projection.distance_m > AVOIDED_ROAD_TOLERANCE_M || pair[0] == pair[1] {
                return None;
            }
            let angle_deg = measure_turn_deg(road.heading_deg, pair[0].heading_deg(pair[1])).abs();
            (angle_deg.min(180.0 - angle_deg) <= AVOIDED_ROAD_TOLERANCE_DEG)
                .then_some((index, projection))
        });
    passes.min_by(|(_, a), (_, b)| a.distance_m.total_cmp(&b.distance_m))
}

/// A point within the stretch, and inside the segment at `segment_mile`. A point on a vertex could
/// be a junction, and would exclude other roads too.
fn exclude_stretch(
    line: &RouteLine,
    start_mile: f64,
    end_mile: f64,
    segment_mile: f64,
) -> Location {
    let index = line.segment_at(segment_mile);
    let start_mile = start_mile.max(line.miles()[index]);
    let end_mile = end_mile.min(line.miles()[index + 1]);
    let position = line.point_at(start_mile + (end_mile - start_mile) * EXCLUSION_FRACTION);
    Location {
        heading_deg: Some(line.heading_at(segment_mile)),
        ..Location::new(position, RoadFilter::Exact)
    }
}

/// The hit nearest to an end of `line`, where the fewest alternative roads exist.
pub fn find_likeliest_obstacle<'a>(
    line: &RouteLine,
    hits: impl Iterator<Item = &'a Hit>,
) -> Option<&'a Hit> {
    let measure_end_distance = |hit: &Hit| hit.start_mile.min(line.length_mi() - hit.end_mile);
    hits.min_by(|a, b| measure_end_distance(a).total_cmp(&measure_end_distance(b)))
}
