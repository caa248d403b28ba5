use crate::geometry::testing::{build_line, build_point, build_points};
use crate::geometry::{RouteLine, decode_polyline, encode_polyline};
use crate::restrictions::testing::MOTORHOME;
use crate::restrictions::{RestrictedRoad, RestrictionIndex, parse_rules};
use crate::units::METERS_PER_MILE;

const LOW: [(&str, &str); 1] = [("maxheight", "11'")];
const WAY: [(f64, f64); 3] = [(-20.0, 0.0), (0.0, 0.0), (20.0, 0.0)];
const EASTBOUND: [(f64, f64); 2] = [(-100.0, 0.0), (100.0, 0.0)];

fn build_way(offsets_m: &[(f64, f64)], tags: &[(&str, &str)]) -> RestrictedRoad {
    RestrictedRoad {
        name: None,
        rules: parse_rules(tags),
        points: build_points(offsets_m),
        node: None,
    }
}

fn build_low_node() -> RestrictedRoad {
    RestrictedRoad {
        node: Some(build_point(0.0, 0.0)),
        ..build_way(&WAY, &LOW)
    }
}

/// The start and end of each hit, in meters along the line.
fn list_hit_ranges(roads: &[RestrictedRoad], line_offsets_m: &[(f64, f64)]) -> Vec<[f64; 2]> {
    let hits = RestrictionIndex::new(1, roads.to_vec())
        .audit_line(&build_line(line_offsets_m), &MOTORHOME);
    hits.iter()
        .map(|hit| [hit.start_mile, hit.end_mile].map(|mile| (mile * METERS_PER_MILE).round()))
        .collect()
}

#[test]
fn consecutive_ways_with_one_restriction_are_one_hit() {
    let ways = [build_way(&WAY[..2], &LOW), build_way(&WAY[1..], &LOW)];

    assert_eq!(list_hit_ranges(&ways, &EASTBOUND), [[80.0, 120.0]]);
}

#[test]
fn only_the_lowest_maximum_of_a_dimension_is_hit() {
    let way = build_way(&WAY, &[("maxheight", "14'"), ("maxheight:physical", "15'")]);

    let hits = RestrictionIndex::new(1, vec![way]).audit_line(&build_line(&EASTBOUND), &MOTORHOME);

    assert_eq!(
        hits.iter()
            .map(|hit| hit.restriction.maximum())
            .collect::<Vec<_>>(),
        [Some(168.0)]
    );
}

#[test]
fn directional_rule_is_hit_on_the_matching_pass_only() {
    let way = build_way(&WAY, &[("maxheight:backward", "11'")]);

    assert_eq!(
        list_hit_ranges(&[way], &[(-100.0, 0.0), (100.0, 0.0), (-100.0, 0.0)]),
        [[280.0, 320.0]]
    );
}

#[test]
fn line_that_crosses_parallels_or_only_touches_a_road_is_no_hit() {
    let roads = [build_way(&WAY, &LOW), build_low_node()];
    for line in [
        [(0.0, -100.0), (0.0, 0.0), (0.0, 100.0)],
        [(-100.0, -9.0), (0.0, 0.0), (100.0, 9.0)],
        [(-100.0, 1.0), (0.0, 1.0), (100.0, 1.0)],
        [(-100.0, 0.0), (-20.0, 0.0), (-20.0, 100.0)],
    ] {
        assert!(list_hit_ranges(&roads, &line).is_empty(), "{line:?}");
    }
}

#[test]
fn node_is_hit_only_by_a_line_that_reaches_it() {
    assert_eq!(
        list_hit_ranges(&[build_low_node()], &EASTBOUND),
        [[100.0, 100.0]]
    );
    assert!(list_hit_ranges(&[build_low_node()], &[(-100.0, 0.0), (-5.0, 0.0)]).is_empty());
}

#[test]
fn way_is_hit_at_any_heading_and_length_after_polyline_rounding() {
    for (heading_deg, length_m) in itertools::iproduct!(0..360, [0.4, 1.0, 8.0, 3000.0]) {
        let (sine, cosine) = f64::from(heading_deg).to_radians().sin_cos();
        let offsets_m = [7.0, 57.0, 57.0 + length_m, 99.0 + length_m]
            .map(|meters| (meters * sine, meters * cosine));
        let index = RestrictionIndex::new(1, vec![build_way(&offsets_m[1..3], &LOW)]);
        let line =
            RouteLine::new(decode_polyline(&encode_polyline(&build_points(&offsets_m))).unwrap());

        assert_eq!(
            index.audit_line(&line, &MOTORHOME).len(),
            1,
            "heading_deg={heading_deg}, length_m={length_m}"
        );
    }
}

fn has_blocking_restriction(tags: &[(&str, &str)], radius_mi: f64) -> bool {
    let index = RestrictionIndex::new(1, vec![build_way(&WAY, tags)]);
    index.has_blocking_restriction_within(&MOTORHOME, build_point(0.0, METERS_PER_MILE), radius_mi)
}

#[test]
fn proximity_query_respects_its_radius() {
    assert!(has_blocking_restriction(&LOW, 1.01));
    assert!(!has_blocking_restriction(&LOW, 0.99));
}

#[test]
fn proximity_query_ignores_passable_and_closed_minor_roads() {
    assert!(!has_blocking_restriction(
        &[
            ("maxheight", "14'"),
            ("ford", "yes"),
            ("trailer", "no"),
            ("highway", "service"),
            ("access", "no")
        ],
        2.0
    ));
}

#[test]
fn proximity_query_finds_closed_public_roads_and_roads_for_trucks_only() {
    for tags in [
        &[("highway", "tertiary"), ("access", "no")][..],
        &[("highway", "service"), ("access", "no"), ("hgv", "yes")],
    ] {
        assert!(has_blocking_restriction(tags, 2.0), "{tags:?}");
    }
}

#[test]
fn closed_road_query_finds_only_roads_closed_to_every_rig() {
    let results = [("access", "no"), ("trailer", "no")].map(|tag| {
        RestrictionIndex::new(1, vec![build_way(&WAY, &[("highway", "service"), tag])])
            .has_closed_road_within(build_point(0.0, 100.0), 1.0)
    });

    assert_eq!(results, [true, false]);
}
