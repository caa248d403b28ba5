//! Queues the tiles that a route or a search needs. Without `OVERPASS_URL` nothing is queued, and
//! the import counts as complete.

use itertools::Itertools;
use sqlx::PgPool;
use uuid::Uuid;

use super::job::{FetchTileJob, is_tile_fresh};
use crate::geometry::Coordinate;
use crate::jobs::{enqueue_jobs, has_failed_jobs};
use crate::places::PlaceIndex;
use crate::places::tile::{Bounds, TileId};
use crate::state::AppState;

const EXPLORE_PRIORITY: i32 = 0;
const ROUTE_PRIORITY: i32 = 1;
/// Covers a 25 mi search. A 250 mi search spans about 300 tiles.
const MAX_EXPLORE_TILE_COUNT: usize = 12;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum TileCoverage {
    /// Every tile has stored places, or is known to be empty.
    Complete,
    Loading,
    /// Overpass failed for a tile that has no stored places.
    Unavailable,
}

/// Queues the stale tiles of a corridor in route order. The route's owner gets a `stops_changed`
/// event as each one arrives.
pub async fn request_route_tiles(
    state: &AppState,
    index: &PlaceIndex,
    route_id: Uuid,
    corridor_bounds: &[Bounds],
) -> sqlx::Result<TileCoverage> {
    if state.config.overpass_url.is_none() {
        return Ok(TileCoverage::Complete);
    }
    let tile_ids = corridor_bounds
        .iter()
        .copied()
        .flat_map(TileId::intersecting)
        .unique();
    let stale_tile_ids = filter_stale_tiles(index, tile_ids);
    if !stale_tile_ids.is_empty() {
        // Rows are inserted in key order, so that concurrent requests cannot deadlock.
        sqlx::query!(
            "insert into tile_subscriptions (tile_id, route_id)
             select unnest($1::integer[]), $2 on conflict do nothing",
            &stale_tile_ids
                .iter()
                .map(|tile_id| tile_id.0)
                .sorted()
                .collect_vec(),
            route_id,
        )
        .execute(&state.pool)
        .await?;
    }
    enqueue_tiles(&state.pool, index, stale_tile_ids, ROUTE_PRIORITY).await
}

/// Queues the stale ones among the tiles of `bounds` that are nearest to `center`.
pub async fn request_nearest_tiles(
    state: &AppState,
    index: &PlaceIndex,
    center: Coordinate,
    bounds: Bounds,
) -> sqlx::Result<TileCoverage> {
    if state.config.overpass_url.is_none() {
        return Ok(TileCoverage::Complete);
    }
    let tile_ids = TileId::intersecting(bounds)
        .sorted_by_cached_key(|tile_id| center.distance_m(tile_id.center()) as u64)
        .take(MAX_EXPLORE_TILE_COUNT);
    let stale_tile_ids = filter_stale_tiles(index, tile_ids);
    enqueue_tiles(&state.pool, index, stale_tile_ids, EXPLORE_PRIORITY).await
}

fn filter_stale_tiles(index: &PlaceIndex, tile_ids: impl Iterator<Item = TileId>) -> Vec<TileId> {
    tile_ids
        .filter(|&tile_id| !is_tile_fresh(index.get_tile_source(tile_id).overpass_fetched_at))
        .collect()
}

/// Tiles with nothing stored go first, since only they keep a list incomplete.
async fn enqueue_tiles(
    pool: &PgPool,
    index: &PlaceIndex,
    tile_ids: Vec<TileId>,
    priority: i32,
) -> sqlx::Result<TileCoverage> {
    let (refresh_jobs, first_fetch_jobs): (Vec<_>, Vec<_>) = tile_ids
        .into_iter()
        .map(|tile_id| FetchTileJob { tile_id })
        .partition(|job| {
            let source = index.get_tile_source(job.tile_id);
            source.has_imported_places || source.overpass_fetched_at.is_some()
        });
    enqueue_jobs(pool, &first_fetch_jobs, priority).await?;
    enqueue_jobs(pool, &refresh_jobs, priority).await?;
    Ok(if first_fetch_jobs.is_empty() {
        TileCoverage::Complete
    } else if has_failed_jobs(pool, &first_fetch_jobs).await? {
        TileCoverage::Unavailable
    } else {
        TileCoverage::Loading
    })
}
