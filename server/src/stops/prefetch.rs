//! Starts fetching a new route's places before its stops are asked for.

use std::sync::Arc;

use super::corridor::Corridor;
use crate::places::{StopCategory, request_route_tiles};
use crate::routing::StoredRoute;
use crate::state::AppState;

/// Returns at once. A failure is only logged, since listing the stops queues the same tiles.
pub fn prefetch_tiles(state: &AppState, route: &Arc<StoredRoute>) {
    if state.config.overpass_url.is_none() {
        return;
    }
    let (state, route) = (state.clone(), route.clone());
    tokio::spawn(async move {
        if let Err(error) = request_corridor_tiles(&state, &route).await {
            tracing::warn!(route_id = %route.id, "tile prefetch failed: {error:#}");
        }
    });
}

async fn request_corridor_tiles(state: &AppState, route: &StoredRoute) -> anyhow::Result<()> {
    let index = state.places.load_index().await?;
    // The overnight corridor contains the fuel corridor.
    let corridor = Corridor::new(&route.line, StopCategory::Overnight);
    request_route_tiles(state, &index, route.id, corridor.section_bounds()).await?;
    Ok(())
}
