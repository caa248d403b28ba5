//! A rig's dimensions, and an account's saved rigs.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FuelType {
    Gas,
    Diesel,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum UnitSystem {
    Imperial,
    Metric,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Rig {
    pub height_in: f64,
    pub length_ft: f64,
    pub width_in: f64,
    pub weight_lb: f64,
    pub fuel_type: FuelType,
    pub range_mi: f64,
    pub units: UnitSystem,
    pub is_towing: bool,
}
