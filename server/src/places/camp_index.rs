//! The campgrounds and RV parks that Explore searches.

use std::sync::Arc;

use itertools::Itertools;

use super::model::Hookups;
use super::sphere::SpherePoint;
use super::{Bounds, Place};

/// What Explore compares, so that a search reads only the places of its page.
pub struct CampEntry {
    pub position: SpherePoint,
    pub is_free: bool,
    pub has_hookups: bool,
    pub place: Arc<Place>,
}

/// One array, sorted by latitude. A search spans hundreds of tiles, and scanning a band of the array
/// is faster than a cache miss on each tile.
#[derive(Clone, Default)]
pub struct CampIndex(Arc<[CampEntry]>);

impl CampIndex {
    pub fn new<'a>(places: impl Iterator<Item = &'a Arc<Place>>) -> Self {
        let entries = places
            .filter(|place| place.summary.kind.is_camping())
            .map(|place| (place.summary.lat, place))
            .sorted_by(|(lat, _), (other_lat, _)| lat.total_cmp(other_lat))
            .map(|(_, place)| CampEntry {
                position: place.coordinate().into(),
                is_free: place.summary.free == Some(true),
                has_hookups: place.summary.hookups > Hookups::None,
                place: place.clone(),
            });
        Self(entries.collect())
    }

    /// Returns the camps between the latitudes of `bounds`, at any longitude.
    pub fn find_latitude_band(&self, bounds: Bounds) -> &[CampEntry] {
        let [start_index, end_index] = [bounds.lower(), bounds.upper()]
            .map(|[_, lat]| self.0.partition_point(|camp| camp.place.summary.lat < lat));
        &self.0[start_index..end_index]
    }
}
