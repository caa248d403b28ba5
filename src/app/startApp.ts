import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { startSignInPrompt } from '../features/account/startSignInPrompt';
import { startCarDashboard } from '../features/car/startCarDashboard';
import { startGuidance } from '../features/navigation/startGuidance';
import { startConnectionMonitor } from '../shared/api/connectionMonitor';
import { httpClient } from '../shared/api/httpClient';
import { loadIconFont } from '../shared/components/Icon';
import type { Services } from '../shared/services';
import type { Unsubscribe } from '../shared/services/device';
import { startEntitlementChecks } from '../store/entitlement/startEntitlementChecks';
import { hydratePersistedStores } from '../store/persistedStore';
import { startRouteMaintenance } from '../store/routes/startRouteMaintenance';
import { startServerEvents } from '../store/serverEvents';
import { hydrateSession } from '../store/session/sessionStore';
import { startStopUpdates } from '../store/stops/startStopUpdates';
import { startRouteRecovery } from '../store/sync/startRouteRecovery';
import { startSync } from '../store/sync/startSync';
import { hydrateTrips } from '../store/trips/tripStore';

function startFocusUpdates(): Unsubscribe {
  const subscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
  return () => subscription.remove();
}

/**
 * Loads saved data and starts everything that runs outside React, since a car display can launch
 * the app without its phone screens. Resolves with a function that stops it all.
 */
export async function startApp(services: Services): Promise<Unsubscribe> {
  httpClient.defaults.baseURL = services.apiUrl;
  await Promise.all([hydratePersistedStores(), hydrateTrips(), loadIconFont()]);
  await hydrateSession(services.secureStorage);
  const stopFunctions = [
    startFocusUpdates(),
    startConnectionMonitor(services.connectivity),
    startEntitlementChecks(services.billing),
    startSync(),
    startRouteMaintenance(),
    startRouteRecovery(),
    startStopUpdates(),
    startServerEvents(services.apiUrl),
    startGuidance(services),
    startCarDashboard(services),
    startSignInPrompt(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
