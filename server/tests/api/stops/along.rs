use serde_json::json;

use super::support::{
    EASTBOUND, Offset, TestRoute, build_extract, list_stop_names, start_app_with_places,
};
use crate::support::RigBuilder;

/// Describes each pass of one station as "route mile, off-route miles, side".
async fn list_passes(waypoints: &[Offset], station: Offset) -> Vec<String> {
    let app = start_app_with_places(&[(station, "amenity=fuel|name=Shell")]).await;
    let route = TestRoute::plan(&app, waypoints).await;
    let list = route.fetch_stops("fuel").await;
    let stops = list["stops"].as_array().unwrap().iter();
    stops
        .map(|stop| {
            let [route_mile, off_route_mi] =
                ["routeMile", "offRouteMi"].map(|key| stop[key].as_f64().unwrap());
            let side = stop["side"].as_str().unwrap();
            format!("{route_mile:.1}, {off_route_mi:.2}, {side}")
        })
        .collect()
}

#[tokio::test]
async fn stop_has_its_route_mile_off_route_distance_and_side() {
    assert_eq!(
        list_passes(&EASTBOUND, (6.0, -0.25)).await,
        ["6.0, 0.25, right"]
    );
}

#[tokio::test]
async fn out_and_back_route_lists_a_stop_once_on_each_side() {
    let waypoints = [(0.0, 0.0), (15.0, 0.0), (0.0, 0.0)];

    assert_eq!(
        list_passes(&waypoints, (6.0, -0.25)).await,
        ["6.0, 0.25, right", "24.0, 0.25, left"]
    );
}

#[tokio::test]
async fn loop_lists_a_stop_near_its_start_at_both_ends() {
    let waypoints = [(0.0, 0.0), (8.0, 0.0), (8.0, 8.0), (0.0, 8.0), (0.0, 0.0)];

    assert_eq!(
        list_passes(&waypoints, (0.5, 0.3)).await,
        ["0.5, 0.30, left", "31.7, 0.50, left"]
    );
}

#[tokio::test]
async fn stop_at_a_bend_is_listed_once_at_its_nearest_point() {
    let waypoints = [(0.0, 0.0), (8.0, 0.0), (8.0, 8.0)];

    assert_eq!(
        list_passes(&waypoints, (7.8, 0.6)).await,
        ["8.6, 0.20, left"]
    );
    assert_eq!(
        list_passes(&waypoints, (8.3, -0.4)).await,
        ["8.0, 0.50, right"]
    );
}

#[tokio::test]
async fn route_without_stops_has_complete_empty_lists() {
    let app = start_app_with_places(&[]).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;

    for category in ["fuel", "overnight"] {
        assert_eq!(
            route.fetch_stops(category).await,
            json!({ "stops": [], "isComplete": true })
        );
    }
}

#[tokio::test]
async fn fuel_list_has_the_named_stations_within_one_mile_in_route_order() {
    let app = start_app_with_places(&[
        ((9.0, 0.99), "amenity=fuel|name=Shell"),
        ((7.0, 1.01), "amenity=fuel|name=Distant"),
        ((5.0, 0.1), "amenity=fuel"),
        ((3.0, 0.1), "amenity=fuel|brand=Conoco"),
        ((1.0, 0.1), "tourism=caravan_site|name=Pine RV"),
    ])
    .await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;

    let list = route.fetch_stops("fuel").await;

    assert_eq!(list_stop_names(&list), ["Conoco", "Shell"]);
}

#[tokio::test]
async fn overnight_list_has_each_kind_of_overnight_stop_within_five_miles() {
    let app = start_app_with_places(&[
        ((1.0, 4.99), "tourism=caravan_site|name=Pine RV"),
        ((2.0, 5.01), "tourism=caravan_site|name=Distant"),
        ((3.0, 0.1), "tourism=camp_site"),
        ((4.0, 0.1), "highway=rest_area"),
        ((5.0, 0.1), "shop=supermarket|brand:wikidata=Q483551"),
        ((6.0, 3.0), "amenity=fuel|name=Flying J"),
        ((7.0, 0.1), "amenity=fuel|name=Shell"),
    ])
    .await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;

    let list = route.fetch_stops("overnight").await;

    assert_eq!(
        list_stop_names(&list),
        [
            "Pine RV",
            "Unnamed campground",
            "Rest area",
            "Walmart",
            "Flying J"
        ]
    );
}

#[tokio::test]
async fn stop_is_blocked_only_for_a_rig_above_its_own_restriction() {
    let app = start_app_with_places(&[((5.0, 1.0), "tourism=caravan_site|maxlength=35'")]).await;

    for (length_ft, expected_reason) in [
        (35.0, None),
        (36.0, Some("This stop has a length limit of 35 ft.")),
    ] {
        let rig = RigBuilder::new().length_ft(length_ft).build();
        let route = TestRoute::plan_for_rig(&app, &EASTBOUND, rig).await;

        let stop = &route.fetch_stops("overnight").await["stops"][0];

        assert_eq!(stop["fits"], expected_reason.is_none());
        assert_eq!(stop["blockReason"].as_str(), expected_reason);
    }
}

#[tokio::test]
async fn camp_for_one_kind_of_rv_is_blocked_for_the_other() {
    let app = start_app_with_places(&[
        ((3.0, 1.0), "tourism=caravan_site|caravans=yes|motorhome=no"),
        ((6.0, 1.0), "tourism=caravan_site|caravans=no|motorhome=yes"),
    ])
    .await;

    for (rig, expected_reasons) in [
        (
            RigBuilder::new(),
            [Some("This stop has a ban on motorhomes."), None],
        ),
        (
            RigBuilder::new().towing(),
            [None, Some("This stop has a ban on trailers.")],
        ),
    ] {
        let route = TestRoute::plan_for_rig(&app, &EASTBOUND, rig.build()).await;

        let stops = &route.fetch_stops("overnight").await["stops"];

        assert_eq!(
            [0, 1].map(|index| stops[index]["blockReason"].as_str()),
            expected_reasons
        );
    }
}

#[tokio::test]
async fn new_import_replaces_the_stops_of_a_stored_route() {
    let app = start_app_with_places(&[((5.0, 0.1), "amenity=fuel|name=Shell")]).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    route.fetch_stops("fuel").await;

    build_extract(&[((9.0, 0.1), "amenity=fuel|name=Conoco")])
        .import(&app)
        .await;

    assert_eq!(
        list_stop_names(&route.fetch_stops("fuel").await),
        ["Conoco"]
    );
}
