//! Failures of a process, of the database and of outside services.
//!
//! A table lock holds a transaction at a known statement, so that no test depends on timing.

mod database;
mod processes;
mod proxy;
mod services;

use serde_json::{Value, json};
use sqlx::{AssertSqlSafe, Connection, PgConnection};

use crate::support::{TestApp, TestClient, build_trip};

const BLOCKED_BACKENDS: &str =
    "pg_stat_activity where datname = current_database() and wait_event = 'relation'";
/// The write log is the last table that a trip write changes before its commit.
const WRITE_LOG_TABLE: &str = "record_writes";

/// Blocks writes to a table, and allows reads.
struct TableLock(PgConnection);

impl TableLock {
    async fn acquire(app: &TestApp, table: &str) -> Self {
        let mut connection = PgConnection::connect(app.database_url()).await.unwrap();
        let statements = format!("begin; lock table {table} in share mode");
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&mut connection)
            .await
            .unwrap();
        Self(connection)
    }

    async fn release(self) {
        self.0.close().await.unwrap();
    }
}

/// Returns a client whose trip has the title "Acknowledged" at revision 1.
async fn create_client_with_trip(app: &TestApp) -> TestClient {
    let client = app.create_guest_client().await;
    let trip = build_trip(json!({"title": "Acknowledged"}));
    client.put_json("/trips", &trip).await;
    client
}

fn build_edit() -> Value {
    build_trip(json!({"title": "Edited", "baseRevision": 1}))
}

/// Expects that the interrupted edit left no trace, and that its retry is applied once.
async fn assert_edit_can_be_retried(client: &TestClient) {
    assert_eq!(client.list_trip_titles().await, ["Acknowledged"]);
    assert_eq!(
        client.put_json("/trips", &build_edit()).await["revision"],
        2
    );
    assert_eq!(client.list_trip_titles().await, ["Edited"]);
}
