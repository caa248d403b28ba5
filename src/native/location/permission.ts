import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationPermission } from '../../shared/services/device';

let wasRequestDenied = false;

export async function getPermission(): Promise<LocationPermission> {
  const { granted, canAskAgain } = await getForegroundPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  // Android reports an expired "Only this time" grant as denied, although a request would prompt again.
  return canAskAgain && !wasRequestDenied ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<LocationPermission> {
  const { granted } = await requestForegroundPermissionsAsync();
  wasRequestDenied = !granted;
  return granted ? 'granted' : 'denied';
}
