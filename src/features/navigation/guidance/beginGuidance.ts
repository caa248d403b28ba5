import { t } from '../../../i18n';
import { UserFacingError } from '../../../shared/api/ApiError';
import type { Trip } from '../../../shared/api/types';
import { activateTrip } from '../../../shared/trip/tripStatus';
import { getIsPro } from '../../../store/entitlement/entitlementStore';
import { useSavedGuidanceStore } from '../../../store/guidance/savedGuidance';
import { useSavedProgressStore } from '../../../store/guidance/savedProgress';
import { getRig } from '../../../store/rig/rigStore';
import { loadRoute } from '../../../store/routes/routeStore';
import { assertRigSelected } from '../../../store/sync/conflictStore';
import { planTrip } from '../../../store/trips/tripPlanning';
import { requireTrip, updateTrip } from '../../../store/trips/tripStore';
import { createNavigationState } from '../machine/reduceNavigation';
import {
  findReplanReason,
  listRemainingStops,
  restartIfFinished,
  selectStartPosition,
  type PlanPosition,
} from '../utils/tripPlan';
import { dispatchEvent, useGuidanceStore } from './guidanceStore';
import { usePositionStore } from './positionStore';

/** A leg that an app restart interrupted resumes even if the entitlement lapsed during it. */
function isProRequired(trip: Trip): boolean {
  const { nextStopId } = useSavedGuidanceStore.getState();
  const isLegInterrupted = trip.status === 'active' && listRemainingStops(trip).at(0)?.id === nextStopId;
  return !getIsPro() && !isLegInterrupted;
}

/** What the driver must still do before `beginGuidance`, on the phone and in the car alike. */
export function findStartRequirement(trip: Trip): 'pro' | 'disclaimer' | null {
  if (isProRequired(trip)) {
    return 'pro';
  }
  return trip.disclaimerAcceptedAt === null ? 'disclaimer' : null;
}

export function acceptDisclaimer(tripId: string): void {
  updateTrip(tripId, (trip) => ({ ...trip, disclaimerAcceptedAt: new Date().toISOString() }));
}

export async function loadStartPosition(tripId: string): Promise<PlanPosition> {
  const trip = requireTrip(tripId);
  if (trip.routeId === null) {
    throw new UserFacingError(t('navigation.preview.tripChanged'));
  }
  const tripRoute = await loadRoute(trip.routeId);
  const { replannedRoute } = useSavedGuidanceStore.getState();
  const { progress } = useSavedProgressStore.getState();
  return selectStartPosition({ trip, tripRoute, replannedRoute, progress, rig: getRig() });
}

function isPlanCurrent(tripId: string, position: PlanPosition): boolean {
  return findReplanReason(position, restartIfFinished(requireTrip(tripId)), getRig()) === null;
}

/** Go or Resume. A route that was checked for another rig, or that uses an avoided road, is planned again first. */
export async function beginGuidance(tripId: string, signal: AbortSignal): Promise<void> {
  let position = await loadStartPosition(tripId);
  if (!isPlanCurrent(tripId, position)) {
    await planTrip(tripId);
    position = await loadStartPosition(tripId);
    if (!isPlanCurrent(tripId, position)) {
      throw new UserFacingError(t('navigation.preview.tripChanged'));
    }
  }
  if (signal.aborted) {
    return;
  }
  assertRigSelected();
  const { plan, plannedRig, legIndex, routeMile } = position;
  useGuidanceStore.setState({ session: null });
  updateTrip(tripId, (trip) => activateTrip(restartIfFinished(trip)));
  const navigation = createNavigationState(plan, legIndex, routeMile);
  useGuidanceStore.setState({ session: { tripId, plannedRig, navigation, roadsideStops: null } });
  // The sensors are already running while a car is connected.
  const { fix } = usePositionStore.getState();
  if (fix !== null) {
    dispatchEvent({ type: 'fix', fix });
  }
}
