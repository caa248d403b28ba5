import { act, screen, waitFor } from '@testing-library/react-native';
import type { Trip } from '../../../shared/api/types';
import { moveCoordinate } from '../../../shared/geometry/distance';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { saveRig } from '../../../store/rig/rigStore';
import { getTrip, updateTrip } from '../../../store/trips/tripStore';
import { buildRig } from '../../../testing/builders';
import { buildHttpError, type Handlers } from '../../../testing/fakeApi';
import { listLegFixes } from '../testing/driveSimulation';
import { buildPlan } from '../testing/planBuilder';
import { THREE_STOP_PLAN } from '../testing/plans';
import { emitFixes, FIXES_BY_LEG, pressButton, renderGuidance, TRIP_ID } from '../testing/renderTrip';

/** The last of these is the first that counts as off the route. */
const MISSED_TURN_FIXES = listLegFixes(buildPlan([{ kind: 'depart', distanceM: 885 }, { kind: 'arrive' }]).route);

const NO_ROUTE_HANDLERS: Handlers = {
  'POST /route': () => {
    throw buildHttpError(422);
  },
};

async function missTurnOffline() {
  const app = await renderGuidance();
  app.api.setReachable(false);
  await emitFixes(app, MISSED_TURN_FIXES);
  return app;
}

async function avoidRoadOffline() {
  const app = await renderGuidance();
  app.api.setReachable(false);
  await pressButton(app, 'Avoid this road');
  await screen.findByText(/Directions are paused/);
  return app;
}

test('a missed turn plans a new route for the rig from its position and heading', async () => {
  const app = await renderGuidance();

  await emitFixes(app, MISSED_TURN_FIXES);

  expect(await screen.findByRole('heading', { name: /Arrive, Camp 1/ })).toBeOnTheScreen();
  const [{ body }] = app.api.getRequests('POST /route');
  expect(body.rig).toMatchObject({ heightIn: 150, widthIn: 102, weightLb: 26_000 });
  expect(body.waypoints[0].headingDeg).toBeCloseTo(90, 0);
});

test('off the route and offline, it says so once and keeps the saved route on the map', async () => {
  const app = await missTurnOffline();

  await emitFixes(app, Array(30).fill(MISSED_TURN_FIXES.at(-1)));

  expect(app.device.spokenTexts.filter((text) => text.includes('offline'))).toHaveLength(1);
  expect(screen.getByText(/Head back to the saved route/)).toBeOnTheScreen();
  expect(app.device.getMapProps().lines[0].coordinates).toEqual(getRouteLine(THREE_STOP_PLAN.route).points);
});

test('rejoining the saved route offline resumes its directions', async () => {
  const app = await missTurnOffline();

  await emitFixes(app, FIXES_BY_LEG[0].slice(100, 102));

  expect(app.device.spokenTexts.at(-1)).toMatch(/^You’re back on the route/);
  expect(screen.getByRole('heading', { name: /Cinder Road/ })).toBeOnTheScreen();
});

test('a stop removed while off the route is still planned for after rejoining', async () => {
  const app = await missTurnOffline();
  const removeFirstStop = (trip: Trip) => ({ ...trip, waypoints: trip.waypoints.filter(({ order }) => order !== 1) });
  await act(async () => updateTrip(TRIP_ID, removeFirstStop));
  app.api.setReachable(true);

  await emitFixes(app, [FIXES_BY_LEG[0][100]]);

  expect(await screen.findByRole('heading', { name: /Arrive, Camp 2/ })).toBeOnTheScreen();
});

test('Avoid this road saves the road on the trip and plans around it', async () => {
  const app = await renderGuidance();

  await pressButton(app, 'Avoid this road');

  expect(await screen.findByRole('heading', { name: /Arrive, Camp 1/ })).toBeOnTheScreen();
  const { avoidedRoads } = getTrip(TRIP_ID)!;
  expect(avoidedRoads).toMatchObject([{ roadName: 'Beale Street' }]);
  expect(app.api.getRequests('POST /route').map(({ body }) => body.avoidedRoads)).toEqual([avoidedRoads]);
});

