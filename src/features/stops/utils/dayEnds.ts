import type { DailyDrivingMaximum, Route } from '../../../shared/api/types';
import type { LocatedWaypoint } from '../../places/utils/routeWaypoints';
import { buildDayScale } from './routeScale';

export interface DayEnd {
  dayNumber: number;
  routeMile: number;
  /** The overnight waypoint that ends the day. Null where the daily maximum ends it. */
  waypointId: string | null;
}

/** The miles between `startMile` and `endMile` at which each full day of driving ends. */
function listFullDayMiles(route: Route, maximum: DailyDrivingMaximum, startMile: number, endMile: number): number[] {
  const { getPosition, getRouteMile } = buildDayScale(route, maximum);
  const start = getPosition(startMile);
  const dayCount = Math.ceil((getPosition(endMile) - start) / maximum.value);
  return Array.from({ length: dayCount - 1 }, (_, index) => getRouteMile(start + (index + 1) * maximum.value));
}

/** A day ends at each overnight waypoint, and wherever `maximum` is reached before the next one. */
export function findDayEnds(
  route: Route,
  waypoints: readonly LocatedWaypoint[],
  maximum: DailyDrivingMaximum | null,
): DayEnd[] {
  const overnights = waypoints.filter(({ kind }) => kind === 'overnight');
  return [...overnights, null]
    .flatMap((overnight, index) => {
      const startMile = overnights[index - 1]?.routeMile ?? 0;
      const endMile = overnight?.routeMile ?? route.distanceMi;
      const fullDayMiles = maximum ? listFullDayMiles(route, maximum, startMile, endMile) : [];
      const fullDayEnds = fullDayMiles.map((routeMile) => ({ routeMile, waypointId: null }));
      return overnight ? [...fullDayEnds, { routeMile: endMile, waypointId: overnight.id }] : fullDayEnds;
    })
    .map((dayEnd, index) => ({ ...dayEnd, dayNumber: index + 1 }));
}
