//! The 0.5° grid by which places are fetched, stored and indexed.

use rstar::AABB;
use serde::{Deserialize, Serialize};

use crate::geometry::Coordinate;

const TILE_SIZE_DEG: f64 = 0.5;
const ROW_COUNT: i32 = 360;
const COLUMN_COUNT: i32 = 720;

/// A box of `[lon, lat]` points.
pub type Bounds = AABB<[f64; 2]>;

/// Row-major index of a tile, from 90° S, 180° W.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct TileId(pub i32);

impl TileId {
    pub fn containing(coordinate: Coordinate) -> Self {
        let (row, column) = find_cell(coordinate.to_index_point());
        Self::from_cell(row, column)
    }

    pub fn intersecting(bounds: Bounds) -> impl Iterator<Item = Self> {
        let (first_row, first_column) = find_cell(bounds.lower());
        let (last_row, last_column) = find_cell(bounds.upper());
        (first_row..=last_row).flat_map(move |row| {
            (first_column..=last_column).map(move |column| Self::from_cell(row, column))
        })
    }

    /// The southwest and northeast corners.
    pub fn corners(self) -> [Coordinate; 2] {
        [0, 1].map(|offset| Coordinate {
            lat: f64::from(self.0 / COLUMN_COUNT + offset) * TILE_SIZE_DEG - 90.0,
            lon: f64::from(self.0 % COLUMN_COUNT + offset) * TILE_SIZE_DEG - 180.0,
        })
    }

    pub fn center(self) -> Coordinate {
        let [southwest, northeast] = self.corners();
        southwest.interpolate(northeast, 0.5)
    }

    fn from_cell(row: i32, column: i32) -> Self {
        Self(row * COLUMN_COUNT + column)
    }
}

fn find_cell([lon, lat]: [f64; 2]) -> (i32, i32) {
    let row = ((lat + 90.0) / TILE_SIZE_DEG) as i32;
    let column = ((lon + 180.0) / TILE_SIZE_DEG) as i32;
    (
        row.clamp(0, ROW_COUNT - 1),
        column.clamp(0, COLUMN_COUNT - 1),
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn corners_enclose_the_coordinate() {
        let tile_id = TileId::containing(Coordinate {
            lat: 35.2,
            lon: -111.65,
        });

        assert_eq!(
            tile_id.corners().map(Coordinate::to_index_point),
            [[-112.0, 35.0], [-111.5, 35.5]]
        );
    }

    #[test]
    fn bounds_around_a_corner_intersect_four_tiles() {
        let bounds = Bounds::from_corners([-112.01, 34.99], [-111.99, 35.01]);

        assert_eq!(TileId::intersecting(bounds).count(), 4);
    }

    #[test]
    fn bounds_beyond_the_pole_are_clamped_to_the_grid() {
        let bounds = Bounds::from_corners([-1e18, 89.9], [1e18, 95.0]);

        assert_eq!(TileId::intersecting(bounds).count(), COLUMN_COUNT as usize);
    }
}