test.each([
  ['just before a turn', 63, 'I-40'],
  ['half a mile before a highway exit', 360, 'Cinder Road'],
])('%s, Avoid this road avoids the road after it', async (_, fixCount, roadName) => {
  const app = await renderGuidance();
  await emitFixes(app, FIXES_BY_LEG[0].slice(0, fixCount));

  await pressButton(app, 'Avoid this road');

  expect(getTrip(TRIP_ID)?.avoidedRoads).toMatchObject([{ roadName }]);
});

test('a new route that still uses the avoided road is rejected', async () => {
  const app = await renderGuidance({ handlers: { 'POST /route': () => THREE_STOP_PLAN.route } });

  await pressButton(app, 'Avoid this road');

  expect(await screen.findByText(/Directions are paused/)).toBeOnTheScreen();
});

test('with no other way, Use this road anyway resumes directions', async () => {
  const app = await renderGuidance({ handlers: NO_ROUTE_HANDLERS });

  await pressButton(app, 'Avoid this road');
  await pressButton(app, 'Use this road anyway');

  expect(await screen.findByRole('heading', { name: /Turn left, I-40/ })).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.avoidedRoads).toEqual([]);
});

test('offline, directions resume after a detour around the avoided road', async () => {
  const app = await avoidRoadOffline();
  const detourFix = { ...FIXES_BY_LEG[0][0], ...moveCoordinate(FIXES_BY_LEG[0][0], 0, 300) };

  await emitFixes(app, [detourFix, FIXES_BY_LEG[0][100]]);

  expect(screen.getByRole('heading', { name: /Cinder Road/ })).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.avoidedRoads).toHaveLength(1);
});

test('offline, driving on along the avoided road does not resume directions', async () => {
  const app = await avoidRoadOffline();

  await emitFixes(app, FIXES_BY_LEG[0].slice(0, 40));

  expect(screen.getByText('Don’t take this road')).toBeOnTheScreen();
});

test('Undo after a route around the road arrives plans without the avoided road', async () => {
  const app = await renderGuidance();
  await pressButton(app, 'Avoid this road');
  await screen.findByRole('heading', { name: /Arrive, Camp 1/ });

  await pressButton(app, 'Undo');

  expect(app.api.getRequests('POST /route').map(({ body }) => body.avoidedRoads.length)).toEqual([1, 0]);
});

test('a rig that changes during guidance gets a new route', async () => {
  const app = await renderGuidance();

  await act(async () => saveRig(buildRig({ heightIn: 160 })));

  expect(await screen.findByRole('heading', { name: /Arrive, Camp 1/ })).toBeOnTheScreen();
  expect(app.api.getRequests('POST /route').map(({ body }) => body.rig.heightIn)).toEqual([160]);
});

test('after a rig change at a stop, Continue pauses directions until a new route arrives', async () => {
  const app = await renderGuidance({ handlers: { 'POST /route': () => new Promise(() => {}) } });
  await emitFixes(app, FIXES_BY_LEG[0]);
  await act(async () => saveRig(buildRig({ heightIn: 160 })));

  await pressButton(app, 'Continue');

  expect(screen.getByText('Your rig changed')).toBeOnTheScreen();
  expect(app.device.spokenTexts.at(-1)).toBe('Checking the route for your rig’s new size.');
});

test('a route for a rig that changed again during its request gives no directions', async () => {
  const responders: (() => void)[] = [];
  const planRoute = () => new Promise((resolve) => responders.push(() => resolve(THREE_STOP_PLAN.route)));
  const app = await renderGuidance({ handlers: { 'POST /route': planRoute } });
  await act(async () => saveRig(buildRig({ heightIn: 155 })));
  await waitFor(() => expect(responders).toHaveLength(1));
  await act(async () => saveRig(buildRig({ heightIn: 160 })));

  await act(async () => responders[0]());

  await waitFor(() => expect(responders).toHaveLength(2));
  expect(app.device.spokenTexts.at(-1)).toBe('Checking the route for your rig’s new size.');
});
