import { buildPlannedTrip, buildRig, buildRoute, buildTrip } from '../../testing/builders';
import type { Trip } from '../api/types';
import { activateTrip, attachRoute, completeTrip, isRouteStale, revertToDraft } from './tripStatus';

const TRANSITIONS = {
  Plan: (trip: Trip) => attachRoute(trip, buildRoute(), buildRig()),
  Go: activateTrip,
  End: completeTrip,
  'an edit': revertToDraft,
};

test.each([
  ['draft', 'Plan', 'planned'],
  ['draft', 'Go', 'draft'],
  ['planned', 'Go', 'active'],
  ['planned', 'End', 'planned'],
  ['planned', 'an edit', 'draft'],
  ['active', 'Plan', 'active'],
  ['active', 'End', 'completed'],
  ['active', 'an edit', 'draft'],
  ['completed', 'Go', 'active'],
] as const)('from %s, %s leads to %s', (status, event, expectedStatus) => {
  const trip = status === 'draft' ? buildTrip() : buildPlannedTrip(undefined, { status });

  expect(TRANSITIONS[event](trip).status).toBe(expectedStatus);
});

test('Go on a completed trip clears its arrivals', () => {
  const waypoints = buildTrip().waypoints.map((waypoint) => ({ ...waypoint, arrivedAt: '2027-01-05T00:00:00Z' }));

  const trip = activateTrip(buildPlannedTrip(undefined, { status: 'completed', waypoints }));

  expect(trip.waypoints.map(({ arrivedAt }) => arrivedAt)).toEqual([null, null]);
});

test.each([{ heightIn: 151 }, { lengthFt: 39 }, { widthIn: 96 }, { weightLb: 26_500 }, { isTowing: true }])(
  'the rig change %j makes a route stale',
  (change) => {
    expect(isRouteStale(buildPlannedTrip(), buildRig(change))).toBe(true);
  },
);

test('name, units, fuel type and range do not make a route stale', () => {
  const rig = buildRig({ name: 'Other', units: 'metric', fuelType: 'gas', rangeMi: 100 });

  expect(isRouteStale(buildPlannedTrip(), rig)).toBe(false);
});
