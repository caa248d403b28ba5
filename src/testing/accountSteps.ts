import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import type { RigProfile, Trip } from '../shared/api/types';
import { signIn } from '../store/session/accountActions';
import { requestSync } from '../store/sync/startSync';
import { updateTrip } from '../store/trips/tripStore';
import { buildTrip } from './builders';
import { fakeAccountServer, SIGN_IN_CODE } from './fakeAccountServer';
import { renderApp, type RenderedApp } from './renderApp';

export const EMAIL = 'driver@example.com';
export const OTHER_EMAIL = 'other@example.com';
export const TRIP = buildTrip({ title: 'Canyon week' });

export async function runSync() {
  await act(requestSync);
}

/** Launches the app signed in as `EMAIL`, with `TRIP` and the rig synced. */
export async function renderSignedIn(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ trips: [TRIP], ...options });
  await act(() => signIn({ email: EMAIL, code: SIGN_IN_CODE }));
  await runSync();
  return app;
}

export async function setConnected({ api, device }: RenderedApp, isConnected: boolean) {
  api.setReachable(isConnected);
  await act(async () => device.emitConnection(isConnected));
}

export async function renameTrip(title: string, tripId = TRIP.id) {
  await act(async () => updateTrip(tripId, (trip) => ({ ...trip, title })));
}

export async function expireSession() {
  fakeAccountServer.expireSessions();
  await runSync();
}

/** Null `content` deletes the record. */
export function writeFromOtherPhone(kind: 'rigs' | 'trips', id: string, content: RigProfile | Trip | null) {
  const table = fakeAccountServer.getAccount(EMAIL)[kind];
  table.saveRow(id, (table.listRows().find((row) => row.id === id)?.revision ?? 0) + 1, content);
}

export function listServerTitles(email = EMAIL): string[] {
  const { records } = fakeAccountServer.getAccount(email).trips.listChanges();
  return records.map(({ title }) => title).sort();
}

export async function readStorageEntries() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}
