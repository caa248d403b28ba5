import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../shared/api/queryClient';
import {
  EMAIL,
  expireSession,
  listServerTitles,
  OTHER_EMAIL,
  readStorageEntries,
  renameTrip,
  renderSignedIn,
  runSync,
  setConnected,
  TRIP,
} from '../../testing/accountSteps';
import { buildPlannedTrip, buildRoute, KINGMAN } from '../../testing/builders';
import { fakeAccountServer, SIGN_IN_CODE } from '../../testing/fakeAccountServer';
import { FakeRecordTable } from '../../testing/fakeRecordTable';
import { secureStorageItems } from '../../testing/fakeServices';
import { renderApp, restartApp } from '../../testing/renderApp';
import { getRig } from '../rig/rigStore';
import { downloadRoute } from '../routes/routeStore';
import { requestSync } from '../sync/startSync';
import { addRecentPlace } from '../trips/recentPlaces';
import { useTripStore } from '../trips/tripStore';
import { deleteAccount, signIn, signOut } from './accountActions';
import { sendWithToken } from './sendRequest';
import { useSessionStore } from './sessionStore';

function getToken() {
  return useSessionStore.getState().credentials!.token;
}

function expectRevoked(token: string) {
  return waitFor(() => expect(sendWithToken({ url: '/trips' }, token)).rejects.toMatchObject({ status: 401 }));
}

async function signInAndSync(email: string) {
  await act(() => signIn({ email, code: SIGN_IN_CODE }));
  await runSync();
}

async function serializePhoneState() {
  const queries = queryClient.getQueriesData({});
  return JSON.stringify([
    await readStorageEntries(),
    [...secureStorageItems],
    [...useTripStore.getState().tripsById],
    getRig(),
    queries,
  ]);
}

test('the token is stored in secure storage only', async () => {
  await renderSignedIn();

  expect([...secureStorageItems.values()].join()).toContain(getToken());
  expect(JSON.stringify(await readStorageEntries())).not.toContain(getToken());
});

test('a token that an earlier installation left in the keychain is not used', async () => {
  await renderSignedIn();
  await AsyncStorage.clear();

  await restartApp();
  await runSync();

  expect(getRig()).toBeNull();
});

test('the trips of a guest whose session has expired still reach the account', async () => {
  await renderApp({ trips: [TRIP] });
  await runSync();
  fakeAccountServer.expireSessions();

  await signInAndSync(EMAIL);

  expect(listServerTitles()).toEqual(['Canyon week']);
});

test('an edit made while the session was expired is sent after signing in again', async () => {
  await renderSignedIn();
  await expireSession();
  await renameTrip('Edited');

  await signInAndSync(EMAIL);

  expect(listServerTitles()).toEqual(['Edited']);
});

test('signing in to a server restored from a backup sends the edits that it lost', async () => {
  await renderSignedIn({ trips: [TRIP, { ...TRIP, id: 'trip-2', title: 'Lake weekend' }] });
  await renameTrip('Edited');
  await runSync();
  const restoredTrips = new FakeRecordTable();
  restoredTrips.saveRow(TRIP.id, 1, TRIP);
  fakeAccountServer.getAccount(EMAIL).trips = restoredTrips;
  await expireSession();

  await signInAndSync(EMAIL);

  expect(listServerTitles()).toEqual(['Canyon week', 'Edited (copy)', 'Lake weekend']);
});

test('signing out revokes the token', async () => {
  await renderSignedIn();
  const token = getToken();

  await act(signOut);

  await expectRevoked(token);
});

test('an offline sign-out revokes the token after a restart with a connection', async () => {
  await setConnected(await renderSignedIn(), false);
  const token = getToken();
  await act(signOut);

  await restartApp();

  await expectRevoked(token);
});

test('signing in over a valid session revokes its token', async () => {
  await renderSignedIn();
  const token = getToken();

  await signInAndSync(OTHER_EMAIL);

  await expectRevoked(token);
});

test('signing out and in again restores the trips', async () => {
  await renderSignedIn();
  await act(signOut);

  await signInAndSync(EMAIL);

  expect([...useTripStore.getState().tripsById.values()]).toEqual([TRIP]);
});

test.each([
  ['signing out', () => act(signOut)],
  ['deleting the account', () => act(deleteAccount)],
  ['an expired session', expireSession],
])('after %s, the next account gets nothing of the previous one', async (_name, endSession) => {
  await renderSignedIn({ trips: [buildPlannedTrip(buildRoute(), { title: 'Canyon week' })], routes: [buildRoute()] });
  addRecentPlace({ name: 'Kingman, AZ', ...KINGMAN, placeId: null });
  const privateTexts = [EMAIL, getToken(), 'Big Blue', 'Canyon week', 'Kingman', 'route-1'];

  await endSession();
  await signInAndSync(OTHER_EMAIL);

  const phoneState = await serializePhoneState();
  expect(privateTexts.filter((text) => phoneState.includes(text))).toEqual([]);
  expect(listServerTitles(OTHER_EMAIL)).toEqual([]);
});

test('a response that arrives after signing out is not stored', async () => {
  let sendResponse: ((route: unknown) => void) | undefined;
  await renderSignedIn({ handlers: { 'GET /routes/*': () => new Promise((resolve) => (sendResponse = resolve)) } });
  const download = downloadRoute('route-1');
  await waitFor(() => expect(sendResponse).toBeDefined());
  await act(signOut);

  sendResponse!(buildRoute());

  await expect(download).rejects.toThrow('You’re signed out');
  expect(await serializePhoneState()).not.toContain('route-1');
});

test('the data that a failed erasure leaves does not reach the next account', async () => {
  await renderSignedIn();
  const removeKeys = jest.mocked(AsyncStorage.multiRemove);
  await removeKeys.withImplementation(
    () => Promise.reject(new Error('disk I/O error')),
    async () => await act(() => expect(signOut()).rejects.toThrow('disk I/O error')),
  );
  await restartApp();

  await signInAndSync(OTHER_EMAIL);

  expect(await serializePhoneState()).not.toContain('Canyon week');
});

test('a sync during the deletion of a guest does not upload the data again', async () => {
  const { api } = await renderApp({ trips: [TRIP] });
  await runSync();
  api.setHandler('DELETE /account', async (request) => {
    fakeAccountServer.handlers['DELETE /account'](request);
    void requestSync();
    await new Promise((resolve) => setTimeout(resolve));
  });

  await act(deleteAccount);

  expect(api.getRequests('PUT /*')).toHaveLength(2);
});
