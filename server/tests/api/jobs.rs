use std::time::Duration;

use anyhow::anyhow;
use pullthru_server::jobs::{
    Job, JobError, enqueue_jobs, has_failed_jobs, register_worker, supervise_workers,
};
use pullthru_server::state::AppState;
use serde::{Deserialize, Serialize};

use crate::support::{TestApp, wait_until};

/// Records each attempt in `job_attempts`. Its name selects its outcome.
#[derive(Serialize, Deserialize)]
struct RecordingJob(String);

impl Job for RecordingJob {
    const QUEUE: &'static str = "recording";
    const CONCURRENCY: usize = 1;
    const TIMEOUT: Duration = Duration::from_secs(60);
    const MAX_ATTEMPTS: i32 = 3;
    const RETRY_DELAY: Duration = Duration::from_mins(4);

    fn build_idempotency_key(&self) -> String {
        self.0.clone()
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        let insert = sqlx::query("insert into job_attempts (name) values ($1)").bind(&self.0);
        insert.execute(&state.pool).await?;
        let cause = anyhow!("requested failure");
        match self.0.as_str() {
            "transient" => Err(JobError::Transient(cause)),
            "permanent" => Err(JobError::Permanent(cause)),
            "pause" => Err(JobError::PauseQueue {
                duration: Duration::from_hours(1),
                cause,
            }),
            "panic" => panic!("requested panic"),
            _ => Ok(()),
        }
    }
}

async fn start_app() -> TestApp {
    let app = TestApp::start().await;
    app.execute_sql("create table job_attempts (id serial, name text)")
        .await;
    app
}

fn start_worker(app: &TestApp) {
    let state = app.state.clone();
    tokio::spawn(async move { supervise_workers(register_worker::<RecordingJob>, &state).await });
}

fn build_jobs(names: &[&str]) -> Vec<RecordingJob> {
    names
        .iter()
        .map(|&name| RecordingJob(name.to_owned()))
        .collect()
}

async fn enqueue_names(app: &TestApp, names: &[&str], priority: i32) {
    enqueue_jobs(&app.state.pool, &build_jobs(names), priority)
        .await
        .unwrap();
}

/// Waits until no job is running or due, and returns the names of all attempts in order.
async fn wait_for_attempts(app: &TestApp) -> Vec<String> {
    let busy_jobs = "apalis.jobs where status in ('Queued', 'Running')
        or status in ('Pending', 'Failed') and attempts < max_attempts and run_at <= now()";
    wait_until("the queue is idle", async || {
        (app.count_rows(busy_jobs).await == 0).then_some(())
    })
    .await;
    sqlx::query_scalar("select name from job_attempts order by id")
        .fetch_all(&app.state.pool)
        .await
        .unwrap()
}

async fn skip_delays(app: &TestApp) {
    app.execute_sql("update apalis.jobs set run_at = now()")
        .await;
}

async fn start_app_with_jobs(names: &[&str]) -> TestApp {
    let app = start_app().await;
    enqueue_names(&app, names, 0).await;
    start_worker(&app);
    wait_for_attempts(&app).await;
    app
}

#[tokio::test]
async fn jobs_run_once_by_priority_and_then_in_order() {
    let app = start_app().await;
    enqueue_names(&app, &["d", "b", "c", "a", "b"], 0).await;
    enqueue_names(&app, &["c", "e"], 1).await;
    enqueue_names(&app, &["e"], -1).await;

    start_worker(&app);

    assert_eq!(wait_for_attempts(&app).await, ["c", "e", "d", "b", "a"]);
}

#[tokio::test]
async fn finished_key_can_be_enqueued_again() {
    let app = start_app_with_jobs(&["a"]).await;

    enqueue_names(&app, &["a"], 0).await;

    assert_eq!(wait_for_attempts(&app).await, ["a", "a"]);
    assert!(
        !has_failed_jobs(&app.state.pool, &build_jobs(&["a"]))
            .await
            .unwrap()
    );
}

#[tokio::test]
async fn retry_delay_doubles() {
    let app = start_app_with_jobs(&["transient"]).await;

    for expected_minutes in [4, 8] {
        let postponed_jobs = format!(
            "apalis.jobs where ceil(extract(epoch from run_at - done_at) / 60) = {expected_minutes}"
        );
        assert_eq!(app.count_rows(&postponed_jobs).await, 1);
        skip_delays(&app).await;
        wait_for_attempts(&app).await;
    }
}

#[tokio::test]
async fn failing_job_stops_at_its_maximum_attempts() {
    let app = start_app_with_jobs(&["transient"]).await;

    for _ in 0..3 {
        skip_delays(&app).await;
        wait_for_attempts(&app).await;
    }
    enqueue_names(&app, &["a"], 0).await;

    assert_eq!(
        wait_for_attempts(&app).await,
        ["transient", "transient", "transient", "a"]
    );
    assert!(
        has_failed_jobs(&app.state.pool, &build_jobs(&["transient"]))
            .await
            .unwrap()
    );
}

#[tokio::test]
async fn permanent_failure_is_not_retried() {
    let app = start_app_with_jobs(&["permanent"]).await;

    skip_delays(&app).await;
    enqueue_names(&app, &["a"], 0).await;

    assert_eq!(wait_for_attempts(&app).await, ["permanent", "a"]);
}

#[tokio::test]
async fn failed_key_can_be_enqueued_only_after_its_cooldown() {
    let app = start_app_with_jobs(&["permanent"]).await;
    enqueue_names(&app, &["permanent"], 0).await;
    assert_eq!(wait_for_attempts(&app).await.len(), 1);

    skip_delays(&app).await;
    enqueue_names(&app, &["permanent"], 0).await;

    assert_eq!(wait_for_attempts(&app).await.len(), 2);
}

#[tokio::test]
async fn panic_does_not_stop_the_worker() {
    let app = start_app_with_jobs(&["panic", "a"]).await;

    assert_eq!(wait_for_attempts(&app).await, ["panic", "a"]);
}

#[tokio::test]
async fn pause_postpones_waiting_and_new_jobs() {
    let app = start_app_with_jobs(&["pause", "a"]).await;

    enqueue_names(&app, &["b"], 9).await;

    assert_eq!(wait_for_attempts(&app).await, ["pause"]);
    assert!(
        has_failed_jobs(&app.state.pool, &build_jobs(&["b"]))
            .await
            .unwrap()
    );
}

#[tokio::test]
async fn worker_resumes_after_a_database_error() {
    let app = start_app_with_jobs(&["a"]).await;

    // Without its row, the worker's next heartbeat fails.
    app.execute_sql("delete from apalis.jobs; delete from apalis.workers")
        .await;
    enqueue_names(&app, &["b"], 0).await;

    assert_eq!(wait_for_attempts(&app).await, ["a", "b"]);
}
