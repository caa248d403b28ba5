//! The three scans of an import. Each keeps only what the earlier ones refer to, so memory grows
//! with the result and not with the file.

use std::collections::{HashMap, HashSet};
use std::sync::atomic::{AtomicBool, Ordering};

use anyhow::ensure;

use super::element::Element;
use super::extract::Extract;
use crate::geometry::Coordinate;
use crate::places::{OsmType, is_place_tag};
use crate::restrictions::{Rule, is_drivable, is_restriction_tag, parse_rules};

/// An element that has rules, may be a place, or both.
pub struct TaggedElement {
    pub osm_type: OsmType,
    pub id: i64,
    pub rules: Vec<Rule>,
    pub road_name: Option<String>,
    /// Empty unless the element may be a place.
    pub place_tags: Vec<(String, String)>,
    pub position: Option<Coordinate>,
    pub node_ids: Vec<i64>,
    pub way_ids: Vec<i64>,
}

/// A road through a restricted node, or a member of a place's relation.
pub struct ReferencedWay {
    pub id: i64,
    pub is_drivable: bool,
    pub road_name: Option<String>,
    pub node_ids: Vec<i64>,
}

pub fn scan_tagged_elements(extract: &Extract) -> anyhow::Result<Vec<TaggedElement>> {
    let [has_untagged_nodes, has_ways] = [false; 2].map(AtomicBool::new);
    let osm_types = [OsmType::Node, OsmType::Way, OsmType::Relation];
    let elements = extract.scan("1/3 Restrictions and places", &osm_types, |element| {
        match element.osm_type {
            OsmType::Node if element.tags.is_empty() => {
                set_flag(&has_untagged_nodes);
                return None;
            }
            OsmType::Way => set_flag(&has_ways),
            _ => {}
        }
        select_tagged_element(element)
    })?;
    // A PBF file has no end marker, so one that is cut between two blocks is still well-formed.
    let has_ways = has_ways.into_inner();
    ensure!(
        has_ways || !has_untagged_nodes.into_inner(),
        "file is truncated: it has the nodes of ways, but no ways"
    );
    ensure!(
        has_ways || !elements.is_empty(),
        "file has no roads and no places"
    );
    Ok(elements)
}

pub fn scan_referenced_ways(
    extract: &Extract,
    elements: &[TaggedElement],
) -> anyhow::Result<Vec<ReferencedWay>> {
    let member_ids: HashSet<i64> = elements
        .iter()
        .flat_map(|element| element.way_ids.iter().copied())
        .collect();
    let restricted_node_ids =
        sort_ids(filter_restricted(elements, OsmType::Node).map(|node| node.id));
    extract.scan("2/3 Roads and outlines", &[OsmType::Way], |way| {
        let is_restricted = |node_id| restricted_node_ids.binary_search(node_id).is_ok();
        let is_referenced = member_ids.contains(&way.id) || way.node_ids.iter().any(is_restricted);
        is_referenced.then(|| ReferencedWay {
            id: way.id,
            is_drivable: is_drivable(&way.tags),
            road_name: find_road_name(&way.tags),
            node_ids: way.node_ids.clone(),
        })
    })
}

pub fn scan_positions(
    extract: &Extract,
    node_ids: impl Iterator<Item = i64>,
) -> anyhow::Result<HashMap<i64, Coordinate>> {
    let node_ids = sort_ids(node_ids);
    let positions = extract.scan("3/3 Coordinates", &[OsmType::Node], |node| {
        node_ids.binary_search(&node.id).ok()?;
        Some((node.id, node.position?))
    })?;
    Ok(positions.into_iter().collect())
}

pub fn filter_restricted(
    elements: &[TaggedElement],
    osm_type: OsmType,
) -> impl Iterator<Item = &TaggedElement> {
    elements
        .iter()
        .filter(move |element| element.osm_type == osm_type && !element.rules.is_empty())
}

fn select_tagged_element(element: &Element) -> Option<TaggedElement> {
    let tags = element.tags.as_slice();
    let is_place = tags.iter().any(|&(key, value)| is_place_tag(key, value));
    if !is_place
        && !tags
            .iter()
            .any(|&(key, value)| is_restriction_tag(key, value))
    {
        return None;
    }
    let rules = match element.osm_type {
        OsmType::Node => parse_rules(tags),
        OsmType::Way if is_drivable(tags) => parse_rules(tags),
        OsmType::Way | OsmType::Relation => Vec::new(),
    };
    let place_tags = if is_place { tags } else { &[] };
    (is_place || !rules.is_empty()).then(|| TaggedElement {
        osm_type: element.osm_type,
        id: element.id,
        rules,
        road_name: find_road_name(tags),
        place_tags: place_tags
            .iter()
            .map(|&(key, value)| (key.to_owned(), value.to_owned()))
            .collect(),
        position: element.position,
        node_ids: element.node_ids.clone(),
        way_ids: element.way_ids.clone(),
    })
}

fn find_road_name(tags: &[(&str, &str)]) -> Option<String> {
    let find_value = |key: &str| tags.iter().find(|tag| tag.0 == key).map(|tag| tag.1);
    find_value("name")
        .or_else(|| find_value("ref")?.split(';').next())
        .map(str::to_owned)
}

fn sort_ids(ids: impl Iterator<Item = i64>) -> Vec<i64> {
    let mut ids: Vec<i64> = ids.collect();
    ids.sort_unstable();
    ids.dedup();
    ids
}

/// Reads first, so that threads do not contend for the flag's cache line on every element.
fn set_flag(flag: &AtomicBool) {
    if !flag.load(Ordering::Relaxed) {
        flag.store(true, Ordering::Relaxed);
    }
}
