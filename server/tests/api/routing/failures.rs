use std::time::Duration;

use serde_json::{Value, json};
use tokio::net::TcpSocket;
use wiremock::ResponseTemplate;

use super::mock_router::{build_leg, mock_route, respond_with_error, respond_with_legs};
use super::{DESTINATION, ORIGIN, post_route, start_app_with_road};
use crate::osm::extract::ExtractBuilder;
use crate::support::{TestApp, assert_error};

async fn assert_each_fails(router_responses: Vec<ResponseTemplate>, status: u16, code: &str) {
    let (app, client) = start_app_with_road(&[]).await;
    for router_response in router_responses {
        let _mock = mock_route()
            .respond_with(router_response)
            .mount_as_scoped(&app.router)
            .await;
        assert_error(
            &post_route(&client, &[ORIGIN, DESTINATION]).await,
            status,
            code,
        );
    }
}

async fn assert_router_unavailable(router_responses: Vec<ResponseTemplate>) {
    assert_each_fails(router_responses, 503, "router_unavailable").await;
}

fn respond_with_altered_leg(pointer: &str, value: Value) -> ResponseTemplate {
    let mut leg = build_leg(&[ORIGIN, DESTINATION]);
    *leg.pointer_mut(pointer).unwrap() = value;
    respond_with_legs(&[leg])
}

#[tokio::test]
async fn failing_router_is_reported_as_unavailable() {
    assert_router_unavailable(vec![ResponseTemplate::new(502), respond_with_error(199)]).await;
}

#[tokio::test]
async fn router_that_refuses_connections_is_reported_as_unavailable() {
    // Bound, so that no other test gets the port, but not listening.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind(([127, 0, 0, 1], 0).into()).unwrap();
    let router_url = format!("http://{}", socket.local_addr().unwrap());
    let app = TestApp::builder()
        .with_config(move |config| config.router_url = router_url.parse().unwrap())
        .start()
        .await;
    ExtractBuilder::default()
        .road(&[ORIGIN, DESTINATION], &[])
        .import(&app)
        .await;

    let response = post_route(&app.create_guest_client().await, &[ORIGIN, DESTINATION]).await;

    assert_error(&response, 503, "router_unavailable");
}

#[tokio::test]
async fn slow_router_is_reported_as_unavailable() {
    let response = respond_with_legs(&[build_leg(&[ORIGIN, DESTINATION])]);

    assert_router_unavailable(vec![response.set_delay(Duration::from_secs(600))]).await;
}

#[tokio::test]
async fn invalid_router_response_is_reported_as_unavailable() {
    assert_router_unavailable(vec![
        ResponseTemplate::new(200).set_body_string("<html>"),
        respond_with_legs(&[]),
        respond_with_altered_leg("/shape", json!("")),
        respond_with_altered_leg("/shape", json!("not a polyline")),
        respond_with_altered_leg("/maneuvers", json!([])),
        respond_with_altered_leg("/maneuvers/1/begin_shape_index", json!(99)),
        respond_with_altered_leg("/summary/time", json!(-60)),
    ])
    .await;
}

#[tokio::test]
async fn path_planned_with_a_replaced_option_is_rejected() {
    let trip =
        json!({ "legs": [build_leg(&[ORIGIN, DESTINATION])], "warnings": [{ "code": 500 }] });

    assert_router_unavailable(vec![
        ResponseTemplate::new(200).set_body_json(json!({ "trip": trip })),
    ])
    .await;
}

#[tokio::test]
async fn point_far_from_any_road_is_refused() {
    assert_each_fails(vec![respond_with_error(171)], 422, "no_road_nearby").await;
}

#[tokio::test]
async fn unconnected_points_are_refused() {
    let responses = vec![respond_with_error(170), respond_with_error(442)];

    assert_each_fails(responses, 422, "no_legal_route").await;
}
