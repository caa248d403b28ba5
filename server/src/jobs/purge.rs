//! The hourly job that deletes expired data.

use std::time::Duration;

use serde::{Deserialize, Serialize};

use super::queue::purge_finished_jobs;
use super::{Job, JobError, enqueue_jobs};
use crate::state::AppState;
use crate::{auth, sync, weather};

const PURGE_INTERVAL: Duration = Duration::from_hours(1);

#[derive(Serialize, Deserialize)]
pub struct PurgeJob;

impl Job for PurgeJob {
    const QUEUE: &'static str = "purge";
    const CONCURRENCY: usize = 1;
    const TIMEOUT: Duration = Duration::from_mins(10);

    fn build_idempotency_key(&self) -> String {
        Self::QUEUE.to_owned()
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        auth::purge_expired_credentials(&state.pool).await?;
        sync::purge_unused_routes(&state.pool).await?;
        sync::purge_write_log(&state.pool).await?;
        weather::purge_weather(&state.pool).await?;
        purge_finished_jobs(&state.pool).await?;
        Ok(())
    }
}

/// Enqueues the job now and after each `PURGE_INTERVAL`. Never returns.
pub async fn schedule_purges(state: &AppState) {
    loop {
        if let Err(error) = enqueue_jobs(&state.pool, &[PurgeJob], 0).await {
            tracing::warn!(%error, "cannot enqueue the purge job");
        }
        tokio::time::sleep(PURGE_INTERVAL).await;
    }
}
