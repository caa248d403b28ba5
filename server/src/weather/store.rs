//! Forecast cells and reports in PostgreSQL. An expired row stays, to answer while the source fails.

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;

use super::report::WeatherReport;

const FORMAT_VERSION: i16 = 1;
const RETENTION_DAYS: i32 = 7;

pub struct StoredPoint {
    /// `None` outside the service's coverage.
    pub cell: Option<String>,
}

pub async fn find_fresh_point(pool: &PgPool, point: &str) -> sqlx::Result<Option<StoredPoint>> {
    sqlx::query_as!(
        StoredPoint,
        "select cell from weather_points where point = $1 and expires_at > now()",
        point
    )
    .fetch_optional(pool)
    .await
}

pub async fn save_point(
    pool: &PgPool,
    point: &str,
    cell: Option<&str>,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into weather_points (point, cell, expires_at) values ($1, $2, $3)
         on conflict (point) do update set cell = $2, expires_at = $3",
        point,
        cell,
        expires_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn expire_cell(pool: &PgPool, cell: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "update weather_points set expires_at = now() where cell = $1",
        cell
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn find_fresh_report(pool: &PgPool, cell: &str) -> sqlx::Result<Option<WeatherReport>> {
    let report = sqlx::query_scalar!(
        r#"select report as "report: Json<WeatherReport>" from weather_reports
           where cell = $1 and format_version = $2 and expires_at > now()"#,
        cell,
        FORMAT_VERSION,
    )
    .fetch_optional(pool)
    .await?;
    Ok(report.map(|Json(report)| report))
}

pub async fn find_last_report(pool: &PgPool, point: &str) -> sqlx::Result<Option<WeatherReport>> {
    let report = sqlx::query_scalar!(
        r#"select report as "report: Json<WeatherReport>"
           from weather_points join weather_reports using (cell)
           where point = $1 and format_version = $2"#,
        point,
        FORMAT_VERSION,
    )
    .fetch_optional(pool)
    .await?;
    Ok(report.map(|Json(report)| report))
}

pub async fn save_report(
    pool: &PgPool,
    cell: &str,
    report: &WeatherReport,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "insert into weather_reports (cell, format_version, report, expires_at)
         values ($1, $2, $3, $4)
         on conflict (cell) do update set format_version = $2, report = $3, expires_at = $4",
        cell,
        FORMAT_VERSION,
        Json(report) as _,
        expires_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn purge_weather(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "with purged_points as (
             delete from weather_points where expires_at < now() - make_interval(days => $1)
         )
         delete from weather_reports where expires_at < now() - make_interval(days => $1)",
        RETENTION_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
