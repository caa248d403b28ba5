import type { Trip } from '../../../shared/api/types';
import type { Unsubscribe } from '../../../shared/services/device';
import { getRig, useRigStore } from '../../../store/rig/rigStore';
import { getTrip, useTripStore } from '../../../store/trips/tripStore';
import { isAtDestination, isSkippedStopAhead } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import type { NavigatingState, ReplanReason } from '../machine/types';
import { findReplanReason, isTripFinished } from '../utils/tripPlan';
import { dispatchEvent, getSession, useGuidanceStore } from './guidanceStore';

function updateReplan(state: NavigatingState, reason: ReplanReason | null): void {
  const currentReason = state.replan?.reason;
  const isCovered = reason === currentReason || (reason === 'tripChanged' && currentReason === 'offRoute');
  if (reason !== null && !isCovered) {
    dispatchEvent({ type: 'replanNeeded', reason });
  } else if (reason === null && isRouteUnsafe(state)) {
    dispatchEvent({ type: 'replanCancelled' });
  }
}

function countAvoidedRoads(trip: Trip | undefined): number {
  return trip?.avoidedRoads.length ?? 0;
}

/**
 * Checks the route against the trip and the rig after each change to either or to guidance, and re-plans if it no
 * longer suits them. Calls `onTripUnavailable` when the trip is deleted or completed by anything but guidance.
 */
export function watchTrip(tripId: string, onTripUnavailable: () => void): Unsubscribe {
  const checkRoute = ({ isRoadAllowedAgain = false } = {}): void => {
    const session = getSession();
    if (session === null) {
      return;
    }
    const { plannedRig, navigation: state } = session;
    const trip = getTrip(tripId);
    const rig = getRig();
    if (trip === undefined || rig === null || (isTripFinished(trip) && !isAtDestination(state))) {
      onTripUnavailable();
    } else if (state.phase === 'navigating') {
      const hasNeedlessDetour = isSkippedStopAhead(state) || (isRoadAllowedAgain && !isRouteUnsafe(state));
      const fallbackReason = hasNeedlessDetour ? 'tripChanged' : null;
      updateReplan(state, findReplanReason({ ...state, plannedRig }, trip, rig) ?? fallbackReason);
    }
  };

  const unsubscribeFunctions = [
    useTripStore.subscribe(({ tripsById }, previousState) => {
      const previousRoadCount = countAvoidedRoads(previousState.tripsById.get(tripId));
      checkRoute({ isRoadAllowedAgain: countAvoidedRoads(tripsById.get(tripId)) < previousRoadCount });
    }),
    useRigStore.subscribe(() => checkRoute()),
    useGuidanceStore.subscribe(() => checkRoute()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
