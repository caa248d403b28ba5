//! `GET /events`.

use std::time::Duration;

use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{CloseCode, CloseFrame, Message, WebSocket, close_code};
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use tokio::time::{Instant, interval_at, timeout};

use super::bus::Subscription;
use super::{BusMessage, ServerEvent};
use crate::auth::{BEARER_SUBPROTOCOL, Session};
use crate::http::{ApiError, ApiResult};
use crate::state::AppState;

/// Keeps proxies from closing an idle connection, and detects a dead peer.
const PING_INTERVAL: Duration = Duration::from_secs(30);
const SEND_TIMEOUT: Duration = Duration::from_secs(30);
/// Clients send only control frames.
const MAX_INCOMING_BYTES: usize = 1024;
const SESSION_REVOKED_CLOSE_CODE: CloseCode = 4401;

/// Open a WebSocket that carries the account's `ServerEvent` messages.
///
/// The token is sent in the Authorization header, or as the subprotocols `bearer` and the token.
/// The server closes the socket with code 4401 when the session is revoked.
#[utoipa::path(get, path = "/events", responses((status = 101, description = "The WebSocket is open.")))]
pub async fn stream_events(
    State(state): State<AppState>,
    session: Session,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|_| ApiError::malformed_request())?
        .protocols([BEARER_SUBPROTOCOL])
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES);
    // Subscribing before the handshake ends means that a client misses no event once it is open.
    let subscription = state.events.subscribe(session.account_id);
    Ok(upgrade.on_upgrade(async move |socket| {
        if let Err(error) = forward_events(socket, subscription, &session, &state).await {
            tracing::debug!(%error, "WebSocket ended");
        }
    }))
}

async fn forward_events(
    mut socket: WebSocket,
    mut subscription: Subscription,
    session: &Session,
    state: &AppState,
) -> anyhow::Result<()> {
    let mut ping_timer = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    // The session may have been revoked between authentication and subscription.
    let mut may_be_revoked = true;
    let code = loop {
        if std::mem::take(&mut may_be_revoked) && !session.is_active(&state.pool).await? {
            break SESSION_REVOKED_CLOSE_CODE;
        }
        tokio::select! {
            message = subscription.receive_message() => match message {
                BusMessage::Revocation => may_be_revoked = true,
                BusMessage::Event(event) => {
                    // A revocation may be among the lost messages.
                    may_be_revoked = event == ServerEvent::Resync;
                    send_message(&mut socket, serde_json::to_string(&event)?.into()).await?;
                }
            },
            incoming = socket.recv() => {
                if incoming.transpose()?.is_none() {
                    return Ok(());
                }
            }
            _ = ping_timer.tick() => send_message(&mut socket, Message::Ping("".into())).await?,
            () = state.shutdown.cancelled() => break close_code::AWAY,
        }
    };
    let reason = "".into();
    send_message(
        &mut socket,
        Message::Close(Some(CloseFrame { code, reason })),
    )
    .await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> anyhow::Result<()> {
    Ok(timeout(SEND_TIMEOUT, socket.send(message)).await??)
}
