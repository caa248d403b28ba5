//! Input past a limit is refused before any outside service is called. The limits of stored rigs
//! and trips are tested in `sync`.

use serde_json::{Value, json};

use crate::support::{RigBuilder, TestApp, assert_error, assert_field_error, list_operations};

fn build_route_request(longitudes: impl IntoIterator<Item = i32>) -> Value {
    let waypoints: Vec<Value> = longitudes
        .into_iter()
        .map(|lon| json!({"lat": 39, "lon": lon}))
        .collect();
    json!({"rig": RigBuilder::new().build(), "waypoints": waypoints})
}

#[tokio::test]
async fn every_endpoint_with_a_body_refuses_more_than_2_mb() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (method, path, operation) in list_operations() {
        if operation["requestBody"].is_object() {
            let response = app
                .server
                .method(method.parse().unwrap(), &path)
                .authorization_bearer(&client.token)
                .text(" ".repeat(2 * 1024 * 1024 + 1))
                .content_type("application/json")
                .await;

            assert_error(&response, 413, "request_too_large");
        }
    }
}

#[tokio::test]
async fn route_past_50_waypoints_or_6000_miles_does_not_reach_the_router() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (request, expected_code) in [
        (build_route_request(-120..=-70), "invalid_input"),
        (build_route_request([-120, -75, -120, -75]), "trip_too_long"),
    ] {
        assert_error(
            &client.post("/route").json(&request).await,
            422,
            expected_code,
        );
    }
    assert!(app.router.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn search_past_200_characters_does_not_reach_the_geocoder() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    let response = client.get(&format!("/geocode?q={}", "a".repeat(201))).await;

    assert_field_error(&response, "q", "Use 200 characters or fewer.");
    assert!(app.geocoder.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn refusal_lists_at_most_100_field_errors() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    let response = client
        .post("/route")
        .json(&build_route_request(200..20_000))
        .await;

    let body: Value = response.json();
    assert_eq!(body["fieldErrors"].as_object().unwrap().len(), 100);
}
