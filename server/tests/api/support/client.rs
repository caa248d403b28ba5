use std::sync::Arc;

use axum::http::StatusCode;
use axum_test::{TestRequest, TestResponse, TestServer, TestWebSocket, WsMessage};
use serde_json::Value;
use uuid::Uuid;

use super::wait_for;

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

    /// Expects a 200, and returns its body.
    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).expect_success().await.json()
    }

    /// Expects a 200, and returns its body.
    pub async fn put_json(&self, path: &str, body: &Value) -> Value {
        self.put(path).json(body).expect_success().await.json()
    }

    pub async fn list_trip_titles(&self) -> Vec<String> {
        let list = self.get_json("/trips").await;
        let trips = list["trips"].as_array().unwrap().iter();
        trips
            .map(|trip| trip["title"].as_str().unwrap().to_owned())
            .collect()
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

pub async fn receive_event(socket: &mut TestWebSocket) -> Value {
    serde_json::from_str(receive_message(socket).await.to_text().unwrap()).unwrap()
}

pub async fn receive_close_code(socket: &mut TestWebSocket) -> u16 {
    match receive_message(socket).await {
        WsMessage::Close(Some(frame)) => frame.code.into(),
        message => panic!("expected a close frame, received {message:?}"),
    }
}

async fn receive_message(socket: &mut TestWebSocket) -> WsMessage {
    wait_for("a WebSocket message other than a ping", async {
        loop {
            let message = socket.receive_message().await;
            if !message.is_ping() {
                return message;
            }
        }
    })
    .await
}
