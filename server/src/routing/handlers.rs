//! The route endpoints.

use std::sync::Arc;

use axum::Json;
use axum::extract::{FromRequestParts, State};
use axum::http::request::Parts;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::assembly::build_route;
use super::check::deduplicate_restrictions;
use super::planner::{Goal, PlanError, PlannedLeg, Planner};
use super::request::{RouteRequest, RouteWaypoint};
use super::route::Route;
use super::store::StoredRoute;
use super::valhalla::Location;
use crate::auth::Session;
use crate::http::{ApiError, ApiResult, ValidJson, ValidPath};
use crate::restrictions::{RestrictionIndex, RestrictionSummary};
use crate::state::AppState;
use crate::stops::prefetch_tiles;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(plan_route))
        .routes(routes!(get_route))
        .routes(routes!(list_avoided_restrictions))
}

/// Plan and store a route that breaks no mapped restriction. Responds with 422 where none exists.
#[utoipa::path(post, path = "/route", request_body = RouteRequest, responses((status = 200, body = Route)))]
async fn plan_route(
    State(state): State<AppState>,
    session: Session,
    ValidJson(request): ValidJson<RouteRequest>,
) -> ApiResult<Json<Route>> {
    request.check_spacing()?;
    let (index, legs) = plan_with_current_index(&state, &request).await?;
    let planned = build_route(request, &index, &legs);
    planned.request.check_distance(planned.route.distance_mi)?;
    let stored = state.routes.insert(session.account_id, planned).await?;
    prefetch_tiles(&state, &stored);
    Ok(Json(stored.route.clone()))
}

/// Plans with the cached index while the database confirms that it is current, and again if not.
async fn plan_with_current_index(
    state: &AppState,
    request: &RouteRequest,
) -> ApiResult<(Arc<RestrictionIndex>, Vec<PlannedLeg>)> {
    let cached_index = match state.restrictions.get_cached_index().await {
        Some(index) => index,
        None => require_index(state).await?,
    };
    let (result, index) = tokio::join!(
        plan_legs(state, &cached_index, request),
        require_index(state)
    );
    let index = index?;
    let legs = if index.import_id == cached_index.import_id {
        result?
    } else {
        plan_legs(state, &index, request).await?
    };
    Ok((index, legs))
}

async fn plan_legs(
    state: &AppState,
    index: &RestrictionIndex,
    request: &RouteRequest,
) -> ApiResult<Vec<PlannedLeg>> {
    Planner::new(&state.router, index, request, Goal::BestLegs)
        .plan_trip(&list_locations(request))
        .await
        .map_err(|error| match error {
            PlanError::Refused(refusal) => refusal.into_api_error(request),
            PlanError::Router(error) => error.into(),
        })
}

/// The caller's route with the id in the URL path.
struct OwnedRoute(Arc<StoredRoute>);

impl FromRequestParts<AppState> for OwnedRoute {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let session = Session::from_request_parts(parts, state).await?;
        let ValidPath(route_id) = ValidPath::<Uuid>::from_request_parts(parts, state).await?;
        let stored = state.routes.find_owned(session.account_id, route_id);
        Ok(Self(stored.await?))
    }
}

/// Get a stored route of this account.
#[utoipa::path(
    get,
    path = "/routes/{routeId}",
    params(("routeId" = Uuid, Path)),
    responses((status = 200, body = Route))
)]
async fn get_route(OwnedRoute(stored): OwnedRoute) -> Json<Route> {
    Json(stored.route.clone())
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AvoidedRestrictionList {
    avoided_restrictions: Vec<RestrictionSummary>,
}

/// List the restrictions that the rig would break on a car's route between the same waypoints,
/// together with the route's `check.avoidedRestrictions`.
#[utoipa::path(
    get,
    path = "/routes/{routeId}/avoided-restrictions",
    params(("routeId" = Uuid, Path)),
    responses((status = 200, body = AvoidedRestrictionList))
)]
async fn list_avoided_restrictions(
    State(state): State<AppState>,
    OwnedRoute(stored): OwnedRoute,
) -> ApiResult<Json<AvoidedRestrictionList>> {
    let index = require_index(&state).await?;
    let planner = Planner::new(&state.router, &index, &stored.request, Goal::BestLegs);
    let broken_restrictions = planner
        .list_broken_restrictions(&list_locations(&stored.request))
        .await?;
    let audited_restrictions = stored.route.check.avoided_restrictions.iter().cloned();
    let avoided_restrictions =
        deduplicate_restrictions(broken_restrictions.into_iter().chain(audited_restrictions));
    Ok(Json(AvoidedRestrictionList {
        avoided_restrictions,
    }))
}

fn list_locations(request: &RouteRequest) -> Vec<Location> {
    request
        .waypoints
        .iter()
        .map(RouteWaypoint::to_location)
        .collect()
}

/// Without an import nothing can be audited, so nothing is planned.
async fn require_index(state: &AppState) -> ApiResult<Arc<RestrictionIndex>> {
    state.restrictions.load_index().await?.ok_or_else(|| {
        ApiError::unavailable(
            "map_not_imported",
            "We can't check routes against road limits yet. Try again later.",
        )
        .with_cause("no completed map import: run `pullthru-server import-osm FILE`")
    })
}
