import Geolocation from 'react-native-geolocation-service';
import { getCurrentPosition, publishPosition, watchPosition } from './position';

jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

function buildPosition({ timestamp = 1000, ...coords } = {}) {
  return { timestamp, coords: { latitude: 39.7, longitude: -105, accuracy: 5, heading: 270, speed: 25, ...coords } };
}

function readFix(coords) {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) => onSuccess(buildPosition(coords)));
  return getCurrentPosition();
}

beforeEach(() => jest.clearAllMocks());

test('a position is converted to a fix', async () => {
  expect(await readFix()).toEqual({
    lat: 39.7,
    lon: -105,
    accuracyM: 5,
    courseDeg: 270,
    speedMps: 25,
    timestampMs: 1000,
  });
});

test.each([
  ['a negative course', { heading: -1 }],
  ['the course of a stationary phone', { heading: 0, speed: 0 }],
])('%s is unknown', async (_, coords) => {
  expect((await readFix(coords)).courseDeg).toBeNull();
});

test('a negative accuracy is not taken for a precise fix', async () => {
  expect((await readFix({ accuracy: -1 })).accuracyM).toBe(Infinity);
});

test('a failed position request rejects with its cause', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) => onError({ code: 3, message: 'timed out' }));

  await expect(getCurrentPosition()).rejects.toThrow('code=3, message=timed out');
});

test('the watch reports every second, at any distance', () => {
  watchPosition(jest.fn())();

  expect(Geolocation.watchPosition.mock.calls[0][2]).toMatchObject({
    distanceFilter: 0,
    interval: 1000,
    fastestInterval: 1000,
    enableHighAccuracy: true,
  });
});

test.each([
  ['repeated and out-of-order fixes are dropped', [1000, 1000, 3000, 2000], [1000, 3000]],
  ['fixes continue after the clock is set back', [3_600_000, 1000, 2000], [3_600_000, 1000, 2000]],
])('%s', (_, publishedTimestamps, expectedTimestamps) => {
  const timestamps = [];
  const unsubscribe = watchPosition((fix) => timestamps.push(fix.timestampMs));

  publishedTimestamps.forEach((timestamp) => publishPosition(buildPosition({ timestamp })));
  unsubscribe();

  expect(timestamps).toEqual(expectedTimestamps);
});
