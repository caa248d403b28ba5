use std::time::Duration;

use serde_json::json;
use wiremock::ResponseTemplate;

use super::support::{
    EASTBOUND, TestRoute, build_extract, build_point, list_stop_names, mount_router,
};
use crate::routing::mock_router::{list_router_requests, mock_route, respond_with_error};
use crate::support::{TestApp, receive_event, wait_until};

const LOW_BRIDGE: [(&str, &str); 1] = [("maxheight", "10'6\"")];

/// The only way to Shell has `tags`. Conoco is near that road, and Sinclair is far from it.
async fn import_access_road(app: &TestApp, tags: &[(&str, &str)]) {
    let shell_offset = (1.0, 0.5);
    build_extract(&[
        (shell_offset, "amenity=fuel|name=Shell"),
        ((2.0, -0.5), "amenity=fuel|name=Conoco"),
        ((12.0, 0.5), "amenity=fuel|name=Sinclair"),
    ])
    .road(&[(0.5, 0.25), shell_offset].map(build_point), tags)
    .import(app)
    .await;
}

async fn plan_route_near(access_road_tags: &[(&str, &str)]) -> (TestApp, TestRoute) {
    let app = TestApp::start().await;
    import_access_road(&app, access_road_tags).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    (app, route)
}

#[tokio::test]
async fn stops_near_a_broken_restriction_are_withheld_until_checked() {
    let (_app, route) = plan_route_near(&LOW_BRIDGE).await;

    let list = route.fetch_stops("fuel").await;

    assert_eq!(list_stop_names(&list), ["Sinclair"]);
    assert_eq!(list["isComplete"], false);
    assert_eq!(list["incompleteReason"], "checking_access");
}

#[tokio::test]
async fn restriction_that_the_rig_meets_or_that_only_warns_needs_no_check() {
    for tag in [("maxheight", "14'"), ("ford", "yes")] {
        let (_app, route) = plan_route_near(&[tag]).await;

        assert_eq!(route.fetch_stops("fuel").await["isComplete"], true);
    }
}

#[tokio::test]
async fn check_blocks_only_the_stop_behind_the_restriction() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    app.start_workers();

    let stops = &route.wait_for_fuel_list(None).await["stops"];

    assert_eq!(
        [0, 1, 2].map(|index| &stops[index]["fits"]),
        [false, true, true]
    );
    assert_eq!(
        stops[0]["blockReason"],
        "The only way in has a height limit of 10 ft 6 in on Mill Road."
    );
}

#[tokio::test]
async fn neighboring_stops_that_fit_share_one_router_request() {
    let app = TestApp::start().await;
    build_extract(&[
        ((1.0, 0.5), "amenity=fuel|name=Shell"),
        ((2.0, -0.5), "amenity=fuel|name=Conoco"),
    ])
    .road(&[(1.0, 1.0), (2.0, 1.0)].map(build_point), &LOW_BRIDGE)
    .import(&app)
    .await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    app.router.reset().await;
    mount_router(&app).await;
    app.start_workers();

    route.wait_for_fuel_list(None).await;

    assert_eq!(list_router_requests(&app).await.len(), 1);
}

#[tokio::test]
async fn detour_without_a_legal_way_overrides_a_passed_check() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    app.start_workers();
    route.wait_for_fuel_list(None).await;
    mock_route()
        .respond_with(respond_with_error(442))
        .mount(&app.router)
        .await;

    route.fetch_detours("node-2").await;

    assert_eq!(route.fetch_stops("fuel").await["stops"][1]["fits"], false);
}

#[tokio::test]
async fn check_is_announced_on_the_owners_socket() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    let mut socket = route.client.connect_events().await;
    app.start_workers();

    route.fetch_stops("fuel").await;

    assert_eq!(
        receive_event(&mut socket).await,
        json!({ "kind": "stops_changed", "routeId": route.id })
    );
}

#[tokio::test]
async fn another_replica_reuses_the_results() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    app.start_workers();
    let expected_list = route.wait_for_fuel_list(None).await;
    let expected_request_count = list_router_requests(&app).await.len();
    let replica = app.start_replica().await;

    let client = replica.reuse_session(&route.client);
    let list = client.get_json(&route.build_stops_path("fuel")).await;

    assert_eq!(list, expected_list);
    assert_eq!(
        list_router_requests(&app).await.len(),
        expected_request_count
    );
}

#[tokio::test]
async fn new_import_discards_the_results() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    app.start_workers();
    route.wait_for_fuel_list(None).await;

    import_access_road(&app, &[]).await;

    assert_eq!(route.fetch_stops("fuel").await["stops"][0]["fits"], true);
}

#[tokio::test]
async fn router_outage_withholds_unchecked_stops_until_it_ends() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    mock_route()
        .respond_with(ResponseTemplate::new(500))
        .mount(&app.router)
        .await;
    app.start_workers();

    let list = route
        .wait_for_fuel_list(Some("access_check_unavailable"))
        .await;
    assert_eq!(list_stop_names(&list), ["Sinclair"]);

    app.router.reset().await;
    mount_router(&app).await;
    let list = route.wait_for_fuel_list(None).await;
    assert_eq!(list_stop_names(&list), ["Shell", "Conoco", "Sinclair"]);
}

#[tokio::test]
async fn running_check_is_not_reported_as_unavailable() {
    let (app, route) = plan_route_near(&LOW_BRIDGE).await;
    mock_route()
        .respond_with(ResponseTemplate::new(500).set_delay(Duration::from_hours(1)))
        .mount(&app.router)
        .await;
    app.start_workers();
    route.fetch_stops("fuel").await;
    wait_until("the check has reached the router", async || {
        (list_router_requests(&app).await.len() > 1).then_some(())
    })
    .await;

    let list = route.fetch_stops("fuel").await;

    assert_eq!(list["incompleteReason"], "checking_access");
}
