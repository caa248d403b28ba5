//! The grammar of `:conditional` tag values: `value @ condition; value @ condition`.

use std::sync::LazyLock;

use regex::Regex;

use super::values::parse_value;
use super::{Dimension, Restriction};
use crate::units::INCHES_PER_FOOT;

static CONJUNCTION: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?i)\s+(?:and|or)\s+|[;()]").expect("pattern is valid"));
static COMPARISON: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"^(?:max)?([a-z]+)\s*([<>]=?)\s*(.+)$").expect("pattern is valid")
});

pub struct Clause<'a> {
    pub value: &'a str,
    pub condition: &'a str,
}

/// Splits at each `;` outside parentheses. A clause without `@` has an empty condition.
pub fn split_clauses(tag_value: &str) -> Vec<Clause<'_>> {
    let mut depth = 0;
    let is_separator = |character: char| {
        match character {
            '(' => depth += 1,
            ')' => depth -= 1,
            _ => {}
        }
        character == ';' && depth <= 0
    };
    tag_value
        .split(is_separator)
        .map(|clause| {
            let (value, condition) = clause.split_once('@').unwrap_or((clause, ""));
            Clause {
                value: value.trim(),
                condition: condition.trim(),
            }
        })
        .collect()
}

/// The dimension that a key or a condition names, without its `max` prefix.
pub fn parse_dimension(name: &str) -> Option<Dimension> {
    match name {
        "height" => Some(Dimension::Height),
        "width" => Some(Dimension::Width),
        "length" => Some(Dimension::Length),
        "weight" | "weightrating" | "gcweight" | "gcweightrating" => Some(Dimension::Weight),
        "axleload" => Some(Dimension::AxleLoad),
        _ => None,
    }
}

/// The maximums that a ban under `condition` amounts to, as in `no @ (weight > 7.5)`.
/// `None` when the condition compares no dimension.
pub fn parse_comparisons(condition: &str) -> Option<Vec<Restriction>> {
    let mut restrictions = None;
    for term in CONJUNCTION.split(&condition.to_lowercase()) {
        let Some(captures) = COMPARISON.captures(term.trim()) else {
            continue;
        };
        let Some(dimension) = parse_dimension(&captures[1]) else {
            continue;
        };
        let threshold = parse_value(dimension, &captures[3]);
        restrictions
            .get_or_insert_with(Vec::new)
            .extend(match &captures[2] {
                ">" => threshold,
                ">=" => threshold.map(exclude_equal_value),
                _ => None,
            });
    }
    restrictions
}

/// Lowers a maximum by one inch or one pound, so that a rig equal to it does not pass.
fn exclude_equal_value(mut restriction: Restriction) -> Restriction {
    if let Restriction::Maximum { dimension, value } = &mut restriction {
        *value -= if *dimension == Dimension::Length {
            1.0 / INCHES_PER_FOOT
        } else {
            1.0
        };
    }
    restriction
}
