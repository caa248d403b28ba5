import { act } from '@testing-library/react-native';
import { expireSession, renameTrip, renderSignedIn, runSync, TRIP } from '../../testing/accountSteps';
import { HOLBROOK, KINGMAN } from '../../testing/builders';
import { fakeAccountServer } from '../../testing/fakeAccountServer';
import { buildHttpError } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { useGuidedTripStore } from '../guidance/guidedTrip';
import { sendRequest } from './sendRequest';

const ROUTE_REQUEST = { method: 'POST', url: '/route', data: { waypoints: [KINGMAN, HOLBROOK] } };

afterEach(() => act(async () => useGuidedTripStore.setState({ tripId: null })));

async function expireDuringGuidance() {
  const app = await renderSignedIn();
  act(() => useGuidedTripStore.setState({ tripId: TRIP.id }));
  await expireSession();
  return app;
}

test('concurrent 401 responses renew a guest once', async () => {
  const { api } = await renderApp();

  await expireSession();

  expect(api.getRequests('POST /auth/guest')).toHaveLength(2);
});

test('a renewed guest uploads its trips again', async () => {
  await renderApp({ trips: [TRIP] });
  await runSync();

  await expireSession();
  await runSync();

  expect(await sendRequest({ url: '/trips' })).toMatchObject({ trips: [TRIP] });
});

test('a server that refuses every guest does not cause a renewal loop', async () => {
  const { api } = await renderApp({ handlers: { 'GET /trips': () => Promise.reject(buildHttpError(401)) } });
  await runSync();
  const guestCount = api.getRequests('POST /auth/guest').length;

  await runSync();

  expect(api.getRequests('POST /auth/guest')).toHaveLength(guestCount + 1);
});

test('a request with an expired session asks the driver to sign in', async () => {
  await renderSignedIn();
  await expireSession();

  await expect(sendRequest(ROUTE_REQUEST)).rejects.toThrow('Sign in again');
});

test('guidance still gets a route with an expired session', async () => {
  await expireDuringGuidance();

  expect(await sendRequest(ROUTE_REQUEST)).toMatchObject({ routeId: 'planned-route-1' });
});

test('the token that guidance uses is renewed after a 401', async () => {
  const { api } = await expireDuringGuidance();
  // This handler responds with 401 to an expired token.
  api.setHandler('POST /route', fakeAccountServer.handlers['GET /rigs']);
  await sendRequest(ROUTE_REQUEST);
  fakeAccountServer.expireSessions();

  await act(() => expect(sendRequest(ROUTE_REQUEST)).resolves.toBeDefined());
});

test('no trip is sent with the token that guidance uses', async () => {
  const { api } = await expireDuringGuidance();
  await sendRequest(ROUTE_REQUEST);

  await renameTrip('Edited while driving');
  await runSync();

  expect(api.getRequests('PUT /trips').map(({ body }) => body.title)).toEqual(['Canyon week']);
});
