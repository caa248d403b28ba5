import type { Maneuver, Route, RouteWarning, Waypoint } from '../../../shared/api/types';
import type { PositionFix } from '../../../shared/services/device';

export interface GuidancePlan {
  route: Route;
  /** `stops[i]` is the waypoint at the end of `route.legs[i]`. */
  stops: Waypoint[];
}

/** The last station before a fuel gap. */
export interface FuelNotice {
  routeMile: number;
  stationName: string;
  gapMi: number;
}

export type Tracking =
  /** The position on the leg is unknown until the next accurate fix. */
  | { status: 'locating' }
  /** Beside the start of the leg, as in a parking lot. */
  | { status: 'joining' }
  | { status: 'onRoute'; matchedAtMs: number; missCount: number }
  | { status: 'offRoute' };

export type ReplanReason = 'offRoute' | 'tripChanged' | 'avoidedRoad' | 'rigChanged';

export type ReplanFailure = 'offline' | 'noRoute' | 'error';

/** The need for a new route, from its cause until a route arrives or the cause ends. */
export interface Replan {
  reason: ReplanReason;
  /** The origin of the last request. Null before the first. */
  requestFix: PositionFix | null;
  isPending: boolean;
  failure: ReplanFailure | null;
}

export type PromptStage = 'follow' | 'early' | 'prepare' | 'final';

/** What was spoken last on this leg. */
export interface PromptHistory {
  maneuver: { index: number; stage: PromptStage } | null;
  warningMile: number;
  fuelNoticeMile: number;
}

interface LegState {
  plan: GuidancePlan;
  /** The leg whose end is the next stop, or the reached stop. */
  legIndex: number;
  fuelNotices: FuelNotice[];
  fix: PositionFix | null;
  /** The last reliable course. A parked vehicle still faces it. */
  courseDeg: number | null;
  /** The estimated end of the last prompt, on the clock of the fixes. */
  speakingUntilMs: number;
}

export interface NavigatingState extends LegState {
  phase: 'navigating';
  /** The leg on which the drive to the next stop began. Less than `legIndex` after a skip. */
  firstLegIndex: number;
  /** Within this distance of the start, a vehicle beside the line is joining, not off route. */
  joinRadiusM: number;
  routeMile: number;
  tracking: Tracking;
  replan: Replan | null;
  history: PromptHistory;
  /** `history` without the last utterance, which is restored if that utterance is interrupted. */
  previousHistory: PromptHistory;
}

export interface ArrivedState extends LegState {
  phase: 'arrived';
}

export type NavigationState = NavigatingState | ArrivedState;

export type NavigationEvent =
  | { type: 'fix'; fix: PositionFix }
  | { type: 'signalLost' }
  | { type: 'continue' }
  | { type: 'skip' }
  | { type: 'markReached' }
  | { type: 'replanNeeded'; reason: ReplanReason }
  /** The current route suits the trip and the rig again. */
  | { type: 'replanCancelled' }
  | { type: 'replanSucceeded'; plan: GuidancePlan }
  | { type: 'replanFailed'; failure: ReplanFailure }
  | { type: 'fuelNoticesLoaded'; fuelNotices: FuelNotice[] };

export interface ManeuverPrompt {
  kind: 'maneuver';
  stage: PromptStage;
  maneuver: Maneuver;
  distanceMi: number;
  /** Whether it continues the final prompt of the previous maneuver. */
  isChained: boolean;
  /** Set when it comes too soon after `maneuver` for advance notice of its own. */
  following: Maneuver | null;
  stop: Waypoint;
}

export type Prompt =
  | { kind: 'depart'; maneuver: Maneuver; preparation: 'turnAround' | 'joining' | null }
  | ManeuverPrompt
  | { kind: 'warning'; warning: RouteWarning; distanceMi: number }
  | { kind: 'fuelGap'; notice: FuelNotice; distanceMi: number }
  | { kind: 'arrival'; stop: Waypoint }
  | { kind: 'rejoined' }
  | { kind: 'signalLost' }
  | { kind: 'replanning'; reason: ReplanReason }
  | { kind: 'replanFailed'; reason: ReplanReason; failure: ReplanFailure };

export type NavigationEffect =
  /** One utterance. */
  | { type: 'speak'; prompts: Prompt[] }
  | { type: 'requestRoute'; fix: PositionFix }
  /** The stop was reached or skipped. */
  | { type: 'completeStop'; stop: Waypoint }
  /** The vehicle is driving the next leg although nobody pressed Continue. */
  | { type: 'requestContinue' };

export interface Transition<State extends NavigationState = NavigationState> {
  state: State;
  effects: NavigationEffect[];
}
