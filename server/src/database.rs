//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use apalis_postgres::PostgresStorage;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool};

/// The event listener and each job queue hold one for `LISTEN`.
const MAX_CONNECTION_COUNT: u32 = 20;
/// Short enough that a request gets its 503 before the app's own 10 s timeout.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const STARTUP_TIMEOUT: Duration = Duration::from_secs(15);
/// Without it, a host that fails within a transaction keeps its locks until PostgreSQL's TCP
/// keepalive expires, by default after two hours.
const SET_IDLE_TRANSACTION_TIMEOUT: &str = "set idle_in_transaction_session_timeout = '30s'";

const OUTAGE_SQLSTATE_PREFIXES: [&str; 7] = [
    "08",    // Connection exception.
    "25006", // Read-only transaction, as on a standby.
    "25P03", // Idle transaction timeout.
    "3D",    // Unknown database.
    "53",    // Insufficient resources.
    "55000", // Database not accepting connections.
    "57",    // Operator intervention.
];

pub async fn connect_pool(database_url: &str) -> anyhow::Result<PgPool> {
    // The pool retries a refused connection and then reports only a timeout. A direct connection
    // reports the cause.
    let connection = tokio::time::timeout(STARTUP_TIMEOUT, PgConnection::connect(database_url));
    connection.await??.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| {
            Box::pin(async {
                connection
                    .execute(SET_IDLE_TRANSACTION_TIMEOUT)
                    .await
                    .map(drop)
            })
        })
        .connect_lazy(database_url)?)
}

/// Safe to call from several processes at once.
pub async fn apply_migrations(pool: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(pool)
        .await
        .context("job queue migration failed")?;
    sqlx::migrate!().run(pool).await.context("migration failed")
}

/// Whether `error` means that the database is unavailable, as opposed to a query being wrong.
pub fn is_outage(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            OUTAGE_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
