use std::collections::HashMap;
use std::net::TcpListener;

use serde_json::{Value, json};
use wiremock::matchers::{method, path};
use wiremock::{Mock, ResponseTemplate};

use super::explore::{fetch_page, list_place_names};
use crate::stops::support::{
    EASTBOUND, Offset, TestRoute, build_extract, build_point, list_stop_names,
};
use crate::support::{TestApp, receive_event, wait_until};

const IMPORTED_STATION: (Offset, &str) = ((1.0, 0.1), "amenity=fuel|name=Imported");

fn build_elements() -> Value {
    let node = build_point((3.0, 0.1));
    json!([
        { "type": "node", "id": 7, "lat": node.lat, "lon": node.lon,
          "tags": { "amenity": "fuel", "name": "Shell" } },
        { "type": "way", "id": 7, "center": build_point((6.0, 0.1)),
          "tags": { "amenity": "fuel", "name": "Conoco" } },
        { "type": "relation", "id": 7, "center": build_point((0.5, 0.1)),
          "tags": { "tourism": "caravan_site", "name": "Pine RV" } },
        { "type": "relation", "id": 8, "tags": { "amenity": "fuel", "name": "No center" } },
    ])
}

fn respond_with_elements(elements: Value) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "elements": elements }))
}

/// Replaces the response of Overpass, and forgets its requests.
async fn set_response(app: &TestApp, response: ResponseTemplate) {
    app.overpass.reset().await;
    let mock = Mock::given(method("POST")).and(path("/api/interpreter"));
    mock.respond_with(response).mount(&app.overpass).await;
}

async fn start_app(imported_places: &[(Offset, &str)], response: ResponseTemplate) -> TestApp {
    let app = TestApp::builder().with_overpass().start().await;
    build_extract(imported_places).import(&app).await;
    set_response(&app, response).await;
    app
}

async fn list_queries(app: &TestApp) -> Vec<String> {
    let requests = app.overpass.received_requests().await.unwrap();
    requests
        .iter()
        .map(|request| serde_urlencoded::from_bytes(&request.body).unwrap())
        .map(|form: HashMap<String, String>| form["data"].clone())
        .collect()
}

/// Waits until a tile job matches the SQL `condition`.
async fn wait_for_job(app: &TestApp, condition: &str) {
    let jobs = format!("apalis.jobs where job_type = 'place_tiles' and {condition}");
    wait_until(&jobs, async || {
        (app.count_rows(&jobs).await > 0).then_some(())
    })
    .await;
}

/// Plans a route whose only tile Overpass has supplied.
async fn plan_fetched_route(imported_places: &[(Offset, &str)]) -> (TestApp, TestRoute) {
    let app = start_app(imported_places, respond_with_elements(build_elements())).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    app.start_workers();
    wait_for_job(&app, "status = 'Done'").await;
    (app, route)
}

/// Plans a route for whose only tile Overpass has failed with `response`.
async fn plan_failed_route(response: ResponseTemplate) -> (TestApp, TestRoute) {
    let app = start_app(&[], response).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    app.start_workers();
    route.wait_for_fuel_list(Some("places_unavailable")).await;
    (app, route)
}

#[tokio::test]
async fn lists_stops_that_came_only_from_overpass() {
    let (_app, route) = plan_fetched_route(&[]).await;

    let fuel_list = route.fetch_stops("fuel").await;
    let overnight_list = route.fetch_stops("overnight").await;

    assert_eq!(list_stop_names(&fuel_list), ["Shell", "Conoco"]);
    assert_eq!(list_stop_names(&overnight_list), ["Pine RV"]);
    assert_eq!(fuel_list["isComplete"], true);
}

#[tokio::test]
async fn one_query_for_a_tile_serves_every_route_through_it() {
    let (app, _route) = plan_fetched_route(&[]).await;

    let other_route = TestRoute::plan(&app, &[(9.0, 0.0), (2.0, 0.0)]).await;

    assert_eq!(other_route.fetch_stops("fuel").await["isComplete"], true);
    let queries = list_queries(&app).await;
    assert_eq!(queries.len(), 1);
    assert!(queries[0].starts_with("[out:json][timeout:60][bbox:39.0,-105.0,39.5,-104.5];"));
}

#[tokio::test]
async fn list_is_loading_until_an_event_announces_its_tile() {
    let app = start_app(&[], respond_with_elements(json!([]))).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    let mut socket = route.client.connect_events().await;
    assert_eq!(
        route.fetch_stops("fuel").await["incompleteReason"],
        "loading_places"
    );

    app.start_workers();

    assert_eq!(receive_event(&mut socket).await["routeId"], route.id);
    assert_eq!(route.fetch_stops("fuel").await["isComplete"], true);
}

#[tokio::test]
async fn fetched_tile_replaces_its_imported_places() {
    let (_app, route) = plan_fetched_route(&[IMPORTED_STATION]).await;

    assert_eq!(
        list_stop_names(&route.fetch_stops("fuel").await),
        ["Shell", "Conoco"]
    );
}

