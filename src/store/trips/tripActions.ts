import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import { MAX_TRIP_COUNT } from '../../shared/api/limits';
import type { PlaceSummary, Trip, Waypoint } from '../../shared/api/types';
import type { WaypointTarget } from '../../shared/navigation/types';
import { findCheapestInsertionIndex } from '../../shared/trip/stopInsertion';
import { reopenTrip, revertToDraft, type RouteInputs } from '../../shared/trip/tripStatus';
import {
  createPlaceWaypoint,
  createWaypoint,
  findEndpoints,
  insertWaypoint,
  replaceWaypoint,
  type WaypointLocation,
} from '../../shared/trip/waypoints';
import { requireRig } from '../rig/rigStore';
import { deleteTrip, getTrip, requireTrip, saveTrip, updateTrip, useTripStore } from './tripStore';

/** A new trip in which the driver has entered nothing. Lists omit it. */
export function isBlankTrip({ title, waypoints }: Trip): boolean {
  return waypoints.length === 0 && title.trim() === '';
}

export function deleteTripIfBlank(tripId: string): void {
  const trip = getTrip(tripId);
  if (trip && isBlankTrip(trip)) {
    deleteTrip(tripId);
  }
}

/** Saves a new draft. Throws `UserFacingError` at the trip limit. */
export function createTrip({ destination }: { destination?: PlaceSummary } = {}): Trip {
  // A blank trip remains when the app is closed with its editor open.
  [...useTripStore.getState().tripsById.keys()].forEach(deleteTripIfBlank);
  if (useTripStore.getState().tripsById.size >= MAX_TRIP_COUNT) {
    throw new UserFacingError(t('trips.errors.tripLimit', { limit: MAX_TRIP_COUNT }));
  }
  const createdAt = new Date().toISOString();
  const trip: Trip = {
    id: randomUUID(),
    title: '',
    rigId: requireRig().id,
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
    waypoints: destination ? [createPlaceWaypoint(destination, 'destination')] : [],
    routeId: null,
    distanceMi: null,
    durationMin: null,
    plannedRig: null,
    routeOutline: null,
    avoidedRoads: [],
    dailyDrivingMaximum: null,
    disclaimerAcceptedAt: null,
  };
  saveTrip(trip);
  return trip;
}

/** Changes waypoints or avoided roads, which returns the trip to draft. Throws `UserFacingError` for a deleted trip. */
export function editRouteInputs(tripId: string, getChanges: (trip: Trip) => Partial<RouteInputs>): void {
  const trip = reopenTrip(requireTrip(tripId));
  updateTrip(tripId, () => revertToDraft({ ...trip, ...getChanges(trip) }));
}

/** The place becomes the destination if there is none, and otherwise a stop where it adds the least distance. */
export function addPlaceToTrip(tripId: string, place: PlaceSummary): void {
  editRouteInputs(tripId, ({ waypoints }) => ({
    waypoints: findEndpoints(waypoints).destination
      ? insertWaypoint(waypoints, createPlaceWaypoint(place), findCheapestInsertionIndex(waypoints, place))
      : insertWaypoint(waypoints, createPlaceWaypoint(place, 'destination'), waypoints.length),
  }));
}

function applyLocation(waypoints: Waypoint[], target: WaypointTarget, location: WaypointLocation): Waypoint[] {
  const { origin, destination } = findEndpoints(waypoints);
  switch (target.action) {
    case 'replace':
      return replaceWaypoint(waypoints, target.waypointId, location);
    case 'setOrigin':
      return origin
        ? replaceWaypoint(waypoints, origin.id, location)
        : insertWaypoint(waypoints, createWaypoint(location, 'origin'), 0);
    case 'setDestination':
      return destination
        ? replaceWaypoint(waypoints, destination.id, location)
        : insertWaypoint(waypoints, createWaypoint(location, 'destination'), waypoints.length);
    case 'addStop':
      return insertWaypoint(waypoints, createWaypoint(location), waypoints.length - (destination ? 1 : 0));
  }
}

/** Applies a search result to the trip. Throws `UserFacingError` at the waypoint limit. */
export function setTripLocation(tripId: string, target: WaypointTarget, location: WaypointLocation): void {
  editRouteInputs(tripId, ({ waypoints }) => ({ waypoints: applyLocation(waypoints, target, location) }));
}
