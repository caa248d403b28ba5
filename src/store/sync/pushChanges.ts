import { ApiError } from '../../shared/api/ApiError';
import { hasSameContent } from './hasSameContent';
import type { Replica } from './Replica';
import type { RemoteCollection } from './types';

/** These concern the session or the connection, so the next record would fail too. */
const REQUEST_FAILURE_STATUSES = [401, 408, 429, 502, 503, 504];

export interface WriteFailure {
  id: string;
  error: ApiError;
}

/** The write is stored before it is sent and repeated unchanged, so that the server recognizes a retry. */
async function pushRecord<Content extends object>(
  replica: Replica<Content>,
  remote: RemoteCollection<Content>,
  id: string,
): Promise<void> {
  const { base, pendingWrite } = replica.getEntry(id);
  const write = pendingWrite ?? { content: replica.getContent(id) };
  await replica.saveEntry(base, write);
  const version = await remote.writeRecord(base, write.content);
  // The server drops unknown fields. Keeping them would leave the record unsent forever.
  if (hasSameContent(replica.getContent(id), write.content) && !hasSameContent(version.content, write.content)) {
    replica.local.writeRecord(id, version.content);
  }
  await replica.saveEntry(version);
}

/** Sends one write per record. A failure that concerns one record does not stop the others. */
export async function pushChanges<Content extends object>(
  replica: Replica<Content>,
  remote: RemoteCollection<Content>,
  ids: string[],
): Promise<WriteFailure[]> {
  const failures: WriteFailure[] = [];
  for (const id of ids) {
    try {
      if (replica.hasUnsentChange(id)) {
        await pushRecord(replica, remote, id);
      }
    } catch (error) {
      if (!(error instanceof ApiError) || REQUEST_FAILURE_STATUSES.includes(error.status)) {
        throw error;
      }
      failures.push({ id, error });
      // After a 4xx nothing was written, so the write leaves the outbox.
      if (error.status < 500) {
        await replica.saveEntry(replica.getEntry(id).base);
      }
    }
  }
  return failures;
}
