//! Unit conversion factors.

pub const METERS_PER_MILE: f64 = 1609.344;
pub const METERS_PER_FOOT: f64 = 0.3048;
pub const METERS_PER_INCH: f64 = 0.0254;
pub const INCHES_PER_FOOT: f64 = 12.0;
pub const KILOGRAMS_PER_POUND: f64 = 0.453_592_37;
pub const POUNDS_PER_SHORT_TON: f64 = 2000.0;
