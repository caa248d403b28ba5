import { focusManager } from '@tanstack/react-query';
import { t } from '../../../i18n';
import type { Services } from '../../../shared/services';
import type { LocationService, Unsubscribe } from '../../../shared/services/device';
import { showToast } from '../../../shared/toast';
import { dispatchEvent } from './guidanceStore';
import { trackPosition, usePositionStore } from './positionStore';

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

/** Feeds fixes to the state machine, also while the screen is locked. */
export function watchLocation(services: Services): Unsubscribe {
  const stopFunctions = [
    usePositionStore.subscribe(({ fix }, previousState) => {
      if (fix !== null && fix !== previousState.fix) {
        dispatchEvent({ type: 'fix', fix });
      }
    }),
    trackPosition(services),
    keepBackgroundUpdates(services.location),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
