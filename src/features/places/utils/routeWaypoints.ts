import type { Route, Stop, StopCategory, Waypoint } from '../../../shared/api/types';

export interface LocatedWaypoint extends Waypoint {
  routeMile: number;
}

/** `route` must be the route of `waypoints`. */
export function locateWaypoints(waypoints: readonly Waypoint[], route: Route): LocatedWaypoint[] {
  return waypoints.map((waypoint, index) => ({
    ...waypoint,
    routeMile: route.legs[index]?.startRouteMile ?? route.distanceMi,
  }));
}

export function findNearestStop<Item extends Stop>(stops: readonly Item[], routeMile: number): Item | undefined {
  const getDistanceMi = (stop: Stop): number => Math.abs(stop.routeMile - routeMile);
  return stops.reduce<Item | undefined>(
    (nearest, stop) => (nearest && getDistanceMi(nearest) <= getDistanceMi(stop) ? nearest : stop),
    undefined,
  );
}

/** The waypoint that visits `stop`. Where `routeStops` lists a place twice, a waypoint belongs to the nearer pass. */
export function findStopWaypoint(
  stop: Stop,
  category: StopCategory,
  routeStops: readonly Stop[],
  waypoints: readonly LocatedWaypoint[],
): LocatedWaypoint | undefined {
  return waypoints.find(({ placeId, kind, routeMile }) => {
    // A truck stop that was added for fuel can still be added for the night.
    if (placeId !== stop.place.id || (category === 'overnight' && kind === 'fuel')) {
      return false;
    }
    const passes = routeStops.filter(({ place }) => place.id === placeId);
    return findNearestStop(passes, routeMile) === findNearestStop(passes, stop.routeMile);
  });
}
