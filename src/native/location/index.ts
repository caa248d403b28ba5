import { Linking } from 'react-native';
import type { LocationService } from '../../shared/services/device';
import { startBackgroundUpdates, stopBackgroundUpdates } from './backgroundUpdates';
import { getPermission, requestPermission } from './permission';
import { getCurrentPosition, watchPosition } from './position';

export const location: LocationService = {
  getPermission,
  requestPermission,
  getCurrentPosition,
  watchPosition,
  startBackgroundUpdates,
  stopBackgroundUpdates,
  openSettings: () => Linking.openSettings(),
};
