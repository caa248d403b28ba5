//! Direct access to a test's database, for states that requests cannot produce quickly.

use pullthru_server::geometry::Coordinate;
use pullthru_server::places::{parse_place, replace_imported_places};
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use super::{TestApp, TestClient, wait_until};

impl TestApp {
    pub async fn execute_sql(&self, statements: &str) {
        sqlx::raw_sql(AssertSqlSafe(statements))
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// `source` is a table, optionally followed by a `where` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("select count(*) from {source}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    /// Searches every column of every table, `bytea` columns and the job queue included.
    pub async fn list_tables_containing(&self, text: &str) -> Vec<String> {
        let tables: Vec<String> =
            sqlx::query_scalar("select relid::regclass::text from pg_stat_user_tables")
                .fetch_all(&self.state.pool)
                .await
                .unwrap();
        let condition = format!("record::text ~ '{text}|{}'", hex::encode(text));
        let mut matching_tables = Vec::new();
        for table in tables {
            let source = format!("{table} as record where {condition}");
            if self.count_rows(&source).await > 0 {
                matching_tables.push(table);
            }
        }
        matching_tables
    }

    /// Waits until `source`, as in `count_rows`, has a row.
    pub async fn wait_for_row(&self, source: &str) {
        wait_until(&format!("a row in {source}"), async || {
            (self.count_rows(source).await > 0).then_some(())
        })
        .await;
    }

    /// Inserts a route that has an owner and an age, but no content.
    pub async fn insert_route_row(&self, owner: &TestClient, age_days: i32) -> Uuid {
        sqlx::query_scalar(
            "insert into routes (id, account_id, created_at, format_version, request, response)
             values (gen_random_uuid(), $1, now() - make_interval(days => $2), 1, '{}', '{}')
             returning id",
        )
        .bind(owner.account_id)
        .bind(age_days)
        .fetch_one(&self.state.pool)
        .await
        .unwrap()
    }

    /// Adds `copy_count` copies of every stored record.
    pub async fn copy_records(&self, copy_count: usize) {
        self.execute_sql(&format!(
            "insert into records (account_id, kind, id, revision, change_number, format_version, content)
             select account_id, kind, id || '-' || index, revision, change_number, format_version, content
             from records, generate_series(1, {copy_count}) as index"
        ))
        .await;
    }

    /// Each RV park is its place ID, name, latitude and longitude.
    pub async fn import_rv_parks(&self, parks: &[(&str, &str, f64, f64)]) {
        let places: Vec<_> = parks
            .iter()
            .map(|&(id, name, lat, lon)| {
                let tags = [("tourism", "caravan_site"), ("name", name)];
                parse_place(id.parse().unwrap(), Coordinate { lat, lon }, &tags).unwrap()
            })
            .collect();
        let mut transaction = self.state.pool.begin().await.unwrap();
        replace_imported_places(&mut transaction, &places)
            .await
            .unwrap();
        transaction.commit().await.unwrap();
    }
}
