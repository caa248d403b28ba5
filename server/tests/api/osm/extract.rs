//! Builds small `.osm` extracts.

use std::io::Write;

use pullthru_server::geometry::Coordinate;
use pullthru_server::osm::{ImportReport, import_extract};
use quick_xml::escape::escape;
use tempfile::NamedTempFile;

use crate::support::TestApp;

/// Nodes and ways are each numbered from 1 in the order of their addition.
#[derive(Default)]
pub struct ExtractBuilder {
    nodes: Vec<String>,
    ways: Vec<String>,
}

impl ExtractBuilder {
    pub fn node(mut self, Coordinate { lat, lon }: Coordinate, tags: &[(&str, &str)]) -> Self {
        let id = self.nodes.len() + 1;
        self.nodes.push(format!(
            r#"<node id="{id}" lat="{lat}" lon="{lon}">{}</node>"#,
            format_tags(tags)
        ));
        self
    }

    /// Adds a secondary road named Mill Road.
    pub fn road(mut self, points: &[Coordinate], tags: &[(&str, &str)]) -> Self {
        let mut children =
            format_tags(&[&[("highway", "secondary"), ("name", "Mill Road")], tags].concat());
        for &point in points {
            self = self.node(point, &[]);
            children += &format!(r#"<nd ref="{}"/>"#, self.nodes.len());
        }
        self.ways.push(format!(
            r#"<way id="{}">{children}</way>"#,
            self.ways.len() + 1
        ));
        self
    }

    pub async fn import(self, app: &TestApp) -> ImportReport {
        let xml = format!("<osm>{}{}</osm>", self.nodes.concat(), self.ways.concat());
        import_bytes(app, ".osm", xml.as_bytes()).await.unwrap()
    }
}

pub async fn import_bytes(
    app: &TestApp,
    file_suffix: &str,
    content: &[u8],
) -> anyhow::Result<ImportReport> {
    let mut file = NamedTempFile::with_suffix(file_suffix)?;
    file.write_all(content)?;
    import_extract(&app.state.pool, file.path()).await
}

fn format_tags(tags: &[(&str, &str)]) -> String {
    tags.iter()
        .map(|&(key, value)| format!(r#"<tag k="{key}" v="{}"/>"#, escape(value)))
        .collect()
}
