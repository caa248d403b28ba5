use serde_json::json;

use super::{put_title, start_app_with_trip};
use crate::support::assert_error;

const DELETE_FIRST_REVISION_PATH: &str = "/trips/trip-1?baseRevision=1";

#[tokio::test]
async fn repeated_deletion_leaves_one_tombstone() {
    let (_app, client) = start_app_with_trip().await;

    for _ in 0..2 {
        client
            .delete(DELETE_FIRST_REVISION_PATH)
            .await
            .assert_status_success();
    }

    let expected =
        json!({"trips": [], "tombstones": [{"id": "trip-1", "revision": 2}], "cursor": 2});
    assert_eq!(client.get_json("/trips").await, expected);
}

#[tokio::test]
async fn deletion_of_an_older_revision_keeps_the_edit() {
    let (_app, client) = start_app_with_trip().await;
    put_title(&client, "Second", 1).await.assert_status_ok();

    assert_error(
        &client.delete(DELETE_FIRST_REVISION_PATH).await,
        409,
        "revision_conflict",
    );
    assert_eq!(client.list_trip_titles().await, ["Second"]);
}

#[tokio::test]
async fn edit_of_a_deleted_trip_is_a_conflict() {
    let (_app, client) = start_app_with_trip().await;
    client.delete("/trips/trip-1").await.assert_status_success();

    assert_error(
        &put_title(&client, "Second", 1).await,
        409,
        "revision_conflict",
    );
}

#[tokio::test]
async fn retried_creation_does_not_restore_a_deleted_trip() {
    let (_app, client) = start_app_with_trip().await;
    client.delete("/trips/trip-1").await.assert_status_success();

    put_title(&client, "First", 0).await.assert_status_ok();

    assert!(client.list_trip_titles().await.is_empty());
}

#[tokio::test]
async fn write_based_on_the_tombstone_restores_the_trip() {
    let (_app, client) = start_app_with_trip().await;
    client.delete("/trips/trip-1").await.assert_status_success();

    put_title(&client, "First", 2).await.assert_status_ok();

    assert_eq!(client.list_trip_titles().await, ["First"]);
}
