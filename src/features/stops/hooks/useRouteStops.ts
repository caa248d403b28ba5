import { useMemo, useState } from 'react';
import type { Rig, Route, StopCategory, StopList, Trip } from '../../../shared/api/types';
import { findFuelGaps, type FuelGap } from '../../../shared/trip/fuelGaps';
import { isRouteStale, reopenTrip } from '../../../shared/trip/tripStatus';
import { isStopListPending, useStopList } from '../../../store/stops/stopLists';
import { locateWaypoints, type LocatedWaypoint } from '../../places/utils/routeWaypoints';
import { buildListedStops, recheckStaleStop, type ListedStop } from '../utils/listedStops';

export interface PlannedTrip {
  trip: Trip;
  route: Route;
  rig: Rig;
}

export interface RouteStops {
  /** Undefined until the first list arrives. */
  list: StopList | undefined;
  /** The route that `list` belongs to: the previous one for a moment after a re-plan. */
  listRoute: Route;
  /** Blocked ones included. */
  allStops: ListedStop[];
  gaps: FuelGap[];
  waypoints: LocatedWaypoint[];
  /** Whether `list` belongs to the current route and no more stops are about to arrive. */
  isSettled: boolean;
  /** Set when the current route has no list to show. */
  error: Error | null;
  retry: () => void;
}

interface ListSnapshot {
  trip: Trip;
  route: Route;
  list: StopList;
}

/** A new route's list replaces the previous one once it has stopped growing or is as long. */
function selectSnapshot(
  previous: ListSnapshot | null,
  { trip, route, rig }: PlannedTrip,
  list?: StopList,
): ListSnapshot | null {
  if (previous !== null && previous.list === list) {
    return previous;
  }
  const isSameRig = previous !== null && isRouteStale(previous.trip, rig) === isRouteStale(trip, rig);
  if (isSameRig && previous.route.routeId !== route.routeId) {
    if (list === undefined || (isStopListPending(list) && list.stops.length < previous.list.stops.length)) {
      return previous;
    }
  }
  return list === undefined ? null : { trip, route, list };
}

/** One category's stops. The previous route's stay listed while a re-planned route's load. */
export function useRouteStops(plannedTrip: PlannedTrip, category: StopCategory): RouteStops {
  const { trip, route, rig } = plannedTrip;
  const { data, error, refetch } = useStopList(route.routeId, category);
  const [previousSnapshot, setPreviousSnapshot] = useState<ListSnapshot | null>(null);
  const snapshot = selectSnapshot(previousSnapshot, plannedTrip, data);
  if (snapshot !== previousSnapshot) {
    setPreviousSnapshot(snapshot);
  }

  const list = snapshot?.list;
  const listRoute = snapshot?.route ?? route;
  const isStale = isRouteStale(trip, rig);
  const waypoints = useMemo(() => locateWaypoints(reopenTrip(trip).waypoints, route), [trip, route]);
  const allStops = useMemo(() => {
    const stops = list?.stops ?? [];
    return buildListedStops(isStale ? stops.map((stop) => recheckStaleStop(stop, rig)) : stops, category, waypoints);
  }, [list, isStale, rig, category, waypoints]);
  const gaps = useMemo(
    () => (category === 'fuel' && list?.isComplete ? findFuelGaps(allStops, listRoute.distanceMi, rig) : []),
    [category, list, allStops, listRoute, rig],
  );
  const isListCurrent = list !== undefined && list === data;
  const isSettled = isListCurrent && (error !== null || !isStopListPending(list));
  return {
    list,
    listRoute,
    allStops,
    gaps,
    waypoints,
    isSettled,
    error: isListCurrent ? null : error,
    retry: () => void refetch(),
  };
}
