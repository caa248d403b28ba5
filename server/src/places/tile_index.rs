//! The search structures of one tile.

use std::sync::Arc;

use itertools::Itertools;

use super::duplicates::ResolvedPlace;
use super::model::Hookups;
use super::point_set::PointSet;
use super::sphere::SpherePoint;
use super::tile::Bounds;
use super::{Place, PlaceId, StopCategory};

/// What Explore compares, stored contiguously since it scans thousands of entries.
pub(super) struct CampEntry {
    pub position: SpherePoint,
    pub is_free: bool,
    pub has_hookups: bool,
    pub place: Arc<Place>,
}

pub(super) struct TileIndex {
    /// Sorted by id.
    places: Box<[ResolvedPlace]>,
    fuel_places: PointSet,
    overnight_places: PointSet,
    pub camps: Box<[CampEntry]>,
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
            camps: filter_listed(&places)
                .filter(|place| place.summary.kind.is_camping())
                .map(|place| CampEntry {
                    position: place.coordinate().into(),
                    is_free: place.summary.free == Some(true),
                    has_hookups: place.summary.hookups > Hookups::None,
                    place: place.clone(),
                })
                .collect(),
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
