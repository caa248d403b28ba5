//! Decides what an element is.

use super::name::has_rv_name;
use super::tags::Tags;
use super::truck_stops::has_truck_stop_name;
use crate::places::model::{OvernightOption, PlaceKind};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Feature {
    Campground,
    RvPark,
    RestArea,
    ServiceArea,
    Retailer { brand: &'static str },
    Station,
}

impl Feature {
    pub fn kind(self) -> PlaceKind {
        match self {
            Self::Campground => PlaceKind::Campground,
            Self::RvPark => PlaceKind::RvPark,
            Self::RestArea | Self::ServiceArea | Self::Retailer { .. } => PlaceKind::OvernightOther,
            Self::Station => PlaceKind::Fuel,
        }
    }

    pub fn overnight_option(self) -> Option<OvernightOption> {
        match self {
            Self::RestArea | Self::ServiceArea => Some(OvernightOption::RestArea),
            Self::Retailer { .. } => Some(OvernightOption::Retailer),
            Self::Campground | Self::RvPark | Self::Station => None,
        }
    }
}

/// A chain whose stores often allow overnight RV parking.
struct Retailer {
    brand: &'static str,
    wikidata_id: &'static str,
    name_prefixes: &'static [&'static str],
    /// Tells the store from the pharmacy or garden center that shares its brand.
    is_main_store: fn(Tags) -> bool,
}

impl Retailer {
    fn matches_tag(&self, key: &str, value: &str) -> bool {
        match key {
            "brand:wikidata" => value == self.wikidata_id,
            "name" | "brand" => self
                .name_prefixes
                .iter()
                .any(|prefix| value.starts_with(prefix)),
            _ => false,
        }
    }
}

/// The Overpass query selects the same chains.
const RETAILERS: [Retailer; 4] = [
    Retailer {
        brand: "Walmart",
        wikidata_id: "Q483551",
        name_prefixes: &["Walmart", "Wal-Mart"],
        is_main_store: |tags| tags.has_value("shop", &["supermarket", "department_store"]),
    },
    Retailer {
        brand: "Cracker Barrel",
        wikidata_id: "Q4492609",
        name_prefixes: &["Cracker Barrel"],
        is_main_store: |tags| tags.has_value("amenity", &["restaurant"]),
    },
    Retailer {
        brand: "Cabela's",
        wikidata_id: "Q2793714",
        name_prefixes: &["Cabela"],
        is_main_store: |tags| tags.is_affirmed("shop"),
    },
    Retailer {
        brand: "Bass Pro Shops",
        wikidata_id: "Q4867953",
        name_prefixes: &["Bass Pro"],
        is_main_store: |tags| tags.is_affirmed("shop"),
    },
];

/// A cheap prefilter: `parse_place` returns `None` for an element with no such tag.
pub fn is_place_tag(key: &str, value: &str) -> bool {
    match key {
        "highway" => matches!(value, "rest_area" | "services"),
        "amenity" => value.contains("fuel"),
        "tourism" => value.contains("camp_site") || value.contains("caravan_site"),
        _ => RETAILERS
            .iter()
            .any(|retailer| retailer.matches_tag(key, value)),
    }
}

pub fn classify_feature(tags: Tags, normalized_name: &str) -> Option<Feature> {
    let is_service_area = tags.has_value("highway", &["services"]);
    // Mappers also tag a truck stop's parking lot as a caravan site.
    let is_parking_lot = tags.has_value("tourism", &["caravan_site"])
        && !tags.is_affirmed("power_supply")
        && !has_rv_name(normalized_name);
    if tags.has_value("amenity", &["fuel"])
        || ((is_service_area || is_parking_lot) && has_truck_stop_name(tags, normalized_name))
    {
        Some(Feature::Station)
    } else if tags.has_value("tourism", &["caravan_site"]) {
        Some(Feature::RvPark)
    } else if tags.has_value("tourism", &["camp_site"]) {
        Some(Feature::Campground)
    } else if tags.has_value("highway", &["rest_area"]) {
        Some(Feature::RestArea)
    } else if is_service_area {
        Some(Feature::ServiceArea)
    } else {
        let retailer = RETAILERS.iter().find(|retailer| {
            tags.0
                .iter()
                .any(|(key, value)| retailer.matches_tag(key, value))
                && (retailer.is_main_store)(tags)
        })?;
        Some(Feature::Retailer {
            brand: retailer.brand,
        })
    }
}
