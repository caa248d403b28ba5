//! Deletes what no phone can still need.

use sqlx::PgPool;

use crate::auth::SESSION_LIFETIME_DAYS;

/// A phone that is offline for a season may hold an unsent trip that uses the route.
const ROUTE_GRACE_PERIOD_DAYS: i32 = 90;

/// Deletes the routes that no trip uses. The grace period starts when the route is created, and
/// again with each change to a trip that once used it.
pub async fn purge_unused_routes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from routes
         where created_at < now() - make_interval(days => $1)
             and not exists (
                 select from records where route_id = routes.id and account_id = routes.account_id)
             and not exists (
                 select from record_writes writes
                 join records on (records.account_id, records.kind, records.id)
                     = (writes.account_id, writes.kind, writes.record_id)
                 where writes.route_id = routes.id and writes.account_id = routes.account_id
                     and records.updated_at > now() - make_interval(days => $1))",
        ROUTE_GRACE_PERIOD_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// A write is remembered for as long as the session that could retry it.
pub async fn purge_write_log(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "delete from record_writes where created_at < now() - make_interval(days => $1)",
        SESSION_LIFETIME_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
