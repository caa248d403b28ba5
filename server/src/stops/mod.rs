//! Stops along a route: the corridor search, the fit and access checks, and detours.

mod access_job;
mod access_store;
mod along;
mod corridor;
mod detour_cache;
mod detours;
mod passes;
mod prefetch;
mod search;

use apalis::prelude::Monitor;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::jobs::register_worker;
use crate::state::AppState;
pub use detour_cache::StopCache;
pub use passes::Side;
pub use prefetch::prefetch_tiles;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(along::list_stops))
        .routes(routes!(detours::list_detours))
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<access_job::CheckAccessJob>(monitor, state)
}
