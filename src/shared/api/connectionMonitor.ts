import { onlineManager } from '@tanstack/react-query';
import type { ConnectivityService, Unsubscribe } from '../services/device';
import { selectIsOffline, useConnectionStore } from './connection';
import { sendPublicRequest } from './httpClient';

const HEALTH_CHECK_INTERVAL_MS = 5000;

function checkUnreachableServer(): void {
  const { isDeviceConnected, isServerReachable } = useConnectionStore.getState();
  if (isDeviceConnected && !isServerReachable) {
    // sendPublicRequest records the outcome in the connection store.
    sendPublicRequest({ url: '/health' }).catch(() => undefined);
  }
}

/** Keeps the connection store and React Query's online state current. */
export function startConnectionMonitor(connectivity: ConnectivityService): Unsubscribe {
  const unsubscribeStore = useConnectionStore.subscribe((state) => onlineManager.setOnline(!selectIsOffline(state)));
  const unsubscribeDevice = connectivity.watchConnection((isDeviceConnected) => {
    useConnectionStore.setState({ isDeviceConnected });
    checkUnreachableServer();
  });
  const timer = setInterval(checkUnreachableServer, HEALTH_CHECK_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    unsubscribeDevice();
    unsubscribeStore();
  };
}
