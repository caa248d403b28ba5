use axum_test::TestResponse;

use super::{EMAIL, build_wrong_code};
use crate::support::{TestApp, assert_error};

async fn start_app_with_one_code_per_client(trusted_proxy_count: usize) -> TestApp {
    let builder = TestApp::builder().with_config(move |config| {
        config.sign_in_limit_per_hour = 1;
        config.trusted_proxy_count = trusted_proxy_count;
    });
    builder.start().await
}

async fn post_forwarded_code_request(app: &TestApp, forwarded_for: &str) -> TestResponse {
    app.post_code_request(EMAIL)
        .add_header("x-forwarded-for", forwarded_for)
        .await
}

#[tokio::test]
async fn sixth_code_for_an_address_is_refused_by_any_replica() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.request_code(EMAIL).await;
    }

    let response = app.start_replica().await.post_code_request(EMAIL).await;

    assert_error(&response, 429, "rate_limited");
    assert_eq!(app.smtp.list_mails().len(), 5);
}

#[tokio::test]
async fn limit_lifts_after_its_window() {
    let app = start_app_with_one_code_per_client(0).await;
    app.request_code(EMAIL).await;

    app.execute_sql("update sign_in_counters set expires_at = expires_at - interval '1 hour'")
        .await;

    app.post_code_request(EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn failed_sends_do_not_count_against_the_address() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.smtp.reject_next_recipient("554 Transaction failed");
        app.post_code_request(EMAIL).await.assert_status_failure();
    }

    app.post_code_request(EMAIL).await.assert_status_success();
}

#[tokio::test]
async fn new_codes_do_not_reset_the_failure_count() {
    let app = TestApp::start().await;
    for _ in 0..4 {
        let code = app.request_code(EMAIL).await;
        for _ in 0..5 {
            assert_error(
                &app.verify_code(EMAIL, build_wrong_code(&code)).await,
                422,
                "wrong_code",
            );
        }
    }

    let code = app.request_code(EMAIL).await;

    assert_error(&app.verify_code(EMAIL, &code).await, 429, "rate_limited");
}

#[tokio::test]
async fn client_code_limit_spans_addresses() {
    let app = start_app_with_one_code_per_client(0).await;
    app.request_code(EMAIL).await;

    assert_error(
        &app.post_code_request("sam@example.com").await,
        429,
        "rate_limited",
    );
}

#[tokio::test]
async fn client_attempt_limit_spans_addresses() {
    let app = start_app_with_one_code_per_client(0).await;
    for index in 0..5 {
        let response = app
            .verify_code(&format!("{index}@example.com"), "000000")
            .await;
        assert_error(&response, 422, "expired_code");
    }

    assert_error(&app.verify_code(EMAIL, "000000").await, 429, "rate_limited");
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let app = start_app_with_one_code_per_client(0).await;
    post_forwarded_code_request(&app, "203.0.113.1")
        .await
        .assert_status_success();

    assert_error(
        &post_forwarded_code_request(&app, "203.0.113.2").await,
        429,
        "rate_limited",
    );
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = start_app_with_one_code_per_client(1).await;
    post_forwarded_code_request(&app, "203.0.113.1")
        .await
        .assert_status_success();

    post_forwarded_code_request(&app, "203.0.113.2")
        .await
        .assert_status_success();
    assert_error(
        &post_forwarded_code_request(&app, "203.0.113.1").await,
        429,
        "rate_limited",
    );
}
