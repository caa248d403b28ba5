import type { Unsubscribe } from '../../shared/services/device';
import { useSessionStore } from '../session/sessionStore';
import { startSyncScheduler, type SyncScheduler } from './startSyncScheduler';

let scheduler: SyncScheduler;

/** Keeps the rig and trips in sync. Stops while an account's data is erased, so that the erasure is not sent as deletions. */
export function startSync(): Unsubscribe {
  scheduler = startSyncScheduler();
  const unsubscribe = useSessionStore.subscribe(({ isErasing }, { isErasing: wasErasing }) => {
    if (isErasing && !wasErasing) {
      scheduler.stop();
    } else if (wasErasing && !isErasing) {
      scheduler = startSyncScheduler();
    }
  });
  return () => {
    unsubscribe();
    scheduler.stop();
  };
}

/** Requires `startSync`. Never rejects: the outcome is in `useSyncStatusStore`. */
export function requestSync(): Promise<void> {
  return scheduler.requestSync();
}
