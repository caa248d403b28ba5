import type { AxiosRequestConfig } from 'axios';
import type { components } from '../../shared/api/schema';
import type { RigProfile, Trip } from '../../shared/api/types';
import { buildUnknownVersion } from './Replica';
import type { RecordVersion, RemoteCollection } from './types';

type Schemas = components['schemas'];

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
      const { trips, tombstones, cursor } = await sendRequest<Schemas['TripList']>({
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
      const data: Schemas['TripWrite'] = { ...trip, baseRevision };
      return parseVersion(await sendRequest<Schemas['SyncedTrip']>({ method: 'PUT', url: '/trips', data }));
    },
  };
}

/** An account gains a rig from each guest who signs in. The collection holds only the one that `selectRig` returns. */
export function createRemoteRigs(
  sendRequest: RequestSender,
  selectRig: (rigs: Schemas['SyncedRig'][]) => Schemas['SyncedRig'] | undefined,
): RemoteCollection<RigProfile> {
  return {
    async listChanges() {
      const rig = selectRig((await sendRequest<Schemas['RigList']>({ url: '/rigs' })).rigs);
      return { versions: rig ? [parseVersion(rig)] : [], cursor: 0 };
    },

    async writeRecord({ id, revision: baseRevision }, rig) {
      // A rig that the phone has stopped using stays on the server.
      if (rig === null) {
        return buildUnknownVersion(id);
      }
      const data: Schemas['RigWrite'] = { ...rig, baseRevision };
      return parseVersion(await sendRequest<Schemas['SyncedRig']>({ method: 'PUT', url: '/rigs', data }));
    },
  };
}
