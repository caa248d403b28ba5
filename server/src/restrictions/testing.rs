//! Rigs for unit tests.

use crate::rigs::{FuelType, Rig, UnitSystem};

pub const MOTORHOME: Rig = Rig {
    height_in: 150.0,
    length_ft: 40.0,
    width_in: 102.0,
    weight_lb: 21_000.0,
    fuel_type: FuelType::Gas,
    range_mi: 400.0,
    units: UnitSystem::Imperial,
    is_towing: false,
};
pub const HEAVY_COACH: Rig = Rig {
    height_in: 162.0,
    length_ft: 45.0,
    weight_lb: 38_000.0,
    ..MOTORHOME
};
pub const TOWING_RIG: Rig = Rig {
    length_ft: 55.0,
    is_towing: true,
    ..MOTORHOME
};
