use super::{parse_camp, parse_station, parse_tags};
use crate::places::model::{OvernightOption, PlaceCaveat, PlaceKind};

#[track_caller]
fn assert_omitted(base_tags: &str, cases: &[&str]) {
    for tags in cases {
        assert_eq!(parse_tags(&format!("{base_tags}|{tags}")), None, "{tags}");
    }
}

#[test]
fn classifies_each_kind_of_place() {
    for (tags, expected_kind) in [
        ("tourism=camp_site", PlaceKind::Campground),
        ("tourism=motel;caravan_site", PlaceKind::RvPark),
        ("amenity=fuel|name=Shell", PlaceKind::Fuel),
        ("highway=services|name=Flying J - Kingman", PlaceKind::Fuel),
        (
            "highway=services|name=Towpath Service Plaza",
            PlaceKind::OvernightOther,
        ),
        (
            "tourism=caravan_site|name=Loves' # 278 - Joseph City",
            PlaceKind::Fuel,
        ),
        (
            "tourism=caravan_site|name=Love's RV Hookup",
            PlaceKind::RvPark,
        ),
        ("highway=rest_area", PlaceKind::OvernightOther),
    ] {
        assert_eq!(
            parse_tags(tags).unwrap().summary.kind,
            expected_kind,
            "{tags}"
        );
    }
}

#[test]
fn recognizes_a_retailer_by_brand_id_or_name() {
    for tags in [
        "shop=supermarket|brand:wikidata=Q483551",
        "shop=supermarket|name=Walmart Supercenter",
        "amenity=restaurant|name=Cracker Barrel Old Country Store",
        "shop=outdoor|brand:wikidata=Q2793714",
    ] {
        let option = parse_tags(tags).unwrap().summary.overnight_option;
        assert_eq!(option, Some(OvernightOption::Retailer), "{tags}");
    }
}

#[test]
fn omits_a_retailers_departments_and_small_stores() {
    assert_omitted(
        "brand:wikidata=Q483551",
        &[
            "amenity=pharmacy",
            "shop=garden_centre",
            "shop=supermarket|name=Walmart Neighborhood Market",
        ],
    );
}

#[test]
fn omits_camps_whose_tags_exclude_rvs() {
    assert_omitted(
        "tourism=camp_site",
        &[
            "tents=only",
            "caravans=no",
            "backcountry=yes",
            "motor_vehicle=no",
            "capacity:caravans=0",
        ],
    );
}

#[test]
fn omits_camps_that_are_closed_to_travelers() {
    assert_omitted(
        "tourism=camp_site|caravans=yes",
        &[
            "access=private",
            "access=members",
            "group_only=yes",
            "scout=yes",
            "permanent_camping=only",
            "disused=yes",
            "opening_hours=closed",
        ],
    );
}

#[test]
fn omits_camps_whose_name_states_an_exclusion() {
    assert_omitted(
        "tourism=camp_site",
        &[
            "name=Cedro Group Campground",
            "name=Willowbrook Bible Camp",
            "name=4-H Camp Palmer",
            "name=Backpack Camp 7",
            "name=Tent Camping",
            "name=Cactus RV Park (former)",
        ],
    );
}

#[test]
fn keeps_camps_that_only_resemble_an_exclusion() {
    for tags in [
        "tents=yes",
        "caravans=no|motorhome=yes",
        "backcountry=yes|caravans=yes",
        "access=customers",
        "access=permit",
        "name=Scout Mountain Campground",
        "name=Tent Rocks Campground",
        "name=Lakeside RV & Tent Camping",
        "name=Oak Family and Group Campground|group_only=no",
    ] {
        assert_eq!(parse_camp(tags).summary.kind, PlaceKind::Campground);
    }
}

#[test]
fn omits_fuel_that_is_not_for_the_traveling_public() {
    assert_omitted(
        "amenity=fuel",
        &[
            "name=Shell|waterway=fuel",
            "name=Shell|fuel=Avgas",
            "name=Cedar Point Marina",
            "name=Texaco|tourism=museum",
            "name=Phillips 66 Aviation Fuel",
            "operator=Parsippany Board of Education",
            "name=Marathon (Closed)",
        ],
    );
}

#[test]
fn keeps_stations_that_only_resemble_an_exclusion() {
    for name in [
        "Airport Mobil",
        "Marina del Rey Chevron",
        "Boondocks USA Truck Stop",
        "Fleet Farm",
    ] {
        assert_eq!(parse_station(&format!("name={name}")).summary.caveat, None);
    }
}

#[test]
fn flags_stations_that_need_a_card() {
    assert_eq!(
        parse_station("name=Costco Gasoline").summary.caveat,
        Some(PlaceCaveat::Membership)
    );
    assert_eq!(
        parse_station("brand=Pacific Pride").summary.caveat,
        Some(PlaceCaveat::FleetCard)
    );
}

#[test]
fn flags_camps_that_may_not_take_rvs() {
    for name in [
        "",
        "Camp Wakonda",
        "Lowry Horse Camp",
        "Groom Mobile Home Park",
        "Black Rocks 9",
    ] {
        let caveat = parse_camp(&format!("name={name}")).summary.caveat;
        assert_eq!(caveat, Some(PlaceCaveat::RvAccessUnconfirmed), "{name}");
    }
}

#[test]
fn does_not_flag_a_camp_with_evidence_of_rv_use() {
    for tags in [
        "caravans=yes",
        "name=Camp Eddy|power_supply=yes",
        "name=Camp Verde RV Resort",
    ] {
        assert_eq!(parse_camp(tags).summary.caveat, None, "{tags}");
    }
}
