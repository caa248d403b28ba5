import { StackActions } from '@react-navigation/native';
import { t } from '../../i18n';
import { navigationRef } from '../../shared/navigation/navigationRef';
import type { Services } from '../../shared/services';
import type { SpeechService, Unsubscribe } from '../../shared/services/device';
import { showToast } from '../../shared/toast';
import { useGuidedTripStore } from '../../store/guidance/guidedTrip';
import { useTripStore } from '../../store/trips/tripStore';
import { pauseTrip } from './guidance/guidanceActions';
import { getSession, useGuidanceStore } from './guidance/guidanceStore';
import { runEffects, speakIfEnabled } from './guidance/runEffects';
import { discardUnusedRoute, saveNextStopId, saveProgress } from './guidance/saveGuidance';
import { watchLocation } from './guidance/watchLocation';
import { watchRoadsideStops } from './guidance/watchRoadsideStops';
import { watchTrip } from './guidance/watchTrip';
import { isAtLongStop } from './machine/progress';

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

/** A driver whose screen is locked would otherwise wait for the next prompt. */
function stopWithNotice(speech: SpeechService): void {
  const message = t('navigation.tripUnavailable');
  pauseTrip();
  showToast({ message });
  speakIfEnabled(speech, message);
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
      tripId === null
        ? []
        : [
            runEffects(tripId, services.speech),
            watchTrip(tripId, () => stopWithNotice(services.speech)),
            watchRoadsideStops(),
          ];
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
    useGuidanceStore.subscribe(saveProgress),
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
