//! Decides when a stored report answers and when the source is asked.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use chrono::{SubsecRound, TimeDelta, Utc};
use moka::future::Cache;
use sqlx::PgPool;
use tokio::time::timeout;
use url::Url;

use super::client::{WeatherClient, format_point, is_not_found};
use super::report::{Alert, WeatherReport, build_report};
use super::store;
use crate::geometry::Coordinate;
use crate::http::{ApiError, ApiResult};

/// Leaves time to return the last report within the app's 10 s timeout.
const REFRESH_TIMEOUT: Duration = Duration::from_secs(8);
/// Shorter, so that slow alerts do not cost the forecast.
const ALERT_TIMEOUT: Duration = Duration::from_secs(6);
const REPORT_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const UNKNOWN_ALERTS_REPORT_LIFETIME: TimeDelta = TimeDelta::minutes(2);
const COVERED_POINT_LIFETIME: TimeDelta = TimeDelta::days(7);
const UNCOVERED_POINT_LIFETIME: TimeDelta = TimeDelta::days(1);

pub struct WeatherService {
    pool: PgPool,
    client: WeatherClient,
    // These caches have no capacity. They only make concurrent loads of a key share one result.
    cell_loads: Cache<String, Option<String>>,
    report_loads: Cache<String, WeatherReport>,
}

impl WeatherService {
    pub fn new(pool: PgPool, http_client: reqwest::Client, base_url: Url) -> Self {
        Self {
            pool,
            client: WeatherClient::new(http_client, base_url),
            cell_loads: Cache::new(0),
            report_loads: Cache::new(0),
        }
    }

    /// Returns a fresh report or, if the source fails, the last one.
    pub(super) async fn get_report(&self, coordinate: Coordinate) -> ApiResult<WeatherReport> {
        let point = format_point(coordinate);
        let cause = match timeout(REFRESH_TIMEOUT, self.get_fresh_report(&point)).await {
            Ok(Ok(report)) => return report.ok_or_else(build_not_covered_error),
            Ok(Err(error)) => error,
            Err(_) => anyhow!("weather refresh timed out: timeout={REFRESH_TIMEOUT:?}").into(),
        };
        tracing::warn!("weather refresh failed: {cause:#}");
        let last_report = store::find_last_report(&self.pool, &point).await?;
        last_report.ok_or_else(build_unavailable_error)
    }

    /// Returns `None` outside the source's coverage.
    async fn get_fresh_report(
        &self,
        point: &str,
    ) -> Result<Option<WeatherReport>, Arc<anyhow::Error>> {
        let cell_load = self
            .cell_loads
            .try_get_with_by_ref(point, self.load_cell(point));
        let Some(cell) = cell_load.await? else {
            return Ok(None);
        };
        let report_load = self
            .report_loads
            .try_get_with_by_ref(&cell, self.load_report(&cell, point));
        report_load.await.map(Some)
    }

    async fn load_cell(&self, point: &str) -> anyhow::Result<Option<String>> {
        if let Some(stored_point) = store::find_fresh_point(&self.pool, point).await? {
            return Ok(stored_point.cell);
        }
        let cell = self.client.fetch_cell(point).await?;
        let lifetime = match cell {
            Some(_) => COVERED_POINT_LIFETIME,
            None => UNCOVERED_POINT_LIFETIME,
        };
        store::save_point(&self.pool, point, cell.as_deref(), Utc::now() + lifetime).await?;
        Ok(cell)
    }

    /// The alerts at `point` stand for its whole 2.5 km cell.
    async fn load_report(&self, cell: &str, point: &str) -> anyhow::Result<WeatherReport> {
        if let Some(report) = store::find_fresh_report(&self.pool, cell).await? {
            return Ok(report);
        }
        let (forecasts, alerts) =
            tokio::join!(self.client.fetch_forecasts(cell), self.fetch_alerts(point));
        if forecasts.as_ref().is_err_and(is_not_found) {
            // The service has redrawn its grid.
            store::expire_cell(&self.pool, cell).await?;
        }
        let (half_day_forecast, hourly_forecast) = forecasts?;
        let alerts = alerts.inspect_err(|error| tracing::warn!("{error:#}")).ok();

        let now = Utc::now().trunc_subsecs(3);
        let report = build_report(half_day_forecast, hourly_forecast, alerts, now)?;
        let lifetime = if report.are_alerts_known {
            REPORT_LIFETIME
        } else {
            UNKNOWN_ALERTS_REPORT_LIFETIME
        };
        store::save_report(&self.pool, cell, &report, now + lifetime).await?;
        Ok(report)
    }

    async fn fetch_alerts(&self, point: &str) -> anyhow::Result<Vec<Alert>> {
        timeout(ALERT_TIMEOUT, self.client.fetch_alerts(point))
            .await
            .context("weather alert request timed out")?
            .context("weather alert request failed")
    }
}

fn build_not_covered_error() -> ApiError {
    ApiError::not_found("weather_not_covered", "There's no forecast for this area.")
}

fn build_unavailable_error() -> ApiError {
    ApiError::unavailable("weather_unavailable", "Weather isn't available right now.")
}
