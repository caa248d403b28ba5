//! Decides whether a traveler with an RV can use a place. Mappers often state this only in the
//! name ("Cedro Group Campground", "Fuel Dock"), so names count as well as tags.

use std::sync::LazyLock;

use super::feature::Feature;
use super::name::{NamePattern, compile_name_pattern, has_rv_name};
use super::tags::Tags;
use crate::places::model::{NameQuality, PlaceCaveat, PlaceIdentity};
use crate::restrictions::RestrictionKind;

const CLOSED_ACCESS_VALUES: [&str; 13] = [
    "private",
    "no",
    "members",
    "closed",
    "restricted",
    "employees",
    "official",
    "military",
    "residents",
    "students",
    "foot",
    "boat",
    "canoe",
];

static CLOSED_OR_PRIVATE: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["closed$|^closed|former|abandoned|private$"]));
static GROUP_CAMP: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "group|youth|ymca|4 h|bsa|conference",
        "(boy|girl|cub) scouts?|scouts? (camp|reservation|ranch)",
        "(bible|christian|church|baptist|lutheran|methodist|summer|day) camp",
    ])
});
static TENT_OR_BACKCOUNTRY_CAMP: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "backcountry|backpack(ers?|ing)?|(walk|hike|boat|paddle) in|hiker biker",
        "(tents?|canoe) (only|camp|camping|campground|(camp)?sites?|area|loop)",
    ])
});
static RESIDENTIAL_PARK: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["mobile|manufactured|home park|mhp|estates"]));
static UNDEVELOPED_OR_SPECIAL_CAMP: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "^camp|^[0-9]{3}|[0-9]$|campsite|primitive|dispersed|trailhead|cabins?$",
        "horse camp|horseback|equestrian",
    ])
});
static MEMBERSHIP_CAMP: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["fam ?camp|air force base|afb|elks|moose lodge|camping club"])
});
static BOAT_OR_AIRCRAFT_FUEL: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "marina$|marine$|(marina|marine) (gas|fuel)|boats?|(fuel|gas) docks?",
        "aviation|avgas|100ll|jet a|fuel farm|airport( authority)?$",
    ])
});
static GOVERNMENT_DEPOT: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&[
        "school district|board of education|transit authority|public works|motor pool",
        "county fleet|fleet (services|management)",
    ])
});
static FLEET_CARD_STATION: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["card ?lock|cfn|pacific pride|fleet (fuels?|fueling)"])
});
static MEMBERSHIP_STATION: NamePattern = LazyLock::new(|| {
    compile_name_pattern(&["costco|sams club|^bjs( gas| wholesale|$)|aafes|nex|navy exchange"])
});
/// Store formats whose lots have no room for an RV.
static SMALL_STORE: NamePattern =
    LazyLock::new(|| compile_name_pattern(&["neighborhood|express|pickup"]));

pub fn is_usable(feature: Feature, tags: Tags, normalized_name: &str) -> bool {
    let is_closed = tags.has_value("access", &CLOSED_ACCESS_VALUES)
        || tags.is_affirmed("disused")
        || tags.is_affirmed("abandoned")
        || matches!(tags.get("opening_hours"), Some("closed" | "off"))
        || CLOSED_OR_PRIVATE.is_match(normalized_name);
    if is_closed {
        return false;
    }
    match feature {
        Feature::Campground | Feature::RvPark => is_usable_camp(feature, tags, normalized_name),
        Feature::Station => is_public_road_station(tags, normalized_name),
        Feature::Retailer { .. } => !SMALL_STORE.is_match(normalized_name),
        Feature::RestArea | Feature::ServiceArea => !bans_motor_vehicles(tags),
    }
}

fn is_usable_camp(feature: Feature, tags: Tags, normalized_name: &str) -> bool {
    let is_reserved = tags.is_affirmed("group_only")
        || tags.is_affirmed("scout")
        || ["permanent_camping", "tents", "cabins"]
            .iter()
            .any(|key| tags.has_value(key, &["only"]))
        || (GROUP_CAMP.is_match(normalized_name)
            && !tags.is_no("group_only")
            && !has_rv_name(normalized_name));
    let is_named_for_tents = feature == Feature::Campground
        && TENT_OR_BACKCOUNTRY_CAMP.is_match(normalized_name)
        && !has_rv_name(normalized_name);
    let excludes_rvs = tags.is_no("caravans")
        || tags.is_no("motorhome")
        || tags.is_no("capacity:caravans")
        || tags.is_affirmed("backcountry")
        || bans_motor_vehicles(tags)
        || is_named_for_tents;
    !is_reserved && (is_tagged_for_rvs(tags) || !excludes_rvs)
}

fn is_public_road_station(tags: Tags, normalized_name: &str) -> bool {
    let is_for_boats_or_aircraft = ["waterway", "aeroway", "seamark:type"]
        .iter()
        .any(|key| tags.is_affirmed(key))
        || tags.has_value("fuel", &["aviation", "avgas", "boat", "marine"])
        || BOAT_OR_AIRCRAFT_FUEL.is_match(normalized_name);
    !is_for_boats_or_aircraft
        && !tags.is_no("motor_vehicle")
        && !tags.has_value("tourism", &["museum"])
        && !GOVERNMENT_DEPOT.is_match(normalized_name)
}

fn is_tagged_for_rvs(tags: Tags) -> bool {
    tags.is_affirmed("caravans") || tags.is_affirmed("motorhome")
}

fn bans_motor_vehicles(tags: Tags) -> bool {
    tags.is_no("motor_vehicle") || tags.is_no("motorcar")
}

/// The ban of a place that takes only one kind of RV.
pub fn find_ban(tags: Tags) -> Option<RestrictionKind> {
    [
        ("motorhome", RestrictionKind::MotorhomeBan),
        ("caravans", RestrictionKind::TrailerBan),
    ]
    .into_iter()
    .find_map(|(key, ban)| tags.is_no(key).then_some(ban))
}

/// Returns a doubt about a usable place that is too weak to omit it.
pub fn find_caveat(feature: Feature, tags: Tags, identity: &PlaceIdentity) -> Option<PlaceCaveat> {
    let name = &*identity.normalized_name;
    match feature {
        Feature::Station if FLEET_CARD_STATION.is_match(name) => Some(PlaceCaveat::FleetCard),
        Feature::Station if MEMBERSHIP_STATION.is_match(name) => Some(PlaceCaveat::Membership),
        Feature::Campground | Feature::RvPark if MEMBERSHIP_CAMP.is_match(name) => {
            Some(PlaceCaveat::Membership)
        }
        Feature::Campground | Feature::RvPark => {
            let is_confirmed =
                is_tagged_for_rvs(tags) || tags.is_affirmed("power_supply") || has_rv_name(name);
            let is_undeveloped = feature == Feature::Campground
                && (identity.name_quality <= NameQuality::Generic
                    || UNDEVELOPED_OR_SPECIAL_CAMP.is_match(name));
            (!is_confirmed && (is_undeveloped || RESIDENTIAL_PARK.is_match(name)))
                .then_some(PlaceCaveat::RvAccessUnconfirmed)
        }
        _ => None,
    }
}
