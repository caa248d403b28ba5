import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  listServerTitles,
  renameTrip,
  renderSignedIn,
  runSync,
  setConnected,
  TRIP,
  writeFromOtherPhone,
} from '../../testing/accountSteps';
import { buildTrip } from '../../testing/builders';
import { fakeAccountServer } from '../../testing/fakeAccountServer';
import { buildHttpError, buildNetworkError, type FakeApi } from '../../testing/fakeApi';
import { emitServerEvent } from '../../testing/fakeWebSocket';
import { restartApp, type RenderedApp } from '../../testing/renderApp';
import { deleteTrip, getTrip, saveTrip } from '../trips/tripStore';

const putTrip = fakeAccountServer.handlers['PUT /trips'];
const SECOND_TRIP = buildTrip({ id: 'trip-2', title: 'Lake weekend' });

afterEach(() => jest.useRealTimers());

function rejectTitle(api: FakeApi, title: string, status: number) {
  api.setHandler('PUT /trips', (request) => {
    if (request.body.title === title) {
      throw buildHttpError(status, { message: 'A trip can be up to 6,000 mi.' });
    }
    return putTrip(request);
  });
}

test('an edit is sent without any other trigger', async () => {
  await renderSignedIn();

  await renameTrip('Edited');

  await waitFor(() => expect(listServerTitles()).toEqual(['Edited']));
});

test.each<[string, (app: RenderedApp) => unknown]>([
  ['a WebSocket event', () => act(async () => emitServerEvent({ kind: 'account_changed' }))],
  ['a WebSocket reconnection', () => act(async () => emitServerEvent({ kind: 'resync' }))],
  ['a return to the foreground', () => act(async () => focusManager.onFocus())],
  ['a regained connection', (app) => setConnected(app, false).then(() => setConnected(app, true))],
])('%s pulls the changes of another phone', async (_name, trigger) => {
  const app = await renderSignedIn();
  writeFromOtherPhone('trips', SECOND_TRIP.id, SECOND_TRIP);

  await trigger(app);

  expect(await screen.findByText('Lake weekend')).toBeOnTheScreen();
});

test('a change that the WebSocket does not report is pulled within 5 minutes', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderSignedIn();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  writeFromOtherPhone('trips', SECOND_TRIP.id, SECOND_TRIP);

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(getTrip(SECOND_TRIP.id)).toEqual(SECOND_TRIP);
});

test('a trip deleted on another phone is removed', async () => {
  await renderSignedIn();
  writeFromOtherPhone('trips', TRIP.id, null);

  await runSync();

  expect(screen.getByText('Plan your first trip')).toBeOnTheScreen();
});

test('an offline edit and deletion are sent after a restart', async () => {
  await setConnected(await renderSignedIn({ trips: [TRIP, SECOND_TRIP] }), false);
  await renameTrip('Edited offline');
  await act(async () => deleteTrip(SECOND_TRIP.id));

  await restartApp();
  await runSync();

  expect(listServerTitles()).toEqual(['Edited offline']);
});

test('a lost response, a further edit and a restart make no copy', async () => {
  const { api } = await renderSignedIn();
  api.setHandler('PUT /trips', (request) => {
    putTrip(request);
    throw buildNetworkError();
  });
  await renameTrip('First edit');
  await runSync();
  await renameTrip('Second edit');

  await restartApp();
  await runSync();

  expect(listServerTitles()).toEqual(['Second edit']);
});

test('a launch without changes sends no write', async () => {
  await renderSignedIn();

  const { api } = await restartApp();
  await runSync();

  expect(api.getRequests('PUT /*')).toEqual([]);
});

test('a blank trip is not sent', async () => {
  await renderSignedIn();

  await act(async () => saveTrip(buildTrip({ id: 'blank', waypoints: [] })));
  await runSync();

  expect(listServerTitles()).toEqual(['Canyon week']);
});

test('a trip that storage lost is restored instead of deleted', async () => {
  await renderSignedIn();
  await AsyncStorage.removeItem(`account/trip/${TRIP.id}`);

  await restartApp();
  await runSync();

  expect(getTrip(TRIP.id)).toEqual(TRIP);
});

test.each([422, 500])('a write that fails with status %i does not block the next one', async (status) => {
  const { api } = await renderSignedIn({ trips: [TRIP, SECOND_TRIP] });
  rejectTitle(api, 'Rejected', status);
  await renameTrip('Rejected');
  await renameTrip('Accepted', SECOND_TRIP.id);

  await runSync();

  expect(listServerTitles()).toEqual(['Accepted', 'Canyon week']);
});

test('Settings names a refused trip and the cause', async () => {
  const { api } = await renderSignedIn({ stack: [{ name: 'Settings' }] });
  rejectTitle(api, 'Rejected', 422);
  await renameTrip('Rejected');

  await runSync();

  const name = /“Rejected” is only on this phone. A trip can be up to 6,000 mi./;
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a refused edit is kept until the server accepts it', async () => {
  const { api } = await renderSignedIn();
  rejectTitle(api, 'Rejected', 422);
  await renameTrip('Rejected');
  await runSync();

  await restartApp();
  await runSync();

  expect(listServerTitles()).toEqual(['Rejected']);
});
