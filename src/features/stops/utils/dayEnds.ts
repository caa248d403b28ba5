import type { DailyDrivingMaximum, Route, Stop } from '../../../shared/api/types';
import type { LocatedWaypoint } from '../../places/utils/routeWaypoints';
import { buildDayScale } from './routeScale';

/** An overnight waypoint up to this share of a day past the daily maximum still ends that day. */
export const OVERNIGHT_TOLERANCE_RATIO = 0.1;
/** A day that must run over is not split at a stop within this share of a day from its start or end. */
export const GAP_TOLERANCE_RATIO = 0.25;

export interface DayEnd {
  dayNumber: number;
  routeMile: number;
  /** The overnight waypoint that ends the day. Null where the daily maximum ends it. */
  waypointId: string | null;
}

/** The miles at which each full day ends, from `startMile` to `overnight` or, where that is null, the destination. */
function listFullDayMiles(
  route: Route,
  stops: readonly Stop[],
  maximum: DailyDrivingMaximum,
  startMile: number,
  overnight: LocatedWaypoint | null,
): number[] {
  const { getPosition, getRouteMile } = buildDayScale(route, maximum);
  const start = getPosition(startMile);
  const end = getPosition(overnight?.routeMile ?? route.distanceMi);
  const canSplitDay = ({ fits, routeMile }: Stop): boolean => {
    const position = getPosition(routeMile);
    return fits && Math.min(position - start, end - position) > maximum.value * GAP_TOLERANCE_RATIO;
  };
  if (overnight && !stops.some(canSplitDay)) {
    return [];
  }
  const dayCount = Math.ceil((end - start) / maximum.value - (overnight ? OVERNIGHT_TOLERANCE_RATIO : 0));
  return Array.from({ length: dayCount - 1 }, (_, index) => getRouteMile(start + (index + 1) * maximum.value));
}

/** A day ends at each overnight waypoint, and wherever `maximum` is reached before the next one. */
export function findDayEnds(
  route: Route,
  waypoints: readonly LocatedWaypoint[],
  overnightStops: readonly Stop[],
  maximum: DailyDrivingMaximum | null,
): DayEnd[] {
  const overnights = waypoints.filter(({ kind }) => kind === 'overnight');
  return [...overnights, null]
    .flatMap((overnight, index) => {
      const startMile = overnights[index - 1]?.routeMile ?? 0;
      const fullDayMiles = maximum ? listFullDayMiles(route, overnightStops, maximum, startMile, overnight) : [];
      const fullDayEnds = fullDayMiles.map((routeMile) => ({ routeMile, waypointId: null }));
      return overnight ? [...fullDayEnds, { routeMile: overnight.routeMile, waypointId: overnight.id }] : fullDayEnds;
    })
    .map((dayEnd, index) => ({ ...dayEnd, dayNumber: index + 1 }));
}
