mod deletions;
mod revisions;
mod rigs;
mod trips;

use axum_test::TestRequest;
use serde_json::json;

use crate::support::{TestApp, TestClient, build_trip};

/// Returns a client whose account has `trip-1`, titled "First", at revision 1.
async fn start_app_with_trip() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    put_title(&client, "First", 0).await.assert_status_ok();
    (app, client)
}

fn put_title(client: &TestClient, title: &str, base_revision: u32) -> TestRequest {
    client.put("/trips").json(&build_trip(
        json!({"title": title, "baseRevision": base_revision}),
    ))
}
