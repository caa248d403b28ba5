//! Audits the router's path for one leg, and requests another until one is legal.

use super::exclusions::{exclude_avoided_road, exclude_hits, find_likeliest_obstacle};
use super::{LegResult, PlanError, PlannedLeg, Planner};
use crate::restrictions::{Hit, RestrictionSummary, Severity};
use crate::routing::refusal::RefusalCause;
use crate::routing::valhalla::{Location, NoPath, Path, Profile, RoadFilter};
use crate::units::METERS_PER_MILE;

const MAX_ROUND_COUNT: usize = 12;
/// Valhalla's default limit on the exclusions of one request.
const MAX_EXCLUSION_COUNT: usize = 50;
/// An end point that no legal path reaches may move this far to another road.
const END_POINT_RADIUS_M: u32 = 100;
const END_POINT_RADIUS_MI: f64 = END_POINT_RADIUS_M as f64 / METERS_PER_MILE;
const EXACT_END_POINT_TOLERANCE_M: f64 = 5.0;

#[derive(Clone, Copy, Debug)]
pub struct LegRequest {
    pub origin: Location,
    pub destination: Location,
    /// The rig halts at the origin, so it could turn around there.
    pub starts_at_stop: bool,
}

impl LegRequest {
    /// Whether `path` ends at each exact end point. The router moves one whose road the profile
    /// bans, and the road between the two points would go unaudited.
    fn is_connected_to(&self, path: &Path) -> bool {
        self.measure_gaps_m(path).all(|(location, gap_m)| {
            location.road_filter != RoadFilter::Exact || gap_m <= EXACT_END_POINT_TOLERANCE_M
        })
    }

    /// The origin and the destination, each with its distance from that end of `path`.
    pub fn measure_gaps_m(&self, path: &Path) -> impl Iterator<Item = (Location, f64)> {
        [
            (self.origin, path.line.start()),
            (self.destination, path.line.end()),
        ]
        .into_iter()
        .map(|(location, end)| (location, location.position.distance_m(end)))
    }
}

/// The state of the search for one leg. A clone can try an exclusion without committing to it.
#[derive(Clone)]
pub struct LegSearch<'a> {
    planner: &'a Planner<'a>,
    request: LegRequest,
    initial_profile: Profile,
    profile: Profile,
    exclusions: Vec<Location>,
    avoided_restrictions: Vec<RestrictionSummary>,
    /// What was excluded last, and so is the cause if no path remains.
    last_obstacle: Option<RefusalCause>,
    is_origin_obstructed: bool,
    is_destination_obstructed: bool,
}

impl<'a> LegSearch<'a> {
    pub fn new(planner: &'a Planner<'a>, request: LegRequest, profile: Profile) -> Self {
        Self {
            planner,
            request,
            initial_profile: profile,
            profile,
            exclusions: Vec::new(),
            avoided_restrictions: Vec::new(),
            last_obstacle: None,
            is_origin_obstructed: false,
            is_destination_obstructed: false,
        }
    }

    /// The only source of `PlannedLeg`s. `draft` stands in for the first request.
    pub async fn find_legal_leg(&mut self, mut draft: Option<Path>) -> LegResult {
        // Each avoided road may come up only on the way around the previous one.
        for _ in 0..MAX_ROUND_COUNT + self.planner.avoided_roads.len() {
            let path = match draft.take() {
                Some(path) if self.request.is_connected_to(&path) => path,
                _ => self.request_path().await?,
            };
            let hits = self.planner.index.audit_line(&path.line, self.planner.rig);
            let blocking_hits: Vec<&Hit> = hits
                .iter()
                .filter(|hit| hit.severity == Severity::Blocking)
                .collect();
            let uses_avoided_road = self.exclude_avoided_roads(&path);
            if blocking_hits.is_empty() && !uses_avoided_road {
                return Ok(PlannedLeg {
                    path,
                    hits,
                    avoided_restrictions: self.avoided_restrictions.clone(),
                    profile: self.profile,
                });
            }
            for hit in &blocking_hits {
                self.is_origin_obstructed |= hit.start_mile <= END_POINT_RADIUS_MI;
                self.is_destination_obstructed |=
                    path.line.length_mi() - hit.end_mile <= END_POINT_RADIUS_MI;
            }
            self.exclude_restrictions(&path, &blocking_hits);
        }
        Err(self.build_refusal(NoPath::NotFound))
    }

    pub fn exclude_restrictions(&mut self, path: &Path, hits: &[&Hit]) {
        self.exclusions.extend(exclude_hits(&path.line, hits));
        self.avoided_restrictions
            .extend(hits.iter().map(|hit| hit.summarize()));
        if let Some(hit) = find_likeliest_obstacle(&path.line, hits.iter().copied()) {
            self.last_obstacle = Some(RefusalCause::Restriction(hit.summarize()));
        }
    }

    /// Returns whether `path` uses a road that the driver avoids.
    fn exclude_avoided_roads(&mut self, path: &Path) -> bool {
        let previous_count = self.exclusions.len();
        for road in self.planner.avoided_roads {
            if let Some(exclusion) = exclude_avoided_road(&path.line, road) {
                self.exclusions.push(exclusion);
                self.last_obstacle = Some(RefusalCause::AvoidedRoad {
                    road_name: road.road_name.clone(),
                });
            }
        }
        self.exclusions.len() > previous_count
    }

    /// Lets each end point that is on or just behind an excluded restriction move to another road,
    /// since the router snaps to excluded roads all the same. Returns whether one changed.
    fn widen_obstructed_end_points(&mut self) -> bool {
        let mut has_changed = false;
        let locations = [&mut self.request.origin, &mut self.request.destination];
        for (location, is_obstructed) in locations
            .into_iter()
            .zip([self.is_origin_obstructed, self.is_destination_obstructed])
        {
            if is_obstructed && location.radius_m == 0 && location.road_filter != RoadFilter::Exact
            {
                location.radius_m = END_POINT_RADIUS_M;
                has_changed = true;
            }
        }
        has_changed
    }

    /// Requests a path, and relaxes the profile and then the end points for as long as there is none.
    async fn request_path(&mut self) -> Result<Path, PlanError<RefusalCause>> {
        if self.exclusions.len() > MAX_EXCLUSION_COUNT {
            return Err(self.build_refusal(NoPath::NotFound));
        }
        let Planner { router, rig, .. } = self.planner;
        loop {
            let locations = [self.request.origin, self.request.destination];
            let reason = match router
                .request_paths(rig, self.profile, &locations, &self.exclusions)
                .await?
            {
                Ok(mut paths) if self.request.is_connected_to(&paths[0]) => {
                    return Ok(paths.remove(0));
                }
                Ok(_) => NoPath::NotFound,
                Err(reason) => reason,
            };
            match (reason, self.profile.relax(rig)) {
                (NoPath::NoRoadNearby | NoPath::NotFound, Some(profile)) => self.profile = profile,
                _ if self.widen_obstructed_end_points() => self.profile = self.initial_profile,
                _ => return Err(self.build_refusal(reason)),
            }
        }
    }

    fn build_refusal(&self, reason: NoPath) -> PlanError<RefusalCause> {
        PlanError::Refused(self.last_obstacle.clone().unwrap_or(match reason {
            NoPath::NoRoadNearby => RefusalCause::NoRoadAtEitherEnd,
            NoPath::NotFound | NoPath::Unconnected => RefusalCause::NoConnection,
            NoPath::OverLimit => RefusalCause::LegTooLong,
        }))
    }
}
