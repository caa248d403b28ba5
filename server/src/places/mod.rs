//! Campgrounds, stations and other stops from OpenStreetMap: their tags, storage and index, and
//! the endpoints that need no route.

mod camp_index;
mod detail;
mod duplicates;
mod explore;
mod fit;
mod hours;
mod id;
mod index;
mod model;
mod name_search;
mod overpass;
mod parser;
mod point_set;
mod rounding;
mod sphere;
mod store;
#[cfg(test)]
pub mod testing;
mod tile;
mod tile_index;
mod writes;

use apalis::prelude::Monitor;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::jobs::register_worker;
use crate::state::AppState;
pub use fit::{RigSize, StopBlock, find_place_block};
pub use id::{OsmType, PlaceId};
pub use index::PlaceIndex;
pub use model::{Place, PlaceKind, PlaceSummary, StopCategory};
pub use overpass::{TileCoverage, request_route_tiles};
pub use parser::{is_place_tag, parse_place};
pub use rounding::round_to_decimals;
pub use store::PlaceStore;
pub use tile::Bounds;
pub use writes::replace_imported_places;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(explore::explore_places))
        .routes(routes!(detail::get_place))
}

pub fn register_workers(monitor: Monitor, state: &AppState) -> Monitor {
    register_worker::<overpass::FetchTileJob>(monitor, state)
}
