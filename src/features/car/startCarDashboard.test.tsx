import { act, screen, waitFor } from '@testing-library/react-native';
import type { CarAction, CarView } from '../../shared/services/car';
import { updatePreferences } from '../../store/preferences';
import { getTrip } from '../../store/trips/tripStore';
import { buildRig, buildTrip } from '../../testing/builders';
import type { FakeCarDisplay } from '../../testing/fakeCarDisplay';
import { LOW_CLEARANCE_ROUTE, THREE_STOP_PLAN } from '../navigation/testing/plans';
import {
  emitFixes,
  FIXES_BY_LEG,
  pressButton,
  renderPreview,
  TRIP_ID,
  type TripOptions,
} from '../navigation/testing/renderTrip';

const TRIP_TITLE = 'Kingman to Camp 3';

function listControls({ overlay, actions, mapButtons }: CarView): CarAction[] {
  switch (overlay?.kind) {
    case 'list':
      return overlay.rows;
    case 'preview':
      return [overlay.start];
    case 'message':
      return overlay.actions;
    default:
      return [...actions, ...mapButtons];
  }
}

async function connectCar(options?: TripOptions) {
  const app = await renderPreview(options);
  const car = app.services.carDisplay as FakeCarDisplay;
  await act(async () => car.getApp().onConnect());
  const pressControls = async (...labels: string[]) => {
    for (const label of labels) {
      await waitFor(() => expect(listControls(car.getView()).map((control) => control.label)).toContain(label));
      await act(async () =>
        listControls(car.getView())
          .find((control) => control.label === label)
          ?.onPress(),
      );
    }
  };
  return { app, car, pressControls };
}

async function startInCar(options?: TripOptions) {
  const connection = await connectCar(options);
  await connection.pressControls(TRIP_TITLE, 'Go');
  return connection;
}

test('without a planned trip, the list says to plan one on the phone', async () => {
  const { car } = await connectCar({ trips: [buildTrip()] });

  expect(car.getView().overlay).toMatchObject({ rows: [], emptyMessage: 'Plan a trip on your phone' });
});

test('Go in the car shows the turn banner there and on the phone', async () => {
  const { car } = await startInCar();

  expect(await screen.findByRole('heading', { name: /Turn left, I-40/ })).toBeOnTheScreen();
  expect(car.getView()).toMatchObject({
    overlay: null,
    guidance: { banner: { next: { kind: 'left', text: 'I-40', estimate: { distance: { value: 0.5, unit: 'mi' } } } } },
  });
});

test('Go on the phone replaces the car’s trip list with guidance', async () => {
  const { app, car } = await connectCar();

  await pressButton(app, 'Go');

  await waitFor(() =>
    expect(car.getView()).toMatchObject({ overlay: null, guidance: { leg: { stop: { name: 'Camp 1' } } } }),
  );
});

test('the first Go of a trip waits for the signage disclaimer', async () => {
  const { car, pressControls } = await startInCar({ trip: { disclaimerAcceptedAt: null } });
  expect(car.getView()).toMatchObject({ guidance: null, overlay: { title: 'Posted signs come first' } });

  await pressControls('I understand');

  expect(getTrip(TRIP_ID)?.status).toBe('active');
});

test.each([
  ['Pro isn’t active', { isPro: false }],
  ['Location is off', { locationPermission: 'denied' }],
] as const)('Go is refused with "%s"', async (title, options) => {
  const { car } = await startInCar(options);

  expect(car.getView()).toMatchObject({ guidance: null, overlay: { title } });
});

test('cancelling while a stale route is planned again starts no guidance', async () => {
  let respond = () => {};
  const handlers = { 'POST /route': () => new Promise((resolve) => (respond = () => resolve(THREE_STOP_PLAN.route))) };
  const { car, pressControls } = await startInCar({ rig: buildRig({ heightIn: 160 }), handlers });

  await pressControls('Cancel');
  await act(async () => respond());

  await waitFor(() => expect(getTrip(TRIP_ID)?.plannedRig?.heightIn).toBe(160));
  expect(car.getView().guidance).toBeNull();
});

test('a low clearance ahead is shown as an alert', async () => {
  const { app, car } = await startInCar({ routes: [LOW_CLEARANCE_ROUTE] });

  await emitFixes(app, FIXES_BY_LEG[0].slice(0, 182));

  expect(car.getView().guidance?.alert?.text).toMatch(/13 ft/);
});

test('Continue on the arrival prompt starts the next leg', async () => {
  const { app, car, pressControls } = await startInCar();
  await emitFixes(app, FIXES_BY_LEG[0]);
  expect(car.getView().overlay).toMatchObject({ title: 'You’ve arrived at Camp 1' });

  await pressControls('Continue');

  expect(car.getView().guidance?.leg.stop.name).toBe('Camp 2');
});

test('a stop can be skipped from the car', async () => {
  const { car, pressControls } = await startInCar();

  await pressControls('Stop options', 'Skip this stop');

  expect(car.getView()).toMatchObject({ overlay: null, guidance: { leg: { stop: { name: 'Camp 2' } } } });
});

test('End in the car completes the trip', async () => {
  const { pressControls } = await startInCar();

  await pressControls('End', 'End trip');

  expect(getTrip(TRIP_ID)?.status).toBe('completed');
});

test('when the car cancels navigation, speech stops and the trip stays resumable', async () => {
  const { app, car } = await startInCar();

  await act(async () => car.getApp().onNavigationCancel());

  expect(app.services.speech.stop).toHaveBeenCalled();
  expect(car.getView().overlay).toMatchObject({ rows: [{ detail: 'Resume to Camp 1' }] });
});

test('guidance continues on the phone after the car disconnects', async () => {
  const { app, car } = await startInCar();

  await act(async () => car.getApp().onDisconnect());
  await emitFixes(app, FIXES_BY_LEG[0]);

  expect(screen.getByRole('heading', { name: 'You’ve arrived' })).toBeOnTheScreen();
});

test.each(['day', 'night'] as const)('with the system setting, the map follows the car’s %s mode', async (theme) => {
  const { app, car } = await connectCar({ stack: [] });
  const { Map } = car.getApp();
  screen.rerender(<Map insets={{ top: 0, right: 0, bottom: 0, left: 0 }} />);

  await act(async () => {
    updatePreferences({ mapThemeSource: 'system' });
    car.getApp().onSystemThemeChange(theme);
  });

  expect(app.device.getMapProps().theme).toBe(theme);
});

test('Android Auto’s test drive reaches the first stop without GPS', async () => {
  const { app, car } = await startInCar();
  jest.useFakeTimers();

  act(() => {
    car.getApp().onTestDriveEnable();
    jest.advanceTimersByTime(FIXES_BY_LEG[0].length * 1000);
    car.getApp().onDisconnect();
  });
  jest.useRealTimers();

  await waitFor(() => expect(app.device.spokenTexts.at(-1)).toBe('You’ve arrived at Camp 1.'));
});
