import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenLockService } from '../shared/services/device';

let requestCount = 0;

/** Both calls reject on Android when the app has no activity, as when only the car display is open. */
function logFailure(error: unknown): void {
  console.warn('Keep-awake request failed', error);
}

export const screenLock: ScreenLockService = {
  preventLock: () => {
    // The screen stays on while any tag is active.
    const tag = `screen-lock-${++requestCount}`;
    activateKeepAwakeAsync(tag).catch(logFailure);
    return () => void deactivateKeepAwake(tag).catch(logFailure);
  },
};
