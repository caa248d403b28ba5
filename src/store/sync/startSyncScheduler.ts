import { focusManager } from '@tanstack/react-query';
import { t } from '../../i18n';
import { describeError } from '../../shared/api/ApiError';
import { getIsOffline, selectIsOffline, useConnectionStore } from '../../shared/api/connection';
import { showToast } from '../../shared/toast';
import { getIsGuidanceRunning, useGuidedTripStore } from '../guidance/guidedTrip';
import { useRigStore } from '../rig/rigStore';
import { subscribeToServerEvents } from '../serverEvents';
import { sendRevocations } from '../session/revocations';
import { getIsSessionExpired, useAccountStore, useSessionStore } from '../session/sessionStore';
import { useTripStore } from '../trips/tripStore';
import { createAccountSync } from './createAccountSync';
import { useSyncStatusStore, type SyncStatus } from './syncStatus';
import type { Refusal } from './types';

/** Edits within this time become one write. */
const EDIT_DEBOUNCE_MS = 500;
const RETRY_INTERVAL_MS = 30_000;
/** A WebSocket can lose its connection without closing, as on a change of network. */
const POLL_INTERVAL_MS = 5 * 60_000;

export interface SyncScheduler {
  /** Resolves after a sync that began after the call. The outcome is in `useSyncStatusStore`. */
  requestSync(): Promise<void>;
  stop(): void;
}

function hasSyncFailed(): boolean {
  return useSyncStatusStore.getState().errorMessage !== null;
}

function announceNewRefusals(refusals: Refusal[]): void {
  const knownIds = useSyncStatusStore.getState().refusals.map(({ id }) => id);
  const isSignedIn = useAccountStore.getState().email !== null;
  if (isSignedIn && !getIsGuidanceRunning() && refusals.some(({ id }) => !knownIds.includes(id))) {
    showToast({ message: t('account.sync.refusedToast') });
  }
}

/** Decides when one account's data syncs, and publishes the status. */
export function startSyncScheduler(): SyncScheduler {
  const abortController = new AbortController();
  const accountSync = createAccountSync(abortController.signal);
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function publishStatus(changes: Partial<SyncStatus> = {}): void {
    if (!abortController.signal.aborted) {
      const unsentIds = accountSync.listUnsentIds();
      const status = { ...useSyncStatusStore.getState(), ...changes };
      const refusals = status.refusals.filter(({ id }) => unsentIds.includes(id));
      useSyncStatusStore.setState({ ...status, refusals, unsentCount: unsentIds.length });
    }
  }

  function publishError(error: unknown): void {
    publishStatus({ errorMessage: describeError(error) });
  }

  async function runSync(): Promise<void> {
    isSyncQueued = false;
    if (getIsSessionExpired()) {
      // Sessions are revoked after the server is restored from a backup, which invalidates the cursor.
      await accountSync.resetCursor();
    } else if (!getIsOffline()) {
      void sendRevocations();
      const refusals = await accountSync.syncRecords();
      announceNewRefusals(refusals);
      publishStatus({ refusals, errorMessage: null });
    }
  }

  function requestSync(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(runSync).catch(publishError);
    }
    return lastSync;
  }

  function requestSyncIf(isNeeded: boolean): void {
    if (isNeeded) {
      void requestSync();
    }
  }

  function recordLocalChanges(): void {
    accountSync.recordDeletions().then(() => publishStatus(), publishError);
  }

  function handleLocalChange(): void {
    recordLocalChanges();
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => requestSyncIf(accountSync.listUnsentIds().length > 0), EDIT_DEBOUNCE_MS);
  }

  /** After a failed sync a renewed guest waits for the retry timer, since a repeated 401 would otherwise loop. */
  function handleNewSession({ email }: { email: string | null }): void {
    requestSyncIf(email !== null || !hasSyncFailed());
  }

  const unsubscribeFunctions = [
    useRigStore.subscribe(handleLocalChange),
    useTripStore.subscribe(handleLocalChange),
    useAccountStore.subscribe(handleNewSession),
    useSessionStore.subscribe(() => requestSyncIf(getIsSessionExpired())),
    useConnectionStore.subscribe((state, previousState) =>
      requestSyncIf(selectIsOffline(previousState) && !selectIsOffline(state)),
    ),
    useGuidedTripStore.subscribe(({ tripId }) => requestSyncIf(tripId === null)),
    subscribeToServerEvents(({ kind }) => requestSyncIf(kind !== 'stops_changed')),
    // Also on entering the background, where the debounce timer may never fire.
    focusManager.subscribe(() => void requestSync()),
  ];
  const retryTimer = setInterval(() => requestSyncIf(hasSyncFailed()), RETRY_INTERVAL_MS);
  const pollTimer = setInterval(() => void requestSync(), POLL_INTERVAL_MS);

  recordLocalChanges();
  void requestSync();
  return {
    requestSync,
    stop() {
      abortController.abort();
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
      clearInterval(pollTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      useSyncStatusStore.setState(useSyncStatusStore.getInitialState());
    },
  };
}
