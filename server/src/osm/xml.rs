//! Scans an `.osm` XML file, one element at a time.

use std::fs::File;
use std::io::{BufRead, BufReader};
use std::path::Path;
use std::str::FromStr;

use anyhow::{Context, bail};
use indicatif::ProgressBar;
use quick_xml::events::{BytesStart, Event};
use quick_xml::{Reader, XmlVersion};

use super::element::Element;
use crate::geometry::Coordinate;
use crate::places::OsmType;

/// An element whose children are still being read, and the text of its tags.
struct XmlElement {
    element: Element<'static>,
    tags: Vec<(String, String)>,
}

pub fn scan_xml<T>(
    path: &Path,
    progress: &ProgressBar,
    select: impl Fn(&Element) -> Option<T>,
) -> anyhow::Result<Vec<T>> {
    let file = File::open(path)?;
    progress.set_length(file.metadata()?.len());
    let mut reader = Reader::from_reader(BufReader::new(progress.wrap_read(file)));
    reader.config_mut().expand_empty_elements = true;
    read_elements(&mut reader, select).with_context(|| {
        format!(
            "file is truncated or is not valid OSM XML: byte_offset={}",
            reader.buffer_position()
        )
    })
}

fn read_elements<T>(
    reader: &mut Reader<impl BufRead>,
    select: impl Fn(&Element) -> Option<T>,
) -> anyhow::Result<Vec<T>> {
    let mut selection = Vec::new();
    let mut open_element: Option<XmlElement> = None;
    let mut buffer = Vec::new();
    loop {
        buffer.clear();
        match reader.read_event_into(&mut buffer)? {
            Event::Start(start) => match (parse_osm_type(start.name().0), &mut open_element) {
                (Some(osm_type), _) => open_element = Some(XmlElement::new(osm_type, &start)?),
                (None, Some(element)) => element.add_child(&start)?,
                (None, None) => {}
            },
            Event::End(end) if end.name().0 == "osm" => return Ok(selection),
            Event::End(end) if parse_osm_type(end.name().0).is_some() => {
                selection.extend(
                    open_element
                        .take()
                        .and_then(|element| element.apply_selector(&select)),
                );
            }
            Event::Eof => bail!("missing </osm>"),
            _ => {}
        }
    }
}

fn parse_osm_type(name: &str) -> Option<OsmType> {
    match name {
        "node" => Some(OsmType::Node),
        "way" => Some(OsmType::Way),
        "relation" => Some(OsmType::Relation),
        _ => None,
    }
}

fn parse_attribute<T: FromStr>(start: &BytesStart, name: &str) -> anyhow::Result<T> {
    let attribute = start
        .try_get_attribute(name)?
        .with_context(|| format!("missing attribute: name={name}"))?;
    let value = attribute.normalized_value(XmlVersion::Implicit1_0)?;
    value
        .parse()
        .ok()
        .with_context(|| format!("invalid attribute: name={name}, value={value:?}"))
}

impl XmlElement {
    fn new(osm_type: OsmType, start: &BytesStart) -> anyhow::Result<Self> {
        let position = match osm_type {
            OsmType::Node => Some(Coordinate {
                lat: parse_attribute(start, "lat")?,
                lon: parse_attribute(start, "lon")?,
            }),
            OsmType::Way | OsmType::Relation => None,
        };
        let element = Element {
            position,
            ..Element::new(osm_type, parse_attribute(start, "id")?)
        };
        Ok(Self {
            element,
            tags: Vec::new(),
        })
    }

    fn apply_selector<T>(self, select: impl Fn(&Element) -> Option<T>) -> Option<T> {
        let tags = self
            .tags
            .iter()
            .map(|(key, value)| (key.as_str(), value.as_str()))
            .collect();
        select(&Element {
            tags,
            ..self.element
        })
    }

    fn add_child(&mut self, child: &BytesStart) -> anyhow::Result<()> {
        match child.name().0 {
            "tag" => self
                .tags
                .push((parse_attribute(child, "k")?, parse_attribute(child, "v")?)),
            "nd" => self.element.node_ids.push(parse_attribute(child, "ref")?),
            "member" => match parse_osm_type(&parse_attribute::<String>(child, "type")?) {
                Some(OsmType::Node) => self.element.node_ids.push(parse_attribute(child, "ref")?),
                Some(OsmType::Way) => self.element.way_ids.push(parse_attribute(child, "ref")?),
                Some(OsmType::Relation) | None => {}
            },
            _ => {}
        }
        Ok(())
    }
}
