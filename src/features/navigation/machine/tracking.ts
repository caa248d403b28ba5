import { millisecondsInSecond } from 'date-fns/constants';
import { measureDistanceM } from '../../../shared/geometry/distance';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import type { PositionFix } from '../../../shared/services/device';
import { getCourseDeg, isParked, toMiles } from './fixes';
import { getArrival, getDeparture, getSpeedMps } from './progress';
import { matchRouteMile, type MatchQuery } from './routeMatching';
import type { ArrivedState, NavigatingState, NavigationState } from './types';

export const JOIN_RADIUS_M = 200;

const OFF_ROUTE_DISTANCE_M = 50;
/** An accuracy radius beyond this widens the off-route distance by the excess. */
const NOMINAL_ACCURACY_M = 15;
const OFF_ROUTE_ANGLE_DEG = 100;
const OFF_ROUTE_FIX_COUNT = 4;
/** Stricter than leaving the route, so that the status does not oscillate. */
const REJOIN_TOLERANCE: Tolerance = { maxDistanceM: 30, maxAngleDeg: 45 };
/** A vehicle within this tolerance has pulled over or turned around, and is not on a detour. */
const ROADSIDE_TOLERANCE: Tolerance = { maxDistanceM: 100, maxAngleDeg: 180 };

/** The largest position error to expect, as a multiple of the fix's accuracy radius. */
const FIRST_FIX_ERROR_RATIO = 3;
const MAX_SPEED_MPS = 45;
const WINDOW_MARGIN_M = 60;
const SIGNAL_LOSS_SECONDS = 10;

const ARRIVAL_DISTANCE_M = 30;
/** A vehicle that takes another entrance leaves the line within `APPROACH_DISTANCE_M` of its end. */
const APPROACH_DISTANCE_M = 300;
const STOP_RADIUS_M = 100;
const DEPARTURE_DISTANCE_M = 300;

type Tolerance = Pick<MatchQuery, 'maxDistanceM' | 'maxAngleDeg'>;
type Search = Pick<MatchQuery, 'startMile' | 'endMile' | 'expectedMile'> & Partial<Pick<MatchQuery, 'headingDeg'>>;

function getOnRouteTolerance({ accuracyM }: PositionFix): Tolerance {
  return {
    maxDistanceM: OFF_ROUTE_DISTANCE_M + Math.max(0, accuracyM - NOMINAL_ACCURACY_M),
    maxAngleDeg: OFF_ROUTE_ANGLE_DEG,
  };
}

/** Without a `headingDeg` in `search`, the course of `fix` applies. */
function matchFix(state: NavigationState, fix: PositionFix, search: Search, tolerance: Tolerance): number | null {
  const query = { position: fix, headingDeg: getCourseDeg(fix), ...search, ...tolerance };
  return matchRouteMile(getRouteLine(state.plan.route), query);
}

/** Searches the part of the route that the vehicle can have reached since `matchedAtMs`. */
function matchReachableRoute(state: NavigatingState, fix: PositionFix, matchedAtMs: number): number | null {
  const elapsedSeconds = Math.max(0, fix.timestampMs - matchedAtMs) / millisecondsInSecond;
  const stopMile = getArrival(state.plan.route, state.legIndex).routeMile;
  const reachableMile = state.routeMile + toMiles(WINDOW_MARGIN_M + MAX_SPEED_MPS * elapsedSeconds);
  const tolerance = getOnRouteTolerance(fix);
  const window = {
    startMile: state.routeMile - toMiles(WINDOW_MARGIN_M),
    endMile: Math.min(stopMile, reachableMile),
    expectedMile: state.routeMile + toMiles(getSpeedMps(state) * elapsedSeconds),
  };
  const routeMile = matchFix(state, fix, window, tolerance);
  if (routeMile === null) {
    const canHavePassedStop = elapsedSeconds >= SIGNAL_LOSS_SECONDS && reachableMile > stopMile;
    return canHavePassedStop ? matchFix(state, fix, { ...window, endMile: reachableMile }, tolerance) : null;
  }
  const isDrift = isParked(fix) && routeMile - state.routeMile < toMiles(WINDOW_MARGIN_M);
  return isDrift ? state.routeMile : Math.max(state.routeMile, routeMile);
}

