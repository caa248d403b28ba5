import { create } from 'zustand';
import type { Refusal } from './types';

export interface SyncStatus {
  /** The number of rigs and trips with a change that the server has not confirmed. */
  unsentCount: number;
  refusals: Refusal[];
  /** Why the last sync failed, in words for the driver. */
  errorMessage: string | null;
}

export const useSyncStatusStore = create<SyncStatus>(() => ({ unsentCount: 0, refusals: [], errorMessage: null }));
