import { createStore } from 'zustand';
import { getSession } from '../../src/features/navigation/guidance/guidanceStore';
import { findNextManeuver } from '../../src/features/navigation/machine/progress';
import type { NavigatingState } from '../../src/features/navigation/machine/types';
import { FIX_INTERVAL_MS } from '../../src/features/navigation/utils/simulatedFix';
import type { CompassService, LocationService } from '../../src/shared/services/device';
import { useDeviceState } from '../preview/deviceState';
import { advanceDrive, getVehicleFix, useDriveState } from './simulatedDrive';

const MAX_UPDATES_PER_SECOND = 5;
const TURN_APPROACH_MI = 0.3;

const fixStore = createStore(getVehicleFix);

function emitNextFix(shouldMove: boolean): void {
  advanceDrive(shouldMove);
  if (!useDriveState.getState().isSignalLost && !useDeviceState.getState().isLocationDenied) {
    fixStore.setState(getVehicleFix(), true);
  }
}

function runUpdateLoop(): void {
  const { speedFactor } = useDriveState.getState();
  const fixCount = Math.max(1, speedFactor / MAX_UPDATES_PER_SECOND);
  for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
    emitNextFix(speedFactor > 0);
  }
  setTimeout(runUpdateLoop, (FIX_INTERVAL_MS * fixCount) / Math.max(1, speedFactor));
}
runUpdateLoop();

/** Emits every fix at once, until the vehicle stops or `isDone` holds. */
function fastForward(isDone: (state: NavigatingState) => boolean): void {
  let state;
  do {
    emitNextFix(true);
    state = getSession()?.navigation;
  } while (getVehicleFix().speedMps !== 0 && state?.phase === 'navigating' && !isDone(state));
}

export function driveToNextStop(): void {
  fastForward(() => false);
}

function findNearManeuverIndex(state: NavigatingState): number | null {
  const { index, routeMile } = findNextManeuver(state);
  return routeMile - state.routeMile <= TURN_APPROACH_MI ? index : null;
}

export function driveToNextTurn(): void {
  const startState = getSession()?.navigation;
  if (startState?.phase === 'navigating') {
    fastForward((state) => ![null, findNearManeuverIndex(startState)].includes(findNearManeuverIndex(state)));
  }
}

export const simulatedLocation: LocationService = {
  getPermission: async () => (useDeviceState.getState().isLocationDenied ? 'denied' : 'granted'),
  requestPermission: () => simulatedLocation.getPermission(),
  getCurrentPosition: async () => {
    if (useDriveState.getState().isSignalLost) {
      throw new Error('No position fix: isSignalLost=true');
    }
    return getVehicleFix();
  },
  watchPosition: (listener) => fixStore.subscribe((fix) => listener(fix)),
  startBackgroundUpdates: async () => {},
  stopBackgroundUpdates: async () => {},
  openSettings: async () => void useDeviceState.setState({ isLocationDenied: false }),
};

export const simulatedCompass: CompassService = {
  watchHeading: (listener) => fixStore.subscribe(({ courseDeg }) => listener(courseDeg ?? 0)),
};
