import { t } from '../../i18n';
import { UserFacingError } from '../../shared/api/ApiError';
import { flushWrites, readRecord, readRecords, removeRecords, writeRecord, type StorageKey } from '../storage';
import type { Checkpoint, SyncEntry, SyncStorage } from './types';

/** Runs `operation`, but rejects before and after it once the sync has been stopped. */
export type OperationGuard = <Result>(operation: () => Promise<Result>) => Promise<Result>;

async function requireSuccess(write: Promise<boolean>): Promise<void> {
  if (!(await write)) {
    throw new UserFacingError(t('common.saveFailed'));
  }
}

export function createSyncStorage<Content>(kind: 'rig' | 'trip', runGuarded: OperationGuard): SyncStorage<Content> {
  const entryPrefix: StorageKey = `account/sync/${kind}/entry/`;
  const checkpointKey: StorageKey = `account/sync/${kind}/checkpoint`;
  return {
    readState: () =>
      runGuarded(async () => ({
        entries: await readRecords<SyncEntry<Content>>(entryPrefix),
        checkpoint: await readRecord<Checkpoint>(checkpointKey),
      })),
    writeEntry: (id, entry) => {
      const key: StorageKey = `${entryPrefix}${id}`;
      return runGuarded(() => (entry === null ? removeRecords([key]) : requireSuccess(writeRecord(key, entry))));
    },
    writeCheckpoint: (checkpoint) => runGuarded(() => requireSuccess(writeRecord(checkpointKey, checkpoint))),
    flushRecords: () => runGuarded(() => requireSuccess(flushWrites())),
  };
}
