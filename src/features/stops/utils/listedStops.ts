import type { Rig, Stop, StopCategory } from '../../../shared/api/types';
import { listExceededRestrictions } from '../../places/utils/placeFit';
import { findStopWaypoint, type LocatedWaypoint } from '../../places/utils/routeWaypoints';

export interface ListedStop extends Stop {
  /** Identifies one pass of a place. Unlike `routeMile`, it is the same after a re-plan. */
  key: string;
  /** Set when the stop is in the trip. */
  waypoint?: LocatedWaypoint;
}

export function buildListedStops(
  stops: readonly Stop[],
  category: StopCategory,
  waypoints: readonly LocatedWaypoint[],
): ListedStop[] {
  const passCounts = new Map<string, number>();
  return stops.map((stop) => {
    const passNumber = (passCounts.get(stop.place.id) ?? 0) + 1;
    passCounts.set(stop.place.id, passNumber);
    const waypoint = findStopWaypoint(stop, category, stops, waypoints);
    // Once the route enters a stop, `stop.side` is the side of its driveway instead of the highway.
    return { ...stop, key: `${stop.place.id}#${passNumber}`, waypoint, side: waypoint?.side ?? stop.side };
  });
}

/** For a stop that was checked for another rig. `blockReason` is kept, since it names that rig's dimensions. */
export function recheckStaleStop(stop: Stop, rig: Rig): Stop {
  return { ...stop, block: null, fits: stop.fits && listExceededRestrictions(stop.place, rig).length === 0 };
}
