import { measureDistanceM } from '../../../shared/geometry/distance';
import type { PositionFix } from '../../../shared/services/device';
import { getCourseDeg, isAccurate, toMiles } from './fixes';
import { findManeuverAtMile, getDeparture, hasNextLeg, isAtLongStop, startsWithTurnAround } from './progress';
import { announceProgress, isSpeaking, speakPrompts } from './prompts';
import { isRouteUnsafe, recordReplanFailure, requestRouteIfDue, startReplan } from './replanning';
import { hasReachedStop, isDrivingNextLeg, JOIN_RADIUS_M, trackDetour, trackFix } from './tracking';
import type {
  ArrivedState,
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
/** After this long without a match, the last route mile says nothing about what the vehicle has passed. */
const MAX_MATCH_AGE_MS = 300_000;

const EMPTY_HISTORY: PromptHistory = { maneuver: null, warningMile: -Infinity, fuelNoticeMile: -Infinity };
const INITIAL_SPEECH_STATE = { history: EMPTY_HISTORY, previousHistory: EMPTY_HISTORY, speakingUntilMs: 0 };

/** `routeMile` is on an earlier leg than `legIndex` when guidance resumes before a skipped stop. */
export function createNavigationState(
  plan: GuidancePlan,
  legIndex: number,
  routeMile: number = getDeparture(plan.route, legIndex).routeMile,
): NavigatingState {
  return {
    ...INITIAL_SPEECH_STATE,
    phase: 'navigating',
    plan,
    legIndex,
    firstLegIndex: Math.min(legIndex, findManeuverAtMile(plan.route, routeMile).legIndex),
    joinRadiusM: JOIN_RADIUS_M,
    routeMile,
    tracking: { status: 'locating' },
    replan: null,
    fuelNotices: [],
    fix: null,
    courseDeg: null,
  };
}

function keepState(state: NavigationState): Transition {
  return { state, effects: [] };
}

/** Makes the next fix search the whole leg and announce the next maneuver again. */
function resetTracking(state: NavigatingState): NavigatingState {
  return { ...state, ...INITIAL_SPEECH_STATE, tracking: { status: 'locating' } };
}

function isMatchExpired({ tracking }: NavigatingState, fix: PositionFix): boolean {
  return tracking.status === 'onRoute' && fix.timestampMs - tracking.matchedAtMs > MAX_MATCH_AGE_MS;
}

function arriveAtStop(state: NavigatingState): Transition {
  const stop = state.plan.stops[state.legIndex];
  const transition = speakPrompts({ state, effects: [{ type: 'completeStop', stop }] }, [{ kind: 'arrival', stop }]);
  const { plan, legIndex, fuelNotices, fix, courseDeg, speakingUntilMs } = transition.state;
  return { ...transition, state: { phase: 'arrived', plan, legIndex, fuelNotices, fix, courseDeg, speakingUntilMs } };
}

/** After a long stop the last fix is outdated, so the leg waits for a new one. */
function startNextLeg(state: ArrivedState): Transition {
  const { plan, legIndex, fix, courseDeg, fuelNotices } = state;
  const nextState = { ...createNavigationState(plan, legIndex + 1), fuelNotices };
  return isAtLongStop(state) ? keepState(nextState) : applyFix({ ...nextState, fix, courseDeg });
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
    return announceProgress(requestRouteIfDue({ ...state, ...INITIAL_SPEECH_STATE, replan }), [{ kind: 'rejoined' }]);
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
  if (isRouteUnsafe(state)) {
    return requestRouteIfDue(trackDetour(state, fix));
  }
  return followRoute(isMatchExpired(state, fix) ? resetTracking(state) : state, fix);
}

function receiveFix(state: NavigationState, fix: PositionFix): Transition {
  const delayMs = (state.fix?.timestampMs ?? -Infinity) - fix.timestampMs;
  const courseDeg = getCourseDeg(fix) ?? state.courseDeg;
  if (delayMs < 0) {
    return applyFix({ ...state, fix, courseDeg });
  }
  return delayMs <= MAX_FIX_DELAY_MS ? keepState(state) : applyFix({ ...state, fix, courseDeg, speakingUntilMs: 0 });
}

function replacePlan(state: NavigatingState, plan: GuidancePlan): Transition {
  if (!state.replan?.isPending || state.replan.requestFix === null) {
    return keepState(state);
  }
  // The route starts on the nearest road, which can be far from a vehicle at a campsite.
  const joinRadiusM = JOIN_RADIUS_M + measureDistanceM(state.replan.requestFix, getDeparture(plan.route, 0));
  return applyFix({ ...createNavigationState(plan, 0), fix: state.fix, courseDeg: state.courseDeg, joinRadiusM });
}

/** The guidance state machine. It has no I/O and no clock: time comes from the fixes, and the caller runs the effects. */
export function reduceNavigation(state: NavigationState, event: NavigationEvent): Transition {
  const isNavigating = state.phase === 'navigating';
  switch (event.type) {
    case 'fix':
      return receiveFix(state, event.fix);
    case 'signalLost':
      return isNavigating ? speakPrompts({ state, effects: [] }, [{ kind: 'signalLost' }]) : keepState(state);
    case 'continue':
      return !isNavigating && hasNextLeg(state) ? startNextLeg(state) : keepState(state);
    case 'skip':
      return isNavigating && hasNextLeg(state) ? skipStop(state) : keepState(state);
    case 'markReached':
      return isNavigating ? arriveAtStop(state) : keepState(state);
    case 'replanNeeded':
      return isNavigating ? startReplan(state, event.reason) : keepState(state);
    case 'replanCancelled':
      return isNavigating ? applyFix({ ...resetTracking(state), replan: null }) : keepState(state);
    case 'replanSucceeded':
      return isNavigating ? replacePlan(state, event.plan) : keepState(state);
    case 'replanFailed':
      return isNavigating ? recordReplanFailure(state, event.failure) : keepState(state);
    case 'fuelNoticesLoaded':
      return keepState({ ...state, fuelNotices: event.fuelNotices });
  }
}
