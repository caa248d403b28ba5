//! Finds the turns of a path that a long rig may not manage.

use itertools::Itertools;

use super::maneuver::ManeuverKind;
use super::valhalla::Path;
use crate::geometry::{RouteLine, measure_turn_deg};
use crate::units::METERS_PER_MILE;

/// Changes of heading within this distance add up to one turn.
const TURN_WINDOW_MI: f64 = 50.0 / METERS_PER_MILE;
/// A maneuver's angle is measured between the points this far before and after it.
const HEADING_SAMPLE_MI: f64 = 8.0 / METERS_PER_MILE;
const MIN_HAIRPIN_DEG: f64 = 135.0;
const MIN_U_TURN_DEG: f64 = 150.0;
const MIN_REVERSAL_DEG: f64 = 170.0;
/// The rounding of coordinates makes the heading of a shorter segment meaningless.
const MIN_SEGMENT_MI: f64 = 1.0 / METERS_PER_MILE;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TightTurn {
    pub mile: f64,
    pub is_u_turn: bool,
}

/// One entry for each spot. A U-turn hides the sharp turns that it consists of.
pub fn find_tight_turns(path: &Path) -> Vec<TightTurn> {
    use ManeuverKind::{SharpLeft, SharpRight, UTurnLeft, UTurnRight};
    let list_maneuver_miles = |kinds: [ManeuverKind; 2]| {
        let maneuvers = path
            .maneuvers
            .iter()
            .filter(move |maneuver| kinds.contains(&maneuver.kind));
        maneuvers.map(|maneuver| path.line.miles()[maneuver.start_point_index])
    };
    let u_turns = list_maneuver_miles([UTurnLeft, UTurnRight])
        .chain(find_double_turns(path))
        .chain(find_reversals(&path.line))
        .map(|mile| TightTurn {
            mile,
            is_u_turn: true,
        });
    let hairpins = find_hairpins(&path.line).into_iter().filter(|&mile| {
        path.maneuver_at(mile)
            .is_none_or(|maneuver| maneuver.kind != ManeuverKind::Roundabout)
    });
    let sharp_turns = list_maneuver_miles([SharpLeft, SharpRight])
        .chain(hairpins)
        .map(|mile| TightTurn {
            mile,
            is_u_turn: false,
        });

    let mut turns: Vec<TightTurn> = Vec::new();
    for turn in u_turns.chain(sharp_turns) {
        if turns
            .iter()
            .all(|other| (other.mile - turn.mile).abs() > TURN_WINDOW_MI)
        {
            turns.push(turn);
        }
    }
    turns
}

pub fn is_reversal(from_heading_deg: f64, to_heading_deg: f64) -> bool {
    measure_turn_deg(from_heading_deg, to_heading_deg).abs() >= MIN_HAIRPIN_DEG
}

/// The miles at which `line` doubles back on itself, as at a dead end.
pub fn find_reversals(line: &RouteLine) -> impl Iterator<Item = f64> {
    list_heading_changes(line)
        .filter(|(_, turn_deg)| turn_deg.abs() >= MIN_REVERSAL_DEG)
        .map(|(mile, _)| mile)
}

/// The mile and signed angle at each interior vertex.
fn list_heading_changes(line: &RouteLine) -> impl Iterator<Item = (f64, f64)> {
    let vertices = line.miles().iter().zip(line.points());
    vertices
        .dedup_by(|(previous_mile, _), (mile, _)| *mile - *previous_mile < MIN_SEGMENT_MI)
        .tuple_windows()
        .map(|((&mile, start), (_, &end))| (mile, start.heading_deg(end)))
        .tuple_windows()
        .map(|((_, before_deg), (mile, after_deg))| (mile, measure_turn_deg(before_deg, after_deg)))
}

