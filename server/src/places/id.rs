//! Place ids, which are derived from the OSM element and so survive imports and tile refreshes.

use std::fmt;
use std::str::FromStr;

use serde::{Deserialize, Serialize, Serializer};

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum OsmType {
    Node,
    Way,
    Relation,
}

/// Written as `node-123`, `way-123` or `relation-123`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Deserialize)]
#[serde(try_from = "String")]
pub struct PlaceId {
    osm_type: OsmType,
    osm_id: i64,
}

impl PlaceId {
    pub fn new(osm_type: OsmType, osm_id: i64) -> Self {
        Self { osm_type, osm_id }
    }

    pub(super) fn is_area(self) -> bool {
        self.osm_type != OsmType::Node
    }
}

impl fmt::Display for PlaceId {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let type_name = match self.osm_type {
            OsmType::Node => "node",
            OsmType::Way => "way",
            OsmType::Relation => "relation",
        };
        write!(formatter, "{type_name}-{}", self.osm_id)
    }
}

impl Serialize for PlaceId {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.collect_str(self)
    }
}

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("place id must be node-<id>, way-<id> or relation-<id>")]
pub struct ParsePlaceIdError;

impl FromStr for PlaceId {
    type Err = ParsePlaceIdError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        let (osm_type, osm_id) = match text.split_once('-') {
            Some(("node", osm_id)) => (OsmType::Node, osm_id),
            Some(("way", osm_id)) => (OsmType::Way, osm_id),
            Some(("relation", osm_id)) => (OsmType::Relation, osm_id),
            _ => return Err(ParsePlaceIdError),
        };
        let osm_id = osm_id.parse().map_err(|_| ParsePlaceIdError)?;
        Ok(Self::new(osm_type, osm_id))
    }
}

impl TryFrom<String> for PlaceId {
    type Error = ParsePlaceIdError;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        text.parse()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn round_trips_through_text() {
        for text in ["node-123", "way-9007199254740993", "relation--4"] {
            assert_eq!(text.parse::<PlaceId>().unwrap().to_string(), text);
        }
    }

    #[test]
    fn rejects_malformed_text() {
        for text in ["", "123", "node-", "node-1x", "area-1", "node/1"] {
            assert_eq!(text.parse::<PlaceId>(), Err(ParsePlaceIdError), "{text}");
        }
    }
}
