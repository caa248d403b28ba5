//! Requests to the National Weather Service API.

use std::time::Duration;

use reqwest::{StatusCode, header};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use tokio::sync::{Mutex, Semaphore};
use tokio::time::{Instant, sleep_until};
use url::Url;

use super::periods::Forecast;
use super::report::Alert;
use crate::geometry::Coordinate;
use crate::http::join_url_path;

const MAX_CONCURRENT_REQUEST_COUNT: usize = 4;
/// The service's rate limit is unpublished, and lifts after a few seconds.
const RATE_LIMIT_PAUSE: Duration = Duration::from_secs(5);

#[derive(Deserialize)]
struct Feature<T> {
    properties: T,
}

#[derive(Deserialize)]
struct AlertCollection {
    features: Vec<Feature<Alert>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct GridPoint {
    grid_id: Option<String>,
    grid_x: Option<u32>,
    grid_y: Option<u32>,
}

impl GridPoint {
    fn into_cell(self) -> Option<String> {
        Some(format!(
            "{}/{},{}",
            self.grid_id?, self.grid_x?, self.grid_y?
        ))
    }
}

/// The service redirects a point that has more than four decimals.
pub fn format_point(coordinate: Coordinate) -> String {
    let round_degrees = |degrees: f64| (degrees * 1e4).round() / 1e4;
    format!(
        "{},{}",
        round_degrees(coordinate.lat),
        round_degrees(coordinate.lon)
    )
}

pub fn is_not_found(error: &reqwest::Error) -> bool {
    error.status() == Some(StatusCode::NOT_FOUND)
}

/// Sets no timeout, since a request also waits for its turn: callers limit the total time.
pub struct WeatherClient {
    http_client: reqwest::Client,
    base_url: Url,
    request_permits: Semaphore,
    paused_until: Mutex<Instant>,
}

impl WeatherClient {
    pub fn new(http_client: reqwest::Client, base_url: Url) -> Self {
        Self {
            http_client,
            base_url,
            request_permits: Semaphore::new(MAX_CONCURRENT_REQUEST_COUNT),
            paused_until: Mutex::new(Instant::now()),
        }
    }

    /// Returns the forecast cell as `office/x,y`, or `None` outside the service's coverage.
    pub async fn fetch_cell(&self, point: &str) -> reqwest::Result<Option<String>> {
        match self
            .fetch_json::<Feature<GridPoint>>(&format!("points/{point}"), &[])
            .await
        {
            Ok(feature) => Ok(feature.properties.into_cell()),
            Err(error) if is_not_found(&error) => Ok(None),
            Err(error) => Err(error),
        }
    }

    /// Returns the half-day and the hourly forecast.
    pub async fn fetch_forecasts(&self, cell: &str) -> reqwest::Result<(Forecast, Forecast)> {
        tokio::try_join!(
            self.fetch_forecast(format!("gridpoints/{cell}/forecast")),
            self.fetch_forecast(format!("gridpoints/{cell}/forecast/hourly")),
        )
    }

    pub async fn fetch_alerts(&self, point: &str) -> reqwest::Result<Vec<Alert>> {
        let query = [("point", point), ("status", "actual")];
        let AlertCollection { features } = self.fetch_json("alerts/active", &query).await?;
        Ok(features.into_iter().map(|alert| alert.properties).collect())
    }

    async fn fetch_forecast(&self, path: String) -> reqwest::Result<Forecast> {
        let Feature { properties } = self.fetch_json(&path, &[]).await?;
        Ok(properties)
    }

    /// Retries a 5xx once, since the service returns them intermittently.
    async fn fetch_json<T: DeserializeOwned>(
        &self,
        path: &str,
        query: &[(&str, &str)],
    ) -> reqwest::Result<T> {
        let _permit = self.request_permits.acquire().await;
        match self.send_request(path, query).await {
            Err(error)
                if error
                    .status()
                    .is_some_and(|status| status.is_server_error()) =>
            {
                self.send_request(path, query).await
            }
            result => result,
        }
    }

    async fn send_request<T: DeserializeOwned>(
        &self,
        path: &str,
        query: &[(&str, &str)],
    ) -> reqwest::Result<T> {
        let paused_until = *self.paused_until.lock().await;
        sleep_until(paused_until).await;
        let response = self
            .http_client
            .get(join_url_path(&self.base_url, path))
            .query(query)
            .header(header::ACCEPT, "application/geo+json")
            .send()
            .await?;
        if let StatusCode::FORBIDDEN | StatusCode::TOO_MANY_REQUESTS = response.status() {
            *self.paused_until.lock().await = Instant::now() + RATE_LIMIT_PAUSE;
        }
        response.error_for_status()?.json().await
    }
}
