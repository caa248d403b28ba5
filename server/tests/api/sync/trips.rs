use serde_json::json;
use uuid::Uuid;

use super::{put_title, start_app_with_trip};
use crate::support::{
    RigBuilder, TestApp, assert_error, assert_field_error, build_trip, build_waypoint, merge_fields,
};

#[tokio::test]
async fn every_field_of_a_trip_is_read_back_unchanged() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let stop = build_waypoint(json!({
        "kind": "fuel",
        "placeId": "way-7",
        "arrivedAt": "2026-06-02T17:30:00.000Z",
        "placeKind": "fuel",
        "side": "left",
        "exitNumber": "253A",
        "phone": "+1 555 0100",
    }));
    let trip = build_trip(json!({
        "title": "<b>Pat's</b> \"Cañon\" \\u0000 🚐",
        "status": "active",
        "waypoints": [build_waypoint(json!({})), stop],
        "routeId": Uuid::new_v4(),
        "distanceMi": 354.2,
        "durationMin": 371.5,
        "plannedRig": RigBuilder::new().towing().build(),
        "routeOutline": "_p~iF~ps|U\\",
        "avoidedRoads": [{"lat": 39.1, "lon": -108.5, "headingDeg": 270.0, "roadName": "Mill Road"}],
        "dailyDrivingMaximum": {"unit": "hours", "value": 5.5},
        "disclaimerAcceptedAt": "2026-06-02T09:00:00.120Z",
    }));

    client.put_json("/trips", &trip).await;

    let expected = merge_fields(trip, json!({"revision": 1}));
    assert_eq!(client.get_json("/trips").await["trips"], json!([expected]));
}

#[tokio::test]
async fn omitted_fields_get_their_defaults() {
    let (_app, client) = start_app_with_trip().await;

    let response = client.get("/trips").await;

    response.assert_json_contains(
        &json!({"trips": [{"waypoints": [], "avoidedRoads": [], "routeId": null}]}),
    );
}

#[tokio::test]
async fn trip_at_every_limit_is_accepted() {
    let app = TestApp::start().await;
    let waypoints = vec![build_waypoint(json!({})); 50];
    let trip =
        build_trip(json!({"title": "🚐".repeat(200), "waypoints": waypoints, "distanceMi": 6000}));

    app.create_guest_client()
        .await
        .put("/trips")
        .json(&trip)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn value_past_a_limit_is_a_field_error() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let waypoints = vec![build_waypoint(json!({})); 51];

    for (field, value, message) in [
        (
            "title",
            json!("a".repeat(201)),
            "Use 200 characters or fewer.",
        ),
        (
            "waypoints",
            json!(waypoints),
            "A trip can have up to 50 places in all.",
        ),
        ("distanceMi", json!(6000.1), "A trip can be up to 6,000 mi."),
        ("id", json!(""), "Use 1 to 64 characters."),
        ("updatedAt", json!("yesterday"), "This date isn't valid."),
        ("baseRevision", json!(-1), "This value isn't valid."),
    ] {
        let response = client
            .put("/trips")
            .json(&build_trip(json!({field: value})))
            .await;

        assert_field_error(&response, field, message);
    }
}

#[tokio::test]
async fn account_with_500_trips_must_delete_one_to_add_another() {
    let (app, client) = start_app_with_trip().await;
    app.copy_records(499).await;
    let put_new_trip = || {
        client
            .put("/trips")
            .json(&build_trip(json!({"id": "trip-2"})))
    };
    assert_error(&put_new_trip().await, 422, "too_many_trips");

    client.delete("/trips/trip-1").await.assert_status_success();

    put_new_trip().await.assert_status_ok();
}

#[tokio::test]
async fn account_with_500_trips_can_still_edit_them() {
    let (app, client) = start_app_with_trip().await;
    app.copy_records(499).await;

    put_title(&client, "Second", 1).await.assert_status_ok();
}
