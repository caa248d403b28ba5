mod input;
mod limits;
mod openapi;

use std::num::NonZeroU32;

use axum::http::Method;

use crate::support::{TestApp, assert_error, wait_until};

async fn start_app_with_rate_limit(requests_per_minute: u32) -> TestApp {
    let limit = NonZeroU32::new(requests_per_minute).unwrap();
    TestApp::builder()
        .with_config(move |config| config.rate_limit_per_minute = limit)
        .start()
        .await
}

#[tokio::test]
async fn unknown_path_is_a_json_404() {
    let app = TestApp::start().await;

    assert_error(&app.server.get("/unknown").await, 404, "not_found");
}

#[tokio::test]
async fn unsupported_method_is_a_json_405() {
    let app = TestApp::start().await;

    let response = app.server.post("/trips").await;

    assert_error(&response, 405, "method_not_allowed");
    response.assert_contains_header("allow");
}

#[tokio::test]
async fn account_over_its_rate_limit_does_not_affect_another() {
    let app = start_app_with_rate_limit(1).await;
    let client = app.create_signed_in_client("pat@example.com").await;
    let other_client = app.create_guest_client().await;
    client.get("/trips").await.assert_status_ok();

    let response = client.get("/trips").await;

    assert_error(&response, 429, "rate_limited");
    response.assert_contains_header("retry-after");
    other_client.get("/trips").await.assert_status_ok();
}

#[tokio::test]
async fn guest_creation_is_rate_limited_per_client() {
    let app = start_app_with_rate_limit(1).await;
    app.create_guest_client().await;

    assert_error(&app.server.post("/auth/guest").await, 429, "rate_limited");
}

#[tokio::test]
async fn database_outage_is_a_503_and_not_a_401() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    app.database.start_outage().await;

    assert_error(&client.get("/trips").await, 503, "database_unavailable");
    assert_error(
        &app.server.get("/health").await,
        503,
        "database_unavailable",
    );
}

#[tokio::test]
async fn session_works_again_after_a_database_outage() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    app.database.start_outage().await;

    app.database.end_outage().await;

    wait_until("the server is healthy", async || {
        app.server
            .get("/health")
            .await
            .status_code()
            .is_success()
            .then_some(())
    })
    .await;
    client.get("/trips").await.assert_status_ok();
}

#[tokio::test]
async fn cors_allows_only_the_configured_origins() {
    let origins = vec!["https://app.test".parse().unwrap()];
    let app = TestApp::builder()
        .with_config(|config| config.cors_allowed_origin = Some(origins))
        .start()
        .await;

    for (origin, is_allowed) in [("https://app.test", true), ("https://other.test", false)] {
        let response = app
            .server
            .method(Method::OPTIONS, "/trips")
            .add_header("origin", origin)
            .add_header("access-control-request-method", "PUT")
            .await;

        assert_eq!(
            response.contains_header("access-control-allow-origin"),
            is_allowed
        );
    }
}

#[tokio::test]
async fn large_response_is_compressed() {
    let app = TestApp::start().await;

    let response = app
        .server
        .get("/terms")
        .add_header("accept-encoding", "gzip")
        .await;

    response.assert_header("content-encoding", "gzip");
}

#[tokio::test]
async fn static_pages_need_no_token() {
    let app = TestApp::start().await;

    for (path, content_type, text) in [
        ("/terms", "text/html", "Posted signs come first"),
        ("/privacy", "text/html", "What we store"),
        ("/delete-account", "text/html", "Delete my account"),
        ("/delete-account.js", "text/javascript", "auth/verify"),
        ("/pages.css", "text/css", "color-scheme"),
    ] {
        let response = app.server.get(path).await;

        response.assert_header("content-type", content_type);
        response.assert_text_contains(text);
    }
}
