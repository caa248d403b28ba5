//! A rig's dimensions, and an account's saved rigs.

mod endpoints;
mod profile;
mod rig;

pub use endpoints::build_router;
pub use rig::{FuelType, Rig, UnitSystem, check_height, check_length, check_weight, check_width};
