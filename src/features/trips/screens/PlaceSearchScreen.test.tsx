import { screen } from '@testing-library/react-native';
import { buildTrip, FLAGSTAFF, KINGMAN } from '../../../testing/builders';
import { buildHttpError } from '../../../testing/fakeApi';
import { chooseTown, EDITOR_HANDLERS, getEditedTrip, pressButton, renderEditor } from '../testing/renderEditor';

async function renderOriginSearch(options?: Parameters<typeof renderEditor>[1]) {
  const app = await renderEditor(buildTrip({ waypoints: [] }), options);
  await pressButton(app.user, 'Choose a start');
  return app;
}

test('the current location becomes the origin, named after the nearest town', async () => {
  const town = { name: 'Butler, AZ', lat: 35.26, lon: -114.03 };
  const { user } = await renderOriginSearch({ handlers: { 'GET /geocode/reverse': () => ({ results: [town] }) } });

  await pressButton(user, 'Use current location');

  expect(await screen.findByLabelText('Butler area, Start')).toBeOnTheScreen();
  expect(getEditedTrip().waypoints).toMatchObject([KINGMAN]);
});

test.each([
  ['finds no town', () => ({ results: [] })],
  ['fails', () => Promise.reject(buildHttpError(503))],
])('the current location is named by its coordinates when the lookup %s', async (_outcome, handler) => {
  const { user } = await renderOriginSearch({ handlers: { 'GET /geocode/reverse': handler } });

  await pressButton(user, 'Use current location');

  expect(await screen.findByLabelText('35.189, -114.053, Start')).toBeOnTheScreen();
});

test('a failed position request says what to do', async () => {
  const { user, services } = await renderOriginSearch();
  jest.spyOn(services.location, 'getCurrentPosition').mockRejectedValue(new Error('Position request timed out'));

  await pressButton(user, 'Use current location');

  expect(await screen.findByText(/^We couldn’t find you/)).toBeOnTheScreen();
});

test('with location denied, the origin must be typed', async () => {
  await renderOriginSearch({ locationPermission: 'denied' });

  expect(await screen.findByText('Type your starting point')).toBeOnTheScreen();
  expect(screen.queryByText('Use current location')).not.toBeOnTheScreen();
});

test('extra whitespace in the query is ignored', async () => {
  const { user } = await renderOriginSearch();

  await user.paste(screen.getByRole('searchbox'), '  Kingman,\u00a0 AZ ');

  expect(await screen.findByRole('button', { name: 'Kingman, AZ' })).toBeOnTheScreen();
});

test('an empty result repeats the query as typed', async () => {
  const { user } = await renderOriginSearch();

  await user.paste(screen.getByRole('searchbox'), `<b>O'Neil $t(common.back)`);

  expect(await screen.findByText(`“<b>O'Neil $t(common.back)”`, { exact: false })).toBeOnTheScreen();
});

test('a failed search can be retried with the same query', async () => {
  const { user, api } = await renderOriginSearch({
    handlers: { 'GET /geocode': () => Promise.reject(buildHttpError(503, { message: 'Search is down.' })) },
  });
  await user.paste(screen.getByRole('searchbox'), 'King');
  await screen.findByText('Search is down.');
  api.setHandler('GET /geocode', EDITOR_HANDLERS['GET /geocode']);

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('button', { name: 'Kingman, AZ' })).toBeOnTheScreen();
});

test('a chosen place is offered again as a recent place', async () => {
  const { user } = await renderEditor();
  await chooseTown(user, 'Add a stop', 'Flagstaff, AZ');

  await pressButton(user, 'Add a stop');

  expect(screen.getByText('Recent places')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flagstaff, AZ')).toBeOnTheScreen();
});

test('a station without a town shows its distance from the origin', async () => {
  const station = { name: 'Pilot', kind: 'fuel', description: null, placeId: 'node-1', ...FLAGSTAFF };
  const { user } = await renderEditor(buildTrip(), { handlers: { 'GET /geocode': () => ({ results: [station] }) } });
  await pressButton(user, 'Add a stop');

  await user.paste(screen.getByRole('searchbox'), 'Pilot');

  expect(await screen.findByRole('button', { name: 'Pilot, 136 mi from Kingman' })).toBeOnTheScreen();
});
