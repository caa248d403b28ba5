use uuid::Uuid;

use super::support::{EASTBOUND, TestRoute, start_app_with_places};
use crate::support::{TestApp, assert_error, assert_field_error};

async fn plan_route() -> (TestApp, TestRoute) {
    let app = start_app_with_places(&[((3.0, 0.5), "amenity=fuel|name=Shell")]).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    (app, route)
}

#[tokio::test]
async fn route_of_another_account_is_reported_like_an_unknown_one() {
    let (app, route) = plan_route().await;

    for id in [route.id, Uuid::new_v4().to_string()] {
        let client = app.create_guest_client().await;
        let route = TestRoute { client, id };
        for path in [
            route.build_stops_path("fuel"),
            route.build_detours_path("node-1"),
        ] {
            assert_error(&route.client.get(&path).await, 404, "route_not_found");
        }
    }
}

#[tokio::test]
async fn malformed_parameter_is_named() {
    let (_app, route) = plan_route().await;

    for (path, expected_field) in [
        (route.build_stops_path("food"), "category"),
        (
            "/places/along?routeId=7&category=fuel".to_owned(),
            "routeId",
        ),
    ] {
        let response = route.client.get(&path).await;

        assert_error(&response, 422, "invalid_input");
        response.assert_text_contains(expected_field);
    }
}

#[tokio::test]
async fn detours_accept_25_place_ids() {
    let (_app, route) = plan_route().await;

    let detours = route.fetch_detours(&["node-1"; 25].join(",")).await;

    assert_eq!(detours.as_array().unwrap().len(), 25);
}

#[tokio::test]
async fn detours_reject_an_empty_malformed_or_longer_id_list() {
    let (_app, route) = plan_route().await;

    for place_ids in ["", "node-1,shell", &["node-1"; 26].join(",")] {
        let response = route.client.get(&route.build_detours_path(place_ids)).await;

        assert_field_error(&response, "placeIds", "Choose from 1 to 25 stops.");
    }
}

#[tokio::test]
async fn detours_reject_route_miles_that_do_not_match_the_ids() {
    let (_app, route) = plan_route().await;

    for route_miles in ["1,2", "NaN", "north"] {
        let path = route.build_detours_path(&format!("node-1&routeMiles={route_miles}"));

        let response = route.client.get(&path).await;

        assert_field_error(
            &response,
            "routeMiles",
            "Give one route mile for each stop.",
        );
    }
}
