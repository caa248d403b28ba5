//! The server opens the database of each earlier release.

use serde_json::json;

use crate::support::{DatabaseFixture, build_trip, merge_fields};

#[tokio::test]
async fn every_response_still_has_its_recorded_fields() {
    let fixture = DatabaseFixture::restore().await;

    for (client, responses_by_path) in &fixture.recorded_responses {
        for (path, expected) in responses_by_path {
            client.get(path).await.assert_json_contains(expected);
        }
    }
}

#[tokio::test]
async fn sign_in_finds_the_existing_account() {
    let DatabaseFixture { app, owner, .. } = DatabaseFixture::restore().await;

    let client = app.create_signed_in_client("pat@example.com").await;

    assert_eq!(client.account_id, owner.account_id);
}

#[tokio::test]
async fn edit_continues_the_revisions_and_the_cursor() {
    let fixture = DatabaseFixture::restore().await;
    let list = fixture.owner.get_json("/trips").await;
    let trip = &list["trips"][0];
    let revision = trip["revision"].as_i64().unwrap();
    let edit = merge_fields(
        trip.clone(),
        json!({"title": "Edited", "baseRevision": revision}),
    );

    fixture.owner.put_json("/trips", &edit).await;

    let changes = fixture
        .owner
        .get(&format!("/trips?since={}", list["cursor"]))
        .await;
    changes
        .assert_json_contains(&json!({"trips": [{"title": "Edited", "revision": revision + 1}]}));
}

/// The fixture's deleted trip was created by this request, which a phone's outbox may still hold.
#[tokio::test]
async fn retry_of_an_earlier_write_is_recognized() {
    let fixture = DatabaseFixture::restore().await;
    let request = build_trip(json!({"id": "deleted-trip"}));

    assert_eq!(
        fixture.owner.put_json("/trips", &request).await["revision"],
        1
    );
}
