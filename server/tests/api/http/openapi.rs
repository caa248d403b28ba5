use pullthru_server::http::build_openapi;
use regex::Regex;
use serde_json::json;

use crate::support::{TestApp, assert_error, list_operations};

#[tokio::test]
async fn every_endpoint_but_health_and_sign_in_needs_a_token() {
    let app = TestApp::start().await;
    let public_paths = ["/health", "/auth/guest", "/auth/code", "/auth/verify"];

    for (method, path, operation) in list_operations() {
        if !public_paths.contains(&path.as_str()) {
            let response = app.server.method(method.parse().unwrap(), &path).await;

            assert_error(&response, 401, "unauthorized");
            assert!(operation["responses"]["401"].is_object(), "{method} {path}");
        }
    }
}

#[test]
fn every_schema_reference_resolves() {
    let document = json!(build_openapi());
    let reference_pattern = Regex::new(r"#(/components/schemas/[\w.]+)").unwrap();

    for captures in reference_pattern.captures_iter(&document.to_string()) {
        assert!(document.pointer(&captures[1]).is_some(), "{}", &captures[1]);
    }
}
