//! Makes a leg to a place end on the place's own access road.

use super::search::LegRequest;
use super::{LegResult, PlanError, PlannedLeg, Planner};
use crate::geometry::Coordinate;
use crate::routing::refusal::RefusalCause;
use crate::routing::valhalla::{Location, NearbyRoad, Path, RoadFilter, RoadKind, RouterError};
use crate::units::METERS_PER_MILE;

/// A leg reaches a place when it ends at most this much farther from it than its access road.
const ACCESS_TOLERANCE_M: f64 = 50.0;
/// A closed road this near to a place serves it, unless an open one is about as near.
const MAX_OWN_ROAD_DISTANCE_M: f64 = 50.0;
/// Valhalla's default limit on a search radius.
const SEARCH_RADIUS_M: u32 = 200;
/// Within this distance the router moves a location to a junction.
const NODE_SNAP_TOLERANCE_M: f64 = 6.0;

impl Planner<'_> {
    pub(super) async fn reach_destination(
        &self,
        request: LegRequest,
        draft: Option<Path>,
    ) -> LegResult {
        let result = self.choose_departure(request, draft).await;
        let place = request.destination.position;
        let measure_gap_m = |leg: &PlannedLeg| leg.path.line.end().distance_m(place);
        let is_doubtful = match &result {
            Ok(leg) => measure_gap_m(leg) > ACCESS_TOLERANCE_M || leg.path.ends_unpaved(),
            Err(error) => matches!(error, PlanError::Refused(_)),
        };
        if request.destination.road_filter != RoadFilter::AccessRoad || !is_doubtful {
            return result;
        }

        let gap_m = result.as_ref().map_or(f64::INFINITY, measure_gap_m);
        let roads = self.locate_candidate_roads(place, gap_m).await?;
        let access_road =
            choose_access_road(&roads).ok_or(PlanError::Refused(RefusalCause::NoAccessRoad))?;
        // The router does not list closed roads, so its nearest road may not be the place's own.
        if access_road.distance_m > MAX_OWN_ROAD_DISTANCE_M + ACCESS_TOLERANCE_M
            && self
                .index
                .has_closed_road_within(place, MAX_OWN_ROAD_DISTANCE_M / METERS_PER_MILE)
        {
            return Err(PlanError::Refused(RefusalCause::NoAccessRoad));
        }
        let max_gap_m = access_road.distance_m + ACCESS_TOLERANCE_M;
        let reaches_place = |leg: &PlannedLeg| {
            measure_gap_m(leg) <= max_gap_m
                && (access_road.kind == RoadKind::Track || !ends_on_track(leg, &roads))
        };
        if result.as_ref().is_ok_and(reaches_place) {
            return result;
        }
        // The router tried the access road already unless it is a ramp or a track is nearer.
        let is_track_nearer = roads
            .iter()
            .any(|road| road.kind == RoadKind::Track && road.distance_m <= access_road.distance_m);
        let leg = if access_road.kind == RoadKind::Ramp || is_track_nearer {
            let destination = Location::new(access_road.position, RoadFilter::Permitted);
            self.choose_departure(
                LegRequest {
                    destination,
                    ..request
                },
                None,
            )
            .await?
        } else {
            result?
        };
        if reaches_place(&leg) {
            return Ok(leg);
        }
        let cause = self.explain_missing_access(request, max_gap_m).await?;
        Err(PlanError::Refused(cause))
    }

    /// The roads that may serve `place`, nearest first. A town has hundreds within the full radius,
    /// so the search stops at the leg's end, `gap_m` away, if that finds an ordinary road.
    async fn locate_candidate_roads(
        &self,
        place: Coordinate,
        gap_m: f64,
    ) -> Result<Vec<NearbyRoad>, RouterError> {
        let mut radius_m = SEARCH_RADIUS_M.min((gap_m + NODE_SNAP_TOLERANCE_M).ceil() as u32);
        loop {
            let roads = self
                .router
                .locate_roads(self.rig, &[place], radius_m)
                .await?
                .remove(0);
            if radius_m == SEARCH_RADIUS_M
                || roads.iter().any(|road| road.kind == RoadKind::Ordinary)
            {
                return Ok(roads);
            }
            radius_m = SEARCH_RADIUS_M;
        }
    }
}

/// The road that serves a place, of the `roads` around it, which are sorted by distance.
fn choose_access_road(roads: &[NearbyRoad]) -> Option<NearbyRoad> {
    let find_nearest = |kind: RoadKind| roads.iter().find(|road| road.kind == kind).copied();
    let nearest_road = roads.first()?;
    let is_about_as_near =
        |road: &NearbyRoad| road.distance_m <= nearest_road.distance_m + ACCESS_TOLERANCE_M;
    match nearest_road.kind {
        // A rest area may have only its ramps. Any other road much farther away lies behind a fence.
        RoadKind::Motorway | RoadKind::Ramp => [RoadKind::Ordinary, RoadKind::Ramp]
            .into_iter()
            .filter_map(find_nearest)
            .find(is_about_as_near),
        RoadKind::Track | RoadKind::Ordinary => {
            find_nearest(RoadKind::Ordinary).or(Some(*nearest_road))
        }
    }
}

fn ends_on_track(leg: &PlannedLeg, roads: &[NearbyRoad]) -> bool {
    let is_at_end = |kind: RoadKind| {
        roads.iter().any(|road| {
            road.kind == kind
                && road.position.distance_m(leg.path.line.end()) <= NODE_SNAP_TOLERANCE_M
        })
    };
    is_at_end(RoadKind::Track) && !is_at_end(RoadKind::Ordinary)
}
