import { millisecondsInSecond } from 'date-fns/constants';
import type { Maneuver, RouteWarning } from '../../../shared/api/types';
import { getLookaheadMi, toMiles, type Lookahead } from './fixes';
import { findFollowingManeuver, findIndexAfterMile, findNextManeuver, getSpeedMps } from './progress';
import type {
  FuelNotice,
  ManeuverPrompt,
  NavigatingState,
  NavigationState,
  Prompt,
  PromptHistory,
  PromptStage,
  Transition,
} from './types';

export const PROMPT_STAGES: PromptStage[] = ['follow', 'early', 'prepare', 'final'];

const EARLY_DISTANCE_MI = 2;
const PREPARE_LOOKAHEAD: Lookahead = { minimumM: 400, seconds: 30 };
const FINAL_LOOKAHEAD: Lookahead = { minimumM: 70, seconds: 10 };
const FOLLOWING_LOOKAHEAD: Lookahead = { minimumM: 200, seconds: 16 };
const CHAIN_LOOKAHEAD: Lookahead = { minimumM: 50, seconds: 4 };
const WARNING_LOOKAHEAD: Lookahead = { minimumM: 800, seconds: 55 };
const FUEL_NOTICE_DISTANCE_MI = 3;

/** A maneuver's first prompt counts as the next stage within this multiple of that stage's distance. */
const STAGE_MERGE_RATIO = 1.5;
const PROMPT_DURATION_SECONDS = 4;

export function isSpeaking({ fix, speakingUntilMs }: NavigationState): boolean {
  return fix !== null && fix.timestampMs < speakingUntilMs;
}

/** The history of the utterances that have ended. */
function getCompletedHistory(state: NavigatingState): PromptHistory {
  return isSpeaking(state) ? state.previousHistory : state.history;
}

/** Adds one utterance to a transition. The prompts of an utterance that it interrupts become due again. */
export function speakPrompts(
  { state, effects }: Transition<NavigatingState>,
  prompts: Prompt[],
  history: PromptHistory = getCompletedHistory(state),
): Transition<NavigatingState> {
  if (prompts.length === 0) {
    return { state, effects };
  }
  const durationMs = prompts.length * PROMPT_DURATION_SECONDS * millisecondsInSecond;
  const speakingUntilMs = (state.fix?.timestampMs ?? 0) + durationMs;
  return {
    state: { ...state, history, previousHistory: getCompletedHistory(state), speakingUntilMs },
    effects: [...effects, { type: 'speak', prompts }],
  };
}

/** The warnings after `startMile` that are near enough to announce, up to the next stop. */
export function listWarningsAhead(state: NavigatingState, startMile: number = state.routeMile): RouteWarning[] {
  const { warnings } = state.plan.route;
  const endMile = state.routeMile + getLookaheadMi(WARNING_LOOKAHEAD, getSpeedMps(state));
  return warnings
    .slice(findIndexAfterMile(warnings, startMile), findIndexAfterMile(warnings, endMile))
    .filter(({ legIndex }) => legIndex >= state.firstLegIndex && legIndex <= state.legIndex);
}

export function findFuelNoticeAhead({ fuelNotices, routeMile }: NavigatingState): FuelNotice | null {
  const notice = fuelNotices.at(findIndexAfterMile(fuelNotices, routeMile));
  return notice !== undefined && notice.routeMile - routeMile <= FUEL_NOTICE_DISTANCE_MI ? notice : null;
}

function selectStage(distanceMi: number, speedMps: number, isFirstPrompt: boolean): PromptStage {
  if (distanceMi <= getLookaheadMi(FINAL_LOOKAHEAD, speedMps)) {
    return 'final';
  }
  const ratio = isFirstPrompt ? STAGE_MERGE_RATIO : 1;
  if (distanceMi <= ratio * getLookaheadMi(PREPARE_LOOKAHEAD, speedMps)) {
    return 'prepare';
  }
  return distanceMi <= ratio * EARLY_DISTANCE_MI ? 'early' : 'follow';
}

