import type { Unsubscribe } from '../../../shared/services/device';
import { getRig, useRigStore } from '../../../store/rig/rigStore';
import { getTrip, useTripStore } from '../../../store/trips/tripStore';
import { isAtDestination } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import { findReplanReason, listRemainingStops } from '../utils/tripPlan';
import { dispatchEvent, getReplan, getSession, useGuidanceStore } from './guidanceStore';

/** Stops guidance if its trip is gone or finished, and re-plans if the route no longer suits the trip or the rig. */
export function reconcileWithTrip({ isRoadAllowedAgain = false } = {}): void {
  const session = getSession();
  if (session === null) {
    return;
  }
  const { tripId, plannedRig, navigation } = session;
  const trip = getTrip(tripId);
  const rig = getRig();
  const isFinished = trip !== undefined && (trip.status === 'completed' || listRemainingStops(trip).length === 0);
  if (trip === undefined || rig === null || (isFinished && !isAtDestination(navigation))) {
    useGuidanceStore.setState({ session: null });
    return;
  }
  if (navigation.phase === 'arrived') {
    return;
  }
  const fallbackReason = isRoadAllowedAgain || isRouteUnsafe(navigation) ? 'tripChanged' : null;
  const reason = findReplanReason({ ...navigation, plannedRig }, trip, rig) ?? fallbackReason;
  const currentReason = navigation.replan?.reason;
  const isCovered = reason === currentReason || (reason === 'tripChanged' && currentReason === 'offRoute');
  if (reason !== null && !isCovered) {
    dispatchEvent({ type: 'replanNeeded', reason });
  }
}

/** Follows edits from this phone, from another phone, and signing out. */
export function watchTrip(tripId: string): Unsubscribe {
  const unsubscribeTrips = useTripStore.subscribe((...states) => {
    const [roadCount, previousRoadCount] = states.map((state) => state.tripsById.get(tripId)?.avoidedRoads.length ?? 0);
    reconcileWithTrip({ isRoadAllowedAgain: roadCount < previousRoadCount });
  });
  const unsubscribeRig = useRigStore.subscribe(() => reconcileWithTrip());
  // A re-plan can end without covering an edit: the vehicle rejoined, or the edit came during the request.
  const unsubscribeGuidance = useGuidanceStore.subscribe(({ session }, previousState) => {
    if (
      getReplan(session) === null &&
      getReplan(previousState.session) !== null &&
      session?.navigation.phase === 'navigating'
    ) {
      reconcileWithTrip();
    }
  });
  return () => {
    unsubscribeGuidance();
    unsubscribeTrips();
    unsubscribeRig();
  };
}
