import { create } from 'zustand';

interface ConnectionState {
  isDeviceConnected: boolean;
  /** False from a request that got no response until the next one that does. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isDeviceConnected: true, isServerReachable: true }));

export function selectIsOffline(state: ConnectionState): boolean {
  return !state.isDeviceConnected || !state.isServerReachable;
}

export function getIsOffline(): boolean {
  return selectIsOffline(useConnectionStore.getState());
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}
