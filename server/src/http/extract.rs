//! Extractors that validate their input and reject with an `ApiError`.
//!
//! All three reject NUL characters, which PostgreSQL cannot store in `text` or `jsonb`.

use std::fmt::Display;

use axum::Json;
use axum::extract::rejection::JsonRejection;
use axum::extract::{FromRequest, FromRequestParts, Path, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use heck::ToLowerCamelCase;
use itertools::Itertools;
use serde::Deserializer;
use serde::de::DeserializeOwned;
use serde_json::Value;

use super::{ApiError, ApiResult};

const ENCODED_NUL: &str = "%00";
/// Keeps the response to a large, invalid body small.
const MAX_FIELD_ERROR_COUNT: usize = 100;

pub struct ValidJson<T>(pub T);

impl<T, S> FromRequest<S> for ValidJson<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        JsonObject::from_request(request, state)
            .await?
            .parse()
            .map(Self)
    }
}

/// A body that holds the fields of several types. Parsing each type separately keeps the paths of
/// field errors, which `#[serde(flatten)]` loses.
pub struct JsonObject(Value);

impl JsonObject {
    pub fn parse<T: DeserializeOwned + Validate<Context = ()>>(&self) -> ApiResult<T> {
        parse_input(&self.0)
    }
}

impl<S: Send + Sync> FromRequest<S> for JsonObject {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> ApiResult<Self> {
        let Json(body) = Json::<Value>::from_request(request, state)
            .await
            .map_err(convert_json_rejection)?;
        if !body.is_object() {
            return Err(ApiError::malformed_request());
        }
        if contains_nul(&body) {
            return Err(build_nul_error());
        }
        Ok(Self(body))
    }
}

pub struct ValidQuery<T>(pub T);

impl<T, S> FromRequestParts<S> for ValidQuery<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let query = parts.uri.query().unwrap_or_default();
        if query.contains(ENCODED_NUL) {
            return Err(build_nul_error());
        }
        let pairs = url::form_urlencoded::parse(query.as_bytes());
        parse_input(serde_urlencoded::Deserializer::new(pairs)).map(Self)
    }
}

/// A path parameter that does not parse identifies no resource, so the rejection is a 404.
pub struct ValidPath<T>(pub T);

impl<T, S> FromRequestParts<S> for ValidPath<T>
where
    T: DeserializeOwned + Send,
    S: Send + Sync,
{
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &S) -> ApiResult<Self> {
        match Path::from_request_parts(parts, state).await {
            Ok(Path(value)) if !parts.uri.path().contains(ENCODED_NUL) => Ok(Self(value)),
            _ => Err(build_unknown_path_error()),
        }
    }
}

pub(super) fn build_unknown_path_error() -> ApiError {
    ApiError::not_found("not_found", "We couldn't find that.")
}

fn build_nul_error() -> ApiError {
    ApiError::unprocessable(
        "invalid_input",
        "That text has a character we can't use. Type it again.",
    )
}

fn convert_json_rejection(rejection: JsonRejection) -> ApiError {
    match rejection.status() {
        status @ StatusCode::PAYLOAD_TOO_LARGE => ApiError::new(
            status,
            "request_too_large",
            "That is too much to send at once. The limit is 2 MB.",
        ),
        status @ StatusCode::UNSUPPORTED_MEDIA_TYPE => ApiError::new(
            status,
            "unsupported_media_type",
            "Send the request as application/json.",
        ),
        _ => ApiError::malformed_request(),
    }
}

fn contains_nul(value: &Value) -> bool {
    match value {
        Value::String(text) => text.contains('\0'),
        Value::Array(items) => items.iter().any(contains_nul),
        Value::Object(fields) => fields.values().any(contains_nul),
        Value::Null | Value::Bool(_) | Value::Number(_) => false,
    }
}

fn parse_input<'de, T>(deserializer: impl Deserializer<'de>) -> ApiResult<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
{
    let input: T = serde_path_to_error::deserialize(deserializer).map_err(convert_serde_error)?;
    input.validate().map_err(convert_validation_report)?;
    Ok(input)
}

fn convert_serde_error(error: serde_path_to_error::Error<impl Display>) -> ApiError {
    let path = error.path();
    // The path of a missing field is that of its parent. Only the message has its name.
    match error.inner().to_string().strip_prefix("missing field ") {
        Some(quoted_name) => {
            let field_path = format!("{path}.{}", quoted_name.trim_matches('`'));
            ApiError::invalid_field(field_path.trim_start_matches('.'), "This is required.")
        }
        None => ApiError::invalid_field(path.to_string(), "This value isn't valid."),
    }
}

fn convert_validation_report(report: garde::Report) -> ApiError {
    let summary = report
        .iter()
        .map(|(_, error)| error.message())
        .unique()
        .join(" ");
    report.iter().take(MAX_FIELD_ERROR_COUNT).fold(
        ApiError::unprocessable("invalid_input", summary),
        |api_error, (path, error)| {
            api_error.with_field_error(format_field_path(path), error.message())
        },
    )
}

/// Converts garde's `avoided_roads[0].heading_deg` to `avoidedRoads[0].headingDeg`.
fn format_field_path(path: &garde::Path) -> String {
    path.to_string()
        .split('.')
        .map(|segment| {
            let (name, indexes) = segment.split_at(segment.find('[').unwrap_or(segment.len()));
            name.to_lower_camel_case() + indexes
        })
        .join(".")
}
