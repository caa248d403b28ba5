import type { Route, StopList } from '../../../shared/api/types';
import type { Unsubscribe } from '../../../shared/services/device';
import { canRefuelAt, findFuelGaps } from '../../../shared/trip/fuelGaps';
import { requireRig } from '../../../store/rig/rigStore';
import { loadStopList } from '../../../store/stops/stopLists';
import { dispatchEvent, getSession, useGuidanceStore } from './guidanceStore';

const RETRY_INTERVAL_MS = 30_000;
const MISSING_LIST: StopList = { stops: [], isComplete: false };

/** Resolves with whether both lists are complete. */
async function loadRoadsideStops(route: Route): Promise<boolean> {
  const { routeId } = route;
  const [fuel, overnight] = await Promise.all([
    loadStopList(routeId, 'fuel').catch(() => MISSING_LIST),
    loadStopList(routeId, 'overnight').catch(() => MISSING_LIST),
  ]);
  if (getSession()?.navigation.plan.route !== route) {
    return false;
  }
  const rig = requireRig();
  // A gap in an incomplete list may be only missing data.
  const gaps = fuel.isComplete ? findFuelGaps(fuel.stops, route.distanceMi, rig) : [];
  const fuelNotices = gaps.flatMap(({ lastStop, startMile, distanceMi }) =>
    lastStop === null ? [] : { routeMile: startMile, stationName: lastStop.place.name, gapMi: distanceMi },
  );
  const roadsideStops = {
    routeId,
    fuel: fuel.stops.filter((stop) => canRefuelAt(stop, rig)),
    overnight: overnight.stops.filter(({ fits }) => fits),
  };
  dispatchEvent({ type: 'fuelNoticesLoaded', fuelNotices }, { roadsideStops });
  return fuel.isComplete && overnight.isComplete;
}

/** Loads the stop lists of each route that guidance follows. Later fixes trigger retries until both are complete. */
export function watchRoadsideStops(): Unsubscribe {
  let lastLoad: { route: Route; startedAtMs: number; isComplete: boolean } | undefined;

  const loadIfDue = async (): Promise<void> => {
    const route = getSession()?.navigation.plan.route;
    const isRetryDue = lastLoad?.isComplete === false && Date.now() - lastLoad.startedAtMs >= RETRY_INTERVAL_MS;
    if (route !== undefined && (route !== lastLoad?.route || isRetryDue)) {
      const load = { route, startedAtMs: Date.now(), isComplete: false };
      lastLoad = load;
      load.isComplete = await loadRoadsideStops(route);
    }
  };

  void loadIfDue();
  return useGuidanceStore.subscribe(() => void loadIfDue());
}
