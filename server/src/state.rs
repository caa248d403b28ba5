//! State shared by handlers and jobs.

use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::auth::Mailer;
use crate::config::Config;
use crate::events::EventBus;
use crate::http::{RateLimiter, build_http_client};
use crate::places::PlaceStore;
use crate::restrictions::RestrictionStore;
use crate::routing::{RouteStore, RouterClient};
use crate::stops::StopCache;
use crate::weather::WeatherService;

pub type AppState = Arc<AppContext>;

pub struct AppContext {
    pub config: Config,
    pub pool: PgPool,
    /// Client for all outbound requests. Each request sets its own timeout.
    pub http_client: reqwest::Client,
    /// Cancelled when the process starts to shut down.
    pub shutdown: CancellationToken,
    pub rate_limiter: RateLimiter,
    pub events: EventBus,
    pub router: RouterClient,
    pub routes: RouteStore,
    pub restrictions: RestrictionStore,
    pub places: PlaceStore,
    pub stops: StopCache,
    pub weather: WeatherService,
    pub mailer: Mailer,
}

impl AppContext {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let http_client = build_http_client(&config)?;
        Ok(Self {
            shutdown: CancellationToken::new(),
            rate_limiter: RateLimiter::new(config.rate_limit_per_minute),
            events: EventBus::default(),
            router: RouterClient::new(http_client.clone(), config.router_url.clone()),
            routes: RouteStore::new(pool.clone()),
            restrictions: RestrictionStore::new(pool.clone()),
            places: PlaceStore::new(pool.clone()),
            stops: StopCache::default(),
            weather: WeatherService::new(
                pool.clone(),
                http_client.clone(),
                config.weather_url.clone(),
            ),
            mailer: Mailer::new(&config)?,
            config,
            pool,
            http_client,
        })
    }
}
