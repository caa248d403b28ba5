use axum_test::TestResponse;
use serde_json::{Value, json};

use crate::support::{TestApp, assert_error, assert_field_error, build_trip, build_waypoint};

async fn put_trip_text(body: &str, content_type: &str) -> TestResponse {
    let app = TestApp::start().await;
    app.create_guest_client()
        .await
        .put("/trips")
        .text(body)
        .content_type(content_type)
        .await
}

async fn put_trip(overrides: Value) -> TestResponse {
    put_trip_text(&build_trip(overrides).to_string(), "application/json").await
}

#[tokio::test]
async fn unparsable_body_is_a_400() {
    for body in [r#"{"id": "#, r#"{"distanceMi": 1e999}"#, "[]"] {
        assert_error(
            &put_trip_text(body, "application/json").await,
            400,
            "malformed_request",
        );
    }
}

#[tokio::test]
async fn body_of_another_media_type_is_a_415() {
    assert_error(
        &put_trip_text("{}", "text/plain").await,
        415,
        "unsupported_media_type",
    );
}

#[tokio::test]
async fn missing_nested_field_has_its_full_path() {
    let response = put_trip(json!({"plannedRig": {}})).await;

    assert_field_error(&response, "plannedRig.heightIn", "This is required.");
}

#[tokio::test]
async fn value_of_the_wrong_type_has_its_full_path() {
    let response = put_trip(json!({"waypoints": [build_waypoint(json!({"lat": "north"}))]})).await;

    assert_field_error(&response, "waypoints[0].lat", "This value isn't valid.");
}

#[tokio::test]
async fn validation_error_has_a_camel_case_path() {
    let response =
        put_trip(json!({"avoidedRoads": [{"lat": 0, "lon": 0, "headingDeg": 1e300}]})).await;

    assert_field_error(
        &response,
        "avoidedRoads[0].headingDeg",
        "Enter a heading from 0 to 360.",
    );
}

#[tokio::test]
async fn nul_character_is_refused_in_body_query_and_path() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let trip = build_trip(json!({"title": "a\0b"}));

    assert_error(
        &client.put("/trips").json(&trip).await,
        422,
        "invalid_input",
    );
    assert_error(&client.get("/geocode?q=a%00b").await, 422, "invalid_input");
    assert_error(&client.delete("/trips/a%00b").await, 404, "not_found");
}

#[tokio::test]
async fn invalid_query_parameter_is_a_field_error() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (path, field, message) in [
        ("/geocode", "q", "This is required."),
        ("/geocode?q=%20", "q", "Enter a town, address or place."),
        (
            "/geocode?q=a&lat=NaN&lon=0",
            "lat",
            "Enter a latitude from -90 to 90.",
        ),
        (
            "/geocode?q=a&lat=0&lon=inf",
            "lon",
            "Enter a longitude from -180 to 180.",
        ),
        (
            "/trips?since=99999999999999999999",
            "since",
            "This value isn't valid.",
        ),
    ] {
        assert_field_error(&client.get(path).await, field, message);
    }
}
