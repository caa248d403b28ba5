use pullthru_server::geometry::{Coordinate, encode_polyline};
use serde_json::{Value, json};
use wiremock::matchers::body_string_contains;

use super::mock_router::{build_leg, mock_route, respond_with_legs};
use super::{DESTINATION, ORIGIN, plan_route, start_app_with_road};

const DIRECT_ROAD: [Coordinate; 2] = [ORIGIN, DESTINATION];
const LONG_ROAD: [Coordinate; 3] = [
    ORIGIN,
    Coordinate {
        lat: 39.1,
        ..DESTINATION
    },
    DESTINATION,
];

/// A leg along `points` that is unpaved from the point at `start_index` on.
fn build_unpaved_leg(points: &[Coordinate], start_index: usize) -> Value {
    let mut leg = build_leg(points);
    leg["maneuvers"][1]["begin_shape_index"] = json!(start_index);
    leg["maneuvers"][1]["rough"] = json!(true);
    leg
}

/// The strict profile takes `LONG_ROAD`, and the relaxed one the wholly unpaved `DIRECT_ROAD`.
async fn plan_geometry(long_road_unpaved_index: usize) -> Value {
    let (app, client) = start_app_with_road(&[]).await;
    for (is_strict, leg) in [
        (true, build_unpaved_leg(&LONG_ROAD, long_road_unpaved_index)),
        (false, build_unpaved_leg(&DIRECT_ROAD, 0)),
    ] {
        mock_route()
            .and(body_string_contains(format!(
                r#""exclude_unpaved":{is_strict}"#
            )))
            .respond_with(respond_with_legs(&[leg]))
            .mount(&app.router)
            .await;
    }
    plan_route(&client, &DIRECT_ROAD).await["routeGeometry"].take()
}

#[tokio::test]
async fn shorter_path_with_less_unpaved_road_replaces_the_strict_one() {
    assert_eq!(plan_geometry(0).await, encode_polyline(&DIRECT_ROAD));
}

#[tokio::test]
async fn shortcut_with_more_unpaved_road_is_not_taken() {
    assert_eq!(plan_geometry(1).await, encode_polyline(&LONG_ROAD));
}
