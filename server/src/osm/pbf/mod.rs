//! Scans an `.osm.pbf` file, decoding its blocks in parallel.

mod blob;
mod block;
mod messages;

use std::ops::Range;
use std::path::{Path, PathBuf};
use std::sync::OnceLock;

use anyhow::Context;
use indicatif::ProgressBar;
use rayon::prelude::*;

use self::blob::{list_data_blobs, read_blob};
use self::block::visit_elements;
use super::element::Element;
use crate::places::OsmType;

const CORRUPT_FILE_MESSAGE: &str = "file is truncated or is not valid OSM PBF";

pub struct PbfFile {
    path: PathBuf,
    blocks: Vec<BlockEntry>,
}

struct BlockEntry {
    byte_range: Range<u64>,
    /// Recorded by the first scan, so that later scans skip the blocks that they do not need.
    osm_types: OnceLock<Vec<OsmType>>,
}

impl PbfFile {
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        let blocks = list_data_blobs(path)
            .context(CORRUPT_FILE_MESSAGE)?
            .into_iter()
            .map(|byte_range| BlockEntry {
                byte_range,
                osm_types: OnceLock::new(),
            })
            .collect();
        Ok(Self {
            path: path.to_owned(),
            blocks,
        })
    }

    /// Each thread holds one decompressed block at a time.
    pub fn scan<T: Send>(
        &self,
        progress: &ProgressBar,
        osm_types: &[OsmType],
        select: impl Fn(&Element) -> Option<T> + Sync,
    ) -> anyhow::Result<Vec<T>> {
        let is_needed = |block: &&BlockEntry| {
            block
                .osm_types
                .get()
                .is_none_or(|own_types| own_types.iter().any(|own| osm_types.contains(own)))
        };
        let blocks: Vec<&BlockEntry> = self.blocks.iter().filter(is_needed).collect();
        progress.set_length(blocks.len() as u64);
        let selections: Vec<Vec<T>> = blocks
            .par_iter()
            .with_max_len(1)
            .map(|block| self.scan_block(block, &select).inspect(|_| progress.inc(1)))
            .collect::<anyhow::Result<_>>()
            .context(CORRUPT_FILE_MESSAGE)?;
        Ok(selections.into_iter().flatten().collect())
    }

    fn scan_block<T>(
        &self,
        block: &BlockEntry,
        select: impl Fn(&Element) -> Option<T>,
    ) -> anyhow::Result<Vec<T>> {
        let content = read_blob(&self.path, block.byte_range.clone())?;
        let mut selection = Vec::new();
        let mut osm_types = Vec::new();
        visit_elements(content, |element| {
            if osm_types.last() != Some(&element.osm_type) {
                osm_types.push(element.osm_type);
            }
            if let Some(item) = select(element) {
                selection.push(item);
            }
        })?;
        block.osm_types.get_or_init(|| osm_types);
        Ok(selection)
    }
}
