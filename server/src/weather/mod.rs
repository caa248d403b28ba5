//! `GET /weather/{placeId}`: conditions, forecast and alerts from the National Weather Service.

mod client;
mod periods;
mod report;
mod service;
mod store;

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::http::{ApiError, ApiResult, ValidPath};
use crate::state::AppState;
use report::WeatherReport;
pub use service::WeatherService;
pub use store::purge_weather;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct WeatherSnapshot {
    place_id: String,
    #[serde(flatten)]
    report: WeatherReport,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_weather))
}

/// Get the weather at a place.
///
/// A snapshot is cached for 30 minutes. When the source fails, the last snapshot is returned with
/// its own `fetchedAt`.
#[utoipa::path(
    get,
    path = "/weather/{placeId}",
    params(("placeId" = String, Path)),
    responses((status = 200, description = "The latest snapshot.", body = WeatherSnapshot))
)]
async fn get_weather(
    State(state): State<AppState>,
    ValidPath(place_id): ValidPath<String>,
) -> ApiResult<Json<WeatherSnapshot>> {
    let place = state.places.find_place(&place_id).await?;
    let place = place.ok_or_else(|| {
        ApiError::not_found("place_not_found", "This place is no longer on the map.")
    })?;
    let report = state.weather.get_report(place.coordinate()).await?;
    Ok(Json(WeatherSnapshot { place_id, report }))
}
