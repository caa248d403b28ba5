//! Bearer tokens. Each request looks its session up in PostgreSQL, so a revocation takes effect on
//! every replica at once.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderMap, header};
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::events::publish_revocation;
use crate::http::{ApiError, ApiResult, RateLimitKey};
use crate::state::AppState;

/// A WebSocket client that cannot set headers offers the subprotocols `bearer` and its token.
pub const BEARER_SUBPROTOCOL: &str = "bearer";

const TOKEN_BYTE_COUNT: usize = 32;
/// Counted from the last use. It is over a year because many rigs leave storage once a year.
pub const SESSION_LIFETIME_DAYS: i32 = 400;
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(SESSION_LIFETIME_DAYS as i64);
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// The authenticated caller. Extracting it also applies the account's rate limit.
#[derive(Clone)]
pub struct Session {
    pub account_id: Uuid,
    token_hash: Vec<u8>,
    expires_at: DateTime<Utc>,
}

impl Session {
    /// Whether the session has neither expired nor been revoked since it was extracted.
    pub async fn is_active(&self, pool: &PgPool) -> sqlx::Result<bool> {
        Ok(find_session(pool, &self.token_hash).await?.is_some())
    }
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        // The router's authentication layer extracts the session before the handler does.
        if let Some(session) = parts.extensions.get::<Self>() {
            return Ok(session.clone());
        }
        let session = find_request_session(&state.pool, &parts.headers)
            .await?
            .ok_or_else(ApiError::unauthorized)?;
        state
            .rate_limiter
            .count_request(RateLimitKey::Account(session.account_id))?;
        renew_session(&state.pool, &session).await?;
        parts.extensions.insert(session.clone());
        Ok(session)
    }
}

/// Returns the token. Only its hash is stored.
pub async fn create_session(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<String> {
    // Hex, since the `/` and `=` of Base64 are invalid in a WebSocket subprotocol.
    let token = hex::encode(rand::random::<[u8; TOKEN_BYTE_COUNT]>());
    sqlx::query!(
        "insert into sessions (token_hash, account_id, expires_at) values ($1, $2, $3)",
        hash_token(&token),
        account_id,
        Utc::now() + SESSION_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(token)
}

pub async fn revoke_session(pool: &PgPool, session: &Session) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "delete from sessions where token_hash = $1",
        session.token_hash
    )
    .execute(&mut *transaction)
    .await?;
    publish_revocation(&mut *transaction, session.account_id).await?;
    transaction.commit().await
}

pub async fn find_request_session(
    pool: &PgPool,
    headers: &HeaderMap,
) -> sqlx::Result<Option<Session>> {
    match read_token(headers) {
        Some(token) => find_session(pool, &hash_token(token)).await,
        None => Ok(None),
    }
}

async fn find_session(pool: &PgPool, token_hash: &[u8]) -> sqlx::Result<Option<Session>> {
    sqlx::query_as!(
        Session,
        "select account_id, token_hash, expires_at from sessions
         where token_hash = $1 and expires_at > now()",
        token_hash,
    )
    .fetch_optional(pool)
    .await
}

async fn renew_session(pool: &PgPool, session: &Session) -> sqlx::Result<()> {
    let expires_at = Utc::now() + SESSION_LIFETIME;
    if expires_at - session.expires_at > RENEWAL_INTERVAL {
        sqlx::query!(
            "update sessions set expires_at = $2 where token_hash = $1",
            session.token_hash,
            expires_at,
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}

fn read_token(headers: &HeaderMap) -> Option<&str> {
    let (value, separator) = match headers.get(header::AUTHORIZATION) {
        Some(value) => (value, ' '),
        None => (headers.get(header::SEC_WEBSOCKET_PROTOCOL)?, ','),
    };
    let (scheme, token) = value.to_str().ok()?.split_once(separator)?;
    scheme
        .eq_ignore_ascii_case(BEARER_SUBPROTOCOL)
        .then(|| token.trim())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}
