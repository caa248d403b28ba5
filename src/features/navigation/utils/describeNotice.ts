import { t } from '../../../i18n';
import type { UnitSystem } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { formatDistance } from '../../../shared/format/travel';
import { isAccurate } from '../machine/fixes';
import { findFollowingManeuver, findNextManeuver } from '../machine/progress';
import { findFuelNoticeAhead, listWarningsAhead } from '../machine/prompts';
import type { NavigatingState } from '../machine/types';
import { listPlanWarnings } from './describeGuidance';

const NEAR_FOLLOWING_DISTANCE_MI = 1;

export interface GuidanceNotice {
  icon: IconName;
  text: string;
  /** Set for a notice about a point ahead. */
  distanceMi?: number;
}

/** The most severe route warning ahead, or else the last station before a fuel gap. */
export function describeHazardAhead(state: NavigatingState, units: UnitSystem): GuidanceNotice | null {
  const { plan, routeMile } = state;
  const route = { ...plan.route, warnings: listWarningsAhead(state) };
  const warning = listPlanWarnings({ ...plan, route }, [], units).at(0);
  if (warning !== undefined) {
    return { icon: warning.icon, text: warning.title, distanceMi: warning.routeMile - routeMile };
  }
  const fuelNotice = findFuelNoticeAhead(state);
  if (fuelNotice === null) {
    return null;
  }
  const values = { distance: formatDistance(fuelNotice.gapMi, units), name: fuelNotice.stationName };
  const text = t('navigation.notices.fuelGap', values);
  return { icon: 'gas-station-off', text, distanceMi: fuelNotice.routeMile - routeMile };
}

function describeConnection({ replan }: NavigatingState, isOffline: boolean): GuidanceNotice | null {
  if (isOffline) {
    return { icon: 'cloud-off-outline', text: t('navigation.notices.offline') };
  }
  return replan && { icon: 'routes', text: t(`navigation.notices.${replan.failure ? 'savedRoute' : 'rerouting'}`) };
}

function isFollowingManeuverNear(state: NavigatingState): boolean {
  const following = findFollowingManeuver(state, findNextManeuver(state));
  return following !== null && following.routeMile - state.routeMile <= NEAR_FOLLOWING_DISTANCE_MI;
}

interface NoticeInputs {
  units: UnitSystem;
  isOffline: boolean;
  isFixStale: boolean;
}

/** The most urgent condition, or null when the following maneuver, which it would replace, matters more. */
export function describeNotice(
  state: NavigatingState,
  { units, isOffline, isFixStale }: NoticeInputs,
): GuidanceNotice | null {
  if (isFixStale || (state.fix !== null && !isAccurate(state.fix))) {
    return { icon: 'crosshairs-question', text: t('navigation.notices.weakGps') };
  }
  const connectionNotice = isFollowingManeuverNear(state) ? null : describeConnection(state, isOffline);
  return describeHazardAhead(state, units) ?? connectionNotice;
}
