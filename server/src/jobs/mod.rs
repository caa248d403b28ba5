//! Background jobs, queued in PostgreSQL and run by apalis workers on every replica.

mod purge;
mod queue;
mod worker;

use std::time::Duration;

use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::state::AppState;
use crate::{places, stops};
pub use purge::PurgeJob;
pub use queue::{enqueue_jobs, has_failed_jobs};
pub use worker::{register_worker, supervise_workers};

/// A job runs at least once, so `run` must be idempotent.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + Unpin + 'static {
    const QUEUE: &'static str;
    /// Jobs of this queue that one replica runs at once.
    const CONCURRENCY: usize;
    /// Time limit of one attempt.
    const TIMEOUT: Duration;
    const MAX_ATTEMPTS: i32 = 5;
    /// Delay after the first failed attempt. It doubles with each further one.
    const RETRY_DELAY: Duration = Duration::from_secs(2);

    /// The queue holds at most one unfinished job per key.
    fn build_idempotency_key(&self) -> String;

    fn run(self, state: AppState) -> impl Future<Output = Result<(), JobError>> + Send;
}

#[derive(Debug)]
pub enum JobError {
    /// Retried with exponential backoff, as are a panic and a timeout.
    Transient(anyhow::Error),
    /// Not retried.
    Permanent(anyhow::Error),
    /// Retried after `duration`, during which no replica starts a job of this queue.
    PauseQueue {
        duration: Duration,
        cause: anyhow::Error,
    },
}

impl<E: Into<anyhow::Error>> From<E> for JobError {
    fn from(error: E) -> Self {
        Self::Transient(error.into())
    }
}

/// Runs every queue until `state.shutdown` is cancelled and the running jobs have finished.
pub async fn run_workers(state: &AppState) {
    tokio::join!(
        supervise_workers(places::register_workers, state),
        supervise_workers(stops::register_workers, state),
        supervise_workers(register_worker::<PurgeJob>, state),
        state
            .shutdown
            .run_until_cancelled(purge::schedule_purges(state)),
    );
}
