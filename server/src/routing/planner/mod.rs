//! Turns the router's paths into legs that break no mapped restriction.
//!
//! Each layer calls the next: `trip` plans the legs in order, `access` ends a leg on a place's own
//! road, `departure` chooses between driving on and turning around, `surface` keeps unpaved road
//! short, `hazards` bypasses fords and rough roads, and `search` audits each path and requests
//! another until one is legal.

mod access;
mod comparison;
mod departure;
mod exclusions;
mod hazards;
mod search;
mod surface;
mod trip;

use std::time::Duration;

use anyhow::anyhow;

use super::refusal::{Refusal, RefusalCause};
use super::request::{AvoidedRoad, RouteRequest};
use super::valhalla::{Path, Profile, RouterClient, RouterError};
use crate::restrictions::{Hit, RestrictionIndex, RestrictionSummary, Severity};
use crate::rigs::Rig;

/// Covers all router requests of one plan. The app's request timeout is 10 s.
const PLAN_TIMEOUT: Duration = Duration::from_secs(8);

#[derive(Clone, Copy, PartialEq)]
pub enum Goal {
    /// The legs that a driver should take.
    BestLegs,
    /// Proof that legal legs exist. It skips every request that could only improve a legal leg.
    AnyLegalLegs,
}

#[derive(Clone, Copy)]
pub struct Planner<'a> {
    router: &'a RouterClient,
    index: &'a RestrictionIndex,
    rig: &'a Rig,
    avoided_roads: &'a [AvoidedRoad],
    goal: Goal,
    /// The profile of each leg's first request.
    initial_profile: Profile,
}

impl<'a> Planner<'a> {
    pub fn new(
        router: &'a RouterClient,
        index: &'a RestrictionIndex,
        request: &'a RouteRequest,
        goal: Goal,
    ) -> Self {
        Self {
            router,
            index,
            rig: &request.rig,
            avoided_roads: &request.avoided_roads,
            goal,
            initial_profile: match goal {
                Goal::BestLegs => Profile::STRICT,
                Goal::AnyLegalLegs => Profile::STRICT.allow_unpaved(),
            },
        }
    }
}

/// A path that passed the audit.
#[derive(Clone, Debug)]
pub struct PlannedLeg {
    pub path: Path,
    /// The restrictions along the path. None of them is blocking.
    pub hits: Vec<Hit>,
    pub avoided_restrictions: Vec<RestrictionSummary>,
    /// The profile that the path was requested with.
    profile: Profile,
}

impl PlannedLeg {
    fn hazards(&self) -> impl Iterator<Item = &Hit> {
        self.hits
            .iter()
            .filter(|hit| hit.severity == Severity::Avoidable)
    }
}

#[derive(Debug)]
pub enum PlanError<R = Refusal> {
    Refused(R),
    Router(RouterError),
}

impl<R> From<RouterError> for PlanError<R> {
    fn from(error: RouterError) -> Self {
        Self::Router(error)
    }
}

type LegResult = Result<PlannedLeg, PlanError<RefusalCause>>;

async fn apply_timeout<T, E: From<RouterError>>(
    plan: impl Future<Output = Result<T, E>>,
) -> Result<T, E> {
    tokio::time::timeout(PLAN_TIMEOUT, plan)
        .await
        .map_err(|_| RouterError::from(anyhow!("plan timed out: timeout={PLAN_TIMEOUT:?}")))?
}
