use itertools::Itertools;

use crate::geometry::build_envelope;
use crate::geometry::testing::build_point;
use crate::places::model::{Amenity, Hookups};
use crate::places::testing::{build_index, build_place, update_index};
use crate::places::{Place, PlaceIndex, PlaceSummary, StopCategory};

/// The origin of `build_point` is a tile corner, so a negative `east_m` is in another tile.
fn build_record(id: &str, east_m: f64, tags: &str) -> Place {
    build_place(id, build_point(east_m, 1000.0), tags)
}

fn list_places(index: &PlaceIndex) -> Vec<PlaceSummary> {
    let bounds = build_envelope(&[build_point(0.0, 0.0)], 5000.0);
    [StopCategory::Fuel, StopCategory::Overnight]
        .into_iter()
        .flat_map(|category| index.find_places(bounds, category))
        .map(|place| place.summary.clone())
        .unique_by(|summary| summary.id)
        .collect()
}

/// Resolves a node and an area that are `distance_m` apart.
fn resolve_pair(node_tags: &str, area_tags: &str, distance_m: f64) -> Vec<PlaceSummary> {
    list_places(&build_index(vec![
        build_record("node-1", 1000.0, node_tags),
        build_record("way-1", 1000.0 + distance_m, area_tags),
    ]))
}

#[test]
fn a_node_and_its_area_are_one_place_with_the_attributes_of_both() {
    let places = resolve_pair(
        "tourism=camp_site|name=Pine RV|power_supply=yes|maxlength=40'",
        "tourism=caravan_site|name=Pine RV Park|maxlength=35'",
        300.0,
    );

    let [place] = places.try_into().unwrap();
    assert_eq!(place.id.to_string(), "node-1");
    assert_eq!(
        (place.hookups, place.max_length_ft),
        (Hookups::Electric, Some(35.0))
    );
}

#[test]
fn competitors_at_one_intersection_stay_separate() {
    let places = resolve_pair("amenity=fuel|name=Shell", "amenity=fuel|name=Chevron", 40.0);

    assert_eq!(places.len(), 2);
}

#[test]
fn stations_of_one_brand_on_both_sides_of_a_highway_stay_separate() {
    let places = resolve_pair(
        "amenity=fuel|name=Sunoco",
        "amenity=fuel|name=Sunoco",
        120.0,
    );

    assert_eq!(places.len(), 2);
}

#[test]
fn a_truck_stops_canopies_are_one_place_under_its_plain_name() {
    let places = resolve_pair(
        "amenity=fuel|name=Love's Truck Lanes",
        "amenity=fuel|name=Love's",
        200.0,
    );

    assert_eq!(
        places.iter().map(|place| &place.name).collect_vec(),
        ["Love's"]
    );
}

#[test]
fn an_unnamed_canopy_gives_its_clearance_to_the_station() {
    let places = resolve_pair(
        "amenity=fuel|name=Shell",
        "amenity=fuel|maxheight=11'",
        20.0,
    );

    assert_eq!(
        places.iter().map(|place| place.max_height_in).collect_vec(),
        [Some(132.0)]
    );
}

#[test]
fn an_unnamed_canopy_alone_is_not_listed() {
    let index = build_index(vec![build_record(
        "way-1",
        0.0,
        "amenity=fuel|maxheight=11'",
    )]);

    assert_eq!(list_places(&index), []);
}

#[test]
fn a_propane_tank_adds_propane_and_removes_no_fuel() {
    let places = resolve_pair("amenity=fuel|name=Propane", "amenity=fuel|name=Shell", 30.0);

    let [place] = places.try_into().unwrap();
    assert_eq!(place.amenities, [Amenity::Propane]);
    assert_eq!(place.unavailable_fuel_types, []);
}

#[test]
fn an_unnamed_campsite_joins_the_campground_beside_it() {
    let places = resolve_pair(
        "tourism=camp_site",
        "tourism=camp_site|name=Kaibab Lake",
        100.0,
    );

    assert_eq!(
        places.iter().map(|place| &place.name).collect_vec(),
        ["Kaibab Lake"]
    );
}

#[test]
fn a_station_and_an_rv_park_of_one_name_stay_separate() {
    let places = resolve_pair(
        "amenity=fuel|name=Meteor Crater",
        "tourism=caravan_site|name=Meteor Crater",
        10.0,
    );

    assert_eq!(places.len(), 2);
}

#[test]
fn duplicates_merge_across_a_tile_border_when_the_second_tile_arrives() {
    let index = build_index(vec![build_record(
        "way-1",
        -20.0,
        "amenity=fuel|name=Shell",
    )]);

    let index = update_index(
        &index,
        vec![build_record("node-1", 20.0, "amenity=fuel|name=Shell")],
    );

    let [place] = list_places(&index).try_into().unwrap();
    assert_eq!(place.id.to_string(), "node-1");
}

#[test]
fn a_record_is_not_dropped_in_favor_of_one_that_is_itself_dropped() {
    let records = [("node-1", 0.0), ("node-2", 400.0), ("node-3", 800.0)]
        .map(|(id, east_m)| build_record(id, east_m, "tourism=caravan_site|name=Lakeside"));

    let ids = list_places(&build_index(records.into()))
        .into_iter()
        .map(|place| place.id.to_string());

    assert_eq!(ids.sorted().collect_vec(), ["node-1", "node-3"]);
}

#[test]
fn spellings_of_one_truck_stop_chain_are_one_place() {
    let places = resolve_pair(
        "amenity=fuel|name=TA",
        "highway=services|name=Travel Centers of America - Kingman",
        120.0,
    );

    assert_eq!(places.len(), 1);
}

#[test]
fn a_name_and_its_shorter_form_are_one_place() {
    let places = resolve_pair(
        "tourism=caravan_site|name=Gothenburg KOA",
        "tourism=caravan_site|name=KOA Campground",
        120.0,
    );

    assert_eq!(places.len(), 1);
}

#[test]
fn numbered_sites_are_one_unnamed_campground() {
    let places = resolve_pair(
        "tourism=caravan_site|name=101",
        "tourism=caravan_site|name=102",
        200.0,
    );

    let [place] = places.try_into().unwrap();
    assert_eq!(place.name, "Unnamed campground");
}

#[test]
fn truck_lanes_without_gas_remove_no_fuel_from_their_station() {
    for station_tags in [
        "amenity=fuel|name=Conoco",
        "amenity=fuel|name=Conoco (Cars)",
    ] {
        let places = resolve_pair(
            "amenity=fuel|name=Conoco (Trucks)|fuel:gasoline=no",
            station_tags,
            80.0,
        );

        let [place] = places.try_into().unwrap();
        assert_eq!(
            (&*place.name, place.unavailable_fuel_types),
            ("Conoco", vec![])
        );
    }
}
