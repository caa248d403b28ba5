//! The spatial index of one import's restricted roads.

use rstar::primitives::{GeomWithData, Line};
use rstar::{AABB, RTree};

use super::{RestrictedRoad, Restriction, Rule, Severity};
use crate::geometry::{Coordinate, LocalPlane, Vector, build_envelope, project_onto_segment};
use crate::rigs::Rig;
use crate::units::METERS_PER_MILE;

pub struct RestrictionIndex {
    /// Increases with each import.
    pub import_id: i64,
    pub(super) roads: Vec<RestrictedRoad>,
    /// Each segment of each road, with the road's index.
    segments: RTree<GeomWithData<Line<[f64; 2]>, usize>>,
}

pub(super) struct RoadSegment {
    pub road_index: usize,
    pub start: Coordinate,
    pub end: Coordinate,
}

impl RestrictionIndex {
    pub fn new(import_id: i64, roads: Vec<RestrictedRoad>) -> Self {
        let mut segments = Vec::new();
        for (road_index, road) in roads.iter().enumerate() {
            segments.extend(road.points.windows(2).map(|pair| {
                let line = Line::new(pair[0].to_index_point(), pair[1].to_index_point());
                GeomWithData::new(line, road_index)
            }));
        }
        Self {
            import_id,
            roads,
            segments: RTree::bulk_load(segments),
        }
    }

    /// Whether a restriction that blocks `rig`, in either direction, lies within `radius_mi`.
    ///
    /// Closed minor roads do not count, since a motorway has one every few miles.
    /// `has_closed_road_within` finds those too.
    pub fn has_blocking_restriction_within(
        &self,
        rig: &Rig,
        center: Coordinate,
        radius_mi: f64,
    ) -> bool {
        self.has_rule_within(center, radius_mi * METERS_PER_MILE, |rule| {
            rule.restriction != Restriction::ClosedMinorRoad
                && rule.rig_class.includes(rig)
                && rule.restriction.severity(rig) == Severity::Blocking
        })
    }

    pub fn has_closed_road_within(&self, center: Coordinate, radius_mi: f64) -> bool {
        self.has_rule_within(center, radius_mi * METERS_PER_MILE, |rule| {
            matches!(
                rule.restriction,
                Restriction::MotorVehicleBan | Restriction::ClosedMinorRoad
            )
        })
    }

    pub fn has_truck_ban_within(&self, center: Coordinate, radius_m: f64) -> bool {
        self.has_rule_within(center, radius_m, |rule| {
            matches!(rule.restriction, Restriction::TruckBan { .. })
        })
    }

    fn has_rule_within(
        &self,
        center: Coordinate,
        radius_m: f64,
        predicate: impl Fn(&Rule) -> bool,
    ) -> bool {
        let plane = LocalPlane::new(center);
        self.find_segments(build_envelope(&[center], radius_m))
            .any(|segment| {
                let road = &self.roads[segment.road_index];
                let [start, end] = [segment.start, segment.end]
                    .map(|point| plane.project(road.node.unwrap_or(point)));
                road.rules.iter().any(&predicate)
                    && project_onto_segment(Vector::ZERO, start, end).distance_m <= radius_m
            })
    }

    pub(super) fn find_segments(
        &self,
        envelope: AABB<[f64; 2]>,
    ) -> impl Iterator<Item = RoadSegment> {
        self.segments
            .locate_in_envelope_intersecting(envelope)
            .map(|entry| {
                let [start, end] =
                    [entry.geom().from, entry.geom().to].map(|[lon, lat]| Coordinate { lat, lon });
                RoadSegment {
                    road_index: entry.data,
                    start,
                    end,
                }
            })
    }
}
