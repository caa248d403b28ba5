//! A mock of the National Weather Service with one forecast cell.

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use wiremock::matchers::path_regex;
use wiremock::{Mock, ResponseTemplate};

use crate::support::{TestApp, TestClient};

pub const POINTS: &str = "^/points/";
pub const FORECAST: &str = "^/gridpoints/FGZ/74,89/forecast$";
pub const HOURLY_FORECAST: &str = "^/gridpoints/FGZ/74,89/forecast/hourly$";
pub const ALERTS: &str = "^/alerts/active$";

/// The places `node-1` to `node-3` are in the cell.
pub async fn start_app() -> (TestApp, TestClient) {
    let app = TestApp::start().await;
    app.import_rv_parks(&[
        ("node-1", "Pine RV", 35.198_765, -111.65),
        ("node-2", "Aspen RV", 35.205, -111.65),
        ("node-3", "Juniper RV", 35.21, -111.65),
    ])
    .await;
    let alert = json!({"event": "Wind Advisory", "severity": "Moderate", "ends": null,
                       "expires": Utc::now() + TimeDelta::hours(3)});
    for (path_pattern, body) in [
        (
            POINTS,
            json!({"properties": {"gridId": "FGZ", "gridX": 74, "gridY": 89}}),
        ),
        (FORECAST, build_forecast(12, [68, 30], "10 to 35 mph")),
        (HOURLY_FORECAST, build_forecast(1, [55, 57], "12 mph")),
        (ALERTS, json!({"features": [{"properties": alert}]})),
    ] {
        let response = ResponseTemplate::new(200).set_body_json(body);
        Mock::given(path_regex(path_pattern))
            .respond_with(response)
            .mount(&app.weather)
            .await;
    }
    let client = app.create_guest_client().await;
    (app, client)
}

/// The periods start now, and alternate between day and night.
fn build_forecast(period_hours: i64, temperatures_f: [i32; 2], wind_speed: &str) -> Value {
    let now = Utc::now();
    let periods: Vec<Value> = (0..14)
        .map(|index| {
            json!({
                "startTime": now + TimeDelta::hours(period_hours * index),
                "endTime": now + TimeDelta::hours(period_hours * (index + 1)),
                "isDaytime": index % 2 == 0,
                "temperature": temperatures_f[index as usize % 2],
                "temperatureUnit": "F",
                "windSpeed": wind_speed,
                "shortForecast": "Partly Cloudy",
            })
        })
        .collect();
    json!({"properties": {"updateTime": now, "periods": periods}})
}

/// A mock that takes precedence over the normal response.
pub fn build_override(path_pattern: &str, response: ResponseTemplate) -> Mock {
    Mock::given(path_regex(path_pattern))
        .respond_with(response)
        .with_priority(1)
}

pub async fn fail_next_request(app: &TestApp, path_pattern: &str, status: u16) {
    let mock = build_override(path_pattern, ResponseTemplate::new(status));
    mock.up_to_n_times(1).mount(&app.weather).await;
}

/// Returns the path and query of each matching request.
pub async fn list_requests(app: &TestApp, path_pattern: &str) -> Vec<String> {
    let pattern = regex::Regex::new(path_pattern).unwrap();
    let requests = app.weather.received_requests().await.unwrap();
    requests
        .iter()
        .filter(|request| pattern.is_match(request.url.path()))
        .map(|request| request.url[url::Position::BeforePath..].to_owned())
        .collect()
}
