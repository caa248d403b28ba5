import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import type { Rig, Route, RouteRequest, Trip, Waypoint } from '../../shared/api/types';
import { insertStops, type StopAddition } from '../../shared/trip/stopInsertion';
import { attachRoute, reopenTrip, type RouteInputs } from '../../shared/trip/tripStatus';
import { hasBothEndpoints, removeWaypoints } from '../../shared/trip/waypoints';
import { requireRig } from '../rig/rigStore';
import { loadRoute, saveRoute } from '../routes/routeStore';
import { sendRequest } from '../session/sendRequest';
import { getTrip, requireTrip, updateTrip } from './tripStore';

/** The fields of a rig profile that a route request carries. */
export function selectRoutingRig(rig: Rig): Rig {
  const { heightIn, lengthFt, widthIn, weightLb, fuelType, rangeMi, units, isTowing } = rig;
  return { heightIn, lengthFt, widthIn, weightLb, fuelType, rangeMi, units, isTowing };
}

function buildRouteRequest({ waypoints, avoidedRoads }: RouteInputs, rig: Rig): RouteRequest {
  return {
    rig: selectRoutingRig(rig),
    waypoints: waypoints.map(({ lat, lon, placeId }) => ({ lat, lon, placeId })),
    avoidedRoads,
  };
}

/** Equal for two trips exactly when they need the same route request. */
export function getRouteRequestKey(inputs: RouteInputs, rig: Rig = requireRig()): string {
  return JSON.stringify(buildRouteRequest(inputs, rig));
}

interface PlannedRoute {
  route: Route;
  rig: Rig;
}

async function planRoute(inputs: RouteInputs): Promise<PlannedRoute> {
  if (!hasBothEndpoints(inputs.waypoints)) {
    throw new UserFacingError(t('trips.errors.missingEndpoint'));
  }
  const request = buildRouteRequest(inputs, requireRig());
  const route = await sendRequest<Route>({ method: 'POST', url: '/route', data: request });
  return { route, rig: request.rig };
}

/** Synchronous, so that no edit can come between a caller's check of `trip` and this update. */
function savePlannedTrip(trip: Trip, { route, rig }: PlannedRoute): void {
  const plannedTrip = attachRoute(trip, route, rig);
  void saveRoute(route);
  updateTrip(trip.id, () => plannedTrip);
}

/**
 * Plans the trip for the saved rig. The response is discarded if the trip's route inputs, its route
 * or the rig changed in the meantime, so a caller reads the trip again afterwards.
 */
export async function planTrip(tripId: string): Promise<void> {
  const trip = requireTrip(tripId);
  const requestKey = getRouteRequestKey(trip);
  const plannedRoute = await planRoute(trip);
  const currentTrip = getTrip(tripId);
  if (currentTrip?.routeId === trip.routeId && getRouteRequestKey(currentTrip) === requestKey) {
    savePlannedTrip(currentTrip, plannedRoute);
  }
}

type WaypointEdit = (trip: Trip) => Waypoint[] | Promise<Waypoint[]>;

async function replanWithWaypoints(tripId: string, editWaypoints: WaypointEdit): Promise<{ waypointIds: string[] }> {
  const trip = reopenTrip(requireTrip(tripId));
  const requestKey = getRouteRequestKey(trip);
  const editedWaypoints = await editWaypoints(trip);
  const plannedRoute = await planRoute({ ...trip, waypoints: editedWaypoints });

  const currentTrip = reopenTrip(requireTrip(tripId));
  if (getRouteRequestKey(currentTrip) !== requestKey) {
    throw new UserFacingError(t('trips.errors.tripChanged'));
  }
  // Guidance may have recorded an arrival during the request.
  const arrivalsById = new Map(currentTrip.waypoints.map(({ id, arrivedAt }) => [id, arrivedAt]));
  const waypoints = editedWaypoints.map((waypoint) => ({
    ...waypoint,
    arrivedAt: arrivalsById.get(waypoint.id) ?? null,
  }));
  savePlannedTrip({ ...currentTrip, waypoints }, plannedRoute);
  return { waypointIds: waypoints.map(({ id }) => id).filter((id) => !arrivalsById.has(id)) };
}

const lastReplansByTripId = new Map<string, Promise<unknown>>();

/** Runs a trip's re-plans one at a time, so that each starts from the result of the previous one. */
function enqueueReplan(tripId: string, editWaypoints: WaypointEdit): Promise<{ waypointIds: string[] }> {
  const replan = Promise.allSettled([lastReplansByTripId.get(tripId)]).then(() =>
    replanWithWaypoints(tripId, editWaypoints),
  );
  lastReplansByTripId.set(tripId, replan);
  return replan;
}

/** Inserts stops in route order with one re-plan, and resolves with the new waypoints' ids. A failure leaves the trip unchanged. */
export function addStopsToTrip(tripId: string, additions: StopAddition[]): Promise<{ waypointIds: string[] }> {
  return enqueueReplan(tripId, async ({ routeId, waypoints }) => {
    if (routeId === null) {
      throw new UserFacingError(t('trips.errors.notPlanned'));
    }
    return insertStops(waypoints, await loadRoute(routeId), additions);
  });
}

/** Removes stops with one re-plan. A failure leaves the trip unchanged. */
export async function removeStopsFromTrip(tripId: string, waypointIds: string[]): Promise<void> {
  await enqueueReplan(tripId, ({ waypoints }) => removeWaypoints(waypoints, waypointIds));
}
