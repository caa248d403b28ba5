//! Great-circle distances that can be compared without trigonometry.

use crate::geometry::Coordinate;

const EARTH_MEAN_RADIUS_MI: f64 = 3958.7613;

/// A point on the unit sphere. The chord between two points grows with their distance.
#[derive(Clone, Copy)]
pub struct SpherePoint([f64; 3]);

impl From<Coordinate> for SpherePoint {
    fn from(coordinate: Coordinate) -> Self {
        let (sin_lat, cos_lat) = coordinate.lat.to_radians().sin_cos();
        let (sin_lon, cos_lon) = coordinate.lon.to_radians().sin_cos();
        Self([cos_lat * cos_lon, cos_lat * sin_lon, sin_lat])
    }
}

impl SpherePoint {
    pub fn measure_squared_chord(self, other: Self) -> f64 {
        let [x, y, z] = [0, 1, 2].map(|axis| self.0[axis] - other.0[axis]);
        x * x + y * y + z * z
    }
}

pub fn convert_miles_to_squared_chord(distance_mi: f64) -> f64 {
    (2.0 * (distance_mi / EARTH_MEAN_RADIUS_MI / 2.0).sin()).powi(2)
}

pub fn convert_squared_chord_to_miles(squared_chord: f64) -> f64 {
    2.0 * (squared_chord.sqrt() / 2.0).asin() * EARTH_MEAN_RADIUS_MI
}
