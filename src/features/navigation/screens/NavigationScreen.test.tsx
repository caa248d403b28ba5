import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { navigationRef } from '../../../shared/navigation/navigationRef';
import { buildPlace, buildRig, buildStop } from '../../../testing/builders';
import type { Handlers } from '../../../testing/fakeApi';
import { LOW_CLEARANCE_ROUTE } from '../testing/plans';
import { emitFixes, FIXES_BY_LEG, pressButton, renderGuidance } from '../testing/renderTrip';

const FIXES_TO_HIGHWAY = FIXES_BY_LEG[0].slice(0, 150);

function buildStopHandlers({ isComplete = true } = {}): Handlers {
  const stopsByCategory: Record<string, unknown> = {
    fuel: [
      buildStop({ place: buildPlace({ id: 'low', kind: 'fuel', name: 'Low Canopy' }), routeMile: 1, fits: false }),
      buildStop({ place: buildPlace({ id: 'fuel', kind: 'fuel', name: 'Mesa Fuel' }), routeMile: 3.5 }),
    ],
    overnight: [buildStop({ routeMile: 8, side: 'left' })],
  };
  return { 'GET /places/along': ({ params }) => ({ stops: stopsByCategory[params.category], isComplete }) };
}

// The Jest preset's font scale is 2, at which the HUD omits a cell.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

test('the turn card and the HUD follow the vehicle', async () => {
  const app = await renderGuidance();

  await emitFixes(app, FIXES_TO_HIGHWAY);

  expect(screen.getByRole('heading', { name: '4.2 mi, Exit right, Exit 201, Cinder Road' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance: 4.7 mi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time left: 5 min')).toBeOnTheScreen();
});

test('a metric rig sees and hears metric distances', async () => {
  const app = await renderGuidance({ rig: buildRig({ units: 'metric' }) });

  expect(screen.getByRole('heading', { name: /^800 m,/ })).toBeOnTheScreen();
  expect(app.device.spokenTexts).toEqual(['Drive on Beale Street. In 800 meters, turn left onto I-40.']);
});

test('the turn card shows a low clearance ahead with its distance', async () => {
  const app = await renderGuidance({ routes: [LOW_CLEARANCE_ROUTE] });

  await emitFixes(app, FIXES_BY_LEG[0].slice(0, 182));

  expect(screen.getByRole('alert')).toHaveTextContent(/13 ft.*0\.5 mi/);
});

test('the offline notice does not hide a following maneuver that is near', async () => {
  const app = await renderGuidance({ isConnected: false });
  await emitFixes(app, FIXES_TO_HIGHWAY);
  expect(screen.getByText('Offline — following the saved route')).toBeOnTheScreen();

  await emitFixes(app, FIXES_BY_LEG[0].slice(150, 380));

  expect(screen.getByText('Then')).toBeOnTheScreen();
});

test('a signal that is lost while driving is spoken once', async () => {
  const { device } = await renderGuidance();
  jest.useFakeTimers();

  act(() => {
    device.emitPosition({ ...FIXES_BY_LEG[0][1], timestampMs: Date.now() + 1000 });
    jest.advanceTimersByTime(120_000);
  });
  jest.useRealTimers();

  expect(device.spokenTexts.slice(1)).toEqual(['GPS signal lost.']);
});

test('nothing is spoken with the voice off', async () => {
  const app = await renderGuidance();

  await pressButton(app, 'Turn voice off');
  await emitFixes(app, FIXES_BY_LEG[0]);

  expect(app.device.spokenTexts.slice(1)).toEqual([]);
});

test('the screen lock and background location are held from Go until guidance ends', async () => {
  const app = await renderGuidance();
  const { location, screenLock } = app.services;
  const releaseLock = jest.mocked(screenLock.preventLock).mock.results[0].value;
  expect(location.startBackgroundUpdates).toHaveBeenCalledTimes(1);
  expect(releaseLock).not.toHaveBeenCalled();

  await pressButton(app, 'End');
  await pressButton(app, 'Pause trip');

  expect(location.stopBackgroundUpdates).toHaveBeenCalledTimes(1);
  expect(releaseLock).toHaveBeenCalledTimes(1);
});

test('prompts continue while no screen is mounted', async () => {
  const app = await renderGuidance();

  screen.unmount();
  await emitFixes(app, FIXES_BY_LEG[0]);

  expect(app.device.spokenTexts.at(-1)).toBe('You’ve arrived at Camp 1.');
});

test('the system back button asks before it ends guidance', async () => {
  await renderGuidance();

  act(() => navigationRef.goBack());

  expect(screen.getByText('End this trip?')).toBeOnTheScreen();
});

test('the map stops following after a pan, until Recenter', async () => {
  const app = await renderGuidance();
  const { moveCamera } = app.device.mapHandle;
  act(() => app.device.getMapProps().onPanStart?.());
  moveCamera.mockClear();

  await emitFixes(app, FIXES_TO_HIGHWAY);
  expect(moveCamera).not.toHaveBeenCalled();

  await pressButton(app, 'Recenter');
  expect(moveCamera.mock.lastCall?.[0].center.lat).toBeCloseTo(FIXES_TO_HIGHWAY[149].lat, 4);
});

test('Next stops lists the nearest fuel and overnight stops that fit the rig', async () => {
  await renderGuidance({ handlers: buildStopHandlers() });

  expect(await screen.findByLabelText('Next fuel: Mesa Fuel, 3.5 mi ahead on the right')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next overnight stop: Pine RV, 8.0 mi ahead on the left')).toBeOnTheScreen();
});

test.each([
  ['once for a complete list', true, 1],
  ['never for an incomplete list', false, 0],
])('the last station before a fuel gap is spoken %s', async (_, isComplete, expectedCount) => {
  const app = await renderGuidance({ rig: buildRig({ rangeMi: 6 }), handlers: buildStopHandlers({ isComplete }) });
  await screen.findByLabelText(/^Next fuel/);

  await emitFixes(app, FIXES_BY_LEG[0]);

  const notices = app.device.spokenTexts.filter((text) => text.includes('Last fuel for 6.5 miles: Mesa Fuel'));
  expect(notices).toHaveLength(expectedCount);
});
