import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';
import { PermissionsAndroid, Platform } from 'react-native';
import type { BackgroundNotification } from '../../shared/services/device';
import { publishPosition, UPDATE_INTERVAL_MS } from './position';

const TASK_NAME = 'guidance-location';
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

const runExclusively = pLimit(1);
let areUpdatesRequested = false;

// The task is defined at module scope because the system can run it before any component mounts.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (!areUpdatesRequested) {
    // The registration outlives a process that was killed during guidance.
    await stopBackgroundUpdates();
  } else if (error) {
    console.warn('Background location update failed', error);
  } else {
    data.locations.forEach(publishPosition);
  }
});

/** Without this permission the foreground service still runs, but its notification is hidden. */
function requestNotificationPermission(): void {
  if (Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS).catch((error: unknown) =>
      console.warn('Notification permission request failed', error),
    );
  }
}

/** Needs only the while-in-use permission. On Android it rejects unless the app is in the foreground. */
export async function startBackgroundUpdates({ title, body }: BackgroundNotification): Promise<void> {
  areUpdatesRequested = true;
  await runExclusively(() =>
    Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: UPDATE_INTERVAL_MS,
      distanceInterval: 0,
      // The iOS implementation defaults to true, although the types say false.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body, killServiceOnDestroy: true },
    }),
  );
  // Requested afterwards, because its dialog takes the app out of the foreground.
  requestNotificationPermission();
}

export function stopBackgroundUpdates(): Promise<void> {
  areUpdatesRequested = false;
  return runExclusively(async () => {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  });
}
