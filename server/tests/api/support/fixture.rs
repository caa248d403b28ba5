//! The database of version 0.1.0, and the responses that this version gave for it.
//!
//! The two files never change. A release that changes the schema or a stored format adds its own.

use std::collections::BTreeMap;

use serde::Deserialize;
use serde_json::Value;
use uuid::Uuid;

use super::{TestApp, TestClient};

const DUMP: &str = include_str!("../../fixtures/0.1.0/database.sql");
const RECORDING: &str = include_str!("../../fixtures/0.1.0/responses.json");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Recording {
    owner: RecordedAccount,
    guest: RecordedAccount,
    route_id: Uuid,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RecordedAccount {
    token: String,
    account_id: Uuid,
    responses: ResponsesByPath,
}

type ResponsesByPath = BTreeMap<String, Value>;

pub struct DatabaseFixture {
    pub app: TestApp,
    /// Signed in as pat@example.com, with a rig, a planned trip, a draft and a deleted trip.
    pub owner: TestClient,
    /// The route of the owner's planned trip.
    pub route_id: Uuid,
    /// For the owner and for a guest.
    pub recorded_responses: [(TestClient, ResponsesByPath); 2],
}

impl DatabaseFixture {
    /// Starts the current server on a copy of the database, which migrates it.
    pub async fn restore() -> Self {
        let app = TestApp::builder().with_database_dump(DUMP).start().await;
        let recording: Recording = serde_json::from_str(RECORDING).unwrap();
        let recorded_responses = [recording.owner, recording.guest].map(|account| {
            let client = TestClient {
                server: app.server.clone(),
                token: account.token,
                account_id: account.account_id,
            };
            (client, account.responses)
        });
        Self {
            app,
            owner: recorded_responses[0].0.clone(),
            route_id: recording.route_id,
            recorded_responses,
        }
    }
}
