import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getIsPro } from '../store/entitlement/entitlementStore';
import { useSavedGuidanceStore } from '../store/guidance/savedGuidance';
import { useSavedProgressStore } from '../store/guidance/savedProgress';
import { runSync } from '../testing/accountSteps';
import { secureStorageItems } from '../testing/fakeServices';
import { renderApp } from '../testing/renderApp';
// Installed phones hold this format, so a later format gets a migration and a fixture of its own.
import fixture from './storageFixture.v1.json';

const SOURCE_DIRECTORY = path.join(__dirname, '..');
const KEY_PREFIX_PATTERN = /(?<=['`])(account|device)\/[\w/-]+/g;
const TRIP_PARAMS = { tripId: 'trip-1' };

type LaunchOptions = NonNullable<Parameters<typeof renderApp>[0]>;

beforeEach(() => jest.useFakeTimers({ now: Date.parse(fixture.savedAt), advanceTimers: true }));
afterAll(() => jest.useRealTimers());

async function openFixture(options: LaunchOptions = {}) {
  await AsyncStorage.multiSet(Object.entries(fixture.asyncStorage).map(([key, value]) => [key, JSON.stringify(value)]));
  Object.entries(fixture.secureStorage).forEach(([key, value]) => secureStorageItems.set(key, value));
  const rejectCall = () => Promise.reject(new Error('The app store is unreachable'));
  const billing = { getPlans: rejectCall, purchase: rejectCall, restore: rejectCall, entitlement: rejectCall };
  return renderApp({ rig: null, isConnected: false, services: { billing }, ...options });
}

test('the fixture has a value for every storage key in the source', () => {
  const keyPrefixes = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(KEY_PREFIX_PATTERN) ?? []);
  const fixtureKeys = Object.keys(fixture.asyncStorage);

  expect(keyPrefixes).toContain('account/trip/');
  expect(keyPrefixes.filter((prefix) => !fixtureKeys.some((key) => key.startsWith(prefix)))).toEqual([]);
});

test.each<[string, LaunchOptions['stack'], RegExp]>([
  ['rig', [], /Big Blue/],
  ['trip', [], /Canyon week/],
  ['conflict notice', [], /Canyon \(copy\)/],
  ['route', [{ name: 'Directions', params: TRIP_PARAMS }], /Drive east on I-40/],
  ['overnight list', [{ name: 'Stops', params: { ...TRIP_PARAMS, category: 'overnight' } }], /Pine RV/],
  ['weather', [{ name: 'Stops', params: { ...TRIP_PARAMS, category: 'overnight' } }], /64°/],
  ['fuel list', [{ name: 'Stops', params: { ...TRIP_PARAMS, category: 'fuel' } }], /Mesa Fuel/],
  ['detour', [{ name: 'Stops', params: { ...TRIP_PARAMS, category: 'fuel' } }], /1\.7\smi/],
  ['recent place', [{ name: 'PlaceSearch', params: { ...TRIP_PARAMS, target: { action: 'addStop' } } }], /Flagstaff/],
  ['Explore search', [{ name: 'Explore' }], /Pine RV/],
  ['account', [{ name: 'Settings' }], /driver@example.com/],
  ['map preference', [{ name: 'Settings' }], /Match phone/],
])('the stored %s is shown offline', async (_name, stack, expectedText) => {
  await openFixture({ stack });

  // The conflict notice hides the screen under it from accessibility queries.
  expect(await screen.findAllByText(expectedText, { includeHiddenElements: true })).not.toHaveLength(0);
});

test('the stored entitlement grants Pro', async () => {
  await openFixture();

  expect(getIsPro()).toBe(true);
});

test('the stored guidance state is loaded', async () => {
  await openFixture();

  expect(useSavedGuidanceStore.getState()).toMatchObject({
    nextStopId: 'destination',
    replannedRoute: { route: { routeId: 'route-2' } },
  });
});

test('the stored progress is loaded', async () => {
  await openFixture();

  expect(useSavedProgressStore.getState().progress).toMatchObject({ routeId: 'route-2', routeMile: 12.5 });
});

test('the stored outbox and deletion are sent with the stored token and cursor', async () => {
  const { token } = JSON.parse(fixture.secureStorage.credentials);
  const { api } = await openFixture({
    isConnected: true,
    handlers: {
      'GET /rigs': () => ({ rigs: [{ ...fixture.asyncStorage['account/rig'].state.rig, revision: 1 }], cursor: 1 }),
      'GET /trips': ({ params }) => ({ trips: [], tombstones: [], cursor: params.since }),
      'PUT /trips': ({ body: { baseRevision, ...trip } }) => ({ ...trip, revision: baseRevision + 1 }),
      'DELETE /trips/*': () => undefined,
    },
  });

  await runSync();

  expect(api.getRequests('GET /trips')[0].params).toEqual({ since: 2 });
  expect(api.getRequests('PUT /*')).toMatchObject([{ token, body: { title: 'Canyon week', baseRevision: 1 } }]);
  expect(api.getRequests('DELETE /trips/trip-2')).toMatchObject([{ token, params: { baseRevision: 1 } }]);
});

test('the stored revocation is sent', async () => {
  const { api } = await openFixture({ isConnected: true });

  expect(api.getRequests('POST /auth/sign-out')[0].token).toBe('token-signed-out');
});
