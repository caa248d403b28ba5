//! What the driver should know about a legal route. The app words each warning.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::maneuver::ManeuverKind;
use super::planner::PlannedLeg;
use super::request::RouteRequest;
use super::route::RouteLeg;
use super::turns::{find_tight_turns, is_reversal};
use crate::geometry::Coordinate;
use crate::restrictions::{Dimension, Restriction, RestrictionIndex, RestrictionKind};
use crate::rigs::Rig;
use crate::units::METERS_PER_MILE;

/// A longer rig is warned of sharp turns and U-turns.
const LONG_RIG_THRESHOLD_FT: f64 = 40.0;
const MIN_COMFORTABLE_CLEARANCE_IN: f64 = 6.0;
/// A route that stays farther than this from a waypoint ends short of it.
const MAX_WAYPOINT_GAP_M: f64 = 100.0;
/// Applies instead when a restriction lies in the gap, lest the driver go the rest of the way.
const MAX_RESTRICTED_GAP_M: f64 = 25.0;
/// A route that stops at a restriction ends up to this far before it.
const SNAP_TOLERANCE_MI: f64 = 5.0 / METERS_PER_MILE;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum WarningDetail {
    SharpTurn,
    UTurn,
    #[serde(rename_all = "camelCase")]
    TurnAround {
        waypoint_index: usize,
    },
    #[serde(rename_all = "camelCase")]
    LowClearance {
        height_in: f64,
    },
    UnmeasuredClearance,
    #[serde(rename_all = "camelCase")]
    UnreadableRestriction {
        restriction_kind: RestrictionKind,
        tag_value: String,
    },
    #[serde(rename_all = "camelCase")]
    Unpaved {
        distance_mi: f64,
    },
    RoughRoad,
    Ford,
    Ferry,
    SeasonalClosure,
    TruckBan,
    #[serde(rename_all = "camelCase")]
    EndsShort {
        waypoint_index: usize,
        distance_mi: f64,
    },
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteWarning {
    #[serde(flatten)]
    pub detail: WarningDetail,
    pub route_mile: f64,
    pub leg_index: usize,
    #[schema(required)]
    pub road_name: Option<String>,
    pub lat: f64,
    pub lon: f64,
}

pub fn list_warnings(
    request: &RouteRequest,
    index: &RestrictionIndex,
    planned_legs: &[PlannedLeg],
    legs: &[RouteLeg],
) -> Vec<RouteWarning> {
    let mut warnings = Vec::new();
    let mut arrival_heading_deg = request.waypoints[0].heading_deg;
    for (leg_index, leg) in planned_legs.iter().enumerate() {
        let start_route_mile = legs[leg_index].start_route_mile;
        let mut collector = WarningCollector {
            leg,
            leg_index,
            start_route_mile,
            warnings: &mut warnings,
        };
        collector.add_turn_around(arrival_heading_deg);
        collector.add_waypoint_gaps(request, index);
        collector.add_restrictions(&request.rig);
        collector.add_road_conditions();
        collector.add_tight_turns(&request.rig);
        arrival_heading_deg = leg.path.arrival_heading_deg();
    }
    warnings.sort_by(|a, b| a.route_mile.total_cmp(&b.route_mile));
    warnings
}

/// Collects the warnings of one leg.
struct WarningCollector<'a> {
    leg: &'a PlannedLeg,
    leg_index: usize,
    start_route_mile: f64,
    warnings: &'a mut Vec<RouteWarning>,
}

