import { screen } from '@testing-library/react-native';
import { buildHttpError } from '../../../testing/fakeApi';
import { buildWeather } from '../../places/testing/weatherBuilders';
import { findButton, renderFuelStops, renderStops } from '../testing/renderStops';
import { buildDetour, buildPark, buildStation } from '../testing/stopBuilders';

const SHORT_CAMPGROUND = buildPark(80, {
  place: { name: 'Aspen Hollow', kind: 'campground', maxLengthFt: 35 },
  fits: false,
  blockReason: 'Too long',
  block: { cause: 'place_restriction', restriction: { kind: 'length', value: 35, roadName: null, lat: 0, lon: 0 } },
});

function failRequest() {
  throw buildHttpError(502);
}

test('acceptance check 4: a campground with a 35 ft maximum is hidden from a 40 ft rig', async () => {
  await renderStops({ overnight: [SHORT_CAMPGROUND, buildPark(120)] });

  expect(await findButton('Park 120')).toBeOnTheScreen();
  expect(screen.queryByText('Aspen Hollow')).toBeNull();
  expect(screen.queryByLabelText('Map pin: Aspen Hollow')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Overnight, 1 stop' })).toBeOnTheScreen();
});

test('acceptance check 4: Place Detail of that campground shows the blocked reason', async () => {
  const { user } = await renderStops({ overnight: [SHORT_CAMPGROUND] });

  await user.press(await findButton('1 stop doesn’t fit your rig'));
  await user.press(await findButton('Aspen Hollow'));

  expect(await screen.findByText('Doesn’t fit your rig')).toBeOnTheScreen();
  expect(screen.getByText('35 ft limit, your rig is 40 ft')).toBeOnTheScreen();
  expect(await findButton('Add to trip')).toBeDisabled();
});

test.each([
  ['longer', { maxLengthFt: 42 }, { lengthFt: 45 }],
  ['wider', { maxWidthIn: 104 }, { widthIn: 108 }],
])('a stop that fit the planned rig is hidden from a %s one', async (_, place, rig) => {
  await renderStops({ overnight: [buildPark(120, { place })], rig });

  expect(await findButton('1 stop doesn’t fit your rig')).toBeOnTheScreen();
  expect(screen.getByText('Checked for a different rig')).toBeOnTheScreen();
});

test('acceptance check 5: each fuel row shows a name, off-route miles to one decimal, and Left or Right', async () => {
  await renderFuelStops({
    fuel: [buildStation(40, { offRouteMi: 0.24 }), buildStation(90, { offRouteMi: 1, side: 'left' })],
  });

  expect(await findButton('Station 40')).toHaveTextContent(/0\.2 mi off route · Right/);
  expect(await findButton('Station 90')).toHaveTextContent(/1\.0 mi off route · Left/);
});

test('a metric rig gets rows and groups in kilometers', async () => {
  await renderFuelStops({ fuel: [buildStation(100, { offRouteMi: 0.5 })], rig: { units: 'metric' } });

  expect(await findButton('Station 100')).toHaveTextContent(/0\.8 km off route.*Km 161/);
  expect(screen.getAllByRole('heading', { name: 'Km 100–200' })[0]).toBeOnTheScreen();
});

test('a fuel row shows its badges', async () => {
  const station = buildStation(40, { place: { isTruckStop: true, amenities: ['diesel', 'propane', 'dump_station'] } });
  await renderFuelStops({ fuel: [station] });

  expect(await findButton('Station 40')).toHaveTextContent(/Diesel.*Truck stop.*Propane.*Dump station/);
});

test.each([
  [/Exit 185 · 0\.9 mi, 4 min detour/, { exitNumber: '185', detourMi: 0.9, detourMin: 4 }],
  [/Long detour: 7\.0 mi, 12 min/, { detourMi: 7, detourMin: 12 }],
])('a fuel row shows its detour as %s', async (expectedText, overrides) => {
  const station = buildStation(40);
  await renderFuelStops({
    fuel: [station],
    handlers: { 'GET /places/detours': () => ({ detours: [buildDetour(station, overrides)] }) },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a stop whose detour finds no legal road cannot be added', async () => {
  const park = buildPark(40);
  const detour = buildDetour(park, {
    detourMi: null,
    detourMin: null,
    block: { cause: 'no_access', restriction: null },
  });
  await renderStops({ overnight: [park], handlers: { 'GET /places/detours': () => ({ detours: [detour] }) } });

  await screen.findByText(/Doesn’t fit your rig/);

  expect(await findButton('Add Park 40 to trip')).toBeDisabled();
});

test('an overnight row shows type, distance, hookups, detour, weather and the free flag', async () => {
  await renderStops({
    overnight: [buildPark(120, { place: { free: true, hookups: 'full' } })],
    handlers: { 'GET /weather/*': () => buildWeather() },
  });

  await screen.findByText('64° · Sunny');
  await screen.findByText('Full hookups · 0.6 mi detour');

  expect(await findButton('Park 120')).toHaveTextContent(/RV park · 0\.2 mi off route.*Free/);
});

test('an overnight detour that is long only in time shows that time', async () => {
  const park = buildPark(120, { offRouteMi: 3.2, place: { hookups: 'unknown' } });
  const detours = [buildDetour(park, { detourMi: 7.3, detourMin: 145 })];
  await renderStops({ overnight: [park], handlers: { 'GET /places/detours': () => ({ detours }) } });

  expect(await screen.findByText(/Long detour: 7\.3 mi, 2 h 25 min/)).toBeOnTheScreen();
});

test.each([
  ['campground', 'Hookups not listed · 0.6 mi detour'],
  ['overnight_other', '0.6 mi, 3 min detour'],
] as const)('with unknown hookups, a place of kind %s reads "%s"', async (kind, expectedText) => {
  await renderStops({ overnight: [buildPark(120, { place: { kind, hookups: 'unknown' } })] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a truck stop in the Overnight tab is marked "Ask first"', async () => {
  await renderStops({ overnight: [buildStation(120, { place: { isTruckStop: true } })] });

  expect(await findButton('Station 120')).toHaveTextContent(/Truck stop.*Ask first/);
});

test.each([
  ['GET /places/detours', /Detour unknown/],
  ['GET /weather/*', /No forecast/],
])('when %s fails, the row says what is missing and can be added', async (endpoint, expectedText) => {
  await renderStops({ overnight: [buildPark(120)], handlers: { [endpoint]: failRequest } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await findButton('Add Park 120 to trip')).toBeEnabled();
});

test('the list marks where each day ends', async () => {
  await renderStops({ overnight: [buildPark(120)], trip: { dailyDrivingMaximum: { unit: 'miles', value: 200 } } });

  expect(await screen.findByText('Day 1 ends near mile 200')).toBeOnTheScreen();
});

test('a fuel gap shows in the banner and in the list', async () => {
  await renderFuelStops({ fuel: [100, 152, 291].map((mile) => buildStation(mile)), rig: { rangeMi: 170 } });

  expect(await findButton('No fuel for 139 mi')).toHaveTextContent(/Fill up by mile 152\. Your range is 170 mi\./);
  expect(await screen.findByText('No fuel for the next 139 mi')).toBeOnTheScreen();
});
