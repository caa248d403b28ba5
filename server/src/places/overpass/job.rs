//! The job that fetches and stores one tile.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;

use super::client::{OverpassError, REQUEST_TIMEOUT, fetch_tile_places};
use crate::events::{ServerEvent, publish_event};
use crate::jobs::{Job, JobError};
use crate::places::tile::TileId;
use crate::places::writes::replace_tile_places;
use crate::state::AppState;

const TILE_MAX_AGE: TimeDelta = TimeDelta::days(7);
const RATE_LIMIT_PAUSE: Duration = Duration::from_secs(30);
const WRITE_TIMEOUT: Duration = Duration::from_secs(30);

pub fn is_tile_fresh(overpass_fetched_at: Option<DateTime<Utc>>) -> bool {
    overpass_fetched_at.is_some_and(|fetched_at| Utc::now() - fetched_at < TILE_MAX_AGE)
}

#[derive(Serialize, Deserialize)]
pub struct FetchTileJob {
    pub tile_id: TileId,
}

impl Job for FetchTileJob {
    const QUEUE: &'static str = "place_tiles";
    /// Overpass asks clients to send one request at a time.
    const CONCURRENCY: usize = 1;
    const TIMEOUT: Duration = REQUEST_TIMEOUT.saturating_add(WRITE_TIMEOUT);

    fn build_idempotency_key(&self) -> String {
        self.tile_id.0.to_string()
    }

    async fn run(self, state: AppState) -> Result<(), JobError> {
        let fetched_at = sqlx::query_scalar!(
            "select overpass_fetched_at from place_tiles where id = $1",
            self.tile_id.0,
        )
        .fetch_optional(&state.pool)
        .await?;
        if let Some(base_url) = &state.config.overpass_url
            && !is_tile_fresh(fetched_at.flatten())
        {
            let places = fetch_tile_places(&state.http_client, base_url, self.tile_id)
                .await
                .map_err(convert_to_job_error)?;
            let mut transaction = state.pool.begin().await?;
            replace_tile_places(&mut transaction, self.tile_id, &places).await?;
            transaction.commit().await?;
        }
        Ok(notify_subscribers(&state.pool, self.tile_id).await?)
    }
}

fn convert_to_job_error(error: OverpassError) -> JobError {
    match error {
        OverpassError::RateLimited => JobError::PauseQueue {
            duration: RATE_LIMIT_PAUSE,
            cause: error.into(),
        },
        OverpassError::Rejected(_) => JobError::Permanent(error.into()),
        OverpassError::Transient(_) => JobError::Transient(error.into()),
    }
}

async fn notify_subscribers(pool: &PgPool, tile_id: TileId) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    let subscribers = sqlx::query!(
        "delete from tile_subscriptions using routes
         where tile_id = $1 and routes.id = route_id
         returning route_id, account_id",
        tile_id.0,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for subscriber in subscribers {
        let event = ServerEvent::StopsChanged {
            route_id: subscriber.route_id,
        };
        publish_event(&mut *transaction, subscriber.account_id, event).await?;
    }
    Ok(transaction.commit().await?)
}
