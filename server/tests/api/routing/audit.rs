use pullthru_server::geometry::{Coordinate, encode_polyline};
use serde_json::json;
use wiremock::matchers::{body_string_contains, path};
use wiremock::{Mock, ResponseTemplate};

use super::mock_router::{
    build_leg, list_router_requests, mock_route, mount_straight_router, respond_with_error,
    respond_with_legs, respond_with_straight_legs,
};
use super::{DESTINATION, ORIGIN, plan_route, post_route, start_app_with_road};
use crate::osm::extract::ExtractBuilder;
use crate::support::{RigBuilder, TestApp, assert_error};

const LOW_BRIDGE: [(&str, &str); 1] = [("maxheight", "10'6\"")];
const BYPASS: [Coordinate; 3] = [
    ORIGIN,
    Coordinate {
        lat: 39.1,
        lon: -104.5,
    },
    DESTINATION,
];

async fn mount_straight_comparison(app: &TestApp) {
    let comparison = mock_route().and(body_string_contains("ignore_restrictions"));
    comparison
        .respond_with(respond_with_straight_legs)
        .mount(&app.router)
        .await;
}

#[tokio::test]
async fn path_that_breaks_a_restriction_is_planned_again() {
    let (app, client) = start_app_with_road(&LOW_BRIDGE).await;
    mount_straight_router(&app).await;
    let second_request = mock_route().and(body_string_contains("exclude_locations"));
    second_request
        .respond_with(respond_with_legs(&[build_leg(&BYPASS)]))
        .mount(&app.router)
        .await;

    let route = plan_route(&client, &[ORIGIN, DESTINATION]).await;

    assert_eq!(route["routeGeometry"], encode_polyline(&BYPASS));
    assert_eq!(route["check"]["avoidedRestrictions"][0]["value"], 126.0);
}

#[tokio::test]
async fn router_that_ignores_exclusions_gets_no_path_through() {
    let (app, client) = start_app_with_road(&LOW_BRIDGE).await;
    mount_straight_router(&app).await;

    let response = post_route(&client, &[ORIGIN, DESTINATION]).await;

    assert_error(&response, 422, "no_legal_route");
}

#[tokio::test]
async fn refusal_names_the_restriction_that_stopped_the_router() {
    let (app, client) = start_app_with_road(&LOW_BRIDGE).await;
    mount_straight_comparison(&app).await;
    mock_route()
        .respond_with(respond_with_error(442))
        .mount(&app.router)
        .await;

    let response = post_route(&client, &[ORIGIN, DESTINATION]).await;

    response.assert_json_contains(&json!({
        "message": "No route from the start to the destination fits your rig. \
                    The way there has a height limit of 10 ft 6 in on Mill Road.",
        "legIndex": 0,
    }));
}

#[tokio::test]
async fn refusal_blames_no_restriction_for_a_place_that_no_vehicle_reaches() {
    let (app, client) = start_app_with_road(&LOW_BRIDGE).await;
    mock_route()
        .and(body_string_contains("ignore_restrictions"))
        .respond_with(respond_with_legs(&[build_leg(&[ORIGIN, DESTINATION])]))
        .mount(&app.router)
        .await;
    mock_route()
        .respond_with(respond_with_legs(&[build_leg(&BYPASS)]))
        .mount(&app.router)
        .await;
    // Both paths end 330 m from the place and its road.
    let (lat, lon) = (DESTINATION.lat + 0.003, DESTINATION.lon);
    let nearby_roads = json!([{ "edges": [{ "correlated_lat": lat, "correlated_lon": lon }] }]);
    Mock::given(path("/locate"))
        .respond_with(ResponseTemplate::new(200).set_body_json(nearby_roads))
        .mount(&app.router)
        .await;
    let waypoints = json!([ORIGIN, { "lat": lat, "lon": lon, "placeId": "node-1" }]);

    let response = client
        .post("/route")
        .json(&json!({ "rig": RigBuilder::new().build(), "waypoints": waypoints }))
        .await;

    response.assert_json_contains(&json!({
        "message": "We found no open road into the destination. Choose another place.",
    }));
}

#[tokio::test]
async fn retries_allow_unpaved_roads_then_truck_bans_and_keep_the_dimensions() {
    let (app, client) = start_app_with_road(&[]).await;
    mock_route()
        .respond_with(respond_with_error(442))
        .mount(&app.router)
        .await;
    let rig = RigBuilder::new().weight_lb(40_000.0).build();

    client
        .post("/route")
        .json(&json!({ "rig": rig, "waypoints": [ORIGIN, DESTINATION] }))
        .await;

    let keys = [
        "exclude_unpaved",
        "hgv_no_access_penalty",
        "ignore_restrictions",
        "height",
        "weight",
    ];
    let requests = list_router_requests(&app).await;
    let options: Vec<_> = requests
        .iter()
        .map(|request| keys.map(|key| &request["costing_options"]["truck"][key]))
        .collect();
    let expected = json!([
        [true, null, null, 3.8, 20.0],
        [false, null, null, 3.8, 20.0],
        [false, 43_199, null, 3.8, 20.0],
        [false, 43_199, true, 3.8, 20.0],
    ]);
    assert_eq!(json!(options), expected);
}

#[tokio::test]
async fn avoided_restrictions_come_from_the_comparison_path() {
    let (app, client) = start_app_with_road(&LOW_BRIDGE).await;
    mount_straight_comparison(&app).await;
    mock_route()
        .respond_with(respond_with_legs(&[build_leg(&BYPASS)]))
        .mount(&app.router)
        .await;
    let route = plan_route(&client, &[ORIGIN, DESTINATION]).await;

    let response = client
        .get(&format!(
            "/routes/{}/avoided-restrictions",
            route["routeId"].as_str().unwrap()
        ))
        .await;

    response.assert_json_contains(&json!({
        "avoidedRestrictions": [{ "kind": "height", "value": 126.0, "roadName": "Mill Road" }],
    }));
}

#[tokio::test]
async fn server_without_an_import_plans_nothing() {
    let app = TestApp::start().await;
    mount_straight_router(&app).await;

    let response = post_route(&app.create_guest_client().await, &[ORIGIN, DESTINATION]).await;

    assert_error(&response, 503, "map_not_imported");
}

#[tokio::test]
async fn first_route_after_an_import_is_audited_against_that_import() {
    let (app, client) = start_app_with_road(&[]).await;
    mount_straight_router(&app).await;
    plan_route(&client, &[ORIGIN, DESTINATION]).await;
    ExtractBuilder::default()
        .road(&[ORIGIN, DESTINATION], &LOW_BRIDGE)
        .import(&app)
        .await;

    let response = post_route(&client, &[ORIGIN, DESTINATION]).await;

    assert_error(&response, 422, "no_legal_route");
}
