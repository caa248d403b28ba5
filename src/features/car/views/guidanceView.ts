import { t } from '../../../i18n';
import type { Maneuver, UnitSystem } from '../../../shared/api/types';
import type { CarAction, CarActions, CarBanner, CarManeuver, CarOverlay, CarView } from '../../../shared/services/car';
import { endTrip, listStopActions, pauseTrip } from '../../navigation/guidance/guidanceActions';
import { findAllowRoadAction, findAvoidRoadAction } from '../../navigation/guidance/roadActions';
import { estimateTravel, hasNextLeg } from '../../navigation/machine/progress';
import type { ArrivedState, NavigatingState, NavigationState } from '../../navigation/machine/types';
import {
  describeBanner,
  formatExitLabel,
  formatTravelEstimate,
  getManeuverTitle,
} from '../../navigation/utils/describeGuidance';
import { describeHazardAhead } from '../../navigation/utils/describeNotice';
import { startNextLeg } from '../carActions';
import { showMap, showScreen, type CarScreen } from '../carStore';
import { buildCarEstimate, buildCarLeg } from './carEstimates';

type GuidanceView = Pick<CarView, 'guidance' | 'overlay' | 'actions'>;

function buildBanner(state: NavigatingState, units: UnitSystem): CarBanner {
  const banner = describeBanner(state);
  if (banner.kind === 'message') {
    return banner;
  }
  const { route, stops } = state.plan;
  const buildManeuver = (maneuver: Maneuver, startMile: number): CarManeuver => ({
    id: `${route.routeId}:${state.legIndex}:${maneuver.index}`,
    kind: maneuver.kind,
    text: getManeuverTitle(maneuver, stops[state.legIndex]),
    exitLabel: formatExitLabel(maneuver),
    estimate: buildCarEstimate(estimateTravel(route, startMile, maneuver.routeMile), units),
  });
  return {
    kind: 'maneuver',
    next: buildManeuver(banner.maneuver, state.routeMile),
    following: banner.following && buildManeuver(banner.following, banner.maneuver.routeMile),
  };
}

/** A list, since its back button cancels. CarPlay's message has none. */
function buildMenu(title: string, actions: (CarAction & { description: string })[]): CarOverlay {
  const rows = actions.map(({ label, description, onPress }) => ({ id: label, label, detail: description, onPress }));
  return { kind: 'list', title, rows, emptyMessage: t('car.noOptions'), onDismiss: showMap };
}

function buildEndMenu(): CarOverlay {
  return buildMenu(t('navigation.end.title'), [
    { label: t('navigation.end.pause'), description: t('car.pauseDescription'), onPress: pauseTrip },
    { label: t('navigation.end.complete'), description: t('car.endDescription'), onPress: endTrip },
  ]);
}

function buildEndAction(): CarAction {
  return { label: t('navigation.end.action'), onPress: () => showScreen({ kind: 'endConfirmation' }) };
}

function buildDrivingActions(state: NavigatingState): CarActions {
  const avoidAction = findAvoidRoadAction(state);
  if (avoidAction !== null) {
    return [avoidAction, buildEndAction()];
  }
  const allowAction = findAllowRoadAction(state);
  return allowAction === null ? [buildEndAction()] : [buildEndAction(), allowAction];
}

function buildDrivingView(state: NavigatingState, screen: CarScreen, units: UnitSystem): GuidanceView {
  const stopName = state.plan.stops[state.legIndex].name;
  const banner = buildBanner(state, units);
  const alert = banner.kind === 'maneuver' ? describeHazardAhead(state, units) : null;
  return {
    guidance: { leg: buildCarLeg(state, units), banner, alert },
    overlay: screen.kind === 'stopOptions' ? buildMenu(stopName, listStopActions(state)) : null,
    actions: buildDrivingActions(state),
  };
}

function describeNextLeg({ plan, legIndex }: ArrivedState, units: UnitSystem): string {
  const estimate = formatTravelEstimate(plan.route.legs[legIndex + 1], units);
  return t('car.nextLeg', { name: plan.stops[legIndex + 1].name, estimate });
}

function buildArrivalView(state: ArrivedState, screen: CarScreen, units: UnitSystem): GuidanceView {
  const title = t('car.arrival', { name: state.plan.stops[state.legIndex].name });
  const detail = hasNextLeg(state) ? describeNextLeg(state, units) : t('navigation.arrival.tripComplete');
  const actions: CarActions = hasNextLeg(state)
    ? [{ label: t('navigation.arrival.continue'), onPress: startNextLeg }, buildEndAction()]
    : [{ label: t('navigation.end.complete'), onPress: endTrip }];
  return {
    guidance: null,
    overlay: screen.kind === 'arrival' ? { kind: 'message', title, detail, actions, onDismiss: showMap } : null,
    actions,
  };
}

export function buildGuidanceView(state: NavigationState, screen: CarScreen, units: UnitSystem): GuidanceView {
  const view =
    state.phase === 'arrived' ? buildArrivalView(state, screen, units) : buildDrivingView(state, screen, units);
  return screen.kind === 'endConfirmation' ? { ...view, overlay: buildEndMenu() } : view;
}
