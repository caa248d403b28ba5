//! Plans routes and detours with Valhalla, audits them, and stores the routes.

mod assembly;
mod check;
mod detour;
mod handlers;
mod maneuver;
mod planner;
mod refusal;
mod request;
mod route;
mod store;
mod turns;
mod valhalla;
mod warnings;

pub use detour::{DetourStop, PlannedDetour, check_access, plan_detour};
pub use handlers::build_router;
pub use request::{AvoidedRoad, MAX_AVOIDED_ROAD_COUNT, MAX_TRIP_DISTANCE_MI, MAX_WAYPOINT_COUNT};
pub use store::{RouteStore, StoredRoute};
pub use valhalla::{RouterClient, RouterError};
