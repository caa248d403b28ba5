//! Several processes on one database. The `TestApp` is itself a replica, without job workers.

use std::io::Write;

use pullthru_server::jobs::{PurgeJob, enqueue_jobs};
use serde_json::Value;
use tokio::task::JoinHandle;

use super::{
    BLOCKED_BACKENDS, TableLock, WRITE_LOG_TABLE, assert_edit_can_be_retried, build_edit,
    create_client_with_trip,
};
use crate::support::{
    DatabaseFixture, ServerProcess, TestApp, TestClient, build_command, receive_event,
};

const FINISHED_PURGE: &str = "apalis.jobs where job_type = 'purge' and status = 'Done'";
const EXTRACT: &str = r#"<osm version="0.6">
    <node id="1" lat="35" lon="-111">
        <tag k="tourism" v="caravan_site"/><tag k="name" v="Pine RV"/>
    </node>
</osm>"#;

/// Also waits for the purge that a process runs at start-up, which a table lock would block.
async fn start_idle_process(app: &TestApp) -> ServerProcess {
    let process = ServerProcess::start(app).await;
    app.wait_for_row(FINISHED_PURGE).await;
    process
}

fn send_edit(
    process: &ServerProcess,
    client: &TestClient,
) -> JoinHandle<reqwest::Result<reqwest::Response>> {
    let request = process.build_request("PUT", "/trips");
    tokio::spawn(
        request
            .bearer_auth(&client.token)
            .json(&build_edit())
            .send(),
    )
}

#[tokio::test]
async fn session_outlives_the_process_that_created_it() {
    let app = TestApp::start().await;
    let (process, other_process) =
        tokio::join!(ServerProcess::start(&app), ServerProcess::start(&app));
    let response = process.build_request("POST", "/auth/guest").send().await;
    let session: Value = response.unwrap().json().await.unwrap();

    process.kill().await;

    let request = other_process.build_request("GET", "/trips");
    let response = request
        .bearer_auth(session["token"].as_str().unwrap())
        .send();
    assert_eq!(response.await.unwrap().status(), 200);
}

#[tokio::test]
async fn write_to_one_process_reaches_a_socket_of_another() {
    let app = TestApp::start().await;
    let process = ServerProcess::start(&app).await;
    let client = app.create_guest_client().await;
    let mut socket = client.connect_events().await;

    send_edit(&process, &client).await.unwrap().unwrap();

    assert_eq!(receive_event(&mut socket).await["kind"], "account_changed");
}

#[tokio::test]
async fn job_queued_by_one_process_runs_in_another() {
    let app = TestApp::start().await;
    let _process = start_idle_process(&app).await;
    app.create_guest_client().await;
    app.execute_sql("update sessions set expires_at = now()")
        .await;

    enqueue_jobs(&app.state.pool, &[PurgeJob], 0).await.unwrap();

    app.wait_for_row(FINISHED_PURGE).await;
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn job_of_a_killed_process_is_finished_by_another() {
    let app = TestApp::start().await;
    app.create_guest_client().await;
    app.execute_sql("update sessions set expires_at = now()")
        .await;
    let lock = TableLock::acquire(&app, "sign_in_codes").await;
    let process = ServerProcess::start(&app).await;
    app.wait_for_row(BLOCKED_BACKENDS).await;

    process.kill().await;
    lock.release().await;
    let _other_process = ServerProcess::start(&app).await;

    app.wait_for_row(FINISHED_PURGE).await;
    assert_eq!(app.count_rows("sessions").await, 0);
}

#[tokio::test]
async fn acknowledged_write_survives_a_kill() {
    let app = TestApp::start().await;
    let process = ServerProcess::start(&app).await;
    let client = create_client_with_trip(&app).await;
    let response = send_edit(&process, &client).await.unwrap().unwrap();
    assert_eq!(response.status(), 200);

    process.kill().await;

    assert_eq!(client.list_trip_titles().await, ["Edited"]);
}

#[tokio::test]
async fn write_of_a_killed_process_can_be_retried_on_another() {
    let app = TestApp::start().await;
    let process = start_idle_process(&app).await;
    let client = create_client_with_trip(&app).await;
    let lock = TableLock::acquire(&app, WRITE_LOG_TABLE).await;
    let response = send_edit(&process, &client);
    app.wait_for_row(BLOCKED_BACKENDS).await;

    process.kill().await;
    lock.release().await;

    assert!(response.await.unwrap().is_err());
    assert_edit_can_be_retried(&client).await;
}

/// To PostgreSQL, a stopped process looks like a failed host: its connections stay open.
#[tokio::test]
async fn write_of_a_stopped_process_does_not_keep_the_account_locked() {
    let app = TestApp::start().await;
    let process = start_idle_process(&app).await;
    let client = create_client_with_trip(&app).await;
    let lock = TableLock::acquire(&app, WRITE_LOG_TABLE).await;
    send_edit(&process, &client);
    app.wait_for_row(BLOCKED_BACKENDS).await;

    process.send_signal("STOP").await;
    lock.release().await;

    app.wait_for_row("(select from accounts for update skip locked) as unlocked_accounts")
        .await;
    assert_edit_can_be_retried(&client).await;
}

#[tokio::test]
async fn killed_import_leaves_the_previous_map_serving() {
    let DatabaseFixture {
        app,
        owner,
        route_id,
        ..
    } = DatabaseFixture::restore().await;
    let stops_path = format!("/places/along?routeId={route_id}&category=overnight");
    let expected_stops = owner.get_json(&stops_path).await;
    let expected_road_count = app.count_rows("restricted_roads").await;
    let mut extract = tempfile::NamedTempFile::with_suffix(".osm").unwrap();
    extract.write_all(EXTRACT.as_bytes()).unwrap();
    // The import writes places last, after it has replaced the restrictions.
    let lock = TableLock::acquire(&app, "places").await;
    let mut import = build_command(&app, "import-osm")
        .arg(extract.path())
        .spawn()
        .unwrap();
    app.wait_for_row(BLOCKED_BACKENDS).await;

    import.kill().await.unwrap();
    lock.release().await;

    let replica = app.start_replica().await;
    assert_eq!(
        replica.reuse_session(&owner).get_json(&stops_path).await,
        expected_stops
    );
    assert_eq!(
        app.count_rows("restricted_roads").await,
        expected_road_count
    );
}
