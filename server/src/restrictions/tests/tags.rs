use crate::restrictions::Severity::{self, Avoidable, Blocking, Passable};
use crate::restrictions::model::Direction::{self, Backward, Forward};
use crate::restrictions::testing::{HEAVY_COACH, MOTORHOME, TOWING_RIG};
use crate::restrictions::{Restriction, is_drivable, is_restriction_tag, parse_rules};
use crate::rigs::Rig;

/// The highest severity of the rules that apply, or `None` if none does.
fn find_severity(tags: &[(&str, &str)], rig: &Rig, direction: Direction) -> Option<Severity> {
    let rules = parse_rules(tags);
    assert!(
        rules.is_empty()
            || tags
                .iter()
                .any(|&(key, value)| is_restriction_tag(key, value))
    );
    let applicable_rules = rules.iter().filter(|rule| rule.applies_to(rig, direction));
    applicable_rules
        .map(|rule| rule.restriction.severity(rig))
        .max()
}

#[track_caller]
fn assert_each_tag(rig: &Rig, expected: Option<Severity>, tags: &[(&str, &str)]) {
    for &tag in tags {
        assert_eq!(find_severity(&[tag], rig, Forward), expected, "{tag:?}");
    }
}

#[test]
fn maximum_applies_under_every_key_variant() {
    assert_each_tag(
        &MOTORHOME,
        Some(Blocking),
        &[
            ("maxheight:physical", "11'"),
            ("maxheight:hgv", "11'"),
            ("maxheight:lanes:forward", "14'|11'"),
            ("maxheight:right", "11'"),
            ("maxlength:rv", "24'"),
            ("maxweightrating", "7 st"),
            ("maxaxleload", "5 st"),
            ("maxlength:motorhome", "24'"),
        ],
    );
}

#[test]
fn survey_tags_and_other_vehicles_restrict_nothing() {
    assert_each_tag(
        &HEAVY_COACH,
        None,
        &[
            ("maxheight:signed", "no"),
            ("maxweight:bus", "3"),
            ("maxspeed", "5"),
            ("ford", "no"),
        ],
    );
}

#[test]
fn truck_weight_and_length_bind_only_heavy_rigs() {
    let tags = [
        ("maxweight:hgv", "5 st"),
        ("maxlength:hgv", "30'"),
        ("hgv:conditional", "no @ (length > 30 ft)"),
    ];

    assert_each_tag(&HEAVY_COACH, Some(Blocking), &tags);
    assert_each_tag(&MOTORHOME, None, &tags);
}

#[test]
fn trailer_rules_bind_only_towing_rigs() {
    let tags = [
        ("trailer", "no"),
        ("caravan", "no"),
        ("trailer:conditional", "no @ (Nov-Apr)"),
    ];

    assert_each_tag(&TOWING_RIG, Some(Blocking), &tags);
    assert_each_tag(&MOTORHOME, None, &tags);
}

#[test]
fn directional_rule_applies_in_its_direction_only() {
    for tag in [("maxheight:backward", "11'"), ("motorhome:backward", "no")] {
        let severities =
            [Forward, Backward].map(|direction| find_severity(&[tag], &MOTORHOME, direction));
        assert_eq!(severities, [None, Some(Blocking)], "{tag:?}");
    }
}

#[test]
fn conditional_maximum_always_applies() {
    assert_each_tag(
        &MOTORHOME,
        Some(Blocking),
        &[
            ("maxweight:conditional", "5 st @ (Mar-May)"),
            ("maxweight:conditional", "none @ (Sa; Su); 5 st @ (Mo-Fr)"),
            (
                "motor_vehicle:conditional",
                "no @ (22:00-06:00 AND weight>7.5)",
            ),
            ("motor_vehicle:conditional", "destination @ weight>7.5"),
            ("vehicle:conditional", "no @ (length >= 40 ft)"),
        ],
    );
}

#[test]
fn exemption_does_not_lift_a_maximum() {
    let tags = [
        ("maxweight", "5 st"),
        ("maxweight:conditional", "none @ destination"),
    ];

    assert_eq!(find_severity(&tags, &MOTORHOME, Forward), Some(Blocking));
}

#[test]
fn closure_by_date_is_a_seasonal_closure() {
    let [rule] = parse_rules(&[("access:conditional", "no @ (Nov 1-Apr 30)")])
        .try_into()
        .unwrap();

    assert_eq!(rule.restriction, Restriction::SeasonalClosure);
}

#[test]
fn most_specific_access_tag_decides() {
    for (tags, expected) in [
        ([("access", "no"), ("motor_vehicle", "yes")], None),
        ([("motor_vehicle", "no"), ("motorhome", "designated")], None),
        (
            [("motor_vehicle", "no"), ("hgv", "designated")],
            Some(Blocking),
        ),
        ([("access", "yes"), ("motorcar", "no")], Some(Blocking)),
        ([("access:lanes", "no|yes"), ("lanes", "2")], None),
    ] {
        assert_eq!(
            find_severity(&tags, &MOTORHOME, Forward),
            expected,
            "{tags:?}"
        );
    }
}

#[test]
fn light_rig_avoids_a_truck_ban_only_on_a_parkway() {
    let severities = ["residential", "motorway"]
        .map(|class| find_severity(&[("hgv", "no"), ("highway", class)], &MOTORHOME, Forward));

    assert_eq!(severities, [Some(Passable), Some(Avoidable)]);
}

#[test]
fn hazards_are_avoidable() {
    assert_each_tag(
        &HEAVY_COACH,
        Some(Avoidable),
        &[
            ("hgv", "no"),
            ("ford", "yes"),
            ("4wd_only", "yes"),
            ("smoothness", "very_bad"),
        ],
    );
}

#[test]
fn unmeasured_clearance_blocks_from_13_ft_6_in() {
    let tags = [("maxheight", "below_default")];

    assert_each_tag(
        &Rig {
            height_in: 162.0,
            ..MOTORHOME
        },
        Some(Blocking),
        &tags,
    );
    assert_each_tag(
        &Rig {
            height_in: 161.0,
            ..MOTORHOME
        },
        Some(Passable),
        &tags,
    );
}

#[test]
fn height_bar_is_an_unmeasured_clearance_unless_it_has_a_height() {
    let tags = [("barrier", "height_restrictor"), ("maxheight", "14'")];

    assert_eq!(
        find_severity(&tags[..1], &HEAVY_COACH, Forward),
        Some(Blocking)
    );
    assert_eq!(find_severity(&tags, &HEAVY_COACH, Forward), Some(Passable));
}

#[test]
fn path_is_drivable_only_when_opened_to_vehicles() {
    assert!(!is_drivable(&[
        ("highway", "path"),
        ("motor_vehicle", "no")
    ]));
    assert!(is_drivable(&[("highway", "path"), ("hgv", "yes")]));
    assert!(is_drivable(&[
        ("highway", "path"),
        ("motor_vehicle:forward", "yes")
    ]));
}