#[tokio::test]
async fn later_import_replaces_a_fetched_tile() {
    let (app, route) = plan_fetched_route(&[]).await;

    build_extract(&[IMPORTED_STATION]).import(&app).await;

    assert_eq!(
        list_stop_names(&route.fetch_stops("fuel").await),
        ["Imported"]
    );
}

#[tokio::test]
async fn week_old_tile_answers_while_it_is_fetched_again() {
    let (app, route) = plan_fetched_route(&[]).await;
    set_response(&app, respond_with_elements(json!([]))).await;
    app.execute_sql("update place_tiles set overpass_fetched_at = now() - interval '7 days'")
        .await;
    let replica = app.start_replica().await;
    let client = replica.reuse_session(&route.client);
    let mut socket = client.connect_events().await;
    let route = TestRoute { client, ..route };

    let stale_list = route.fetch_stops("fuel").await;
    receive_event(&mut socket).await;

    assert_eq!(list_stop_names(&stale_list), ["Shell", "Conoco"]);
    assert_eq!(route.fetch_stops("fuel").await["stops"], json!([]));
}

#[tokio::test]
async fn area_that_several_tiles_return_is_listed_once() {
    let app = start_app(&[], respond_with_elements(json!([build_elements()[1]]))).await;
    let route = TestRoute::plan(&app, &[(0.0, 0.0), (30.0, 0.0)]).await;
    app.start_workers();

    let list = route.wait_for_fuel_list(None).await;

    assert_eq!(list_queries(&app).await.len(), 2);
    assert_eq!(list_stop_names(&list), ["Conoco"]);
}

#[tokio::test]
async fn partial_or_invalid_response_stores_nothing_and_is_retried() {
    let partial_body =
        json!({ "elements": build_elements(), "remark": "runtime error: timed out" });
    for response in [
        ResponseTemplate::new(200).set_body_json(partial_body),
        ResponseTemplate::new(200).set_body_string("<html>duplicate_query</html>"),
        ResponseTemplate::new(200).set_body_string(r#"{"elements": [{"type": "no"#),
        ResponseTemplate::new(200).set_body_json(json!({ "status": "ok" })),
        ResponseTemplate::new(504),
    ] {
        let (app, route) = plan_failed_route(response).await;
        assert_eq!(route.fetch_stops("fuel").await["stops"], json!([]));

        set_response(&app, respond_with_elements(build_elements())).await;
        app.execute_sql("update apalis.jobs set run_at = now()")
            .await;

        let list = route.wait_for_fuel_list(None).await;
        assert_eq!(list_stop_names(&list), ["Shell", "Conoco"]);
    }
}

#[tokio::test]
async fn rate_limit_pauses_the_jobs_of_other_tiles_too() {
    let (app, _route) = plan_failed_route(ResponseTemplate::new(429)).await;

    let other_route = TestRoute::plan(&app, &[(100.0, 0.0), (110.0, 0.0)]).await;

    let list = other_route.fetch_stops("fuel").await;
    assert_eq!(list["incompleteReason"], "places_unavailable");
    assert_eq!(list_queries(&app).await.len(), 1);
}

#[tokio::test]
async fn rejected_query_is_not_retried() {
    for status in [400, 406] {
        let (app, _route) = plan_failed_route(ResponseTemplate::new(status)).await;

        wait_for_job(&app, "status = 'Killed'").await;

        assert_eq!(list_queries(&app).await.len(), 1);
    }
}

#[tokio::test]
async fn imported_places_answer_while_overpass_is_down() {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap());
    // Closes each connection without a response.
    std::thread::spawn(move || listener.incoming().for_each(drop));
    let app = TestApp::builder()
        .with_config(move |config| config.overpass_url = url.parse().ok())
        .with_workers()
        .start()
        .await;
    build_extract(&[IMPORTED_STATION]).import(&app).await;
    let route = TestRoute::plan(&app, &EASTBOUND).await;
    wait_for_job(&app, "status = 'Failed'").await;

    let list = route.fetch_stops("fuel").await;

    assert_eq!(list_stop_names(&list), ["Imported"]);
    assert_eq!(list["isComplete"], true);
}

#[tokio::test]
async fn explore_fetches_only_its_nearest_tiles() {
    let app = start_app(&[], respond_with_elements(build_elements())).await;
    assert_eq!(fetch_page(&app, "250").await["isComplete"], false);

    app.start_workers();

    let page = wait_until("the search is complete", async || {
        Some(fetch_page(&app, "250").await).filter(|page| page["isComplete"] == true)
    })
    .await;
    assert_eq!(list_place_names(&page), ["Pine RV"]);
    assert_eq!(list_queries(&app).await.len(), 12);
}

#[tokio::test]
async fn tiles_of_a_route_are_fetched_before_those_of_explore() {
    let app = start_app(&[], respond_with_elements(json!([]))).await;
    fetch_page(&app, "250").await;
    let route = TestRoute::plan(&app, &[(2.0, 345.0), (12.0, 345.0)]).await;
    route.fetch_stops("fuel").await;

    app.start_workers();

    route.wait_for_fuel_list(None).await;
    assert!(list_queries(&app).await[0].contains("[bbox:44.0,-105.0,44.5,-104.5]"));
}
