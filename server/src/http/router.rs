//! Endpoint registration, middleware and the HTTP server.

use std::net::SocketAddr;
use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, Method, StatusCode, header};
use axum::middleware::from_extractor_with_state;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tower_http::CompressionLevel;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::SizeAbove;
use tower_http::cors::CorsLayer;
use tower_http::trace::TraceLayer;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::extract::build_unknown_path_error;
use super::{ApiError, health, openapi, pages};
use crate::auth::Session;
use crate::state::AppState;
use crate::{auth, events, geocoding, places, rigs, routing, stops, trips, weather};

const MAX_BODY_BYTES: usize = 2 * 1024 * 1024;
const CORS_PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(2);

fn build_public_endpoints() -> OpenApiRouter<AppState> {
    auth::build_public_router().routes(routes!(health::check_health))
}

fn build_authenticated_endpoints() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(auth::build_router())
        .merge(events::build_router())
        .merge(geocoding::build_router())
        .merge(places::build_router())
        .merge(rigs::build_router())
        .merge(routing::build_router())
        .merge(stops::build_router())
        .merge(trips::build_router())
        .merge(weather::build_router())
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let endpoints = build_authenticated_endpoints().merge(build_public_endpoints());
    openapi::complete_document(endpoints.into_openapi())
}

pub fn build_app(state: &AppState) -> Router {
    let endpoints = build_authenticated_endpoints()
        .route_layer(from_extractor_with_state::<Session, _>(state.clone()))
        .merge(build_public_endpoints());
    let app = Router::from(endpoints)
        .merge(pages::build_router())
        .fallback(async || build_unknown_path_error())
        .method_not_allowed_fallback(reject_method)
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(build_compression_layer())
        // `ApiError` logs failures, with their cause.
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(build_request_span)
                .on_failure(()),
        )
        .with_state(state.clone());
    match &state.config.cors_allowed_origin {
        Some(origins) => app.layer(build_cors_layer(origins.clone())),
        None => app,
    }
}

/// Serves until `state.shutdown` is cancelled and the requests in flight have finished.
pub async fn serve_api(listener: TcpListener, state: &AppState) -> anyhow::Result<()> {
    // Nagle's algorithm would delay the last chunk of a compressed response by about 40 ms.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    let service = build_app(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    Ok(())
}

async fn reject_method() -> ApiError {
    let message = "That request isn't supported. Update the app and try again.";
    ApiError::new(
        StatusCode::METHOD_NOT_ALLOWED,
        "method_not_allowed",
        message,
    )
}

/// Records the route template, not the URI, which has the user's searches and position.
fn build_request_span(request: &Request) -> tracing::Span {
    let route = request.extensions().get().map(MatchedPath::as_str);
    tracing::info_span!("request", method = %request.method(), route)
}

/// The default level takes longer than a corridor search, and a body under 1 KB fits one packet.
fn build_compression_layer() -> CompressionLayer<SizeAbove> {
    CompressionLayer::new()
        .quality(CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(1024))
}

fn build_cors_layer(origins: Vec<HeaderValue>) -> CorsLayer {
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods([Method::GET, Method::POST, Method::PUT, Method::DELETE])
        .allow_headers([header::AUTHORIZATION, header::CONTENT_TYPE])
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_PREFLIGHT_MAX_AGE)
}
