use pullthru_server::http::build_openapi;
use serde_json::{Value, json};

/// Returns the method, path and description of each operation.
pub fn list_operations() -> Vec<(String, String, Value)> {
    let mut operations = Vec::new();
    for (path, item) in json!(build_openapi())["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.push((method.to_uppercase(), path.clone(), operation.clone()));
        }
    }
    operations
}
