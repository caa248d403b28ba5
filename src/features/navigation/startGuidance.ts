import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../shared/navigation/navigationRef';
import type { Services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';
import { useGuidedTripStore } from '../../store/guidance/guidedTrip';
import { useSavedGuidanceStore } from '../../store/guidance/savedGuidance';
import { getTrip, useTripStore } from '../../store/trips/tripStore';
import { getSession, useGuidanceStore } from './guidance/guidanceStore';
import { runEffects } from './guidance/runEffects';
import { watchLocation } from './guidance/watchLocation';
import { watchRoadsideStops } from './guidance/watchRoadsideStops';
import { watchTrip } from './guidance/watchTrip';
import { isAtDestination } from './machine/progress';
import type { NavigationState } from './machine/types';

/** The phone shows guidance whether it began there or in the car. */
function showNavigationScreen(): void {
  const session = getSession();
  if (session === null || !navigationRef.isReady()) {
    return;
  }
  const params = { tripId: session.tripId };
  if (navigationRef.getCurrentRoute()?.name === 'RoutePreview') {
    navigationRef.dispatch(StackActions.replace('Navigation', params));
  } else {
    navigationRef.navigate('Navigation', params);
  }
}

function saveNextStopId(): void {
  const navigation = getSession()?.navigation;
  const nextStopId = navigation?.phase === 'navigating' ? navigation.plan.stops[navigation.legIndex].id : null;
  if (nextStopId !== useSavedGuidanceStore.getState().nextStopId) {
    useSavedGuidanceStore.setState({ nextStopId });
  }
}

function discardUnusedRoute(): void {
  const { replannedRoute } = useSavedGuidanceStore.getState();
  if (replannedRoute !== null && getTrip(replannedRoute.tripId)?.status !== 'active') {
    useSavedGuidanceStore.setState({ replannedRoute: null });
  }
}

/** Such an arrival prompt can stay open all night, so the GPS is off during it. */
function isAtLongStop(state: NavigationState): boolean {
  return isAtDestination(state) || (state.phase === 'arrived' && state.plan.stops[state.legIndex].kind === 'overnight');
}

/** Connects each guidance session to the device and the stores, outside React. */
export function startGuidance(services: Services): Unsubscribe {
  let stopFunctions: Unsubscribe[] = [];
  let stopLocation: Unsubscribe | undefined;

  const updateSession = (): void => {
    const tripId = getSession()?.tripId ?? null;
    if (tripId === useGuidedTripStore.getState().tripId) {
      return;
    }
    stopFunctions.forEach((stop) => stop());
    stopFunctions =
      tripId === null ? [] : [runEffects(tripId, services.speech), watchTrip(tripId), watchRoadsideStops()];
    useGuidedTripStore.setState({ tripId });
    showNavigationScreen();
  };

  const updateLocation = (): void => {
    const navigation = getSession()?.navigation;
    if (navigation === undefined || isAtLongStop(navigation)) {
      stopLocation?.();
      stopLocation = undefined;
    } else {
      stopLocation ??= watchLocation(services);
    }
  };

  const unsubscribeFunctions = [
    useGuidanceStore.subscribe(updateSession),
    useGuidanceStore.subscribe(updateLocation),
    useGuidanceStore.subscribe(saveNextStopId),
    useTripStore.subscribe(discardUnusedRoute),
    navigationRef.addListener('ready', showNavigationScreen),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    useGuidanceStore.setState({ session: null });
    updateSession();
    updateLocation();
  };
}
