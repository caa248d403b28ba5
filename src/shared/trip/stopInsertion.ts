import type { Coordinate, Route, Stop, StopCategory, Waypoint } from '../api/types';
import { METERS_PER_MILE } from '../format/units';
import { measureDistanceM, measureOffset } from '../geometry/distance';
import { getRouteLine, type RouteLine } from '../geometry/routeLine';
import { countReachedWaypoints, createPlaceWaypoint, insertWaypoint } from './waypoints';

/** How many route miles of error one mile of excess off-route distance outweighs. */
const OFF_ROUTE_COST_FACTOR = 1000;
/** Covers the rounding of `offRouteMi` and differences from the server's projection. */
const OFF_ROUTE_TOLERANCE_MI = 0.1;

export interface StopAddition {
  stop: Stop;
  category: StopCategory;
  exitNumber?: string | null;
}

function projectOntoSegment(
  point: Coordinate,
  start: Coordinate,
  end: Coordinate,
): { fraction: number; distanceM: number } {
  const segment = measureOffset(start, end);
  const offset = measureOffset(start, point);
  const lengthSquared = segment.eastM ** 2 + segment.northM ** 2;
  const dotProduct = offset.eastM * segment.eastM + offset.northM * segment.northM;
  const fraction = lengthSquared === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / lengthSquared));
  return {
    fraction,
    distanceM: Math.hypot(offset.eastM - segment.eastM * fraction, offset.northM - segment.northM * fraction),
  };
}

/**
 * The mile at which `line` passes the stop. `stop.routeMile` may refer to an earlier route of the
 * trip, whose miles have since shifted, so it only selects among the passes.
 */
function locateStop({ points, miles }: RouteLine, stop: Stop): number {
  let best = { cost: Infinity, routeMile: 0 };
  for (let index = 0; index < points.length - 1; index++) {
    const { fraction, distanceM } = projectOntoSegment(stop.place, points[index], points[index + 1]);
    const routeMile = miles[index] + (miles[index + 1] - miles[index]) * fraction;
    const excessMi = Math.max(0, distanceM / METERS_PER_MILE - stop.offRouteMi - OFF_ROUTE_TOLERANCE_MI);
    const cost = excessMi * OFF_ROUTE_COST_FACTOR + Math.abs(routeMile - stop.routeMile);
    if (cost < best.cost) {
      best = { cost, routeMile };
    }
  }
  return best.routeMile;
}

/**
 * Inserts stops in the order in which `route` passes them. `route` must be the route of `waypoints`.
 * A stop that is already the adjacent waypoint is not repeated.
 */
export function insertStops(waypoints: Waypoint[], route: Route, additions: StopAddition[]): Waypoint[] {
  const line = getRouteLine(route);
  const intermediateMiles = route.legs.slice(1).map((leg) => line.miles[leg.startPointIndex]);
  let result = waypoints;
  for (const { stop, category, exitNumber = null } of additions) {
    const routeMile = locateStop(line, stop);
    const index = 1 + intermediateMiles.filter((mile) => mile < routeMile).length;
    const duplicate = result.slice(index - 1, index + 1).find(({ placeId }) => placeId === stop.place.id);
    if (duplicate === undefined) {
      const waypoint = { ...createPlaceWaypoint(stop.place, category), side: stop.side, exitNumber };
      result = insertWaypoint(result, waypoint, index);
      intermediateMiles.push(routeMile);
    } else if (duplicate.kind === 'fuel') {
      // A truck stop is in both categories, and an overnight there ends the day.
      result = result.map((waypoint) => (waypoint === duplicate ? { ...waypoint, kind: category } : waypoint));
    }
  }
  return result;
}

/** The index before the last waypoint at which `point` adds the least straight-line distance. */
export function findCheapestInsertionIndex(waypoints: Waypoint[], point: Coordinate): number {
  let best = { addedM: Infinity, index: waypoints.length - 1 };
  for (let index = Math.max(1, countReachedWaypoints(waypoints)); index < waypoints.length; index++) {
    const [previous, next] = [waypoints[index - 1], waypoints[index]];
    const addedM = measureDistanceM(previous, point) + measureDistanceM(point, next) - measureDistanceM(previous, next);
    if (addedM < best.addedM) {
      best = { addedM, index };
    }
  }
  return best.index;
}
