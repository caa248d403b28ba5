//! Canned Valhalla responses.

use pullthru_server::geometry::{Coordinate, RouteLine, encode_polyline};
use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockBuilder, Request, ResponseTemplate};

use crate::support::TestApp;

pub fn mock_route() -> MockBuilder {
    Mock::given(method("POST")).and(path("/route"))
}

/// A leg along `points` that takes one minute per mile.
pub fn build_leg(points: &[Coordinate]) -> Value {
    let time_s = RouteLine::new(points.to_vec()).length_mi() * 60.0;
    json!({
        "shape": encode_polyline(points),
        "summary": { "time": time_s },
        "maneuvers": [
            { "type": 1, "instruction": "Drive.", "begin_shape_index": 0, "time": time_s },
            { "type": 4, "instruction": "You have arrived.", "begin_shape_index": points.len() - 1 },
        ],
    })
}

pub fn respond_with_legs(legs: &[Value]) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "trip": { "legs": legs } }))
}

pub fn respond_with_error(error_code: u32) -> ResponseTemplate {
    ResponseTemplate::new(400).set_body_json(json!({ "error_code": error_code }))
}

/// One straight leg between each pair of requested locations.
pub fn respond_with_straight_legs(request: &Request) -> ResponseTemplate {
    let mut body: Value = request.body_json().unwrap();
    let locations: Vec<Coordinate> = serde_json::from_value(body["locations"].take()).unwrap();
    respond_with_legs(&locations.windows(2).map(build_leg).collect::<Vec<_>>())
}

/// Answers every route request that no other mock matches with straight legs.
pub async fn mount_straight_router(app: &TestApp) {
    mock_route()
        .respond_with(respond_with_straight_legs)
        .with_priority(u8::MAX)
        .mount(&app.router)
        .await;
}

pub async fn list_router_requests(app: &TestApp) -> Vec<Value> {
    let requests = app.router.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| request.body_json().unwrap())
        .collect()
}
