//! The parts of the OpenAPI document that all endpoints share.

use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use super::error::ErrorBody;
use crate::events::ServerEvent;

/// An operation needs the bearer token unless it declares its own `security`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Pullthru API"),
    security(("bearer" = [])),
    components(schemas(ErrorBody, ServerEvent))
)]
struct BaseDocument;

/// Adds the title, the security scheme and the error responses to the endpoints' own document.
pub fn complete_document(endpoints: openapi::OpenApi) -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(endpoints);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    for item in document.paths.paths.values_mut() {
        [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.delete,
        ]
        .into_iter()
        .flatten()
        .for_each(add_error_responses);
    }
    document
}

fn add_error_responses(operation: &mut Operation) {
    let has_body = operation.request_body.is_some();
    let has_input = has_body || operation.parameters.is_some();
    let needs_session = operation.security.is_none();
    let error_responses = [
        ("400", true, "The request is malformed."),
        ("401", needs_session, "The token is missing or not valid."),
        ("404", has_input, "The resource does not exist."),
        ("413", has_body, "The body is over 2 MB."),
        ("415", has_body, "The body is not JSON."),
        ("422", has_input, "The input is refused."),
        ("429", true, "A rate limit is exceeded; see Retry-After."),
        ("500", true, "The server failed."),
        ("503", true, "The database or an outside service is down."),
    ];
    for (status, is_possible, description) in error_responses {
        if is_possible {
            let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
            let response = ResponseBuilder::new()
                .description(description)
                .content("application/json", content);
            let responses = &mut operation.responses.responses;
            responses
                .entry(status.to_owned())
                .or_insert(response.into());
        }
    }
}
