//! Live updates. A message goes through PostgreSQL's `NOTIFY` to every replica, and from each
//! replica's `EventBus` to the WebSockets of one account.

mod bus;
mod notifications;
mod socket;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::state::AppState;
pub use bus::EventBus;
pub use notifications::{publish_event, publish_revocation, start_listener};

/// A text message of `GET /events`.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum ServerEvent {
    /// The stop lists of the route changed.
    #[serde(rename_all = "camelCase")]
    StopsChanged { route_id: Uuid },
    /// A rig or trip of the account changed.
    AccountChanged,
    /// Events may have been lost: the client refetches everything.
    Resync,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
enum BusMessage {
    Event(ServerEvent),
    /// One or more sessions of the account were revoked.
    Revocation,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(socket::stream_events))
}
