//! The error response of every endpoint.

use std::collections::BTreeMap;
use std::fmt::{self, Display};
use std::sync::Arc;
use std::time::Duration;

use axum::Json;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    /// Stable identifier of the failure.
    code: &'static str,
    /// Text for the driver.
    message: String,
    /// Text for the driver by field path, such as `rig.heightIn` or `waypoints[2].lat`.
    field_errors: BTreeMap<String, String>,
    /// The leg that cannot be routed.
    #[serde(skip_serializing_if = "Option::is_none")]
    leg_index: Option<usize>,
}

#[derive(Clone, Debug)]
pub struct ApiError {
    status: StatusCode,
    body: Box<ErrorBody>,
    retry_after: Option<Duration>,
    /// Logged, and never sent to the client.
    cause: Option<String>,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            field_errors: BTreeMap::new(),
            leg_index: None,
        };
        Self {
            status,
            body: Box::new(body),
            retry_after: None,
            cause: None,
        }
    }

    pub fn not_found(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, code, message)
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn unavailable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, message)
    }

    pub fn invalid_field(path: impl Into<String>, message: impl Into<String>) -> Self {
        let message = message.into();
        Self::unprocessable("invalid_input", &message).with_field_error(path, message)
    }

    pub fn malformed_request() -> Self {
        let message = "We couldn't read that request. Update the app and try again.";
        Self::new(StatusCode::BAD_REQUEST, "malformed_request", message)
    }

    pub fn unauthorized() -> Self {
        Self::new(
            StatusCode::UNAUTHORIZED,
            "unauthorized",
            "Sign in again to continue.",
        )
    }

    pub fn rate_limited(message: impl Into<String>, retry_after: Duration) -> Self {
        Self {
            retry_after: Some(retry_after),
            ..Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
        }
    }

    /// Keeps the first message of a field.
    pub fn with_field_error(mut self, path: impl Into<String>, message: impl Into<String>) -> Self {
        self.body
            .field_errors
            .entry(path.into())
            .or_insert(message.into());
        self
    }

    pub fn with_leg_index(mut self, leg_index: usize) -> Self {
        self.body.leg_index = Some(leg_index);
        self
    }

    pub fn with_cause(mut self, cause: impl Display) -> Self {
        self.cause = Some(format!("{cause:#}"));
        self
    }

    fn from_unhandled(error: &anyhow::Error) -> Self {
        if let Some(api_error) = error.downcast_ref::<Self>() {
            return api_error.clone();
        }
        let api_error = match error.chain().find_map(|cause| cause.downcast_ref()) {
            Some(cause) if database::is_outage(cause) => Self::unavailable(
                "database_unavailable",
                "Pullthru is unavailable right now. Try again in a minute.",
            ),
            Some(cause) if is_account_missing(cause) => Self::unauthorized(),
            _ => Self::new(
                StatusCode::INTERNAL_SERVER_ERROR,
                "internal_error",
                "Something went wrong on our side. Try again.",
            ),
        };
        api_error.with_cause(error)
    }
}

/// Whether a write failed because its account was deleted after the request was authenticated.
fn is_account_missing(error: &sqlx::Error) -> bool {
    error
        .as_database_error()
        .and_then(|error| error.constraint())
        .is_some_and(|constraint| constraint.ends_with("_account_id_fkey"))
}

impl Display for ApiError {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let detail = self.cause.as_ref().unwrap_or(&self.body.message);
        write!(formatter, "{}: {detail}", self.body.code)
    }
}

impl std::error::Error for ApiError {}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::from_unhandled(&error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        Self::from_unhandled(&error.into())
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::from_unhandled(&error.into())
    }
}

// A moka cache shares the error of one load among all its waiters.
impl From<Arc<anyhow::Error>> for ApiError {
    fn from(error: Arc<anyhow::Error>) -> Self {
        Self::from_unhandled(&error)
    }
}

impl From<Arc<ApiError>> for ApiError {
    fn from(error: Arc<ApiError>) -> Self {
        Arc::unwrap_or_clone(error)
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if self.status.is_server_error() {
            tracing::error!(code = self.body.code, cause = self.cause, "request failed");
        }
        let mut response = (self.status, Json(self.body)).into_response();
        let headers = response.headers_mut();
        if let Some(retry_after) = self.retry_after {
            let seconds = retry_after.as_secs_f64().ceil() as u64;
            headers.insert(header::RETRY_AFTER, seconds.into());
        }
        if self.status == StatusCode::UNAUTHORIZED {
            headers.insert(header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        response
    }
}
