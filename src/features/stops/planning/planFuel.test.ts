import type { Detour, Stop } from '../../../shared/api/types';
import { buildRig } from '../../../testing/builders';
import {
  buildDetour,
  buildLocatedWaypoint,
  buildPlanInput,
  buildStation,
  listSuggestedMiles,
} from '../testing/stopBuilders';
import { planFuel } from './planFuel';
import type { PlanInput } from './planStops';
import { refinePlan } from './refinePlan';

const USABLE_RANGE_MI = 200;
const DIESEL_RIG = buildRig({ rangeMi: 250 });
const SHORT_GAS_RIG = buildRig({ rangeMi: 250, fuelType: 'gas', lengthFt: 22 });

function suggestMiles(distanceMi: number, stops: Stop[], overrides: Partial<PlanInput> = {}, rig = DIESEL_RIG) {
  return listSuggestedMiles(planFuel(buildPlanInput('fuel', distanceMi, stops, overrides), rig));
}

function planWithDetours(distanceMi: number, stops: Stop[], getDetour: (stop: Stop) => Detour | null) {
  return refinePlan(
    (checks) => planFuel(buildPlanInput('fuel', distanceMi, stops, checks), DIESEL_RIG),
    async (uncheckedStops) => uncheckedStops.map(getDetour),
    new AbortController().signal,
  );
}

test('a trip of exactly 80% of the range needs no stop', () => {
  expect(suggestMiles(200, [buildStation(100)])).toEqual([]);
});

test('a trip just over 80% of the range needs one stop', () => {
  expect(suggestMiles(201, [buildStation(100)])).toEqual([100]);
});

test('one ordinary station is preferred to two truck stops', () => {
  const truckStop = { place: { isTruckStop: true } };

  expect(suggestMiles(390, [buildStation(130, truckStop), buildStation(195), buildStation(260, truckStop)])).toEqual([
    195,
  ]);
});

test.each([
  ['a diesel rig', { ...SHORT_GAS_RIG, fuelType: 'diesel' as const }, 150],
  ['a long gas rig', { ...SHORT_GAS_RIG, lengthFt: 35 }, 150],
  ['a short gas rig', SHORT_GAS_RIG, 190],
])('between a truck stop and a later station, %s gets the expected one', (_, rig, expectedMile) => {
  const stops = [buildStation(150, { place: { isTruckStop: true } }), buildStation(190)];

  expect(suggestMiles(300, stops, {}, rig)).toEqual([expectedMile]);
});

test.each([
  ['on the left', { side: 'left' }],
  ['farther off the route', { offRouteMi: 0.9 }],
  ['for members only', { place: { caveat: 'membership', isTruckStop: true } }],
] as const)('a station that is %s loses to one just before it', (_, overrides) => {
  expect(suggestMiles(300, [buildStation(180), buildStation(181, overrides)])).toEqual([180]);
});

test.each([
  ['is blocked', { fits: false }],
  ['has no diesel', { place: { unavailableFuelTypes: ['diesel' as const] } }],
  ['needs a fleet card', { place: { caveat: 'fleet_card' as const } }],
])('a station that %s is never suggested', (_, overrides) => {
  expect(suggestMiles(300, [buildStation(150, overrides)])).toEqual([]);
});

test('a station that matches the filters is preferred', () => {
  const stops = [buildStation(120, { place: { amenities: ['propane'] } }), buildStation(190)];

  expect(suggestMiles(300, stops, { filters: ['propane'] })).toEqual([120]);
});

test('filters never leave an interval without fuel', () => {
  expect(suggestMiles(300, [buildStation(150)], { filters: ['propane'] })).toEqual([150]);
});

test('a skipped station is replaced', () => {
  expect(suggestMiles(300, [buildStation(150), buildStation(190)], { skippedKeys: ['station-190#1'] })).toEqual([150]);
});

test('the range counts on from a fuel waypoint', () => {
  const stops = [190, 240, 260].map((mile) => buildStation(mile));

  expect(suggestMiles(380, stops, { waypoints: [buildLocatedWaypoint('fuel', 50)] })).toEqual([240]);
});

test('a trip in progress gets no station behind the last waypoint reached', () => {
  const waypoints = [buildLocatedWaypoint('via', 250, { arrivedAt: '2027-01-04T15:00:00.000Z' })];

  expect(suggestMiles(500, [buildStation(150), buildStation(340)], { waypoints })).toEqual([340]);
});

