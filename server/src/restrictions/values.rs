//! The grammar of size and weight values in OpenStreetMap tags.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use super::{Dimension, Restriction};
use crate::units::{INCHES_PER_FOOT, KILOGRAMS_PER_POUND, METERS_PER_INCH, POUNDS_PER_SHORT_TON};

const UNRESTRICTED_VALUES: [&str; 6] = [
    "none",
    "no",
    "default",
    "unsigned",
    "no_sign",
    "no_indications",
];
/// A larger height or width without a unit is in feet: no sign posts that many meters.
const MAX_UNITLESS_CLEARANCE_M: f64 = 6.0;
/// A still larger one may be in inches or centimeters, so it is unreadable.
const MAX_UNITLESS_CLEARANCE_FT: f64 = 60.0;
/// A larger length without a unit is in feet.
const MAX_UNITLESS_LENGTH_M: f64 = 30.0;
/// From here on, a weight is not in tons: without a unit it is in pounds.
const MIN_UNITLESS_WEIGHT_LB: f64 = 1000.0;

/// A number and its unit, then optionally a second number and its unit.
static QUANTITY: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r#"^([0-9.,]+)\s*([a-z'"]*)\.?(?:[\s,-]*([0-9][0-9.,]*)\s*([a-z'"]*)\.?)?$"#)
        .expect("pattern is valid")
});

/// The lowest readable maximum in a tag value, in the unit of `dimension`.
pub fn parse_maximum(dimension: Dimension, tag_value: &str) -> Option<f64> {
    parse_value_list(dimension, tag_value)
        .filter_map(|restriction| restriction.maximum())
        .reduce(f64::min)
}

/// One restriction for each restricting entry of a list of values (`;`) or lanes (`|`).
pub fn parse_value_list(
    dimension: Dimension,
    tag_value: &str,
) -> impl Iterator<Item = Restriction> {
    tag_value
        .split([';', '|'])
        .filter_map(move |entry| parse_value(dimension, entry))
}

/// `None` when `entry` states that there is no restriction.
pub fn parse_value(dimension: Dimension, entry: &str) -> Option<Restriction> {
    let text = normalize_text(entry);
    if text.is_empty() || UNRESTRICTED_VALUES.contains(&text.as_str()) {
        return None;
    }
    if dimension == Dimension::Height && text == "below_default" {
        return Some(Restriction::UnmeasuredClearance);
    }
    Some(match parse_quantity(dimension, &text) {
        Some(value) if value > 0.0 && value.is_finite() => {
            Restriction::Maximum { dimension, value }
        }
        _ => Restriction::Unreadable {
            dimension,
            tag_value: entry.trim().to_owned(),
        },
    })
}

/// Lowercases `entry`, converts foot and inch marks to ASCII and removes enclosing quotes.
fn normalize_text(entry: &str) -> String {
    let text = entry
        .trim()
        .to_lowercase()
        .replace(['′', '’', '‘', '´', '`'], "'")
        .replace(['″', '”', '“'], "\"")
        .replace("''", "\"");
    match text
        .strip_prefix('"')
        .and_then(|rest| rest.strip_suffix('"'))
    {
        Some(unquoted) => unquoted.to_owned(),
        None => text,
    }
}

fn parse_quantity(dimension: Dimension, text: &str) -> Option<f64> {
    let captures = QUANTITY.captures(text)?;
    match dimension {
        Dimension::Height | Dimension::Width => parse_size_in(dimension, &captures),
        Dimension::Length => Some(parse_size_in(dimension, &captures)? / INCHES_PER_FOOT),
        Dimension::Weight | Dimension::AxleLoad => parse_weight_lb(&captures),
    }
}

fn parse_size_in(dimension: Dimension, captures: &Captures) -> Option<f64> {
    let (number, unit) = (parse_decimal(&captures[1])?, &captures[2]);
    let Some(inches) = captures.get(3) else {
        let unit = if unit.is_empty() {
            infer_size_unit(dimension, number)?
        } else {
            unit
        };
        return convert_to_inches(number, unit);
    };
    // Feet always come first, so swapped or repeated marks (13"1', 12'1') are unambiguous.
    let is_feet = matches!(unit, "'" | "\"" | "ft" | "feet" | "foot");
    let is_inches = matches!(&captures[4], "" | "'" | "\"" | "in" | "inch" | "inches");
    (is_feet && is_inches).then_some(number * INCHES_PER_FOOT + parse_decimal(inches.as_str())?)
}

fn parse_weight_lb(captures: &Captures) -> Option<f64> {
    let (digits, unit) = (&captures[1], &captures[2]);
    // Only a weight reaches thousands, so only there does a comma before three digits group them.
    let has_thousands_groups = digits
        .split('.')
        .next()?
        .split(',')
        .skip(1)
        .all(|group| group.len() == 3);
    let number = if has_thousands_groups {
        digits.replace(',', "").parse().ok()?
    } else {
        parse_decimal(digits)?
    };
    let unit = match unit {
        "" if number >= MIN_UNITLESS_WEIGHT_LB => "lb",
        "" => "st",
        unit => unit,
    };
    convert_to_pounds(number, unit).filter(|_| captures.get(3).is_none())
}

fn parse_decimal(text: &str) -> Option<f64> {
    text.replace(',', ".").parse().ok()
}

fn infer_size_unit(dimension: Dimension, number: f64) -> Option<&'static str> {
    match dimension {
        Dimension::Length if number <= MAX_UNITLESS_LENGTH_M => Some("m"),
        Dimension::Length => Some("ft"),
        _ if number <= MAX_UNITLESS_CLEARANCE_M => Some("m"),
        _ if number <= MAX_UNITLESS_CLEARANCE_FT => Some("ft"),
        _ => None,
    }
}

fn convert_to_inches(number: f64, unit: &str) -> Option<f64> {
    match unit {
        "m" | "meter" | "meters" | "metre" | "metres" => Some(number / METERS_PER_INCH),
        "cm" => Some(number / 100.0 / METERS_PER_INCH),
        "'" | "ft" | "feet" | "foot" => Some(number * INCHES_PER_FOOT),
        "\"" | "in" | "inch" | "inches" => Some(number),
        _ => None,
    }
}

fn convert_to_pounds(number: f64, unit: &str) -> Option<f64> {
    match unit {
        "lb" | "lbs" | "pound" | "pounds" => Some(number),
        "kg" => Some(number / KILOGRAMS_PER_POUND),
        // `7,500 t` may mean 7.5 tons, 7,500 lb or 7,500 kg.
        _ if number >= MIN_UNITLESS_WEIGHT_LB => None,
        // OpenStreetMap defines `t` as tonnes. US signs mean short tons, which is
        // also the stricter reading.
        "t" | "st" | "ton" | "tons" => Some(number * POUNDS_PER_SHORT_TON),
        "tonne" | "tonnes" => Some(number * 1000.0 / KILOGRAMS_PER_POUND),
        _ => None,
    }
}
