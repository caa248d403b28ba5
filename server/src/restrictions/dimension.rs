//! The measurable properties of a rig that a road or a place can restrict.

use itertools::Itertools;
use serde::{Deserialize, Serialize};

use crate::rigs::{Rig, UnitSystem};
use crate::units::{INCHES_PER_FOOT, KILOGRAMS_PER_POUND, METERS_PER_INCH};

/// The federal single-axle maximum. A heavier rig has more axles.
const MAX_AXLE_LOAD_LB: f64 = 20_000.0;
/// Absorbs floating-point error before a displayed value is rounded down.
const ROUNDING_EPSILON: f64 = 1e-6;

/// Height and width are in inches, length in feet, weight and axle load in pounds.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Dimension {
    Height,
    Width,
    Length,
    Weight,
    AxleLoad,
}

impl Dimension {
    pub fn measure(self, rig: &Rig) -> f64 {
        match self {
            Self::Height => rig.height_in,
            Self::Width => rig.width_in,
            Self::Length => rig.length_ft,
            Self::Weight => rig.weight_lb,
            Self::AxleLoad => (rig.weight_lb / f64::from(count_axles(rig))).min(MAX_AXLE_LOAD_LB),
        }
    }

    pub fn is_exceeded(self, rig: &Rig, maximum: f64) -> bool {
        self.exceeds(self.measure(rig), maximum)
    }

    /// A value equal to `maximum` passes. The tolerance covers only unit conversion error.
    pub fn exceeds(self, actual: f64, maximum: f64) -> bool {
        let tolerance = match self {
            Self::Height | Self::Width | Self::Length => 0.005,
            Self::Weight | Self::AxleLoad => 0.5,
        };
        actual > maximum + tolerance
    }

    /// Text for the driver. Sizes are rounded down, so that a clearance is never overstated.
    pub fn format(self, value: f64, units: UnitSystem) -> String {
        match self {
            Self::Height | Self::Width => format_size(value, units),
            Self::Length => format_size(value * INCHES_PER_FOOT, units),
            Self::Weight | Self::AxleLoad => match units {
                UnitSystem::Imperial => format!("{} lb", group_thousands(value)),
                UnitSystem::Metric => {
                    format!("{} kg", group_thousands(value * KILOGRAMS_PER_POUND))
                }
            },
        }
    }
}

pub fn count_axles(rig: &Rig) -> u8 {
    if rig.is_towing { 4 } else { 2 }
}

fn format_size(size_in: f64, units: UnitSystem) -> String {
    if units == UnitSystem::Metric {
        let centimeters = (size_in * METERS_PER_INCH * 100.0 + ROUNDING_EPSILON).floor();
        return format!("{} m", centimeters / 100.0);
    }
    let whole_inches = (size_in + ROUNDING_EPSILON).floor();
    let feet = (whole_inches / INCHES_PER_FOOT).floor();
    let inches = whole_inches % INCHES_PER_FOOT;
    if inches == 0.0 {
        format!("{feet} ft")
    } else {
        format!("{feet} ft {inches} in")
    }
}

fn group_thousands(value: f64) -> String {
    let digits: Vec<char> = format!("{value:.0}").chars().collect();
    digits.rchunks(3).rev().map(String::from_iter).join(",")
}

#[cfg(test)]
mod tests {
    use super::Dimension::*;
    use crate::rigs::UnitSystem::*;

    #[test]
    fn formats_values_in_either_unit_system() {
        for (dimension, value, units, expected) in [
            (Height, 126.0, Imperial, "10 ft 6 in"),
            (Height, 143.9, Imperial, "11 ft 11 in"),
            (Height, 3.3 / 0.0254, Metric, "3.3 m"),
            (Length, 35.0, Imperial, "35 ft"),
            (Length, 35.0, Metric, "10.66 m"),
            (Weight, 20_000.0, Imperial, "20,000 lb"),
            (Weight, 2_000.0, Metric, "907 kg"),
        ] {
            assert_eq!(dimension.format(value, units), expected);
        }
    }

    #[test]
    fn equal_value_passes_after_unit_conversion() {
        assert!(!Height.exceeds(137.8, 3.5 / 0.0254));
    }

    #[test]
    fn smallest_real_excess_fails() {
        assert!(Height.exceeds(150.1, 150.0));
        assert!(Weight.exceeds(20_001.0, 20_000.0));
    }
}
