use serde_json::{Value, json};
use wiremock::matchers::path_regex;
use wiremock::{Mock, Request, ResponseTemplate};

use crate::support::{TestApp, assert_error, merge_fields};

const LON: f64 = -109.55;
const REVERSE_PATH: &str = "/geocode/reverse?lat=38.5&lon=-109.5";

fn build_feature(layer: &str, name: &str, lat: f64, properties: Value) -> Value {
    json!({
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [LON, lat]},
        "properties": merge_fields(json!({"type": layer, "name": name, "state": "Utah"}), properties),
    })
}

async fn start_app(response: ResponseTemplate) -> TestApp {
    let app = TestApp::start().await;
    Mock::given(path_regex("^/(api|reverse)$"))
        .respond_with(response)
        .mount(&app.geocoder)
        .await;
    app.import_rv_parks(&[("way-7", "Moab Rim RV", 38.5, LON)])
        .await;
    app
}

async fn start_app_with_features(features: &[Value]) -> TestApp {
    start_app(ResponseTemplate::new(200).set_body_json(json!({"features": features}))).await
}

async fn search_locations(app: &TestApp, query: &str) -> Vec<Value> {
    let list = app
        .create_guest_client()
        .await
        .get_json(&format!("/geocode?{query}"))
        .await;
    list["results"].as_array().unwrap().clone()
}

async fn get_geocoder_request(app: &TestApp) -> Request {
    app.geocoder.received_requests().await.unwrap().remove(0)
}

#[tokio::test]
async fn towns_come_before_our_places_and_landmarks_after() {
    let town = build_feature("city", "Moab", 38.57, json!({"county": "Grand"}));
    let museum = build_feature("house", "Moab Museum", 38.58, json!({"city": "Moab"}));
    let app = start_app_with_features(&[town, museum]).await;

    let results = search_locations(&app, "q=moab").await;

    assert_eq!(
        results,
        [
            json!({"name": "Moab, UT", "description": "Grand, Utah", "kind": "town",
                   "lat": 38.57, "lon": LON, "placeId": null}),
            json!({"name": "Moab Rim RV", "description": null, "kind": "rv_park",
                   "lat": 38.5, "lon": LON, "placeId": "way-7"}),
            json!({"name": "Moab Museum", "description": "Moab, UT", "kind": "landmark",
                   "lat": 38.58, "lon": LON, "placeId": null}),
        ]
    );
}

#[tokio::test]
async fn request_has_the_trimmed_text_position_and_user_agent() {
    let app = start_app_with_features(&[]).await;

    search_locations(&app, "q=%20Bed%20%20%26%20Breakfast&lat=38.5&lon=-109.5").await;

    let request = get_geocoder_request(&app).await;
    let expected = "q=Bed+%26+Breakfast&lang=en&countrycode=US&limit=10&lat=38.5&lon=-109.5";
    assert_eq!(request.url.query(), Some(expected));
    let user_agent = format!(
        "Pullthru/{} (codes@pullthru.test)",
        env!("CARGO_PKG_VERSION")
    );
    assert_eq!(request.headers["user-agent"], user_agent);
}

#[tokio::test]
async fn region_scope_searches_only_towns_counties_and_states() {
    let app = start_app_with_features(&[]).await;

    let results = search_locations(&app, "q=moab&scope=regions").await;

    assert!(results.is_empty());
    let url = get_geocoder_request(&app).await.url;
    assert!(
        url.as_str()
            .ends_with("&layer=city&layer=county&layer=state"),
        "{url}"
    );
}

#[tokio::test]
async fn segments_of_one_street_are_one_result() {
    let build_street =
        |lat, city| build_feature("street", "Main Street", lat, json!({"city": city}));
    let streets = [
        build_street(38.55, "Moab"),
        build_street(38.59, "Moab"),
        build_street(37.0, "Kanab"),
    ];
    let app = start_app_with_features(&streets).await;

    let results = search_locations(&app, "q=main+street").await;

    let descriptions: Vec<_> = results
        .iter()
        .map(|result| &result["description"])
        .collect();
    assert_eq!(descriptions, ["Moab, UT", "Kanab, UT"]);
}

#[tokio::test]
async fn distant_branches_of_a_business_stay_separate() {
    let stores =
        [38.55, 38.59].map(|lat| build_feature("house", "Market", lat, json!({"city": "Moab"})));
    let app = start_app_with_features(&stores).await;

    assert_eq!(search_locations(&app, "q=market").await.len(), 2);
}

#[tokio::test]
async fn feature_beside_our_place_of_the_same_name_only_adds_its_town() {
    let office = build_feature("house", "Moab Rim RV", 38.5005, json!({"city": "Moab"}));
    let app = start_app_with_features(&[office]).await;

    let results = search_locations(&app, "q=moab+rim").await;

    assert_eq!(results.len(), 1);
    assert_eq!(
        [&results[0]["placeId"], &results[0]["description"]],
        ["way-7", "Moab, UT"]
    );
}

#[tokio::test]
async fn our_place_has_its_id_when_only_the_geocoder_matches_the_text() {
    let park = build_feature(
        "house",
        "Moab Rim RV",
        38.5,
        json!({"osm_type": "W", "osm_id": 7}),
    );
    let app = start_app_with_features(&[park]).await;

    assert_eq!(
        search_locations(&app, "q=maob+rimm").await[0]["placeId"],
        "way-7"
    );
}

#[tokio::test]
async fn any_geocoder_failure_is_search_unavailable() {
    for upstream_response in [
        ResponseTemplate::new(400).set_body_json(json!({"message": "internal failure"})),
        ResponseTemplate::new(502),
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(200).set_body_json(json!({"features": 7})),
        ResponseTemplate::new(200).set_delay(std::time::Duration::from_hours(1)),
    ] {
        let app = start_app(upstream_response).await;

        let response = app.create_guest_client().await.get("/geocode?q=moab").await;

        assert_error(&response, 503, "search_unavailable");
    }
}

#[tokio::test]
async fn feature_with_an_invalid_position_is_omitted() {
    let app = start_app_with_features(&[build_feature("city", "Ely", 999.0, json!({}))]).await;

    assert!(search_locations(&app, "q=ely").await.is_empty());
}

#[tokio::test]
async fn reverse_lookup_returns_the_town() {
    let app = start_app_with_features(&[build_feature("city", "Moab", 38.57, json!({}))]).await;

    let list = app.create_guest_client().await.get_json(REVERSE_PATH).await;

    assert_eq!(list["results"][0]["name"], "Moab, UT");
}

#[tokio::test]
async fn reverse_request_has_only_parameters_that_photon_accepts() {
    let app = start_app_with_features(&[]).await;

    app.create_guest_client().await.get_json(REVERSE_PATH).await;

    let url = get_geocoder_request(&app).await.url;
    let expected = "lat=38.5&lon=-109.5&radius=50.0&layer=city&lang=en&limit=1";
    assert_eq!((url.path(), url.query()), ("/reverse", Some(expected)));
}
