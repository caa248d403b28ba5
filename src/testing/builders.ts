import type {
  Coordinate,
  Maneuver,
  PlaceSummary,
  RigProfile,
  Route,
  RouteLeg,
  Stop,
  Trip,
  Waypoint,
} from '../shared/api/types';
import { buildRouteLine, encodePolyline } from '../shared/geometry/routeLine';

export const KINGMAN = { lat: 35.1894, lon: -114.053 };
export const FLAGSTAFF = { lat: 35.1988, lon: -111.6518 };
export const HOLBROOK = { lat: 34.9022, lon: -110.1582 };

const TIMESTAMP = '2027-01-04T15:00:00.000Z';

export function buildRig(overrides: Partial<RigProfile> = {}): RigProfile {
  return {
    id: 'rig-1',
    name: 'Big Blue',
    heightIn: 150,
    lengthFt: 40,
    widthIn: 102,
    weightLb: 26_000,
    fuelType: 'diesel',
    rangeMi: 400,
    units: 'imperial',
    isTowing: false,
    disclaimerAcceptedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  const order = overrides.order ?? 1;
  return {
    id: `waypoint-${order}`,
    order,
    kind: 'via',
    placeId: null,
    name: 'Flagstaff, AZ',
    ...FLAGSTAFF,
    arrivedAt: null,
    ...overrides,
  };
}

/** A route with one straight leg between each two points, driven at one mile a minute. */
export function buildRoute(points: Coordinate[] = [KINGMAN, HOLBROOK], overrides: Partial<Route> = {}): Route {
  const { miles } = buildRouteLine(points);
  const legs = points.slice(1).map((_, legIndex): RouteLeg => {
    const distanceMi = miles[legIndex + 1] - miles[legIndex];
    return {
      distanceMi,
      durationMin: distanceMi,
      startRouteMile: miles[legIndex],
      endRouteMile: miles[legIndex + 1],
      startPointIndex: legIndex,
      endPointIndex: legIndex + 1,
    };
  });
  const maneuvers = legs.flatMap((leg, legIndex) =>
    (['depart', 'arrive'] as const).map((kind, offset): Maneuver => {
      const pointIndex = legIndex + offset;
      const { lat, lon } = points[pointIndex];
      const instruction = kind === 'depart' ? 'Drive east on I-40.' : 'You have arrived.';
      const distanceMi = kind === 'depart' ? leg.distanceMi : 0;
      return {
        index: legIndex * 2 + offset,
        legIndex,
        kind,
        instruction,
        spokenInstruction: instruction,
        roadName: kind === 'depart' ? 'I-40' : null,
        exitNumber: null,
        distanceMi,
        durationMin: distanceMi,
        routeMile: miles[pointIndex],
        pointIndex,
        lat,
        lon,
      };
    }),
  );
  const distanceMi = miles[points.length - 1];
  return {
    routeId: 'route-1',
    routeGeometry: encodePolyline(points),
    distanceMi,
    durationMin: distanceMi,
    legs,
    maneuvers,
    warnings: [],
    check: { restrictionCount: 0, lowestClearance: null, lowestWeightRestriction: null, avoidedRestrictions: [] },
    ...overrides,
  };
}

/** A draft from Kingman to Holbrook. */
export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  return {
    id: 'trip-1',
    title: '',
    rigId: 'rig-1',
    status: 'draft',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    waypoints: [
      buildWaypoint({ id: 'origin', order: 0, kind: 'origin', name: 'Kingman, AZ', ...KINGMAN }),
      buildWaypoint({ id: 'destination', order: 1, kind: 'destination', name: 'Holbrook, AZ', ...HOLBROOK }),
    ],
    routeId: null,
    distanceMi: null,
    durationMin: null,
    plannedRig: null,
    routeOutline: null,
    avoidedRoads: [],
    dailyDrivingMaximum: null,
    disclaimerAcceptedAt: null,
    ...overrides,
  };
}

export function buildPlannedTrip(route: Route = buildRoute(), overrides: Partial<Trip> = {}): Trip {
  const { routeId, distanceMi, durationMin, routeGeometry } = route;
  return buildTrip({
    status: 'planned',
    routeId,
    distanceMi,
    durationMin,
    plannedRig: buildRig(),
    routeOutline: routeGeometry,
    ...overrides,
  });
}

export function buildPlace(overrides: Partial<PlaceSummary> = {}): PlaceSummary {
  return {
    id: 'node-1',
    kind: 'rv_park',
    name: 'Pine RV',
    ...FLAGSTAFF,
    free: null,
    hookups: 'unknown',
    isTruckStop: false,
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    place: buildPlace(),
    routeMile: 135,
    offRouteMi: 0.8,
    side: 'right',
    fits: true,
    blockReason: null,
    ...overrides,
  };
}
