//! Joins the results of the scans into restricted roads and places.

use std::collections::HashMap;
use std::path::Path;

use itertools::Itertools;
use rstar::Envelope;

use super::extract::Extract;
use super::scans::{
    ReferencedWay, TaggedElement, filter_restricted, scan_positions, scan_referenced_ways,
    scan_tagged_elements,
};
use crate::geometry::{Coordinate, build_envelope};
use crate::places::{OsmType, Place, PlaceId, parse_place};
use crate::restrictions::{RestrictedRoad, Restriction};

pub struct MapContent {
    pub roads: Vec<RestrictedRoad>,
    pub places: Vec<Place>,
    pub unreadable_values: Vec<String>,
}

pub fn read_content(path: &Path) -> anyhow::Result<MapContent> {
    let extract = Extract::open(path)?;
    let elements = scan_tagged_elements(&extract)?;
    let ways = scan_referenced_ways(&extract, &elements)?;
    let node_id_lists = elements
        .iter()
        .map(|element| &element.node_ids)
        .chain(ways.iter().map(|way| &way.node_ids));
    let positions = NodePositions(scan_positions(&extract, node_id_lists.flatten().copied())?);

    let mut roads = build_restricted_ways(&elements, &positions);
    roads.extend(build_restricted_nodes(&elements, &ways, &positions));
    Ok(MapContent {
        roads,
        places: build_places(&elements, &ways, &positions),
        unreadable_values: list_unreadable_values(&elements),
    })
}

struct NodePositions(HashMap<i64, Coordinate>);

impl NodePositions {
    /// Skips the nodes that lie beyond the extract's border.
    fn resolve(&self, node_ids: &[i64]) -> impl Iterator<Item = Coordinate> {
        node_ids.iter().filter_map(|id| self.0.get(id).copied())
    }
}

fn build_restricted_ways(
    elements: &[TaggedElement],
    positions: &NodePositions,
) -> Vec<RestrictedRoad> {
    filter_restricted(elements, OsmType::Way)
        .map(|way| RestrictedRoad {
            name: way.road_name.clone(),
            rules: way.rules.clone(),
            points: positions.resolve(&way.node_ids).collect(),
            node: None,
        })
        .collect()
}

/// One entry for each road through each restricted node.
fn build_restricted_nodes(
    elements: &[TaggedElement],
    ways: &[ReferencedWay],
    positions: &NodePositions,
) -> Vec<RestrictedRoad> {
    let nodes: HashMap<i64, &TaggedElement> = filter_restricted(elements, OsmType::Node)
        .map(|node| (node.id, node))
        .collect();
    let mut roads = Vec::new();
    for way in ways.iter().filter(|way| way.is_drivable) {
        for (index, node_id) in way.node_ids.iter().enumerate() {
            let Some(node) = nodes.get(node_id) else {
                continue;
            };
            let adjacent_ids =
                &way.node_ids[index.saturating_sub(1)..way.node_ids.len().min(index + 2)];
            roads.push(RestrictedRoad {
                name: way.road_name.clone(),
                rules: node.rules.clone(),
                points: positions.resolve(adjacent_ids).collect(),
                node: node.position,
            });
        }
    }
    roads
}

/// A way or a relation is placed at the center of its bounding box.
fn build_places(
    elements: &[TaggedElement],
    ways: &[ReferencedWay],
    positions: &NodePositions,
) -> Vec<Place> {
    let ways: HashMap<i64, &ReferencedWay> = ways.iter().map(|way| (way.id, way)).collect();
    let build_place = |element: &TaggedElement| {
        let member_ways = element.way_ids.iter().filter_map(|id| ways.get(id));
        let points = (element.position.into_iter())
            .chain(positions.resolve(&element.node_ids))
            .chain(member_ways.flat_map(|way| positions.resolve(&way.node_ids)))
            .collect_vec();
        if points.is_empty() {
            return None;
        }
        let [lon, lat] = build_envelope(&points, 0.0).center();
        let tags = element
            .place_tags
            .iter()
            .map(|(key, value)| (key.as_str(), value.as_str()))
            .collect_vec();
        parse_place(
            PlaceId::new(element.osm_type, element.id),
            Coordinate { lat, lon },
            &tags,
        )
    };
    elements
        .iter()
        .filter(|element| !element.place_tags.is_empty())
        .filter_map(build_place)
        .collect()
}

fn list_unreadable_values(elements: &[TaggedElement]) -> Vec<String> {
    let rules = elements.iter().flat_map(|element| &element.rules);
    rules
        .filter_map(|rule| match &rule.restriction {
            Restriction::Unreadable { tag_value, .. } => Some(tag_value.clone()),
            _ => None,
        })
        .collect()
}