function findDueStage(state: NavigatingState, maneuver: Maneuver): PromptStage | null {
  const lastPrompt = state.history.maneuver;
  const isFirstPrompt = lastPrompt === null || lastPrompt.index < maneuver.index;
  const stage = selectStage(maneuver.routeMile - state.routeMile, getSpeedMps(state), isFirstPrompt);
  return isFirstPrompt || PROMPT_STAGES.indexOf(stage) > PROMPT_STAGES.indexOf(lastPrompt.stage) ? stage : null;
}

function findFollowingWithin(state: NavigatingState, maneuver: Maneuver, lookahead: Lookahead): Maneuver | null {
  const following = findFollowingManeuver(state, maneuver);
  const maxMile = maneuver.routeMile + getLookaheadMi(lookahead, getSpeedMps(state));
  return following !== null && following.routeMile <= maxMile ? following : null;
}

/** A final prompt also includes the final prompts of the maneuvers that come too soon to be spoken separately. */
function listManeuverPrompts(state: NavigatingState, maneuver: Maneuver, stage: PromptStage): ManeuverPrompt[] {
  const prompt: ManeuverPrompt = {
    kind: 'maneuver',
    stage,
    maneuver,
    distanceMi: maneuver.routeMile - state.routeMile,
    isChained: false,
    following: null,
    stop: state.plan.stops[state.legIndex],
  };
  if (stage !== 'final') {
    return [prompt];
  }
  const chainedManeuver = findFollowingWithin(state, maneuver, CHAIN_LOOKAHEAD);
  if (chainedManeuver === null) {
    return [{ ...prompt, following: findFollowingWithin(state, maneuver, FOLLOWING_LOOKAHEAD) }];
  }
  const chainedPrompts = listManeuverPrompts(state, chainedManeuver, stage);
  return [prompt, ...chainedPrompts.map((chainedPrompt) => ({ ...chainedPrompt, isChained: true }))];
}

function isFinalStageImminent(state: NavigatingState, maneuver: Maneuver): boolean {
  const speedMps = getSpeedMps(state);
  const distanceToStageMi = maneuver.routeMile - state.routeMile - getLookaheadMi(FINAL_LOOKAHEAD, speedMps);
  return distanceToStageMi > 0 && distanceToStageMi <= toMiles(speedMps * PROMPT_DURATION_SECONDS);
}

/**
 * Speaks `openingPrompts` and whatever is due at the vehicle's position. A new utterance interrupts
 * the previous one, so only an opening prompt or a maneuver's final stage is never deferred.
 */
export function announceProgress(
  transition: Transition<NavigatingState>,
  openingPrompts: Prompt[],
): Transition<NavigatingState> {
  const { state } = transition;
  const { routeMile } = state;
  const maneuver = findNextManeuver(state);
  const stage = findDueStage(state, maneuver);
  const isUrgent = openingPrompts.length > 0 || stage === 'final';
  if (!isUrgent && (isSpeaking(state) || isFinalStageImminent(state, maneuver))) {
    return transition;
  }

  const prompts = [...openingPrompts];
  const history = { ...getCompletedHistory(state), maneuver: state.history.maneuver };
  for (const prompt of stage === null ? [] : listManeuverPrompts(state, maneuver, stage)) {
    prompts.push(prompt);
    history.maneuver = { index: prompt.maneuver.index, stage: prompt.stage };
  }
  // The margin includes a warning at the vehicle's position, such as an unpaved road that starts the leg.
  const warningStartMile = Math.max(history.warningMile, routeMile - toMiles(FINAL_LOOKAHEAD.minimumM));
  for (const warning of listWarningsAhead(state, warningStartMile)) {
    prompts.push({ kind: 'warning', warning, distanceMi: Math.max(0, warning.routeMile - routeMile) });
    history.warningMile = warning.routeMile;
  }
  const notice = findFuelNoticeAhead(state);
  if (notice !== null && notice.routeMile > history.fuelNoticeMile) {
    prompts.push({ kind: 'fuelGap', notice, distanceMi: notice.routeMile - routeMile });
    history.fuelNoticeMile = notice.routeMile;
  }
  return speakPrompts(transition, prompts, history);
}
