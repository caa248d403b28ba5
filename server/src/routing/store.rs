//! Stores routes, and caches their decoded form.

use std::sync::Arc;

use anyhow::ensure;
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use sqlx::PgPool;
use sqlx::types::Json;
use uuid::Uuid;

use super::request::RouteRequest;
use super::route::Route;
use crate::geometry::{RouteLine, decode_polyline};
use crate::http::{ApiError, ApiResult};

/// Version of the JSON in `routes.request` and `routes.response`.
const FORMAT_VERSION: i16 = 1;
const CACHE_CAPACITY_BYTES: u64 = 32 * 1024 * 1024;
const ESTIMATED_BYTES_PER_POINT: usize = 32;
const ESTIMATED_BYTES_PER_MANEUVER: usize = 512;

/// A route's immutable content. Its owner can change, and so is never cached.
#[derive(Debug)]
pub struct StoredRoute {
    pub id: Uuid,
    pub request: RouteRequest,
    pub route: Route,
    pub line: RouteLine,
}

pub struct RouteStore {
    pool: PgPool,
    cache: Cache<Uuid, Arc<StoredRoute>>,
}

impl RouteStore {
    pub fn new(pool: PgPool) -> Self {
        let cache = Cache::builder()
            .max_capacity(CACHE_CAPACITY_BYTES)
            // The default policy can reject a new route, which is the likeliest to be read.
            .eviction_policy(EvictionPolicy::lru())
            .weigher(|_, stored: &Arc<StoredRoute>| estimate_size_bytes(stored))
            .build();
        Self { pool, cache }
    }

    pub(super) async fn insert(
        &self,
        account_id: Uuid,
        stored: StoredRoute,
    ) -> anyhow::Result<Arc<StoredRoute>> {
        sqlx::query!(
            "insert into routes (id, account_id, format_version, request, response)
             values ($1, $2, $3, $4::text::json, $5::text::json)",
            stored.id,
            account_id,
            FORMAT_VERSION,
            serde_json::to_string(&stored.request)?,
            serde_json::to_string(&stored.route)?,
        )
        .execute(&self.pool)
        .await?;
        Ok(self.cache_route(stored).await)
    }

    /// The route, or a 404 when it does not exist or belongs to another account.
    pub async fn find_owned(
        &self,
        account_id: Uuid,
        route_id: Uuid,
    ) -> ApiResult<Arc<StoredRoute>> {
        match self.find(route_id).await? {
            Some((owner_id, stored)) if owner_id == account_id => Ok(stored),
            _ => Err(ApiError::not_found(
                "route_not_found",
                "We no longer have that route. Plan the trip again.",
            )),
        }
    }

    /// The id of the account that owns the route now, and the route.
    pub async fn find(&self, route_id: Uuid) -> anyhow::Result<Option<(Uuid, Arc<StoredRoute>)>> {
        let Some(stored) = self.cache.get(&route_id).await else {
            return self.read_route(route_id).await;
        };
        let owner_id = sqlx::query_scalar!("select account_id from routes where id = $1", route_id)
            .fetch_optional(&self.pool)
            .await?;
        Ok(owner_id.map(|owner_id| (owner_id, stored)))
    }

    async fn read_route(&self, route_id: Uuid) -> anyhow::Result<Option<(Uuid, Arc<StoredRoute>)>> {
        let row = sqlx::query!(
            r#"select account_id, format_version, request as "request: Json<RouteRequest>",
                      response as "response: Json<Route>"
               from routes where id = $1"#,
            route_id,
        )
        .fetch_optional(&self.pool)
        .await?;
        let Some(row) = row else { return Ok(None) };
        ensure!(
            row.format_version == FORMAT_VERSION,
            "unsupported route: route_id={route_id}, format_version={}",
            row.format_version
        );
        let line = RouteLine::new(decode_polyline(&row.response.route_geometry)?);
        let stored = StoredRoute {
            id: route_id,
            request: row.request.0,
            route: row.response.0,
            line,
        };
        Ok(Some((row.account_id, self.cache_route(stored).await)))
    }

    async fn cache_route(&self, stored: StoredRoute) -> Arc<StoredRoute> {
        let stored = Arc::new(stored);
        self.cache.insert(stored.id, stored.clone()).await;
        stored
    }
}

fn estimate_size_bytes(stored: &StoredRoute) -> u32 {
    let size_bytes = stored.line.points().len() * ESTIMATED_BYTES_PER_POINT
        + stored.route.maneuvers.len() * ESTIMATED_BYTES_PER_MANEUVER;
    size_bytes.try_into().unwrap_or(u32::MAX)
}
