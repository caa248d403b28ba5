use axum_test::TestResponse;
use serde_json::Value;

#[track_caller]
pub fn assert_error(response: &TestResponse, expected_status: u16, expected_code: &str) {
    assert_eq!(
        response.status_code(),
        expected_status,
        "{}",
        response.text()
    );
    let body: Value = response.json();
    assert_eq!(body["code"], expected_code);
    assert!(
        body["message"]
            .as_str()
            .is_some_and(|text| !text.is_empty())
    );
}

#[track_caller]
pub fn assert_field_error(response: &TestResponse, path: &str, expected_message: &str) {
    assert_error(response, 422, "invalid_input");
    let body: Value = response.json();
    assert_eq!(body["fieldErrors"][path], expected_message, "{body}");
}
