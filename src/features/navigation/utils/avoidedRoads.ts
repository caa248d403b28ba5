import type { AvoidedRoad, ManeuverKind, Route } from '../../../shared/api/types';
import { getPointAtMile, getRouteLine } from '../../../shared/geometry/routeLine';
import { getLookaheadMi, toMiles, type Lookahead } from '../machine/fixes';
import { findManeuverAtMile, findNextManeuver, getSpeedMps } from '../machine/progress';
import { getHeadingAtMile, matchRouteMile } from '../machine/routeMatching';
import type { NavigatingState } from '../machine/types';
import { formatExitLabel } from './describeGuidance';

const ROAD_LOOKAHEAD: Lookahead = { minimumM: 100, seconds: 12 };
/** A highway cannot be left before its exit, so the sign that the driver saw is about the exit. */
const EXIT_LOOKAHEAD_MI = 1;
const DISTANCE_PAST_TURN_M = 60;
/** A branch starts so near the main road that the server would exclude both. */
const DISTANCE_PAST_FORK_M = 200;
const EXIT_KINDS: ManeuverKind[] = ['exit_left', 'exit_right'];
const FORK_KINDS: ManeuverKind[] = [...EXIT_KINDS, 'keep_left', 'keep_right', 'ramp_left', 'ramp_right'];
/** Within the server's tolerance, so that a route planned around a road never counts as using it. */
const ROAD_TOLERANCE = { maxDistanceM: 3, maxAngleDeg: 30 };

/** The road that the next maneuver leads onto when that is near, and otherwise the current road. */
export function findRoadAhead(state: NavigatingState): AvoidedRoad {
  const { route } = state.plan;
  const maneuver = findNextManeuver(state);
  const lookaheadMile = state.routeMile + getLookaheadMi(ROAD_LOOKAHEAD, getSpeedMps(state));
  const distancePastM = FORK_KINDS.includes(maneuver.kind) ? DISTANCE_PAST_FORK_M : DISTANCE_PAST_TURN_M;
  const maneuverRoadMile =
    maneuver.kind === 'arrive'
      ? (state.routeMile + maneuver.routeMile) / 2
      : maneuver.routeMile + Math.min(toMiles(distancePastM), maneuver.distanceMi / 2);
  const isExit = EXIT_KINDS.includes(maneuver.kind);
  const isManeuverNear = maneuver.routeMile <= (isExit ? state.routeMile + EXIT_LOOKAHEAD_MI : lookaheadMile);
  const routeMile = isManeuverNear ? maneuverRoadMile : lookaheadMile;
  const roadManeuver = findManeuverAtMile(route, routeMile);
  const line = getRouteLine(route);
  return {
    ...getPointAtMile(line, routeMile),
    headingDeg: getHeadingAtMile(line, routeMile),
    roadName: roadManeuver.roadName ?? formatExitLabel(roadManeuver),
  };
}

/** Whether the route passes the road, in either direction, from `startMile` on. */
export function isRoadOnRoute(road: AvoidedRoad, route: Route, startMile: number): boolean {
  const query = { position: road, startMile, endMile: Infinity, expectedMile: startMile, ...ROAD_TOLERANCE };
  return [road.headingDeg, road.headingDeg + 180].some(
    (headingDeg) => matchRouteMile(getRouteLine(route), { ...query, headingDeg }) !== null,
  );
}
