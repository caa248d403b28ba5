//! `GET /places/{placeId}`.

use std::sync::Arc;

use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::hours::describe_opening_hours;
use super::{Place, PlaceSummary, RigSize, StopBlock, find_place_block};
use crate::auth::Session;
use crate::http::{ApiError, ApiResult, ValidPath, ValidQuery};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum PlaceSource {
    Osm,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceDetail {
    #[serde(flatten)]
    summary: PlaceSummary,
    source: PlaceSource,
    #[schema(required, example = "Winslow, AZ")]
    town: Option<String>,
    /// An official class from 1 to 5 stars.
    #[schema(required)]
    rating: Option<f64>,
    /// An http or https address.
    #[schema(required)]
    website: Option<String>,
    /// In plain words, one line per rule: "Mon–Fri: 7:30 AM to 6 PM".
    #[schema(required)]
    hours: Option<Vec<String>>,
    #[schema(required, example = "14 days")]
    max_stay: Option<String>,
    /// The https addresses of images.
    photo_refs: Vec<String>,
    fetched_at: DateTime<Utc>,
    /// The place's own restriction that the given dimensions break.
    #[serde(skip_serializing_if = "Option::is_none")]
    block: Option<StopBlock>,
}

/// Get a place's details, and check a rig against its own restrictions.
#[utoipa::path(
    get,
    path = "/places/{placeId}",
    params(("placeId" = String, Path, example = "node-123"), RigSize),
    responses((status = 200, description = "The place.", body = PlaceDetail)),
)]
pub async fn get_place(
    State(state): State<AppState>,
    _session: Session,
    ValidPath(place_id): ValidPath<String>,
    ValidQuery(rig_size): ValidQuery<RigSize>,
) -> ApiResult<Json<PlaceDetail>> {
    let stored = state
        .places
        .find_stored_place(&place_id)
        .await?
        .ok_or_else(|| {
            ApiError::not_found("place_not_found", "This place is no longer on the map.")
        })?;
    let block = find_place_block(&stored.place, rig_size);
    let Place {
        summary, details, ..
    } = Arc::unwrap_or_clone(stored.place);
    Ok(Json(PlaceDetail {
        block,
        summary,
        source: PlaceSource::Osm,
        town: details.town,
        rating: details.rating,
        website: details.website,
        hours: details.opening_hours.as_deref().map(describe_opening_hours),
        max_stay: details.max_stay,
        photo_refs: details.photo_urls,
        fetched_at: stored.fetched_at,
    }))
}
