//! What the map says about a road, and what that means for a rig.

use serde::{Deserialize, Serialize};

use super::{Dimension, RestrictionKind};
use crate::geometry::Coordinate;
use crate::rigs::Rig;

/// Above this weight a rig is bound by restrictions for heavy goods vehicles.
const HEAVY_RIG_THRESHOLD_LB: f64 = 26_000.0;
/// The lowest legal vehicle height among US states, which `below_default` is under.
const DEFAULT_CLEARANCE_IN: f64 = 162.0;

pub fn is_heavy(rig: &Rig) -> bool {
    rig.weight_lb > HEAVY_RIG_THRESHOLD_LB
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Restriction {
    Maximum {
        dimension: Dimension,
        value: f64,
    },
    Unreadable {
        dimension: Dimension,
        tag_value: String,
    },
    /// `maxheight=below_default`, or a height bar with no `maxheight`.
    UnmeasuredClearance,
    MotorVehicleBan,
    /// A `MotorVehicleBan` on a service road or track, such as a motorway's emergency crossover.
    ClosedMinorRoad,
    MotorhomeBan,
    TrailerBan,
    /// A parkway is a motorway or trunk road that is closed to trucks, and so built for cars only.
    TruckBan {
        is_parkway: bool,
    },
    Ford,
    RoughRoad,
    SeasonalClosure,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Severity {
    /// The rig may pass, possibly with a warning.
    Passable,
    /// The rig takes a bypass where there is one, and is warned otherwise.
    Avoidable,
    /// The rig never passes.
    Blocking,
}

impl Restriction {
    pub fn severity(&self, rig: &Rig) -> Severity {
        match *self {
            Self::Maximum { dimension, value } if dimension.is_exceeded(rig, value) => {
                Severity::Blocking
            }
            Self::UnmeasuredClearance if rig.height_in >= DEFAULT_CLEARANCE_IN => {
                Severity::Blocking
            }
            Self::MotorVehicleBan
            | Self::ClosedMinorRoad
            | Self::MotorhomeBan
            | Self::TrailerBan => Severity::Blocking,
            Self::TruckBan { is_parkway } if is_parkway || is_heavy(rig) => Severity::Avoidable,
            Self::Ford | Self::RoughRoad => Severity::Avoidable,
            Self::Maximum { .. }
            | Self::Unreadable { .. }
            | Self::UnmeasuredClearance
            | Self::TruckBan { .. }
            | Self::SeasonalClosure => Severity::Passable,
        }
    }

    pub fn maximum(&self) -> Option<f64> {
        match *self {
            Self::Maximum { value, .. } => Some(value),
            _ => None,
        }
    }

    pub fn kind(&self) -> RestrictionKind {
        match *self {
            Self::Maximum { dimension, .. } | Self::Unreadable { dimension, .. } => {
                dimension.into()
            }
            Self::UnmeasuredClearance => RestrictionKind::Height,
            Self::MotorVehicleBan | Self::ClosedMinorRoad | Self::SeasonalClosure => {
                RestrictionKind::MotorVehicleBan
            }
            Self::MotorhomeBan => RestrictionKind::MotorhomeBan,
            Self::TrailerBan => RestrictionKind::TrailerBan,
            Self::TruckBan { .. } => RestrictionKind::TruckBan,
            Self::Ford => RestrictionKind::Ford,
            Self::RoughRoad => RestrictionKind::RoughRoad,
        }
    }
}

/// Direction of travel relative to a way's node order.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Direction {
    Forward,
    Backward,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum RigClass {
    Any,
    Heavy,
    Towing,
}

impl RigClass {
    pub fn includes(self, rig: &Rig) -> bool {
        match self {
            Self::Any => true,
            Self::Heavy => is_heavy(rig),
            Self::Towing => rig.is_towing,
        }
    }
}

/// A restriction and the traffic that it applies to.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct Rule {
    pub restriction: Restriction,
    pub rig_class: RigClass,
    /// `None` applies in both directions.
    pub direction: Option<Direction>,
}

impl Rule {
    pub fn applies_to(&self, rig: &Rig, direction: Direction) -> bool {
        self.rig_class.includes(rig) && self.direction.is_none_or(|own| own == direction)
    }
}

/// A restricted way, or a restricted node on one way.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct RestrictedRoad {
    pub name: Option<String>,
    pub rules: Vec<Rule>,
    /// In node order: the whole way, or a restricted node and its neighbors.
    pub points: Vec<Coordinate>,
    /// Set when the rules apply at this position only.
    pub node: Option<Coordinate>,
}
