//! Keeps tiles fresh from Overpass, in background jobs.

mod client;
mod job;
mod requests;

pub use job::FetchTileJob;
pub use requests::{TileCoverage, request_nearest_tiles, request_route_tiles};
