//! Planar geometry in meters around one coordinate.

use std::ops::Sub;

use super::Coordinate;

const EQUATORIAL_RADIUS_M: f64 = 6_378_137.0;
const ECCENTRICITY_SQUARED: f64 = 6.694_379_990_14e-3;

/// An equirectangular projection scaled by the WGS 84 radii of curvature at its origin.
#[derive(Clone, Copy, Debug)]
pub struct LocalPlane {
    origin: Coordinate,
    pub(super) meters_per_lat_degree: f64,
    pub(super) meters_per_lon_degree: f64,
}

impl LocalPlane {
    pub fn new(origin: Coordinate) -> Self {
        let cos_lat = origin.lat.to_radians().cos();
        let curvature = 1.0 / (1.0 - ECCENTRICITY_SQUARED * (1.0 - cos_lat * cos_lat));
        let normal_radius_m = EQUATORIAL_RADIUS_M * curvature.sqrt();
        let meridian_radius_m = normal_radius_m * curvature * (1.0 - ECCENTRICITY_SQUARED);
        let radians_per_degree = 1.0_f64.to_radians();
        Self {
            origin,
            meters_per_lat_degree: meridian_radius_m * radians_per_degree,
            meters_per_lon_degree: normal_radius_m * cos_lat * radians_per_degree,
        }
    }

    #[inline]
    pub fn project(&self, coordinate: Coordinate) -> Vector {
        Vector {
            x: (coordinate.lon - self.origin.lon) * self.meters_per_lon_degree,
            y: (coordinate.lat - self.origin.lat) * self.meters_per_lat_degree,
        }
    }
}

/// Meters east (`x`) and north (`y`).
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Vector {
    pub x: f64,
    pub y: f64,
}

impl Vector {
    pub const ZERO: Self = Self { x: 0.0, y: 0.0 };

    #[inline]
    pub fn dot(self, other: Self) -> f64 {
        self.x * other.x + self.y * other.y
    }

    /// Positive when `other` points to the left of `self`.
    #[inline]
    pub fn cross(self, other: Self) -> f64 {
        self.x * other.y - self.y * other.x
    }

    #[inline]
    pub fn length(self) -> f64 {
        self.dot(self).sqrt()
    }
}

impl Sub for Vector {
    type Output = Self;

    #[inline]
    fn sub(self, other: Self) -> Self {
        Self {
            x: self.x - other.x,
            y: self.y - other.y,
        }
    }
}

/// The point of a segment that is nearest to another point.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct SegmentProjection {
    /// 0 at the segment's start, 1 at its end.
    pub fraction: f64,
    pub distance_m: f64,
    pub is_left: bool,
}

#[inline]
pub fn project_onto_segment(point: Vector, start: Vector, end: Vector) -> SegmentProjection {
    let direction = end - start;
    let offset = point - start;
    let length_squared = direction.dot(direction);
    let fraction = if length_squared > 0.0 {
        (offset.dot(direction) / length_squared).clamp(0.0, 1.0)
    } else {
        0.0
    };
    let nearest = Vector {
        x: direction.x * fraction,
        y: direction.y * fraction,
    };
    SegmentProjection {
        fraction,
        distance_m: (offset - nearest).length(),
        is_left: direction.cross(offset) > 0.0,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const EAST: Vector = Vector { x: 100.0, y: 0.0 };

    #[test]
    fn point_north_of_an_eastbound_segment_is_on_the_left() {
        let projection = project_onto_segment(Vector { x: 25.0, y: 10.0 }, Vector::ZERO, EAST);

        let expected = SegmentProjection {
            fraction: 0.25,
            distance_m: 10.0,
            is_left: true,
        };
        assert_eq!(projection, expected);
    }

    #[test]
    fn point_beyond_a_segment_projects_onto_its_end() {
        let projection = project_onto_segment(Vector { x: 103.0, y: -4.0 }, Vector::ZERO, EAST);

        assert_eq!((projection.fraction, projection.distance_m), (1.0, 5.0));
    }

    #[test]
    fn zero_length_segment_is_a_point() {
        assert_eq!(
            project_onto_segment(Vector::ZERO, EAST, EAST).distance_m,
            100.0
        );
    }
}
