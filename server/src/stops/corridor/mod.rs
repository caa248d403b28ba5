//! The strip around a route in which stops are searched.

#[cfg(test)]
mod tests;

use std::ops::Range;
use std::sync::Arc;

use itertools::Itertools;
use rstar::Envelope;

use super::passes::{Pass, find_passes};
use crate::geometry::{Coordinate, RouteLine, build_envelope};
use crate::places::{Bounds, Place, PlaceId, PlaceIndex, StopCategory};
use crate::routing::DetourStop;
use crate::units::METERS_PER_MILE;

const FUEL_RADIUS_MI: f64 = 1.0;
const OVERNIGHT_RADIUS_MI: f64 = 5.0;
/// Shorter sections need more index queries, and longer ones more distance computations.
const SECTION_LENGTH_MI: f64 = 2.0;
const CENTIMILES_PER_MILE: f64 = 100.0;

/// A place at one pass of the route.
#[derive(Clone)]
pub struct Candidate {
    pub place: Arc<Place>,
    pub pass: Pass,
}

/// Identifies a candidate within its route.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct CandidateKey {
    pub route_centimile: i32,
    pub place_id: PlaceId,
}

impl Candidate {
    pub fn key(&self) -> CandidateKey {
        CandidateKey {
            route_centimile: (self.pass.route_mile * CENTIMILES_PER_MILE).round() as i32,
            place_id: self.place.summary.id,
        }
    }

    pub fn to_detour_stop(&self) -> DetourStop {
        DetourStop {
            position: self.place.coordinate(),
            route_mile: self.pass.route_mile,
        }
    }

    /// The route mile as the API reports it.
    pub fn round_route_mile(&self) -> f64 {
        f64::from(self.key().route_centimile) / CENTIMILES_PER_MILE
    }
}

/// A route cut into sections of equal length, each with a box that reaches the corridor's edge.
pub struct Corridor<'a> {
    line: &'a RouteLine,
    category: StopCategory,
    section_bounds: Vec<Bounds>,
    /// The segments that each section covers, wholly or in part.
    section_segments: Vec<Range<usize>>,
}

impl<'a> Corridor<'a> {
    pub fn new(line: &'a RouteLine, category: StopCategory) -> Self {
        let radius_m = get_radius_mi(category) * METERS_PER_MILE;
        let section_count = (line.length_mi() / SECTION_LENGTH_MI).ceil() as u32;
        let (section_bounds, section_segments) = (0..=section_count)
            .map(|index| f64::from(index) * SECTION_LENGTH_MI)
            .map(|mile| (line.segment_at(mile), line.point_at(mile)))
            .tuple_windows()
            .map(|((first_index, start), (last_index, end))| {
                let points = [
                    &[start, end],
                    &line.points()[first_index + 1..last_index + 1],
                ]
                .concat();
                (
                    build_envelope(&points, radius_m),
                    first_index..last_index + 1,
                )
            })
            .unzip();
        Self {
            line,
            category,
            section_bounds,
            section_segments,
        }
    }

    /// Boxes that together cover the corridor, in route order.
    pub fn section_bounds(&self) -> &[Bounds] {
        &self.section_bounds
    }

    /// Returns each place of the corridor's category at each of its passes, in route order.
    pub fn find_candidates(&self, index: &PlaceIndex) -> Vec<Candidate> {
        let mut hits = Vec::new();
        for (section_index, &bounds) in self.section_bounds.iter().enumerate() {
            hits.extend(
                index
                    .find_places(bounds, self.category)
                    .map(|place| (place, section_index)),
            );
        }
        // Addresses group the hits by place without reading any place.
        hits.sort_unstable_by_key(|&(place, section_index)| (Arc::as_ptr(place), section_index));

        let mut candidates = Vec::new();
        for place_hits in hits.chunk_by(|(place, _), (other, _)| Arc::ptr_eq(place, other)) {
            let (place, _) = place_hits[0];
            let section_indexes = place_hits.iter().map(|&(_, section_index)| section_index);
            let passes = self.find_section_passes(section_indexes, place.coordinate());
            candidates.extend(passes.into_iter().map(|pass| Candidate {
                place: place.clone(),
                pass,
            }));
        }
        candidates.sort_by_cached_key(Candidate::key);
        candidates
    }

    /// Returns the same passes of `place` as `find_candidates` does.
    pub fn find_place_passes(&self, place: &Place) -> Vec<Pass> {
        if !place.is_in_category(self.category) {
            return Vec::new();
        }
        let point = place.coordinate().to_index_point();
        let section_indexes = self
            .section_bounds
            .iter()
            .positions(|bounds| bounds.contains_point(&point));
        self.find_section_passes(section_indexes, place.coordinate())
    }

    fn find_section_passes(
        &self,
        section_indexes: impl Iterator<Item = usize>,
        target: Coordinate,
    ) -> Vec<Pass> {
        let segment_ranges = section_indexes.map(|index| self.section_segments[index].clone());
        find_passes(
            self.line,
            segment_ranges,
            target,
            get_radius_mi(self.category),
        )
    }
}

fn get_radius_mi(category: StopCategory) -> f64 {
    match category {
        StopCategory::Fuel => FUEL_RADIUS_MI,
        StopCategory::Overnight => OVERNIGHT_RADIUS_MI,
    }
}
