//! The weather of one forecast cell, summarized from the service's responses.

use anyhow::ensure;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::periods::{Forecast, Period};

const FORECAST_DAY_COUNT: usize = 3;
/// The service sometimes answers 200 with a forecast that is days old.
const MAX_FORECAST_AGE: TimeDelta = TimeDelta::hours(24);
const UNKNOWN_CONDITION: &str = "Conditions not reported";

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherReport {
    fetched_at: DateTime<Utc>,
    #[schema(required)]
    temp_f: Option<i32>,
    condition: String,
    #[schema(required)]
    wind_mph: Option<i32>,
    /// Names of the active alerts, most severe first.
    alerts: Vec<String>,
    /// False when the alert request failed, so that an empty `alerts` is not "no alerts".
    pub are_alerts_known: bool,
    forecast: Vec<ForecastDay>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ForecastDay {
    /// Local date.
    date: NaiveDate,
    condition: String,
    /// Null once the daytime has passed.
    #[schema(required)]
    high_f: Option<i32>,
    #[schema(required)]
    low_f: Option<i32>,
    #[schema(required)]
    wind_mph: Option<i32>,
}

#[derive(Deserialize)]
pub struct Alert {
    event: String,
    severity: Severity,
    /// End of the hazard. `expires` is only that of the message, and can be earlier.
    ends: Option<DateTime<Utc>>,
    expires: DateTime<Utc>,
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
enum Severity {
    Extreme,
    Severe,
    Moderate,
    Minor,
    #[serde(other)]
    Unknown,
}

/// `alerts` is `None` when their request failed.
pub fn build_report(
    half_day_forecast: Forecast,
    hourly_forecast: Forecast,
    alerts: Option<Vec<Alert>>,
    now: DateTime<Utc>,
) -> anyhow::Result<WeatherReport> {
    let current_hour = &list_remaining_periods(hourly_forecast, now)?[0];
    let forecast = list_remaining_periods(half_day_forecast, now)?
        .chunk_by(|first, second| first.start_time.date_naive() == second.start_time.date_naive())
        .take(FORECAST_DAY_COUNT)
        .map(summarize_day)
        .collect();
    Ok(WeatherReport {
        fetched_at: now,
        temp_f: current_hour.get_temperature_f(),
        condition: get_condition(current_hour),
        wind_mph: current_hour.get_wind_mph(),
        are_alerts_known: alerts.is_some(),
        alerts: list_alert_names(alerts.unwrap_or_default(), now),
        forecast,
    })
}

/// Returns at least one period.
fn list_remaining_periods(forecast: Forecast, now: DateTime<Utc>) -> anyhow::Result<Vec<Period>> {
    let Forecast {
        update_time,
        mut periods,
    } = forecast;
    periods.retain(|period| period.end_time > now);
    ensure!(
        now - update_time <= MAX_FORECAST_AGE && !periods.is_empty(),
        "forecast is stale: update_time={update_time}, remaining_period_count={}",
        periods.len()
    );
    Ok(periods)
}

fn summarize_day(periods: &[Period]) -> ForecastDay {
    let daytime = periods.iter().find(|period| period.is_daytime);
    // After midnight a date has two nights: the rest of the current one, and the next.
    let nights = periods.iter().filter(|period| !period.is_daytime);
    ForecastDay {
        date: periods[0].start_time.date_naive(),
        condition: get_condition(daytime.unwrap_or(&periods[0])),
        high_f: daytime.and_then(Period::get_temperature_f),
        low_f: nights.filter_map(Period::get_temperature_f).min(),
        wind_mph: periods.iter().filter_map(Period::get_wind_mph).max(),
    }
}

fn get_condition(period: &Period) -> String {
    let condition = period
        .short_forecast
        .as_deref()
        .filter(|text| !text.is_empty());
    condition.unwrap_or(UNKNOWN_CONDITION).to_owned()
}

fn list_alert_names(alerts: Vec<Alert>, now: DateTime<Utc>) -> Vec<String> {
    alerts
        .into_iter()
        .filter(|alert| alert.ends.unwrap_or(alert.expires) > now)
        .sorted_by_key(|alert| alert.severity)
        .map(|alert| alert.event)
        .unique()
        .collect()
}

#[cfg(test)]
mod tests;
