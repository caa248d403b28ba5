import { buildPlace, buildRig, buildStop } from '../../testing/builders';
import { findFuelGaps } from './fuelGaps';

const RIG = buildRig({ rangeMi: 100, fuelType: 'diesel' });

const buildStations = (miles: number[]) => miles.map((routeMile) => buildStop({ routeMile }));

test('an interval of exactly 80% of the range is no gap', () => {
  expect(findFuelGaps(buildStations([80, 160]), 240, RIG)).toEqual([]);
});

test('an interval above 80% of the range is a gap that names the last station before it', () => {
  const stations = buildStations([20, 50, 131]);

  expect(findFuelGaps(stations, 150, RIG)).toEqual([
    { startMile: 50, endMile: 131, distanceMi: 81, lastStop: stations[1] },
  ]);
});

test('the interval from the origin counts', () => {
  expect(findFuelGaps(buildStations([90]), 100, RIG)).toMatchObject([{ startMile: 0, endMile: 90, lastStop: null }]);
});

test('the interval to the destination counts', () => {
  expect(findFuelGaps(buildStations([10]), 100, RIG)).toMatchObject([{ startMile: 10, endMile: 100 }]);
});

test('a long route with no stations is one gap', () => {
  expect(findFuelGaps([], 300, RIG)).toMatchObject([{ startMile: 0, endMile: 300 }]);
});

test('a short route with no stations has no gap', () => {
  expect(findFuelGaps([], 60, RIG)).toEqual([]);
});

test.each([
  ['is blocked', { fits: false }],
  ['lacks the fuel type of the rig', { place: buildPlace({ unavailableFuelTypes: ['diesel'] }) }],
  ['needs a fleet card', { place: buildPlace({ caveat: 'fleet_card' }) }],
])('a station that %s closes no gap', (_, overrides) => {
  expect(findFuelGaps([buildStop({ routeMile: 60, ...overrides })], 120, RIG)).toHaveLength(1);
});

test('a station that lacks only the other fuel type closes a gap', () => {
  const station = buildStop({ routeMile: 60, place: buildPlace({ unavailableFuelTypes: ['gas'] }) });

  expect(findFuelGaps([station], 120, RIG)).toEqual([]);
});
