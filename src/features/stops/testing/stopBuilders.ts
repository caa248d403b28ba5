import type { Detour, PlaceSummary, Stop, StopCategory, WaypointKind } from '../../../shared/api/types';
import { buildRouteLine } from '../../../shared/geometry/routeLine';
import { buildPlace, buildRoute, buildStop, buildWaypoint } from '../../../testing/builders';
import type { LocatedWaypoint } from '../../places/utils/routeWaypoints';
import type { DetourChecks, PlanInput, PlanInterval } from '../planning/planStops';
import { buildListedStops } from '../utils/listedStops';

const MILES_PER_DEGREE = buildRouteLine([
  { lat: 0, lon: 0 },
  { lat: 0, lon: 1 },
]).miles[1];

type StopOverrides = Partial<Omit<Stop, 'place'>> & { place?: Partial<PlaceSummary> };

/** A point on a straight road along the equator. */
export function getRoadPoint(roadMile: number) {
  return { lat: 0, lon: roadMile / MILES_PER_DEGREE };
}

export function buildStraightRoute(distanceMi: number) {
  return buildRoute([0, distanceMi].map(getRoadPoint));
}

/** An RV park named "Park 120" at mile 120. */
export function buildPark(routeMile: number, { place, ...overrides }: StopOverrides = {}): Stop {
  return buildStop({
    place: buildPlace({ id: `park-${routeMile}`, name: `Park ${routeMile}`, ...getRoadPoint(routeMile), ...place }),
    routeMile,
    offRouteMi: 0.2,
    ...overrides,
  });
}

/** A fuel station named "Station 120" at mile 120. */
export function buildStation(routeMile: number, { place, ...overrides }: StopOverrides = {}): Stop {
  return buildPark(routeMile, {
    place: { id: `station-${routeMile}`, name: `Station ${routeMile}`, kind: 'fuel', ...place },
    ...overrides,
  });
}

export function buildDetour({ place, routeMile }: Stop, overrides: Partial<Detour> = {}): Detour {
  return { placeId: place.id, routeMile, detourMi: 0.6, detourMin: 3, exitNumber: null, ...overrides };
}

export function buildLocatedWaypoint(
  kind: WaypointKind,
  routeMile: number,
  overrides: Partial<LocatedWaypoint> = {},
): LocatedWaypoint {
  const waypoint = buildWaypoint({
    id: `${kind}-${routeMile}`,
    kind,
    name: `Town ${routeMile}`,
    ...getRoadPoint(routeMile),
  });
  return { ...waypoint, routeMile, ...overrides };
}

/** `overrides.waypoints` are those between the origin and the destination. */
export function buildPlanInput(
  category: StopCategory,
  distanceMi: number,
  stops: Stop[],
  overrides: Partial<PlanInput & DetourChecks> = {},
): PlanInput & DetourChecks {
  const waypoints = [
    buildLocatedWaypoint('origin', 0),
    ...(overrides.waypoints ?? []),
    buildLocatedWaypoint('destination', distanceMi),
  ];
  return {
    stops: buildListedStops(stops, category, waypoints),
    filters: [],
    skippedKeys: [],
    detours: new Map(),
    uncheckedCost: 0,
    ...overrides,
    waypoints,
  };
}

export function listSuggestedMiles(plan: PlanInterval[]): number[] {
  return plan.flatMap(({ suggestion }) => suggestion?.routeMile ?? []);
}
