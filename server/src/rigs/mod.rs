//! A rig's dimensions, and an account's saved rigs.

mod rig;

pub use rig::{FuelType, Rig, UnitSystem, check_height, check_length, check_weight, check_width};
