import type { Entitlement } from '../../shared/services/billing';
import { createPersistedStore } from '../persistedStore';
import { buildSavedEntitlement, hasProAccess, type SavedEntitlement } from './proAccess';

// A subscription belongs to the device's app store account, so signing out keeps it.
const useEntitlementStore = createPersistedStore<{ saved: SavedEntitlement | null }>('device/entitlement', {
  saved: null,
});

export function useIsPro(): boolean {
  return useEntitlementStore(({ saved }) => hasProAccess(saved, Date.now()));
}

export function getIsPro(): boolean {
  return hasProAccess(useEntitlementStore.getState().saved, Date.now());
}

/** The last entitlement received, for display. `useIsPro` decides access. */
export function useEntitlement(): Entitlement | undefined {
  return useEntitlementStore(({ saved }) => saved?.entitlement);
}

export function getEntitlement(): Entitlement | undefined {
  return useEntitlementStore.getState().saved?.entitlement;
}

export function saveEntitlement(entitlement: Entitlement): void {
  useEntitlementStore.setState({ saved: buildSavedEntitlement(entitlement, Date.now()) });
}

/** Saves the device clock's value, which also makes `useIsPro` evaluate again. */
export function recordClock(): void {
  const { saved } = useEntitlementStore.getState();
  if (saved !== null && hasProAccess(saved, saved.maxClockMs)) {
    useEntitlementStore.setState({ saved: { ...saved, maxClockMs: Math.max(saved.maxClockMs, Date.now()) } });
  }
}
