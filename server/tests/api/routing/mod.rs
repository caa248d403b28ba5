mod audit;
mod detours;
mod failures;
mod input;
pub mod mock_router;
mod planning;
mod storage;
mod surface;

use axum_test::TestResponse;
use pullthru_server::geometry::Coordinate;
use serde_json::{Value, json};

use self::mock_router::mount_straight_router;
use crate::osm::extract::ExtractBuilder;
use crate::support::{RigBuilder, TestApp, TestClient};

const ORIGIN: Coordinate = Coordinate {
    lat: 39.0,
    lon: -105.0,
};
const MIDPOINT: Coordinate = Coordinate {
    lat: 39.0,
    lon: -104.5,
};
const DESTINATION: Coordinate = Coordinate {
    lat: 39.0,
    lon: -104.0,
};

/// An app whose map is Mill Road from `ORIGIN` to `DESTINATION`, and whose router has no mocks.
async fn start_app_with_road(tags: &[(&str, &str)]) -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    ExtractBuilder::default()
        .road(&[ORIGIN, DESTINATION], tags)
        .import(&app)
        .await;
    let client = app.create_guest_client().await;
    (app, client)
}

async fn start_app_with_straight_router() -> (TestApp, TestClient) {
    let (app, client) = start_app_with_road(&[]).await;
    mount_straight_router(&app).await;
    (app, client)
}

async fn post_route(client: &TestClient, waypoints: &[Coordinate]) -> TestResponse {
    client
        .post("/route")
        .json(&json!({ "rig": RigBuilder::new().build(), "waypoints": waypoints }))
        .await
}

async fn plan_route(client: &TestClient, waypoints: &[Coordinate]) -> Value {
    let response = post_route(client, waypoints).await;
    response.assert_status_ok();
    response.json()
}
