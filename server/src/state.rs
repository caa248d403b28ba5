//! State shared by handlers and jobs.

use std::sync::Arc;

use sqlx::PgPool;

use crate::config::Config;
use crate::places::PlaceStore;
use crate::restrictions::RestrictionStore;
use crate::routing::{RouteStore, RouterClient};
use crate::stops::StopCache;

pub type AppState = Arc<AppContext>;

pub struct AppContext {
    pub config: Config,
    pub pool: PgPool,
    /// Client for all outbound requests. Each request sets its own timeout.
    pub http_client: reqwest::Client,
    pub router: RouterClient,
    pub routes: RouteStore,
    pub restrictions: RestrictionStore,
    pub places: PlaceStore,
    pub stops: StopCache,
}

impl AppContext {
    pub fn new(config: Config, pool: PgPool) -> anyhow::Result<Self> {
        let http_client = reqwest::Client::builder().build()?;
        Ok(Self {
            router: RouterClient::new(http_client.clone(), config.router_url.clone()),
            routes: RouteStore::new(pool.clone()),
            restrictions: RestrictionStore::new(pool.clone()),
            places: PlaceStore::new(pool.clone()),
            stops: StopCache::default(),
            config,
            pool,
            http_client,
        })
    }
}
