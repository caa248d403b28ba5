import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPlannedTrip, buildRoute } from '../../testing/builders';
import { buildHttpError, type Handlers } from '../../testing/fakeApi';
import { renderApp } from '../../testing/renderApp';
import { useGuidedTripStore } from '../guidance/guidedTrip';
import { loadStopList } from '../stops/stopLists';
import { requireTrip } from '../trips/tripStore';

const LOST_ROUTE = buildRoute();
const TRIP = buildPlannedTrip(LOST_ROUTE, { title: 'Canyon week' });
const RECOVERY_TEXT = 'We planned “Canyon week” again with the latest map';

const rejectRoute = () => Promise.reject(buildHttpError(404, { code: 'route_not_found' }));

afterEach(() => act(async () => useGuidedTripStore.setState({ tripId: null })));

function renderWithLostRoute(handlers: Handlers = {}) {
  return renderApp({
    trips: [TRIP],
    routes: [LOST_ROUTE],
    handlers: {
      'GET /places/along': ({ params }) =>
        params.routeId === LOST_ROUTE.routeId ? rejectRoute() : { stops: [], isComplete: true },
      ...handlers,
    },
  });
}

async function requestFuelStops() {
  await act(() => Promise.allSettled([loadStopList(requireTrip(TRIP.id).routeId!, 'fuel')]));
}

test('a trip whose route the server has lost is planned again, and the driver is told', async () => {
  await renderWithLostRoute();

  expect(await screen.findByText(RECOVERY_TEXT)).toBeOnTheScreen();
  expect(requireTrip(TRIP.id)).toMatchObject({ routeId: 'planned-route-1', waypoints: TRIP.waypoints });
});

test('a server that finds no route does not cause a planning loop', async () => {
  const { api } = await renderWithLostRoute({ 'GET /places/along': rejectRoute });
  await screen.findByText(RECOVERY_TEXT);

  await requestFuelStops();

  expect(api.getRequests('POST /route')).toHaveLength(1);
});

test('a failed recovery keeps the stored route, and the next request repeats it', async () => {
  const { api } = await renderWithLostRoute({ 'POST /route': () => Promise.reject(buildHttpError(503)) });
  await waitFor(() => expect(api.getRequests('POST /route')).not.toEqual([]));
  expect(requireTrip(TRIP.id)).toEqual(TRIP);
  api.setHandler('POST /route', () => ({ ...LOST_ROUTE, routeId: 'new-route' }));

  await requestFuelStops();

  await waitFor(() => expect(requireTrip(TRIP.id).routeId).toBe('new-route'));
});

test('no route is replaced during guidance', async () => {
  const { api } = await renderWithLostRoute({ 'GET /places/along': () => Promise.reject(buildHttpError(500)) });
  act(() => useGuidedTripStore.setState({ tripId: TRIP.id }));
  api.setHandler('GET /places/along', rejectRoute);

  await requestFuelStops();

  expect(api.getRequests('POST /route')).toEqual([]);
});
