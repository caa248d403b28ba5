import { act, screen } from '@testing-library/react-native';
import type { StopList } from '../../../shared/api/types';
import { deleteTrip } from '../../../store/trips/tripStore';
import { buildHttpError } from '../../../testing/fakeApi';
import { emitServerEvent } from '../../../testing/fakeWebSocket';
import { restartApp } from '../../../testing/renderApp';
import { findButton, renderFuelStops, renderStops, TRIP_ID } from '../testing/renderStops';
import { buildPark, buildStation } from '../testing/stopBuilders';

function buildIncompleteHandlers(incompleteReason: StopList['incompleteReason']) {
  return { 'GET /places/along': () => ({ stops: [buildStation(40)], isComplete: false, incompleteReason }) };
}

test('a route with no overnight stops says so', async () => {
  await renderStops();

  expect(await screen.findByText('No overnight stops within 5 mi of this route')).toBeOnTheScreen();
});

test('a route with no stations says so, and is one fuel gap', async () => {
  await renderFuelStops({ rig: { rangeMi: 170 } });

  expect(await screen.findByText('No fuel within 1 mi of this route')).toBeOnTheScreen();
  expect(screen.getByText('No fuel for 300 mi')).toBeOnTheScreen();
});

test('a list whose access checks are running says so', async () => {
  await renderStops({ handlers: buildIncompleteHandlers('checking_access') });

  expect(await screen.findByText('Checking the roads to more stops…')).toBeOnTheScreen();
});

test('a server event adds new stops to the open list', async () => {
  const { api } = await renderStops({ overnight: [buildPark(40)] });
  await findButton('Park 40');
  api.setHandler('GET /places/along', () => ({ stops: [buildPark(40), buildPark(90)], isComplete: true }));

  act(() => emitServerEvent({ kind: 'stops_changed', routeId: 'route-1' }));

  expect(await findButton('Park 90')).toBeOnTheScreen();
});

test('when the place source fails, the list shows its stations and claims no fuel gap', async () => {
  await renderFuelStops({ rig: { rangeMi: 170 }, handlers: buildIncompleteHandlers('places_unavailable') });

  expect(await findButton('Station 40')).toBeOnTheScreen();
  expect(screen.getByText('Fuel not checked')).toBeOnTheScreen();
  expect(screen.queryByText(/No fuel for/)).toBeNull();
});

test('a list that failed to load can be requested again', async () => {
  const getList = jest.fn().mockRejectedValue(buildHttpError(500));
  const { user } = await renderStops({ handlers: { 'GET /places/along': getList } });
  await screen.findByText('We couldn’t load stops');
  getList.mockResolvedValue({ stops: [buildPark(40)], isComplete: true });

  await user.press(await findButton('Try again'));

  expect(await findButton('Park 40')).toBeOnTheScreen();
});

test('both lists read offline after a restart, without Add', async () => {
  await renderStops({ overnight: [buildPark(120)], fuel: [buildStation(40)] });
  await findButton('Park 120');

  const { user } = await restartApp({ isConnected: false, stack: [{ name: 'Stops', params: { tripId: TRIP_ID } }] });

  expect(await findButton('Add Park 120 to trip')).toBeDisabled();
  expect(screen.getByText('Offline — showing saved data')).toBeOnTheScreen();
  await user.press(screen.getByRole('tab', { name: /^Fuel/ }));
  expect(await findButton('Station 40')).toBeOnTheScreen();
});

test('a detour that has loaded once reads offline after a restart', async () => {
  await renderStops({ overnight: [buildPark(120)] });
  await screen.findByText(/0\.6 mi detour/);

  await restartApp({ isConnected: false, stack: [{ name: 'Stops', params: { tripId: TRIP_ID } }] });

  expect(await screen.findByText(/0\.6 mi detour/)).toBeOnTheScreen();
});

test('a trip that is deleted while its stops are open says so', async () => {
  await renderStops();

  act(() => deleteTrip(TRIP_ID));

  expect(await screen.findByText('This trip is gone')).toBeOnTheScreen();
});
