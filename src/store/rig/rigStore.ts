import type { RigProfile, UnitSystem } from '../../shared/api/types';
import { createPersistedStore } from '../persistedStore';

export const useRigStore = createPersistedStore<{ rig: RigProfile | null }>('account/rig', { rig: null });

/** Null until onboarding is complete. */
export function useRig(): RigProfile | null {
  return useRigStore((state) => state.rig);
}

export function getRig(): RigProfile | null {
  return useRigStore.getState().rig;
}

export function requireRig(): RigProfile {
  const rig = getRig();
  if (rig === null) {
    throw new Error('Expected a saved rig, found null');
  }
  return rig;
}

export function useUnits(): UnitSystem {
  return useRigStore((state) => state.rig?.units ?? 'imperial');
}

export function saveRig(rig: RigProfile): void {
  useRigStore.setState({ rig });
}
