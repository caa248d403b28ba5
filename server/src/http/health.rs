//! The readiness check.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct Health {
    /// Version of the server.
    version: &'static str,
}

/// Check that the server is ready and reaches its database.
#[utoipa::path(get, path = "/health", security(()), responses((status = 200, description = "The server is ready.", body = Health)))]
pub async fn check_health(State(state): State<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query("select 1").execute(&state.pool).await?;
    Ok(Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
