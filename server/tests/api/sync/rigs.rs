use serde_json::json;

use crate::support::{TestApp, assert_error, assert_field_error, build_rig_profile, merge_fields};

#[tokio::test]
async fn saved_rig_is_listed_with_its_revision() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    let rig = build_rig_profile(json!({"isTowing": true}));

    client.put_json("/rigs", &rig).await;

    let expected = merge_fields(rig, json!({"revision": 1}));
    assert_eq!(client.get_json("/rigs").await["rigs"], json!([expected]));
}

#[tokio::test]
async fn metric_dimension_is_read_back_exactly() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (base_revision, width_cm) in (230..250).enumerate() {
        let width_in = f64::from(width_cm) / 2.54;
        let rig = build_rig_profile(json!({"widthIn": width_in, "baseRevision": base_revision}));
        client.put_json("/rigs", &rig).await;

        client
            .get("/rigs")
            .await
            .assert_text_contains(format!(r#""widthIn":{width_in},"#));
    }
}

#[tokio::test]
async fn dimensions_are_accepted_up_to_their_limits() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;

    for (field, minimum, maximum, message) in [
        ("heightIn", 72.0, 180.0, "Enter a height from 6 to 15 ft."),
        ("lengthFt", 10.0, 65.0, "Enter a length from 10 to 65 ft."),
        ("widthIn", 72.0, 108.0, "Enter a width from 6 to 9 ft."),
        (
            "weightLb",
            2000.0,
            80_000.0,
            "Enter a weight from 2,000 to 80,000 lb.",
        ),
        ("rangeMi", 1.0, 5000.0, "Enter a range from 1 to 5,000 mi."),
    ] {
        let put_value = |value: f64| {
            let rig = build_rig_profile(json!({"id": format!("{field}-{value}"), field: value}));
            client.put("/rigs").json(&rig)
        };

        put_value(minimum).await.assert_status_ok();
        put_value(maximum).await.assert_status_ok();
        assert_field_error(&put_value(minimum - 0.1).await, field, message);
        assert_field_error(&put_value(maximum + 0.1).await, field, message);
    }
}

#[tokio::test]
async fn is_towing_defaults_to_false() {
    let app = TestApp::start().await;
    let mut rig = build_rig_profile(json!({}));
    rig.as_object_mut().unwrap().remove("isTowing");

    let saved_rig = app
        .create_guest_client()
        .await
        .put_json("/rigs", &rig)
        .await;

    assert_eq!(saved_rig["isTowing"], false);
}

#[tokio::test]
async fn account_has_at_most_100_rigs() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    client
        .put_json("/rigs", &build_rig_profile(json!({})))
        .await;
    app.copy_records(99).await;

    let response = client
        .put("/rigs")
        .json(&build_rig_profile(json!({"id": "rig-2"})))
        .await;

    assert_error(&response, 422, "too_many_rigs");
}
