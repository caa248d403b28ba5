import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { getBoundsAround } from '../../../shared/geometry/bounds';
import { SelectedPin } from '../../places/components/SelectedPin';
import { findButton, renderFuelStops, renderStops } from '../testing/renderStops';
import { buildPark, buildStation, getRoadPoint } from '../testing/stopBuilders';

const PARKS = [40, 120, 260].map((mile) => buildPark(mile));

const getRail = () => screen.getByLabelText('Position along the route');

test('pressing a pin selects its row and its mile', async () => {
  const { user } = await renderStops({ overnight: PARKS });

  await user.press(await screen.findByLabelText('Map pin: Park 120'));

  expect(await findButton('Park 120')).toBeSelected();
  expect(getRail()).toHaveAccessibilityValue({ text: 'Mile 120, Park 120' });
});

test('moving the rail selects the row and the pin', async () => {
  const { device } = await renderStops({ overnight: PARKS });
  await findButton('Park 40');

  fireEvent(getRail(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await findButton('Park 120')).toBeSelected();
  const marker = device.getMapProps().markers.find(({ accessibilityLabel }) => accessibilityLabel === 'Park 120');
  expect(marker?.content.type).toBe(SelectedPin);
});

test('the selected pin replaces its cluster and counts the other stops in it', async () => {
  const { device } = await renderStops({ overnight: [40, 41, 42].map((mile) => buildPark(mile)) });

  await screen.findByLabelText('Map pin: Park 40');

  expect(screen.queryByLabelText(/^Map pin: \d+ places/)).toBeNull();
  expect(device.getMapProps().markers.at(-1)?.content.props).toMatchObject({ neighborCount: 2 });
});

test('pressing a cluster zooms in and selects its first stop', async () => {
  const { user, device } = await renderStops({ overnight: [40, 200, 201, 202].map((mile) => buildPark(mile)) });

  await user.press(await screen.findByLabelText('Map pin: 3 places'));

  expect(await findButton('Park 200')).toBeSelected();
  expect(device.mapHandle.moveCamera).toHaveBeenCalledTimes(1);
});

test('a pressed row is selected after returning from Place Detail', async () => {
  const { user } = await renderStops({ overnight: PARKS });

  await user.press(await findButton('Park 260'));
  await user.press(await findButton('Back'));

  expect(getRail()).toHaveAccessibilityValue({ now: 260 });
});

test('the fuel gap banner selects the last station before the gap', async () => {
  const fuel = [100, 152, 291].map((mile) => buildStation(mile));
  const { user } = await renderFuelStops({ fuel, rig: { rangeMi: 170 } });

  await user.press(await findButton('No fuel for 139 mi'));

  expect(await findButton('Station 152')).toBeSelected();
});

test('a filter hides the row and the pin', async () => {
  const { user } = await renderFuelStops({ fuel: [buildStation(40, { side: 'left' }), buildStation(120)] });

  await user.press(await findButton('Filters'));
  await user.press(screen.getByRole('switch', { name: 'Right side only' }));
  await user.press(await findButton('Show 1 stop'));

  expect(await findButton('Station 120')).toBeOnTheScreen();
  expect(screen.queryByText('Station 40')).toBeNull();
  expect(screen.queryByLabelText('Map pin: Station 40')).toBeNull();
});

test('filters that hide every stop can be cleared from the list', async () => {
  const { user } = await renderStops({ overnight: PARKS });
  await user.press(await findButton('Filters'));
  await user.press(screen.getByRole('switch', { name: 'Free' }));
  await user.press(await findButton('Show 0 stops'));

  await user.press(await findButton('Clear filters'));

  expect(await findButton('Park 40')).toBeOnTheScreen();
});

describe('with 2,000 stops', () => {
  const MAX_ROW_COUNT = 20;
  const options = { overnight: Array.from({ length: 2000 }, (_, index) => buildPark(index + 1)), roadMiles: [0, 2001] };

  test('only the rows in view are mounted', async () => {
    await renderStops(options);

    await findButton('Park 5');

    expect(screen.getAllByText(/^Park \d+$/, { includeHiddenElements: true }).length).toBeLessThan(MAX_ROW_COUNT);
  });

  test('only the rows in view request detours and weather', async () => {
    const { api } = await renderStops(options);

    await screen.findAllByText(/mi detour/);
    await screen.findAllByText('No forecast');

    const placeIds = api.getRequests('GET /places/detours').flatMap(({ params }) => params.placeIds.split(','));
    expect(placeIds.length).toBeLessThan(MAX_ROW_COUNT);
    expect(api.getRequests('GET /weather/*').length).toBeLessThan(MAX_ROW_COUNT);
  });

  test('only the markers near the viewport and the selected one are mounted', async () => {
    const { device } = await renderStops(options);
    await findButton('Park 1');
    const center = getRoadPoint(1000);
    const bounds = getBoundsAround(center, METERS_PER_MILE);

    act(() => device.getMapProps().onViewportChange?.({ center, bounds, zoom: 14, isUserGesture: true }));

    await waitFor(() => {
      const labels = device.getMapProps().markers.map(({ accessibilityLabel }) => accessibilityLabel);
      expect(labels.sort()).toEqual(['Park 1', 'Park 1000', 'Park 1001', 'Park 999', 'Town 0', 'Town 2001']);
    });
  });
});
