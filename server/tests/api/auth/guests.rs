use serde_json::json;

use super::{EMAIL, build_wrong_code};
use crate::support::{
    TestApp, TestClient, assert_error, build_rig_profile, build_trip, receive_event,
};

async fn create_guest_with_trip(app: &TestApp, id: &str, title: &str) -> TestClient {
    let guest = app.create_guest_client().await;
    guest
        .put_json("/trips", &build_trip(json!({"id": id, "title": title})))
        .await;
    guest
}

/// The account has the trip `trip-1`, titled "Account".
async fn create_account_with_trip(app: &TestApp) -> TestClient {
    app.sign_in_from(
        &create_guest_with_trip(app, "trip-1", "Account").await,
        EMAIL,
    )
    .await
}

#[tokio::test]
async fn sign_in_moves_rigs_trips_and_routes_into_the_account() {
    let app = TestApp::start().await;
    create_account_with_trip(&app).await;
    let guest = create_guest_with_trip(&app, "trip-2", "Guest").await;
    let rig = guest.put_json("/rigs", &build_rig_profile(json!({}))).await;
    app.insert_route_row(&guest, 0).await;

    let client = app.sign_in_from(&guest, EMAIL).await;

    assert_eq!(client.list_trip_titles().await, ["Guest", "Account"]);
    assert_eq!(client.get_json("/rigs").await["rigs"], json!([rig]));
    assert_eq!(
        app.count_rows(&format!(
            "routes where account_id = '{}'",
            client.account_id
        ))
        .await,
        1
    );
}

#[tokio::test]
async fn guest_token_is_revoked_by_sign_in() {
    let app = TestApp::start().await;
    let guest = app.create_guest_client().await;

    app.sign_in_from(&guest, EMAIL).await;

    assert_error(&guest.get("/trips").await, 401, "unauthorized");
}

#[tokio::test]
async fn other_phone_is_notified_and_finds_moved_trips_after_its_cursor() {
    let app = TestApp::start().await;
    let other_client = create_account_with_trip(&app).await;
    let cursor = other_client.get_json("/trips").await["cursor"].clone();
    let guest = create_guest_with_trip(&app, "trip-2", "Guest").await;
    let mut socket = other_client.connect_events().await;

    app.sign_in_from(&guest, EMAIL).await;

    assert_eq!(receive_event(&mut socket).await["kind"], "account_changed");
    let changes = other_client
        .get_json(&format!("/trips?since={cursor}"))
        .await;
    assert_eq!(changes["trips"][0]["title"], "Guest");
}

#[tokio::test]
async fn unsent_edit_of_a_moved_trip_still_applies() {
    let app = TestApp::start().await;
    let client = create_account_with_trip(&app).await;

    client
        .put_json(
            "/trips",
            &build_trip(json!({"title": "Edited", "baseRevision": 1})),
        )
        .await;

    assert_eq!(client.list_trip_titles().await, ["Edited"]);
}

#[tokio::test]
async fn equal_trip_in_guest_and_account_is_not_duplicated() {
    let app = TestApp::start().await;
    create_account_with_trip(&app).await;
    let guest = create_guest_with_trip(&app, "trip-1", "Account").await;

    let client = app.sign_in_from(&guest, EMAIL).await;

    assert_eq!(client.list_trip_titles().await, ["Account"]);
}

#[tokio::test]
async fn different_versions_in_guest_and_account_are_both_kept() {
    let app = TestApp::start().await;
    create_account_with_trip(&app).await;
    let guest = create_guest_with_trip(&app, "trip-1", "Guest").await;

    let client = app.sign_in_from(&guest, EMAIL).await;

    let unsent_edit = build_trip(json!({"title": "Guest, edited", "baseRevision": 1}));
    assert_error(
        &client.put("/trips").json(&unsent_edit).await,
        409,
        "revision_conflict",
    );
    assert_eq!(client.list_trip_titles().await, ["Guest", "Account"]);
}

#[tokio::test]
async fn wrong_code_leaves_the_guest_intact() {
    let app = TestApp::start().await;
    let guest = create_guest_with_trip(&app, "trip-1", "Guest").await;
    let code = app.request_code(EMAIL).await;

    let request = app.verify_code(EMAIL, build_wrong_code(&code));
    request
        .authorization_bearer(&guest.token)
        .await
        .assert_status_failure();

    assert_eq!(guest.list_trip_titles().await, ["Guest"]);
}

#[tokio::test]
async fn sign_in_can_be_repeated_after_a_lost_response() {
    let app = TestApp::start().await;
    let guest = create_guest_with_trip(&app, "trip-1", "Guest").await;
    app.sign_in_from(&guest, EMAIL).await;

    let client = app.sign_in_from(&guest, EMAIL).await;

    assert_eq!(client.list_trip_titles().await, ["Guest"]);
}

#[tokio::test]
async fn token_of_a_signed_in_account_moves_nothing() {
    let app = TestApp::start().await;
    let first_client = create_account_with_trip(&app).await;

    let second_client = app.sign_in_from(&first_client, "sam@example.com").await;

    assert!(second_client.list_trip_titles().await.is_empty());
    assert_eq!(first_client.list_trip_titles().await, ["Account"]);
}

#[tokio::test]
async fn sign_in_past_the_trip_limit_succeeds_once_a_trip_is_deleted() {
    let app = TestApp::start().await;
    create_account_with_trip(&app).await;
    app.copy_records(499).await;
    let guest = create_guest_with_trip(&app, "trip-2", "Guest").await;
    let code = app.request_code(EMAIL).await;
    let verify_code = || {
        app.verify_code(EMAIL, &code)
            .authorization_bearer(&guest.token)
    };
    assert_error(&verify_code().await, 422, "too_many_trips");

    guest.delete("/trips/trip-2").await.assert_status_success();

    verify_code().await.assert_status_ok();
}
