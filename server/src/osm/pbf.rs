//! Scans an `.osm.pbf` file, decoding its blocks in parallel.

use std::io::SeekFrom;
use std::path::{Path, PathBuf};
use std::sync::OnceLock;

use anyhow::{Context, ensure};
use indicatif::ProgressBar;
use osmpbf::{BlobReader, BlobType, ByteOffset, Element as PbfElement, RelMemberType, Relation};
use rayon::prelude::*;

use super::element::{Element, TagPredicate};
use crate::geometry::Coordinate;
use crate::places::OsmType;

const CORRUPT_FILE_MESSAGE: &str = "file is truncated or is not valid OSM PBF";

pub struct PbfFile {
    path: PathBuf,
    blocks: Vec<Block>,
}

struct Block {
    offset: ByteOffset,
    /// Recorded by the first scan, so that later scans skip the blocks that they do not need.
    osm_types: OnceLock<Vec<OsmType>>,
}

impl PbfFile {
    /// Reads the block headers only.
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let mut reader = BlobReader::seekable_from_path(path)?;
        let mut blocks = Vec::new();
        let mut expected_size = 0;
        while let Some(result) = reader.next_header_skip_blob() {
            let (header, _) = result.context(CORRUPT_FILE_MESSAGE)?;
            if header.blob_type() == BlobType::OsmData {
                blocks.push(Block {
                    offset: ByteOffset(expected_size),
                    osm_types: OnceLock::new(),
                });
            }
            expected_size = reader.seek_raw(SeekFrom::Current(0))?;
        }
        let file_size = path.metadata()?.len();
        ensure!(
            file_size == expected_size,
            "{CORRUPT_FILE_MESSAGE}: file_size={file_size}, expected_size={expected_size}"
        );
        Ok(Self {
            path: path.to_owned(),
            blocks,
        })
    }

    /// Each thread holds one decoded block at a time.
    pub fn scan<T: Send>(
        &self,
        progress: &ProgressBar,
        osm_types: &[OsmType],
        select: impl Fn(&dyn Element) -> Option<T> + Sync,
    ) -> anyhow::Result<Vec<T>> {
        let is_needed = |block: &&Block| {
            block
                .osm_types
                .get()
                .is_none_or(|own_types| own_types.iter().any(|own| osm_types.contains(own)))
        };
        let blocks: Vec<&Block> = self.blocks.iter().filter(is_needed).collect();
        progress.set_length(blocks.len() as u64);
        let selections: Vec<Vec<T>> = blocks
            .par_iter()
            .with_max_len(1)
            .map(|block| self.scan_block(block, &select).inspect(|_| progress.inc(1)))
            .collect::<osmpbf::Result<_>>()
            .context(CORRUPT_FILE_MESSAGE)?;
        Ok(selections.into_iter().flatten().collect())
    }

    fn scan_block<T>(
        &self,
        block: &Block,
        select: impl Fn(&dyn Element) -> Option<T>,
    ) -> osmpbf::Result<Vec<T>> {
        let blob = BlobReader::seekable_from_path(&self.path)?.blob_from_offset(block.offset)?;
        let mut selection = Vec::new();
        let mut osm_types = Vec::new();
        blob.to_primitiveblock()?.for_each_element(|element| {
            if osm_types.last() != Some(&element.osm_type()) {
                osm_types.push(element.osm_type());
            }
            if let Some(item) = select(&element) {
                selection.push(item);
            }
        });
        block.osm_types.get_or_init(|| osm_types);
        Ok(selection)
    }
}

impl Element for PbfElement<'_> {
    fn osm_type(&self) -> OsmType {
        match self {
            Self::Node(_) | Self::DenseNode(_) => OsmType::Node,
            Self::Way(_) => OsmType::Way,
            Self::Relation(_) => OsmType::Relation,
        }
    }

    fn id(&self) -> i64 {
        match self {
            Self::Node(node) => node.id(),
            Self::DenseNode(node) => node.id(),
            Self::Way(way) => way.id(),
            Self::Relation(relation) => relation.id(),
        }
    }

    fn has_tag(&self, predicate: TagPredicate) -> bool {
        let is_match = |(key, value)| predicate(key, value);
        match self {
            Self::Node(node) => node.tags().any(is_match),
            Self::DenseNode(node) => node.tags().any(is_match),
            Self::Way(way) => way.tags().any(is_match),
            Self::Relation(relation) => relation.tags().any(is_match),
        }
    }

    fn tags(&self) -> Vec<(&str, &str)> {
        match self {
            Self::Node(node) => node.tags().collect(),
            Self::DenseNode(node) => node.tags().collect(),
            Self::Way(way) => way.tags().collect(),
            Self::Relation(relation) => relation.tags().collect(),
        }
    }

    fn position(&self) -> Option<Coordinate> {
        match self {
            Self::Node(node) => Some(Coordinate {
                lat: node.lat(),
                lon: node.lon(),
            }),
            Self::DenseNode(node) => Some(Coordinate {
                lat: node.lat(),
                lon: node.lon(),
            }),
            Self::Way(_) | Self::Relation(_) => None,
        }
    }

    fn node_ids(&self) -> Vec<i64> {
        match self {
            Self::Node(_) | Self::DenseNode(_) => Vec::new(),
            Self::Way(way) => way.refs().collect(),
            Self::Relation(relation) => list_member_ids(relation, RelMemberType::Node),
        }
    }

    fn way_ids(&self) -> Vec<i64> {
        match self {
            Self::Relation(relation) => list_member_ids(relation, RelMemberType::Way),
            _ => Vec::new(),
        }
    }
}

fn list_member_ids(relation: &Relation, member_type: RelMemberType) -> Vec<i64> {
    relation
        .members()
        .filter(|member| member.member_type == member_type)
        .map(|member| member.member_id)
        .collect()
}
