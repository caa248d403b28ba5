//! HTTP plumbing shared by every endpoint and outbound client.

mod client_address;
mod error;
mod extract;
mod health;
mod openapi;
mod outbound;
mod pages;
mod rate_limit;
mod router;
pub mod validation;

pub use client_address::ClientAddress;
pub use error::{ApiError, ApiResult, ErrorBody};
pub use extract::{JsonObject, ValidJson, ValidPath, ValidQuery};
pub use outbound::{build_http_client, join_url_path};
pub use rate_limit::{RateLimitKey, RateLimiter};
pub use router::{build_app, build_openapi, serve_api};
