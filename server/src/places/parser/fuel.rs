//! What a station sells, and whether it is a truck stop.

use std::sync::LazyLock;

use super::name::{NamePattern, compile_name_pattern};
use super::tags::Tags;
use super::truck_stops::has_truck_stop_name;
use crate::rigs::FuelType;

const DIESEL_KEYS: [&str; 2] = ["fuel:diesel", "fuel:HGV_diesel"];
const PROPANE_KEYS: [&str; 2] = ["fuel:lpg", "fuel:propane"];
const REGULAR_GAS_KEYS: [&str; 2] = ["fuel:gasoline", "fuel:octane_87"];

static ALTERNATIVE_FUEL: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "[a-z]*cng|lng|natural gas|hydrogen|charging|supercharger|alternative energy",
        "clean energy|clean fuel|true ?zero|trillium|trustar",
    ])
});
static PROPANE: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["propane|lpg|amerigas|ferrellgas|u ?haul"]));
static OTHER_PRODUCTS: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["and|oil|diesel|gasoline|mart|market"]));
static DIESEL: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["diesel|truck (lanes?|fuel|fueling)|trucks?$"]));
static DIESEL_ONLY: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["diesel only|trucks only|truck (diesel|lanes?|fuel|fueling)"])
});

#[derive(Default)]
pub struct FuelService {
    pub is_truck_stop: bool,
    pub has_diesel: bool,
    pub has_propane: bool,
    pub unavailable_fuel_types: Vec<FuelType>,
}

impl FuelService {
    /// True of a station for natural gas, hydrogen or charging alone.
    pub fn lacks_every_rv_fuel(&self) -> bool {
        self.unavailable_fuel_types == [FuelType::Gas, FuelType::Diesel] && !self.has_propane
    }
}

pub fn parse_fuel_service(tags: Tags, normalized_name: &str) -> FuelService {
    let has_gas_tag = tags.0.iter().any(|(key, _)| {
        (key.starts_with("fuel:octane_") || matches!(*key, "fuel:gasoline" | "fuel:e10"))
            && tags.is_affirmed(key)
    });
    let has_diesel_tag =
        DIESEL_KEYS.iter().any(|key| tags.is_affirmed(key)) || tags.has_value("fuel", &["diesel"]);
    let is_propane_dealer =
        PROPANE.is_match(normalized_name) || tags.has_value("fuel", &["propane", "lpg"]);
    let has_propane = is_propane_dealer || PROPANE_KEYS.iter().any(|key| tags.is_affirmed(key));
    // "Suburban Propane" sells nothing else, but "Pocono Oil & Propane" may.
    let is_alternative_fuel_only = (is_propane_dealer
        || ALTERNATIVE_FUEL.is_match(normalized_name))
        && !OTHER_PRODUCTS.is_match(normalized_name);

    let lacks_gas = !has_gas_tag
        && (is_alternative_fuel_only
            || DIESEL_ONLY.is_match(normalized_name)
            || REGULAR_GAS_KEYS.iter().any(|key| tags.is_no(key)));
    let lacks_diesel = !has_diesel_tag && (is_alternative_fuel_only || tags.is_no("fuel:diesel"));
    let has_truck_pumps = tags.has_value("hgv", &["yes", "designated", "only"])
        || tags.is_affirmed("fuel:HGV_diesel")
        || tags.is_affirmed("capacity:hgv");
    let is_truck_stop = !lacks_diesel
        && !tags.is_no("hgv")
        && (has_truck_pumps || has_truck_stop_name(tags, normalized_name));

    FuelService {
        is_truck_stop,
        has_diesel: !lacks_diesel
            && (has_diesel_tag || is_truck_stop || DIESEL.is_match(normalized_name)),
        has_propane,
        unavailable_fuel_types: [(FuelType::Gas, lacks_gas), (FuelType::Diesel, lacks_diesel)]
            .into_iter()
            .filter_map(|(fuel_type, is_unavailable)| is_unavailable.then_some(fuel_type))
            .collect(),
    }
}
