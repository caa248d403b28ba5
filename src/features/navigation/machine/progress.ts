import { secondsInMinute } from 'date-fns/constants';
import type { Maneuver, Route } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { toMiles } from './fixes';
import type { NavigatingState, NavigationState } from './types';

/** A maneuver stays the next one until the vehicle is this far past it. */
const MANEUVER_EXIT_M = 10;

interface TimedManeuver extends Maneuver {
  /** The driving time from the start of the route. */
  elapsedMin: number;
}

interface Timeline {
  maneuvers: TimedManeuver[];
  /** By leg index. */
  departures: TimedManeuver[];
  arrivals: TimedManeuver[];
}

/** Route miles are those of the decoded line, so that they compare exactly with matched positions. */
function buildTimeline(route: Route): Timeline {
  const { miles } = getRouteLine(route);
  const maneuvers: TimedManeuver[] = [];
  let elapsedMin = 0;
  for (const maneuver of route.maneuvers) {
    maneuvers.push({ ...maneuver, routeMile: miles[maneuver.pointIndex], elapsedMin });
    elapsedMin += maneuver.durationMin;
  }
  return {
    maneuvers,
    departures: maneuvers.filter(({ kind }) => kind === 'depart'),
    arrivals: maneuvers.filter(({ kind }) => kind === 'arrive'),
  };
}

const timelinesByRoute = new WeakMap<Route, Timeline>();

function getTimeline(route: Route): Timeline {
  const timeline = timelinesByRoute.get(route) ?? buildTimeline(route);
  timelinesByRoute.set(route, timeline);
  return timeline;
}

export function getDeparture(route: Route, legIndex: number): Maneuver {
  return getTimeline(route).departures[legIndex];
}

export function getArrival(route: Route, legIndex: number): Maneuver {
  return getTimeline(route).arrivals[legIndex];
}

export function hasNextLeg({ plan, legIndex }: NavigationState): boolean {
  return legIndex < plan.stops.length - 1;
}

/** Whether the drive starts against the direction in which the vehicle came. */
export function startsWithTurnAround({ plan, firstLegIndex }: NavigatingState): boolean {
  return plan.route.warnings.some(
    (warning) => warning.kind === 'turn_around' && warning.waypointIndex === firstLegIndex,
  );
}

export function isAtDestination(state: NavigationState): boolean {
  return state.phase === 'arrived' && !hasNextLeg(state);
}

/** Such an arrival prompt can stay open all night, so the GPS is off during it. */
export function isAtLongStop(state: NavigationState): boolean {
  return isAtDestination(state) || (state.phase === 'arrived' && state.plan.stops[state.legIndex].kind === 'overnight');
}

export function isSkippedStopAhead({ plan, legIndex, routeMile }: NavigatingState): boolean {
  return routeMile < getDeparture(plan.route, legIndex).routeMile;
}

/** The last route mile at which the vehicle was on the route. */
export function getRouteMile(state: NavigationState): number {
  return state.phase === 'arrived' ? getArrival(state.plan.route, state.legIndex).routeMile : state.routeMile;
}

/** Binary search in items sorted by route mile. Returns `items.length` when none is beyond `routeMile`. */
export function findIndexAfterMile(items: readonly { routeMile: number }[], routeMile: number): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (items[middleIndex].routeMile > routeMile) {
      endIndex = middleIndex;
    } else {
      startIndex = middleIndex + 1;
    }
  }
  return startIndex;
}

/** The maneuver that leads onto the road at `routeMile`. */
export function findManeuverAtMile(route: Route, routeMile: number): TimedManeuver {
  const { maneuvers } = getTimeline(route);
  return maneuvers[Math.max(0, findIndexAfterMile(maneuvers, routeMile) - 1)];
}

/** The first maneuver from `startIndex` on, omitting the arrival at a skipped stop. */
function findManeuverFromIndex({ plan, legIndex }: NavigatingState, startIndex: number): Maneuver {
  const { maneuvers } = getTimeline(plan.route);
  const arrival = getArrival(plan.route, legIndex);
  if (startIndex >= arrival.index) {
    return arrival;
  }
  return maneuvers[maneuvers[startIndex].kind === 'arrive' ? startIndex + 1 : startIndex];
}

export function findNextManeuver(state: NavigatingState): Maneuver {
  const { route } = state.plan;
  const startMile = getDeparture(route, state.firstLegIndex).routeMile;
  const passedMile = Math.max(startMile, state.routeMile - toMiles(MANEUVER_EXIT_M));
  return findManeuverFromIndex(state, findIndexAfterMile(getTimeline(route).maneuvers, passedMile));
}

export function findFollowingManeuver(state: NavigatingState, maneuver: Maneuver): Maneuver | null {
  return maneuver.kind === 'arrive' ? null : findManeuverFromIndex(state, maneuver.index + 1);
}

function getElapsedMin(route: Route, routeMile: number): number {
  const { elapsedMin, durationMin, distanceMi, routeMile: startMile } = findManeuverAtMile(route, routeMile);
  return distanceMi === 0 ? elapsedMin : elapsedMin + durationMin * Math.min(1, (routeMile - startMile) / distanceMi);
}

export interface TravelEstimate {
  distanceMi: number;
  durationMin: number;
}

export function estimateTravel(route: Route, startMile: number, endMile: number): TravelEstimate {
  return {
    distanceMi: Math.max(0, endMile - startMile),
    durationMin: Math.max(0, getElapsedMin(route, endMile) - getElapsedMin(route, startMile)),
  };
}

/** The router's speed for the road at `routeMile`. */
export function getRoadSpeedMps(route: Route, routeMile: number): number {
  const { distanceMi, durationMin } = findManeuverAtMile(route, routeMile);
  return durationMin === 0 ? 0 : (distanceMi * METERS_PER_MILE) / (durationMin * secondsInMinute);
}

/** The measured speed, or the road's when the receiver reports none. */
export function getSpeedMps({ plan, fix, routeMile }: NavigatingState): number {
  return fix?.speedMps ?? getRoadSpeedMps(plan.route, routeMile);
}
