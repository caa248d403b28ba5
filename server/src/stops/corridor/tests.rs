use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::geometry::testing::build_point;
use crate::places::round_to_decimals;
use crate::places::testing::{build_index, build_place};
use crate::stops::Side::{self, Left, Right};

/// Miles east and north of the test origin.
type Offset = (f64, f64);

fn build_coordinate((east_mi, north_mi): Offset) -> Coordinate {
    build_point(east_mi * METERS_PER_MILE, north_mi * METERS_PER_MILE)
}

fn build_route_line(offsets: &[Offset]) -> RouteLine {
    RouteLine::new(offsets.iter().copied().map(build_coordinate).collect())
}

fn build_station(offset: Offset) -> Place {
    build_place(
        "node-1",
        build_coordinate(offset),
        "amenity=fuel|name=Shell",
    )
}

/// Returns the route mile, off-route miles and side of each pass of one station.
fn find_station_passes(route: &[Offset], station: Offset) -> Vec<(f64, f64, Side)> {
    Corridor::new(&build_route_line(route), StopCategory::Fuel)
        .find_candidates(&build_index(vec![build_station(station)]))
        .into_iter()
        .map(|Candidate { pass, .. }| {
            (
                round_to_decimals(pass.route_mile, 1),
                round_to_decimals(pass.off_route_mi, 2),
                pass.side,
            )
        })
        .collect()
}

#[test]
fn measures_to_the_line_between_distant_points() {
    assert_eq!(
        find_station_passes(&[(0.0, 0.0), (100.0, 0.0)], (37.0, 0.25)),
        [(37.0, 0.25, Left)]
    );
}

#[test]
fn side_follows_the_direction_of_travel() {
    assert_eq!(
        find_station_passes(&[(100.0, 0.0), (0.0, 0.0)], (37.0, 0.25)),
        [(63.0, 0.25, Right)]
    );
}

#[test]
fn the_corridor_is_round_at_the_end_of_the_route() {
    let route = [(0.0, 0.0), (10.0, 0.0)];

    assert_eq!(
        find_station_passes(&route, (10.6, -0.6)),
        [(10.0, 0.85, Right)]
    );
    assert_eq!(find_station_passes(&route, (10.8, -0.8)), []);
}

#[test]
fn a_stop_beyond_a_hairpin_takes_its_side_from_the_approach() {
    let route = [(0.0, 0.0), (5.0, 0.0), (0.0, 1.0)];

    assert_eq!(find_station_passes(&route, (5.4, 0.3)), [(5.0, 0.5, Left)]);
}

#[test]
fn a_repeated_point_does_not_decide_the_side() {
    let route = [(0.0, 0.0), (0.0, 0.0), (5.0, 0.0)];

    assert_eq!(find_station_passes(&route, (-0.4, 0.3)), [(0.0, 0.5, Left)]);
}

#[test]
fn a_new_pass_begins_after_four_radii_out_of_range() {
    // The station's range ends at mile 5.8.
    let count_passes = |turn_mile| {
        find_station_passes(&[(0.0, 0.0), (turn_mile, 0.0), (0.0, 0.0)], (5.0, 0.6)).len()
    };

    assert_eq!(count_passes(7.75), 1);
    assert_eq!(count_passes(7.85), 2);
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

    #[test]
    fn sections_find_the_passes_of_a_search_over_all_segments(
        route in prop::collection::vec((-4.0..4.0, -4.0..4.0), 2..30),
        offset in (-4.0..4.0, -4.0..4.0),
    ) {
        let (line, station) = (build_route_line(&route), build_station(offset));
        let corridor = Corridor::new(&line, StopCategory::Fuel);
        let all_segments = std::iter::once(0..route.len() - 1);
        let expected_passes = find_passes(&line, all_segments, station.coordinate(), FUEL_RADIUS_MI);

        prop_assert_eq!(&corridor.find_place_passes(&station), &expected_passes);
        let candidates = corridor.find_candidates(&build_index(vec![station]));
        prop_assert_eq!(candidates.iter().map(|candidate| candidate.pass).collect_vec(), expected_passes);
    }
}
