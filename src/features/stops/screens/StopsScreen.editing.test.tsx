import { screen } from '@testing-library/react-native';
import { requireTrip } from '../../../store/trips/tripStore';
import { buildWaypoint } from '../../../testing/builders';
import { buildHttpError } from '../../../testing/fakeApi';
import { findButton, listWaypointNames, renderFuelStops, renderStops, TRIP_ID } from '../testing/renderStops';
import { buildDetour, buildPark, buildStation, getRoadPoint } from '../testing/stopBuilders';

test('acceptance check 6: adding an overnight stop inserts a waypoint in route order and re-plans', async () => {
  const { user, api } = await renderStops({ overnight: [buildPark(120)], roadMiles: [0, 100, 200, 300] });

  await user.press(await findButton('Add Park 120 to trip'));
  await findButton('Added. Remove Park 120 from trip');

  expect(listWaypointNames()).toEqual(['Town 0', 'Town 100', 'Park 120', 'Town 200', 'Town 300']);
  expect(api.getRequests('POST /route').map(({ body }) => body.waypoints[2].placeId)).toEqual(['park-120']);
  expect(requireTrip(TRIP_ID)).toMatchObject({ status: 'planned', routeId: 'planned-route-1' });
});

test('a stop that is added before its detour has loaded carries its side, exit and phone', async () => {
  const station = buildStation(120, { side: 'left', place: { phone: '+1 928-555-0142' } });
  let resolveDetours: (response: unknown) => void;
  const detourResponse = new Promise((resolve) => (resolveDetours = resolve));
  const { user } = await renderFuelStops({
    fuel: [station],
    handlers: { 'GET /places/detours': () => detourResponse },
  });

  await user.press(await findButton('Add Station 120 to trip'));
  resolveDetours!({ detours: [buildDetour(station, { exitNumber: '185' })] });
  await findButton('Added. Remove Station 120 from trip');

  expect(requireTrip(TRIP_ID).waypoints[1]).toMatchObject({
    side: 'left',
    exitNumber: '185',
    phone: '+1 928-555-0142',
  });
});

test('adding a stop keeps the tab and the filters', async () => {
  const { user } = await renderFuelStops({ fuel: [buildStation(40, { side: 'left' }), buildStation(120)] });
  await user.press(await findButton('Filters'));
  await user.press(screen.getByRole('switch', { name: 'Right side only' }));
  await user.press(await findButton('Show 1 stop'));

  await user.press(await findButton('Add Station 120 to trip'));
  await findButton('Added. Remove Station 120 from trip');

  expect(screen.getByRole('tab', { name: 'Fuel, 1 stop' })).toBeSelected();
  expect(await findButton('Filters, 1 on')).toBeOnTheScreen();
});

test('the rows stay while the list of the re-planned route loads', async () => {
  const { user, api } = await renderStops({ overnight: [buildPark(40), buildPark(120)] });
  await findButton('Park 40');
  api.setHandler('GET /places/along', () => new Promise(() => {}));

  await user.press(await findButton('Add Park 120 to trip'));
  await findButton('Added. Remove Park 120 from trip');

  expect(screen.getByText('Park 40')).toBeOnTheScreen();
});

test('Undo removes the added stop', async () => {
  const { user } = await renderStops({ overnight: [buildPark(120)] });
  await user.press(await findButton('Add Park 120 to trip'));

  await user.press(await findButton('Undo'));
  await screen.findByRole('button', { name: 'Add Park 120 to trip', busy: false });

  expect(listWaypointNames()).toEqual(['Town 0', 'Town 300']);
});

test('a stop in the trip is removed after confirmation', async () => {
  const { user } = await renderStops({ overnight: [buildPark(120)] });
  await user.press(await findButton('Add Park 120 to trip'));

  await user.press(await findButton('Added. Remove Park 120 from trip'));
  await user.press(await findButton('Remove'));
  await screen.findByText('Park 120 removed');

  expect(listWaypointNames()).toEqual(['Town 0', 'Town 300']);
});

test('a refused re-plan leaves the trip unchanged and says why', async () => {
  const handlers = {
    'POST /route': () => Promise.reject(buildHttpError(422, { message: 'The only way in has a low bridge.' })),
  };
  const { user } = await renderStops({ overnight: [buildPark(120)], handlers });

  await user.press(await findButton('Add Park 120 to trip'));

  expect(await screen.findByText('Your trip is unchanged. The only way in has a low bridge.')).toBeOnTheScreen();
  expect(listWaypointNames()).toEqual(['Town 0', 'Town 300']);
});

test('on an out-and-back trip, the return pass of a stop is added after the turnaround', async () => {
  const outboundPass = buildPark(40);
  const returnPass = { ...outboundPass, routeMile: 260 };
  const { user } = await renderStops({ overnight: [outboundPass, returnPass], roadMiles: [0, 150, 0] });
  await screen.findByText('Mile 260');

  await user.press(screen.getAllByRole('button', { name: 'Add Park 40 to trip' })[1]);
  await findButton('Added. Remove Park 40 from trip');

  expect(listWaypointNames()).toEqual(['Town 0', 'Town 150', 'Park 40', 'Town 0']);
  expect(screen.getAllByRole('button', { name: 'Add Park 40 to trip' })).toHaveLength(1);
});

test('on a loop, a stop near the end is added last although it is close to the origin', async () => {
  const waypoints = [
    buildWaypoint({ order: 0, kind: 'origin', name: 'Home', ...getRoadPoint(0) }),
    buildWaypoint({ order: 1, name: 'North', lat: 1, lon: 0 }),
    buildWaypoint({ order: 2, name: 'East', ...getRoadPoint(69) }),
    buildWaypoint({ order: 3, kind: 'destination', name: 'Home', ...getRoadPoint(0) }),
  ];
  const { user } = await renderStops({ overnight: [buildPark(3, { routeMile: 233 })], trip: { waypoints } });

  await user.press(await findButton('Add Park 3 to trip'));
  await screen.findByText('Park 3 added');

  expect(listWaypointNames()).toEqual(['Home', 'North', 'East', 'Park 3', 'Home']);
});

test('a truck stop that was added for fuel becomes the overnight without a second waypoint', async () => {
  const truckStop = buildStation(120, { place: { isTruckStop: true } });
  const { user } = await renderFuelStops({ overnight: [truckStop], fuel: [truckStop] });
  await user.press(await findButton('Add Station 120 to trip'));
  await findButton('Added. Remove Station 120 from trip');

  await user.press(screen.getByRole('tab', { name: /^Overnight/ }));
  await user.press(await findButton('Add Station 120 to trip'));
  await findButton('Added. Remove Station 120 from trip');

  expect(requireTrip(TRIP_ID).waypoints.map(({ kind }) => kind)).toEqual(['origin', 'overnight', 'destination']);
});
