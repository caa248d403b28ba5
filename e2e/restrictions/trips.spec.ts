import { expect } from '@playwright/test';
import { buildRequest, getIsland, passesOffset, test } from './fixtures';
import type { Offset } from './island';
import { CENTER, EAST_END, EAST_FORK, WEST_END } from './layouts';
import { PARALLEL_ROAD_OFFSETS_M, TRIP_LAYOUTS } from './tripLayouts';

const { onlyRoad, bypassedRoad, dividedRoad, parallelRoads, lowRoadWithPostedBypass } = TRIP_LAYOUTS;

test('the check gives the lowest restrictions that the route passes', async ({ client }) => {
  const { check } = await client.planRoute(buildRequest({ layout: lowRoadWithPostedBypass }));

  expect(check).toMatchObject({
    restrictionCount: 3,
    lowestClearance: { value: 165, roadName: 'Bypass', routeMile: expect.closeTo(1.93) },
    lowestWeightRestriction: { value: 40_000, roadName: 'West Road', routeMile: expect.closeTo(0.62) },
  });
});

test('a restriction that the router avoided on its own is listed as avoided', async ({ client }) => {
  const route = await client.planRoute(buildRequest({ layout: lowRoadWithPostedBypass }));

  expect(await client.listAvoidedRestrictions(route)).toMatchObject([
    { kind: 'height', value: 138, roadName: 'Mill Road' },
  ]);
});

test('a trip of 50 waypoints is one continuous route', async ({ client }) => {
  const waypoints = Array.from({ length: 50 }, (_, index): Offset => [index * 100 - 2450, 0]);

  const route = await client.planRoute(buildRequest({ layout: onlyRoad, waypoints }));

  expect(route.legs).toHaveLength(49);
  expect(route).toMatchObject({ distanceMi: expect.closeTo(3.045), warnings: [] });
});

test('an avoided road is avoided in both directions', async ({ client }) => {
  const request = buildRequest({ layout: bypassedRoad, waypoints: [WEST_END, EAST_END, WEST_END] });
  const avoidedRoads = [{ ...getIsland(bypassedRoad).locate(CENTER), headingDeg: 90 }];

  const route = await client.planRoute({ ...request, avoidedRoads });

  expect(passesOffset(route, bypassedRoad, CENTER)).toBe(false);
});

test('avoiding the only road is refused with its name', async ({ client }) => {
  const avoidedRoads = [{ ...getIsland(onlyRoad).locate(CENTER), headingDeg: 90, roadName: 'Mill Road' }];

  const { refusal } = await client.requestRoute({ ...buildRequest({ layout: onlyRoad }), avoidedRoads });

  expect(refusal?.message).toContain('avoids Mill Road');
});

test('avoiding the road just ahead tells the driver to turn around', async ({ client }) => {
  const {
    rig,
    waypoints: [origin, destination],
  } = buildRequest({ layout: bypassedRoad, waypoints: [[-200, 0], EAST_END] });
  const avoidedRoads = [{ ...getIsland(bypassedRoad).locate(CENTER), headingDeg: 90 }];

  const route = await client.planRoute({ rig, waypoints: [{ ...origin, headingDeg: 90 }, destination], avoidedRoads });

  expect(route.warnings).toMatchObject([{ kind: 'turn_around', waypointIndex: 0 }]);
});

test('a route from a moving rig starts in its direction of travel', async ({ client }) => {
  const {
    rig,
    waypoints: [origin, destination],
  } = buildRequest({ layout: bypassedRoad, waypoints: [[-200, 0], WEST_END] });

  const route = await client.planRoute({ rig, waypoints: [{ ...origin, headingDeg: 90 }, destination] });

  expect(passesOffset(route, bypassedRoad, EAST_FORK)).toBe(true);
});

test('a fix nearer to the opposite carriageway starts on the one in its direction of travel', async ({ client }) => {
  const {
    rig,
    waypoints: [origin, destination],
  } = buildRequest({
    layout: dividedRoad,
    waypoints: [
      [0, 14],
      [2000, 0],
    ],
  });

  const route = await client.planRoute({ rig, waypoints: [{ ...origin, headingDeg: 90 }, destination] });

  expect(route.maneuvers[0].roadName).toBe('Eastbound');
});

test('a route avoids 15 roads, each of which bypasses the previous one', async ({ client }) => {
  const offsets = PARALLEL_ROAD_OFFSETS_M.map((northM): Offset => [0, northM]);
  const avoidedRoads = getIsland(parallelRoads)
    .locateAll(offsets.slice(0, -1))
    .map((point) => ({ ...point, headingDeg: 90 }));

  const route = await client.planRoute({ ...buildRequest({ layout: parallelRoads }), avoidedRoads });

  expect(passesOffset(route, parallelRoads, offsets.at(-1)!)).toBe(true);
});