/// The first mile of each pair of close maneuvers that add up to a U-turn.
fn find_double_turns(path: &Path) -> impl Iterator<Item = f64> {
    let line = &path.line;
    path.maneuvers
        .iter()
        .filter(|maneuver| {
            use ManeuverKind::{Arrive, Depart, Roundabout, RoundaboutExit};
            !matches!(maneuver.kind, Depart | Arrive | Roundabout | RoundaboutExit)
        })
        .map(|maneuver| {
            let mile = line.miles()[maneuver.start_point_index];
            let [before, apex, after] = [-HEADING_SAMPLE_MI, 0.0, HEADING_SAMPLE_MI]
                .map(|offset| line.point_at(mile + offset));
            (
                mile,
                measure_turn_deg(before.heading_deg(apex), apex.heading_deg(after)),
            )
        })
        .tuple_windows()
        .filter(|((first_mile, first_deg), (second_mile, second_deg))| {
            second_mile - first_mile <= TURN_WINDOW_MI
                && (first_deg + second_deg).abs() >= MIN_U_TURN_DEG
        })
        .map(|((mile, _), _)| mile)
}

/// A hairpin bend has no maneuver, so it is found in the shape.
fn find_hairpins(line: &RouteLine) -> Vec<f64> {
    let changes: Vec<(f64, f64)> = list_heading_changes(line).collect();
    let mut miles = Vec::new();
    let mut start_index = 0;
    while let Some(&(start_mile, _)) = changes.get(start_index) {
        let mut total_deg = 0.0;
        let mut window = changes[start_index..]
            .iter()
            .take_while(|(mile, _)| mile - start_mile <= TURN_WINDOW_MI);
        let end_offset = window.position(|(_, turn_deg)| {
            total_deg += turn_deg;
            f64::abs(total_deg) >= MIN_HAIRPIN_DEG
        });
        miles.extend(end_offset.map(|offset| changes[start_index + offset].0));
        start_index += end_offset.unwrap_or(0) + 1;
    }
    miles
}

#[cfg(test)]
mod tests {
    use super::ManeuverKind::{Depart, Left, Right, Roundabout, SharpLeft};
    use super::*;
    use crate::geometry::testing::build_line;
    use crate::routing::valhalla::PathManeuver;

    const U_SHAPE: [(f64, f64); 4] = [(-200.0, 0.0), (0.0, 0.0), (0.0, 30.0), (-200.0, 30.0)];

    /// Whether each tight turn is a U-turn. The maneuver at index `i` starts at point `i`.
    fn classify_turns(offsets_m: &[(f64, f64)], kinds: &[ManeuverKind]) -> Vec<bool> {
        let maneuvers = kinds.iter().enumerate().map(|(index, &kind)| PathManeuver {
            kind,
            instruction: String::new(),
            spoken_instruction: String::new(),
            road_name: None,
            exit_number: None,
            duration_min: 0.0,
            start_point_index: index,
            end_point_index: index + 1,
        });
        let path = Path {
            line: build_line(offsets_m),
            maneuvers: maneuvers.collect(),
            duration_min: 0.0,
            unpaved_stretches: Vec::new(),
            time_restriction_mile: None,
        };
        find_tight_turns(&path)
            .iter()
            .map(|turn| turn.is_u_turn)
            .collect()
    }

    #[test]
    fn two_close_turns_to_one_side_are_one_u_turn() {
        assert_eq!(classify_turns(&U_SHAPE, &[Depart, Left, Left]), [true]);
    }

    #[test]
    fn two_close_turns_to_opposite_sides_are_not_tight() {
        let offsets_m = [(-200.0, 0.0), (0.0, 0.0), (0.0, 30.0), (200.0, 30.0)];

        assert!(classify_turns(&offsets_m, &[Depart, Left, Right]).is_empty());
    }

    #[test]
    fn two_distant_turns_are_not_tight() {
        let offsets_m = U_SHAPE.map(|(east_m, north_m)| (east_m, north_m * 4.0));

        assert!(classify_turns(&offsets_m, &[Depart, Left, Left]).is_empty());
    }

    #[test]
    fn hairpin_without_a_maneuver_is_a_sharp_turn() {
        assert_eq!(classify_turns(&U_SHAPE, &[Depart]), [false]);
    }

    #[test]
    fn sharp_maneuver_is_reported_once() {
        assert_eq!(
            classify_turns(
                &[(-200.0, 0.0), (0.0, 0.0), (-200.0, 120.0)],
                &[Depart, SharpLeft]
            ),
            [false]
        );
    }

    #[test]
    fn roundabout_is_no_hairpin() {
        assert!(classify_turns(&U_SHAPE, &[Depart, Roundabout]).is_empty());
    }
}
