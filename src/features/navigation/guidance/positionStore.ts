import { create } from 'zustand';
import type { Services } from '../../../shared/services';
import type { PositionFix, Unsubscribe } from '../../../shared/services/device';
import { applyFixToHeading, INITIAL_HEADING_STATE, type HeadingState } from '../utils/heading';

interface PositionState {
  fix: PositionFix | null;
  heading: HeadingState;
  /** While true, only `publishFix` moves the vehicle. */
  areSensorsIgnored: boolean;
}

/** The vehicle's position while `trackPosition` has a caller. Guidance, Free Drive and the car share it. */
export const usePositionStore = create<PositionState>(() => ({
  fix: null,
  heading: INITIAL_HEADING_STATE,
  areSensorsIgnored: false,
}));

export function publishFix(fix: PositionFix): void {
  usePositionStore.setState(({ heading }) => ({ fix, heading: applyFixToHeading(heading, fix) }));
}

function watchSensors({ location, compass }: Services): Unsubscribe {
  let isWatching = true;
  const receiveFix = (fix: PositionFix): void => {
    if (isWatching && !usePositionStore.getState().areSensorsIgnored) {
      publishFix(fix);
    }
  };
  const stopLocation = location.watchPosition(receiveFix);
  const stopCompass = compass.watchHeading((compassDeg) =>
    usePositionStore.setState(({ heading }) => ({ heading: { ...heading, compassDeg } })),
  );
  // This usually precedes the first fix of the watch, which continues if it times out.
  location.getCurrentPosition().then(
    (fix) => usePositionStore.getState().fix === null && receiveFix(fix),
    () => undefined,
  );
  return () => {
    isWatching = false;
    stopLocation();
    stopCompass();
    usePositionStore.setState({ fix: null, heading: INITIAL_HEADING_STATE });
  };
}

let callerCount = 0;
let stopSensors: Unsubscribe | undefined;

/** Runs the sensors until every caller has unsubscribed. Requires the location permission. */
export function trackPosition(services: Services): Unsubscribe {
  if (callerCount++ === 0) {
    stopSensors = watchSensors(services);
  }
  return () => {
    if (--callerCount === 0) {
      stopSensors?.();
    }
  };
}
