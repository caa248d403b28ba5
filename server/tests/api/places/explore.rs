use serde_json::{Value, json};

use crate::stops::support::{build_point, start_app_with_places};
use crate::support::{TestApp, assert_field_error};

async fn start_app() -> TestApp {
    start_app_with_places(&[
        ((0.0, 51.0), "tourism=camp_site|name=Distant|fee=no"),
        (
            (0.0, -49.0),
            "tourism=camp_site|name=Dry|fee=no|power_supply=no",
        ),
        (
            (30.0, 0.0),
            "tourism=camp_site|name=Municipal|fee=no|power_supply=yes",
        ),
        (
            (-20.0, 0.0),
            "tourism=camp_site|name=Untagged|maxlength=30'",
        ),
        (
            (0.0, 10.0),
            "tourism=caravan_site|name=Paid|fee=yes|power_supply=yes",
        ),
        ((1.0, 0.0), "amenity=fuel|name=Flying J"),
        ((2.0, 0.0), "highway=rest_area"),
    ])
    .await
}

/// Searches around the origin of the map. `query` starts with the value of `radiusMi`.
pub async fn fetch_page(app: &TestApp, query: &str) -> Value {
    let center = build_point((0.0, 0.0));
    let path = format!(
        "/places/explore?lat={}&lon={}&radiusMi={query}",
        center.lat, center.lon
    );
    app.create_guest_client().await.get_json(&path).await
}

pub fn list_place_names(page: &Value) -> Vec<&str> {
    let places = page["places"].as_array().unwrap().iter();
    places
        .map(|place| place["name"].as_str().unwrap())
        .collect()
}

#[tokio::test]
async fn lists_the_camps_within_the_radius_nearest_first() {
    let page = fetch_page(&start_app().await, "50").await;

    assert_eq!(
        list_place_names(&page),
        ["Paid", "Untagged", "Municipal", "Dry"]
    );
    assert_eq!(
        page["places"][0]["distanceMi"].as_f64().unwrap().round(),
        10.0
    );
}

#[tokio::test]
async fn filters_keep_only_places_known_to_match() {
    let app = start_app().await;

    for (query, expected_names) in [
        ("50&free=true", vec!["Municipal", "Dry"]),
        ("50&hookups=true", vec!["Paid", "Municipal"]),
        ("50&free=true&hookups=true", vec!["Municipal"]),
    ] {
        assert_eq!(
            list_place_names(&fetch_page(&app, query).await),
            expected_names
        );
    }
}

#[tokio::test]
async fn pages_cover_the_results_once() {
    let app = start_app().await;

    for (offset, expected_names, expected_next_offset) in [
        (0, vec!["Paid", "Untagged"], json!(2)),
        (2, vec!["Municipal", "Dry"], json!(null)),
        (u32::MAX, vec![], json!(null)),
    ] {
        let page = fetch_page(&app, &format!("50&limit=2&offset={offset}")).await;

        assert_eq!(list_place_names(&page), expected_names);
        assert_eq!(page["nextOffset"], expected_next_offset);
        assert_eq!(page["totalCount"], 4);
    }
}

#[tokio::test]
async fn place_too_short_for_the_rig_has_a_block() {
    let page = fetch_page(&start_app().await, "25&lengthFt=31").await;

    assert_eq!(page["places"][0].get("block"), None);
    assert_eq!(page["places"][1]["block"]["cause"], "place_restriction");
}

#[tokio::test]
async fn search_at_the_edge_of_the_grid_is_complete_and_empty() {
    let app = start_app().await;
    let client = app.create_guest_client().await;

    assert_eq!(
        client
            .get_json("/places/explore?lat=90&lon=180&radiusMi=250")
            .await,
        json!({ "places": [], "nextOffset": null, "totalCount": 0, "isComplete": true })
    );
}

#[tokio::test]
async fn value_outside_its_range_is_rejected() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (query, field, expected_message) in [
        (
            "radiusMi=251",
            "radiusMi",
            "Choose a distance from 1 to 250 mi.",
        ),
        (
            "radiusMi=NaN",
            "radiusMi",
            "Choose a distance from 1 to 250 mi.",
        ),
        (
            "radiusMi=25&limit=0",
            "limit",
            "Ask for 1 to 1,000 places at a time.",
        ),
        (
            "radiusMi=25&limit=1001",
            "limit",
            "Ask for 1 to 1,000 places at a time.",
        ),
    ] {
        let response = client
            .get(&format!("/places/explore?lat=39&lon=-105&{query}"))
            .await;

        assert_field_error(&response, field, expected_message);
    }
}
