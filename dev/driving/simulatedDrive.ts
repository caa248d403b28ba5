import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { getSession, useGuidanceStore } from '../../src/features/navigation/guidance/guidanceStore';
import { getArrival, getDeparture } from '../../src/features/navigation/machine/progress';
import { isRouteUnsafe } from '../../src/features/navigation/machine/replanning';
import type { NavigatingState } from '../../src/features/navigation/machine/types';
import { advanceRouteMile, FIX_INTERVAL_MS, simulateFix } from '../../src/features/navigation/utils/simulatedFix';
import { moveCoordinate } from '../../src/shared/geometry/distance';
import type { PositionFix } from '../../src/shared/services/device';

const DENVER_FIX: PositionFix = {
  lat: 39.7392,
  lon: -104.9847,
  accuracyM: 5,
  courseDeg: 270,
  speedMps: 0,
  timestampMs: 0,
};
const OFF_ROUTE_SPEED_MPS = 12;
const MAX_OFF_ROUTE_DISTANCE_M = 360;

interface Vehicle {
  fix: PositionFix;
  routeId: string | null;
  routeMile: number;
  /** The distance to the right of the route. */
  offsetM: number;
}

interface DriveState {
  /** Simulated seconds per second. Zero parks the vehicle. */
  speedFactor: number;
  isLeavingRoute: boolean;
  isSignalLost: boolean;
  /** Where the vehicle is after a reload. */
  savedVehicle: Vehicle;
}

export const useDriveState = create<DriveState>()(
  persist(
    (): DriveState => ({
      speedFactor: 5,
      isLeavingRoute: false,
      isSignalLost: false,
      savedVehicle: { fix: DENVER_FIX, routeId: null, routeMile: 0, offsetM: 0 },
    }),
    { name: 'preview-drive' },
  ),
);

let vehicle = useDriveState.getState().savedVehicle;
/** Runs ahead of the real clock at higher speeds. Guidance takes its time from the fixes. */
let clockMs = Date.now();

export function getVehicleFix(): PositionFix {
  return { ...vehicle.fix, timestampMs: clockMs };
}

function parkVehicle(): Vehicle {
  return { ...vehicle, fix: { ...vehicle.fix, speedMps: 0 } };
}

/** Drives away from the route at a right angle, or back to it. */
function driveBesideRoute({ plan }: NavigatingState, direction: 1 | -1): Vehicle {
  const offsetM = vehicle.offsetM + direction * OFF_ROUTE_SPEED_MPS;
  if (offsetM > MAX_OFF_ROUTE_DISTANCE_M) {
    return parkVehicle();
  }
  const routeFix = simulateFix(plan.route, vehicle.routeMile, clockMs);
  const roadHeadingDeg = routeFix.courseDeg ?? 0;
  const courseDeg = (roadHeadingDeg + direction * 90 + 360) % 360;
  const position = moveCoordinate(routeFix, roadHeadingDeg + 90, offsetM);
  return { ...vehicle, offsetM, fix: { ...routeFix, ...position, courseDeg, speedMps: OFF_ROUTE_SPEED_MPS } };
}

function moveToMile({ plan: { route } }: NavigatingState, routeMile: number): Vehicle {
  return { fix: simulateFix(route, routeMile, clockMs), routeId: route.routeId, routeMile, offsetM: 0 };
}

function driveVehicle(state: NavigatingState): Vehicle {
  const { isLeavingRoute } = useDriveState.getState();
  if (isLeavingRoute || vehicle.offsetM > 0) {
    return driveBesideRoute(state, isLeavingRoute ? 1 : -1);
  }
  const stopMile = getArrival(state.plan.route, state.legIndex).routeMile;
  const routeMile = Math.min(stopMile, advanceRouteMile(state.plan.route, vehicle.routeMile));
  return routeMile === vehicle.routeMile ? parkVehicle() : moveToMile(state, routeMile);
}

/** Advances the simulation by one second. The vehicle waits at each stop, and while directions are paused. */
export function advanceDrive(shouldMove: boolean): void {
  const state = getSession()?.navigation;
  clockMs += FIX_INTERVAL_MS;
  vehicle = shouldMove && state?.phase === 'navigating' && !isRouteUnsafe(state) ? driveVehicle(state) : parkVehicle();
}

/** Moves the vehicle to the start of a leg that it is not already on. */
function moveOntoLeg(state: NavigatingState): void {
  const { route } = state.plan;
  const startMile = getDeparture(route, state.firstLegIndex).routeMile;
  const isOnLeg = vehicle.routeMile >= startMile && vehicle.routeMile <= getArrival(route, state.legIndex).routeMile;
  if (vehicle.routeId !== route.routeId || !isOnLeg) {
    vehicle = moveToMile(state, startMile);
    useDriveState.setState({ isLeavingRoute: false });
  }
}

useGuidanceStore.subscribe(({ session }) => {
  if (session?.navigation.phase === 'navigating') {
    moveOntoLeg(session.navigation);
  } else if (session !== null) {
    // The next leg, or the same trip driven again, begins at its own start.
    vehicle = { ...vehicle, routeId: null };
  }
});
addEventListener('pagehide', () => useDriveState.setState({ savedVehicle: vehicle }));
