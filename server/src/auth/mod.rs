//! Accounts, sessions and sign-in.

mod guest;
mod session;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;
pub use session::{BEARER_SUBPROTOCOL, Session};

/// The endpoints that need no session.
pub fn build_public_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(guest::create_guest))
}
