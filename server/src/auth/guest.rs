//! Guest accounts, which let a driver plan without signing up.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::session::create_session;
use crate::http::{ApiResult, ClientAddress, RateLimitKey};
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GuestSession {
    token: String,
    account_id: Uuid,
}

/// Create a guest account and its session.
#[utoipa::path(
    post,
    path = "/auth/guest",
    security(()),
    responses((status = 200, description = "The new session.", body = GuestSession))
)]
pub async fn create_guest(
    State(state): State<AppState>,
    client_address: ClientAddress,
) -> ApiResult<Json<GuestSession>> {
    state
        .rate_limiter
        .count_request(RateLimitKey::Client(client_address))?;
    let mut transaction = state.pool.begin().await?;
    let account_id = sqlx::query_scalar!("insert into accounts default values returning id")
        .fetch_one(&mut *transaction)
        .await?;
    let token = create_session(&mut transaction, account_id).await?;
    transaction.commit().await?;
    Ok(Json(GuestSession { token, account_id }))
}
