import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { t } from '../../i18n';
import { ApiError } from '../../shared/api/ApiError';
import { queryClient } from '../../shared/api/queryClient';
import type { Trip } from '../../shared/api/types';
import type { Unsubscribe } from '../../shared/services/device';
import { showToast } from '../../shared/toast';
import { getTripTitle } from '../../shared/trip/tripTitle';
import { getIsGuidanceRunning } from '../guidance/guidedTrip';
import { planTrip } from '../trips/tripPlanning';
import { listTrips } from '../trips/tripStore';

function isRouteNotFound(event: QueryCacheNotifyEvent): boolean {
  const error: unknown = event.type === 'updated' && event.action.type === 'error' ? event.action.error : null;
  return error instanceof ApiError && error.body.code === 'route_not_found';
}

/** The key of every query about a route contains its `routeId`. */
function listTripsOfQuery(queryKey: QueryKey): Trip[] {
  return listTrips().filter(({ routeId }) => routeId !== null && queryKey.includes(routeId));
}

/**
 * Plans a trip again when the server no longer has its route, as after a guest's renewal or a purge.
 * Guidance needs only the stored route, so no route is replaced while it runs.
 */
export function startRouteRecovery(): Unsubscribe {
  /** A trip is recovered once per launch, so that a server that finds no route cannot cause a loop. */
  const handledTripIds = new Set<string>();

  function recoverTrip(trip: Trip): void {
    if (!handledTripIds.has(trip.id)) {
      handledTripIds.add(trip.id);
      planTrip(trip.id).then(
        () => showToast({ message: t('account.sync.routeRecovered', { title: getTripTitle(trip) }) }),
        // The screen shows the query's error, and its retry repeats the recovery.
        () => handledTripIds.delete(trip.id),
      );
    }
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (isRouteNotFound(event) && !getIsGuidanceRunning()) {
      listTripsOfQuery(event.query.queryKey as QueryKey).forEach(recoverTrip);
    }
  });
}
