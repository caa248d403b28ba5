use serde_json::{Value, json};

use super::*;

/// `hour` counts from local midnight on 1 June, seven hours behind UTC.
fn format_local_time(hour: i64) -> String {
    let midnight = DateTime::parse_from_rfc3339("2026-06-01T00:00:00-07:00").unwrap();
    (midnight + TimeDelta::hours(hour)).to_rfc3339()
}

fn build_time(hour: i64) -> DateTime<Utc> {
    format_local_time(hour).parse().unwrap()
}

/// Each period is its start hour, end hour and temperature. The forecast is updated at hour 0.
fn build_forecast(periods: &[(i64, i64, i32)]) -> Forecast {
    let periods: Vec<Value> = periods
        .iter()
        .map(|&(start_hour, end_hour, temperature_f)| {
            let is_daytime = (6..18).contains(&(start_hour % 24));
            json!({
                "startTime": format_local_time(start_hour),
                "endTime": format_local_time(end_hour),
                "isDaytime": is_daytime,
                "temperature": temperature_f,
                "shortForecast": if is_daytime { "Sunny" } else { "Clear" },
            })
        })
        .collect();
    serde_json::from_value(json!({"updateTime": build_time(0), "periods": periods})).unwrap()
}

fn build_report_at(hour: i64, periods: &[(i64, i64, i32)]) -> anyhow::Result<WeatherReport> {
    build_report(
        build_forecast(periods),
        build_forecast(periods),
        None,
        build_time(hour),
    )
}

fn format_days(report: &WeatherReport) -> Vec<String> {
    report
        .forecast
        .iter()
        .map(|day| {
            format!(
                "{} {} {:?} {:?}",
                day.date, day.condition, day.high_f, day.low_f
            )
        })
        .collect()
}

fn build_alert(event: &str, severity: Severity, end_hour: i64) -> Alert {
    Alert {
        event: event.to_owned(),
        severity,
        ends: Some(build_time(end_hour)),
        expires: build_time(1),
    }
}

#[test]
fn evening_forecast_starts_with_a_day_that_has_no_high() {
    let report = build_report_at(20, &[(20, 30, 41), (30, 42, 75), (42, 54, 44)]).unwrap();

    assert_eq!(
        format_days(&report),
        [
            "2026-06-01 Clear None Some(41)",
            "2026-06-02 Sunny Some(75) Some(44)"
        ]
    );
}

#[test]
fn low_after_midnight_includes_the_current_night() {
    let report = build_report_at(2, &[(2, 6, 29), (6, 18, 60), (18, 30, 40)]).unwrap();

    assert_eq!(format_days(&report), ["2026-06-01 Sunny Some(60) Some(29)"]);
}

#[test]
fn current_temperature_skips_ended_periods() {
    let report = build_report_at(8, &[(6, 7, 50), (7, 8, 55), (8, 9, 61)]).unwrap();

    assert_eq!(report.temp_f, Some(61));
}

#[test]
fn forecast_updated_over_24_hours_ago_is_an_error() {
    assert!(build_report_at(24, &[(18, 30, 40)]).is_ok());
    assert!(build_report_at(25, &[(18, 30, 40)]).is_err());
}

#[test]
fn forecast_without_a_remaining_period_is_an_error() {
    assert!(build_report_at(19, &[(6, 18, 70)]).is_err());
}

#[test]
fn alerts_are_listed_once_by_severity() {
    let alerts = vec![
        build_alert("Wind Advisory", Severity::Moderate, 20),
        build_alert("Tornado Warning", Severity::Extreme, 20),
        build_alert("Wind Advisory", Severity::Moderate, 30),
    ];

    assert_eq!(
        list_alert_names(alerts, build_time(0)),
        ["Tornado Warning", "Wind Advisory"]
    );
}

#[test]
fn alert_is_listed_until_its_hazard_ends() {
    let alerts = vec![
        build_alert("Frost Advisory", Severity::Minor, 9),
        build_alert("Flood Watch", Severity::Minor, 11),
    ];

    assert_eq!(list_alert_names(alerts, build_time(10)), ["Flood Watch"]);
}
