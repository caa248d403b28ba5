//! A position on the ellipsoid.

use rstar::AABB;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{LocalPlane, Vector};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Coordinate {
    pub lat: f64,
    pub lon: f64,
}

impl Coordinate {
    /// Distance in the local plane of the midpoint, within 0.2% of the geodesic up to 500 km.
    pub fn distance_m(self, other: Self) -> f64 {
        self.displacement(other).length()
    }

    /// Heading toward `other`, clockwise from north, in `0..360`.
    pub fn heading_deg(self, other: Self) -> f64 {
        let displacement = self.displacement(other);
        displacement
            .x
            .atan2(displacement.y)
            .to_degrees()
            .rem_euclid(360.0)
    }

    pub fn interpolate(self, other: Self, fraction: f64) -> Self {
        Self {
            lat: self.lat + (other.lat - self.lat) * fraction,
            lon: self.lon + (other.lon - self.lon) * fraction,
        }
    }

    /// The `[lon, lat]` pair that spatial indexes use.
    pub fn to_index_point(self) -> [f64; 2] {
        [self.lon, self.lat]
    }

    fn displacement(self, other: Self) -> Vector {
        let plane = LocalPlane::new(self.interpolate(other, 0.5));
        plane.project(other) - plane.project(self)
    }
}

/// Signed change of heading in `-180..180`. Positive is a right turn.
pub fn measure_turn_deg(from_heading_deg: f64, to_heading_deg: f64) -> f64 {
    (to_heading_deg - from_heading_deg + 180.0).rem_euclid(360.0) - 180.0
}

/// A `[lon, lat]` box that contains everything within `margin_m` of the non-empty `points`.
pub fn build_envelope(points: &[Coordinate], margin_m: f64) -> AABB<[f64; 2]> {
    let (mut min, mut max) = (points[0], points[0]);
    for point in points {
        min.lat = min.lat.min(point.lat);
        min.lon = min.lon.min(point.lon);
        max.lat = max.lat.max(point.lat);
        max.lon = max.lon.max(point.lon);
    }
    let lat_margin = margin_m / LocalPlane::new(min).meters_per_lat_degree;
    // A degree of longitude is shortest at the edge nearest to a pole.
    let poleward_lat = (min.lat.abs().max(max.lat.abs()) + lat_margin).min(90.0);
    let poleward_plane = LocalPlane::new(Coordinate {
        lat: poleward_lat,
        ..min
    });
    let lon_margin = margin_m / poleward_plane.meters_per_lon_degree;
    AABB::from_corners(
        [min.lon - lon_margin, min.lat - lat_margin],
        [max.lon + lon_margin, max.lat + lat_margin],
    )
}

#[cfg(test)]
mod tests {
    use geo::{Destination, Geodesic, Point};
    use rstar::Envelope;

    use super::*;

    fn move_along_geodesic(start: Coordinate, heading_deg: f64, distance_m: f64) -> Coordinate {
        let end = Geodesic.destination(Point::new(start.lon, start.lat), heading_deg, distance_m);
        Coordinate {
            lat: end.y(),
            lon: end.x(),
        }
    }

    fn list_starts_and_headings() -> impl Iterator<Item = (Coordinate, f64)> {
        let starts = [25.0, 39.0, 61.0].map(|lat| Coordinate { lat, lon: -105.0 });
        itertools::iproduct!(starts, [1.0, 45.0, 90.0, 200.0, 300.0])
    }

    #[test]
    fn distance_matches_the_geodesic() {
        for (start, heading_deg) in list_starts_and_headings() {
            let end = move_along_geodesic(start, heading_deg, 500_000.0);
            assert!((start.distance_m(end) - 500_000.0).abs() < 1000.0);
        }
    }

    #[test]
    fn heading_matches_the_geodesic() {
        for (start, heading_deg) in list_starts_and_headings() {
            let end = move_along_geodesic(start, heading_deg, 100.0);
            assert!((start.heading_deg(end) - heading_deg).abs() < 0.01);
        }
    }

    #[test]
    fn envelope_contains_points_within_the_margin() {
        for (start, heading_deg) in list_starts_and_headings() {
            let end = move_along_geodesic(start, heading_deg, 399_000.0);
            assert!(build_envelope(&[start], 400_000.0).contains_point(&end.to_index_point()));
        }
    }

    #[test]
    fn turn_across_north_takes_the_smaller_angle() {
        assert_eq!(measure_turn_deg(350.0, 20.0), 30.0);
        assert_eq!(measure_turn_deg(20.0, 350.0), -30.0);
    }
}
