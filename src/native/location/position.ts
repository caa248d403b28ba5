import type { LocationObject } from 'expo-location';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { PositionFix } from '../../shared/services/device';
import { createSharedWatch } from '../sharedWatch';

export const UPDATE_INTERVAL_MS = 1000;
const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10_000;
/** Below this speed the course is noise, and Android reports a missing course as 0. */
const MIN_COURSE_SPEED_MPS = 0.5;
/** A fix that is older than the latest by more than this means that the phone's clock was set back. */
const MAX_FIX_DELAY_MS = 30_000;

let latestTimestampMs = 0;

/** iOS reports an unknown accuracy, speed or course as a negative number. */
function parseMeasurement(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertPosition({ coords, timestamp }: GeoPosition | LocationObject): PositionFix {
  const speedMps = parseMeasurement(coords.speed);
  const isMoving = speedMps !== null && speedMps >= MIN_COURSE_SPEED_MPS;
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: parseMeasurement(coords.accuracy) ?? Infinity,
    courseDeg: isMoving ? parseMeasurement(coords.heading) : null,
    speedMps,
    timestampMs: timestamp,
  };
}

// The library applies only the first watcher's options.
const positionWatch = createSharedWatch<PositionFix>(() => {
  latestTimestampMs = 0;
  const watchId = Geolocation.watchPosition(publishPosition, (error) => console.warn('Position watch failed', error), {
    accuracy: { android: 'high', ios: 'bestForNavigation' },
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: UPDATE_INTERVAL_MS,
    fastestInterval: UPDATE_INTERVAL_MS,
    forceRequestLocation: true,
    showsBackgroundLocationIndicator: true,
  });
  return () => Geolocation.clearWatch(watchId);
});

export const watchPosition = positionWatch.subscribe;

/** Passes `position` to the listeners unless it is outdated: the watch and the background task report the same fixes. */
export function publishPosition(position: GeoPosition | LocationObject): void {
  const delayMs = latestTimestampMs - position.timestamp;
  if (delayMs < 0 || delayMs > MAX_FIX_DELAY_MS) {
    latestTimestampMs = position.timestamp;
    positionWatch.emit(convertPosition(position));
  }
}

export function getCurrentPosition(): Promise<PositionFix> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      (position) => resolve(convertPosition(position)),
      ({ code, message }) => reject(new Error(`Position request failed: code=${code}, message=${message}`)),
      {
        enableHighAccuracy: true,
        forceRequestLocation: true,
        distanceFilter: 0,
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}
