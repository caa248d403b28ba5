use sqlx::{AssertSqlSafe, Connection, PgConnection};
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://127.0.0.1";

/// An empty database with a unique name, dropped along with this value.
pub struct TestDatabase {
    name: String,
    pub url: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("pullthru_test_{}", Uuid::new_v4().simple());
        execute_on_server(format!("create database {name}")).await;
        let mut url = build_database_url(&name);
        url.query_pairs_mut()
            .append_pair("options[synchronous_commit]", "off");
        Self {
            name,
            url: url.into(),
        }
    }

    pub async fn restore_dump(&self, dump: &'static str) {
        let mut connection = PgConnection::connect(&self.url).await.unwrap();
        sqlx::raw_sql(dump).execute(&mut connection).await.unwrap();
        connection.close().await.unwrap();
    }

    /// Ends every connection to this database and refuses new ones.
    pub async fn start_outage(&self) {
        let name = &self.name;
        execute_on_server(format!("alter database {name} allow_connections false")).await;
        execute_on_server(format!(
            "select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname = '{name}'"
        ))
        .await;
    }

    pub async fn end_outage(&self) {
        execute_on_server(format!(
            "alter database {} allow_connections true",
            self.name
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("drop database {} with (force)", self.name);
        // The test's own runtime cannot be blocked on from within.
        let cleanup = std::thread::spawn(|| {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build();
            runtime.unwrap().block_on(execute_on_server(statement));
        });
        cleanup.join().ok();
    }
}

fn build_database_url(name: &str) -> Url {
    let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is malformed");
    url.set_path(name);
    url
}

async fn execute_on_server(statement: String) {
    let mut connection = PgConnection::connect(build_database_url("postgres").as_str())
        .await
        .expect("cannot connect to PostgreSQL: start it, or set DATABASE_URL");
    sqlx::raw_sql(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
