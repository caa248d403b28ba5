//! Loss of the connection to PostgreSQL.

use super::proxy::{ConnectionFault, DatabaseProxy};
use super::{
    BLOCKED_BACKENDS, TableLock, WRITE_LOG_TABLE, assert_edit_can_be_retried, build_edit,
    create_client_with_trip,
};
use crate::support::{TestApp, TestClient, assert_error, receive_event};

/// Runs `inject_fault` while the transaction of the client's edit is open, and expects a 503.
async fn interrupt_edit(app: &TestApp, client: &TestClient, inject_fault: impl AsyncFnOnce()) {
    let lock = TableLock::acquire(app, WRITE_LOG_TABLE).await;
    let (response, ()) = tokio::join!(client.put("/trips").json(&build_edit()), async {
        app.wait_for_row(BLOCKED_BACKENDS).await;
        inject_fault().await;
    });
    lock.release().await;
    assert_error(&response, 503, "database_unavailable");
}

#[tokio::test]
async fn write_can_be_retried_after_its_backend_is_terminated() {
    let app = TestApp::start().await;
    let client = create_client_with_trip(&app).await;
    let statement = format!("select pg_terminate_backend(pid) from {BLOCKED_BACKENDS}");

    interrupt_edit(&app, &client, async || app.execute_sql(&statement).await).await;

    assert_edit_can_be_retried(&client).await;
}

#[tokio::test]
async fn write_can_be_retried_after_every_connection_is_closed() {
    let app = TestApp::start().await;
    let proxy = DatabaseProxy::start(app.database_url()).await;
    let replica = app.start_replica_at(proxy.url.as_str()).await;
    let client = create_client_with_trip(&replica).await;

    interrupt_edit(&app, &client, async || {
        proxy.inject_fault(ConnectionFault::Close)
    })
    .await;

    assert_edit_can_be_retried(&client).await;
}

#[tokio::test]
async fn events_resume_after_the_listener_connection_stalls() {
    let app = TestApp::start().await;
    let proxy = DatabaseProxy::start(app.database_url()).await;
    let replica = app.start_replica_at(proxy.url.as_str()).await;
    let client = app.create_guest_client().await;
    let mut socket = replica.reuse_session(&client).connect_events().await;
    client.put_json("/trips", &build_edit()).await;
    assert_eq!(receive_event(&mut socket).await["kind"], "account_changed");

    proxy.inject_fault(ConnectionFault::Stall);

    assert_eq!(receive_event(&mut socket).await["kind"], "resync");
    client.delete("/trips/trip-1").await.assert_status_success();
    assert_eq!(receive_event(&mut socket).await["kind"], "account_changed");
}
