use pullthru_server::jobs::{Job, PurgeJob};
use serde_json::json;

use crate::support::{TestApp, build_trip, wait_until};

async fn run_purge(app: &TestApp) {
    PurgeJob.run(app.state.clone()).await.unwrap();
}

#[tokio::test]
async fn workers_purge_expired_codes_and_counters() {
    let app = TestApp::start().await;
    app.request_code("pat@example.com").await;
    app.execute_sql("update sign_in_codes set expires_at = now()")
        .await;
    app.request_code("sam@example.com").await;
    app.execute_sql("update sign_in_counters set expires_at = now()")
        .await;

    app.start_workers();

    wait_until("counters are purged", async || {
        (app.count_rows("sign_in_counters").await == 0).then_some(())
    })
    .await;
    assert_eq!(app.count_rows("sign_in_codes").await, 1);
}

#[tokio::test]
async fn only_guests_without_a_session_are_purged() {
    let app = TestApp::start().await;
    let abandoned_guest = app.create_guest_client().await;
    app.create_signed_in_client("pat@example.com").await;
    app.execute_sql("update sessions set expires_at = now()")
        .await;
    app.create_guest_client().await;

    run_purge(&app).await;

    assert_eq!(
        app.count_rows(&format!(
            "accounts where id = '{}'",
            abandoned_guest.account_id
        ))
        .await,
        0
    );
    assert_eq!(app.count_rows("accounts").await, 2);
    assert_eq!(app.count_rows("sessions").await, 1);
}

#[tokio::test]
async fn unused_route_is_purged_after_90_days() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let recent_route_id = app.insert_route_row(&client, 89).await;
    app.insert_route_row(&client, 91).await;

    run_purge(&app).await;

    assert_eq!(app.count_rows("routes").await, 1);
    assert_eq!(
        app.count_rows(&format!("routes where id = '{recent_route_id}'"))
            .await,
        1
    );
}

#[tokio::test]
async fn route_is_kept_until_90_days_after_its_trip_is_deleted() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let route_id = app.insert_route_row(&client, 365).await;
    client
        .put_json("/trips", &build_trip(json!({"routeId": route_id})))
        .await;
    let count_routes_after = async |day_count: i32| {
        app.execute_sql(&format!(
            "update records set updated_at = now() - interval '{day_count} days'"
        ))
        .await;
        run_purge(&app).await;
        app.count_rows("routes").await
    };
    assert_eq!(count_routes_after(365).await, 1);

    client.delete("/trips/trip-1").await.assert_status_success();

    assert_eq!(count_routes_after(89).await, 1);
    assert_eq!(count_routes_after(91).await, 0);
}

#[tokio::test]
async fn only_finished_jobs_are_purged() {
    let app = TestApp::start().await;
    app.execute_sql(
        "insert into apalis.jobs (id, job_type, job, status, attempts, max_attempts, done_at)
         select apalis.generate_ulid(), 'test', '', status, attempts, 5, now() - interval '2 days'
         from (values ('Done', 5), ('Killed', 5), ('Failed', 5), ('Failed', 1), ('Pending', 1))
             as rows (status, attempts)",
    )
    .await;

    run_purge(&app).await;

    assert_eq!(app.count_rows("apalis.jobs").await, 2);
    assert_eq!(app.count_rows("apalis.jobs where attempts = 1").await, 2);
}
