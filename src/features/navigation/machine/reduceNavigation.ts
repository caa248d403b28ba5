import { measureDistanceM } from '../../../shared/geometry/distance';
import type { PositionFix } from '../../../shared/services/device';
import { isAccurate, toMiles } from './fixes';
import { findManeuverAtMile, getDeparture, hasNextLeg, startsWithTurnAround } from './progress';
import { announceProgress, isSpeaking, speakPrompts } from './prompts';
import { isRouteUnsafe, recordReplanFailure, requestRouteIfDue, startReplan } from './replanning';
import { hasReachedStop, isDrivingNextLeg, JOIN_RADIUS_M, trackFix } from './tracking';
import type {
  GuidancePlan,
  NavigatingState,
  NavigationEvent,
  NavigationState,
  Prompt,
  PromptHistory,
  Transition,
} from './types';

/** A fix up to this much older than the last one was delivered late. An older one means that the clock was set back. */
const MAX_FIX_DELAY_MS = 30_000;

const EMPTY_HISTORY: PromptHistory = { maneuver: null, warningMile: -Infinity, fuelNoticeMile: -Infinity };

export function createNavigationState(plan: GuidancePlan, legIndex: number): NavigatingState {
  return {
    phase: 'navigating',
    plan,
    legIndex,
    firstLegIndex: legIndex,
    joinRadiusM: JOIN_RADIUS_M,
    routeMile: getDeparture(plan.route, legIndex).routeMile,
    tracking: { status: 'locating' },
    replan: null,
    history: EMPTY_HISTORY,
    fuelNotices: [],
    fix: null,
    speakingUntilMs: 0,
  };
}

function keepState(state: NavigationState): Transition {
  return { state, effects: [] };
}

function arriveAtStop({ plan, legIndex, fuelNotices, fix, speakingUntilMs }: NavigatingState): Transition {
  const stop = plan.stops[legIndex];
  const state: NavigationState = { phase: 'arrived', plan, legIndex, fuelNotices, fix, speakingUntilMs };
  return speakPrompts({ state, effects: [{ type: 'completeStop', stop }] }, [{ kind: 'arrival', stop }]);
}

/** Until a new route arrives, guidance follows the current one through the skipped stop. */
function skipStop(state: NavigatingState): Transition {
  const transition = startReplan({ ...state, legIndex: state.legIndex + 1 }, state.replan?.reason ?? 'tripChanged');
  const stop = state.plan.stops[state.legIndex];
  return { state: transition.state, effects: [{ type: 'completeStop', stop }, ...transition.effects] };
}

/** Empty when guidance resumes farther along the leg. */
function listDeparturePrompts(state: NavigatingState): Prompt[] {
  const { plan, firstLegIndex, routeMile, tracking } = state;
  const maneuver = getDeparture(plan.route, firstLegIndex);
  const isAtStart =
    routeMile - maneuver.routeMile <= toMiles(JOIN_RADIUS_M) && findManeuverAtMile(plan.route, routeMile) === maneuver;
  const joining = tracking.status === 'joining' ? 'joining' : null;
  const preparation = startsWithTurnAround(state) ? 'turnAround' : joining;
  return isAtStart ? [{ kind: 'depart', maneuver, preparation }] : [];
}

function followRoute(previousState: NavigatingState, fix: PositionFix): Transition {
  const state = trackFix(previousState, fix);
  if (hasReachedStop(state, fix)) {
    return arriveAtStop(state);
  }
  const previousStatus = previousState.tracking.status;
  if (state.tracking.status === 'offRoute') {
    return previousStatus === 'offRoute' ? requestRouteIfDue(state) : startReplan(state, 'offRoute');
  }
  if (previousStatus === 'offRoute') {
    const replan = state.replan?.reason === 'offRoute' ? null : state.replan;
    return announceProgress(requestRouteIfDue({ ...state, replan, history: EMPTY_HISTORY }), [{ kind: 'rejoined' }]);
  }
  const prompts = previousStatus === 'locating' ? listDeparturePrompts(state) : [];
  const isMatched = state.tracking.status === 'onRoute' && state.tracking.missCount === 0;
  const transition = requestRouteIfDue(state);
  return isMatched ? announceProgress(transition, prompts) : speakPrompts(transition, prompts);
}

/** Advances guidance to `state.fix`. */
function applyFix(state: NavigationState): Transition {
  const { fix } = state;
  if (fix === null || !isAccurate(fix)) {
    return keepState(state);
  }
  if (state.phase === 'arrived') {
    const hasLeftStop = hasNextLeg(state) && !isSpeaking(state) && isDrivingNextLeg(state, fix);
    return { state, effects: hasLeftStop ? [{ type: 'requestContinue' }] : [] };
  }
  return isRouteUnsafe(state) ? requestRouteIfDue(state) : followRoute(state, fix);
}

function receiveFix(state: NavigationState, fix: PositionFix): Transition {
  const delayMs = (state.fix?.timestampMs ?? -Infinity) - fix.timestampMs;
  if (delayMs < 0) {
    return applyFix({ ...state, fix });
  }
  return delayMs <= MAX_FIX_DELAY_MS ? keepState(state) : applyFix({ ...state, fix, speakingUntilMs: 0 });
}

function replacePlan(state: NavigatingState, plan: GuidancePlan): Transition {
  if (!state.replan?.isPending || state.replan.requestFix === null) {
    return keepState(state);
  }
  // The route starts on the nearest road, which can be far from a vehicle at a campsite.
  const joinRadiusM = JOIN_RADIUS_M + measureDistanceM(state.replan.requestFix, getDeparture(plan.route, 0));
  return applyFix({ ...createNavigationState(plan, 0), fix: state.fix, joinRadiusM });
}

/** The guidance state machine. It has no I/O and no clock: time comes from the fixes, and the caller runs the effects. */
export function reduceNavigation(state: NavigationState, event: NavigationEvent): Transition {
  const isNavigating = state.phase === 'navigating';
  switch (event.type) {
    case 'fix':
      return receiveFix(state, event.fix);
    case 'continue': {
      const { plan, legIndex, fix, fuelNotices } = state;
      return !isNavigating && hasNextLeg(state)
        ? applyFix({ ...createNavigationState(plan, legIndex + 1), fix, fuelNotices })
        : keepState(state);
    }
    case 'skip':
      return isNavigating && hasNextLeg(state) ? skipStop(state) : keepState(state);
    case 'markReached':
      return isNavigating ? arriveAtStop(state) : keepState(state);
    case 'replanNeeded':
      return isNavigating ? startReplan(state, event.reason) : keepState(state);
    case 'replanSucceeded':
      return isNavigating ? replacePlan(state, event.plan) : keepState(state);
    case 'replanFailed':
      return isNavigating ? recordReplanFailure(state, event.failure) : keepState(state);
    case 'fuelNoticesLoaded':
      return keepState({ ...state, fuelNotices: event.fuelNotices });
  }
}
