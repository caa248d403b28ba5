//! Box queries over the places of one tile.

use std::sync::Arc;

use itertools::Itertools;

use super::{Bounds, Place};
use crate::geometry::Coordinate;

/// Places sorted by longitude. A tile holds few enough that scanning a range of them is as fast as
/// an R-tree query, in a fraction of the memory.
pub struct PointSet(Box<[(Coordinate, Arc<Place>)]>);

impl PointSet {
    pub fn new<'a>(places: impl Iterator<Item = &'a Arc<Place>>) -> Self {
        let entries = places.map(|place| (place.coordinate(), place.clone()));
        Self(
            entries
                .sorted_by(|(first, _), (second, _)| first.lon.total_cmp(&second.lon))
                .collect(),
        )
    }

    pub fn list_places(&self) -> impl Iterator<Item = &Arc<Place>> {
        self.0.iter().map(|(_, place)| place)
    }

    pub fn find_places(&self, bounds: Bounds) -> impl Iterator<Item = &Arc<Place>> {
        let ([west, south], [east, north]) = (bounds.lower(), bounds.upper());
        let start_index = self
            .0
            .partition_point(|(coordinate, _)| coordinate.lon < west);
        self.0[start_index..]
            .iter()
            .take_while(move |(coordinate, _)| coordinate.lon <= east)
            .filter(move |(coordinate, _)| (south..=north).contains(&coordinate.lat))
            .map(|(_, place)| place)
    }
}
