//! Recognizes truck stops by name, since their tags rarely say so.

use std::sync::LazyLock;

use regex::Regex;

use super::name::{NamePattern, compile_name_pattern, normalize_name};
use super::tags::Tags;

/// "Pilot", "TA" and "Petro" also begin the names of unrelated stations, such as "Petro Mart" and
/// "Pilot Point Shell", so they match only before one of the chain's own suffixes.
static CHAINS: LazyLock<[(&str, Regex); 8]> = LazyLock::new(|| {
    let suffix = "($| [0-9]+| (travel|trucks?|cars|rv|gas|fuel|diesel|express|dealer))";
    [
        ("loves", format!("^loves{suffix}")),
        ("flying j", "flying js?".to_owned()),
        ("pilot", format!("^pilot{suffix}")),
        ("ta", format!("^ta{suffix}|travel ?centers? of america")),
        (
            "petro",
            "^petro($| (stopping|travel|trucks?|diesel))".to_owned(),
        ),
        ("sapp bros", "sapp (bros|brothers)".to_owned()),
        ("road ranger", "road ranger".to_owned()),
        ("one9", "one ?9".to_owned()),
    ]
    .map(|(chain, pattern)| (chain, compile_name_pattern(&[&pattern])))
});
static INDEPENDENT_TRUCK_STOP: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["truck ?(stop|plaza|station|center)|truck and (travel|auto)"])
});

/// Returns the normalized name of the chain that the place's name or brand states.
pub fn find_truck_stop_chain(tags: Tags, normalized_name: &str) -> Option<&'static str> {
    let normalized_brand = normalize_name(tags.get("brand").unwrap_or_default());
    CHAINS
        .iter()
        .find(|(_, pattern)| {
            pattern.is_match(normalized_name) || pattern.is_match(&normalized_brand)
        })
        .map(|&(chain, _)| chain)
}

pub fn has_truck_stop_name(tags: Tags, normalized_name: &str) -> bool {
    INDEPENDENT_TRUCK_STOP.is_match(normalized_name)
        || find_truck_stop_chain(tags, normalized_name).is_some()
}
