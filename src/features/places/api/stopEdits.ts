import { create } from 'zustand';
import { t } from '../../../i18n';
import { describeError } from '../../../shared/api/ApiError';
import type { Stop, StopCategory, Waypoint } from '../../../shared/api/types';
import { showToast } from '../../../shared/toast';
import { loadDetours } from '../../../store/stops/detours';
import { addStopsToTrip, removeStopsFromTrip } from '../../../store/trips/tripPlanning';
import { getTrip, updateTrip } from '../../../store/trips/tripStore';

/** Identifies the list that a stop was chosen from. */
export interface StopSource {
  tripId: string;
  routeId: string;
  category: StopCategory;
}

/** The stops of each re-plan in flight. */
const usePendingEditStore = create<{ edits: Stop[][] }>(() => ({ edits: [] }));

export function useIsEditPending(placeId: string): boolean {
  return usePendingEditStore(({ edits }) => edits.flat().some(({ place }) => place.id === placeId));
}

/** Marks `stops` as pending while `edit` runs, and reports a failure in a toast. */
async function runEdit(stops: Stop[], edit: () => Promise<void>): Promise<void> {
  usePendingEditStore.setState(({ edits }) => ({ edits: [...edits, stops] }));
  try {
    await edit();
  } catch (error) {
    showToast({ message: t('places.trip.changeFailed', { cause: describeError(error) }) });
  } finally {
    usePendingEditStore.setState(({ edits }) => ({ edits: edits.filter((editStops) => editStops !== stops) }));
  }
}

async function undoAddition(tripId: string, waypointIds: string[], fuelWaypointIds: string[]): Promise<void> {
  if (waypointIds.length > 0) {
    await removeStopsFromTrip(tripId, waypointIds);
  }
  // An overnight at a fuel waypoint changed only that waypoint's kind.
  const restoreKind = (waypoint: Waypoint): Waypoint =>
    waypoint.kind === 'overnight' && fuelWaypointIds.includes(waypoint.id) ? { ...waypoint, kind: 'fuel' } : waypoint;
  updateTrip(tripId, (trip) => ({ ...trip, waypoints: trip.waypoints.map(restoreKind) }));
}

/** Adds stops with one re-plan, and offers Undo. */
export function addStops({ tripId, routeId, category }: StopSource, stops: Stop[]): Promise<void> {
  const fuelWaypointIds = (getTrip(tripId)?.waypoints ?? []).filter(({ kind }) => kind === 'fuel').map(({ id }) => id);
  return runEdit(stops, async () => {
    const detours = await loadDetours(routeId, stops);
    const additions = stops.map((stop, index) => ({ stop, category, exitNumber: detours[index]?.exitNumber }));
    const { waypointIds } = await addStopsToTrip(tripId, additions);
    showToast({
      message: t('places.trip.added', { count: stops.length, name: stops[0].place.name }),
      action: {
        label: t('common.undo'),
        onPress: () => void runEdit(stops, () => undoAddition(tripId, waypointIds, fuelWaypointIds)),
      },
    });
  });
}

export function removeStop(tripId: string, stop: Stop, waypointId: string): Promise<void> {
  return runEdit([stop], async () => {
    await removeStopsFromTrip(tripId, [waypointId]);
    showToast({ message: t('places.trip.removed', { name: stop.place.name }) });
  });
}
