import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { UserFacingError } from '../api/ApiError';
import { MAX_NAME_LENGTH, MAX_WAYPOINT_COUNT } from '../api/limits';
import type { PlaceKind, PlaceSummary, Waypoint, WaypointKind } from '../api/types';

export type WaypointLocation = Pick<Waypoint, 'name' | 'lat' | 'lon' | 'placeId' | 'placeKind'>;

export function isEndpoint({ kind }: Waypoint): boolean {
  return kind === 'origin' || kind === 'destination';
}

/** A draft can lack either endpoint. */
export function findEndpoints(waypoints: Waypoint[]): { origin?: Waypoint; destination?: Waypoint } {
  return {
    origin: waypoints.find(({ kind }) => kind === 'origin'),
    destination: waypoints.find(({ kind }) => kind === 'destination'),
  };
}

export function hasBothEndpoints(waypoints: Waypoint[]): boolean {
  const { origin, destination } = findEndpoints(waypoints);
  return origin !== undefined && destination !== undefined;
}

/** The number of leading waypoints that are behind the driver. Edits never change their order. */
export function countReachedWaypoints(waypoints: Waypoint[]): number {
  return waypoints.findLastIndex(({ arrivedAt }) => arrivedAt !== null) + 1;
}

function getIntermediateKind(placeKind: PlaceKind | null | undefined): WaypointKind {
  if (!placeKind) {
    return 'via';
  }
  return placeKind === 'fuel' ? 'fuel' : 'overnight';
}

export function createWaypoint(
  { name, lat, lon, placeId, placeKind = null }: WaypointLocation,
  kind: WaypointKind = getIntermediateKind(placeKind),
): Waypoint {
  const truncatedName = [...name].slice(0, MAX_NAME_LENGTH).join('');
  return { id: randomUUID(), order: 0, kind, name: truncatedName, lat, lon, placeId, placeKind, arrivedAt: null };
}

export function createPlaceWaypoint(place: PlaceSummary, kind?: WaypointKind): Waypoint {
  return {
    ...createWaypoint({ ...place, placeId: place.id, placeKind: place.kind }, kind),
    phone: place.phone ?? null,
  };
}

function renumberWaypoints(waypoints: Waypoint[]): Waypoint[] {
  return waypoints.map((waypoint, order) => ({ ...waypoint, order }));
}

/** Reserves room for both endpoints. */
export function canAddStop(waypoints: Waypoint[]): boolean {
  return waypoints.filter((waypoint) => !isEndpoint(waypoint)).length < MAX_WAYPOINT_COUNT - 2;
}

/** Inserts at `index`, or after the reached waypoints if that is later. Throws `UserFacingError` at the limit. */
export function insertWaypoint(waypoints: Waypoint[], waypoint: Waypoint, index: number): Waypoint[] {
  if (!isEndpoint(waypoint) && !canAddStop(waypoints)) {
    throw new UserFacingError(t('common.waypointLimit', { limit: MAX_WAYPOINT_COUNT }));
  }
  const insertionIndex = Math.max(index, countReachedWaypoints(waypoints));
  return renumberWaypoints([...waypoints.slice(0, insertionIndex), waypoint, ...waypoints.slice(insertionIndex)]);
}

export function removeWaypoints(waypoints: Waypoint[], waypointIds: string[]): Waypoint[] {
  return renumberWaypoints(waypoints.filter(({ id }) => !waypointIds.includes(id)));
}

/** `side` and `exitNumber` hold only for the direction of travel in which the stop was added. */
function clearApproach(waypoint: Waypoint): Waypoint {
  return { ...waypoint, side: null, exitNumber: null };
}

/** A replaced endpoint keeps its kind. */
export function replaceWaypoint(waypoints: Waypoint[], waypointId: string, location: WaypointLocation): Waypoint[] {
  return renumberWaypoints(
    waypoints.map((waypoint) =>
      waypoint.id === waypointId
        ? createWaypoint(location, isEndpoint(waypoint) ? waypoint.kind : undefined)
        : clearApproach(waypoint),
    ),
  );
}

export function canMoveWaypoint(waypoints: Waypoint[], fromIndex: number, toIndex: number): boolean {
  return (
    fromIndex !== toIndex &&
    Math.min(fromIndex, toIndex) >= countReachedWaypoints(waypoints) &&
    Math.max(fromIndex, toIndex) < waypoints.length
  );
}

/** The endpoint kinds stay at their indexes, so a stop that is moved to the end becomes the destination. */
export function moveWaypoint(waypoints: Waypoint[], fromIndex: number, toIndex: number): Waypoint[] {
  const reordered = waypoints.filter((_, index) => index !== fromIndex);
  reordered.splice(toIndex, 0, waypoints[fromIndex]);
  return renumberWaypoints(
    reordered.map(clearApproach).map((waypoint, index) => {
      if (isEndpoint(waypoints[index])) {
        return { ...waypoint, kind: waypoints[index].kind };
      }
      return isEndpoint(waypoint) ? { ...waypoint, kind: getIntermediateKind(waypoint.placeKind) } : waypoint;
    }),
  );
}
