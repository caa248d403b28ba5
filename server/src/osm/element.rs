//! An OpenStreetMap element, independent of the file format.

use crate::geometry::Coordinate;
use crate::places::OsmType;

pub struct Element<'a> {
    pub osm_type: OsmType,
    pub id: i64,
    pub tags: Vec<(&'a str, &'a str)>,
    /// Set for a node.
    pub position: Option<Coordinate>,
    /// A way's nodes in order, or a relation's member nodes.
    pub node_ids: Vec<i64>,
    /// A relation's member ways.
    pub way_ids: Vec<i64>,
}

impl Element<'_> {
    pub fn new(osm_type: OsmType, id: i64) -> Self {
        Self {
            osm_type,
            id,
            tags: Vec::new(),
            position: None,
            node_ids: Vec::new(),
            way_ids: Vec::new(),
        }
    }
}
