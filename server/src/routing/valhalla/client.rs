//! Sends requests to Valhalla.

use std::time::Duration;

use anyhow::{Context, anyhow};
use bytes::Bytes;
use reqwest::StatusCode;
use serde::Deserialize;
use serde_json::Value;
use url::Url;

use super::locate::parse_nearby_roads;
use super::request::{build_locate_body, build_route_body};
use super::response::parse_paths;
use super::{Location, NearbyRoad, Path, Profile};
use crate::geometry::Coordinate;
use crate::http::{ApiError, join_url_path};
use crate::rigs::Rig;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);

/// The router is unreachable, too slow, or sent an invalid response.
#[derive(Debug, thiserror::Error)]
#[error("router request failed: {0:#}")]
pub struct RouterError(anyhow::Error);

impl From<anyhow::Error> for RouterError {
    fn from(error: anyhow::Error) -> Self {
        Self(error)
    }
}

impl From<RouterError> for ApiError {
    fn from(error: RouterError) -> Self {
        Self::unavailable(
            "router_unavailable",
            "We can't plan routes right now. Try again in a minute.",
        )
        .with_cause(error)
    }
}

/// The router's valid answer that a request has no path.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum NoPath {
    NoRoadNearby,
    NotFound,
    Unconnected,
    /// The request exceeds the router's limit on distance or on locations.
    OverLimit,
}

#[derive(Deserialize)]
struct ErrorResponse {
    error_code: u32,
}

pub struct RouterClient {
    http_client: reqwest::Client,
    base_url: Url,
}

impl RouterClient {
    pub fn new(http_client: reqwest::Client, base_url: Url) -> Self {
        Self {
            http_client,
            base_url,
        }
    }

    /// One unaudited path for each pair of consecutive `locations`.
    pub(in crate::routing) async fn request_paths(
        &self,
        rig: &Rig,
        profile: Profile,
        locations: &[Location],
        exclusions: &[Location],
    ) -> Result<Result<Vec<Path>, NoPath>, RouterError> {
        let (status, body) = self
            .post_json(
                "route",
                &build_route_body(rig, profile, locations, exclusions),
            )
            .await?;
        if status.is_success() {
            return Ok(Ok(
                parse_paths(&body, locations.len() - 1).context("invalid route response")?
            ));
        }
        match serde_json::from_slice(&body) {
            Ok(ErrorResponse { error_code: 171 }) => Ok(Err(NoPath::NoRoadNearby)),
            Ok(ErrorResponse {
                error_code: 441 | 442,
            }) => Ok(Err(NoPath::NotFound)),
            Ok(ErrorResponse { error_code: 170 }) => Ok(Err(NoPath::Unconnected)),
            Ok(ErrorResponse {
                error_code: 150 | 154,
            }) => Ok(Err(NoPath::OverLimit)),
            Ok(ErrorResponse { error_code }) => Err(anyhow!(
                "route request was rejected: status={status}, error_code={error_code}"
            )
            .into()),
            Err(_) => Err(anyhow!("route request was rejected: status={status}").into()),
        }
    }

    /// For each position, its nearest road and all others within `radius_m`, nearest first.
    pub(in crate::routing) async fn locate_roads(
        &self,
        rig: &Rig,
        positions: &[Coordinate],
        radius_m: u32,
    ) -> Result<Vec<Vec<NearbyRoad>>, RouterError> {
        let (status, body) = self
            .post_json("locate", &build_locate_body(rig, positions, radius_m))
            .await?;
        Ok(parse_nearby_roads(&body, positions)
            .with_context(|| format!("invalid locate response: status={status}"))?)
    }

    async fn post_json(&self, action: &str, body: &Value) -> anyhow::Result<(StatusCode, Bytes)> {
        let request = self.http_client.post(join_url_path(&self.base_url, action));
        let response = request.json(body).timeout(REQUEST_TIMEOUT).send().await?;
        Ok((response.status(), response.bytes().await?))
    }
}
