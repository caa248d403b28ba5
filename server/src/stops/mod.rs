#[derive(Default)]
pub struct StopCache {}
pub fn build_router() -> utoipa_axum::router::OpenApiRouter<crate::state::AppState> {
    utoipa_axum::router::OpenApiRouter::new()
}
pub fn register_workers(
    monitor: apalis::prelude::Monitor,
    _state: &crate::state::AppState,
) -> apalis::prelude::Monitor {
    monitor
}
