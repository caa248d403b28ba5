import { pullChanges } from './pullChanges';
import { pushChanges, type WriteFailure } from './pushChanges';
import type { Replica } from './Replica';
import type { Refusal, RemoteCollection } from './types';

function isConflict({ error }: WriteFailure): boolean {
  return error.status === 409;
}

/** The outbox goes first, so that the pull does not take this phone's unconfirmed write for another phone's change. */
async function exchangeChanges<Content extends object>(
  replica: Replica<Content>,
  remote: RemoteCollection<Content>,
  accountId: string,
): Promise<WriteFailure[]> {
  const isPending = (id: string): boolean => replica.getEntry(id).pendingWrite !== null;
  const retryFailures = await pushChanges(replica, remote, replica.listUnsentIds().filter(isPending));
  const deferredIds = await pullChanges(replica, remote, accountId);
  const sendableIds = replica.listUnsentIds().filter((id) => !isPending(id) && !deferredIds.includes(id));
  return [...retryFailures.filter(({ id }) => isPending(id)), ...(await pushChanges(replica, remote, sendableIds))];
}

/** Runs one sync, as `docs/sync.md` describes. Rejects if it should be retried. Calls for one replica must not overlap. */
export async function syncReplica<Content extends object>(
  replica: Replica<Content>,
  remote: RemoteCollection<Content>,
  accountId: string,
): Promise<Refusal[]> {
  let failures = await exchangeChanges(replica, remote, accountId);
  if (failures.some(isConflict)) {
    // A complete list has the conflicting version even if the server was restored from a backup.
    await replica.resetCursor();
    failures = await exchangeChanges(replica, remote, accountId);
  }
  const retryableFailure = failures.find((failure) => isConflict(failure) || failure.error.status >= 500);
  if (retryableFailure) {
    throw retryableFailure.error;
  }
  return failures.map(({ id, error }) => ({ id, message: error.message }));
}
