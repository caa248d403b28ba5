import type { Unsubscribe } from '../../shared/services/device';
import { getSession } from '../navigation/guidance/guidanceStore';
import { publishFix, usePositionStore } from '../navigation/guidance/positionStore';
import { advanceRouteMile, FIX_INTERVAL_MS, simulateFix } from '../navigation/utils/simulatedFix';

function publishNextFix(): void {
  const state = getSession()?.navigation;
  if (state?.phase === 'navigating') {
    const { route } = state.plan;
    publishFix(simulateFix(route, advanceRouteMile(route, state.routeMile), Date.now()));
  }
}

/** Android Auto requires this of a navigation app: on its request, the app drives its own routes. */
export function startTestDrive(): Unsubscribe {
  usePositionStore.setState({ areSensorsIgnored: true, fix: null });
  const timer = setInterval(publishNextFix, FIX_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    usePositionStore.setState({ areSensorsIgnored: false });
  };
}
