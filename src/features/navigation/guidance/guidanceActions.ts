import { t } from '../../../i18n';
import type { AvoidedRoad } from '../../../shared/api/types';
import { showToast } from '../../../shared/toast';
import { activateTrip, completeTrip } from '../../../shared/trip/tripStatus';
import { getIsPro } from '../../../store/entitlement/entitlementStore';
import { updatePreferences, usePreferencesStore } from '../../../store/preferences';
import { requireTrip, updateTrip } from '../../../store/trips/tripStore';
import { getRouteMile } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import type { NavigatingState, NavigationState } from '../machine/types';
import { findRoadAhead, isRoadOnRoute } from '../utils/avoidedRoads';
import { dispatchEvent, getSession, useGuidanceStore } from './guidanceStore';
import { reconcileWithTrip } from './watchTrip';

/** The server's limit for one route request. */
const MAX_AVOIDED_ROAD_COUNT = 50;

/** Stops guidance. The trip stays active, and resumes at its next stop. */
export function pauseTrip(): void {
  useGuidanceStore.setState({ session: null });
}

/** A trip that was edited and planned again during guidance is no longer active, but is completed all the same. */
export function markTripCompleted(tripId: string): void {
  if (requireTrip(tripId).status !== 'completed') {
    updateTrip(tripId, (trip) => completeTrip(activateTrip(trip)));
  }
}

export function endTrip(): void {
  const session = getSession();
  if (session !== null) {
    pauseTrip();
    markTripCompleted(session.tripId);
  }
}

/** Starts the next leg. Returns false, and stays at the stop, when the entitlement has lapsed. */
export function continueTrip(): boolean {
  const isPro = getIsPro();
  if (isPro) {
    dispatchEvent({ type: 'continue' });
    reconcileWithTrip();
  }
  return isPro;
}

export function toggleVoice(): void {
  updatePreferences({ isVoiceEnabled: !usePreferencesStore.getState().isVoiceEnabled });
}

export function canAvoidRoad(state: NavigationState): state is NavigatingState {
  return (
    state.phase === 'navigating' && ['onRoute', 'joining'].includes(state.tracking.status) && !isRouteUnsafe(state)
  );
}

function removeAvoidedRoads(tripId: string, shouldRemove: (road: AvoidedRoad) => boolean): void {
  updateTrip(tripId, (trip) => ({ ...trip, avoidedRoads: trip.avoidedRoads.filter((road) => !shouldRemove(road)) }));
}

/** Saves the road on the trip. `watchTrip` then re-plans, as it does for a road avoided on another phone. */
export function avoidRoadAhead(): void {
  const session = getSession();
  if (session === null || !canAvoidRoad(session.navigation)) {
    return;
  }
  const { tripId } = session;
  if (requireTrip(tripId).avoidedRoads.length >= MAX_AVOIDED_ROAD_COUNT) {
    showToast({ message: t('navigation.avoid.limit', { limit: MAX_AVOIDED_ROAD_COUNT }) });
    return;
  }
  const road = findRoadAhead(session.navigation);
  updateTrip(tripId, (trip) => ({ ...trip, avoidedRoads: [...trip.avoidedRoads, road] }));
  showToast({
    message: t('navigation.avoid.confirmation', { road: road.roadName ?? t('navigation.avoid.unnamedRoad') }),
    action: {
      label: t('common.undo'),
      onPress: () => removeAvoidedRoads(tripId, ({ lat, lon }) => lat === road.lat && lon === road.lon),
    },
  });
}

/** Stops avoiding the roads that the current route uses, which resumes its directions. */
export function allowRoadAhead(): void {
  const session = getSession();
  if (session !== null) {
    const { tripId, navigation } = session;
    removeAvoidedRoads(tripId, (road) => isRoadOnRoute(road, navigation.plan.route, getRouteMile(navigation)));
  }
}
