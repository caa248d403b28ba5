//! Detours that this replica has planned.

use std::sync::Arc;
use std::time::Duration;

use moka::future::Cache;
use uuid::Uuid;

use super::corridor::{Candidate, CandidateKey};
use crate::places::StopBlock;
use crate::restrictions::RestrictionIndex;
use crate::routing::{PlannedDetour, RouterError, StoredRoute, plan_detour};
use crate::state::AppState;

/// Detours that one request or job has the router plan at once.
pub const DETOUR_CONCURRENCY: usize = 8;
const CAPACITY_BYTES: u64 = 16 * 1024 * 1024;
/// The approximate size of an entry without its geometry.
const ENTRY_OVERHEAD_BYTES: usize = 512;
const TIME_TO_LIVE: Duration = Duration::from_hours(6);

#[derive(Clone)]
pub enum StopAccess {
    Reachable(Arc<PlannedDetour>),
    Blocked(StopBlock),
}

#[derive(PartialEq, Eq, Hash)]
struct DetourKey {
    route_id: Uuid,
    map_import_id: i64,
    candidate_key: CandidateKey,
}

pub struct StopCache {
    detours: Cache<DetourKey, StopAccess>,
}

impl Default for StopCache {
    fn default() -> Self {
        let detours = Cache::builder()
            .max_capacity(CAPACITY_BYTES)
            .weigher(|_, access| estimate_size_bytes(access))
            .time_to_live(TIME_TO_LIVE)
            .build();
        Self { detours }
    }
}

fn estimate_size_bytes(access: &StopAccess) -> u32 {
    let geometry_bytes = match access {
        StopAccess::Reachable(detour) => detour.geometry.len(),
        StopAccess::Blocked(_) => 0,
    };
    (ENTRY_OVERHEAD_BYTES + geometry_bytes) as u32
}

/// Concurrent calls for one candidate share one plan. An error is not cached.
pub async fn find_stop_access(
    state: &AppState,
    restrictions: &RestrictionIndex,
    route: &StoredRoute,
    candidate: &Candidate,
) -> Result<StopAccess, Arc<RouterError>> {
    let key = DetourKey {
        route_id: route.id,
        map_import_id: restrictions.import_id,
        candidate_key: candidate.key(),
    };
    let plan = async {
        let stop = candidate.to_detour_stop();
        Ok(
            match plan_detour(&state.router, restrictions, route, stop).await? {
                Ok(detour) => StopAccess::Reachable(Arc::new(detour)),
                Err(restriction) => {
                    StopAccess::Blocked(StopBlock::from_access_restriction(restriction))
                }
            },
        )
    };
    state.stops.detours.try_get_with(key, Box::pin(plan)).await
}
