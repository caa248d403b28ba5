pub struct PlaceStore;
impl PlaceStore {
    pub fn new(_pool: sqlx::PgPool) -> Self {
        Self
    }
}
impl PlaceStore {
    pub async fn load_index(&self) -> anyhow::Result<()> {
        Ok(())
    }
}
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}
pub fn register_workers(
    monitor: apalis::prelude::Monitor,
    _state: &crate::state::AppState,
) -> apalis::prelude::Monitor {
    monitor
}
