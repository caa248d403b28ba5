import type { Coordinate, Maneuver, ManeuverKind, Route } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { moveCoordinate } from '../../../shared/geometry/distance';
import { buildRouteLine, encodePolyline } from '../../../shared/geometry/routeLine';
import { buildRoute, buildWaypoint, KINGMAN } from '../../../testing/builders';
import type { GuidancePlan } from '../machine/types';

const POINT_SPACING_M = 20;
const STREET_SPEED_MPS = 12;
export const HIGHWAY_SPEED_MPS = 28;

const TURN_ANGLES_DEG: Partial<Record<ManeuverKind, number>> = { left: -90, right: 90, u_turn_left: 180 };

export interface ManeuverPoint {
  kind: ManeuverKind;
  pointIndex: number;
  speedMps: number;
  roadName?: string;
  exitNumber?: string;
}

function getInstruction(kind: ManeuverKind, roadName: string): string {
  return kind === 'depart' ? `Drive on ${roadName}.` : `Turn ${kind.replaceAll('_', ' ')} onto ${roadName}.`;
}

/** A plan with a stop at each `arrive` maneuver. */
export function buildPlanOnRoute(route: Route): GuidancePlan {
  const arrivals = route.maneuvers.filter(({ kind }) => kind === 'arrive');
  const stops = arrivals.map(({ lat, lon }, index) =>
    buildWaypoint({
      order: index + 1,
      kind: index === arrivals.length - 1 ? 'destination' : 'via',
      name: `Camp ${index + 1}`,
      lat,
      lon,
    }),
  );
  return { route, stops };
}

export function buildPlanOnLine(points: Coordinate[], maneuverPoints: ManeuverPoint[]): GuidancePlan {
  const { miles } = buildRouteLine(points);
  let legIndex = 0;
  const maneuvers = maneuverPoints.map(
    ({ kind, pointIndex, speedMps, exitNumber = null, roadName }, index): Maneuver => {
      const distanceMi = miles[maneuverPoints[index + 1]?.pointIndex ?? pointIndex] - miles[pointIndex];
      const instruction = getInstruction(kind, roadName ?? 'the road');
      return {
        ...points[pointIndex],
        index,
        legIndex: kind === 'arrive' ? legIndex++ : legIndex,
        kind,
        instruction,
        spokenInstruction: instruction,
        roadName: roadName ?? null,
        exitNumber,
        distanceMi,
        durationMin: (distanceMi * METERS_PER_MILE) / speedMps / 60,
        routeMile: miles[pointIndex],
        pointIndex,
      };
    },
  );
  const arrivals = maneuvers.filter(({ kind }) => kind === 'arrive');
  const legs = arrivals.map((arrival) => {
    const legManeuvers = maneuvers.filter((maneuver) => maneuver.legIndex === arrival.legIndex);
    return {
      distanceMi: arrival.routeMile - legManeuvers[0].routeMile,
      durationMin: legManeuvers.reduce((sum, { durationMin }) => sum + durationMin, 0),
      startRouteMile: legManeuvers[0].routeMile,
      endRouteMile: arrival.routeMile,
      startPointIndex: legManeuvers[0].pointIndex,
      endPointIndex: arrival.pointIndex,
    };
  });
  const route: Route = {
    ...buildRoute(),
    routeGeometry: encodePolyline(points),
    distanceMi: miles[points.length - 1],
    durationMin: legs.reduce((sum, { durationMin }) => sum + durationMin, 0),
    legs,
    maneuvers,
  };
  return buildPlanOnRoute(route);
}

/** A maneuver and the road after it. */
export interface Step extends Partial<ManeuverPoint> {
  kind: ManeuverKind;
  distanceM?: number;
  /** The change of heading at the maneuver, clockwise. */
  turnDeg?: number;
  /** The change of heading along the road. */
  curveDeg?: number;
}

/** Lays out `steps` from `start`, which faces east. */
export function buildPlan(steps: Step[], start: Coordinate = KINGMAN): GuidancePlan {
  const points = [{ lat: start.lat, lon: start.lon }];
  let headingDeg = 90;
  const maneuverPoints = steps.map(({ distanceM = 0, curveDeg = 0, turnDeg, ...maneuver }) => {
    const pointIndex = points.length - 1;
    const segmentCount = Math.ceil(distanceM / POINT_SPACING_M);
    headingDeg += turnDeg ?? TURN_ANGLES_DEG[maneuver.kind] ?? 0;
    for (let index = 0; index < segmentCount; index++) {
      headingDeg += curveDeg / segmentCount;
      points.push(moveCoordinate(points[points.length - 1], headingDeg, distanceM / segmentCount));
    }
    return { speedMps: STREET_SPEED_MPS, ...maneuver, pointIndex };
  });
  return buildPlanOnLine(points, maneuverPoints);
}
