//! A restriction as the API reports it.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::Dimension;
use crate::rigs::UnitSystem;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RestrictionKind {
    Height,
    Width,
    Length,
    Weight,
    AxleLoad,
    MotorVehicleBan,
    MotorhomeBan,
    TrailerBan,
    TruckBan,
    Ford,
    RoughRoad,
}

impl From<Dimension> for RestrictionKind {
    fn from(dimension: Dimension) -> Self {
        match dimension {
            Dimension::Height => Self::Height,
            Dimension::Width => Self::Width,
            Dimension::Length => Self::Length,
            Dimension::Weight => Self::Weight,
            Dimension::AxleLoad => Self::AxleLoad,
        }
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RestrictionSummary {
    pub kind: RestrictionKind,
    /// Inches for height and width, feet for length, pounds for weight and axle load. Null for a
    /// ban or an unmeasured low clearance.
    #[schema(required)]
    pub value: Option<f64>,
    #[schema(required)]
    pub road_name: Option<String>,
    pub lat: f64,
    pub lon: f64,
}

impl RestrictionSummary {
    /// A noun phrase for the driver: "a height limit of 10 ft 6 in on Mill Road".
    pub fn describe(&self, units: UnitSystem) -> String {
        let describe_maximum = |noun: &str, dimension: Dimension| match self.value {
            Some(value) => format!("{noun} of {}", dimension.format(value, units)),
            None => noun.to_owned(),
        };
        let phrase = match self.kind {
            RestrictionKind::Height if self.value.is_none() => {
                "an unmeasured low clearance".to_owned()
            }
            RestrictionKind::Height => describe_maximum("a height limit", Dimension::Height),
            RestrictionKind::Width => describe_maximum("a width limit", Dimension::Width),
            RestrictionKind::Length => describe_maximum("a length limit", Dimension::Length),
            RestrictionKind::Weight => describe_maximum("a weight limit", Dimension::Weight),
            RestrictionKind::AxleLoad => {
                describe_maximum("an axle weight limit", Dimension::AxleLoad)
            }
            RestrictionKind::MotorVehicleBan => "a ban on motor vehicles".to_owned(),
            RestrictionKind::MotorhomeBan => "a ban on motorhomes".to_owned(),
            RestrictionKind::TrailerBan => "a ban on trailers".to_owned(),
            RestrictionKind::TruckBan => "a ban on trucks".to_owned(),
            RestrictionKind::Ford => "a water crossing".to_owned(),
            RestrictionKind::RoughRoad => "a very rough stretch".to_owned(),
        };
        match &self.road_name {
            Some(road_name) => format!("{phrase} on {road_name}"),
            None => phrase,
        }
    }
}
