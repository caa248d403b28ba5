mod attributes;
mod stations;
mod usability;

use super::{is_place_tag, parse_place};
use crate::geometry::testing::build_point;
use crate::places::Place;
use crate::places::testing::split_tags;

/// Parses as the import does, prefilter included.
fn parse_tags(tags: &str) -> Option<Place> {
    let tags = split_tags(tags);
    let is_candidate = tags.iter().any(|(key, value)| is_place_tag(key, value));
    parse_place("node-1".parse().unwrap(), build_point(0.0, 0.0), &tags).filter(|_| is_candidate)
}

#[track_caller]
fn parse_camp(tags: &str) -> Place {
    parse_tags(&format!("tourism=camp_site|{tags}")).expect(tags)
}

#[track_caller]
fn parse_station(tags: &str) -> Place {
    parse_tags(&format!("amenity=fuel|{tags}")).expect(tags)
}
