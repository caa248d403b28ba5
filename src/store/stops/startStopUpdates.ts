import { getIsOffline, useConnectionStore, selectIsOffline } from '../../shared/api/connection';
import type { Unsubscribe } from '../../shared/services/device';
import { subscribeToServerEvents } from '../serverEvents';
import { compareByLastEdit, listRouteIds, listTrips, useTripStore } from '../trips/tripStore';
import { invalidateStopLists, loadStopList, STOP_CATEGORIES } from './stopLists';
import { hasCompleteStopList, pruneStopLists } from './stopListStorage';
import { pruneWeather } from './weather';

/** Bounds the downloads after signing in to a large account. Older trips get their lists when opened. */
const PREFETCHED_TRIP_COUNT = 10;
const RETRY_INTERVAL_MS = 60_000;

async function saveMissingLists(): Promise<void> {
  const upcomingTrips = listTrips()
    .filter(({ status }) => status !== 'completed')
    .sort(compareByLastEdit);
  const downloads = listRouteIds(upcomingTrips)
    .slice(0, PREFETCHED_TRIP_COUNT)
    .flatMap((routeId) =>
      STOP_CATEGORIES.map(async (category) => {
        if (!getIsOffline() && !(await hasCompleteStopList(routeId, category))) {
          await loadStopList(routeId, category);
        }
      }),
    );
  // The next run repeats a failed download.
  await Promise.allSettled(downloads);
}

/** Keeps both stop lists of each planned trip saved for offline use, and deletes the lists of unused routes. */
export function startStopUpdates(): Unsubscribe {
  let routeIdsInUse: string[] = [];

  const updateSavedLists = (): void => {
    routeIdsInUse = listRouteIds(listTrips());
    void pruneStopLists((routeId) => routeIdsInUse.includes(routeId));
    void saveMissingLists();
  };

  const unsubscribeFunctions = [
    useTripStore.subscribe(() => {
      if (listRouteIds(listTrips()).join() !== routeIdsInUse.join()) {
        updateSavedLists();
      }
    }),
    useConnectionStore.subscribe((state, previousState) => {
      if (selectIsOffline(previousState) && !selectIsOffline(state)) {
        void saveMissingLists();
      }
    }),
    subscribeToServerEvents((event) => {
      if (event.kind !== 'account_changed') {
        invalidateStopLists(event.kind === 'stops_changed' ? event.routeId : undefined);
        void saveMissingLists();
      }
    }),
  ];
  const retryTimer = setInterval(() => void saveMissingLists(), RETRY_INTERVAL_MS);

  updateSavedLists();
  void pruneWeather();
  return () => {
    clearInterval(retryTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
