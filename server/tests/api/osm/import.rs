use pullthru_server::geometry::{Coordinate, RouteLine};
use pullthru_server::osm::ImportReport;
use pullthru_server::rigs::UnitSystem;
use serde_json::json;

use super::extract::{ExtractBuilder, import_bytes};
use crate::support::{RigBuilder, TestApp};

const VILLAGE_XML: &[u8] = include_bytes!("village.osm");
const VILLAGE_PBF: &[u8] = include_bytes!("village.osm.pbf");
const VILLAGE_FILES: [(&str, &[u8]); 2] = [(".osm", VILLAGE_XML), (".osm.pbf", VILLAGE_PBF)];
const MAIN_ROAD: [Coordinate; 2] = [
    Coordinate {
        lat: 39.0,
        lon: -105.0,
    },
    Coordinate {
        lat: 39.0,
        lon: -104.98,
    },
];

async fn describe_main_road(app: &TestApp) -> Vec<String> {
    let index = app.state.restrictions.load_index().await.unwrap().unwrap();
    let hits = index.audit_line(
        &RouteLine::new(MAIN_ROAD.to_vec()),
        &RigBuilder::new().build(),
    );
    hits.iter()
        .map(|hit| hit.summarize().describe(UnitSystem::Imperial))
        .collect()
}

async fn import_height(app: &TestApp, height: &str) {
    ExtractBuilder::default()
        .road(&MAIN_ROAD, &[("maxheight", height)])
        .import(app)
        .await;
}

#[tokio::test]
async fn import_keeps_the_restrictions_of_roads_and_their_nodes() {
    let app = TestApp::start().await;
    for (suffix, content) in VILLAGE_FILES {
        import_bytes(&app, suffix, content).await.unwrap();

        let expected = [
            "a weight limit of 40,000 lb on CO 7",
            "a width limit on CO 7",
            "a height limit of 11 ft 6 in on CO 7",
        ];
        assert_eq!(describe_main_road(&app).await, expected);
    }
}

#[tokio::test]
async fn import_reports_unreadable_values() {
    let app = TestApp::start().await;

    let report = import_bytes(&app, ".osm.pbf", VILLAGE_PBF).await.unwrap();

    assert_eq!(
        report,
        ImportReport {
            restricted_road_count: 2,
            place_count: 3,
            unreadable_values: vec!["narrow".to_owned()]
        }
    );
}

#[tokio::test]
async fn import_puts_places_at_their_box_center() {
    let app = TestApp::start().await;
    let client = app.create_guest_client().await;
    for (suffix, content) in VILLAGE_FILES {
        import_bytes(&app, suffix, content).await.unwrap();

        client
            .get("/places/explore?lat=39&lon=-105&radiusMi=25")
            .await
            .assert_json_contains(&json!({
                "places": [
                    { "name": "Creek RV Park", "lat": 39.101, "lon": -104.999 },
                    { "name": "Lake Campground", "lat": 39.202, "lon": -104.998 },
                ],
            }));
    }
}

#[tokio::test]
async fn running_replica_sees_a_new_import_on_its_next_request() {
    let app = TestApp::start().await;
    let replica = app.start_replica().await;
    import_height(&app, "10'").await;
    describe_main_road(&replica).await;

    import_height(&app, "14'").await;

    assert_eq!(
        describe_main_road(&replica).await,
        ["a height limit of 14 ft on Mill Road"]
    );
}

#[tokio::test]
async fn concurrent_imports_leave_exactly_one() {
    let app = TestApp::start().await;

    tokio::join!(import_height(&app, "10'"), import_height(&app, "14'"));

    assert_eq!(describe_main_road(&app).await.len(), 1);
}

#[tokio::test]
async fn unusable_file_is_refused_and_the_previous_import_stays() {
    let app = TestApp::start().await;
    import_height(&app, "10'").await;

    for (suffix, content, expected_message) in [
        (".osm.pbf", &b""[..], "file is empty"),
        (".osm.pbf", &VILLAGE_PBF[..2], "truncated"),
        (
            ".osm.pbf",
            &VILLAGE_PBF[..VILLAGE_PBF.len() / 2],
            "truncated",
        ),
        (
            ".osm.pbf",
            &VILLAGE_PBF[..VILLAGE_PBF.len() - 1],
            "truncated",
        ),
        (".osm.pbf", &[0; 64], "truncated"),
        (".osm.pbf", b"<html>Not found</html>", "not valid OSM PBF"),
        (".osm", &VILLAGE_XML[..VILLAGE_XML.len() / 2], "truncated"),
        (
            ".osm",
            VILLAGE_XML.strip_suffix(b"</osm>\n").unwrap(),
            "truncated",
        ),
        (
            ".osm",
            br#"<osm><node id="1" lat="39" lon="-105"/></osm>"#,
            "no ways",
        ),
        (".osm", b"<osm/>", "no roads and no places"),
        (".zip", VILLAGE_XML, "must end in .osm.pbf or .osm"),
    ] {
        let message = format!(
            "{:#}",
            import_bytes(&app, suffix, content).await.unwrap_err()
        );
        assert!(message.contains(expected_message), "{message}");
    }

    assert_eq!(
        describe_main_road(&app).await,
        ["a height limit of 10 ft on Mill Road"]
    );
}
