//! Display names, and their normalized forms for matching.

use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use super::feature::Feature;
use super::tags::Tags;
use super::truck_stops::find_truck_stop_chain;
use crate::places::model::{NameQuality, PlaceIdentity};

pub const UNNAMED_CAMPGROUND: &str = "Unnamed campground";

pub type NamePattern = LazyLock<Regex>;

/// Compiles a pattern that matches any of `alternatives` as whole words of a normalized name.
pub fn compile_name_pattern(alternatives: &[&str]) -> Regex {
    let pattern = format!(r"(?-u:\b)(?:{})(?-u:\b)", alternatives.join("|"));
    Regex::new(&pattern).expect("name pattern must be a valid regex")
}

static GENERIC_FUEL_WORDS: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "the|and|only|gas|gasoline|fuels?|fueling|diesel|unleaded|premium|propane|pumps?|lanes?",
        "station|center|plaza|stop|travel|semi|trucks?|cars?|autos?|rv",
    ])
});
static GENERIC_CAMPING_WORDS: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "the|and|rv|park|resort|camp|camping|campgrounds?|(camp)?sites?|area|loop|section|no",
        "[a-z]|[a-z]{0,2}[0-9]+[a-z]?",
    ])
});
static FUEL_SECTION: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["lanes?|pumps|semi|(trucks?|cars?|autos?|rv|diesel|propane)$"])
});
static SITE_NUMBER: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["^[a-z]{0,2} ?[0-9]+[a-z]?$", "^[a-z]$"]));
static RV: NamePattern = LazyLock::new(|| compile_name_pattern(&["rvs?|koa"]));

/// Falls back from `name` to `brand`, then `operator`. The brand also fixes a name's case.
pub fn find_name(tags: Tags<'_>) -> Option<&str> {
    let is_phone_number = |name: &&str| name.starts_with('+');
    let name = tags
        .get_all(&["name", "brand", "operator"])
        .find(|name| !is_phone_number(name))?;
    tags.get("brand")
        .filter(|brand| brand.eq_ignore_ascii_case(name))
        .or(Some(name))
}

pub fn has_rv_name(normalized_name: &str) -> bool {
    RV.is_match(normalized_name)
}

/// Lowercases `name` and reduces its punctuation to single spaces: "Love's R.V." is "loves rv".
pub fn normalize_name(name: &str) -> String {
    name.to_lowercase()
        .replace(['\'', '’', '.'], "")
        .replace('&', " and ")
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .join(" ")
}

pub fn build_display_name(feature: Feature, tags: Tags, normalized_name: &str) -> String {
    match (find_name(tags), feature) {
        (Some(name), Feature::Campground | Feature::RvPark)
            if SITE_NUMBER.is_match(normalized_name) =>
        {
            format!("Campsite {name}")
        }
        (Some(name), _) => name.split_whitespace().join(" "),
        (None, Feature::Campground | Feature::RvPark) => UNNAMED_CAMPGROUND.to_owned(),
        (None, Feature::RestArea) => "Rest area".to_owned(),
        (None, Feature::ServiceArea) => "Service area".to_owned(),
        (None, Feature::Retailer { brand }) => brand.to_owned(),
        (None, Feature::Station) => "Fuel station".to_owned(),
    }
}

pub fn build_identity(feature: Feature, tags: Tags, normalized_name: &str) -> PlaceIdentity {
    let generic_words = if feature.kind().is_camping() {
        &GENERIC_CAMPING_WORDS
    } else {
        &GENERIC_FUEL_WORDS
    };
    let remove_generic_words = |name: &str| {
        generic_words
            .replace_all(name, "")
            .split_whitespace()
            .join(" ")
    };
    let specific_words = remove_generic_words(normalized_name);

    let name_quality = if normalized_name.is_empty() {
        NameQuality::Missing
    } else if specific_words.is_empty() {
        NameQuality::Generic
    } else if feature == Feature::Station && FUEL_SECTION.is_match(normalized_name) {
        NameQuality::Section
    } else if tags.get("name").is_none() {
        NameQuality::Fallback
    } else {
        NameQuality::Specific
    };
    let brand = match feature {
        Feature::Retailer { brand } => Some(brand),
        Feature::Station => find_truck_stop_chain(tags, normalized_name).or(tags.get("brand")),
        _ => None,
    };
    let business_name = brand.map_or(specific_words, |brand| {
        remove_generic_words(&normalize_name(brand))
    });
    PlaceIdentity {
        name_quality,
        normalized_name: normalized_name.into(),
        business_name: business_name.into(),
    }
}
