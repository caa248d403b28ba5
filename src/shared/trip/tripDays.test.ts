import { buildRoute, buildWaypoint, FLAGSTAFF, HOLBROOK, KINGMAN } from '../../testing/builders';
import type { WaypointKind } from '../api/types';
import { splitTripIntoDays } from './tripDays';

const ROUTE = buildRoute([KINGMAN, FLAGSTAFF, HOLBROOK]);

function buildWaypoints(intermediateKind: WaypointKind) {
  return (['origin', intermediateKind, 'destination'] as const).map((kind, order) => buildWaypoint({ kind, order }));
}

test('an overnight waypoint ends a day', () => {
  expect(splitTripIntoDays(buildWaypoints('overnight'), ROUTE)).toMatchObject([
    { dayNumber: 1, firstLegIndex: 0, lastLegIndex: 0, distanceMi: ROUTE.legs[0].distanceMi },
    { dayNumber: 2, firstLegIndex: 1, lastLegIndex: 1, distanceMi: ROUTE.legs[1].distanceMi },
  ]);
});

test('a day sums the legs on both sides of a fuel waypoint', () => {
  expect(splitTripIntoDays(buildWaypoints('fuel'), ROUTE)).toEqual([
    {
      dayNumber: 1,
      firstLegIndex: 0,
      lastLegIndex: 1,
      distanceMi: expect.closeTo(ROUTE.distanceMi),
      durationMin: expect.closeTo(ROUTE.durationMin),
    },
  ]);
});
