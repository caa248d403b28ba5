import { t } from '../../../i18n';
import type { Route, RouteLeg, Side, Waypoint } from '../../../shared/api/types';
import { joinFacts } from '../../../shared/format/joinFacts';
import { measureDistanceM, measureHeadingDeg, RADIANS_PER_DEGREE } from '../../../shared/geometry/distance';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { formatPhone } from '../../places/utils/contactLinks';
import { formatExit } from '../../places/utils/detourSummary';

/** An exit that is farther before a stop belongs to the through route. */
const MAX_EXIT_LEAD_MI = 8;
/** A waypoint that is nearer to the road's center line is on the road. */
const MIN_SIDE_OFFSET_M = 5;
/** A shorter segment has no reliable direction at the polyline's precision. */
const MIN_SEGMENT_LENGTH_M = 1;

function findExitNumber(route: Route, legIndex: number): string | undefined {
  const minRouteMile = route.legs[legIndex].endRouteMile - MAX_EXIT_LEAD_MI;
  return route.maneuvers
    .filter((maneuver) => maneuver.legIndex === legIndex && maneuver.routeMile >= minRouteMile)
    .flatMap(({ exitNumber }) => exitNumber ?? [])
    .at(-1);
}

/** The waypoint's side of the road on which `leg` ends, or null if the road leads into it. */
function findArrivalSide(waypoint: Waypoint, route: Route, leg: RouteLeg): Side | null {
  const points = getRouteLine(route).points.slice(leg.startPointIndex, leg.endPointIndex + 1);
  const endPoint = points[points.length - 1];
  const previousPoint = points.findLast((point) => measureDistanceM(point, endPoint) >= MIN_SEGMENT_LENGTH_M);
  if (previousPoint === undefined) {
    return null;
  }
  const angleDeg = measureHeadingDeg(endPoint, waypoint) - measureHeadingDeg(previousPoint, endPoint);
  const rightOffsetM = measureDistanceM(endPoint, waypoint) * Math.sin(angleDeg * RADIANS_PER_DEGREE);
  if (Math.abs(rightOffsetM) < MIN_SIDE_OFFSET_M) {
    return null;
  }
  return rightOffsetM > 0 ? 'right' : 'left';
}

/** `waypoint.side` refers to the route before the stop was added, and can be the opposite of the arrival side. */
function describeApproach(waypoint: Waypoint, route: Route, legIndex: number): string {
  const arrivalSide = findArrivalSide(waypoint, route, route.legs[legIndex]);
  const mainRoadSide = waypoint.side && t(`directions.mainRoadSides.${waypoint.side}`);
  return joinFacts([
    formatExit(findExitNumber(route, legIndex)),
    arrivalSide ? t(`directions.arrivalSides.${arrivalSide}`) : mainRoadSide,
  ]);
}

/** "Fuel · Exit 185 · On your right", then the phone number if there is one. */
export function listStopDetails(waypoints: Waypoint[], waypointIndex: number, route: Route): string[] {
  const waypoint = waypoints[waypointIndex];
  const summary = joinFacts([
    t(`directions.stopKinds.${waypoint.kind}`),
    waypointIndex > 0 && describeApproach(waypoint, route, waypointIndex - 1),
  ]);
  return waypoint.phone ? [summary, formatPhone(waypoint.phone)] : [summary];
}
