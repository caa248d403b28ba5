use pullthru_server::geometry::decode_polyline;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::support::{EASTBOUND, Offset, TestRoute, build_point, start_app_with_places};
use crate::routing::mock_router::{list_router_requests, mock_route, respond_with_error};
use crate::support::TestApp;

/// 8.5 mi from both ends of `EASTBOUND`.
const RV_PARK_OFFSET: Offset = (7.5, 4.0);

async fn plan_route(waypoints: &[Offset]) -> (TestApp, TestRoute) {
    let app = start_app_with_places(&[
        (RV_PARK_OFFSET, "tourism=caravan_site|name=Pine RV"),
        ((3.0, 0.5), "amenity=fuel|name=Shell"),
        ((5.0, 3.0), "amenity=fuel|name=Distant"),
        ((9.0, 0.5), "amenity=fuel|name=Conoco|maxheight=11'"),
    ])
    .await;
    let route = TestRoute::plan(&app, waypoints).await;
    (app, route)
}

fn list_values<'a>(detours: &'a Value, key: &str) -> Vec<&'a Value> {
    let detours = detours.as_array().unwrap().iter();
    detours.map(|detour| &detour[key]).collect()
}

#[tokio::test]
async fn detour_is_what_the_stop_adds_to_the_route() {
    let (_app, route) = plan_route(&EASTBOUND).await;

    let detour = &route.fetch_detours("node-1").await[0];

    let [added_mi, added_min] = ["detourMi", "detourMin"].map(|key| detour[key].as_f64().unwrap());
    assert_eq!(
        format!("{added_mi:.1} mi, {added_min:.1} min"),
        "2.0 mi, 2.0 min"
    );
}

#[tokio::test]
async fn detours_keep_the_requested_order_and_omit_places_outside_the_corridor() {
    let (_app, route) = plan_route(&EASTBOUND).await;

    let detours = route.fetch_detours("node-2,node-3,way-99,node-1").await;

    assert_eq!(list_values(&detours, "placeId"), ["node-2", "node-1"]);
}

#[tokio::test]
async fn geometry_is_sent_on_request_and_leads_through_the_stop() {
    let (_app, route) = plan_route(&EASTBOUND).await;

    let detours = route.fetch_detours("node-1&includeGeometry=true").await;

    let points = decode_polyline(detours[0]["geometry"].as_str().unwrap()).unwrap();
    assert!(points[1].distance_m(build_point(RV_PARK_OFFSET)) < 1.0);
    assert_eq!(route.fetch_detours("node-1").await[0].get("geometry"), None);
}

#[tokio::test]
async fn route_miles_select_the_passes_of_an_out_and_back_route() {
    let (_app, route) = plan_route(&[(0.0, 0.0), (15.0, 0.0), (0.0, 0.0)]).await;

    let detours = route.fetch_detours("node-2,node-2&routeMiles=27,3").await;

    assert_eq!(list_values(&detours, "routeMile"), [27.0, 3.0]);
}

#[tokio::test]
async fn repeated_request_does_not_reach_the_router() {
    let (app, route) = plan_route(&EASTBOUND).await;
    let expected_detours = route.fetch_detours("node-1").await;
    app.router.reset().await;

    assert_eq!(route.fetch_detours("node-1").await, expected_detours);
    assert!(list_router_requests(&app).await.is_empty());
}

#[tokio::test]
async fn stop_with_its_own_broken_restriction_has_a_block_instead_of_a_detour() {
    let (_app, route) = plan_route(&EASTBOUND).await;

    let detour = &route.fetch_detours("node-4").await[0];

    assert_eq!(detour["block"]["cause"], "place_restriction");
    assert_eq!(detour["detourMi"], json!(null));
}

#[tokio::test]
async fn detour_without_a_legal_way_blocks_its_stop_in_the_list() {
    let (app, route) = plan_route(&EASTBOUND).await;
    mock_route()
        .respond_with(respond_with_error(442))
        .mount(&app.router)
        .await;

    let detours = route.fetch_detours("node-1").await;

    assert_eq!(detours[0]["block"]["cause"], "no_access");
    assert_eq!(
        route.fetch_stops("overnight").await["stops"][0]["blockReason"],
        "No mapped road that fits your rig reaches this stop."
    );
}

#[tokio::test]
async fn router_failure_omits_the_detour_and_blocks_nothing() {
    let (app, route) = plan_route(&EASTBOUND).await;
    mock_route()
        .respond_with(ResponseTemplate::new(500))
        .up_to_n_times(1)
        .mount(&app.router)
        .await;

    assert_eq!(route.fetch_detours("node-1").await, json!([]));
    assert_eq!(
        route.fetch_stops("overnight").await["stops"][0]["fits"],
        true
    );
    assert_eq!(route.fetch_detours("node-1").await[0]["placeId"], "node-1");
}
