import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { startBackgroundUpdates, stopBackgroundUpdates } from './backgroundUpdates';
import { watchPosition } from './position';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-geolocation-service', () => ({ watchPosition: jest.fn(), clearWatch: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  ActivityType: {},
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const NOTIFICATION = { title: 'Guiding you', body: 'To Moab' };
const POSITION = { timestamp: 1000, coords: { latitude: 39.7, longitude: -105, accuracy: 5, heading: 270, speed: 25 } };
const [, runTask] = defineTask.mock.calls[0];

let registeredOptions;

beforeEach(async () => {
  registeredOptions = null;
  Location.startLocationUpdatesAsync.mockImplementation(async (_, options) => {
    await new Promise(setImmediate);
    registeredOptions = options;
  });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => registeredOptions !== null);
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    registeredOptions = null;
  });
  await stopBackgroundUpdates();
});

test('updates run in a foreground service and never pause', async () => {
  await startBackgroundUpdates(NOTIFICATION);

  expect(registeredOptions).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Guiding you', notificationBody: 'To Moab' },
  });
});

test('a background fix reaches the position listeners', async () => {
  const listener = jest.fn();
  const unsubscribe = watchPosition(listener);
  await startBackgroundUpdates(NOTIFICATION);

  await runTask({ data: { locations: [POSITION] }, error: null });
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 39.7, lon: -105 }));
});

test('a stop during a pending start leaves no task registered', async () => {
  await Promise.all([startBackgroundUpdates(NOTIFICATION), stopBackgroundUpdates()]);

  expect(registeredOptions).toBeNull();
});

test('a task left by a killed process unregisters itself', async () => {
  registeredOptions = {};

  await runTask({ data: { locations: [POSITION] }, error: null });

  expect(registeredOptions).toBeNull();
});

test('a start that the system refuses rejects', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValue(new Error('app is in the background'));

  await expect(startBackgroundUpdates(NOTIFICATION)).rejects.toThrow('app is in the background');
});
