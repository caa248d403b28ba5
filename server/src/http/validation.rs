//! garde rules whose messages are written for the driver.

use std::ops::RangeInclusive;

use chrono::DateTime;

const MAX_NAME_CHARACTER_COUNT: usize = 200;
const MAX_ID_CHARACTER_COUNT: usize = 64;
const MAX_TIMESTAMP_LENGTH: usize = "2026-01-01T00:00:00.000000000+00:00".len();

/// Fails with `message` unless `is_valid`.
pub fn check_condition(is_valid: bool, message: &'static str) -> garde::Result {
    if is_valid {
        Ok(())
    } else {
        Err(garde::Error::new(message))
    }
}

/// Unlike garde's `range`, this rejects NaN.
pub fn check_range<T: PartialOrd>(
    range: RangeInclusive<T>,
    message: &'static str,
) -> impl FnOnce(&T, &()) -> garde::Result {
    move |value, _| check_condition(range.contains(value), message)
}

pub fn check_count<T>(
    range: RangeInclusive<usize>,
    message: &'static str,
) -> impl FnOnce(&[T], &()) -> garde::Result {
    move |items, _| check_condition(range.contains(&items.len()), message)
}

pub fn check_latitude(lat: &f64, _context: &()) -> garde::Result {
    check_condition(
        (-90.0..=90.0).contains(lat),
        "Enter a latitude from -90 to 90.",
    )
}

pub fn check_longitude(lon: &f64, _context: &()) -> garde::Result {
    check_condition(
        (-180.0..=180.0).contains(lon),
        "Enter a longitude from -180 to 180.",
    )
}

pub fn check_name(name: &str, _context: &()) -> garde::Result {
    check_condition(
        name.chars().count() <= MAX_NAME_CHARACTER_COUNT,
        "Use 200 characters or fewer.",
    )
}

/// For an ID that a phone generates.
pub fn check_id(id: &str, _context: &()) -> garde::Result {
    check_condition(
        (1..=MAX_ID_CHARACTER_COUNT).contains(&id.chars().count()),
        "Use 1 to 64 characters.",
    )
}

/// For an RFC 3339 timestamp that is kept as text, so that a phone reads back what it wrote.
pub fn check_timestamp(text: &str, _context: &()) -> garde::Result {
    // chrono also accepts a space in place of the `T`, which not every client can parse.
    let is_valid = text.len() <= MAX_TIMESTAMP_LENGTH
        && !text.contains(' ')
        && DateTime::parse_from_rfc3339(text).is_ok();
    check_condition(is_valid, "This date isn't valid.")
}
