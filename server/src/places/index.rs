//! An immutable in-memory index of all places, partitioned by tile. Successive versions share
//! their unchanged tiles and records.

use std::collections::HashMap;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use rstar::Envelope;

use super::camp_index::CampIndex;
use super::duplicates::{TILE_MARGIN_M, resolve_duplicates};
use super::tile::{Bounds, TileId};
use super::tile_index::TileIndex;
use super::{Place, PlaceId, StopCategory};
use crate::geometry::build_envelope;

/// Where a tile's places came from.
#[derive(Clone, Copy, Default)]
pub(super) struct TileSource {
    pub has_imported_places: bool,
    pub overpass_fetched_at: Option<DateTime<Utc>>,
}

/// A tile as the database stores it.
pub(super) struct StoredTile {
    pub tile_id: TileId,
    pub source: TileSource,
    /// Sorted by id, duplicates included.
    pub records: Box<[Arc<Place>]>,
}

#[derive(Clone, Default)]
pub struct PlaceIndex {
    pub(super) version: i64,
    pub(super) camps: CampIndex,
    stored_tiles: HashMap<TileId, Arc<StoredTile>>,
    tile_indexes: HashMap<TileId, Arc<TileIndex>>,
}

impl PlaceIndex {
    /// Lists the places of `category` in `bounds`, without duplicates.
    pub fn find_places(
        &self,
        bounds: Bounds,
        category: StopCategory,
    ) -> impl Iterator<Item = &Arc<Place>> {
        TileId::intersecting(bounds)
            .filter_map(|tile_id| self.tile_indexes.get(&tile_id))
            .flat_map(move |tile| tile.find_places(bounds, category))
    }

    /// Finds an unlisted duplicate too, since a saved trip may refer to it.
    pub(super) fn find_place(&self, tile_id: TileId, id: PlaceId) -> Option<&Arc<Place>> {
        self.tile_indexes.get(&tile_id)?.find_place(id)
    }

    pub(super) fn list_tile_indexes(&self) -> impl Iterator<Item = &Arc<TileIndex>> {
        self.tile_indexes.values()
    }

    pub(super) fn get_tile_source(&self, tile_id: TileId) -> TileSource {
        self.stored_tiles
            .get(&tile_id)
            .map(|tile| tile.source)
            .unwrap_or_default()
    }

    /// Sorts `places`, and reuses this index's allocation of each unchanged one. A new import of
    /// the country therefore needs little more memory than the old one.
    pub(super) fn intern_records(&self, tile_id: TileId, places: Vec<Place>) -> Box<[Arc<Place>]> {
        let records = self.get_records(tile_id);
        places
            .into_iter()
            .map(|place| {
                match records.binary_search_by_key(&place.summary.id, |record| record.summary.id) {
                    Ok(index) if *records[index] == place => records[index].clone(),
                    _ => Arc::new(place),
                }
            })
            .sorted_by_key(|record| record.summary.id)
            .collect()
    }

    /// Builds the next version. The neighbors of a changed tile are indexed again too, since
    /// duplicates can lie on both sides of a tile border.
    pub(super) fn apply_updates(&self, version: i64, updates: Vec<StoredTile>) -> Self {
        let affected_tile_ids = updates
            .iter()
            .filter(|tile| &*tile.records != self.get_records(tile.tile_id))
            .flat_map(|tile| TileId::intersecting(build_duplicate_search_bounds(tile.tile_id)))
            .unique()
            .collect_vec();
        let mut index = Self {
            version,
            ..self.clone()
        };
        index.stored_tiles.extend(
            updates
                .into_iter()
                .map(|tile| (tile.tile_id, Arc::new(tile))),
        );
        for tile_id in affected_tile_ids {
            if index.get_records(tile_id).is_empty() {
                index.tile_indexes.remove(&tile_id);
            } else {
                let tile_index = index.build_tile_index(tile_id);
                index.tile_indexes.insert(tile_id, Arc::new(tile_index));
            }
        }
        let camps = CampIndex::new(
            index
                .list_tile_indexes()
                .flat_map(|tile| tile.list_places()),
        );
        Self { camps, ..index }
    }

    fn build_tile_index(&self, tile_id: TileId) -> TileIndex {
        let bounds = build_duplicate_search_bounds(tile_id);
        let nearby_records = TileId::intersecting(bounds)
            .flat_map(|tile_id| self.get_records(tile_id))
            .filter(|record| bounds.contains_point(&record.coordinate().to_index_point()));
        let mut places = resolve_duplicates(nearby_records);
        places.retain(|resolved| TileId::containing(resolved.place.coordinate()) == tile_id);
        TileIndex::new(places)
    }

    fn get_records(&self, tile_id: TileId) -> &[Arc<Place>] {
        self.stored_tiles
            .get(&tile_id)
            .map_or(&[], |tile| &tile.records)
    }
}

fn build_duplicate_search_bounds(tile_id: TileId) -> Bounds {
    build_envelope(&tile_id.corners(), TILE_MARGIN_M)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::geometry::testing::build_point;
    use crate::places::testing::{build_index, build_place, update_index};

    fn build_station(id: &str, east_m: f64) -> Place {
        build_place(id, build_point(east_m, 1000.0), "amenity=fuel|name=Shell")
    }

    #[test]
    fn a_tile_update_shares_the_indexes_of_distant_tiles() {
        let station = build_station("node-1", 1000.0);
        let tile_id = TileId::containing(station.coordinate());
        let index = build_index(vec![station]);

        let next_index = update_index(&index, vec![build_station("node-2", 200_000.0)]);

        assert!(Arc::ptr_eq(
            &index.tile_indexes[&tile_id],
            &next_index.tile_indexes[&tile_id]
        ));
    }

    #[test]
    fn a_reloaded_tile_shares_its_unchanged_records() {
        let station = build_station("node-1", 1000.0);
        let tile_id = TileId::containing(station.coordinate());
        let index = build_index(vec![station.clone()]);

        let next_index = update_index(&index, vec![build_station("node-2", 3000.0), station]);

        assert!(Arc::ptr_eq(
            &index.get_records(tile_id)[0],
            &next_index.get_records(tile_id)[0]
        ));
    }
}
