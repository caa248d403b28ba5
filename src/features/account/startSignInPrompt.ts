import { navigationRef } from '../../shared/navigation/navigationRef';
import type { Unsubscribe } from '../../shared/services/device';
import { getIsGuidanceRunning, useGuidedTripStore } from '../../store/guidance/guidedTrip';
import { getIsSessionExpired, useSessionStore } from '../../store/session/sessionStore';
import { canInterruptScreen } from './utils/canInterruptScreen';

/** Opens Sign in once per expired session and launch, as soon as the driver is not driving. */
export function startSignInPrompt(): Unsubscribe {
  let hasPrompted = false;

  const updatePrompt = (): void => {
    if (!getIsSessionExpired()) {
      hasPrompted = false;
      return;
    }
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    if (!hasPrompted && !getIsGuidanceRunning() && route && canInterruptScreen(route.name)) {
      hasPrompted = true;
      navigationRef.navigate('SignIn');
    }
  };

  const unsubscribeFunctions = [
    useSessionStore.subscribe(updatePrompt),
    useGuidedTripStore.subscribe(updatePrompt),
    navigationRef.addListener('ready', updatePrompt),
    navigationRef.addListener('state', updatePrompt),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
