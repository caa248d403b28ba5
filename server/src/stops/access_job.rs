//! The job that routes the rig to each stop that has a restriction nearby.

use std::mem;
use std::time::{Duration, Instant};

use futures_util::future::join_all;
use futures_util::{StreamExt, stream};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::access_store::{AccessResult, AccessResults, store_access_results};
use super::corridor::{Candidate, CandidateKey, Corridor};
use super::detour_cache::DETOUR_CONCURRENCY;
use super::search::{Fit, StopSearch};
use crate::jobs::{Job, JobError};
use crate::places::{StopBlock, StopCategory};
use crate::restrictions::RestrictionIndex;
use crate::routing::{RouterError, StoredRoute, check_access};
use crate::state::AppState;

/// Each flush makes the app fetch the whole list again.
const FLUSH_INTERVAL: Duration = Duration::from_millis(500);
/// One failing stop does not hold up the others, but this many in a row mean a router outage.
const MAX_CONSECUTIVE_FAILURE_COUNT: usize = DETOUR_CONCURRENCY;
/// Larger groups save router time, but run less in parallel and are likelier to hold a blocked stop.
const MAX_GROUP_SIZE: usize = 3;
const MAX_GROUP_GAP_MI: f64 = 5.0;

#[derive(Serialize, Deserialize)]
pub struct CheckAccessJob {
    pub route_id: Uuid,
    pub category: StopCategory,
}

impl Job for CheckAccessJob {
    const QUEUE: &'static str = "stop_access";
    const CONCURRENCY: usize = 4;
    /// A retry resumes after the results that are already stored.
    const TIMEOUT: Duration = Duration::from_mins(2);
    const RETRY_DELAY: Duration = Duration::from_secs(1);

    fn build_idempotency_key(&self) -> String {
        format!("{}/{:?}", self.route_id, self.category)
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        // A tile can arrive while the job runs, and a running job cannot be enqueued again.
        while let Some((_, route)) = state.routes.find(self.route_id).await? {
            let search = StopSearch::load(&state, route.id).await?;
            let candidates = search
                .find_stops(
                    &Corridor::new(&route.line, self.category),
                    &route.request.rig,
                )
                .filter_map(|(candidate, fit)| (fit == Fit::NeedsAccessCheck).then_some(candidate))
                .collect_vec();
            if candidates.is_empty() {
                break;
            }
            check_candidates(&state, &search.restrictions, &route, &candidates).await?;
        }
        Ok(())
    }
}

/// Stores a result for every candidate that the router answers for, and fails if any is left.
async fn check_candidates(
    state: &AppState,
    restrictions: &RestrictionIndex,
    route: &StoredRoute,
    candidates: &[Candidate],
) -> anyhow::Result<()> {
    let group_checks = candidates
        .chunk_by(|first, second| {
            second.pass.route_mile - first.pass.route_mile <= MAX_GROUP_GAP_MI
        })
        .flat_map(|neighbors| neighbors.chunks(MAX_GROUP_SIZE))
        .map(|group| check_group(state, restrictions, route, group))
        .collect_vec();
    let mut checks = stream::iter(group_checks)
        .buffer_unordered(DETOUR_CONCURRENCY)
        .flat_map(stream::iter);
    let mut results = AccessResults::new();
    let mut flushed_at = Instant::now();
    let mut consecutive_failure_count = 0;
    let mut outcome = Ok(());
    while consecutive_failure_count < MAX_CONSECUTIVE_FAILURE_COUNT
        && let Some((key, result)) = checks.next().await
    {
        let block = match result {
            Ok(block) => block,
            Err(error) => {
                consecutive_failure_count += 1;
                outcome = Err(error.into());
                continue;
            }
        };
        consecutive_failure_count = 0;
        results.insert(
            key,
            AccessResult {
                map_import_id: restrictions.import_id,
                block,
            },
        );
        if flushed_at.elapsed() >= FLUSH_INTERVAL {
            store_access_results(&state.pool, route.id, mem::take(&mut results)).await?;
            flushed_at = Instant::now();
        }
    }
    store_access_results(&state.pool, route.id, results).await?;
    outcome
}

/// Returns each candidate's block. One path through all of `group` costs the router far less than a
/// detour to each. Where there is none, each candidate is checked alone.
async fn check_group(
    state: &AppState,
    restrictions: &RestrictionIndex,
    route: &StoredRoute,
    group: &[Candidate],
) -> Vec<(CandidateKey, Result<Option<StopBlock>, RouterError>)> {
    let stops = group.iter().map(Candidate::to_detour_stop).collect_vec();
    let check_stops = |stops| check_access(&state.router, restrictions, route, stops);
    let outcomes = if stops.len() > 1 && matches!(check_stops(&stops).await, Ok(Ok(()))) {
        stops.iter().map(|_| Ok(Ok(()))).collect()
    } else {
        join_all(stops.chunks(1).map(check_stops)).await
    };
    let blocks = outcomes
        .into_iter()
        .map(|outcome| Ok(outcome?.err().map(StopBlock::from_access_restriction)));
    group.iter().map(Candidate::key).zip(blocks).collect()
}
