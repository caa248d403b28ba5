//! Decodes the elements of one block, one at a time.
//!
//! Some tools write blocks of up to 32 MB. A generated decoder would hold all the elements of such
//! a block at once, in several times that memory.

use anyhow::Context;
use itertools::izip;

use super::wire::Value::{Bytes, Varint};
use super::wire::{decode_zigzag, read_deltas, read_fields, read_varints};
use crate::geometry::Coordinate;
use crate::osm::element::Element;
use crate::places::OsmType;

const NANODEGREES_PER_DEGREE: f64 = 1e9;
const DEFAULT_GRANULARITY: f64 = 100.0;

// Field numbers and enum values of osmformat.proto.
const BLOCK_STRING_TABLE: u64 = 1;
const BLOCK_GROUP: u64 = 2;
const BLOCK_GRANULARITY: u64 = 17;
const BLOCK_LAT_OFFSET: u64 = 19;
const BLOCK_LON_OFFSET: u64 = 20;
const GROUP_NODE: u64 = 1;
const GROUP_DENSE_NODES: u64 = 2;
const GROUP_WAY: u64 = 3;
const GROUP_RELATION: u64 = 4;
const ELEMENT_ID: u64 = 1;
const ELEMENT_KEYS: u64 = 2;
const ELEMENT_VALUES: u64 = 3;
const NODE_LAT: u64 = 8;
const NODE_LON: u64 = 9;
const DENSE_NODE_TAGS: u64 = 10;
const WAY_NODE_IDS: u64 = 8;
const RELATION_MEMBER_IDS: u64 = 9;
const RELATION_MEMBER_TYPES: u64 = 10;
const MEMBER_TYPE_NODE: u64 = 0;
const MEMBER_TYPE_WAY: u64 = 1;

#[derive(Default)]
pub struct Block<'a> {
    strings: Vec<&'a str>,
    groups: Vec<&'a [u8]>,
    /// The unit of coordinates. It and the offsets are in nanodegrees.
    granularity: f64,
    lat_offset: f64,
    lon_offset: f64,
}

impl<'a> Block<'a> {
    pub fn parse(message: &'a [u8]) -> anyhow::Result<Self> {
        let mut block = Self {
            granularity: DEFAULT_GRANULARITY,
            ..Self::default()
        };
        for field in read_fields(message) {
            match field? {
                (BLOCK_STRING_TABLE, Bytes(table)) => block.strings = read_strings(table)?,
                (BLOCK_GROUP, Bytes(group)) => block.groups.push(group),
                (BLOCK_GRANULARITY, Varint(value)) => block.granularity = value as f64,
                (BLOCK_LAT_OFFSET, Varint(value)) => block.lat_offset = value as i64 as f64,
                (BLOCK_LON_OFFSET, Varint(value)) => block.lon_offset = value as i64 as f64,
                _ => {}
            }
        }
        Ok(block)
    }

    pub fn visit_elements(&self, mut visit: impl FnMut(&Element)) -> anyhow::Result<()> {
        // Reused, so that an element costs no allocation.
        let mut element = Element::new(OsmType::Node, 0);
        for field in self.groups.iter().flat_map(|group| read_fields(group)) {
            let (osm_type, message) = match field? {
                (GROUP_NODE, Bytes(message)) => (OsmType::Node, message),
                (GROUP_WAY, Bytes(message)) => (OsmType::Way, message),
                (GROUP_RELATION, Bytes(message)) => (OsmType::Relation, message),
                (GROUP_DENSE_NODES, Bytes(message)) => {
                    self.visit_dense_nodes(message, &mut visit)?;
                    continue;
                }
                _ => continue,
            };
            self.decode_element(osm_type, message, &mut element)?;
            visit(&element);
        }
        Ok(())
    }

