//! A flat map measured in miles, on which the mock router drives in straight lines.

use itertools::Itertools;
use pullthru_server::geometry::{Coordinate, LocalPlane};
use pullthru_server::rigs::Rig;
use pullthru_server::units::METERS_PER_MILE;
use serde_json::{Value, json};
use wiremock::matchers::path;
use wiremock::{Mock, Request, ResponseTemplate};

use crate::osm::extract::ExtractBuilder;
use crate::routing::mock_router::mount_straight_router;
use crate::support::{RigBuilder, TestApp, TestClient, wait_until};

/// Miles east and north of `ORIGIN`.
pub type Offset = (f64, f64);

const ORIGIN: Coordinate = Coordinate {
    lat: 39.25,
    lon: -104.9,
};
/// Its corridor lies within one tile.
pub const EASTBOUND: [Offset; 2] = [(0.0, 0.0), (15.0, 0.0)];

pub fn build_point((east_mi, north_mi): Offset) -> Coordinate {
    let meters_per_degree = LocalPlane::new(ORIGIN).project(Coordinate {
        lat: ORIGIN.lat + 1.0,
        lon: ORIGIN.lon + 1.0,
    });
    Coordinate {
        lat: ORIGIN.lat + north_mi * METERS_PER_MILE / meters_per_degree.y,
        lon: ORIGIN.lon + east_mi * METERS_PER_MILE / meters_per_degree.x,
    }
}

/// Each place has tags written as `key=value|key=value`. Their ids are `node-1`, `node-2` and so on.
pub fn build_extract(places: &[(Offset, &str)]) -> ExtractBuilder {
    let extract = places
        .iter()
        .fold(ExtractBuilder::default(), |extract, &(offset, tags)| {
            let tags = tags.split('|').map(|tag| tag.split_once('=').unwrap());
            extract.node(build_point(offset), &tags.collect_vec())
        });
    extract.road(&EASTBOUND.map(build_point), &[])
}

pub async fn start_app_with_places(places: &[(Offset, &str)]) -> TestApp {
    let app = TestApp::start().await;
    build_extract(places).import(&app).await;
    app
}

/// Mocks a router that has a road at every position, and drives in straight lines.
pub async fn mount_router(app: &TestApp) {
    mount_straight_router(app).await;
    let respond_with_road = |request: &Request| {
        let location = &request.body_json::<Value>().unwrap()["locations"][0];
        let edge = json!({ "correlated_lat": location["lat"], "correlated_lon": location["lon"] });
        ResponseTemplate::new(200).set_body_json(json!([{ "edges": [edge] }]))
    };
    Mock::given(path("/locate"))
        .respond_with(respond_with_road)
        .mount(&app.router)
        .await;
}

/// A stored route, with a client of the guest who owns it.
pub struct TestRoute {
    pub client: TestClient,
    pub id: String,
}

impl TestRoute {
    pub async fn plan(app: &TestApp, waypoints: &[Offset]) -> Self {
        Self::plan_for_rig(app, waypoints, RigBuilder::new().build()).await
    }

    pub async fn plan_for_rig(app: &TestApp, waypoints: &[Offset], rig: Rig) -> Self {
        mount_router(app).await;
        let client = app.create_guest_client().await;
        let waypoints = waypoints.iter().copied().map(build_point).collect_vec();
        let request = client
            .post("/route")
            .json(&json!({ "rig": rig, "waypoints": waypoints }));
        let route: Value = request.expect_success().await.json();
        let id = route["routeId"].as_str().unwrap().to_owned();
        Self { client, id }
    }

    pub fn build_stops_path(&self, category: &str) -> String {
        format!("/places/along?routeId={}&category={category}", self.id)
    }

    /// `query` starts with the value of `placeIds`.
    pub fn build_detours_path(&self, query: &str) -> String {
        format!("/places/detours?routeId={}&placeIds={query}", self.id)
    }

    pub async fn fetch_stops(&self, category: &str) -> Value {
        self.client.get_json(&self.build_stops_path(category)).await
    }

    pub async fn fetch_detours(&self, query: &str) -> Value {
        self.client.get_json(&self.build_detours_path(query)).await["detours"].take()
    }

    /// Polls the fuel list until its `incompleteReason` is `expected_reason`.
    pub async fn wait_for_fuel_list(&self, expected_reason: Option<&str>) -> Value {
        let description = format!("incompleteReason is {expected_reason:?}");
        wait_until(&description, async || {
            let list = self.fetch_stops("fuel").await;
            (list["incompleteReason"].as_str() == expected_reason).then_some(list)
        })
        .await
    }
}

pub fn list_stop_names(list: &Value) -> Vec<&str> {
    let stops = list["stops"].as_array().unwrap().iter();
    stops
        .map(|stop| stop["place"]["name"].as_str().unwrap())
        .collect()
}
