import type { Rig, Route, Trip, Waypoint } from '../api/types';
import { encodePolyline, getPointAtMile, getRouteLine } from '../geometry/routeLine';
import { countReachedWaypoints } from './waypoints';

const OUTLINE_POINT_COUNT = 48;
const ROUTING_RIG_FIELDS = ['heightIn', 'lengthFt', 'widthIn', 'weightLb', 'isTowing'] as const;

/** The parts of a trip that determine its route. */
export type RouteInputs = Pick<Trip, 'waypoints' | 'avoidedRoads'>;

/** Whether the trip's route was checked for a rig with other dimensions, weight or towing. */
export function isRouteStale({ plannedRig }: Trip, rig: Rig | null): boolean {
  return plannedRig !== null && rig !== null && ROUTING_RIG_FIELDS.some((field) => plannedRig[field] !== rig[field]);
}

function clearArrivals(waypoints: Waypoint[]): Waypoint[] {
  return waypoints.map((waypoint) => ({ ...waypoint, arrivedAt: null }));
}

/** Discards the progress, so that the next drive starts at the origin. */
export function restartTrip(trip: Trip): Trip {
  return { ...trip, status: trip.routeId === null ? 'draft' : 'planned', waypoints: clearArrivals(trip.waypoints) };
}

/** Restarts a completed trip. Any other trip keeps its progress. */
export function reopenTrip(trip: Trip): Trip {
  return trip.status === 'completed' ? restartTrip(trip) : trip;
}

/** The number of stops, the origin excluded, that the next drive skips. */
export function countReachedStops(trip: Trip): number {
  return Math.max(0, countReachedWaypoints(reopenTrip(trip).waypoints) - 1);
}

/** Removes the route and keeps each waypoint's `arrivedAt`. */
export function revertToDraft(trip: Trip): Trip {
  return {
    ...trip,
    status: 'draft',
    routeId: null,
    distanceMi: null,
    durationMin: null,
    plannedRig: null,
    routeOutline: null,
  };
}

function buildRouteOutline(route: Route): string {
  const line = getRouteLine(route);
  const stepMi = line.miles[line.miles.length - 1] / (OUTLINE_POINT_COUNT - 1);
  return encodePolyline(
    Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => getPointAtMile(line, index * stepMi)),
  );
}

/** A draft becomes planned. Any other trip keeps its status. */
export function attachRoute(trip: Trip, route: Route, plannedRig: Rig): Trip {
  return {
    ...trip,
    status: trip.status === 'draft' ? 'planned' : trip.status,
    routeId: route.routeId,
    distanceMi: route.distanceMi,
    durationMin: route.durationMin,
    plannedRig,
    routeOutline: buildRouteOutline(route),
  };
}

/** Go or Resume. A completed trip starts over, and a draft, which has no route, is unchanged. */
export function activateTrip(trip: Trip): Trip {
  return trip.status === 'draft' ? trip : { ...reopenTrip(trip), status: 'active' };
}

/** End, or arrival at the destination. Only an active trip can be completed. */
export function completeTrip(trip: Trip): Trip {
  return trip.status === 'active' ? { ...trip, status: 'completed' } : trip;
}
