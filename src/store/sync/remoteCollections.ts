import type { AxiosRequestConfig } from 'axios';
import type {
  RigList,
  RigProfile,
  RigWrite,
  SyncedRig,
  SyncedTrip,
  Trip,
  TripList,
  TripWrite,
} from '../../shared/api/types';
import { buildUnknownVersion } from './Replica';
import type { RecordVersion, RemoteCollection } from './types';

export type RequestSender = <ResponseBody>(config: AxiosRequestConfig) => Promise<ResponseBody>;

function parseVersion<Body extends { id: string; revision: number }>(
  body: Body,
): RecordVersion<Omit<Body, 'revision'>> {
  const { revision, ...content } = body;
  return { id: body.id, revision, content };
}

export function createRemoteTrips(sendRequest: RequestSender): RemoteCollection<Trip> {
  return {
    async listChanges(since) {
      const { trips, tombstones, cursor } = await sendRequest<TripList>({
        url: '/trips',
        params: { since },
      });
      const deletions = tombstones.map((tombstone) => ({ ...tombstone, content: null }));
      return { versions: [...trips.map(parseVersion), ...deletions], cursor };
    },

    async writeRecord({ id, revision: baseRevision }, trip) {
      if (trip === null) {
        await sendRequest({ method: 'DELETE', url: `/trips/${encodeURIComponent(id)}`, params: { baseRevision } });
        return buildUnknownVersion(id);
      }
      const data: TripWrite = { ...trip, baseRevision };
      return parseVersion(await sendRequest<SyncedTrip>({ method: 'PUT', url: '/trips', data }));
    },
  };
}

/** An account gains a rig from each guest who signs in. The collection holds only the one that `selectRig` returns. */
export function createRemoteRigs(
  sendRequest: RequestSender,
  selectRig: (rigs: SyncedRig[]) => SyncedRig | undefined,
): RemoteCollection<RigProfile> {
  return {
    async listChanges() {
      const rig = selectRig((await sendRequest<RigList>({ url: '/rigs' })).rigs);
      return { versions: rig ? [parseVersion(rig)] : [], cursor: 0 };
    },

    async writeRecord({ id, revision: baseRevision }, rig) {
      // A rig that the phone has stopped using stays on the server.
      if (rig === null) {
        return buildUnknownVersion(id);
      }
      const data: RigWrite = { ...rig, baseRevision };
      return parseVersion(await sendRequest<SyncedRig>({ method: 'PUT', url: '/rigs', data }));
    },
  };
}