test('a fuel gap is crossed between the stations at its ends, and is marked overlong', () => {
  const stops = [60, 100, 350, 400].map((mile) => buildStation(mile));

  expect(planFuel(buildPlanInput('fuel', 500, stops), DIESEL_RIG)).toMatchObject([
    { startMile: 0, endMile: 100, excessLength: 0 },
    { startMile: 100, endMile: 350, excessLength: 50 },
    { startMile: 350, endMile: 500, excessLength: 0 },
  ]);
});

test('a route with no stations is one overlong interval', () => {
  expect(planFuel(buildPlanInput('fuel', 300, []), DIESEL_RIG)).toMatchObject([
    { startMile: 0, endMile: 300, excessLength: 100 },
  ]);
});

test.each([
  ['is a long drive', { detourMi: 7, detourMin: 14 }],
  ['finds no legal road', { detourMi: null, detourMin: null, block: { cause: 'no_access', restriction: null } }],
] as const)('a station whose detour %s is replaced', async (_, overrides) => {
  const plan = await planWithDetours(300, [buildStation(150), buildStation(190)], (stop) =>
    buildDetour(stop, stop.routeMile === 190 ? overrides : {}),
  );

  expect(listSuggestedMiles(plan)).toEqual([150]);
});

test('a plan is made when every detour request fails', async () => {
  const plan = await planWithDetours(300, [buildStation(150)], () => null);

  expect(listSuggestedMiles(plan)).toEqual([150]);
});

describe('on random routes', () => {
  /** The Park-Miller generator. Returns integers from 0 to `limit` - 1. */
  function createGenerator(seed: number) {
    let state = seed;
    return (limit: number) => {
      state = (state * 48_271) % 2_147_483_647;
      return state % limit;
    };
  }

  function generateCase(seed: number) {
    const getInteger = createGenerator(seed);
    const distanceMi = 150 + getInteger(650);
    const miles = new Set(Array.from({ length: getInteger(12) }, () => 1 + getInteger(distanceMi - 1)));
    const stops = [...miles]
      .sort((first, second) => first - second)
      .map((mile) =>
        buildStation(mile, {
          side: getInteger(2) ? 'left' : 'right',
          offRouteMi: getInteger(10) / 10,
          place: { isTruckStop: getInteger(3) === 0 },
        }),
      );
    const detourMiByMile = new Map(stops.map(({ routeMile }) => [routeMile, getInteger(12)]));
    const getDetourMi = (mile: number) => detourMiByMile.get(mile) ?? 0;
    const isFeasible = (stopMiles: number[]) =>
      [...stopMiles, distanceMi].every((endMile, index) => {
        const startMile = stopMiles[index - 1] ?? 0;
        return endMile - startMile + getDetourMi(startMile) + getDetourMi(endMile) <= USABLE_RANGE_MI;
      });
    const subsets = stops.reduce<number[][]>(
      (previousSubsets, { routeMile }) => previousSubsets.flatMap((subset) => [subset, [...subset, routeMile]]),
      [[]],
    );
    return {
      seed,
      isFeasible,
      minStopCount: Math.min(...subsets.filter(isFeasible).map(({ length }) => length)),
      buildPlan: () =>
        planWithDetours(distanceMi, stops, (stop) => buildDetour(stop, { detourMi: getDetourMi(stop.routeMile) })),
    };
  }

  const cases = Array.from({ length: 1000 }, (_, index) => generateCase(index + 1));

  test('the plan is feasible and has as few stops as a brute-force search finds', async () => {
    const feasibleCases = cases.filter(({ minStopCount }) => minStopCount < Infinity);
    expect(feasibleCases.filter(({ minStopCount }) => minStopCount >= 2).length).toBeGreaterThan(100);

    for (const { seed, isFeasible, minStopCount, buildPlan } of feasibleCases) {
      const miles = listSuggestedMiles(await buildPlan());

      expect({ seed, isFeasible: isFeasible(miles), stopCount: miles.length }).toEqual({
        seed,
        isFeasible: true,
        stopCount: minStopCount,
      });
    }
  });

  test('an interval is overlong exactly when a brute-force search finds no feasible plan', async () => {
    for (const { seed, minStopCount, buildPlan } of cases) {
      const hasOverlongInterval = (await buildPlan()).some(({ excessLength }) => excessLength > 0);

      expect({ seed, hasOverlongInterval }).toEqual({ seed, hasOverlongInterval: minStopCount === Infinity });
    }
  });
});
