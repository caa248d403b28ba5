//! Reads the rules of a way or node from its OpenStreetMap tags.

use super::conditions::{parse_comparisons, parse_dimension, split_clauses};
use super::model::{Direction, RigClass};
use super::values::parse_value_list;
use super::{Dimension, Restriction, Rule};

/// Access keys that cover every rig, from general to specific. The most specific one decides.
/// `motorhome` covers towing rigs too, as the towing vehicle may be a motorhome.
const ACCESS_HIERARCHY: [&str; 5] = [
    "access",
    "vehicle",
    "motor_vehicle",
    "motorcar",
    "motorhome",
];
const TRAILER_KEYS: [&str; 2] = ["trailer", "caravan"];
const TRUCK_KEY: &str = "hgv";
/// Access values that let through traffic pass.
const PERMISSIVE_VALUES: [&str; 4] = ["yes", "designated", "permissive", "discouraged"];
const NON_MOTOR_HIGHWAY_VALUES: [&str; 7] = [
    "footway",
    "path",
    "cycleway",
    "bridleway",
    "pedestrian",
    "steps",
    "corridor",
];
const ROUGH_SMOOTHNESS_VALUES: [&str; 4] = ["very_bad", "horrible", "very_horrible", "impassable"];
const HEIGHT_BAR_TAG: (&str, &str) = ("barrier", "height_restrictor");

#[derive(Clone, Copy, PartialEq)]
enum RoadClass {
    /// A motorway or trunk road.
    Major,
    Ordinary,
    /// A service road or track that is not meant for trucks.
    Minor,
}

/// A tag whose key is split into its base and the meaning of its suffixes.
struct Tag<'a> {
    base_key: &'a str,
    value: &'a str,
    rig_class: RigClass,
    direction: Option<Direction>,
    is_conditional: bool,
}

/// A fast filter: an object with no such tag has no rules.
pub fn is_restriction_tag(key: &str, value: &str) -> bool {
    let base_key = get_base_key(key);
    if is_access_key(base_key) {
        return key.contains(":conditional") || is_prohibited(value);
    }
    parse_maximum_key(base_key).is_some()
        || parse_hazard(base_key, value).is_some()
        || (key, value) == HEIGHT_BAR_TAG
}

/// Whether a router could send a vehicle along a way with these tags.
pub fn is_drivable(tags: &[(&str, &str)]) -> bool {
    let is_open_to_vehicles = || {
        tags.iter()
            .any(|&(key, value)| is_access_key(get_base_key(key)) && !is_prohibited(value))
    };
    tags.iter().any(|tag| match *tag {
        ("highway", value) => !NON_MOTOR_HIGHWAY_VALUES.contains(&value) || is_open_to_vehicles(),
        ("route", "ferry" | "shuttle_train") => true,
        _ => false,
    })
}

pub fn parse_rules(raw_tags: &[(&str, &str)]) -> Vec<Rule> {
    let tags: Vec<Tag> = raw_tags
        .iter()
        .filter_map(|&(key, value)| parse_tag(key, value))
        .collect();
    let road_class = classify_road(raw_tags);

    let mut rules = Vec::new();
    if raw_tags.contains(&HEIGHT_BAR_TAG) && tags.iter().all(|tag| tag.base_key != "maxheight") {
        rules.push(Rule {
            restriction: Restriction::UnmeasuredClearance,
            rig_class: RigClass::Any,
            direction: None,
        });
    }
    for tag in &tags {
        if let Some(dimension) = parse_maximum_key(tag.base_key) {
            rules.extend(parse_maximum_rules(tag, dimension));
        } else if is_access_key(tag.base_key) && tag.is_conditional {
            rules.extend(parse_conditional_access(tag, road_class));
        } else if let Some(restriction) = parse_hazard(tag.base_key, tag.value) {
            rules.push(Rule {
                restriction,
                rig_class: tag.rig_class,
                direction: tag.direction,
            });
        }
    }
    let [trailer_key, caravan_key] = TRAILER_KEYS;
    for hierarchy in [
        &ACCESS_HIERARCHY[..],
        &[trailer_key],
        &[caravan_key],
        &[TRUCK_KEY],
    ] {
        for direction in [Direction::Forward, Direction::Backward] {
            rules.extend(find_ban(&tags, hierarchy, direction, road_class));
        }
    }
    rules
}

/// `None` for a suffix that concerns other traffic (`:bus`) or is no restriction (`:signed`).
fn parse_tag<'a>(key: &'a str, value: &'a str) -> Option<Tag<'a>> {
    let mut key_parts = key.split(':');
    let mut tag = Tag {
        base_key: key_parts.next()?,
        value,
        rig_class: RigClass::Any,
        direction: None,
        is_conditional: false,
    };
    tag.rig_class = get_rig_class(tag.base_key);
    for suffix in key_parts {
        match suffix {
            "forward" => tag.direction = Some(Direction::Forward),
            "backward" => tag.direction = Some(Direction::Backward),
            "conditional" => tag.is_conditional = true,
            "physical" | "legal" | "lanes" | "both_ways" | "rv" => {}
            // An arch is lowest at its sides, and a rig cannot count on having the middle.
            "left" | "right" if tag.base_key == "maxheight" => {}
            _ if is_access_key(suffix) => tag.rig_class = get_rig_class(suffix),
            _ => return None,
        }
    }
    Some(tag)
}

