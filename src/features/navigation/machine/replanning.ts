import { measureDistanceM } from '../../../shared/geometry/distance';
import type { PositionFix } from '../../../shared/services/device';
import { isAccurate } from './fixes';
import { speakPrompts } from './prompts';
import type { NavigatingState, NavigationState, Replan, ReplanFailure, ReplanReason, Transition } from './types';

const RETRY_INTERVAL_MS = 10_000;
/** A refusal is final for its origin, so the vehicle must move before the next request. */
const RETRY_DISTANCE_M = 50;

/** Whether following the current route may harm the rig. Such a route gives no directions. */
export function isRouteUnsafe(state: NavigationState): boolean {
  const reason = state.phase === 'navigating' ? state.replan?.reason : undefined;
  return reason === 'avoidedRoad' || reason === 'rigChanged';
}

function isRequestDue({ requestFix, isPending, failure }: Replan, fix: PositionFix): boolean {
  if (requestFix === null) {
    return true;
  }
  return (
    !isPending &&
    Math.abs(fix.timestampMs - requestFix.timestampMs) >= RETRY_INTERVAL_MS &&
    (failure !== 'noRoute' || measureDistanceM(requestFix, fix) >= RETRY_DISTANCE_M)
  );
}

export function requestRouteIfDue(state: NavigatingState): Transition<NavigatingState> {
  const { replan, fix } = state;
  if (replan === null || fix === null || !isAccurate(fix) || !isRequestDue(replan, fix)) {
    return { state, effects: [] };
  }
  return {
    state: { ...state, replan: { ...replan, requestFix: fix, isPending: true } },
    effects: [{ type: 'requestRoute', fix }],
  };
}

/** Supersedes any request in flight. */
export function startReplan(state: NavigatingState, reason: ReplanReason): Transition<NavigatingState> {
  const replan = { reason, requestFix: null, isPending: false, failure: null };
  return speakPrompts(requestRouteIfDue({ ...state, replan }), [{ kind: 'replanning', reason }]);
}

/** Speaks a failure once, however many retries have the same cause. */
export function recordReplanFailure(state: NavigatingState, failure: ReplanFailure): Transition<NavigatingState> {
  const { replan } = state;
  if (!replan?.isPending) {
    return { state, effects: [] };
  }
  return speakPrompts(
    { state: { ...state, replan: { ...replan, isPending: false, failure } }, effects: [] },
    replan.failure === failure ? [] : [{ kind: 'replanFailed', reason: replan.reason, failure }],
  );
}
