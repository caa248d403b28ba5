import { useSavedGuidanceStore } from '../../../store/guidance/savedGuidance';
import { useSavedProgressStore } from '../../../store/guidance/savedProgress';
import { getTrip } from '../../../store/trips/tripStore';
import { getSession } from './guidanceStore';

const PROGRESS_INTERVAL_MI = 0.25;

export function saveNextStopId(): void {
  const state = getSession()?.navigation;
  const nextStopId = state?.phase === 'navigating' ? state.plan.stops[state.legIndex].id : null;
  if (nextStopId !== useSavedGuidanceStore.getState().nextStopId) {
    useSavedGuidanceStore.setState({ nextStopId });
  }
}

export function saveProgress(): void {
  const state = getSession()?.navigation;
  if (state?.phase !== 'navigating') {
    return;
  }
  const { plan, legIndex, routeMile } = state;
  const progress = { routeId: plan.route.routeId, stopId: plan.stops[legIndex].id, routeMile };
  const savedProgress = useSavedProgressStore.getState().progress;
  if (
    savedProgress?.routeId !== progress.routeId ||
    savedProgress.stopId !== progress.stopId ||
    Math.abs(savedProgress.routeMile - routeMile) >= PROGRESS_INTERVAL_MI
  ) {
    useSavedProgressStore.setState({ progress });
  }
}

export function discardUnusedRoute(): void {
  const { replannedRoute } = useSavedGuidanceStore.getState();
  if (replannedRoute !== null && getTrip(replannedRoute.tripId)?.status !== 'active') {
    useSavedGuidanceStore.setState({ replannedRoute: null });
  }
}
