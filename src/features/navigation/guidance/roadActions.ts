import { t } from '../../../i18n';
import type { AvoidedRoad } from '../../../shared/api/types';
import { hideToast, showToast } from '../../../shared/toast';
import { requireTrip, updateTrip } from '../../../store/trips/tripStore';
import { getRouteMile } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import type { NavigatingState } from '../machine/types';
import { findRoadAhead, isRoadOnRoute } from '../utils/avoidedRoads';
import type { GuidanceAction } from './guidanceActions';
import { getSession } from './guidanceStore';

/** The server's limit for one route request. */
const MAX_AVOIDED_ROAD_COUNT = 50;

function canAvoidRoad(state: NavigatingState): boolean {
  return ['onRoute', 'joining'].includes(state.tracking.status) && !isRouteUnsafe(state);
}

/** Also hides the toast that confirmed avoiding a road. */
function removeAvoidedRoads(tripId: string, shouldRemove: (road: AvoidedRoad) => boolean): void {
  hideToast();
  updateTrip(tripId, (trip) => ({ ...trip, avoidedRoads: trip.avoidedRoads.filter((road) => !shouldRemove(road)) }));
}

/** Saves the road on the trip. `watchTrip` then re-plans, as it does for a road avoided on another phone. */
function avoidRoadAhead(): void {
  const session = getSession();
  if (session?.navigation.phase !== 'navigating' || !canAvoidRoad(session.navigation)) {
    return;
  }
  const { tripId } = session;
  if (requireTrip(tripId).avoidedRoads.length >= MAX_AVOIDED_ROAD_COUNT) {
    showToast({ message: t('navigation.avoid.limit', { limit: MAX_AVOIDED_ROAD_COUNT }) });
    return;
  }
  const road = findRoadAhead(session.navigation);
  updateTrip(tripId, (trip) => ({ ...trip, avoidedRoads: [...trip.avoidedRoads, road] }));
  showToast({
    message: t('navigation.avoid.confirmation', { road: road.roadName ?? t('navigation.avoid.unnamedRoad') }),
    action: {
      label: t('common.undo'),
      onPress: () => removeAvoidedRoads(tripId, ({ lat, lon }) => lat === road.lat && lon === road.lon),
    },
  });
}

/** Stops avoiding the roads that the current route uses, which resumes its directions. */
function allowRoadAhead(): void {
  const session = getSession();
  if (session !== null) {
    const { tripId, navigation } = session;
    removeAvoidedRoads(tripId, (road) => isRoadOnRoute(road, navigation.plan.route, getRouteMile(navigation)));
  }
}

export function findAvoidRoadAction(state: NavigatingState): GuidanceAction | null {
  return canAvoidRoad(state) ? { icon: 'cancel', label: t('navigation.avoid.action'), onPress: avoidRoadAhead } : null;
}

/** Offered once planning around the road has failed. It must not take the position of Avoid, which a double tap would undo. */
export function findAllowRoadAction({ replan }: NavigatingState): GuidanceAction | null {
  const hasFailed = replan?.reason === 'avoidedRoad' && replan.failure !== null;
  return hasFailed ? { icon: 'undo', label: t('navigation.avoid.resume'), onPress: allowRoadAhead } : null;
}
