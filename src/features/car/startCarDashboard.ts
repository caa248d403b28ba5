import type { Services } from '../../shared/services';
import type { Unsubscribe } from '../../shared/services/device';
import { useRigStore } from '../../store/rig/rigStore';
import { useTripStore } from '../../store/trips/tripStore';
import { pauseTrip } from '../navigation/guidance/guidanceActions';
import { getSession, useGuidanceStore, type GuidanceSession } from '../navigation/guidance/guidanceStore';
import { trackPosition } from '../navigation/guidance/positionStore';
import { showMap, showScreen, useCarStore } from './carStore';
import { subscribeToThemeInputs } from './carTheme';
import { createCarMap } from './createCarMap';
import { startTestDrive } from './startTestDrive';
import { buildCarView } from './views/buildCarView';

const SCREENS_BY_PHASE = { idle: 'trips', navigating: 'map', arrived: 'arrival' } as const;

function showPhaseScreen(): void {
  showScreen({ kind: SCREENS_BY_PHASE[getSession()?.navigation.phase ?? 'idle'] });
}

/** Changes when guidance starts, ends, arrives or moves on to another stop. */
function getPhaseKey(session: GuidanceSession | null): string | undefined {
  const state = session?.navigation;
  return state && `${state.phase}:${state.plan.stops[state.legIndex].id}`;
}

/** Shows the vehicle on the map outside guidance too. The car never prompts for the permission. */
function trackPositionIfPermitted(services: Services): Unsubscribe {
  const tracking = services.location
    .getPermission()
    .then((permission) => (permission === 'granted' ? trackPosition(services) : undefined));
  return () => void tracking.then((stopTracking) => stopTracking?.());
}

function startRendering(services: Services): Unsubscribe[] {
  const renderView = (): void => services.carDisplay.render(buildCarView(services.location));
  return [
    subscribeToThemeInputs(renderView),
    useTripStore.subscribe(renderView),
    useRigStore.subscribe(renderView),
    useGuidanceStore.subscribe(({ session }, previousState) =>
      getPhaseKey(session) === getPhaseKey(previousState.session) ? renderView() : showPhaseScreen(),
    ),
  ];
}

/** Renders the stores on the car's display while one is connected. Guidance outlasts the connection. */
export function startCarDashboard(services: Services): Unsubscribe {
  const stopFunctions: Unsubscribe[] = [];
  const disconnect = (): void => {
    stopFunctions.splice(0).forEach((stop) => stop());
    showMap();
  };
  const unregister = services.carDisplay.register({
    Map: createCarMap(services),
    onConnect: () => {
      stopFunctions.push(...startRendering(services), trackPositionIfPermitted(services));
      showPhaseScreen();
    },
    onDisconnect: disconnect,
    onSystemThemeChange: (systemTheme) => useCarStore.setState({ systemTheme }),
    onNavigationCancel: pauseTrip,
    onTestDriveEnable: () => void stopFunctions.push(startTestDrive()),
  });
  return () => {
    unregister();
    disconnect();
  };
}
