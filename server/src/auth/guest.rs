//! Guest accounts, which let a driver plan without signing up.

use axum::Json;
use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::account::erase_account;
use super::session::create_session;
use crate::http::{ApiResult, ClientAddress, RateLimitKey};
use crate::state::AppState;
use crate::sync;
use crate::trips::Trip;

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

/// Moves everything that `guest_id` owns to `account_id`, and deletes the guest. Does nothing if
/// `guest_id` is not a guest, or no longer exists.
pub async fn merge_guest(
    connection: &mut PgConnection,
    guest_id: Uuid,
    account_id: Uuid,
) -> ApiResult<()> {
    // This lock waits for the guest's writes in flight, and blocks later ones.
    let guest = sqlx::query!(
        "select id from accounts where id = $1 and email is null for update",
        guest_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    if guest.is_none() {
        return Ok(());
    }
    sync::merge_guest_records(connection, guest_id, account_id).await?;
    // Rigs are not counted here: a driver cannot delete one, and so could never sign in.
    sync::check_record_count::<Trip>(connection, account_id).await?;
    sqlx::query!(
        "update routes set account_id = $2 where account_id = $1",
        guest_id,
        account_id
    )
    .execute(&mut *connection)
    .await?;
    Ok(erase_account(connection, guest_id).await?)
}
