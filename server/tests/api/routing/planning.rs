use pullthru_server::geometry::{Coordinate, encode_polyline};
use serde_json::{Value, json};

use super::mock_router::{build_leg, list_router_requests, mock_route, respond_with_legs};
use super::{
    DESTINATION, MIDPOINT, ORIGIN, plan_route, start_app_with_road, start_app_with_straight_router,
};

async fn plan_canned_leg(leg: Value) -> Value {
    let (app, client) = start_app_with_road(&[]).await;
    mock_route()
        .respond_with(respond_with_legs(&[leg]))
        .mount(&app.router)
        .await;
    plan_route(&client, &[ORIGIN, DESTINATION]).await
}

#[tokio::test]
async fn acceptance_3_plan_has_geometry_distance_and_duration() {
    let points = [ORIGIN, MIDPOINT, DESTINATION];

    let route = plan_canned_leg(build_leg(&points)).await;

    assert_eq!(route["routeGeometry"], encode_polyline(&points));
    assert_eq!(route["distanceMi"].as_f64().unwrap().round(), 54.0);
    assert_eq!(route["durationMin"].as_f64().unwrap().round(), 54.0);
}

#[tokio::test]
async fn acceptance_3_router_request_has_the_rig_dimensions() {
    let (app, client) = start_app_with_straight_router().await;

    plan_route(&client, &[ORIGIN, DESTINATION]).await;

    let [request] = list_router_requests(&app).await.try_into().unwrap();
    let dimensions = ["height", "width", "length", "weight"]
        .map(|key| request["costing_options"]["truck"][key].clone());
    assert_eq!(dimensions, [3.8, 2.58, 10.66, 13.0]);
}

#[tokio::test]
async fn duration_is_the_time_at_rv_speed() {
    let mut leg = build_leg(&[ORIGIN, DESTINATION]);
    leg["summary"]["time_rv"] = json!(4200);

    assert_eq!(plan_canned_leg(leg).await["durationMin"], 70.0);
}

#[tokio::test]
async fn spoken_instruction_omits_the_next_maneuver_and_its_distance() {
    let mut leg = build_leg(&[ORIGIN, DESTINATION]);
    leg["maneuvers"][0]["verbal_pre_transition_instruction"] =
        json!("Drive east on St. Vrain Road. Then, in 300 feet, Turn left.");

    let route = plan_canned_leg(leg).await;

    assert_eq!(
        route["maneuvers"][0]["spokenInstruction"],
        "Drive east on St. Vrain Road."
    );
}

#[tokio::test]
async fn unpaved_warning_covers_the_whole_maneuver_when_it_cannot_be_measured() {
    let mut leg = build_leg(&[ORIGIN, DESTINATION]);
    leg["maneuvers"][0]["rough"] = json!(true);

    let route = plan_canned_leg(leg).await;

    assert_eq!(route["warnings"][0]["kind"], "unpaved");
    assert_eq!(route["warnings"][0]["distanceMi"], route["distanceMi"]);
}

#[tokio::test]
async fn time_restriction_that_only_the_router_knows_is_a_seasonal_closure() {
    let mut leg = build_leg(&[ORIGIN, DESTINATION]);
    leg["summary"]["has_time_restrictions"] = json!(true);

    assert_eq!(
        plan_canned_leg(leg).await["warnings"][0]["kind"],
        "seasonal_closure"
    );
}

#[tokio::test]
async fn legs_and_maneuvers_share_one_scale_of_miles() {
    let (_app, client) = start_app_with_straight_router().await;

    let route = plan_route(&client, &[ORIGIN, MIDPOINT, DESTINATION]).await;

    let (second_leg, second_departure) = (&route["legs"][1], &route["maneuvers"][2]);
    assert_eq!(
        second_leg["startRouteMile"],
        route["legs"][0]["endRouteMile"]
    );
    assert_eq!(second_leg["startRouteMile"], second_departure["routeMile"]);
    assert_eq!(
        second_leg["startPointIndex"],
        second_departure["pointIndex"]
    );
    assert_eq!(second_leg["endRouteMile"], route["distanceMi"]);
}

async fn count_locations_per_request(waypoints: &[Coordinate]) -> Vec<usize> {
    let (app, client) = start_app_with_straight_router().await;
    plan_route(&client, waypoints).await;
    let requests = list_router_requests(&app).await;
    requests
        .iter()
        .map(|request| request["locations"].as_array().unwrap().len())
        .collect()
}

#[tokio::test]
async fn trip_of_many_waypoints_is_split_at_the_location_limit() {
    let waypoints: Vec<_> = (0..50)
        .map(|index| ORIGIN.interpolate(DESTINATION, f64::from(index) / 50.0))
        .collect();

    assert_eq!(count_locations_per_request(&waypoints).await, [20, 20, 12]);
}

#[tokio::test]
async fn long_trip_is_split_at_the_distance_limit() {
    let waypoints = [
        (47.0, -122.0),
        (33.0, -117.0),
        (30.0, -95.0),
        (26.0, -80.0),
        (44.0, -70.0),
    ]
    .map(|(lat, lon)| Coordinate { lat, lon });

    assert_eq!(count_locations_per_request(&waypoints).await, [3, 3]);
}
