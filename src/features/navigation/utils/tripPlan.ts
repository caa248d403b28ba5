import type { Rig, Route, Trip, Waypoint } from '../../../shared/api/types';
import { isRouteStale, restartTrip } from '../../../shared/trip/tripStatus';
import { countReachedWaypoints } from '../../../shared/trip/waypoints';
import type { ReplannedRoute } from '../../../store/guidance/savedGuidance';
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

/** A trip with nothing left to drive starts again at its origin. */
export function restartIfFinished(trip: Trip): Trip {
  return trip.status === 'completed' || listRemainingStops(trip).length === 0 ? restartTrip(trip) : trip;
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

function getNextLegStart(plan: GuidancePlan, plannedRig: Rig | null, trip: Trip): PlanPosition {
  const legIndex = Math.max(0, plan.stops.length - listRemainingStops(trip).length);
  return { plan, plannedRig, legIndex, routeMile: getDeparture(plan.route, legIndex).routeMile };
}

interface StartInputs {
  trip: Trip;
  tripRoute: Route;
  replannedRoute: ReplannedRoute | null;
  rig: Rig | null;
}

/** Where Go or Resume begins: on the last route planned while driving if that is still valid, or on the trip's own. */
export function selectStartPosition({ trip: savedTrip, tripRoute, replannedRoute, rig }: StartInputs): PlanPosition {
  const trip = restartIfFinished(savedTrip);
  if (trip.status === 'active' && replannedRoute?.tripId === trip.id && replannedRoute.tripRouteId === trip.routeId) {
    const { route, stops } = replannedRoute;
    const position = getNextLegStart({ route, stops }, replannedRoute.rig, trip);
    if (findReplanReason(position, trip, rig) === null) {
      return position;
    }
  }
  return getNextLegStart({ route: tripRoute, stops: trip.waypoints.slice(1) }, trip.plannedRig, trip);
}