    fn visit_dense_nodes(
        &self,
        message: &[u8],
        mut visit: impl FnMut(&Element),
    ) -> anyhow::Result<()> {
        let [mut ids, mut lats, mut lons, mut tags]: [&[u8]; 4] = Default::default();
        for field in read_fields(message) {
            match field? {
                (ELEMENT_ID, Bytes(bytes)) => ids = bytes,
                (NODE_LAT, Bytes(bytes)) => lats = bytes,
                (NODE_LON, Bytes(bytes)) => lons = bytes,
                (DENSE_NODE_TAGS, Bytes(bytes)) => tags = bytes,
                _ => {}
            }
        }
        let mut string_indexes = read_varints(tags);
        let mut node = Element::new(OsmType::Node, 0);
        for (id, lat, lon) in izip!(read_deltas(ids), read_deltas(lats), read_deltas(lons)) {
            node.id = id;
            node.position = Some(self.decode_position(lat, lon));
            node.tags.clear();
            // Keys and values alternate, and a 0 ends each node's tags.
            while let Some(key_index @ 1..) = string_indexes.next() {
                let value_index = string_indexes.next().context("tag has no value")?;
                node.tags.push(self.get_tag(key_index, value_index)?);
            }
            visit(&node);
        }
        Ok(())
    }

    /// Overwrites `element`.
    fn decode_element(
        &self,
        osm_type: OsmType,
        message: &[u8],
        element: &mut Element<'a>,
    ) -> anyhow::Result<()> {
        use OsmType::{Node, Relation, Way};
        element.osm_type = osm_type;
        element.tags.clear();
        element.node_ids.clear();
        element.way_ids.clear();

        let (mut lat, mut lon) = (0, 0);
        let [mut keys, mut values, mut member_ids, mut member_types]: [&[u8]; 4] =
            Default::default();
        for field in read_fields(message) {
            match (osm_type, field?) {
                (Node, (ELEMENT_ID, Varint(id))) => element.id = decode_zigzag(id),
                (_, (ELEMENT_ID, Varint(id))) => element.id = id as i64,
                (_, (ELEMENT_KEYS, Bytes(bytes))) => keys = bytes,
                (_, (ELEMENT_VALUES, Bytes(bytes))) => values = bytes,
                (Node, (NODE_LAT, Varint(value))) => lat = decode_zigzag(value),
                (Node, (NODE_LON, Varint(value))) => lon = decode_zigzag(value),
                (Way, (WAY_NODE_IDS, Bytes(bytes))) => element.node_ids.extend(read_deltas(bytes)),
                (Relation, (RELATION_MEMBER_IDS, Bytes(bytes))) => member_ids = bytes,
                (Relation, (RELATION_MEMBER_TYPES, Bytes(bytes))) => member_types = bytes,
                _ => {}
            }
        }

        element.position = (osm_type == Node).then(|| self.decode_position(lat, lon));
        for (key_index, value_index) in read_varints(keys).zip(read_varints(values)) {
            element.tags.push(self.get_tag(key_index, value_index)?);
        }
        for (id, member_type) in read_deltas(member_ids).zip(read_varints(member_types)) {
            match member_type {
                MEMBER_TYPE_NODE => element.node_ids.push(id),
                MEMBER_TYPE_WAY => element.way_ids.push(id),
                _ => {}
            }
        }
        Ok(())
    }

    fn decode_position(&self, lat: i64, lon: i64) -> Coordinate {
        Coordinate {
            lat: (self.lat_offset + self.granularity * lat as f64) / NANODEGREES_PER_DEGREE,
            lon: (self.lon_offset + self.granularity * lon as f64) / NANODEGREES_PER_DEGREE,
        }
    }

    fn get_tag(&self, key_index: u64, value_index: u64) -> anyhow::Result<(&'a str, &'a str)> {
        let get_string = |index: u64| {
            let string = self.strings.get(index as usize).copied();
            string.with_context(|| format!("unknown string: index={index}"))
        };
        Ok((get_string(key_index)?, get_string(value_index)?))
    }
}

fn read_strings(table: &[u8]) -> anyhow::Result<Vec<&str>> {
    let mut strings = Vec::new();
    for field in read_fields(table) {
        if let (_, Bytes(bytes)) = field? {
            strings.push(str::from_utf8(bytes)?);
        }
    }
    Ok(strings)
}
