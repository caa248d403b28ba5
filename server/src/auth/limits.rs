//! Sign-in limits, counted in PostgreSQL so that they hold across replicas.

use std::time::Duration;

use chrono::Utc;
use lettre::Address;
use sqlx::PgExecutor;

use super::codes::MAX_ATTEMPTS_PER_CODE;
use super::keyed_hash::compute_keyed_hash;
use crate::config::Config;
use crate::http::{ApiError, ApiResult, ClientAddress};

const MAX_CODES_PER_EMAIL_PER_HOUR: i32 = 5;
const MAX_FAILURES_PER_EMAIL_PER_DAY: i32 = 20;
const HOUR: Duration = Duration::from_hours(1);
const DAY: Duration = Duration::from_hours(24);

/// A counter that allows `max_count` events in the `window` that starts with the first one.
pub struct SignInLimit {
    key_hash: Vec<u8>,
    max_count: i32,
    window: Duration,
}

impl SignInLimit {
    pub fn for_codes_by_email(config: &Config, email: &Address) -> Self {
        Self {
            key_hash: compute_keyed_hash(config, &["codes_by_email", email.as_ref()]),
            max_count: MAX_CODES_PER_EMAIL_PER_HOUR,
            window: HOUR,
        }
    }

    pub fn for_codes_by_client(config: &Config, client: ClientAddress) -> Self {
        Self {
            key_hash: compute_keyed_hash(config, &["codes_by_client", &client.to_string()]),
            max_count: config.sign_in_limit_per_hour.into(),
            window: HOUR,
        }
    }

    /// Spans codes, so that requesting new ones does not give unlimited attempts.
    pub fn for_failures_by_email(config: &Config, email: &Address) -> Self {
        Self {
            key_hash: compute_keyed_hash(config, &["failures_by_email", email.as_ref()]),
            max_count: MAX_FAILURES_PER_EMAIL_PER_DAY,
            window: DAY,
        }
    }

    pub fn for_attempts_by_client(config: &Config, client: ClientAddress) -> Self {
        Self {
            key_hash: compute_keyed_hash(config, &["attempts_by_client", &client.to_string()]),
            max_count: i32::from(config.sign_in_limit_per_hour) * MAX_ATTEMPTS_PER_CODE,
            window: HOUR,
        }
    }

    /// Counts one event, and fails with 429 if it exceeds the limit.
    pub async fn count_event(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let counter = sqlx::query!(
            "insert into sign_in_counters as stored (key_hash, count, expires_at)
             values ($1, 1, now() + make_interval(secs => $2))
             on conflict (key_hash) do update set
                 count = case when stored.expires_at > now() then stored.count + 1 else 1 end,
                 expires_at = case when stored.expires_at > now()
                     then stored.expires_at else excluded.expires_at end
             returning count, expires_at",
            self.key_hash,
            self.window.as_secs_f64(),
        )
        .fetch_one(executor)
        .await?;
        if counter.count <= self.max_count {
            return Ok(());
        }
        let retry_after = (counter.expires_at - Utc::now())
            .to_std()
            .unwrap_or_default();
        let message = format!(
            "Too many sign-in attempts. Try again in {}.",
            format_delay(retry_after)
        );
        Err(ApiError::rate_limited(message, retry_after))
    }

    pub async fn refund_event(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "update sign_in_counters set count = count - 1 where key_hash = $1 and count > 0",
            self.key_hash,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn reset_count(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "delete from sign_in_counters where key_hash = $1",
            self.key_hash
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

/// Rounds up, so that a driver who waits this long is not refused again.
fn format_delay(delay: Duration) -> String {
    match delay.as_secs().div_ceil(60) {
        0..=1 => "a minute".to_owned(),
        minutes @ 2..=60 => format!("{minutes} minutes"),
        minutes => format!("{} hours", minutes.div_ceil(60)),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn delay_is_rounded_up() {
        assert_eq!(format_delay(Duration::from_secs(5)), "a minute");
        assert_eq!(format_delay(Duration::from_secs(61)), "2 minutes");
        assert_eq!(format_delay(Duration::from_mins(61)), "2 hours");
    }
}
