//! Converts the messages of one block to elements, one at a time.

use std::iter::from_fn;

use anyhow::Context;
use bytes::Bytes;
use integer_encoding::VarInt;
use itertools::izip;
use prost::Message;

use super::messages::{DenseNodes, Node, PrimitiveBlock, PrimitiveGroup, Relation, Way};
use crate::geometry::Coordinate;
use crate::osm::element::Element;
use crate::places::OsmType;

const NANODEGREES_PER_DEGREE: f64 = 1e9;
const MEMBER_TYPE_NODE: u32 = 0;
const MEMBER_TYPE_WAY: u32 = 1;

pub fn visit_elements(content: Bytes, mut visit: impl FnMut(&Element)) -> anyhow::Result<()> {
    let block = PrimitiveBlock::decode(content)?;
    for group in &block.groups {
        let group = PrimitiveGroup::decode(group.clone())?;
        if let Some(dense_nodes) = &group.dense_nodes {
            block.visit_dense_nodes(dense_nodes, &mut visit)?;
        }
        for node in &group.nodes {
            visit(&block.convert_node(&Node::decode(&node[..])?)?);
        }
        for way in &group.ways {
            visit(&block.convert_way(Way::decode(&way[..])?)?);
        }
        for relation in &group.relations {
            visit(&block.convert_relation(Relation::decode(&relation[..])?)?);
        }
    }
    Ok(())
}

impl PrimitiveBlock {
    fn visit_dense_nodes(
        &self,
        nodes: &DenseNodes,
        mut visit: impl FnMut(&Element),
    ) -> anyhow::Result<()> {
        let [ids, lats, lons] = [&nodes.id_deltas, &nodes.lat_deltas, &nodes.lon_deltas]
            .map(|deltas| accumulate_deltas(read_packed_field(deltas)));
        let mut string_indexes = read_packed_field(&nodes.tags);
        // Reused, so that a node costs no allocation.
        let mut node = Element::new(OsmType::Node, 0);
        for (id, lat, lon) in izip!(ids, lats, lons) {
            node.id = id;
            node.position = Some(self.convert_position(lat, lon));
            node.tags.clear();
            while let Some(key_index @ 1..) = string_indexes.next() {
                let value_index = string_indexes.next().context("tag has no value")?;
                node.tags.push(self.get_tag(key_index, value_index)?);
            }
            visit(&node);
        }
        Ok(())
    }

    fn convert_node(&self, node: &Node) -> anyhow::Result<Element<'_>> {
        Ok(Element {
            tags: self.list_tags(&node.keys, &node.values)?,
            position: Some(self.convert_position(node.lat, node.lon)),
            ..Element::new(OsmType::Node, node.id)
        })
    }

    fn convert_way(&self, way: Way) -> anyhow::Result<Element<'_>> {
        Ok(Element {
            tags: self.list_tags(&way.keys, &way.values)?,
            node_ids: accumulate_deltas(way.node_id_deltas).collect(),
            ..Element::new(OsmType::Way, way.id)
        })
    }

    fn convert_relation(&self, relation: Relation) -> anyhow::Result<Element<'_>> {
        let mut element = Element {
            tags: self.list_tags(&relation.keys, &relation.values)?,
            ..Element::new(OsmType::Relation, relation.id)
        };
        let member_ids = accumulate_deltas(relation.member_id_deltas);
        for (id, member_type) in member_ids.zip(relation.member_types) {
            match member_type {
                MEMBER_TYPE_NODE => element.node_ids.push(id),
                MEMBER_TYPE_WAY => element.way_ids.push(id),
                _ => {}
            }
        }
        Ok(element)
    }

    fn convert_position(&self, lat: i64, lon: i64) -> Coordinate {
        let convert_to_degrees = |offset: i64, value: i64| {
            (offset as f64 + self.granularity as f64 * value as f64) / NANODEGREES_PER_DEGREE
        };
        Coordinate {
            lat: convert_to_degrees(self.lat_offset, lat),
            lon: convert_to_degrees(self.lon_offset, lon),
        }
    }

    fn list_tags(&self, keys: &[u32], values: &[u32]) -> anyhow::Result<Vec<(&str, &str)>> {
        izip!(keys, values)
            .map(|(&key_index, &value_index)| self.get_tag(key_index, value_index))
            .collect()
    }

    fn get_tag(&self, key_index: u32, value_index: u32) -> anyhow::Result<(&str, &str)> {
        let get_string = |index: u32| {
            let string = self.string_table.strings.get(index as usize);
            string.with_context(|| format!("unknown string: index={index}"))
        };
        Ok((get_string(key_index)?, get_string(value_index)?))
    }
}

fn read_packed_field<T: VarInt>(mut bytes: &[u8]) -> impl Iterator<Item = T> {
    from_fn(move || {
        let (value, byte_count) = T::decode_var(bytes)?;
        bytes = &bytes[byte_count..];
        Some(value)
    })
}

fn accumulate_deltas(deltas: impl IntoIterator<Item = i64>) -> impl Iterator<Item = i64> {
    deltas.into_iter().scan(0_i64, |sum, delta| {
        *sum = sum.wrapping_add(delta);
        Some(*sum)
    })
}
