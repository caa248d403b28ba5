//! Accounts, sessions and sign-in.

mod account;
mod codes;
mod email_address;
mod guest;
mod keyed_hash;
mod limits;
mod mailer;
mod session;
mod sign_in;

use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;
pub use mailer::Mailer;
pub use session::{BEARER_SUBPROTOCOL, SESSION_LIFETIME_DAYS, Session};

/// The endpoints that need no session.
pub fn build_public_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(guest::create_guest))
        .routes(routes!(sign_in::request_code))
        .routes(routes!(sign_in::verify_code))
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(account::sign_out))
        .routes(routes!(account::delete_account))
}

/// Deletes expired codes, counters and sessions, and then the guests that are left without a
/// session, whose data nobody can reach.
pub async fn purge_expired_credentials(pool: &PgPool) -> sqlx::Result<()> {
    let queries = [
        sqlx::query!("delete from sign_in_codes where expires_at <= now()"),
        sqlx::query!("delete from sign_in_counters where expires_at <= now()"),
        sqlx::query!("delete from sessions where expires_at <= now()"),
        sqlx::query!(
            "delete from accounts
             where email is null and not exists (select from sessions where account_id = accounts.id)"
        ),
    ];
    for query in queries {
        query.execute(pool).await?;
    }
    Ok(())
}
