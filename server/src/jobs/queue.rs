//! Queries on the job table.
//!
//! These use `apalis.jobs` directly, because apalis aborts the transaction on a duplicate
//! idempotency key and cannot postpone a retry.

use std::time::Duration;

use itertools::Itertools;
use sqlx::PgPool;

use super::Job;

/// Queues `jobs` in their order, behind those of a higher `priority`.
///
/// A key that is waiting or running is not queued again, but its priority is raised. A key that
/// has succeeded runs again, and so does one that has failed for good once its cooldown is over.
pub async fn enqueue_jobs<J: Job>(pool: &PgPool, jobs: &[J], priority: i32) -> sqlx::Result<()> {
    if jobs.is_empty() {
        return Ok(());
    }
    let keys = build_keys(jobs);
    let payloads: Vec<Vec<u8>> = jobs
        .iter()
        .map(serde_json::to_vec)
        .try_collect()
        .map_err(|error| sqlx::Error::Encode(error.into()))?;

    // A finished row is replaced, not updated, because only an insert wakes the workers.
    sqlx::query!(
        "delete from apalis.jobs where id in (
             select id from apalis.jobs
             where job_type = $1 and idempotency_key = any($2) and run_at <= now()
                 and (status in ('Done', 'Killed') or status = 'Failed' and attempts >= max_attempts)
             for update skip locked)",
        J::QUEUE,
        &keys,
    )
    .execute(pool)
    .await?;

    // Workers take jobs in `run_at` order, so each job is due 1 µs before its successor. Rows are
    // inserted in key order, so that concurrent calls cannot deadlock.
    sqlx::query!(
        "insert into apalis.jobs (id, job_type, idempotency_key, job, max_attempts, priority, run_at)
         select distinct on (key) apalis.generate_ulid(), $1, key, payload, $4::integer, $5::integer,
             greatest(now(), (select paused_until from job_queue_pauses where queue = $1))
                 - (cardinality($2::text[]) - ordinal) * interval '1 microsecond'
         from unnest($2::text[], $3::bytea[]) with ordinality as batch (key, payload, ordinal)
         order by key, ordinal
         on conflict (job_type, idempotency_key) do update set priority = excluded.priority
         where jobs.priority < excluded.priority",
        J::QUEUE,
        &keys,
        &payloads,
        J::MAX_ATTEMPTS,
        priority,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Whether the last attempt of any of `jobs` failed, or one of them waits in a paused queue.
pub async fn has_failed_jobs<J: Job>(pool: &PgPool, jobs: &[J]) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"select exists (
             select from apalis.jobs
             where job_type = $1 and idempotency_key = any($2) and status <> 'Done'
                 and (attempts > 0 or exists (
                     select from job_queue_pauses where queue = $1 and paused_until > now()))
           ) as "has_failed!""#,
        J::QUEUE,
        &build_keys(jobs),
    )
    .fetch_one(pool)
    .await
}

pub(super) async fn postpone_job(
    pool: &PgPool,
    queue: &str,
    key: &str,
    delay: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "update apalis.jobs set run_at = greatest(run_at, now() + make_interval(secs => $3))
         where job_type = $1 and idempotency_key = $2",
        queue,
        key,
        delay.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Postpones the queue's unfinished jobs, in their order, and those enqueued during the pause.
pub(super) async fn pause_queue(
    pool: &PgPool,
    queue: &str,
    duration: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "with pause as (
             insert into job_queue_pauses values ($1, now() + make_interval(secs => $2))
             on conflict (queue) do update
             set paused_until = greatest(job_queue_pauses.paused_until, excluded.paused_until)
             returning paused_until
         ), postponed as (
             select id, paused_until + rank() over (order by run_at) * interval '1 microsecond' as run_at
             from apalis.jobs, pause
             where job_type = $1 and status <> 'Done' and run_at < paused_until
         )
         update apalis.jobs set run_at = postponed.run_at from postponed where jobs.id = postponed.id",
        queue,
        duration.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Deletes finished jobs and stopped workers. They stay for a day, for diagnosis.
pub(super) async fn purge_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from apalis.jobs
         where done_at < now() - interval '1 day'
             and (status in ('Done', 'Killed') or status = 'Failed' and attempts >= max_attempts)"
    )
    .execute(pool)
    .await?;
    sqlx::query!(
        "delete from apalis.workers
         where last_seen < now() - interval '1 day'
             and not exists (select from apalis.jobs where lock_by = workers.id)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

fn build_keys<J: Job>(jobs: &[J]) -> Vec<String> {
    jobs.iter().map(J::build_idempotency_key).collect()
}
