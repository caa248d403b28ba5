//! The apalis worker of one queue.

use std::time::Duration;

use apalis::layers::WorkerBuilderExt;
use apalis::prelude::{AbortError, Attempt, BoxDynError, Data, Monitor, WorkerBuilder};
use apalis_postgres::{Config, PostgresStorage};
use futures_util::FutureExt;
use uuid::Uuid;

use super::queue::{pause_queue, postpone_job};
use super::{Job, JobError};
use crate::state::AppState;

/// Also the interval at which a worker polls for postponed jobs.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(1);
/// After this many, another replica takes over the worker's running jobs.
const MAX_MISSED_HEARTBEAT_COUNT: usize = 15;
/// How long after its last attempt a failed job cannot be enqueued again.
const FAILURE_COOLDOWN: Duration = Duration::from_secs(60);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(10);
const RESTART_DELAY: Duration = Duration::from_secs(1);

pub fn register_worker<J: Job>(monitor: Monitor, state: &AppState) -> Monitor {
    let state = state.clone();
    monitor.register(move |_restart_count| {
        // A larger batch delays jobs of higher priority and suspends heartbeats.
        let config = Config::default()
            .queue(J::QUEUE)
            .batch_size(1)
            .heartbeat_interval(HEARTBEAT_INTERVAL)
            .missed_heartbeats(MAX_MISSED_HEARTBEAT_COUNT);
        let storage = PostgresStorage::<J>::new(&state.pool).with_config(config);
        // A name that is new on each start lets the previous worker's jobs be recovered.
        WorkerBuilder::new(format!("{}-{}", J::QUEUE, Uuid::new_v4()))
            .backend(storage.with_pubsub())
            .concurrency(J::CONCURRENCY)
            .data(state.clone())
            .build(handle_job::<J>)
    })
}

/// Runs the workers of `register_workers` until shutdown, and restarts them when one stops, which
/// any database error causes. `Monitor`'s own restart has no delay, and would spin in an outage.
pub async fn supervise_workers(
    register_workers: fn(Monitor, &AppState) -> Monitor,
    state: &AppState,
) {
    while !state.shutdown.is_cancelled() {
        let stop_token = state.shutdown.child_token();
        let stop_signal = stop_token.clone().cancelled_owned().map(Ok);
        let monitor = Monitor::new().should_restart(move |_, _| {
            stop_token.cancel();
            false
        });
        if let Err(error) = register_workers(monitor, state)
            .run_with_signal(stop_signal)
            .await
        {
            tracing::warn!(%error, "job worker stopped");
        }
        state
            .shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

/// apalis retries a failed job as soon as its `run_at` is due, so backoff postpones `run_at`.
async fn handle_job<J: Job>(
    job: J,
    state: Data<AppState>,
    attempt: Attempt,
) -> Result<(), BoxDynError> {
    let key = job.build_idempotency_key();
    let Err(error) = run_isolated(job, AppState::clone(&state)).await else {
        return Ok(());
    };
    let attempt_number = attempt.current() as u32;
    let is_permanent = matches!(error, JobError::Permanent(_));
    let (delay, cause) = match error {
        JobError::Transient(cause) => (compute_retry_delay::<J>(attempt_number), cause),
        JobError::Permanent(cause) => (FAILURE_COOLDOWN, cause),
        JobError::PauseQueue { duration, cause } => {
            pause_queue(&state.pool, J::QUEUE, duration).await?;
            (duration, cause)
        }
    };
    tracing::warn!(
        queue = J::QUEUE,
        key,
        attempt_number,
        "job failed: {cause:#}"
    );
    postpone_job(&state.pool, J::QUEUE, &key, delay).await?;
    if is_permanent {
        return Err(AbortError::new(cause).into());
    }
    Err(cause.into())
}

/// Runs the job in its own task, since a panic would stop the worker. apalis's `catch_panic` and
/// `timeout` layers leave the row in the `Running` state.
async fn run_isolated<J: Job>(job: J, state: AppState) -> Result<(), JobError> {
    tokio::spawn(tokio::time::timeout(J::TIMEOUT, job.run(state))).await??
}

fn compute_retry_delay<J: Job>(attempt_number: u32) -> Duration {
    if attempt_number.cast_signed() >= J::MAX_ATTEMPTS {
        return FAILURE_COOLDOWN;
    }
    let factor = 2_u32.saturating_pow(attempt_number.saturating_sub(1));
    J::RETRY_DELAY.saturating_mul(factor).min(MAX_RETRY_DELAY)
}
