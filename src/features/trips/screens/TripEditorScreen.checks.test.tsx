import { screen } from '@testing-library/react-native';
import type { Coordinate, RouteWarning, StopList } from '../../../shared/api/types';
import { getBoundsCenter } from '../../../shared/geometry/bounds';
import { buildPlace, buildRig, buildRoute, buildStop, FLAGSTAFF, HOLBROOK } from '../../../testing/builders';
import { buildHttpError } from '../../../testing/fakeApi';
import type { FakeDevice } from '../../../testing/fakeServices';
import { buildThreeWaypoints, pressButton, renderPlannedEditor } from '../testing/renderEditor';

const AVOIDED_ENDPOINT = 'GET /routes/*/avoided-restrictions';
const SHARP_TURN: RouteWarning = { kind: 'sharp_turn', ...FLAGSTAFF, routeMile: 135, legIndex: 0, roadName: null };
const BRIDGE = { kind: 'height', ...FLAGSTAFF, roadName: 'Main Street' } as const;

function expectMapCenter(device: FakeDevice, { lat, lon }: Coordinate) {
  const [bounds] = device.mapHandle.fitBounds.mock.lastCall!;
  expect(getBoundsCenter(bounds)).toEqual({ lat: expect.closeTo(lat), lon: expect.closeTo(lon) });
}

function buildStopHandlers(list: StopList) {
  return { 'GET /places/along': () => list };
}

describe('warnings', () => {
  test('pressing a warning shows its location on the map', async () => {
    const { user, device } = await renderPlannedEditor({ route: { warnings: [SHARP_TURN] } });

    await pressButton(user, /Sharp turn/);

    expectMapCenter(device, FLAGSTAFF);
    expect(screen.getByLabelText('Map pin: Sharp turn')).toBeOnTheScreen();
  });

  test('a second press of a grouped warning shows its next location', async () => {
    const warnings = [SHARP_TURN, { ...SHARP_TURN, ...HOLBROOK, routeMile: 220 }];
    const { user, device } = await renderPlannedEditor({ route: { warnings } });

    await pressButton(user, /2 sharp turns/);
    await pressButton(user, /2 sharp turns/);

    expectMapCenter(device, HOLBROOK);
  });

  test('a long list shows its least severe warnings on request', async () => {
    const warnings = (['ferry', 'ford', 'u_turn', 'truck_ban'] as const).map((kind) => ({ ...SHARP_TURN, kind }));
    const { user } = await renderPlannedEditor({ route: { warnings } });
    expect(screen.queryByText('Ferry crossing')).not.toBeOnTheScreen();

    await pressButton(user, 'Show 2 more warnings');

    expect(screen.getByText('Ferry crossing')).toBeOnTheScreen();
  });

  test('a waypoint that the rig does not fit is named with the reason', async () => {
    const stop = buildStop({ place: buildPlace({ maxLengthFt: 35 }), fits: false, blockReason: '35 ft limit' });
    const waypoints = buildThreeWaypoints({ kind: 'overnight', name: 'Pine RV', placeId: stop.place.id });

    await renderPlannedEditor({
      trip: { waypoints },
      handlers: buildStopHandlers({ stops: [stop], isComplete: true }),
    });

    expect(await screen.findByRole('button', { name: /Pine RV doesn’t fit/ })).toHaveTextContent(/35 ft limit/);
  });
});

describe('fuel', () => {
  test('a gap above 80% of the range is a warning that names the last station', async () => {
    const stops = [buildStop({ place: buildPlace({ kind: 'fuel', name: 'Cinder Fuel' }), routeMile: 60 })];

    await renderPlannedEditor({
      rig: buildRig({ rangeMi: 200 }),
      handlers: buildStopHandlers({ stops, isComplete: true }),
    });

    expect(await screen.findByText('No fuel for 162 mi after mile 60')).toBeOnTheScreen();
    expect(screen.getByText('Fill up at Cinder Fuel')).toBeOnTheScreen();
  });

  test('an incomplete station list reads "Fuel not checked"', async () => {
    await renderPlannedEditor({
      handlers: buildStopHandlers({ stops: [], isComplete: false, incompleteReason: 'places_unavailable' }),
    });

    expect(await screen.findByText('Fuel not checked')).toBeOnTheScreen();
    expect(screen.queryByText(/No fuel gaps/)).not.toBeOnTheScreen();
  });
});

describe('Route check', () => {
  test('gives the restriction count and the lowest values with their miles', async () => {
    const check = {
      ...buildRoute().check,
      restrictionCount: 12,
      lowestClearance: { ...BRIDGE, value: 167, routeMile: 135 },
      lowestWeightRestriction: { ...BRIDGE, kind: 'weight', value: 40_000, routeMile: 12 } as const,
    };

    await renderPlannedEditor({ route: { check } });

    expect(screen.getByText('Passes 12 mapped limits')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Lowest clearance/ })).toHaveTextContent(/13 ft 11 in.*Mile 135/);
    expect(screen.getByRole('button', { name: /Lowest weight/ })).toHaveTextContent(/40,000 lb.*Mile 12/);
  });

  test('says that the map is incomplete on a route without restrictions', async () => {
    await renderPlannedEditor();

    expect(screen.getByText('No mapped limits on this route')).toBeOnTheScreen();
    expect(screen.getByText(/The map doesn’t list every limit/)).toBeOnTheScreen();
  });

  test('shows an avoided restriction on the map', async () => {
    const { user, device } = await renderPlannedEditor({
      handlers: { [AVOIDED_ENDPOINT]: () => ({ avoidedRestrictions: [{ ...BRIDGE, value: 138 }] }) },
    });

    await pressButton(user, /Avoids the 11 ft 6 in clearance on Main Street/);

    expectMapCenter(device, FLAGSTAFF);
  });

  test('says when the avoided restrictions failed to load', async () => {
    await renderPlannedEditor({ handlers: { [AVOIDED_ENDPOINT]: () => Promise.reject(buildHttpError(503)) } });

    expect(await screen.findByText('We couldn’t load what this route avoids')).toBeOnTheScreen();
  });
});

describe('Day by day', () => {
  test('an overnight stop ends a day', async () => {
    await renderPlannedEditor({ trip: { waypoints: buildThreeWaypoints({ kind: 'overnight', name: 'Pine RV' }) } });

    expect(screen.getByLabelText('Days: 2')).toBeOnTheScreen();
    expect(screen.getByText('To Pine RV')).toBeOnTheScreen();
    expect(screen.getByText('136 mi · 2 h 16 min')).toBeOnTheScreen();
  });

  test('a long trip without overnight stops estimates its days', async () => {
    await renderPlannedEditor({ trip: { dailyDrivingMaximum: { unit: 'miles', value: 75 } } });

    expect(screen.getByLabelText('Days: ~3')).toBeOnTheScreen();
  });

  test('a day above the maximum offers overnight stops', async () => {
    await renderPlannedEditor({ trip: { dailyDrivingMaximum: { unit: 'hours', value: 3.5 } } });

    expect(screen.getByRole('button', { name: /Find a place to stop/ })).toBeOnTheScreen();
  });
});
