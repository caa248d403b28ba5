import { acquireCredentials } from '../session/acquireCredentials';
import { sendRequest } from '../session/sendRequest';
import { localRigs, selectAccountRig } from './localRigs';
import { localTrips } from './localTrips';
import { createRemoteRigs, createRemoteTrips, type RequestSender } from './remoteCollections';
import { Replica } from './Replica';
import { syncReplica } from './syncReplica';
import { createSyncStorage, type OperationGuard } from './syncStorage';
import type { Refusal } from './types';

export interface AccountSync {
  syncRecords(): Promise<Refusal[]>;
  recordDeletions(): Promise<void>;
  resetCursor(): Promise<void>;
  listUnsentIds(): string[];
}

/** Connects the rig and trip stores to the server. Once `signal` aborts, work in progress changes nothing. */
export function createAccountSync(signal: AbortSignal): AccountSync {
  const assertRunning = (): void => {
    if (signal.aborted) {
      throw new Error('Sync was stopped');
    }
  };
  const runGuarded: OperationGuard = async (operation) => {
    assertRunning();
    return operation().finally(assertRunning);
  };
  const sendGuardedRequest: RequestSender = (config) => runGuarded(() => sendRequest(config));
  const rigs = new Replica(localRigs, createSyncStorage('rig', runGuarded));
  const trips = new Replica(localTrips, createSyncStorage('trip', runGuarded));
  const stateLoading = Promise.all([rigs.loadState(), trips.loadState()]);

  return {
    async syncRecords() {
      await stateLoading;
      const { accountId } = await runGuarded(acquireCredentials);
      const syncs = [
        syncReplica(trips, createRemoteTrips(sendGuardedRequest), accountId),
        syncReplica(rigs, createRemoteRigs(sendGuardedRequest, selectAccountRig), accountId),
      ];
      // Both must end before a failure is reported, so that the retry overlaps neither.
      await Promise.allSettled(syncs);
      return (await Promise.all(syncs)).flat();
    },

    async recordDeletions() {
      await stateLoading;
      await trips.recordDeletions();
    },

    async resetCursor() {
      await stateLoading;
      await trips.resetCursor();
    },

    listUnsentIds: () => [...rigs.listUnsentIds(), ...trips.listUnsentIds()],
  };
}
