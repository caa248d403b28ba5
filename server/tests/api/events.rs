use pullthru_server::events::{ServerEvent, publish_event};
use serde_json::json;
use uuid::Uuid;

use crate::support::{
    TestApp, assert_error, build_rig_profile, build_trip, receive_close_code, receive_event,
    wait_until,
};

#[tokio::test]
async fn each_kind_of_write_reaches_a_socket_on_another_replica() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    let client = app.create_guest_client().await;
    let mut socket = replica.reuse_session(&client).connect_events().await;

    for request in [
        client.put("/rigs").json(&build_rig_profile(json!({}))),
        client.put("/trips").json(&build_trip(json!({}))),
        client.delete("/trips/trip-1"),
    ] {
        request.await.assert_status_success();

        assert_eq!(
            receive_event(&mut socket).await,
            json!({"kind": "account_changed"})
        );
    }
}

#[tokio::test]
async fn token_is_accepted_as_a_subprotocol() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let protocols = format!("bearer, {}", client.token);
    let response = app
        .server
        .get_websocket("/events")
        .add_header("sec-websocket-protocol", protocols)
        .await;
    response.assert_header("sec-websocket-protocol", "bearer");
    let mut socket = response.into_websocket().await;
    let route_id = Uuid::new_v4();

    publish_event(
        &app.state.pool,
        client.account_id,
        ServerEvent::StopsChanged { route_id },
    )
    .await
    .unwrap();

    assert_eq!(
        receive_event(&mut socket).await,
        json!({"kind": "stops_changed", "routeId": route_id})
    );
}

#[tokio::test]
async fn token_in_the_url_is_not_accepted() {
    let app = TestApp::start().await;
    let token = app.create_guest_client().await.token;

    let response = app
        .server
        .get_websocket(&format!("/events?token={token}"))
        .await;

    assert_error(&response, 401, "unauthorized");
}

#[tokio::test]
async fn request_without_an_upgrade_is_a_400() {
    let app = TestApp::start().await;

    assert_error(
        &app.create_guest_client().await.get("/events").await,
        400,
        "malformed_request",
    );
}

#[tokio::test]
async fn events_resume_with_a_resync_after_a_database_outage() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let mut socket = client.connect_events().await;
    client.put_json("/trips", &build_trip(json!({}))).await;
    receive_event(&mut socket).await;

    app.database.start_outage().await;
    app.database.end_outage().await;

    assert_eq!(receive_event(&mut socket).await["kind"], "resync");
    client.delete("/trips/trip-1").await.assert_status_success();
    wait_until("account_changed arrives", async || {
        (receive_event(&mut socket).await["kind"] == "account_changed").then_some(())
    })
    .await;
}

#[tokio::test]
async fn shutdown_closes_sockets_as_going_away() {
    let app = TestApp::start().await;
    let mut socket = app.create_guest_client().await.connect_events().await;

    app.state.shutdown.cancel();

    assert_eq!(receive_close_code(&mut socket).await, 1001);
}
