//! Parses the response of `/route`. Only the fields that a route cannot do without are required.

use anyhow::{Context, ensure};
use itertools::Itertools;
use serde::Deserialize;

use super::path::{Path, PathManeuver};
use crate::geometry::{RouteLine, decode_polyline, merge_stretches};
use crate::routing::maneuver::ManeuverKind;

/// Valhalla replaced an out-of-range option, such as a dimension, with its default.
const OPTION_REPLACED_WARNING_CODE: u32 = 500;
const SECONDS_PER_MINUTE: f64 = 60.0;

#[derive(Deserialize)]
struct RouteResponse {
    trip: Trip,
}

#[derive(Deserialize)]
struct Trip {
    legs: Vec<Leg>,
    #[serde(default)]
    warnings: Vec<Warning>,
}

#[derive(Deserialize)]
struct Warning {
    code: Option<u32>,
}

#[derive(Deserialize)]
struct Leg {
    shape: String,
    maneuvers: Vec<Maneuver>,
    #[serde(default)]
    summary: Summary,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Summary {
    time: Option<f64>,
    time_rv: Option<f64>,
    has_time_restrictions: bool,
}

#[derive(Deserialize)]
struct Maneuver {
    #[serde(rename = "type", default)]
    type_code: u32,
    instruction: String,
    begin_shape_index: usize,
    verbal_pre_transition_instruction: Option<String>,
    #[serde(default)]
    street_names: Vec<String>,
    #[serde(default)]
    sign: Sign,
    time: Option<f64>,
    time_rv: Option<f64>,
    /// Some of the maneuver's road is unpaved.
    #[serde(default)]
    rough: bool,
    #[serde(default)]
    has_time_restrictions: bool,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Sign {
    exit_number_elements: Vec<SignElement>,
}

#[derive(Deserialize)]
struct SignElement {
    text: String,
}

pub fn parse_paths(body: &[u8], expected_leg_count: usize) -> anyhow::Result<Vec<Path>> {
    let RouteResponse { trip } = serde_json::from_slice(body)?;
    ensure!(
        trip.warnings
            .iter()
            .all(|warning| warning.code != Some(OPTION_REPLACED_WARNING_CODE)),
        "router replaced an out-of-range option: warning_code={OPTION_REPLACED_WARNING_CODE}"
    );
    let leg_count = trip.legs.len();
    ensure!(
        leg_count == expected_leg_count,
        "wrong number of legs: leg_count={leg_count}, expected={expected_leg_count}"
    );
    trip.legs.into_iter().map(convert_leg).collect()
}

fn convert_leg(leg: Leg) -> anyhow::Result<Path> {
    let points = decode_polyline(&leg.shape).context("undecodable leg shape")?;
    ensure!(
        points.len() >= 2,
        "leg shape is too short: point_count={}",
        points.len()
    );
    ensure!(!leg.maneuvers.is_empty(), "leg has no maneuvers");
    // Maneuver `i` spans the points from `bounds[i]` to `bounds[i + 1]`.
    let start_indexes = leg
        .maneuvers
        .iter()
        .map(|maneuver| maneuver.begin_shape_index);
    let bounds: Vec<usize> = start_indexes.chain([points.len() - 1]).collect();
    ensure!(
        bounds.is_sorted(),
        "maneuvers do not follow the shape: point_count={}",
        points.len()
    );

    let line = RouteLine::new(points);
    let get_start_mile = |maneuver_index: usize| line.miles()[bounds[maneuver_index]];
    let unpaved_indexes = leg.maneuvers.iter().positions(|maneuver| maneuver.rough);
    let unpaved_stretches = merge_stretches(
        unpaved_indexes.map(|index| get_start_mile(index)..get_start_mile(index + 1)),
    );
    let time_restriction_mile = (leg
        .maneuvers
        .iter()
        .position(|maneuver| maneuver.has_time_restrictions))
    .or(leg.summary.has_time_restrictions.then_some(0))
    .map(get_start_mile);
    let maneuvers: Vec<PathManeuver> = (leg.maneuvers.into_iter().zip(&bounds[1..]))
        .map(|(maneuver, &end_point_index)| convert_maneuver(maneuver, end_point_index))
        .collect();
    let duration_min = match leg.summary.time_rv.or(leg.summary.time) {
        Some(time_s) => time_s / SECONDS_PER_MINUTE,
        None => maneuvers.iter().map(|maneuver| maneuver.duration_min).sum(),
    };
    ensure!(
        duration_min >= 0.0,
        "negative leg time: duration_min={duration_min}"
    );
    Ok(Path {
        line,
        maneuvers,
        duration_min,
        unpaved_stretches,
        time_restriction_mile,
    })
}

fn convert_maneuver(maneuver: Maneuver, end_point_index: usize) -> PathManeuver {
    let verbal_instruction = maneuver
        .verbal_pre_transition_instruction
        .as_ref()
        .unwrap_or(&maneuver.instruction);
    // A second sentence announces the next maneuver, often with a distance.
    let spoken_instruction = match verbal_instruction.split_once(". Then") {
        Some((first_sentence, _)) => format!("{first_sentence}."),
        None => verbal_instruction.clone(),
    };
    PathManeuver {
        kind: convert_maneuver_type(maneuver.type_code),
        instruction: maneuver.instruction,
        spoken_instruction,
        road_name: maneuver.street_names.into_iter().next(),
        exit_number: maneuver
            .sign
            .exit_number_elements
            .into_iter()
            .next()
            .map(|element| element.text),
        duration_min: maneuver.time_rv.or(maneuver.time).unwrap_or(0.0) / SECONDS_PER_MINUTE,
        start_point_index: maneuver.begin_shape_index,
        end_point_index,
    }
}

fn convert_maneuver_type(type_code: u32) -> ManeuverKind {
    match type_code {
        1..=3 => ManeuverKind::Depart,
        4..=6 => ManeuverKind::Arrive,
        9 => ManeuverKind::SlightRight,
        10 => ManeuverKind::Right,
        11 => ManeuverKind::SharpRight,
        12 => ManeuverKind::UTurnRight,
        13 => ManeuverKind::UTurnLeft,
        14 => ManeuverKind::SharpLeft,
        15 => ManeuverKind::Left,
        16 => ManeuverKind::SlightLeft,
        18 => ManeuverKind::RampRight,
        19 => ManeuverKind::RampLeft,
        20 => ManeuverKind::ExitRight,
        21 => ManeuverKind::ExitLeft,
        23 => ManeuverKind::KeepRight,
        24 => ManeuverKind::KeepLeft,
        25 | 37 | 38 => ManeuverKind::Merge,
        26 => ManeuverKind::Roundabout,
        27 => ManeuverKind::RoundaboutExit,
        28 => ManeuverKind::Ferry,
        _ => ManeuverKind::Straight,
    }
}
