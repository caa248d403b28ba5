import { hasSameContent } from './hasSameContent';
import { buildUnknownVersion, type Replica } from './Replica';
import type { RecordVersion, RemoteCollection } from './types';

/** Applies another phone's change. An edit wins over a deletion. Resolves with false if the change has to wait. */
async function applyRemoteChange<Content extends object>(
  replica: Replica<Content>,
  { id, revision, content: remoteContent }: RecordVersion<Content>,
): Promise<boolean> {
  const localContent = replica.getContent(id);
  const { base } = replica.getEntry(id);
  // A server that was restored from a backup can hold a version that lacks the base's edits.
  const isRolledBack = revision <= base.revision;
  const isConflict = isRolledBack || !hasSameContent(localContent, base.content);
  if ((isConflict || remoteContent === null) && replica.local.isInUse(id)) {
    return false;
  }
  if (isConflict) {
    replica.local.recordConflict(localContent, remoteContent);
    await replica.storage.flushRecords();
    if (replica.getContent(id) !== localContent) {
      return false;
    }
  }
  if (!isConflict || remoteContent !== null) {
    replica.local.writeRecord(id, remoteContent);
  }
  return true;
}

/** Makes `version` the record's base. Resolves with false if the version has to wait. */
async function mergeVersion<Content extends object>(
  replica: Replica<Content>,
  version: RecordVersion<Content>,
): Promise<boolean> {
  const { base, pendingWrite } = replica.getEntry(version.id);
  if (pendingWrite !== null) {
    return false;
  }
  const isKnownContent = [base.content, replica.getContent(version.id)].some((content) =>
    hasSameContent(content, version.content),
  );
  const isMerged = isKnownContent || (await applyRemoteChange(replica, version));
  if (isMerged) {
    await replica.saveEntry(version);
  }
  return isMerged;
}

/** Marks the records that a complete list lacks as unsent, as after a guest's renewal. */
async function resetUnlistedEntries<Content extends object>(
  replica: Replica<Content>,
  versions: RecordVersion<Content>[],
): Promise<void> {
  const listedIds = new Set(versions.map(({ id }) => id));
  for (const { base, pendingWrite } of replica.listEntries()) {
    if (!listedIds.has(base.id) && pendingWrite === null) {
      await replica.saveEntry(buildUnknownVersion(base.id));
    }
  }
}

/** Resolves with the IDs of the versions that have to wait. The next pull lists them again. */
export async function pullChanges<Content extends object>(
  replica: Replica<Content>,
  remote: RemoteCollection<Content>,
  accountId: string,
): Promise<string[]> {
  const previousCursor = replica.getCursor(accountId);
  const { versions, cursor } = await remote.listChanges(previousCursor);
  if (previousCursor === 0) {
    await resetUnlistedEntries(replica, versions);
  }
  const deferredIds: string[] = [];
  for (const version of versions) {
    if (!(await mergeVersion(replica, version))) {
      deferredIds.push(version.id);
    }
  }
  if (deferredIds.length === 0) {
    await replica.saveCursor(accountId, cursor);
  }
  return deferredIds;
}
