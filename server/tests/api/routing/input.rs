use pullthru_server::geometry::Coordinate;
use serde_json::{Value, json};

use super::mock_router::{build_leg, list_router_requests, mock_route, respond_with_legs};
use super::{DESTINATION, ORIGIN, post_route, start_app_with_road, start_app_with_straight_router};
use crate::support::{RigBuilder, assert_error, assert_field_error};

const SEATTLE: Coordinate = Coordinate {
    lat: 47.6,
    lon: -122.3,
};
const MIAMI: Coordinate = Coordinate {
    lat: 25.8,
    lon: -80.2,
};

#[tokio::test]
async fn invalid_field_is_named_and_never_reaches_the_router() {
    let (app, client) = start_app_with_straight_router().await;

    for (pointer, value, expected_path) in [
        ("/rig/heightIn", json!(192), "rig.heightIn"),
        ("/waypoints", json!([ORIGIN]), "waypoints"),
        (
            "/waypoints",
            json!([ORIGIN, DESTINATION].repeat(26)),
            "waypoints",
        ),
        ("/waypoints/1/lat", json!(91), "waypoints[1].lat"),
        ("/waypoints/1/lon", json!("west"), "waypoints[1].lon"),
        (
            "/waypoints/0",
            json!({ "lat": 39, "lon": -105, "headingDeg": -1 }),
            "waypoints[0].headingDeg",
        ),
        (
            "/avoidedRoads",
            json!([ORIGIN]),
            "avoidedRoads[0].headingDeg",
        ),
    ] {
        let mut request = json!({ "rig": RigBuilder::new().build(), "waypoints": [ORIGIN, DESTINATION], "avoidedRoads": [] });
        *request.pointer_mut(pointer).unwrap() = value;

        let response = client.post("/route").json(&request).await;

        assert_error(&response, 422, "invalid_input");
        let error: Value = response.json();
        assert!(error["fieldErrors"][expected_path].is_string(), "{error}");
    }
    assert!(list_router_requests(&app).await.is_empty());
}

#[tokio::test]
async fn identical_end_points_are_refused() {
    let (_app, client) = start_app_with_straight_router().await;

    let response = post_route(&client, &[ORIGIN, ORIGIN]).await;

    assert_field_error(
        &response,
        "waypoints[1]",
        "You chose the same place for the start and the destination. Change one of them.",
    );
}

#[tokio::test]
async fn round_trip_may_end_where_it_starts() {
    let (_app, client) = start_app_with_straight_router().await;

    post_route(&client, &[ORIGIN, DESTINATION, ORIGIN])
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn waypoints_beyond_the_distance_limit_never_reach_the_router() {
    let (app, client) = start_app_with_straight_router().await;

    let response = post_route(&client, &[SEATTLE, MIAMI, SEATTLE, MIAMI]).await;

    assert_error(&response, 422, "trip_too_long");
    assert!(list_router_requests(&app).await.is_empty());
}

#[tokio::test]
async fn route_beyond_the_distance_limit_is_refused() {
    let (app, client) = start_app_with_road(&[]).await;
    let leg = build_leg(&[SEATTLE, MIAMI, SEATTLE, MIAMI]);
    mock_route()
        .respond_with(respond_with_legs(&[leg]))
        .mount(&app.router)
        .await;

    let response = post_route(&client, &[SEATTLE, MIAMI]).await;

    assert_error(&response, 422, "trip_too_long");
}
