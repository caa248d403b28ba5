use std::sync::Arc;

use axum::http::StatusCode;
use axum_test::{TestRequest, TestResponse, TestServer, TestWebSocket};
use serde_json::Value;
use uuid::Uuid;

/// Sends requests with the bearer token of one session.
#[derive(Clone)]
pub struct TestClient {
    pub(super) server: Arc<TestServer>,
    pub token: String,
    pub account_id: Uuid,
}

impl TestClient {
    pub(super) fn from_session_response(server: &Arc<TestServer>, response: &TestResponse) -> Self {
        response.assert_status_ok();
        let session: Value = response.json();
        Self {
            server: server.clone(),
            token: session["token"].as_str().unwrap().to_owned(),
            account_id: session["accountId"].as_str().unwrap().parse().unwrap(),
        }
    }

    pub fn get(&self, path: &str) -> TestRequest {
        self.server.get(path).authorization_bearer(&self.token)
    }

    pub fn post(&self, path: &str) -> TestRequest {
        self.server.post(path).authorization_bearer(&self.token)
    }

    pub fn put(&self, path: &str) -> TestRequest {
        self.server.put(path).authorization_bearer(&self.token)
    }

    pub fn delete(&self, path: &str) -> TestRequest {
        self.server.delete(path).authorization_bearer(&self.token)
    }

    pub async fn connect_events(&self) -> TestWebSocket {
        let response = self
            .server
            .get_websocket("/events")
            .authorization_bearer(&self.token)
            .await;
        response.assert_status(StatusCode::SWITCHING_PROTOCOLS);
        response.into_websocket().await
    }
}
