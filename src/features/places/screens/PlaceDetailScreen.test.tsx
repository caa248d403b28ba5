import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../../shared/api/queryClient';
import type { PlaceDetail, Stop, Trip } from '../../../shared/api/types';
import { requireTrip, useTripStore } from '../../../store/trips/tripStore';
import { buildPlace, buildPlannedTrip, buildRoute, buildStop, buildTrip, FLAGSTAFF } from '../../../testing/builders';
import { buildHttpError, type Handlers } from '../../../testing/fakeApi';
import { renderApp, restartApp } from '../../../testing/renderApp';
import { buildWeather } from '../testing/weatherBuilders';

function buildHandlers(overrides: Partial<PlaceDetail> = {}): Handlers {
  const detail: PlaceDetail = {
    ...buildPlace(),
    source: 'osm',
    town: 'Flagstaff, AZ',
    rating: null,
    website: null,
    hours: null,
    maxStay: null,
    photoRefs: [],
    fetchedAt: '2027-01-04T15:00:00.000Z',
    ...overrides,
  };
  return { 'GET /places/node-1': () => detail, 'GET /weather/node-1': () => buildWeather() };
}

function buildStack(stop = buildStop()) {
  return [{ name: 'PlaceDetail', params: { source: 'route', tripId: 'trip-1', category: 'overnight', stop } } as const];
}

function renderFromRoute({
  stop,
  detail,
  handlers,
}: { stop?: Stop; detail?: Partial<PlaceDetail>; handlers?: Handlers } = {}) {
  return renderApp({
    trips: [buildPlannedTrip()],
    routes: [buildRoute()],
    stack: buildStack(stop),
    handlers: { ...buildHandlers(detail), ...handlers },
  });
}

function renderFromExplore(trips: Trip[]) {
  const place = { ...buildPlace(), distanceMi: 12 };
  return renderApp({
    trips,
    stack: [{ name: 'PlaceDetail', params: { source: 'explore', place } }],
    handlers: buildHandlers(),
  });
}

describe('the fit check', () => {
  test('compares a listed length with the rig', async () => {
    await renderFromRoute({ stop: buildStop({ place: buildPlace({ maxLengthFt: 45 }) }) });

    expect(await screen.findByText('Fits your rig')).toBeOnTheScreen();
    expect(screen.getByText('Takes rigs up to 45 ft. Yours is 40 ft.')).toBeOnTheScreen();
  });

  test('claims no fit for a place without listed restrictions', async () => {
    await renderFromRoute();

    expect(await screen.findByText('Size limits not listed')).toBeOnTheScreen();
  });

  test('blocks a rig that is a fraction of an inch too tall, and shows two different heights', async () => {
    await renderFromRoute({ stop: buildStop({ place: buildPlace({ maxHeightIn: 149.6 }) }) });

    expect(await screen.findByText('Doesn’t fit your rig')).toBeOnTheScreen();
    expect(screen.getByText('Clearance is 12 ft 5 in. Your rig is 12 ft 6 in.')).toBeOnTheScreen();
  });

  test('names a restriction on the access road', async () => {
    const restriction = { kind: 'height', value: 126, roadName: 'Mill Road', ...FLAGSTAFF } as const;
    await renderFromRoute({ stop: buildStop({ fits: false, block: { cause: 'access_restriction', restriction } }) });

    expect(
      await screen.findByText(/^On the way in: .*10 ft 6 in.*Mill Road, your rig is 12 ft 6 in/),
    ).toBeOnTheScreen();
  });
});

