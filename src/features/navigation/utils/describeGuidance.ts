import { t } from '../../../i18n';
import type { Maneuver, UnitSystem, Waypoint } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { measureDistanceM } from '../../../shared/geometry/distance';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import { listTripWarnings, type TripWarning } from '../../../shared/trip/routeWarnings';
import {
  findFollowingManeuver,
  findNextManeuver,
  getArrival,
  getDeparture,
  getRouteMile,
  estimateTravel,
  startsWithTurnAround,
  type TravelEstimate,
} from '../machine/progress';
import type { GuidancePlan, NavigatingState, NavigationState, ReplanFailure, ReplanReason } from '../machine/types';
import { describeReplanFailure } from './promptText';

const NEAR_STOP_DISTANCE_M = 1600;

export interface ManeuverBanner {
  kind: 'maneuver';
  maneuver: Maneuver;
  following: Maneuver | null;
  distanceMi: number;
  title: string;
}

export interface MessageBanner {
  kind: 'message';
  icon: IconName;
  isWarning: boolean;
  title: string;
  detail: string | null;
}

function describeReplan(reason: Exclude<ReplanReason, 'tripChanged'>, failure: ReplanFailure | null): MessageBanner {
  return {
    kind: 'message',
    icon: reason === 'offRoute' ? 'map-marker-question' : 'alert-octagon',
    isWarning: true,
    title: t(`navigation.replan.titles.${reason}`),
    detail: failure === null ? t(`navigation.replan.progress.${reason}`) : describeReplanFailure(reason, failure),
  };
}

/** The road that the maneuver leads onto, or the stop. */
export function getManeuverTitle({ kind, roadName, instruction }: Maneuver, stop: Waypoint): string {
  return kind === 'arrive' ? stop.name : (roadName ?? instruction.replace(/\.$/, ''));
}

/** The next maneuver, or why there is none to follow. */
export function describeBanner(state: NavigatingState): ManeuverBanner | MessageBanner {
  const { plan, tracking, replan, fix } = state;
  if (replan !== null && replan.reason !== 'tripChanged') {
    return describeReplan(replan.reason, replan.failure);
  }
  if (tracking.status === 'offRoute') {
    return describeReplan('offRoute', replan?.failure ?? null);
  }
  if (tracking.status === 'locating') {
    const detail = fix === null ? null : t('navigation.banner.locatingWeak');
    return { kind: 'message', icon: 'crosshairs', isWarning: false, title: t('navigation.banner.locating'), detail };
  }
  if (tracking.status === 'joining') {
    const detail = getDeparture(plan.route, state.firstLegIndex).instruction;
    return startsWithTurnAround(state)
      ? {
          kind: 'message',
          icon: 'arrow-u-down-left-bold',
          isWarning: true,
          title: t('navigation.banner.turnAround'),
          detail,
        }
      : { kind: 'message', icon: 'navigation', isWarning: false, title: t('navigation.banner.joining'), detail };
  }
  const maneuver = findNextManeuver(state);
  return {
    kind: 'maneuver',
    maneuver,
    following: findFollowingManeuver(state, maneuver),
    distanceMi: Math.max(0, maneuver.routeMile - state.routeMile),
    title: getManeuverTitle(maneuver, plan.stops[state.legIndex]),
  };
}

export function listPlanWarnings(
  { route, stops }: GuidancePlan,
  fuelGaps: FuelGap[],
  units: UnitSystem,
): TripWarning[] {
  // A warning's `waypointIndex` counts the origin, which is not one of the plan's stops.
  const origin = { ...stops[0], name: t('navigation.origin') };
  return listTripWarnings({ route, waypoints: [origin, ...stops], fuelGaps, units });
}

export function estimateTravelToStop(state: NavigationState): TravelEstimate {
  const { route } = state.plan;
  return estimateTravel(route, getRouteMile(state), getArrival(route, state.legIndex).routeMile);
}

/** "51 mi · 58 min". */
export function formatTravelEstimate({ distanceMi, durationMin }: TravelEstimate, units: UnitSystem): string {
  return joinFacts([formatDistance(distanceMi, units), formatDuration(durationMin)]);
}

/** "Stop 1 of 3". `waypoints` are the trip's, since a plan made while driving omits the reached ones. */
export function describeStopPosition(stop: Waypoint, waypoints: Waypoint[]): string {
  const number = waypoints.findIndex(({ id }) => id === stop.id);
  const total = waypoints.length - 1;
  if (number < 1) {
    return t('navigation.preview.nextStop');
  }
  return total === 1 ? t('navigation.destination') : t('navigation.stop.position', { number, total });
}

export function formatExitLabel({ exitNumber }: Maneuver): string | null {
  return exitNumber === null ? null : t('navigation.banner.exit', { exitNumber });
}

export function isNearStop({ plan, legIndex, fix }: NavigationState): boolean {
  const targets = [plan.stops[legIndex], getArrival(plan.route, legIndex)];
  return fix !== null && targets.some((target) => measureDistanceM(fix, target) <= NEAR_STOP_DISTANCE_M);
}
