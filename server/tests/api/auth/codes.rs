use futures_util::future::join_all;
use serde_json::Value;

use super::{EMAIL, build_wrong_code};
use crate::support::{TestApp, assert_error, assert_field_error};

#[tokio::test]
async fn address_with_capitals_and_spaces_is_the_same_account() {
    let app = TestApp::start().await;
    let client = app.create_signed_in_client(EMAIL).await;
    let code = app.request_code(" Pat@Example.com").await;

    let session: Value = app.verify_code("PAT@example.com ", &code).await.json();

    assert_eq!(session["accountId"], client.account_id.to_string());
    assert_eq!(session["email"], EMAIL);
    assert_eq!(app.smtp.list_mails()[1].recipient, EMAIL);
}

#[tokio::test]
async fn code_pasted_with_spaces_is_accepted() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let response = app
        .verify_code(EMAIL, &format!(" {} {}\n", &code[..3], &code[3..]))
        .await;

    response.assert_status_ok();
}

#[tokio::test]
async fn malformed_address_is_a_field_error_and_sends_nothing() {
    let app = TestApp::start().await;

    let response = app.post_code_request("pat@example").await;

    assert_field_error(
        &response,
        "email",
        "Enter an email address like name@example.com.",
    );
    assert!(app.smtp.list_mails().is_empty());
}

#[tokio::test]
async fn incomplete_code_uses_no_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    for _ in 0..5 {
        let response = app.verify_code(EMAIL, &code[..5]).await;
        assert_field_error(&response, "code", "Enter the 6-digit code from the email.");
    }

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn right_code_works_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    for _ in 0..4 {
        assert_error(
            &app.verify_code(EMAIL, build_wrong_code(&code)).await,
            422,
            "wrong_code",
        );
    }

    app.verify_code(EMAIL, &code).await.assert_status_ok();
}

#[tokio::test]
async fn concurrent_requests_to_two_replicas_share_five_attempts() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let code = app.request_code(EMAIL).await;
    let servers = [&app, &replica].into_iter().cycle().take(12);

    let requests = servers.map(|server| {
        server
            .verify_code(EMAIL, build_wrong_code(&code))
            .into_future()
    });
    let responses = join_all(requests).await;

    let compared = responses
        .iter()
        .filter(|response| response.json::<Value>()["code"] == "wrong_code");
    assert_eq!(compared.count(), 5);
    assert_error(&app.verify_code(EMAIL, &code).await, 422, "expired_code");
}

#[tokio::test]
async fn code_works_once_under_concurrent_requests() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let responses = join_all((0..5).map(|_| app.verify_code(EMAIL, &code).into_future())).await;

    let accepted = responses
        .iter()
        .filter(|response| response.status_code().is_success());
    assert_eq!(accepted.count(), 1);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    app.execute_sql("update sign_in_codes set expires_at = expires_at - interval '10 minutes'")
        .await;

    assert_error(&app.verify_code(EMAIL, &code).await, 422, "expired_code");
}

#[tokio::test]
async fn new_code_replaces_the_previous_one() {
    let app = TestApp::start().await;
    let first_code = app.request_code(EMAIL).await;
    let second_code = app.request_code(EMAIL).await;

    let response = app.verify_code(EMAIL, &first_code).await;

    assert_eq!(
        response.status_code().is_success(),
        first_code == second_code
    );
}

#[tokio::test]
async fn code_does_not_work_for_another_address() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    assert_error(
        &app.verify_code("sam@example.com", &code).await,
        422,
        "expired_code",
    );
}

#[tokio::test]
async fn responses_do_not_reveal_whether_an_account_exists() {
    let app = TestApp::start().await;
    app.create_signed_in_client(EMAIL).await;
    let collect_responses = async |email| {
        let before_code = app.verify_code(email, "000000").await.text();
        let code = app.request_code(email).await;
        [
            before_code,
            app.verify_code(email, build_wrong_code(&code)).await.text(),
        ]
    };

    assert_eq!(
        collect_responses(EMAIL).await,
        collect_responses("sam@example.com").await
    );
}

#[tokio::test]
async fn stored_code_is_neither_plain_nor_an_unkeyed_hash() {
    let app = TestApp::start().await;

    let code = app.request_code(EMAIL).await;

    let keyed_codes = format!("sign_in_codes where code_hash not in ('{code}', sha256('{code}'))");
    assert_eq!(app.count_rows(&keyed_codes).await, 1);
}

#[tokio::test]
async fn transient_smtp_failure_is_retried() {
    let app = TestApp::start().await;
    app.smtp.reject_next_recipient("451 Try again later");

    app.post_code_request(EMAIL).await.assert_status_success();

    assert_eq!(app.smtp.list_mails().len(), 1);
}

#[tokio::test]
async fn permanent_smtp_failure_is_a_503() {
    let app = TestApp::start().await;
    app.smtp.reject_next_recipient("550 No such user");

    assert_error(&app.post_code_request(EMAIL).await, 503, "mail_unavailable");
}
