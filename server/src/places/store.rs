//! Keeps this replica's index in step with the database.

use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use sqlx::PgPool;
use sqlx::types::Json;
use tokio::sync::Mutex;

use super::index::{PlaceIndex, StoredTile, TileSource};
use super::name_search::search_by_name;
use super::tile::TileId;
use super::{Place, PlaceId};
use crate::geometry::Coordinate;

pub struct PlaceStore {
    pool: PgPool,
    /// Locked during a refresh, so that concurrent requests share one.
    index: Mutex<Arc<PlaceIndex>>,
}

pub struct StoredPlace {
    pub place: Arc<Place>,
    pub fetched_at: DateTime<Utc>,
}

impl PlaceStore {
    pub fn new(pool: PgPool) -> Self {
        Self {
            pool,
            index: Mutex::default(),
        }
    }

    /// Returns an index with every write that any process committed before this call.
    pub async fn load_index(&self) -> anyhow::Result<Arc<PlaceIndex>> {
        let version = sqlx::query_scalar!("select version from place_data")
            .fetch_one(&self.pool)
            .await?;
        self.refresh_index(version).await
    }

    /// Returns `None` for an unknown or malformed `place_id`.
    pub async fn find_place(&self, place_id: &str) -> anyhow::Result<Option<Arc<Place>>> {
        Ok(self
            .find_stored_place(place_id)
            .await?
            .map(|stored| stored.place))
    }

    /// Returns at most `limit` places whose name matches `query`, nearest to `near` first.
    pub async fn search_by_name(
        &self,
        query: &str,
        near: Option<Coordinate>,
        limit: usize,
    ) -> anyhow::Result<Vec<Arc<Place>>> {
        let index = self.load_index().await?;
        Ok(search_by_name(&index, query, near, limit))
    }

    pub(super) async fn find_stored_place(
        &self,
        place_id: &str,
    ) -> anyhow::Result<Option<StoredPlace>> {
        match place_id.parse() {
            Ok(place_id) => Ok(self
                .find_stored_places(&[place_id])
                .await?
                .remove(&place_id)),
            Err(_) => Ok(None),
        }
    }

    /// Omits the unknown ones of `place_ids`.
    pub async fn find_stored_places(
        &self,
        place_ids: &[PlaceId],
    ) -> anyhow::Result<HashMap<PlaceId, StoredPlace>> {
        let rows = sqlx::query!(
            "select id, tile_id, fetched_at, version from places, place_data where id = any($1)",
            &place_ids.iter().map(PlaceId::to_string).collect::<Vec<_>>(),
        )
        .fetch_all(&self.pool)
        .await?;
        let mut places = HashMap::new();
        for row in rows {
            let index = self.refresh_index(row.version).await?;
            if let Some(place) = index
                .find_place(TileId(row.tile_id), row.id.parse()?)
                .cloned()
            {
                places.insert(
                    place.summary.id,
                    StoredPlace {
                        place,
                        fetched_at: row.fetched_at,
                    },
                );
            }
        }
        Ok(places)
    }

    /// Reloads the tiles that changed, unless the index already has `min_version`.
    async fn refresh_index(&self, min_version: i64) -> anyhow::Result<Arc<PlaceIndex>> {
        let mut index = self.index.lock().await;
        if index.version < min_version {
            let previous_index = index.clone();
            let updates = self.read_changed_tiles(&previous_index).await?;
            let build_index = move || previous_index.apply_updates(min_version, updates);
            *index = Arc::new(tokio::task::spawn_blocking(build_index).await?);
        }
        Ok(index.clone())
    }

    /// Reads with one statement, and so from one snapshot.
    async fn read_changed_tiles(&self, index: &PlaceIndex) -> sqlx::Result<Vec<StoredTile>> {
        sqlx::query!(
            r#"select id, has_imported_places, overpass_fetched_at,
                   (select json_agg(attributes) from places where tile_id = place_tiles.id)
                       as "places: Json<Vec<Place>>"
               from place_tiles where version > $1"#,
            index.version,
        )
        .fetch(&self.pool)
        .map_ok(|row| StoredTile {
            tile_id: TileId(row.id),
            source: TileSource {
                has_imported_places: row.has_imported_places,
                overpass_fetched_at: row.overpass_fetched_at,
            },
            records: index.intern_records(TileId(row.id), row.places.unwrap_or_default().0),
        })
        .try_collect()
        .await
    }
}
