//! A place's own size and weight restrictions.

use super::tags::Tags;
use crate::places::round_to_decimals;
use crate::restrictions::{Dimension, parse_maximum};

/// Key suffixes under which a restriction still applies to an RV.
const KEY_SUFFIXES: [&str; 9] = [
    "",
    ":physical",
    ":legal",
    ":hgv",
    ":trailer",
    ":motorhome",
    ":caravan",
    ":caravans",
    ":rv",
];
/// No rig is 20 m long, so a whole number from here on is a US campground's limit in feet.
const MIN_UNITLESS_LENGTH_FT: u16 = 20;
const MAXIMUM_DECIMAL_COUNT: i32 = 3;

/// Returns the lowest maximum under `base_key`, in the unit of `dimension`.
pub fn parse_place_maximum(tags: Tags, base_key: &str, dimension: Dimension) -> Option<f64> {
    tags.0
        .iter()
        .filter(|(key, _)| {
            key.strip_prefix(base_key)
                .is_some_and(|suffix| KEY_SUFFIXES.contains(&suffix))
        })
        .filter_map(|(_, value)| match (dimension, value.trim().parse()) {
            (Dimension::Length, Ok(length_ft @ MIN_UNITLESS_LENGTH_FT..)) => {
                Some(f64::from(length_ft))
            }
            _ => parse_maximum(dimension, value),
        })
        .reduce(f64::min)
        .map(|maximum| round_to_decimals(maximum, MAXIMUM_DECIMAL_COUNT))
}
