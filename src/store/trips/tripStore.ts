import { create } from 'zustand';
import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import type { Trip } from '../../shared/api/types';
import { readRecords, removeRecords, writeRecord } from '../storage';

const KEY_PREFIX = 'account/trip/';

export const useTripStore = create<{ tripsById: ReadonlyMap<string, Trip> }>(() => ({ tripsById: new Map() }));

export async function hydrateTrips(): Promise<void> {
  const trips = await readRecords<Trip>(KEY_PREFIX);
  useTripStore.setState({ tripsById: new Map(trips.map((trip) => [trip.id, trip])) });
}

/** Undefined once the trip is deleted, which another phone can do at any time. */
export function useTrip(tripId: string): Trip | undefined {
  return useTripStore((state) => state.tripsById.get(tripId));
}

export function getTrip(tripId: string): Trip | undefined {
  return useTripStore.getState().tripsById.get(tripId);
}

/** Throws `UserFacingError` for a deleted trip. */
export function requireTrip(tripId: string): Trip {
  const trip = getTrip(tripId);
  if (trip === undefined) {
    throw new UserFacingError(t('trips.errors.tripDeleted'));
  }
  return trip;
}

export function listTrips(): Trip[] {
  return [...useTripStore.getState().tripsById.values()];
}

export function listRouteIds(trips: Trip[]): string[] {
  return trips.flatMap(({ routeId }) => routeId ?? []);
}

/** Sorts the most recently edited trip first. */
export function compareByLastEdit(first: Trip, second: Trip): number {
  return Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
}

export function saveTrip(trip: Trip): void {
  void writeRecord(`${KEY_PREFIX}${trip.id}`, trip);
  useTripStore.setState(({ tripsById }) => ({ tripsById: new Map(tripsById).set(trip.id, trip) }));
}

/** Applies an edit and sets `updatedAt`. Does nothing for a deleted trip. */
export function updateTrip(tripId: string, editTrip: (trip: Trip) => Trip): void {
  const trip = getTrip(tripId);
  if (trip !== undefined) {
    saveTrip({ ...editTrip(trip), updatedAt: new Date().toISOString() });
  }
}

export function deleteTrip(tripId: string): void {
  void removeRecords([`${KEY_PREFIX}${tripId}`]);
  const tripsById = new Map(useTripStore.getState().tripsById);
  tripsById.delete(tripId);
  useTripStore.setState({ tripsById });
}
