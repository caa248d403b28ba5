import { screen } from '@testing-library/react-native';
import { requireTrip } from '../../../store/trips/tripStore';
import { findButton, listWaypointNames, renderFuelStops, renderStops, TRIP_ID } from '../testing/renderStops';
import { buildPark, buildStation } from '../testing/stopBuilders';

async function openFuelPlanner() {
  const app = await renderFuelStops({ fuel: [95, 110, 210].map((mile) => buildStation(mile)), rig: { rangeMi: 150 } });
  await app.user.press(await findButton('Plan my fuel'));
  await screen.findByRole('checkbox', { name: 'Station 110' });
  return app;
}

test('Plan my fuel adds every suggestion with one re-plan', async () => {
  const { user, api } = await openFuelPlanner();

  await user.press(await findButton('Add 2 stops'));
  await screen.findByText('2 stops added');

  expect(listWaypointNames()).toEqual(['Town 0', 'Station 110', 'Station 210', 'Town 300']);
  expect(api.getRequests('POST /route')).toHaveLength(1);
});

test('a deselected suggestion is not added', async () => {
  const { user } = await openFuelPlanner();

  await user.press(screen.getByRole('checkbox', { name: 'Station 110' }));
  await user.press(await findButton('Add 1 stop'));
  await screen.findByText('Station 210 added');

  expect(listWaypointNames()).toEqual(['Town 0', 'Station 210', 'Town 300']);
});

test('the choices in a plan survive a visit to Place Detail', async () => {
  const { user } = await openFuelPlanner();
  await user.press(screen.getByRole('checkbox', { name: 'Station 110' }));

  await user.press(screen.getAllByText('May be tight for 40 ft')[0]);
  await findButton('Add to trip');
  expect(screen.queryByRole('checkbox', { includeHiddenElements: true })).toBeNull();
  await user.press(await findButton('Back'));

  expect(await screen.findByRole('checkbox', { name: 'Station 110' })).not.toBeChecked();
});

test.each([
  ['an ordinary station', 55, {}, true],
  ['a truck stop', 55, { isTruckStop: true }, false],
  ['an ordinary station', 24, {}, false],
])('the size warning on %s for a %d ft rig is shown as expected', async (_, lengthFt, place, isExpected) => {
  const { user } = await renderFuelStops({ fuel: [buildStation(150, { place })], rig: { lengthFt, rangeMi: 250 } });

  await user.press(await findButton('Plan my fuel'));
  await screen.findByRole('checkbox', { name: 'Station 150' });

  expect(screen.queryByText(`May be tight for ${lengthFt} ft`) !== null).toBe(isExpected);
});

test('Plan my nights says when the trip takes one day', async () => {
  const { user } = await renderStops({ roadMiles: [0, 200] });

  await user.press(await findButton('Plan my nights'));

  expect(await screen.findByText('You can drive this in one day.')).toBeOnTheScreen();
});

test('Swap suggests the next best station', async () => {
  const { user } = await openFuelPlanner();

  await user.press(await findButton('Swap Station 110 for another stop'));

  expect(await screen.findByRole('checkbox', { name: 'Station 95' })).toBeChecked();
});

test('Swap keeps a station that has no alternative, and says so', async () => {
  const { user } = await openFuelPlanner();

  await user.press(await findButton('Swap Station 210 for another stop'));

  expect(await screen.findByText('No other')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Station 210' })).toBeChecked();
});

test('Plan my nights adds the stops for the chosen maximum, and saves that maximum', async () => {
  const { user } = await renderStops({ overnight: [buildPark(220), buildPark(245)] });
  await user.press(await findButton('Plan my nights'));

  await user.press(screen.getByRole('radio', { name: 'Miles' }));
  await user.press(await findButton('Drive less each day'));
  await screen.findByRole('checkbox', { name: 'Park 220' });
  await user.press(await findButton('Add 1 stop'));
  await screen.findByText('Day 1 ends near mile 220');

  expect(listWaypointNames()).toEqual(['Town 0', 'Park 220', 'Town 300']);
  expect(requireTrip(TRIP_ID).dailyDrivingMaximum).toEqual({ unit: 'miles', value: 225 });
});

test('Plan my nights says where a day has no stop', async () => {
  const { user } = await renderStops({ roadMiles: [0, 400] });

  await user.press(await findButton('Plan my nights'));

  expect(await screen.findByText('No suitable stop within this day')).toBeOnTheScreen();
  expect(screen.getByText(/^It runs 1 h 40 min over your limit/)).toBeOnTheScreen();
});
