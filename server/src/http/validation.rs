//! garde rules whose messages are written for the driver.

use std::ops::RangeInclusive;

const MAX_NAME_CHARACTER_COUNT: usize = 200;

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