function isNearStart(state: NavigatingState, fix: PositionFix): boolean {
  const departure = getDeparture(state.plan.route, state.firstLegIndex);
  return (
    state.tracking.status !== 'offRoute' &&
    state.routeMile - departure.routeMile <= toMiles(JOIN_RADIUS_M) &&
    measureDistanceM(fix, departure) <= state.joinRadiusM
  );
}

/** Searches the whole drive to the next stop. Near its start it omits the rest, since a loop also ends there. */
function matchWholeLeg(state: NavigatingState, fix: PositionFix): number | null {
  const startMile = getDeparture(state.plan.route, state.firstLegIndex).routeMile;
  const stopMile = getArrival(state.plan.route, state.legIndex).routeMile;
  const endMile = isNearStart(state, fix) ? Math.min(stopMile, startMile + toMiles(2 * state.joinRadiusM)) : stopMile;
  const search = { startMile, endMile, expectedMile: state.routeMile, headingDeg: state.courseDeg };
  const tolerance = state.tracking.status === 'locating' ? getOnRouteTolerance(fix) : REJOIN_TOLERANCE;
  const routeMile = matchFix(state, fix, search, tolerance);
  // The error of a first fix must not skip the turns out of a parking lot.
  return routeMile !== null && routeMile - startMile <= toMiles(FIRST_FIX_ERROR_RATIO * fix.accuracyM)
    ? startMile
    : routeMile;
}

function moveToMile(state: NavigatingState, fix: PositionFix, routeMile: number): NavigatingState {
  return { ...state, routeMile, tracking: { status: 'onRoute', matchedAtMs: fix.timestampMs, missCount: 0 } };
}

/** Updates `routeMile` and `tracking` from an accurate fix. */
export function trackFix(state: NavigatingState, fix: PositionFix): NavigatingState {
  const { tracking } = state;
  if (tracking.status === 'onRoute') {
    const reachedMile = matchReachableRoute(state, fix, tracking.matchedAtMs);
    if (reachedMile !== null) {
      return moveToMile(state, fix, reachedMile);
    }
    if (tracking.missCount + 1 < OFF_ROUTE_FIX_COUNT) {
      return { ...state, tracking: { ...tracking, missCount: tracking.missCount + 1 } };
    }
  }
  const routeMile = matchWholeLeg(state, fix);
  if (routeMile !== null) {
    return moveToMile(state, fix, routeMile);
  }
  return { ...state, tracking: { status: isNearStart(state, fix) ? 'joining' : 'offRoute' } };
}

/**
 * Tracks a vehicle whose directions are paused. `routeMile` changes only when it leaves the route and rejoins it:
 * rolling past an avoided point does not pass the hazard, which can be miles beyond its sign.
 */
export function trackDetour(state: NavigatingState, fix: PositionFix): NavigatingState {
  if (state.tracking.status === 'offRoute') {
    return trackFix(state, fix);
  }
  const search = { startMile: 0, endMile: Infinity, expectedMile: state.routeMile };
  const hasLeftRoute = matchFix(state, fix, search, ROADSIDE_TOLERANCE) === null;
  return hasLeftRoute ? { ...state, tracking: { status: 'offRoute' } } : state;
}

/** Arrival depends on the distance along the route, so that passing the stop earlier in the leg does not count. */
export function hasReachedStop(state: NavigatingState, fix: PositionFix): boolean {
  const arrival = getArrival(state.plan.route, state.legIndex);
  const remainingMi = arrival.routeMile - state.routeMile;
  if (state.tracking.status === 'onRoute') {
    return remainingMi <= toMiles(isParked(fix) ? WINDOW_MARGIN_M : ARRIVAL_DISTANCE_M);
  }
  const maxRemainingM = state.tracking.status === 'offRoute' ? APPROACH_DISTANCE_M : ARRIVAL_DISTANCE_M;
  return (
    remainingMi <= toMiles(maxRemainingM) &&
    [arrival, state.plan.stops[state.legIndex]].some((target) => measureDistanceM(fix, target) <= STOP_RADIUS_M)
  );
}

export function isDrivingNextLeg(state: ArrivedState, fix: PositionFix): boolean {
  const { route } = state.plan;
  const startMile = getDeparture(route, state.legIndex + 1).routeMile + toMiles(DEPARTURE_DISTANCE_M);
  const window = { startMile, endMile: getArrival(route, state.legIndex + 1).routeMile, expectedMile: startMile };
  return getCourseDeg(fix) !== null && matchFix(state, fix, window, REJOIN_TOLERANCE) !== null;
}
