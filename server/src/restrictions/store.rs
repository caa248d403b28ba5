//! Stores the imported restrictions and keeps their index in memory.

use std::sync::Arc;

use anyhow::ensure;
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use tokio::sync::Mutex;

use super::{RestrictedRoad, RestrictionIndex};

/// Version of the JSON in `restricted_roads.road`.
const FORMAT_VERSION: i16 = 1;
const ROWS_PER_INSERT: usize = 5000;

pub struct RestrictionStore {
    pool: PgPool,
    cached_index: Arc<Mutex<Option<Arc<RestrictionIndex>>>>,
}

impl RestrictionStore {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            cached_index: Arc::default(),
        }
    }

    /// The index that `load_index` returned last. It may belong to a replaced import.
    pub async fn get_cached_index(&self) -> Option<Arc<RestrictionIndex>> {
        self.cached_index.lock().await.clone()
    }

    /// The index of the current import, or `None` when no import has completed.
    pub async fn load_index(&self) -> anyhow::Result<Option<Arc<RestrictionIndex>>> {
        let import_id = sqlx::query_scalar!("select id from map_imports")
            .fetch_optional(&self.pool)
            .await?;
        let mut cached_index = self.cached_index.clone().lock_owned().await;
        if cached_index.as_ref().map(|index| index.import_id) == import_id {
            return Ok(cached_index.clone());
        }
        // A separate task finishes the reload even if the request that started it is cancelled.
        let pool = self.pool.clone();
        tokio::spawn(async move {
            *cached_index = read_index(&pool).await?.map(Arc::new);
            Ok(cached_index.clone())
        })
        .await?
    }
}

async fn read_index(pool: &PgPool) -> anyhow::Result<Option<RestrictionIndex>> {
    // One snapshot, so that the rows belong to the import even while another one commits.
    let mut transaction = pool
        .begin_with("begin isolation level repeatable read read only")
        .await?;
    let import = sqlx::query!("select id, format_version from map_imports")
        .fetch_optional(&mut *transaction)
        .await?;
    let Some(import) = import else {
        return Ok(None);
    };
    ensure!(
        import.format_version == FORMAT_VERSION,
        "unsupported map import: format_version={}, expected={FORMAT_VERSION}",
        import.format_version
    );
    let rows =
        sqlx::query_scalar!(r#"select road as "road: Json<RestrictedRoad>" from restricted_roads"#)
            .fetch_all(&mut *transaction)
            .await?;
    transaction.commit().await?;
    let roads = rows.into_iter().map(|Json(road)| road).collect();
    Ok(Some(
        tokio::task::spawn_blocking(move || RestrictionIndex::new(import.id, roads)).await?,
    ))
}

/// Replaces the previous import within the caller's transaction. Concurrent imports are serialized.
pub async fn replace_restrictions(
    connection: &mut PgConnection,
    roads: &[RestrictedRoad],
) -> anyhow::Result<()> {
    sqlx::query!("lock table map_imports in exclusive mode")
        .execute(&mut *connection)
        .await?;
    sqlx::query!("delete from restricted_roads")
        .execute(&mut *connection)
        .await?;
    sqlx::query!("delete from map_imports")
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "insert into map_imports (format_version) values ($1)",
        FORMAT_VERSION
    )
    .execute(&mut *connection)
    .await?;
    for batch in roads.chunks(ROWS_PER_INSERT) {
        let documents: Vec<String> = batch
            .iter()
            .map(serde_json::to_string)
            .collect::<Result<_, _>>()?;
        sqlx::query!(
            "insert into restricted_roads (road) select unnest($1::text[])::json",
            &documents
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}
