//! The place record. It is stored as JSON, so a new field needs a default.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::PlaceId;
use crate::geometry::Coordinate;
use crate::restrictions::{Dimension, RestrictionKind};
use crate::rigs::FuelType;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PlaceKind {
    Campground,
    RvPark,
    OvernightOther,
    Fuel,
}

impl PlaceKind {
    pub(super) fn is_camping(self) -> bool {
        matches!(self, Self::Campground | Self::RvPark)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StopCategory {
    Overnight,
    Fuel,
}

/// Ordered from the least to the most service.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Hookups {
    Unknown,
    None,
    Water,
    Electric,
    Full,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Amenity {
    Diesel,
    Propane,
    DumpStation,
    DrinkingWater,
    Toilets,
    Showers,
    Wifi,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OvernightOption {
    RestArea,
    Retailer,
}

/// Why a listed place may turn a driver away.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PlaceCaveat {
    Membership,
    FleetCard,
    RvAccessUnconfirmed,
}

/// A place as lists show it. An unknown optional value is omitted.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceSummary {
    #[schema(value_type = String, example = "node-123")]
    pub id: PlaceId,
    pub lat: f64,
    pub lon: f64,
    pub name: String,
    pub kind: PlaceKind,
    #[schema(required)]
    pub free: Option<bool>,
    pub hookups: Hookups,
    pub is_truck_stop: bool,
    /// Set when `kind` is `overnight_other`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub overnight_option: Option<OvernightOption>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub caveat: Option<PlaceCaveat>,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub amenities: Vec<Amenity>,
    /// Fuels that the station is known not to sell.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub unavailable_fuel_types: Vec<FuelType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max_length_ft: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max_height_in: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max_width_in: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub max_weight_lb: Option<f64>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub phone: Option<String>,
}

impl PlaceSummary {
    /// Lists the place's own known restrictions.
    pub(super) fn list_maximums(&self) -> impl Iterator<Item = (Dimension, f64)> {
        [
            (Dimension::Height, self.max_height_in),
            (Dimension::Length, self.max_length_ft),
            (Dimension::Weight, self.max_weight_lb),
            (Dimension::Width, self.max_width_in),
        ]
        .into_iter()
        .filter_map(|(dimension, maximum)| Some((dimension, maximum?)))
    }
}

/// The attributes that only Place Detail shows.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct PlaceDetails {
    pub town: Option<String>,
    pub rating: Option<f64>,
    pub website: Option<String>,
    /// The `opening_hours` tag.
    pub opening_hours: Option<String>,
    pub max_stay: Option<String>,
    pub photo_urls: Vec<String>,
}

/// How well a name identifies a business, from worst to best.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub(super) enum NameQuality {
    Missing,
    /// Names no business: "Truck Diesel", "Site 9".
    Generic,
    /// Names one section of a business: "Love's Truck Lanes".
    Section,
    /// Taken from `brand` or `operator`.
    Fallback,
    Specific,
}

/// What duplicate detection and name search compare.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub(super) struct PlaceIdentity {
    pub name_quality: NameQuality,
    pub normalized_name: Box<str>,
    /// The normalized brand or name, without words such as "campground" and "station".
    pub business_name: Box<str>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Place {
    pub summary: PlaceSummary,
    pub details: PlaceDetails,
    pub(super) identity: PlaceIdentity,
    /// `MotorhomeBan` or `TrailerBan`, for a camp that takes only the other kind of RV.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub(super) ban: Option<RestrictionKind>,
}

impl Place {
    pub fn coordinate(&self) -> Coordinate {
        Coordinate {
            lat: self.summary.lat,
            lon: self.summary.lon,
        }
    }

    /// A truck stop is in both categories.
    pub fn is_in_category(&self, category: StopCategory) -> bool {
        let is_fuel = self.summary.kind == PlaceKind::Fuel;
        match category {
            StopCategory::Fuel => is_fuel,
            StopCategory::Overnight => !is_fuel || self.summary.is_truck_stop,
        }
    }

    /// An unnamed station is never listed. It is stored only if it has a restriction, since it
    /// may be the canopy of a named station.
    pub(super) fn is_unnamed_station(&self) -> bool {
        self.summary.kind == PlaceKind::Fuel && self.identity.name_quality == NameQuality::Missing
    }
}