describe('the record', () => {
  test('shows photos, rating and hours where it has them', async () => {
    await renderFromRoute({
      detail: { rating: 4.5, photoRefs: ['https://example.com/1.jpg'], hours: ['Mon–Fri: 8 AM to 6 PM'] },
    });

    expect(await screen.findByLabelText('Photo 1 of Pine RV')).toBeOnTheScreen();
    expect(screen.getByText('RV park · Flagstaff, AZ · 4.5 stars')).toBeOnTheScreen();
    expect(screen.getByText('Mon–Fri: 8 AM to 6 PM')).toBeOnTheScreen();
  });

  test('shows neither photos nor a rating where it has none', async () => {
    await renderFromRoute();

    expect(await screen.findByText('RV park · Flagstaff, AZ')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Photo/)).toBeNull();
  });

  test('dials its phone number', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { user } = await renderFromRoute({ detail: { phone: '+1 928-555-0142' } });

    await user.press(await screen.findByRole('button', { name: 'Call (928) 555-0142' }));

    expect(openUrl).toHaveBeenCalledWith('tel:+19285550142');
  });

  test('opens its website in the app', async () => {
    const { user } = await renderFromRoute({ detail: { website: 'https://example.com/pine' } });

    await user.press(await screen.findByRole('button', { name: 'Open website example.com' }));

    expect(await screen.findByText('Page at https://example.com/pine')).toBeOnTheScreen();
  });

  test('offers no website that is not http or https', async () => {
    await renderFromRoute({ detail: { website: 'ftp://example.com' } });

    expect(await screen.findByText('No contact details listed')).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  const failRequest = () => Promise.reject(buildHttpError(502));

  test('shows three days and the alerts', async () => {
    await renderFromRoute({ handlers: { 'GET /weather/node-1': () => buildWeather({ alerts: ['Flood Watch'] }) } });

    expect(await screen.findAllByLabelText(/Sunny, high 70°, low 45°, Wind 9 mph/)).toHaveLength(3);
    expect(screen.getByText('Flood Watch')).toBeOnTheScreen();
  });

  test('fails without hiding the rest', async () => {
    await renderFromRoute({ handlers: { 'GET /weather/node-1': failRequest } });

    expect(await screen.findByText('We couldn’t load the forecast.')).toBeOnTheScreen();
    expect(screen.getByText('RV park · Flagstaff, AZ')).toBeOnTheScreen();
  });

  test.each([
    ['is kept when it is 10 min old', 10, () => buildWeather(), /Updated 1\d min ago/],
    ['is refreshed on opening when it is 31 min old', 31, () => buildWeather(), /Updated just now/],
    ['shows its age when the refresh fails', 125, failRequest, /Updated 2 h ago/],
  ])('%s', async (_, ageMin, getNextWeather, expectedText) => {
    await renderFromRoute({ handlers: { 'GET /weather/node-1': () => buildWeather({ ageMin }) } });
    await screen.findByText(/^Updated/);

    await restartApp({ stack: buildStack(), handlers: { ...buildHandlers(), 'GET /weather/node-1': getNextWeather } });
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

test('a stop is added to its trip, and can then be removed', async () => {
  const { user } = await renderFromRoute();

  await user.press(await screen.findByRole('button', { name: 'Add to trip' }));

  expect(await screen.findByRole('button', { name: 'Remove from trip' })).toBeOnTheScreen();
  expect(requireTrip('trip-1').waypoints[1]).toMatchObject({ kind: 'overnight', placeId: 'node-1' });
});

test('a place from Explore becomes the destination of a new trip', async () => {
  const { user } = await renderFromExplore([]);

  await user.press(await screen.findByRole('button', { name: 'Save to a new trip' }));

  expect([...useTripStore.getState().tripsById.values()]).toMatchObject([
    { waypoints: [{ kind: 'destination', placeId: 'node-1' }] },
  ]);
});

test('a place from Explore becomes a stop of an existing trip', async () => {
  const { user } = await renderFromExplore([buildTrip()]);

  await user.press(await screen.findByRole('button', { name: 'Add to one of my trips' }));
  await user.press(await screen.findByRole('button', { name: 'Kingman to Holbrook' }));

  expect(requireTrip('trip-1').waypoints.map(({ name }) => name)).toEqual(['Kingman, AZ', 'Pine RV', 'Holbrook, AZ']);
});
