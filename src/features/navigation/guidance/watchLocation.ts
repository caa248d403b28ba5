import { focusManager } from '@tanstack/react-query';
import { t } from '../../../i18n';
import type { Services } from '../../../shared/services';
import type { LocationService, Unsubscribe } from '../../../shared/services/device';
import { showToast } from '../../../shared/toast';
import { getCourseDeg, isAccurate } from '../machine/fixes';
import { dispatchEvent } from './guidanceStore';
import { trackPosition, usePositionStore } from './positionStore';

const SIGNAL_TIMEOUT_MS = 20_000;

/** Starts and stops run in order, so that a slow start cannot outlive its stop. */
let lastOperation: Promise<unknown> = Promise.resolve();

function enqueueOperation(operation: () => Promise<void>): void {
  lastOperation = Promise.allSettled([lastOperation.then(operation)]);
}

/** Android refuses the start while the phone app is in the background, as after Go in the car, so it is retried on focus. */
function keepBackgroundUpdates(location: LocationService): Unsubscribe {
  let hasStarted = false;
  const startUpdates = async (): Promise<void> => {
    if (hasStarted) {
      return;
    }
    try {
      await location.startBackgroundUpdates(t('navigation.backgroundNotification', { returnObjects: true }));
      hasStarted = true;
    } catch {
      showToast({ message: t('navigation.backgroundFailed') });
    }
  };
  enqueueOperation(startUpdates);
  const unsubscribeFocus = focusManager.subscribe((isFocused) => isFocused && enqueueOperation(startUpdates));
  return () => {
    unsubscribeFocus();
    enqueueOperation(() => location.stopBackgroundUpdates());
  };
}

/** Only a moving vehicle can lose the signal: a parked phone may report no fixes. */
function dispatchFixes(): Unsubscribe {
  let signalTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = usePositionStore.subscribe(({ fix }, previousState) => {
    if (fix === null || fix === previousState.fix) {
      return;
    }
    if (isAccurate(fix)) {
      clearTimeout(signalTimer);
      if (getCourseDeg(fix) !== null) {
        signalTimer = setTimeout(() => dispatchEvent({ type: 'signalLost' }), SIGNAL_TIMEOUT_MS);
      }
    }
    dispatchEvent({ type: 'fix', fix });
  });
  return () => {
    unsubscribe();
    clearTimeout(signalTimer);
  };
}

/** Feeds fixes to the state machine, also while the screen is locked. */
export function watchLocation(services: Services): Unsubscribe {
  const stopFunctions = [dispatchFixes(), trackPosition(services), keepBackgroundUpdates(services.location)];
  return () => stopFunctions.forEach((stop) => stop());
}
