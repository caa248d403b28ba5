use serde_json::json;

use super::EMAIL;
use crate::support::{
    DatabaseFixture, TestApp, assert_error, build_trip, receive_close_code, receive_event,
};

const SESSION_REVOKED_CLOSE_CODE: u16 = 4401;

#[tokio::test]
async fn token_is_stored_as_its_hash() {
    let app = TestApp::start().await;

    let token = app.create_guest_client().await.token;

    assert_eq!(
        app.count_rows(&format!("sessions where token_hash = sha256('{token}')"))
            .await,
        1
    );
}

#[tokio::test]
async fn expired_session_is_a_401() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    app.execute_sql("update sessions set expires_at = now()")
        .await;

    assert_error(&client.get("/trips").await, 401, "unauthorized");
}

#[tokio::test]
async fn request_renews_its_session() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    app.execute_sql("update sessions set expires_at = now() + interval '1 day'")
        .await;

    client.get("/trips").await.assert_status_ok();

    assert_eq!(
        app.count_rows("sessions where expires_at > now() + interval '399 days'")
            .await,
        1
    );
}

#[tokio::test]
async fn sign_out_revokes_the_session_on_another_replica() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let client = app.create_signed_in_client(EMAIL).await;
    let replica_client = replica.reuse_session(&client);
    let mut socket = replica_client.connect_events().await;

    client.post("/auth/sign-out").await.assert_status_success();

    assert_error(&replica_client.get("/trips").await, 401, "unauthorized");
    assert_eq!(
        receive_close_code(&mut socket).await,
        SESSION_REVOKED_CLOSE_CODE
    );
}

#[tokio::test]
async fn sign_out_keeps_the_other_sessions_of_the_account() {
    let app = TestApp::start().await;
    let client = app.create_signed_in_client(EMAIL).await;
    let other_client = app.create_signed_in_client(EMAIL).await;
    let mut other_socket = other_client.connect_events().await;

    client.post("/auth/sign-out").await.assert_status_success();

    other_client
        .put_json("/trips", &build_trip(json!({})))
        .await;
    assert_eq!(
        receive_event(&mut other_socket).await["kind"],
        "account_changed"
    );
}

#[tokio::test]
async fn account_deletion_revokes_every_session_on_another_replica() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let client = app.create_signed_in_client(EMAIL).await;
    let other_client = replica.create_signed_in_client(EMAIL).await;
    let mut other_socket = other_client.connect_events().await;

    client.delete("/account").await.assert_status_success();

    assert_error(&other_client.get("/trips").await, 401, "unauthorized");
    assert_eq!(
        receive_close_code(&mut other_socket).await,
        SESSION_REVOKED_CLOSE_CODE
    );
}

#[tokio::test]
async fn account_deletion_removes_everything_the_account_owns() {
    let DatabaseFixture {
        app,
        owner,
        route_id,
        ..
    } = DatabaseFixture::restore().await;
    assert_eq!(app.list_tables_containing(EMAIL).await, ["accounts"]);

    owner.delete("/account").await.assert_status_success();

    for text in [EMAIL, &owner.account_id.to_string()] {
        assert!(app.list_tables_containing(text).await.is_empty(), "{text}");
    }
    // A finished job has nothing of a route but its random ID, and is purged after a day.
    assert_eq!(
        app.list_tables_containing(&route_id.to_string()).await,
        ["apalis.jobs"]
    );
}

#[tokio::test]
async fn no_table_has_a_token_or_the_address_of_an_unused_code() {
    let app = TestApp::start().await;

    let client = app.create_signed_in_client(EMAIL).await;
    app.request_code("sam@example.com").await;

    for text in [client.token.as_str(), "sam@example.com"] {
        assert!(app.list_tables_containing(text).await.is_empty(), "{text}");
    }
}
