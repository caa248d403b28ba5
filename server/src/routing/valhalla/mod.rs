//! Valhalla's HTTP API.

mod client;
mod locate;
mod path;
mod request;
mod response;

pub use client::{NoPath, RouterClient, RouterError};
pub use locate::{NearbyRoad, RoadKind};
pub use path::Path;
#[cfg(test)]
pub use path::PathManeuver;
pub use request::{Location, Profile, RoadFilter};
