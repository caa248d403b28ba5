import { act, waitFor } from '@testing-library/react-native';
import { buildPlannedTrip, buildRoute } from '../../testing/builders';
import { renderApp } from '../../testing/renderApp';
import { deleteTrip, saveTrip } from '../trips/tripStore';
import { listStoredRouteIds } from './routeStore';

const ROUTE = buildRoute();
const TRIP = buildPlannedTrip(ROUTE);

function expectStoredRouteIds(expectedIds: string[]) {
  return waitFor(async () => expect(await listStoredRouteIds()).toEqual(expectedIds));
}

test('the route of a trip from another phone is downloaded', async () => {
  await renderApp({ handlers: { 'GET /routes/*': () => ROUTE } });

  act(() => saveTrip(TRIP));

  await expectStoredRouteIds([ROUTE.routeId]);
});

test('deleting a trip removes its route', async () => {
  await renderApp({ trips: [TRIP], routes: [ROUTE] });

  act(() => deleteTrip(TRIP.id));

  await expectStoredRouteIds([]);
});

test('a launch removes the routes that no trip uses', async () => {
  await renderApp({ trips: [TRIP], routes: [ROUTE, { ...ROUTE, routeId: 'unused-route' }] });

  await expectStoredRouteIds([ROUTE.routeId]);
});
