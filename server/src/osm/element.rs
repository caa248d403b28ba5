//! A view of an OpenStreetMap element that is independent of the file format.

use crate::geometry::Coordinate;
use crate::places::OsmType;

pub type TagPredicate = fn(key: &str, value: &str) -> bool;

/// Accessors decode on demand, since most elements are rejected by `id` or `has_tag` alone.
pub trait Element {
    fn osm_type(&self) -> OsmType;
    fn id(&self) -> i64;
    fn has_tag(&self, predicate: TagPredicate) -> bool;
    fn tags(&self) -> Vec<(&str, &str)>;
    /// Set for a node.
    fn position(&self) -> Option<Coordinate>;
    /// A way's nodes in order, or a relation's member nodes.
    fn node_ids(&self) -> Vec<i64>;
    /// A relation's member ways.
    fn way_ids(&self) -> Vec<i64>;
}
