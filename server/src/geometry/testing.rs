//! Builders of test geometry, in meters east and north of a fixed origin.

use super::{Coordinate, LocalPlane, RouteLine};

const ORIGIN: Coordinate = Coordinate {
    lat: 39.0,
    lon: -105.0,
};

pub fn build_point(east_m: f64, north_m: f64) -> Coordinate {
    let plane = LocalPlane::new(ORIGIN);
    Coordinate {
        lat: ORIGIN.lat + north_m / plane.meters_per_lat_degree,
        lon: ORIGIN.lon + east_m / plane.meters_per_lon_degree,
    }
}

pub fn build_points(offsets_m: &[(f64, f64)]) -> Vec<Coordinate> {
    offsets_m
        .iter()
        .map(|&(east_m, north_m)| build_point(east_m, north_m))
        .collect()
}

pub fn build_line(offsets_m: &[(f64, f64)]) -> RouteLine {
    RouteLine::new(build_points(offsets_m))
}
