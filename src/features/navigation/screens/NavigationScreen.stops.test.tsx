import { act, screen } from '@testing-library/react-native';
import { saveEntitlement } from '../../../store/entitlement/entitlementStore';
import { buildFreeEntitlement, createBillingStub } from '../../../store/entitlement/testing/billingStub';
import { deleteTrip, getTrip } from '../../../store/trips/tripStore';
import { buildTrip } from '../../../testing/builders';
import { restartApp } from '../../../testing/renderApp';
import { LOW_CLEARANCE_ROUTE, THREE_STOP_PLAN } from '../testing/plans';
import { emitFixes, FIXES_BY_LEG, pressButton, PREVIEW_STACK, renderGuidance, TRIP_ID } from '../testing/renderTrip';

async function renderAtFirstStop() {
  const app = await renderGuidance();
  await emitFixes(app, FIXES_BY_LEG[0]);
  return app;
}

async function resumeAfterRestart({ isPro = true, isServerReachable = true }) {
  const app = await restartApp({ stack: PREVIEW_STACK, services: { billing: createBillingStub({ isPro }) } });
  app.api.setReachable(isServerReachable);
  await pressButton(app, 'Resume');
}

test('acceptance check 8: Continue at stop 1 of 3 starts leg 2, and the trip stays active', async () => {
  const app = await renderAtFirstStop();

  await pressButton(app, 'Continue');

  expect(screen.getByText('Stop 2 of 3')).toBeOnTheScreen();
  expect(app.device.spokenTexts.at(-1)).toMatch(/^Drive on Mesa Road/);
  expect(getTrip(TRIP_ID)?.status).toBe('active');
});

test('End at an intermediate stop completes the trip and returns to Trips', async () => {
  const app = await renderAtFirstStop();

  await pressButton(app, 'End');
  await pressButton(app, 'End trip');

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.status).toBe('completed');
});

test('arriving at the destination completes the trip', async () => {
  const app = await renderGuidance();

  await emitFixes(app, FIXES_BY_LEG.flat());

  expect(screen.getByText('Your trip is complete.')).toBeOnTheScreen();
  expect(getTrip(TRIP_ID)?.status).toBe('completed');
});

test('skipping a stop plans a route through the later stops only', async () => {
  const app = await renderGuidance();

  await pressButton(app, /Stop 1 of 3/);
  await pressButton(app, /Skip this stop/);

  expect(await screen.findByText('Stop 2 of 3')).toBeOnTheScreen();
  const laterStops = THREE_STOP_PLAN.stops.slice(1).map(({ lat, lon }) => ({ lat, lon }));
  expect(app.api.getRequests('POST /route').map(({ body }) => body.waypoints.slice(1))).toMatchObject([laterStops]);
});

test('a stop can be marked as reached only when parked near it', async () => {
  const app = await renderGuidance();
  expect(screen.queryByRole('button', { name: 'I’m here' })).toBeNull();
  const fixes = FIXES_BY_LEG[0].slice(0, -25);

  await emitFixes(app, [...fixes, { ...fixes[fixes.length - 1], speedMps: 0 }]);
  await pressButton(app, 'I’m here');

  expect(screen.getByRole('heading', { name: 'You’ve arrived' })).toBeOnTheScreen();
});

test('the GPS is off at an overnight stop until Continue', async () => {
  const [firstStop, ...laterStops] = THREE_STOP_PLAN.stops;
  const app = await renderGuidance({
    trip: { waypoints: [buildTrip().waypoints[0], { ...firstStop, kind: 'overnight' }, ...laterStops] },
  });
  await emitFixes(app, FIXES_BY_LEG[0]);
  expect(app.services.location.stopBackgroundUpdates).toHaveBeenCalledTimes(1);

  app.services.location.getCurrentPosition = () => Promise.reject(new Error('Timed out'));
  await pressButton(app, 'Continue');
  await emitFixes(app, FIXES_BY_LEG[1]);

  expect(app.device.spokenTexts.at(-1)).toBe('You’ve arrived at Camp 2.');
});

test('after a restart the trip resumes at the next leg', async () => {
  await renderAtFirstStop();

  await resumeAfterRestart({ isPro: true });

  expect(await screen.findByText('Stop 2 of 3')).toBeOnTheScreen();
});

test('after a restart mid-leg, the preview shows only what is left to drive', async () => {
  const app = await renderGuidance({ routes: [LOW_CLEARANCE_ROUTE] });
  await emitFixes(app, FIXES_BY_LEG[0].slice(0, 300));

  await restartApp({ stack: PREVIEW_STACK });

  expect(await screen.findByLabelText(/^Distance: 5\.\d mi/)).toBeOnTheScreen();
  expect(screen.queryByText(/13 ft/)).toBeNull();
});

test('after a stop is skipped offline, a restart resumes directions before that stop', async () => {
  const app = await renderGuidance();
  app.api.setReachable(false);
  await pressButton(app, /Stop 1 of 3/);
  await pressButton(app, /Skip this stop/);

  await resumeAfterRestart({ isPro: true, isServerReachable: false });

  expect(await screen.findByRole('heading', { name: /Turn left, I-40/ })).toBeOnTheScreen();
  expect(screen.getByText('Stop 2 of 3')).toBeOnTheScreen();
});

test('an entitlement that lapses mid-leg guides to the stop, where Continue shows the Paywall', async () => {
  const app = await renderGuidance();

  act(() => saveEntitlement(buildFreeEntitlement()));
  await emitFixes(app, FIXES_BY_LEG[0]);
  await pressButton(app, 'Continue');

  expect(app.device.spokenTexts.at(-1)).toBe('You’ve arrived at Camp 1.');
  expect(await screen.findByRole('button', { name: 'Start 7-day free trial' })).toBeOnTheScreen();
});

test('a leg that a restart interrupted resumes although the entitlement lapsed', async () => {
  await renderGuidance();

  await resumeAfterRestart({ isPro: false });

  expect(await screen.findByText('Stop 1 of 3')).toBeOnTheScreen();
});

test('guidance ends, and says so, when another phone deletes the trip', async () => {
  const app = await renderGuidance();

  await act(async () => deleteTrip(TRIP_ID));

  expect(await screen.findByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
  expect(app.device.spokenTexts.at(-1)).toMatch(/^Directions have stopped/);
});
