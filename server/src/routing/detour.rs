//! The extra driving that a stop costs, and whether the rig can reach it at all.

use std::ops::Range;

use itertools::{Itertools, chain};

use super::assembly::{JoinedLegs, join_legs};
use super::maneuver::measure_duration_min;
use super::planner::{Goal, PlanError, PlannedLeg, Planner};
use super::refusal::RefusalCause;
use super::store::StoredRoute;
use super::valhalla::{Location, RoadFilter, RouterClient, RouterError};
use crate::geometry::{Coordinate, encode_polyline};
use crate::restrictions::{RestrictionIndex, RestrictionSummary};

/// A detour is planned from this far before the stop to this far after it.
const WINDOW_RADIUS_MI: f64 = 10.0;
/// A detour follows the route while it is this near to the route's point at the same mile.
const SHARED_ROAD_TOLERANCE_M: f64 = 3.0;
/// An exit that the route itself takes this shortly before the detour starts also leads to the stop.
const MAX_EXIT_LEAD_MI: f64 = 2.0;

#[derive(Clone, Debug)]
pub struct PlannedDetour {
    pub detour_mi: f64,
    pub detour_min: f64,
    pub exit_number: Option<String>,
    /// An encoded polyline, from where the detour leaves the route to where it rejoins it.
    pub geometry: String,
}

/// A stop that a route passes at `route_mile`.
#[derive(Clone, Copy, Debug)]
pub struct DetourStop {
    pub position: Coordinate,
    pub route_mile: f64,
}

/// The error is the restriction in the way, or `None` when no usable road leads to a stop.
pub type DetourOutcome<T> = Result<T, Option<RestrictionSummary>>;

/// Plans the audited detour from `stored` through `stop`.
pub async fn plan_detour(
    router: &RouterClient,
    index: &RestrictionIndex,
    stored: &StoredRoute,
    stop: DetourStop,
) -> Result<DetourOutcome<PlannedDetour>, RouterError> {
    let planner = Planner::new(router, index, &stored.request, Goal::BestLegs);
    let outcome = plan_detour_legs(&planner, stored, &[stop]).await?;
    let window = find_window(stored, stop);
    Ok(outcome.map(|legs| measure_detour(&join_legs(&legs), stored, window.start, window.end)))
}

/// Whether an audited path leads from `stored` through all of `stops`, in route order, and back.
///
/// # Panics
/// If `stops` is empty.
pub async fn check_access(
    router: &RouterClient,
    index: &RestrictionIndex,
    stored: &StoredRoute,
    stops: &[DetourStop],
) -> Result<DetourOutcome<()>, RouterError> {
    let planner = Planner::new(router, index, &stored.request, Goal::AnyLegalLegs);
    Ok(plan_detour_legs(&planner, stored, stops).await?.map(drop))
}

async fn plan_detour_legs(
    planner: &Planner<'_>,
    stored: &StoredRoute,
    stops: &[DetourStop],
) -> Result<DetourOutcome<Vec<PlannedLeg>>, RouterError> {
    let locations = chain!(
        [locate_mile(stored, find_window(stored, stops[0]).start)],
        stops
            .iter()
            .map(|stop| Location::new(stop.position, RoadFilter::AccessRoad)),
        [locate_mile(
            stored,
            find_window(stored, stops[stops.len() - 1]).end
        )],
    )
    .collect_vec();
    match planner.plan_legs(&locations).await {
        Ok(legs) => Ok(Ok(legs)),
        Err(PlanError::Refused(refusal)) => Ok(Err(match refusal.cause {
            RefusalCause::Restriction(restriction) => Some(restriction),
            _ => None,
        })),
        Err(PlanError::Router(error)) => Err(error),
    }
}

/// The route miles that a detour may replace. They lie within one leg, so that it skips no waypoint.
fn find_window(stored: &StoredRoute, DetourStop { route_mile, .. }: DetourStop) -> Range<f64> {
    let legs = &stored.route.legs;
    let leg = legs
        .iter()
        .rfind(|leg| leg.start_route_mile < route_mile)
        .unwrap_or(&legs[0]);
    let clamp_to_leg = |mile: f64| mile.clamp(leg.start_route_mile, leg.end_route_mile);
    clamp_to_leg(route_mile - WINDOW_RADIUS_MI)..clamp_to_leg(route_mile + WINDOW_RADIUS_MI)
}

/// A waypoint has no heading, since a detour may leave or reach it in either direction.
fn locate_mile(stored: &StoredRoute, mile: f64) -> Location {
    let mut legs = stored.route.legs.iter();
    let is_waypoint = legs.any(|leg| mile == leg.start_route_mile || mile == leg.end_route_mile);
    Location {
        heading_deg: (!is_waypoint).then(|| stored.line.heading_at(mile)),
        ..Location::new(stored.line.point_at(mile), RoadFilter::Exact)
    }
}

/// Compares `detour` with the stretch of the route that it replaces.
fn measure_detour(
    detour: &JoinedLegs,
    stored: &StoredRoute,
    start_mile: f64,
    end_mile: f64,
) -> PlannedDetour {
    let (points, miles) = (detour.line.points(), detour.line.miles());
    let stop_index = detour.legs[0].end_point_index;
    // Adding one of these offsets to a detour mile gives the route mile before or after the stop.
    let (outbound_offset_mi, return_offset_mi) = (start_mile, end_mile - detour.line.length_mi());
    let is_on_route = |index: usize, offset_mi: f64| {
        stored
            .line
            .point_at(miles[index] + offset_mi)
            .distance_m(points[index])
            <= SHARED_ROAD_TOLERANCE_M
    };
    let outbound_indexes =
        (0..stop_index).take_while(|&index| is_on_route(index, outbound_offset_mi));
    let leave_index = outbound_indexes.last().unwrap_or(0);
    let return_indexes = (stop_index + 1..points.len())
        .rev()
        .take_while(|&index| is_on_route(index, return_offset_mi));
    let rejoin_index = return_indexes.last().unwrap_or(points.len() - 1);

    // Times are interpolated within maneuvers, so only the stretches that differ are compared.
    let (leave_mile, rejoin_mile) = (miles[leave_index], miles[rejoin_index]);
    let added_min = measure_duration_min(&detour.maneuvers, leave_mile, rejoin_mile);
    let skipped_min = measure_duration_min(
        &stored.route.maneuvers,
        leave_mile + outbound_offset_mi,
        rejoin_mile + return_offset_mi,
    );
    let exit_number = detour
        .maneuvers
        .iter()
        .rev()
        .filter(|maneuver| {
            maneuver.leg_index == 0 && maneuver.route_mile >= leave_mile - MAX_EXIT_LEAD_MI
        })
        .find_map(|maneuver| maneuver.exit_number.clone());
    PlannedDetour {
        detour_mi: (detour.line.length_mi() - (end_mile - start_mile)).max(0.0),
        detour_min: (added_min - skipped_min).max(0.0),
        exit_number,
        geometry: encode_polyline(&points[leave_index..=rejoin_index]),
    }
}
