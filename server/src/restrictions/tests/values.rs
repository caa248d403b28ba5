use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use crate::restrictions::Dimension::{self, Height, Length, Weight, Width};
use crate::restrictions::values::{parse_value, parse_value_list};
use crate::restrictions::{Restriction, parse_maximum};
use crate::rigs::UnitSystem;

#[track_caller]
fn assert_spellings(dimension: Dimension, expected: f64, spellings: &[&str]) {
    for spelling in spellings {
        let actual = parse_maximum(dimension, spelling);
        assert!(
            actual.is_some_and(|value| (value - expected).abs() < 0.01),
            "{spelling}: {actual:?}"
        );
    }
}

#[test]
fn reads_feet_and_inches_with_any_marks() {
    assert_spellings(
        Height,
        138.0,
        &[
            "11'6\"",
            "11' 6\"",
            "11'6",
            "11'6''",
            "11′6″",
            "11’ 6”",
            "11'-6\"",
            "11' - 6\"",
            "11'06\"",
            "\"11'6\"\"",
        ],
    );
}

#[test]
fn reads_feet_and_inches_in_words() {
    assert_spellings(
        Height,
        138.0,
        &[
            "11ft 6in",
            "11 ft. 6 in.",
            "11 Feet, 6 Inches",
            "11.5 FT",
            "11.5'",
            "138\"",
            " 138 in ",
        ],
    );
}

#[test]
fn reads_swapped_or_repeated_marks_as_feet_then_inches() {
    assert_spellings(Height, 157.0, &["13\"1'", "13'1'"]);
}

#[test]
fn reads_meters() {
    assert_spellings(Height, 137.8, &["3.5", "3,5", "3.50 m", "3.5m", "350 cm"]);
}

#[test]
fn reads_a_unitless_size_too_large_for_meters_as_feet() {
    assert_spellings(Height, 156.0, &["13"]);
    assert_spellings(Width, 96.0, &["8"]);
    assert_spellings(Length, 40.0, &["40"]);
    assert_spellings(Length, 39.37, &["12"]);
}

#[test]
fn reads_tons_as_short_tons() {
    assert_spellings(
        Weight,
        15_000.0,
        &[
            "7.5",
            "7,5 t",
            "7.5 st",
            "7.5 Tons",
            "15000 lbs",
            "15,000 lb",
            "6803.886 kg",
        ],
    );
}

#[test]
fn reads_a_unitless_weight_too_large_for_tons_as_pounds() {
    assert_spellings(Weight, 10_000.0, &["10000", "10,000"]);
}

#[test]
fn thousands_of_tons_are_unreadable() {
    for text in ["7,500 t", "20000 st", "3500 tonnes"] {
        let restriction = parse_value(Weight, text);
        assert!(
            matches!(restriction, Some(Restriction::Unreadable { .. })),
            "{text}"
        );
    }
}

#[test]
fn lowest_value_of_a_list_wins() {
    assert_spellings(
        Height,
        132.0,
        &["12';11'", "default|11'|14'", "11'; unknown"],
    );
}

#[test]
fn explicit_absence_is_no_restriction() {
    for text in [
        "none",
        "None",
        "no",
        "default",
        "unsigned",
        "no_sign",
        "no_indications",
    ] {
        assert_eq!(parse_value(Height, text), None, "{text}");
    }
}

#[test]
fn other_text_is_unreadable_and_never_no_restriction() {
    for text in [
        "unknown",
        "yes",
        "10 st",
        "≥12\"",
        "none7071-52171",
        "150",
        "0",
        "-3",
        "3.5.1",
        "3 4",
        "ú",
    ] {
        let expected = Restriction::Unreadable {
            dimension: Height,
            tag_value: text.to_owned(),
        };
        assert_eq!(parse_value(Height, text), Some(expected));
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(66), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn every_spelling_of_feet_and_inches_has_one_value(
        feet in 1..60_u32,
        inches in 0..12_u32,
        foot_mark in select(&["'", "′", "’", "ft", " ft", " FEET"][..]),
        separator in select(&["", " ", "-", " - "][..]),
        inch_mark in select(&["", "\"", "″", "”", "''", "in", " inches"][..]),
    ) {
        let text = format!("{feet}{foot_mark}{separator}{inches}{inch_mark}");
        prop_assert_eq!(parse_maximum(Height, &text), Some(f64::from(feet * 12 + inches)));
    }

    #[test]
    fn decimal_comma_equals_decimal_point(meters in 1..6_u32, decimals in "[0-9]{1,3}") {
        let [with_comma, with_point] = [',', '.'].map(|mark| parse_maximum(Height, &format!("{meters}{mark}{decimals} m")));
        prop_assert!(with_point.is_some());
        prop_assert_eq!(with_comma, with_point);
    }

    #[test]
    fn formatted_weight_parses_back(weight_lb in 1..2_000_000_u32) {
        let text = Weight.format(weight_lb.into(), UnitSystem::Imperial);
        prop_assert_eq!(parse_maximum(Weight, &text), Some(weight_lb.into()));
    }

    #[test]
    fn text_with_a_digit_is_a_positive_maximum_or_unreadable(
        text in "[0-9.,'\" a-z-]{0,6}[0-9]\\PC{0,6}",
        dimension in select(&[Height, Width, Length, Weight][..]),
    ) {
        let restrictions: Vec<_> = parse_value_list(dimension, &text).collect();
        prop_assert!(!restrictions.is_empty());
        prop_assert!(restrictions.iter().filter_map(Restriction::maximum).all(|value| value > 0.0));
    }
}
