//! Rounding of computed values, which shortens responses.

pub fn round_to_decimals(value: f64, decimal_count: i32) -> f64 {
    let scale = 10_f64.powi(decimal_count);
    (value * scale).round() / scale
}