fn classify_road(tags: &[(&str, &str)]) -> RoadClass {
    let find_value = |key: &str| tags.iter().find(|tag| tag.0 == key).map(|tag| tag.1);
    match find_value("highway") {
        Some("motorway" | "trunk") => RoadClass::Major,
        Some("service" | "track") if find_value(TRUCK_KEY).is_none_or(is_prohibited) => {
            RoadClass::Minor
        }
        _ => RoadClass::Ordinary,
    }
}

fn get_base_key(key: &str) -> &str {
    key.split_once(':').map_or(key, |(base_key, _)| base_key)
}

fn is_access_key(key: &str) -> bool {
    ACCESS_HIERARCHY.contains(&key) || TRAILER_KEYS.contains(&key) || key == TRUCK_KEY
}

fn get_rig_class(access_key: &str) -> RigClass {
    match access_key {
        TRUCK_KEY => RigClass::Heavy,
        _ if TRAILER_KEYS.contains(&access_key) => RigClass::Towing,
        _ => RigClass::Any,
    }
}

fn get_ban(access_key: &str, road_class: RoadClass) -> Restriction {
    match get_rig_class(access_key) {
        RigClass::Heavy => Restriction::TruckBan {
            is_parkway: road_class == RoadClass::Major,
        },
        RigClass::Towing => Restriction::TrailerBan,
        RigClass::Any if access_key == "motorhome" => Restriction::MotorhomeBan,
        RigClass::Any if road_class == RoadClass::Minor => Restriction::ClosedMinorRoad,
        RigClass::Any => Restriction::MotorVehicleBan,
    }
}

/// True when every lane is closed.
fn is_prohibited(access_value: &str) -> bool {
    access_value
        .split('|')
        .all(|lane| lane.trim().eq_ignore_ascii_case("no"))
}

fn parse_maximum_key(base_key: &str) -> Option<Dimension> {
    parse_dimension(base_key.strip_prefix("max")?)
}

fn parse_hazard(base_key: &str, value: &str) -> Option<Restriction> {
    match base_key {
        "ford" if value != "no" => Some(Restriction::Ford),
        "highway" if value == "ford" => Some(Restriction::Ford),
        "4wd_only" if value != "no" => Some(Restriction::RoughRoad),
        "smoothness" if ROUGH_SMOOTHNESS_VALUES.contains(&value) => Some(Restriction::RoughRoad),
        "seasonal" if value != "no" => Some(Restriction::SeasonalClosure),
        _ => None,
    }
}

fn parse_maximum_rules(tag: &Tag, dimension: Dimension) -> Vec<Rule> {
    // A clearance is physical, whichever vehicles its sign addresses.
    let is_clearance = matches!(dimension, Dimension::Height | Dimension::Width);
    let rig_class = if is_clearance {
        RigClass::Any
    } else {
        tag.rig_class
    };
    // A trip has no date or purpose, so every conditional maximum applies and no exemption does.
    split_clauses(tag.value)
        .into_iter()
        .flat_map(|clause| parse_value_list(dimension, clause.value))
        .map(|restriction| Rule {
            restriction,
            rig_class,
            direction: tag.direction,
        })
        .collect()
}

fn parse_conditional_access(tag: &Tag, road_class: RoadClass) -> Vec<Rule> {
    split_clauses(tag.value)
        .into_iter()
        .filter(|clause| !PERMISSIVE_VALUES.contains(&clause.value))
        .flat_map(|clause| match parse_comparisons(clause.condition) {
            Some(maximums) => maximums,
            None if !is_prohibited(clause.value) => Vec::new(),
            None => match get_ban(tag.base_key, road_class) {
                Restriction::MotorVehicleBan | Restriction::ClosedMinorRoad => {
                    vec![Restriction::SeasonalClosure]
                }
                ban => vec![ban],
            },
        })
        .map(|restriction| build_access_rule(tag, restriction, tag.direction))
        .collect()
}

/// The ban, if any, stated by the most specific tag of `hierarchy` that covers `direction`.
fn find_ban(
    tags: &[Tag],
    hierarchy: &[&str],
    direction: Direction,
    road_class: RoadClass,
) -> Option<Rule> {
    let tag = hierarchy.iter().rev().find_map(|&key| {
        tags.iter()
            .filter(|tag| tag.base_key == key && !tag.is_conditional)
            .filter(|tag| tag.direction.is_none_or(|own| own == direction))
            .max_by_key(|tag| (tag.direction.is_some(), is_prohibited(tag.value)))
    })?;
    is_prohibited(tag.value)
        .then(|| build_access_rule(tag, get_ban(tag.base_key, road_class), Some(direction)))
}

fn build_access_rule(tag: &Tag, restriction: Restriction, direction: Option<Direction>) -> Rule {
    // A light rig is warned of a truck ban too. The rig's weight decides only its severity.
    let is_truck_ban = matches!(restriction, Restriction::TruckBan { .. });
    let rig_class = if is_truck_ban {
        RigClass::Any
    } else {
        tag.rig_class
    };
    Rule {
        restriction,
        rig_class,
        direction,
    }
}
