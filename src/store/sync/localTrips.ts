import { randomUUID } from 'expo-crypto';
import { t } from '../../i18n';
import { MAX_NAME_LENGTH } from '../../shared/api/limits';
import type { Trip } from '../../shared/api/types';
import { getTripTitle } from '../../shared/trip/tripTitle';
import { useGuidedTripStore } from '../guidance/guidedTrip';
import { isBlankTrip } from '../trips/tripActions';
import { deleteTrip, saveTrip, useTripStore } from '../trips/tripStore';
import { addConflict } from './conflictStore';
import type { LocalCollection } from './types';

function buildCopyTitle(trip: Trip): string {
  const suffix = t('account.conflict.copySuffix');
  return [...getTripTitle(trip)].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
}

function recordConflict(localTrip: Trip | null, remoteTrip: Trip | null): void {
  const keptTrip = localTrip ?? remoteTrip;
  if (keptTrip === null || isBlankTrip(keptTrip)) {
    return;
  }
  if (localTrip === null || remoteTrip === null) {
    addConflict({ kind: 'tripKept', title: getTripTitle(keptTrip) });
    return;
  }
  const copyTitle = buildCopyTitle(localTrip);
  saveTrip({ ...localTrip, id: randomUUID(), title: copyTitle });
  addConflict({ kind: 'tripCopied', title: getTripTitle(remoteTrip), copyTitle });
}

export const localTrips: LocalCollection<Trip> = {
  getRecords: () => useTripStore.getState().tripsById,
  writeRecord: (tripId, trip) => (trip === null ? deleteTrip(tripId) : saveTrip(trip)),
  isBlank: isBlankTrip,
  isInUse: (tripId) => useGuidedTripStore.getState().tripId === tripId,
  recordConflict,
};
