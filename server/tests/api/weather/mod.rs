mod source;

use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use wiremock::ResponseTemplate;

use crate::support::{TestApp, assert_error};
use source::{
    ALERTS, FORECAST, HOURLY_FORECAST, POINTS, build_override, fail_next_request, list_requests,
    start_app,
};

const WEATHER_PATH: &str = "/weather/node-1";

async fn age_reports(app: &TestApp, minutes: u32) {
    let statement =
        format!("update weather_reports set expires_at = expires_at - interval '{minutes} min'");
    app.execute_sql(&statement).await;
}

#[tokio::test]
async fn snapshot_has_current_conditions_alerts_and_three_days() {
    let (_app, client) = start_app().await;

    let response = client.get(WEATHER_PATH).await;

    let full_day = json!({"condition": "Partly Cloudy", "highF": 68, "lowF": 30, "windMph": 35});
    response.assert_json_contains(&json!({
        "placeId": "node-1",
        "tempF": 55,
        "condition": "Partly Cloudy",
        "windMph": 12,
        "alerts": ["Wind Advisory"],
        "areAlertsKnown": true,
        "forecast": [{"windMph": 35}, full_day, full_day],
    }));
    assert_eq!(
        response.json::<serde_json::Value>()["forecast"]
            .as_array()
            .unwrap()
            .len(),
        3
    );
}

#[tokio::test]
async fn point_is_sent_with_at_most_four_decimals() {
    let (app, client) = start_app().await;

    client.get_json(WEATHER_PATH).await;

    assert_eq!(
        list_requests(&app, POINTS).await,
        ["/points/35.1988,-111.65"]
    );
    assert_eq!(
        list_requests(&app, ALERTS).await,
        ["/alerts/active?point=35.1988%2C-111.65&status=actual"]
    );
}

#[tokio::test]
async fn concurrent_rows_cause_one_request_per_cell() {
    let (app, client) = start_app().await;
    let paths = ["/weather/node-1", "/weather/node-2", "/weather/node-3"].repeat(3);

    join_all(paths.iter().map(|path| client.get_json(path))).await;

    assert_eq!(list_requests(&app, POINTS).await.len(), 3);
    for path_pattern in [FORECAST, HOURLY_FORECAST, ALERTS] {
        assert_eq!(
            list_requests(&app, path_pattern).await.len(),
            1,
            "{path_pattern}"
        );
    }
}

#[tokio::test]
async fn snapshot_is_shared_by_replicas_for_30_minutes() {
    let (app, client) = start_app().await;
    let replica = app.start_replica().await;
    client.get_json(WEATHER_PATH).await;

    for (elapsed_minutes, expected_request_count) in [(27, 1), (3, 2)] {
        age_reports(&app, elapsed_minutes).await;
        replica.reuse_session(&client).get_json(WEATHER_PATH).await;

        assert_eq!(
            list_requests(&app, FORECAST).await.len(),
            expected_request_count
        );
    }
    assert_eq!(list_requests(&app, POINTS).await.len(), 1);
}

#[tokio::test]
async fn last_snapshot_is_returned_when_the_source_fails() {
    for upstream_response in [
        ResponseTemplate::new(500),
        ResponseTemplate::new(200).set_body_string("<html>"),
        ResponseTemplate::new(200).set_delay(Duration::from_hours(1)),
    ] {
        let (app, client) = start_app().await;
        let last_snapshot = client.get_json(WEATHER_PATH).await;
        age_reports(&app, 30).await;

        build_override(FORECAST, upstream_response)
            .mount(&app.weather)
            .await;

        assert_eq!(client.get_json(WEATHER_PATH).await, last_snapshot);
    }
}

#[tokio::test]
async fn source_failure_without_a_snapshot_is_a_503() {
    let (app, client) = start_app().await;
    let empty_forecast = json!({"properties": {"updateTime": chrono::Utc::now(), "periods": []}});

    for upstream_response in [
        ResponseTemplate::new(500),
        ResponseTemplate::new(200).set_body_json(json!({"properties": 7})),
        ResponseTemplate::new(200).set_body_json(empty_forecast),
    ] {
        let _mock = build_override(FORECAST, upstream_response)
            .mount_as_scoped(&app.weather)
            .await;

        assert_error(&client.get(WEATHER_PATH).await, 503, "weather_unavailable");
    }
}

#[tokio::test]
async fn intermittent_server_error_is_retried() {
    let (app, client) = start_app().await;
    fail_next_request(&app, FORECAST, 500).await;

    assert_eq!(client.get_json(WEATHER_PATH).await["tempF"], 55);
}

#[tokio::test]
async fn rate_limit_response_is_not_retried() {
    let (app, client) = start_app().await;
    fail_next_request(&app, POINTS, 429).await;

    assert_error(&client.get(WEATHER_PATH).await, 503, "weather_unavailable");
    assert_eq!(list_requests(&app, POINTS).await.len(), 1);
}

#[tokio::test]
async fn failed_alerts_are_unknown_and_requested_again_after_two_minutes() {
    let (app, client) = start_app().await;
    fail_next_request(&app, ALERTS, 400).await;
    assert_eq!(client.get_json(WEATHER_PATH).await["areAlertsKnown"], false);

    age_reports(&app, 2).await;

    assert_eq!(
        client.get_json(WEATHER_PATH).await["alerts"],
        json!(["Wind Advisory"])
    );
}

#[tokio::test]
async fn point_outside_coverage_is_a_404_and_requested_once() {
    let null_grid = json!({"properties": {"gridId": null, "gridX": null, "gridY": null}});
    for upstream_response in [
        ResponseTemplate::new(404),
        ResponseTemplate::new(200).set_body_json(null_grid),
    ] {
        let (app, client) = start_app().await;
        build_override(POINTS, upstream_response)
            .mount(&app.weather)
            .await;

        for _ in 0..2 {
            assert_error(&client.get(WEATHER_PATH).await, 404, "weather_not_covered");
        }

        assert_eq!(list_requests(&app, "^/").await.len(), 1);
    }
}

#[tokio::test]
async fn cell_is_looked_up_again_after_a_forecast_404() {
    let (app, client) = start_app().await;
    fail_next_request(&app, FORECAST, 404).await;
    client.get(WEATHER_PATH).await.assert_status_failure();

    client.get_json(WEATHER_PATH).await;

    assert_eq!(list_requests(&app, POINTS).await.len(), 2);
}

#[tokio::test]
async fn redirect_to_another_origin_is_not_followed() {
    let (app, client) = start_app().await;
    let redirect = ResponseTemplate::new(301).insert_header("location", app.geocoder.uri());
    build_override(POINTS, redirect).mount(&app.weather).await;

    assert_error(&client.get(WEATHER_PATH).await, 503, "weather_unavailable");
    assert!(app.geocoder.received_requests().await.unwrap().is_empty());
}

#[tokio::test]
async fn unknown_place_is_a_404() {
    let (_app, client) = start_app().await;

    assert_error(&client.get("/weather/node-9").await, 404, "place_not_found");
}
