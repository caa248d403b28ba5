pub struct RouterClient;
impl RouterClient {
    pub fn new(_http_client: reqwest::Client, _base_url: url::Url) -> Self {
        Self
    }
}
pub struct RouteStore;
impl RouteStore {
    pub fn new(_pool: sqlx::PgPool) -> Self {
        Self
    }
}
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}
