use serde_json::json;

use crate::stops::support::start_app_with_places;
use crate::support::assert_error;

#[tokio::test]
async fn detail_has_the_contact_data_and_hours_in_plain_words() {
    let tags = "tourism=caravan_site|name=Bob's <RV> & \"Camp\" \\ Park|phone=+1 555 010 0100|\
                website=example.com|stars=4|opening_hours=Mo-Fr 07:30-18:00";
    let app = start_app_with_places(&[((0.0, 0.0), tags)]).await;
    let client = app.create_guest_client().await;

    client
        .get("/places/node-1")
        .await
        .assert_json_contains(&json!({
            "name": "Bob's <RV> & \"Camp\" \\ Park",
            "kind": "rv_park",
            "free": null,
            "hookups": "unknown",
            "phone": "+1 555 010 0100",
            "website": "https://example.com/",
            "rating": 4.0,
            "hours": ["Mon–Fri: 7:30 AM to 6 PM"],
        }));
}

#[tokio::test]
async fn detail_checks_the_given_dimensions() {
    let app = start_app_with_places(&[((0.0, 0.0), "amenity=fuel|name=Shell|maxheight=12'")]).await;
    let client = app.create_guest_client().await;

    let fitting = client.get_json("/places/node-1?heightIn=144").await;
    let blocked = client.get_json("/places/node-1?heightIn=145").await;

    assert_eq!(fitting.get("block"), None);
    assert_eq!(blocked["block"]["restriction"]["value"], 144.0);
}

#[tokio::test]
async fn unlisted_duplicate_has_the_merged_details() {
    let app = start_app_with_places(&[
        ((0.0, 0.0), "amenity=fuel|name=Shell|phone=555-010-0100"),
        ((0.01, 0.0), "amenity=fuel|name=Shell"),
    ])
    .await;
    let client = app.create_guest_client().await;

    assert_eq!(
        client.get_json("/places/node-2").await["phone"],
        "555-010-0100"
    );
}

#[tokio::test]
async fn unknown_or_malformed_id_is_a_404() {
    let app = start_app_with_places(&[]).await;
    let client = app.create_guest_client().await;

    for place_id in ["way-7", "shell", "node-99999999999999999999"] {
        let response = client.get(&format!("/places/{place_id}")).await;

        assert_error(&response, 404, "place_not_found");
    }
}
