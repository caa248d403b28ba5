//! Pullthru's API server.

pub mod auth;
pub mod config;
pub mod database;
pub mod events;
pub mod geocoding;
pub mod geometry;
pub mod http;
pub mod jobs;
pub mod osm;
pub mod places;
pub mod restrictions;
pub mod rigs;
pub mod routing;
pub mod state;
pub mod stops;
pub mod sync;
pub mod trips;
pub mod units;
pub mod weather;
