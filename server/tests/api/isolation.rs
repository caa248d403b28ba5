//! No endpoint or event gives one account the data of another.

use pullthru_server::events::{ServerEvent, publish_event};
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    DatabaseFixture, TestApp, TestClient, assert_error, build_rig_profile, build_trip,
    list_operations, receive_event,
};

/// Returns the owner of a rig and a trip, and a client of another account.
async fn create_two_accounts(app: &TestApp) -> (TestClient, TestClient) {
    let owner = app.create_signed_in_client("pat@example.com").await;
    owner.put_json("/rigs", &build_rig_profile(json!({}))).await;
    owner.put_json("/trips", &build_trip(json!({}))).await;
    (owner, app.create_guest_client().await)
}

#[tokio::test]
async fn lists_omit_the_records_and_tombstones_of_another_account() {
    let app = TestApp::start().await;
    let (owner, other_client) = create_two_accounts(&app).await;
    owner
        .put_json("/trips", &build_trip(json!({"id": "trip-2"})))
        .await;
    owner.delete("/trips/trip-2").await.assert_status_success();

    assert_eq!(
        other_client.get_json("/rigs").await,
        json!({"rigs": [], "cursor": 0})
    );
    assert_eq!(
        other_client.get_json("/trips").await,
        json!({"trips": [], "tombstones": [], "cursor": 0})
    );
}

#[tokio::test]
async fn writes_with_the_same_ids_do_not_change_another_account() {
    let app = TestApp::start().await;
    let (owner, other_client) = create_two_accounts(&app).await;
    let read_records = async || {
        [
            owner.get_json("/rigs").await,
            owner.get_json("/trips").await,
        ]
    };
    let expected = read_records().await;

    for request in [
        other_client.delete("/trips/trip-1"),
        other_client.put("/rigs").json(&build_rig_profile(
            json!({"name": "Other", "baseRevision": 1}),
        )),
        other_client
            .put("/trips")
            .json(&build_trip(json!({"title": "Other", "baseRevision": 1}))),
        other_client.delete("/account"),
    ] {
        request.await.assert_status_success();

        assert_eq!(read_records().await, expected);
    }
}

#[tokio::test]
async fn socket_gets_no_event_of_another_account() {
    let app = TestApp::start().await;
    let (owner, other_client) = create_two_accounts(&app).await;
    let mut other_socket = other_client.connect_events().await;
    let stops_changed = ServerEvent::StopsChanged {
        route_id: Uuid::new_v4(),
    };

    owner.delete("/trips/trip-1").await.assert_status_success();
    publish_event(&app.state.pool, owner.account_id, stops_changed)
        .await
        .unwrap();

    // Events arrive in order, so a leaked one would precede this marker.
    publish_event(
        &app.state.pool,
        other_client.account_id,
        ServerEvent::Resync,
    )
    .await
    .unwrap();
    assert_eq!(
        receive_event(&mut other_socket).await,
        json!({"kind": "resync"})
    );
}

/// Returns a request path for each operation that has a `routeId` parameter.
fn list_route_paths(route_id: Uuid) -> Vec<String> {
    list_operations()
        .into_iter()
        .filter(|(_, _, operation)| {
            let mut parameters = operation["parameters"].as_array().into_iter().flatten();
            parameters.any(|parameter| parameter["name"] == "routeId")
        })
        .map(|(_, path, _)| {
            let path = path.replace("{routeId}", &route_id.to_string());
            format!("{path}?routeId={route_id}&category=fuel&placeIds=node-1")
        })
        .collect()
}

#[tokio::test]
async fn route_of_another_account_is_a_404_even_if_a_trip_names_it() {
    let fixture = DatabaseFixture::restore().await;
    let other_client = fixture.app.create_guest_client().await;
    let trip = build_trip(json!({"routeId": fixture.route_id}));
    other_client.put_json("/trips", &trip).await;
    let paths = list_route_paths(fixture.route_id);
    assert!(!paths.is_empty());

    for path in paths {
        assert_ne!(fixture.owner.get(&path).await.status_code(), 404, "{path}");
        assert_error(&other_client.get(&path).await, 404, "route_not_found");
    }
}
