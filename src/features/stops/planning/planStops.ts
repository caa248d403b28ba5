import type { Detour, StopCategory } from '../../../shared/api/types';
import { countReachedWaypoints } from '../../../shared/trip/waypoints';
import { isLongDetour, isMeasured } from '../../places/utils/detourSummary';
import type { LocatedWaypoint } from '../../places/utils/routeWaypoints';
import type { ListedStop } from '../utils/listedStops';
import type { RouteScale } from '../utils/routeScale';
import { matchesFilters, type StopFilter } from '../utils/stopFilters';
import { findShortestPath, type PathNode, type PathRules } from './shortestPath';

// Costs are in minutes of driving. Each of the first three outweighs any sum of those below it.
const SKIPPED_STOP_COST = 1e9;
const CAVEAT_COST = 1e7;
const STOP_COST = 1e5;
const FILTER_MISMATCH_COST = 500;
const LONG_DETOUR_COST = 60;

const ESTIMATED_EXIT_MIN = 2;
const ESTIMATED_MIN_PER_MI = 2.5;

export interface PlanInput {
  /** In route order, blocked ones included. */
  stops: readonly ListedStop[];
  waypoints: LocatedWaypoint[];
  filters: readonly StopFilter[];
  /** Keys of the suggestions that the driver rejected. */
  skippedKeys: readonly string[];
}

export interface DetourChecks {
  /** By stop key. Null where the request failed. */
  detours: ReadonlyMap<string, Detour | null>;
  /** Added to the cost of each stop that is not in `detours`. */
  uncheckedCost: number;
}

interface PlanRules extends PathRules {
  category: StopCategory;
  scale: RouteScale;
  /** The share of a stop's detour that counts toward each of its two intervals. */
  detourShare: number;
  isCandidate: (stop: ListedStop) => boolean;
  /** Whether a waypoint of the trip already is a stop of this category. */
  isExistingStop: (waypoint: LocatedWaypoint) => boolean;
  /** How far past `maxEdgeLength` an existing stop may be without a suggestion before it. */
  existingStopTolerance: number;
  getStopCost: (stop: ListedStop) => number;
}

/** The drive to a suggested stop, or to an existing stop or the destination. */
export type PlanInterval = {
  startMile: number;
  endMile: number;
  /** The length above the maximum, in the maximum's unit, or 0. */
  excessLength: number;
} & (
  | { suggestion: ListedStop; detour: Detour | null; waypoint?: undefined }
  | { suggestion?: undefined; detour?: undefined; waypoint: LocatedWaypoint }
);

/** The origin, or the last waypoint reached on a trip in progress, and all that follow. */
export function listRemainingWaypoints(waypoints: LocatedWaypoint[]): LocatedWaypoint[] {
  const reachedCount = countReachedWaypoints(waypoints);
  return reachedCount === waypoints.length ? waypoints : waypoints.slice(Math.max(0, reachedCount - 1));
}

function buildStopNode(stop: ListedStop, input: PlanInput & DetourChecks, rules: PlanRules): PathNode {
  const knownDetour = input.detours.get(stop.key);
  const estimatedMi = 2 * stop.offRouteMi;
  const detour = isMeasured(knownDetour)
    ? knownDetour
    : { detourMi: estimatedMi, detourMin: ESTIMATED_EXIT_MIN + estimatedMi * ESTIMATED_MIN_PER_MI };
  const isUnchecked = knownDetour === undefined;
  return {
    position: rules.scale.getPosition(stop.routeMile),
    // A lower bound until checked, so that an estimate never rules out the plan with the fewest stops.
    extraLength: isUnchecked ? 0 : rules.scale.measureDetour(detour) * rules.detourShare,
    cost:
      STOP_COST +
      rules.getStopCost(stop) +
      detour.detourMin +
      (isUnchecked ? input.uncheckedCost : 0) +
      (isMeasured(knownDetour) && isLongDetour(knownDetour, stop, rules.category) ? LONG_DETOUR_COST : 0) +
      (matchesFilters(stop, input.filters) ? 0 : FILTER_MISMATCH_COST) +
      (stop.place.caveat ? CAVEAT_COST : 0) +
      (input.skippedKeys.includes(stop.key) ? SKIPPED_STOP_COST : 0),
  };
}

/** Suggests the fewest stops between the trip's existing ones, and among equally few the cheapest. */
export function planStops(input: PlanInput & DetourChecks, rules: PlanRules): PlanInterval[] {
  const candidates = input.stops.filter(
    (stop) => !stop.waypoint && !input.detours.get(stop.key)?.block && rules.isCandidate(stop),
  );
  const fixedWaypoints = listRemainingWaypoints(input.waypoints).filter(
    (waypoint, index, { length }) => index === 0 || index === length - 1 || rules.isExistingStop(waypoint),
  );
  const { getPosition } = rules.scale;

  return fixedWaypoints.slice(1).flatMap((end, index) => {
    const start = fixedWaypoints[index];
    const tolerance = rules.isExistingStop(end) ? rules.existingStopTolerance : 0;
    const stops = candidates.filter(({ routeMile }) => routeMile > start.routeMile && routeMile < end.routeMile);
    const nodes = [
      { position: getPosition(start.routeMile), extraLength: 0, cost: 0 },
      ...stops.map((stop) => buildStopNode(stop, input, rules)),
      { position: getPosition(end.routeMile), extraLength: -tolerance, cost: 0 },
    ];
    const miles = [start, ...stops, end].map(({ routeMile }) => routeMile);
    return findShortestPath(nodes, rules).map(({ startIndex, endIndex, excessLength }): PlanInterval => {
      const interval = { startMile: miles[startIndex], endMile: miles[endIndex], excessLength };
      const suggestion = stops.at(endIndex - 1);
      return suggestion
        ? { ...interval, suggestion, detour: input.detours.get(suggestion.key) ?? null }
        : { ...interval, waypoint: end };
    });
  });
}
