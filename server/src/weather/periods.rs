//! A forecast as the National Weather Service sends it.

use chrono::{DateTime, FixedOffset, Utc};
use serde::Deserialize;

use crate::units::METERS_PER_MILE;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Forecast {
    pub update_time: DateTime<Utc>,
    pub periods: Vec<Period>,
}

/// An hour or half a day. Its times have the local UTC offset.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Period {
    pub start_time: DateTime<FixedOffset>,
    pub end_time: DateTime<FixedOffset>,
    pub is_daytime: bool,
    pub short_forecast: Option<String>,
    temperature: Option<Temperature>,
    wind_speed: Option<WindSpeed>,
}

#[derive(Deserialize)]
#[serde(untagged)]
enum Temperature {
    Fahrenheit(f64),
    Quantity(Quantity),
}

#[derive(Deserialize)]
#[serde(untagged)]
enum WindSpeed {
    /// "8 mph" or "5 to 10 mph".
    Text(String),
    Quantity(Quantity),
}

/// The format that is to replace plain temperatures and wind speeds.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Quantity {
    unit_code: String,
    value: Option<f64>,
    max_value: Option<f64>,
}

impl Quantity {
    fn get_maximum(&self, expected_unit_code: &str) -> Option<f64> {
        self.max_value
            .or(self.value)
            .filter(|_| self.unit_code == expected_unit_code)
    }
}

impl Period {
    pub fn get_temperature_f(&self) -> Option<i32> {
        let temperature_f = match self.temperature.as_ref()? {
            Temperature::Fahrenheit(value) => *value,
            Temperature::Quantity(quantity) => quantity.get_maximum("wmoUnit:degC")? * 1.8 + 32.0,
        };
        Some(temperature_f.round() as i32)
    }

    /// The upper end of the period's range.
    pub fn get_wind_mph(&self) -> Option<i32> {
        match self.wind_speed.as_ref()? {
            WindSpeed::Text(text) => text.strip_suffix(" mph")?.rsplit(' ').next()?.parse().ok(),
            WindSpeed::Quantity(quantity) => {
                let meters_per_hour = quantity.get_maximum("wmoUnit:km_h-1")? * 1000.0;
                Some((meters_per_hour / METERS_PER_MILE).round() as i32)
            }
        }
    }
}

#[cfg(test)]
mod tests {
    use serde_json::{Value, json};

    use super::*;

    fn parse_period(field: &str, value: Value) -> Period {
        serde_json::from_value(json!({
            "startTime": "2026-06-01T06:00:00-07:00",
            "endTime": "2026-06-01T18:00:00-07:00",
            "isDaytime": true,
            field: value,
        }))
        .unwrap()
    }

    #[test]
    fn temperature_is_read_in_each_format() {
        for (value, expected) in [
            (json!(-4), Some(-4)),
            (
                json!({"unitCode": "wmoUnit:degC", "value": 21.11}),
                Some(70),
            ),
            (json!({"unitCode": "wmoUnit:degC", "value": null}), None),
            (json!({"unitCode": "wmoUnit:K", "value": 290}), None),
            (json!(null), None),
        ] {
            assert_eq!(
                parse_period("temperature", value).get_temperature_f(),
                expected
            );
        }
    }

    #[test]
    fn wind_speed_is_the_maximum_in_each_format() {
        let unit_code = "wmoUnit:km_h-1";
        for (value, expected) in [
            (json!("8 mph"), Some(8)),
            (json!("5 to 10 mph"), Some(10)),
            (json!({"unitCode": unit_code, "value": 16.1}), Some(10)),
            (
                json!({"unitCode": unit_code, "minValue": 8, "maxValue": 48.3}),
                Some(30),
            ),
            (json!(""), None),
            (json!(null), None),
        ] {
            assert_eq!(parse_period("windSpeed", value).get_wind_mph(), expected);
        }
    }
}
