//! Joins planned legs into one route with a single scale of miles.

use uuid::Uuid;

use super::check::build_check;
use super::maneuver::Maneuver;
use super::planner::PlannedLeg;
use super::request::RouteRequest;
use super::route::{Route, RouteLeg};
use super::store::StoredRoute;
use super::warnings::list_warnings;
use crate::geometry::{Coordinate, RouteLine, encode_polyline};
use crate::restrictions::RestrictionIndex;

/// A leg that starts this near to the previous leg's end starts at that point.
const JOIN_TOLERANCE_M: f64 = 1.0;

pub struct JoinedLegs {
    pub line: RouteLine,
    pub legs: Vec<RouteLeg>,
    pub maneuvers: Vec<Maneuver>,
}

pub fn build_route(
    request: RouteRequest,
    index: &RestrictionIndex,
    planned_legs: &[PlannedLeg],
) -> StoredRoute {
    let JoinedLegs {
        line,
        legs,
        maneuvers,
    } = join_legs(planned_legs);
    let route = Route {
        route_id: Uuid::new_v4(),
        route_geometry: encode_polyline(line.points()),
        distance_mi: line.length_mi(),
        duration_min: legs.iter().map(|leg| leg.duration_min).sum(),
        warnings: list_warnings(&request, index, planned_legs, &legs),
        check: build_check(planned_legs, &legs),
        legs,
        maneuvers,
    };
    StoredRoute {
        id: route.route_id,
        request,
        route,
        line,
    }
}

pub fn join_legs(planned_legs: &[PlannedLeg]) -> JoinedLegs {
    let mut points: Vec<Coordinate> = Vec::new();
    // For each leg, the index in `points` of its own first point.
    let mut point_offsets = Vec::new();
    for leg in planned_legs {
        let is_joined = points
            .last()
            .is_some_and(|end| end.distance_m(leg.path.line.start()) <= JOIN_TOLERANCE_M);
        let shared_point_count = usize::from(is_joined);
        point_offsets.push(points.len() - shared_point_count);
        points.extend(&leg.path.line.points()[shared_point_count..]);
    }

    let mut joined = JoinedLegs {
        line: RouteLine::new(points),
        legs: Vec::new(),
        maneuvers: Vec::new(),
    };
    for (leg, point_offset) in planned_legs.iter().zip(point_offsets) {
        joined.append_leg(leg, point_offset);
    }
    joined
}

impl JoinedLegs {
    fn append_leg(&mut self, leg: &PlannedLeg, point_offset: usize) {
        let miles = self.line.miles();
        for maneuver in &leg.path.maneuvers {
            let point_index = point_offset + maneuver.start_point_index;
            let Coordinate { lat, lon } = self.line.points()[point_index];
            self.maneuvers.push(Maneuver {
                index: self.maneuvers.len(),
                leg_index: self.legs.len(),
                kind: maneuver.kind,
                instruction: maneuver.instruction.clone(),
                spoken_instruction: maneuver.spoken_instruction.clone(),
                road_name: maneuver.road_name.clone(),
                exit_number: maneuver.exit_number.clone(),
                distance_mi: miles[point_offset + maneuver.end_point_index] - miles[point_index],
                duration_min: maneuver.duration_min,
                route_mile: miles[point_index],
                point_index,
                lat,
                lon,
            });
        }
        let start_point_index = self
            .legs
            .last()
            .map_or(0, |previous| previous.end_point_index);
        let end_point_index = point_offset + leg.path.line.points().len() - 1;
        self.legs.push(RouteLeg {
            distance_mi: miles[end_point_index] - miles[start_point_index],
            duration_min: leg.path.duration_min,
            start_route_mile: miles[start_point_index],
            end_route_mile: miles[end_point_index],
            start_point_index,
            end_point_index,
        });
    }
}
