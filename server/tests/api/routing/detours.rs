use pullthru_server::geometry::{Coordinate, encode_polyline};
use pullthru_server::routing::{DetourStop, PlannedDetour, plan_detour};
use serde_json::json;

use super::mock_router::{build_leg, list_router_requests, mock_route, respond_with_legs};
use super::{DESTINATION, MIDPOINT, ORIGIN, plan_route, start_app_with_straight_router};
use crate::support::TestApp;

/// 1 mi north of `MIDPOINT`.
const STOP: Coordinate = Coordinate {
    lat: 39.0145,
    ..MIDPOINT
};

/// Plans a detour that takes exit 7 at `MIDPOINT` to `STOP` and returns the same way.
async fn plan_spur_detour() -> (TestApp, PlannedDetour) {
    let (app, client) = start_app_with_straight_router().await;
    let route = plan_route(&client, &[ORIGIN, DESTINATION]).await;
    let route_id = route["routeId"].as_str().unwrap().parse().unwrap();
    let stored = app
        .state
        .routes
        .find_owned(client.account_id, route_id)
        .await
        .unwrap();
    let stop_mile = stored.line.length_mi() / 2.0;

    let mut outbound_leg = build_leg(&[stored.line.point_at(stop_mile - 10.0), MIDPOINT, STOP]);
    outbound_leg["maneuvers"] = json!([
        { "type": 1, "instruction": "Drive.", "begin_shape_index": 0, "time": 600 },
        { "type": 21, "instruction": "Take exit 7.", "begin_shape_index": 1, "time": 180,
          "sign": { "exit_number_elements": [{ "text": "7" }] } },
    ]);
    let return_leg = build_leg(&[STOP, MIDPOINT, stored.line.point_at(stop_mile + 10.0)]);
    app.router.reset().await;
    mock_route()
        .respond_with(respond_with_legs(&[outbound_leg, return_leg]))
        .mount(&app.router)
        .await;

    let index = app.state.restrictions.load_index().await.unwrap().unwrap();
    let stop = DetourStop {
        position: STOP,
        route_mile: stop_mile,
    };
    let outcome = plan_detour(&app.state.router, &index, &stored, stop).await;
    (app, outcome.unwrap().unwrap())
}

#[tokio::test]
async fn detour_counts_only_what_it_adds_to_the_route() {
    let (_app, detour) = plan_spur_detour().await;

    assert_eq!(
        format!("{:.1} mi, {:.1} min", detour.detour_mi, detour.detour_min),
        "2.0 mi, 4.0 min"
    );
    assert_eq!(
        detour.geometry,
        encode_polyline(&[MIDPOINT, STOP, MIDPOINT])
    );
}

#[tokio::test]
async fn detour_has_the_exit_number() {
    let (_app, detour) = plan_spur_detour().await;

    assert_eq!(detour.exit_number.as_deref(), Some("7"));
}

#[tokio::test]
async fn ordinary_detour_takes_one_router_request() {
    let (app, _detour) = plan_spur_detour().await;

    assert_eq!(list_router_requests(&app).await.len(), 1);
}
