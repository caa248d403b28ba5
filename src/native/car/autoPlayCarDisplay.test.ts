import { Platform } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import type { CarApp, CarGuidance, CarLeg, CarOverlay, CarView } from '../../shared/services/car';
import { FLAGSTAFF, KINGMAN } from '../../testing/builders';
import { autoPlayCarDisplay } from './autoPlayCarDisplay';

// The library's own JavaScript runs. Only its native objects are replaced, each method by a mock.
jest.mock('react-native-nitro-modules', () => {
  const methods: Record<string, jest.Mock> = {};
  const hybridObject = new Proxy(methods, { get: (_, name: string) => (methods[name] ??= jest.fn(() => () => {})) });
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const native: Record<string, jest.Mock> = NitroModules.createHybridObject<any>('AutoPlay');

const ESTIMATE = { distance: { value: 0.3, unit: 'mi' }, durationMin: 2 } as const;
const LEG: CarLeg = { id: 'leg-1', origin: KINGMAN, stop: { ...FLAGSTAFF, name: 'Camp 1' }, estimate: ESTIMATE };
const GUIDANCE: CarGuidance = {
  leg: LEG,
  alert: { icon: 'arrow-collapse-vertical', text: '13 ft clearance' },
  banner: {
    kind: 'maneuver',
    next: { id: 'exit', kind: 'exit_right', text: 'Cinder Road', exitLabel: 'Exit 201', estimate: ESTIMATE },
    following: null,
  },
};
const action = { label: 'Go', onPress: jest.fn() };
const onDismiss = jest.fn();
const PREVIEW: CarOverlay = { kind: 'preview', title: 'Trip', detail: 'Routed', leg: LEG, start: action, onDismiss };
const LIST: CarOverlay = { kind: 'list', title: 'Trips', rows: [], emptyMessage: 'Plan a trip', onDismiss };
const MESSAGE: CarOverlay = { kind: 'message', title: 'Arrived', detail: 'Camp 1', actions: [action], onDismiss };
const app: CarApp = {
  Map: () => null,
  onConnect: jest.fn(),
  onDisconnect: jest.fn(),
  onSystemThemeChange: jest.fn(),
  onNavigationCancel: jest.fn(),
  onTestDriveEnable: jest.fn(),
};

function emitEvent(eventName: string) {
  native.addListener.mock.calls.find(([name]) => name === eventName)[1]();
}

async function renderView(view: Partial<CarView>) {
  const mapButtons: CarView['mapButtons'] = [{ ...action, icon: 'volume-high' }];
  autoPlayCarDisplay.render({ theme: 'day', guidance: null, overlay: null, actions: [action], mapButtons, ...view });
  await new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  autoPlayCarDisplay.register(app);
  emitEvent('didConnect');
});

test('the navigation session starts before its first maneuver is sent', async () => {
  await renderView({ guidance: GUIDANCE });

  expect(native.startNavigation.mock.invocationCallOrder[0]).toBeLessThan(
    native.updateManeuvers.mock.invocationCallOrder[0],
  );
});

test('a maneuver carries its glyph, exit and distance', async () => {
  await renderView({ guidance: GUIDANCE });

  expect(native.updateManeuvers.mock.lastCall[1]).toMatchObject([
    {
      symbolImage: { fontName: 'car_icons', glyph: expect.any(Number) },
      highwayExitLabel: 'Exit 201',
      travelEstimates: { distanceRemaining: { value: 0.3, unit: 'miles' }, timeRemaining: { seconds: 120 } },
    },
  ]);
});

test('an unchanged view is not sent again', async () => {
  await renderView({ guidance: GUIDANCE, overlay: MESSAGE });
  await renderView({ guidance: GUIDANCE, overlay: { ...MESSAGE } });

  for (const name of [
    'startNavigation',
    'updateManeuvers',
    'showNavigationAlert',
    'setTemplateMapButtons',
    'pushTemplate',
  ]) {
    expect(native[name]).toHaveBeenCalledTimes(1);
  }
});

test('the session that the car starts on Go is stopped when the app starts no guidance', async () => {
  await renderView({ overlay: PREVIEW });
  const onTripStarted = native.showTripSelector.mock.lastCall[5];

  onTripStarted();
  await renderView({ overlay: MESSAGE });

  expect(action.onPress).toHaveBeenCalledTimes(1);
  expect(native.stopNavigation).toHaveBeenCalledTimes(1);
});

test('a template that the driver pops reports a dismissal', async () => {
  await renderView({ overlay: LIST });

  native.createListTemplate.mock.lastCall[0].onPopped();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a template that the app replaces reports no dismissal', async () => {
  await renderView({ overlay: LIST });
  await renderView({ overlay: PREVIEW });

  native.createListTemplate.mock.lastCall[0].onPopped();

  expect(native.popToRootTemplate).toHaveBeenCalledTimes(1);
  expect(onDismiss).not.toHaveBeenCalled();
});

test('nothing is sent after the car disconnects', async () => {
  emitEvent('didDisconnect');

  await renderView({ guidance: GUIDANCE });

  expect(app.onDisconnect).toHaveBeenCalledTimes(1);
  expect(native.startNavigation).not.toHaveBeenCalled();
});

describe('when Android Auto stops navigation', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    native.createMapTemplate.mock.lastCall[0].onStopNavigation();
  });
  afterEach(() => jest.useRealTimers());

  test('guidance is cancelled', () => {
    jest.runAllTimers();

    expect(app.onNavigationCancel).toHaveBeenCalledTimes(1);
  });

  test('guidance continues if a disconnection follows, as when the phone is unplugged', () => {
    emitEvent('didDisconnect');
    jest.runAllTimers();

    expect(app.onNavigationCancel).not.toHaveBeenCalled();
  });
});
