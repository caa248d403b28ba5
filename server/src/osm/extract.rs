//! An extract file that can be scanned repeatedly.

use std::path::{Path, PathBuf};

use anyhow::{bail, ensure};
use indicatif::{ProgressBar, ProgressFinish, ProgressStyle};

use super::element::Element;
use super::pbf::PbfFile;
use super::xml::scan_xml;
use crate::places::OsmType;

const PROGRESS_TEMPLATE: &str = "{msg:32} {wide_bar} {percent:>3}%";

pub enum Extract {
    Pbf(PbfFile),
    Xml(PathBuf),
}

impl Extract {
    pub fn open(path: &Path) -> anyhow::Result<Self> {
        ensure!(path.metadata()?.len() > 0, "file is empty");
        match path
            .extension()
            .unwrap_or_default()
            .to_ascii_lowercase()
            .to_str()
        {
            Some("pbf") => Ok(Self::Pbf(PbfFile::open(path)?)),
            Some("osm") => Ok(Self::Xml(path.to_owned())),
            _ => bail!("file name must end in .osm.pbf or .osm"),
        }
    }

    /// Collects, in file order, what `select` returns for the elements of `osm_types`.
    pub fn scan<T: Send>(
        &self,
        label: &'static str,
        osm_types: &[OsmType],
        select: impl Fn(&Element) -> Option<T> + Sync,
    ) -> anyhow::Result<Vec<T>> {
        let progress = ProgressBar::no_length()
            .with_style(ProgressStyle::with_template(PROGRESS_TEMPLATE)?)
            .with_message(label)
            .with_finish(ProgressFinish::AndClear);
        let select = |element: &Element| {
            if osm_types.contains(&element.osm_type) {
                select(element)
            } else {
                None
            }
        };
        match self {
            Self::Pbf(file) => file.scan(&progress, osm_types, select),
            Self::Xml(path) => scan_xml(path, &progress, select),
        }
    }
}
