//! Finds a route's stops and what is known so far of whether the rig fits each.

use std::sync::Arc;

use anyhow::Context;
use uuid::Uuid;

use super::access_store::{AccessResults, read_access_results};
use super::corridor::{Candidate, Corridor};
use crate::places::{PlaceIndex, StopBlock, find_place_block};
use crate::restrictions::RestrictionIndex;
use crate::rigs::Rig;
use crate::state::AppState;

/// A restriction within a stop's off-route distance plus this margin may be on the way to it.
const ACCESS_CHECK_MARGIN_MI: f64 = 2.0;
/// The margin for roads closed to all traffic, which are too common for a wider one.
const CLOSED_ROAD_MARGIN_MI: f64 = 0.1;

#[derive(PartialEq)]
pub enum Fit {
    Fits,
    Blocked(StopBlock),
    NeedsAccessCheck,
}

/// A snapshot of the data that decides one route's stops.
pub struct StopSearch {
    pub places: Arc<PlaceIndex>,
    pub restrictions: Arc<RestrictionIndex>,
    access_results: AccessResults,
}

impl StopSearch {
    pub async fn load(state: &AppState, route_id: Uuid) -> anyhow::Result<Self> {
        let (places, restrictions, access_results) = tokio::try_join!(
            state.places.load_index(),
            load_restrictions(state),
            read_access_results(&state.pool, route_id),
        )?;
        Ok(Self {
            places,
            restrictions,
            access_results,
        })
    }

    /// Lists the stops of `corridor` in route order.
    pub fn find_stops(
        &self,
        corridor: &Corridor,
        rig: &Rig,
    ) -> impl Iterator<Item = (Candidate, Fit)> {
        corridor
            .find_candidates(&self.places)
            .into_iter()
            .map(|candidate| {
                let fit = self.assess_fit(&candidate, rig);
                (candidate, fit)
            })
    }

    fn assess_fit(&self, candidate: &Candidate, rig: &Rig) -> Fit {
        if let Some(block) = find_place_block(&candidate.place, rig.into()) {
            return Fit::Blocked(block);
        }
        if let Some(result) = self.access_results.get(&candidate.key())
            && result.map_import_id >= self.restrictions.import_id
        {
            return result.block.clone().map_or(Fit::Fits, Fit::Blocked);
        }
        if self.needs_access_check(candidate, rig) {
            Fit::NeedsAccessCheck
        } else {
            Fit::Fits
        }
    }

    fn needs_access_check(&self, Candidate { place, pass }: &Candidate, rig: &Rig) -> bool {
        let center = place.coordinate();
        let restriction_radius_mi = pass.off_route_mi + ACCESS_CHECK_MARGIN_MI;
        let closed_road_radius_mi = pass.off_route_mi + CLOSED_ROAD_MARGIN_MI;
        let restrictions = &self.restrictions;
        restrictions.has_blocking_restriction_within(rig, center, restriction_radius_mi)
            || restrictions.has_closed_road_within(center, closed_road_radius_mi)
    }
}

/// No route is stored before the first import, so a route's restrictions always exist.
pub async fn load_restrictions(state: &AppState) -> anyhow::Result<Arc<RestrictionIndex>> {
    state
        .restrictions
        .load_index()
        .await?
        .context("a route is stored but map_imports is empty")
}
