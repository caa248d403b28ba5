//! Builders of test places and indexes.

use itertools::Itertools;

use super::index::{StoredTile, TileSource};
use super::tile::TileId;
use super::{Place, PlaceIndex, parse_place};
use crate::geometry::Coordinate;

/// `tags` is written as `key=value|key=value`.
pub fn split_tags(tags: &str) -> Vec<(&str, &str)> {
    tags.split('|')
        .map(|tag| tag.split_once('=').unwrap())
        .collect()
}

pub fn build_place(id: &str, coordinate: Coordinate, tags: &str) -> Place {
    parse_place(id.parse().unwrap(), coordinate, &split_tags(tags)).unwrap()
}

pub fn build_index(places: Vec<Place>) -> PlaceIndex {
    update_index(&PlaceIndex::default(), places)
}

/// Replaces the tiles that contain `places`.
pub fn update_index(index: &PlaceIndex, places: Vec<Place>) -> PlaceIndex {
    let tiles = places
        .into_iter()
        .into_group_map_by(|place| TileId::containing(place.coordinate()))
        .into_iter()
        .map(|(tile_id, places)| StoredTile {
            tile_id,
            source: TileSource::default(),
            records: index.intern_records(tile_id, places),
        })
        .collect();
    index.apply_updates(index.version + 1, tiles)
}
