//! Finds the restrictions on the roads that a line runs along.
//!
//! The router's shape consists of the map's own nodes, so a line that uses a road coincides with
//! it. Proximity alone would also match a bridge over the road, or a road beside it.

use itertools::Itertools;

use super::index::RoadSegment;
use super::model::Direction;
use super::{RestrictedRoad, Restriction, RestrictionIndex, RestrictionSummary, Severity};
use crate::geometry::{
    Coordinate, LocalPlane, RouteLine, Vector, build_envelope, project_onto_segment,
};
use crate::rigs::Rig;
use crate::units::METERS_PER_MILE;

/// Covers the rounding of coordinates to six decimals, which moves a point by up to 0.08 m.
const POSITION_TOLERANCE_M: f64 = 0.3;
const HEADING_TOLERANCE_DEG: f64 = 10.0;
const SEGMENTS_PER_QUERY: usize = 16;
/// Equal restrictions with at most this gap between them are one hit.
const MAX_GAP_MI: f64 = 2.0 / METERS_PER_MILE;

/// A restriction that applies to the rig along a continuous stretch of a line.
#[derive(Clone, Debug, PartialEq)]
pub struct Hit {
    pub restriction: Restriction,
    pub severity: Severity,
    pub road_name: Option<String>,
    /// Where the stretch starts.
    pub position: Coordinate,
    pub start_mile: f64,
    /// Equals `start_mile` at a restricted node.
    pub end_mile: f64,
}

impl Hit {
    /// Whether both hits, which may come from different lines, are of one mapped restriction.
    pub fn is_same_restriction(&self, other: &Self) -> bool {
        self.restriction == other.restriction
            && self.position.distance_m(other.position) <= POSITION_TOLERANCE_M
    }

    pub fn summarize(&self) -> RestrictionSummary {
        RestrictionSummary {
            kind: self.restriction.kind(),
            value: self.restriction.maximum(),
            road_name: self.road_name.clone(),
            lat: self.position.lat,
            lon: self.position.lon,
        }
    }
}

/// The part of a line's segment that coincides with a road, as fractions of that segment.
struct Overlap {
    direction: Direction,
    start_fraction: f64,
    end_fraction: f64,
}

impl RestrictionIndex {
    /// Every restriction that applies to `rig` along the unsimplified `line`, by start mile.
    pub fn audit_line(&self, line: &RouteLine, rig: &Rig) -> Vec<Hit> {
        let mut hits = Vec::new();
        for (first_index, points) in line.segment_runs(SEGMENTS_PER_QUERY) {
            for segment in self.find_segments(build_envelope(points, POSITION_TOLERANCE_M)) {
                let road = &self.roads[segment.road_index];
                for (offset, overlap) in find_overlaps(points, &segment, road.node) {
                    let start_mile = line.mile_at(first_index + offset, overlap.start_fraction);
                    let end_mile = line.mile_at(first_index + offset, overlap.end_fraction);
                    hits.extend(select_restrictions(road, rig, overlap.direction).map(
                        |restriction| Hit {
                            restriction: restriction.clone(),
                            severity: restriction.severity(rig),
                            road_name: road.name.clone(),
                            position: line.point_at(start_mile),
                            start_mile,
                            end_mile,
                        },
                    ));
                }
            }
        }
        merge_hits(hits)
    }
}

/// The overlaps of the segments of `points` with `segment`, each with its segment's index.
fn find_overlaps(
    points: &[Coordinate],
    segment: &RoadSegment,
    node: Option<Coordinate>,
) -> impl Iterator<Item = (usize, Overlap)> {
    let plane = LocalPlane::new(segment.start);
    let road_end = plane.project(segment.end);
    let node = node.map(|node| plane.project(node));
    let line_segments = points
        .iter()
        .map(move |&point| plane.project(point))
        .tuple_windows();
    line_segments
        .enumerate()
        .filter_map(move |(index, (start, end))| {
            let mut overlap = measure_overlap(start, end, road_end)?;
            if let Some(node) = node {
                let projection = project_onto_segment(node, start, end);
                if projection.distance_m > POSITION_TOLERANCE_M {
                    return None;
                }
                overlap.start_fraction = projection.fraction;
                overlap.end_fraction = projection.fraction;
            }
            Some((index, overlap))
        })
}

/// The overlap of the segment `start`..`end` with the road from the plane's origin to `road_end`.
fn measure_overlap(start: Vector, end: Vector, road_end: Vector) -> Option<Overlap> {
    let travel = end - start;
    let (travel_length_m, road_length_m) = (travel.length(), road_end.length());
    let shorter_length_m = travel_length_m.min(road_length_m);
    if shorter_length_m == 0.0 {
        return None;
    }

    let [first, second] =
        [Vector::ZERO, road_end].map(|point| project_onto_segment(point, start, end).fraction);
    let (start_fraction, end_fraction) = (first.min(second), first.max(second));
    // Segments that only share an end point overlap by no more than the rounding error.
    let min_overlap_m = POSITION_TOLERANCE_M.min(road_length_m / 2.0);
    if (end_fraction - start_fraction) * travel_length_m <= min_overlap_m {
        return None;
    }

    let is_on_road = |fraction: f64| {
        let offset_m = (road_end.cross(start) + road_end.cross(travel) * fraction) / road_length_m;
        offset_m.abs() <= POSITION_TOLERANCE_M
    };
    // Rounding rotates a very short segment by more than the heading tolerance.
    let max_sine = HEADING_TOLERANCE_DEG
        .to_radians()
        .sin()
        .max(POSITION_TOLERANCE_M / 2.0 / shorter_length_m);
    let is_parallel =
        (road_end.cross(travel) / (road_length_m * travel_length_m)).abs() <= max_sine;
    (is_parallel && is_on_road(start_fraction) && is_on_road(end_fraction)).then_some(Overlap {
        direction: if first < second {
            Direction::Forward
        } else {
            Direction::Backward
        },
        start_fraction,
        end_fraction,
    })
}

/// The applicable restrictions of `road`, with only the lowest maximum of each dimension.
fn select_restrictions<'a>(
    road: &'a RestrictedRoad,
    rig: &'a Rig,
    direction: Direction,
) -> impl Iterator<Item = &'a Restriction> {
    let rules = road
        .rules
        .iter()
        .filter(move |rule| rule.applies_to(rig, direction));
    let restrictions = rules.map(|rule| &rule.restriction);
    restrictions.clone().filter(move |restriction| {
        !restrictions.clone().any(|other| {
            let maximums = other.maximum().zip(restriction.maximum());
            other.kind() == restriction.kind() && maximums.is_some_and(|(other, own)| other < own)
        })
    })
}

fn merge_hits(mut hits: Vec<Hit>) -> Vec<Hit> {
    hits.sort_by(|a, b| a.start_mile.total_cmp(&b.start_mile));
    let mut merged_hits: Vec<Hit> = Vec::new();
    for hit in hits {
        match merged_hits
            .iter_mut()
            .rfind(|previous| previous.restriction == hit.restriction)
        {
            Some(previous) if hit.start_mile - previous.end_mile <= MAX_GAP_MI => {
                previous.end_mile = previous.end_mile.max(hit.end_mile);
                previous.road_name = previous.road_name.take().or(hit.road_name);
            }
            _ => merged_hits.push(hit),
        }
    }
    merged_hits
}
