use serde_json::{Value, json};

use super::mock_router::mount_straight_router;
use super::{DESTINATION, ORIGIN, plan_route, start_app_with_road};
use crate::support::{TestApp, TestClient, assert_error};

/// Returns the route's owner, its URL path and the route.
async fn store_route() -> (TestApp, TestClient, String, Value) {
    let (app, client) = start_app_with_road(&[("maxheight", "12'8\"")]).await;
    mount_straight_router(&app).await;
    let route = plan_route(&client, &[ORIGIN, DESTINATION]).await;
    let path = format!("/routes/{}", route["routeId"].as_str().unwrap());
    (app, client, path, route)
}

#[tokio::test]
async fn another_replica_serves_a_stored_route() {
    let (app, client, path, route) = store_route().await;
    let replica = app.start_replica().await;

    let response = replica.reuse_session(&client).get(&path).await;

    response.assert_json_contains(&json!({
        "routeGeometry": route["routeGeometry"],
        "warnings": [{ "kind": "low_clearance", "heightIn": 152.0, "roadName": "Mill Road" }],
        "check": { "restrictionCount": 1, "lowestClearance": { "value": 152.0 } },
    }));
}

#[tokio::test]
async fn route_of_another_account_is_not_found() {
    let (app, _client, path, _route) = store_route().await;
    let other_client = app.create_guest_client().await;

    for path in [format!("{path}/avoided-restrictions"), path] {
        assert_error(&other_client.get(&path).await, 404, "route_not_found");
    }
}

#[tokio::test]
async fn cached_route_follows_a_change_of_owner() {
    let (app, client, path, _route) = store_route().await;
    let new_owner = app.create_guest_client().await;

    let update = sqlx::query("update routes set account_id = $1").bind(new_owner.account_id);
    update.execute(&app.state.pool).await.unwrap();

    new_owner.get(&path).await.assert_status_ok();
    client.get(&path).await.assert_status_not_found();
}

#[tokio::test]
async fn cached_route_is_not_found_once_purged() {
    let (app, client, path, _route) = store_route().await;

    sqlx::query("delete from routes")
        .execute(&app.state.pool)
        .await
        .unwrap();

    client.get(&path).await.assert_status_not_found();
}
