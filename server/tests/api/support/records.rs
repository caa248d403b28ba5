use serde_json::{Value, json};

use super::RigBuilder;

const TIMESTAMP: &str = "2026-06-01T08:00:00.000Z";

pub fn merge_fields(mut object: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        object[name] = value.clone();
    }
    object
}

pub fn build_rig_profile(overrides: Value) -> Value {
    let identity = json!({"id": "rig-1", "name": "Motorhome", "disclaimerAcceptedAt": TIMESTAMP});
    merge_fields(
        merge_fields(json!(RigBuilder::new().build()), identity),
        overrides,
    )
}

pub fn build_waypoint(overrides: Value) -> Value {
    let waypoint = json!({
        "id": "waypoint-1",
        "order": 0,
        "kind": "origin",
        "placeId": null,
        "name": "Denver, CO",
        "lat": 39.7392,
        "lon": -104.9849,
        "arrivedAt": null,
    });
    merge_fields(waypoint, overrides)
}

/// A draft with only the fields that have no default.
pub fn build_trip(overrides: Value) -> Value {
    let trip = json!({
        "id": "trip-1",
        "title": "Moab",
        "rigId": "rig-1",
        "status": "draft",
        "createdAt": TIMESTAMP,
        "updatedAt": TIMESTAMP,
    });
    merge_fields(trip, overrides)
}