impl WarningCollector<'_> {
    fn add_warning(&mut self, detail: WarningDetail, leg_mile: f64) {
        let maneuver = self.leg.path.maneuver_at(leg_mile);
        self.add_named_warning(
            detail,
            leg_mile,
            maneuver.and_then(|maneuver| maneuver.road_name.clone()),
        );
    }

    fn add_named_warning(
        &mut self,
        detail: WarningDetail,
        leg_mile: f64,
        road_name: Option<String>,
    ) {
        let Coordinate { lat, lon } = self.leg.path.line.point_at(leg_mile);
        let route_mile = self.start_route_mile + leg_mile;
        self.warnings.push(RouteWarning {
            detail,
            route_mile,
            leg_index: self.leg_index,
            road_name,
            lat,
            lon,
        });
    }

    fn add_turn_around(&mut self, arrival_heading_deg: Option<f64>) {
        let headings = arrival_heading_deg.zip(self.leg.path.departure_heading_deg());
        if headings.is_some_and(|(arrival, departure)| is_reversal(arrival, departure)) {
            self.add_warning(
                WarningDetail::TurnAround {
                    waypoint_index: self.leg_index,
                },
                0.0,
            );
        }
    }

    fn add_waypoint_gaps(&mut self, request: &RouteRequest, index: &RestrictionIndex) {
        let line = &self.leg.path.line;
        let start = (self.leg_index == 0).then_some((0, 0.0));
        for (waypoint_index, leg_mile) in start
            .into_iter()
            .chain([(self.leg_index + 1, line.length_mi())])
        {
            let waypoint = request.waypoints[waypoint_index].position();
            let gap_m = waypoint.distance_m(line.point_at(leg_mile));
            let distance_mi = gap_m / METERS_PER_MILE;
            let radius_mi = distance_mi + SNAP_TOLERANCE_MI;
            let is_restricted = || {
                index.has_blocking_restriction_within(&request.rig, waypoint, radius_mi)
                    || index.has_closed_road_within(waypoint, radius_mi)
            };
            if gap_m > MAX_WAYPOINT_GAP_M || (gap_m > MAX_RESTRICTED_GAP_M && is_restricted()) {
                self.add_warning(
                    WarningDetail::EndsShort {
                        waypoint_index,
                        distance_mi,
                    },
                    leg_mile,
                );
            }
        }
    }

    fn add_restrictions(&mut self, rig: &Rig) {
        for hit in &self.leg.hits {
            if let Some(detail) = describe_restriction(&hit.restriction, rig) {
                self.add_named_warning(detail, hit.start_mile, hit.road_name.clone());
            }
        }
    }

    /// Adds what the router, and not the import, knows about the roads.
    fn add_road_conditions(&mut self) {
        let path = &self.leg.path;
        for stretch in &path.unpaved_stretches {
            self.add_warning(
                WarningDetail::Unpaved {
                    distance_mi: stretch.end - stretch.start,
                },
                stretch.start,
            );
        }
        let ferries = path.maneuvers.iter().dedup_by(|a, b| a.kind == b.kind);
        for ferry in ferries.filter(|maneuver| maneuver.kind == ManeuverKind::Ferry) {
            self.add_warning(
                WarningDetail::Ferry,
                path.line.miles()[ferry.start_point_index],
            );
        }
        let is_closure_located = self
            .leg
            .hits
            .iter()
            .any(|hit| hit.restriction == Restriction::SeasonalClosure);
        if let Some(mile) = path.time_restriction_mile.filter(|_| !is_closure_located) {
            self.add_warning(WarningDetail::SeasonalClosure, mile);
        }
    }

    fn add_tight_turns(&mut self, rig: &Rig) {
        if !Dimension::Length.is_exceeded(rig, LONG_RIG_THRESHOLD_FT) {
            return;
        }
        for turn in find_tight_turns(&self.leg.path) {
            let detail = if turn.is_u_turn {
                WarningDetail::UTurn
            } else {
                WarningDetail::SharpTurn
            };
            self.add_warning(detail, turn.mile);
        }
    }
}

fn describe_restriction(restriction: &Restriction, rig: &Rig) -> Option<WarningDetail> {
    match restriction {
        &Restriction::Maximum {
            dimension: Dimension::Height,
            value,
        } => Dimension::Height
            .exceeds(rig.height_in + MIN_COMFORTABLE_CLEARANCE_IN, value)
            .then_some(WarningDetail::LowClearance { height_in: value }),
        Restriction::Unreadable { tag_value, .. } => Some(WarningDetail::UnreadableRestriction {
            restriction_kind: restriction.kind(),
            tag_value: tag_value.clone(),
        }),
        Restriction::UnmeasuredClearance => Some(WarningDetail::UnmeasuredClearance),
        Restriction::TruckBan { .. } => Some(WarningDetail::TruckBan),
        Restriction::Ford => Some(WarningDetail::Ford),
        Restriction::RoughRoad => Some(WarningDetail::RoughRoad),
        Restriction::SeasonalClosure => Some(WarningDetail::SeasonalClosure),
        Restriction::Maximum { .. }
        | Restriction::MotorVehicleBan
        | Restriction::ClosedMinorRoad
        | Restriction::MotorhomeBan
        | Restriction::TrailerBan => None,
    }
}
