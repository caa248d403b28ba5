import type { CompassService, LocationService, PositionFix } from '../../src/shared/services/device';
import { useDeviceState } from '../preview/deviceState';

const getFix = (): PositionFix => ({
  lat: 39.7392,
  lon: -104.9847,
  accuracyM: 5,
  courseDeg: null,
  speedMps: 0,
  timestampMs: Date.now(),
});

export const simulatedLocation: LocationService = {
  getPermission: async () => (useDeviceState.getState().isLocationDenied ? 'denied' : 'granted'),
  requestPermission: () => simulatedLocation.getPermission(),
  getCurrentPosition: async () => getFix(),
  watchPosition: (listener) => {
    const timer = setInterval(() => listener(getFix()), 1000);
    return () => clearInterval(timer);
  },
  startBackgroundUpdates: async () => {},
  stopBackgroundUpdates: async () => {},
  openSettings: async () => void useDeviceState.setState({ isLocationDenied: false }),
};

export const simulatedCompass: CompassService = { watchHeading: () => () => undefined };
