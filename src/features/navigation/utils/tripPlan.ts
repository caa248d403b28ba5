import type { Rig, Route, Trip, Waypoint } from '../../../shared/api/types';
import { isRouteStale, restartTrip } from '../../../shared/trip/tripStatus';
import { countReachedWaypoints } from '../../../shared/trip/waypoints';
import type { ReplannedRoute } from '../../../store/guidance/savedGuidance';
import type { RouteProgress } from '../../../store/guidance/savedProgress';
import { getDeparture } from '../machine/progress';
import type { GuidancePlan, ReplanReason } from '../machine/types';
import { isRoadOnRoute } from './avoidedRoads';

/** A position in a plan, with the rig that the plan was checked for. */
export interface PlanPosition {
  plan: GuidancePlan;
  plannedRig: Rig | null;
  legIndex: number;
  routeMile: number;
}

export function listRemainingStops({ waypoints }: Trip): Waypoint[] {
  return waypoints.slice(countReachedWaypoints(waypoints)).filter(({ kind }) => kind !== 'origin');
}

/** Also marks every earlier waypoint, since reached waypoints are always a prefix. */
export function markStopReached(trip: Trip, stopId: string, arrivedAt: string): Trip {
  const stopIndex = trip.waypoints.findIndex(({ id }) => id === stopId);
  const waypoints = trip.waypoints.map((waypoint, index) =>
    index <= stopIndex && waypoint.arrivedAt === null ? { ...waypoint, arrivedAt } : waypoint,
  );
  return { ...trip, waypoints };
}

export function isTripFinished(trip: Trip): boolean {
  return trip.status === 'completed' || listRemainingStops(trip).length === 0;
}

/** A trip with nothing left to drive starts again at its origin. */
export function restartIfFinished(trip: Trip): Trip {
  return isTripFinished(trip) ? restartTrip(trip) : trip;
}

function getStopsKey(stops: Waypoint[]): string {
  return JSON.stringify(stops.map(({ id, lat, lon }) => [id, lat, lon]));
}

/** Why the rest of the plan no longer suits the trip and rig, the most serious reason first. */
export function findReplanReason(
  position: PlanPosition,
  trip: Trip,
  rig: Rig | null,
): Exclude<ReplanReason, 'offRoute'> | null {
  const { plan, plannedRig, legIndex, routeMile } = position;
  if (isRouteStale({ ...trip, plannedRig }, rig)) {
    return 'rigChanged';
  }
  if (trip.avoidedRoads.some((road) => isRoadOnRoute(road, plan.route, routeMile))) {
    return 'avoidedRoad';
  }
  return getStopsKey(plan.stops.slice(legIndex)) === getStopsKey(listRemainingStops(trip)) ? null : 'tripChanged';
}

interface StartInputs {
  trip: Trip;
  tripRoute: Route;
  replannedRoute: ReplannedRoute | null;
  progress: RouteProgress | null;
  rig: Rig | null;
}

/** Where Go or Resume begins: on the last route planned while driving if that is still valid, or on the trip's own. */
export function selectStartPosition(inputs: StartInputs): PlanPosition {
  const { tripRoute, replannedRoute, progress, rig } = inputs;
  const trip = restartIfFinished(inputs.trip);
  const isActive = trip.status === 'active';

  const getPosition = ({ route, stops }: GuidancePlan, plannedRig: Rig | null): PlanPosition => {
    const legIndex = Math.max(0, stops.length - listRemainingStops(trip).length);
    const isLegStarted = isActive && progress?.routeId === route.routeId && progress.stopId === stops[legIndex].id;
    const { routeMile } = isLegStarted ? progress : getDeparture(route, legIndex);
    return { plan: { route, stops }, plannedRig, legIndex, routeMile };
  };

  if (isActive && replannedRoute?.tripId === trip.id && replannedRoute.tripRouteId === trip.routeId) {
    const position = getPosition(replannedRoute, replannedRoute.rig);
    if (findReplanReason(position, trip, rig) === null) {
      return position;
    }
  }
  return getPosition({ route: tripRoute, stops: trip.waypoints.slice(1) }, trip.plannedRig);
}
