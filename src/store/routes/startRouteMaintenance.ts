import { getIsOffline, selectIsOffline, useConnectionStore } from '../../shared/api/connection';
import type { Unsubscribe } from '../../shared/services/device';
import { listRouteIds, listTrips, useTripStore } from '../trips/tripStore';
import { downloadRoute, listStoredRouteIds, removeStoredRoutes } from './routeStore';

function getUsedRouteIds(): Set<string> {
  return new Set(listRouteIds(listTrips()));
}

/** Downloads the routes of trips that another phone planned, and deletes stored routes that are no longer used. */
export function startRouteMaintenance(): Unsubscribe {
  let usedRouteIds = getUsedRouteIds();
  let isStopped = false;
  let lastTask = Promise.resolve();

  /** A failed task is repeated by a later trigger or the next launch, and screens report their own loading errors. */
  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(() => (isStopped ? undefined : task())).catch(() => undefined);
  }

  function removeUnusedRoutes(candidateIds: string[]): Promise<void> {
    return removeStoredRoutes(candidateIds.filter((routeId) => !usedRouteIds.has(routeId)));
  }

  async function downloadMissingRoutes(): Promise<void> {
    const storedIds = new Set(await listStoredRouteIds());
    for (const routeId of listRouteIds(listTrips().filter(({ status }) => status !== 'completed'))) {
      if (!isStopped && !getIsOffline() && !storedIds.has(routeId) && usedRouteIds.has(routeId)) {
        await Promise.allSettled([downloadRoute(routeId)]);
      }
    }
  }

  function handleTripChange(): void {
    const previousIds = usedRouteIds;
    usedRouteIds = getUsedRouteIds();
    // Only released routes are candidates: a new route is stored before its trip refers to it.
    void removeUnusedRoutes([...previousIds]);
    if ([...usedRouteIds].some((routeId) => !previousIds.has(routeId))) {
      enqueueTask(downloadMissingRoutes);
    }
  }

  enqueueTask(async () => removeUnusedRoutes(await listStoredRouteIds()));
  enqueueTask(downloadMissingRoutes);
  const subscriptions = [
    useTripStore.subscribe(handleTripChange),
    useConnectionStore.subscribe((state, previousState) => {
      if (selectIsOffline(previousState) && !selectIsOffline(state)) {
        enqueueTask(downloadMissingRoutes);
      }
    }),
  ];
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
