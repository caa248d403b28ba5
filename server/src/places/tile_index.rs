//! The search structures of one tile.

use std::sync::Arc;

use itertools::Itertools;

use super::duplicates::ResolvedPlace;
use super::point_set::PointSet;
use super::tile::Bounds;
use super::{Place, PlaceId, StopCategory};

pub(super) struct TileIndex {
    /// Sorted by id.
    places: Box<[ResolvedPlace]>,
    fuel_places: PointSet,
    overnight_places: PointSet,
    /// All normalized names, so that name search can skip the tile with one substring test.
    pub joined_names: String,
}

impl TileIndex {
    pub fn new(mut places: Vec<ResolvedPlace>) -> Self {
        places.sort_by_key(|resolved| resolved.place.summary.id);
        let select_category = |category| {
            PointSet::new(filter_listed(&places).filter(|place| place.is_in_category(category)))
        };
        let joined_names = filter_listed(&places)
            .map(|place| &place.identity.normalized_name)
            .unique()
            .join(" ");
        Self {
            fuel_places: select_category(StopCategory::Fuel),
            overnight_places: select_category(StopCategory::Overnight),
            joined_names,
            places: places.into(),
        }
    }

    pub fn find_places(
        &self,
        bounds: Bounds,
        category: StopCategory,
    ) -> impl Iterator<Item = &Arc<Place>> {
        let places = match category {
            StopCategory::Fuel => &self.fuel_places,
            StopCategory::Overnight => &self.overnight_places,
        };
        places.find_places(bounds)
    }

    pub fn find_place(&self, id: PlaceId) -> Option<&Arc<Place>> {
        let index = self
            .places
            .binary_search_by_key(&id, |resolved| resolved.place.summary.id);
        Some(&self.places[index.ok()?].place)
    }

    pub fn list_places(&self) -> impl Iterator<Item = &Arc<Place>> {
        filter_listed(&self.places)
    }
}

fn filter_listed(places: &[ResolvedPlace]) -> impl Iterator<Item = &Arc<Place>> {
    places
        .iter()
        .filter(|resolved| resolved.is_listed)
        .map(|resolved| &resolved.place)
}
