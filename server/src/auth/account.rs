//! Account creation, sign-out and deletion.

use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use uuid::Uuid;

use super::session::{Session, revoke_session};
use crate::events::publish_revocation;
use crate::http::ApiResult;
use crate::state::AppState;

/// Also locks the account's row until the transaction ends.
pub async fn find_or_create_account(
    connection: &mut PgConnection,
    email: &str,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "insert into accounts (email) values ($1)
         on conflict (email) do update set email = excluded.email
         returning id",
        email,
    )
    .fetch_one(connection)
    .await
}

/// Foreign keys cascade to everything that the account owns.
pub async fn erase_account(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("delete from accounts where id = $1", account_id)
        .execute(&mut *connection)
        .await?;
    publish_revocation(connection, account_id).await
}

/// Revoke this session. The account's other sessions stay valid.
#[utoipa::path(
    post,
    path = "/auth/sign-out",
    responses((status = 204, description = "The session is revoked."))
)]
pub async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    revoke_session(&state.pool, &session).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Delete the account with its sessions, rigs, trips and routes.
#[utoipa::path(
    delete,
    path = "/account",
    responses((status = 204, description = "The account is deleted."))
)]
pub async fn delete_account(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    erase_account(&mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
