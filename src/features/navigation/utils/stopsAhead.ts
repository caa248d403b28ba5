import type { Stop, StopCategory } from '../../../shared/api/types';
import { STOP_CATEGORIES } from '../../../store/stops/stopLists';
import type { GuidanceSession } from '../guidance/guidanceStore';
import { findIndexAfterMile, getRouteMile } from '../machine/progress';

export interface StopAhead {
  category: StopCategory;
  stop: Stop;
  distanceMi: number;
}

/** The next fuel stop and the next overnight stop, the farther first. */
export function listStopsAhead({ navigation, roadsideStops }: GuidanceSession): StopAhead[] {
  if (roadsideStops?.routeId !== navigation.plan.route.routeId) {
    return [];
  }
  const routeMile = getRouteMile(navigation);
  return STOP_CATEGORIES.flatMap((category) => {
    const stop = roadsideStops[category].at(findIndexAfterMile(roadsideStops[category], routeMile));
    return stop === undefined ? [] : { category, stop, distanceMi: stop.routeMile - routeMile };
  }).sort((first, second) => second.distanceMi - first.distanceMi);
}
