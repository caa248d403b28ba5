import type { DailyDrivingMaximum } from '../../../shared/api/types';
import { buildLocatedWaypoint, buildPark, buildStraightRoute } from '../testing/stopBuilders';
import { findDayEnds } from './dayEnds';

const MAXIMUM: DailyDrivingMaximum = { unit: 'miles', value: 200 };

function listDayEndMiles(maximum: DailyDrivingMaximum | null, overnightMiles: number[] = [], parkMiles = [100]) {
  const waypoints = overnightMiles.map((mile) => buildLocatedWaypoint('overnight', mile));
  const parks = parkMiles.map((mile) => buildPark(mile));
  return findDayEnds(buildStraightRoute(500), waypoints, parks, maximum).map(({ routeMile }) => Math.round(routeMile));
}

test('a day ends at each multiple of a maximum in miles', () => {
  expect(listDayEndMiles(MAXIMUM)).toEqual([200, 400]);
});

test('a day ends at each multiple of a maximum in hours', () => {
  expect(listDayEndMiles({ unit: 'hours', value: 2.5 })).toEqual([150, 300, 450]);
});

test('days count on from an overnight waypoint', () => {
  expect(listDayEndMiles(MAXIMUM, [120])).toEqual([120, 320]);
});

test('an overnight waypoint just past the maximum ends that day', () => {
  expect(listDayEndMiles(MAXIMUM, [202])).toEqual([202, 402]);
});

test('an overnight waypoint far past the maximum ends the next day', () => {
  expect(listDayEndMiles(MAXIMUM, [350])).toEqual([200, 350]);
});

test('an overlong day with no stop to split it stays one day, as in the planner', () => {
  expect(listDayEndMiles(MAXIMUM, [350], [20, 340])).toEqual([350]);
});

test('without a maximum only overnight waypoints end a day', () => {
  expect(listDayEndMiles(null, [350])).toEqual([350]);
});
