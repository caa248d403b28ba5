use futures_util::future::join_all;
use serde_json::{Value, json};

use super::{put_title, start_app_with_trip};
use crate::support::{TestApp, assert_error, build_trip};

#[tokio::test]
async fn edit_of_the_current_revision_gets_the_next_one() {
    let (_app, client) = start_app_with_trip().await;

    let trip: Value = put_title(&client, "Second", 1).await.json();

    assert_eq!(trip["revision"], 2);
    assert_eq!(client.list_trip_titles().await, ["Second"]);
}

#[tokio::test]
async fn edit_of_an_older_revision_is_a_conflict() {
    let (_app, client) = start_app_with_trip().await;
    put_title(&client, "Second", 1).await.assert_status_ok();

    assert_error(
        &put_title(&client, "Other", 1).await,
        409,
        "revision_conflict",
    );
    assert_eq!(client.list_trip_titles().await, ["Second"]);
}

#[tokio::test]
async fn retry_gets_the_same_response_even_after_a_later_edit() {
    let (_app, client) = start_app_with_trip().await;
    let lost_response: Value = put_title(&client, "Second", 1).await.json();
    put_title(&client, "Third", 2).await.assert_status_ok();

    let response = put_title(&client, "Second", 1).await;

    response.assert_json(&lost_response);
    assert_eq!(client.list_trip_titles().await, ["Third"]);
}

#[tokio::test]
async fn edit_back_to_earlier_content_is_not_taken_for_a_retry() {
    let (_app, client) = start_app_with_trip().await;
    put_title(&client, "Second", 1).await.assert_status_ok();

    put_title(&client, "First", 2).await.assert_status_ok();

    assert_eq!(client.list_trip_titles().await, ["First"]);
}

#[tokio::test]
async fn unchanged_content_is_no_conflict_with_any_base() {
    let (_app, client) = start_app_with_trip().await;

    assert_eq!(
        put_title(&client, "First", 7).await.json::<Value>()["revision"],
        1
    );
}

#[tokio::test]
async fn unknown_trip_continues_from_its_base_revision() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    assert_eq!(
        put_title(&client, "First", 7).await.json::<Value>()["revision"],
        8
    );
}

#[tokio::test]
async fn one_of_several_concurrent_edits_is_accepted() {
    let (_app, client) = start_app_with_trip().await;

    let requests = ["A", "B", "C", "D"].map(|title| put_title(&client, title, 1).into_future());
    let responses = join_all(requests).await;

    let mut statuses: Vec<_> = responses
        .iter()
        .map(|response| response.status_code())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [200, 409, 409, 409]);
}

#[tokio::test]
async fn cursor_lists_only_later_changes() {
    let (_app, client) = start_app_with_trip().await;
    let first_list = client.get_json("/trips").await;
    let trip = client
        .put_json("/trips", &build_trip(json!({"id": "trip-2"})))
        .await;

    let second_list = client
        .get_json(&format!("/trips?since={}", first_list["cursor"]))
        .await;
    let third_list = client
        .get_json(&format!("/trips?since={}", second_list["cursor"]))
        .await;

    assert_eq!(second_list["trips"], json!([trip]));
    assert_eq!(
        third_list,
        json!({"trips": [], "tombstones": [], "cursor": second_list["cursor"]})
    );
}
