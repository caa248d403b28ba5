//! Transport of messages between replicas, through `LISTEN` and `NOTIFY`.

use std::time::Duration;

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::postgres::{PgListener, PgNotification};
use sqlx::types::Json;
use sqlx::{Executor, PgExecutor, PgPool};
use tokio::time::timeout;
use uuid::Uuid;

use super::{BusMessage, ServerEvent};
use crate::state::AppState;

const CHANNEL_NAME: &str = "pullthru_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PING_INTERVAL: Duration = Duration::from_secs(10);
const PING_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Serialize, Deserialize)]
struct Payload {
    account_id: Uuid,
    message: BusMessage,
}

/// Sends `event` to the account's WebSockets. Inside a transaction, it is sent on commit.
pub async fn publish_event(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    event: ServerEvent,
) -> sqlx::Result<()> {
    publish_message(executor, account_id, BusMessage::Event(event)).await
}

/// Closes those of the account's WebSockets whose session no longer exists.
pub async fn publish_revocation(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
) -> sqlx::Result<()> {
    publish_message(executor, account_id, BusMessage::Revocation).await
}

async fn publish_message(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    message: BusMessage,
) -> sqlx::Result<()> {
    let payload = Json(Payload {
        account_id,
        message,
    });
    sqlx::query!(
        "select pg_notify($1, $2::jsonb::text)",
        CHANNEL_NAME,
        payload as _
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Starts forwarding notifications to `state.events` until shutdown. Returns once it listens.
pub async fn start_listener(state: &AppState) -> sqlx::Result<()> {
    let listener = connect_listener(&state.pool).await?;
    let forwarding = forward_notifications(listener, state.clone());
    tokio::spawn(state.shutdown.clone().run_until_cancelled_owned(forwarding));
    Ok(())
}

async fn forward_notifications(mut listener: PgListener, state: AppState) {
    loop {
        match receive_notification(&mut listener).await {
            Ok(notification) => match serde_json::from_str::<Payload>(notification.payload()) {
                Ok(payload) => state
                    .events
                    .send_to_account(payload.account_id, payload.message),
                Err(error) => tracing::warn!(%error, "ignoring an unknown notification payload"),
            },
            Err(error) => {
                tracing::warn!("event listener lost its database connection: {error:#}");
                listener = reconnect_listener(&state.pool).await;
                // Notifications sent while disconnected are lost.
                state
                    .events
                    .send_to_all_accounts(BusMessage::Event(ServerEvent::Resync));
            }
        }
    }
}

/// Pings an idle connection. SQLx sets no TCP keepalive, so a listener would otherwise wait forever
/// on a connection that a failover or a firewall has dropped without a reset.
async fn receive_notification(listener: &mut PgListener) -> anyhow::Result<PgNotification> {
    loop {
        if let Ok(result) = timeout(PING_INTERVAL, listener.try_recv()).await {
            return result?.context("connection closed");
        }
        timeout(PING_TIMEOUT, listener.execute("select 1"))
            .await
            .with_context(|| format!("ping timed out: timeout={PING_TIMEOUT:?}"))??;
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        // Waiting first keeps an unstable connection from making clients refetch in a loop.
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "event listener cannot reconnect"),
        }
    }
}
