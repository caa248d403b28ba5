import type { DailyDrivingMaximum, Stop } from '../../../shared/api/types';
import { buildRoute } from '../../../testing/builders';
import {
  buildDetour,
  buildLocatedWaypoint,
  buildPark,
  buildPlanInput,
  buildStraightRoute,
  getRoadPoint,
  listSuggestedMiles,
} from '../testing/stopBuilders';
import { planNights } from './planNights';
import type { DetourChecks, PlanInput } from './planStops';

const MAXIMUM: DailyDrivingMaximum = { unit: 'miles', value: 200 };

function buildPlan(distanceMi: number, stops: Stop[], overrides: Partial<PlanInput & DetourChecks> = {}) {
  return planNights(buildPlanInput('overnight', distanceMi, stops, overrides), buildStraightRoute(distanceMi), MAXIMUM);
}

const buildParks = (miles: number[]) => miles.map((mile) => buildPark(mile));

test('a trip within the daily maximum needs no night', () => {
  expect(listSuggestedMiles(buildPlan(200, buildParks([100])))).toEqual([]);
});

test('among equal parks, each day ends at the last one before the maximum', () => {
  expect(listSuggestedMiles(buildPlan(500, buildParks([150, 195, 205, 350, 390, 400])))).toEqual([195, 390]);
});

test('an RV park is preferred to a slightly later rest area', () => {
  const restArea = buildPark(198, { place: { kind: 'overnight_other', overnightOption: 'rest_area' } });

  expect(listSuggestedMiles(buildPlan(300, [buildPark(180), restArea]))).toEqual([180]);
});

test('a named park is preferred to a slightly later unnamed one', () => {
  const unnamedPark = buildPark(195, { place: { name: 'Unnamed campground' } });

  expect(listSuggestedMiles(buildPlan(300, [buildPark(185), unnamedPark]))).toEqual([185]);
});

test('a blocked park is never suggested', () => {
  expect(listSuggestedMiles(buildPlan(300, [buildPark(150), buildPark(195, { fits: false })]))).toEqual([150]);
});

test('days count on from an overnight waypoint', () => {
  const waypoints = [buildLocatedWaypoint('overnight', 100)];

  expect(listSuggestedMiles(buildPlan(390, buildParks([195, 290, 310]), { waypoints }))).toEqual([290]);
});

test.each([
  [215, []],
  [230, [150]],
])('before an overnight waypoint at mile %d the suggestions are %j', (waypointMile, expectedMiles) => {
  const waypoints = [buildLocatedWaypoint('overnight', waypointMile)];

  expect(listSuggestedMiles(buildPlan(400, buildParks([150]), { waypoints }))).toEqual(expectedMiles);
});

test('a fuel waypoint does not end a day', () => {
  const waypoints = [buildLocatedWaypoint('fuel', 150)];

  expect(listSuggestedMiles(buildPlan(300, buildParks([190]), { waypoints }))).toEqual([190]);
});

test('a day with no stop in reach ends at the next one, and is marked overlong', () => {
  expect(buildPlan(400, buildParks([260]))).toMatchObject([
    { endMile: 260, excessLength: 60 },
    { endMile: 400, excessLength: 0 },
  ]);
});

test('a day runs slightly over instead of following a very short first day', () => {
  expect(buildPlan(400, buildParks([6, 30, 203]))).toMatchObject([
    { endMile: 203, excessLength: 3 },
    { endMile: 400, excessLength: 0 },
  ]);
});

test('the last night is not just before the destination', () => {
  expect(listSuggestedMiles(buildPlan(205, buildParks([150, 198])))).toEqual([150]);
});

test('half of a detour counts toward the day that ends at its stop', () => {
  const park = buildPark(198);
  const detours = new Map([['park-198#1', buildDetour(park, { detourMi: 6 })]]);

  expect(buildPlan(300, [park], { detours })[0].excessLength).toBe(1);
});

test('a route with no stops is one overlong day', () => {
  expect(buildPlan(400, [])).toMatchObject([{ startMile: 0, endMile: 400, excessLength: 200 }]);
});

test('a maximum in hours follows the speed of each part of the route', () => {
  const route = buildRoute([0, 100, 300].map(getRoadPoint));
  route.maneuvers[0].durationMin = 180;
  const input = buildPlanInput('overnight', 300, buildParks([110, 155, 170, 230]));

  expect(listSuggestedMiles(planNights(input, route, { unit: 'hours', value: 4 }))).toEqual([155]);
});
