import { buildPark, buildStation } from '../testing/stopBuilders';
import { matchesFilters, type StopFilter } from './stopFilters';

const STATIONS = [
  buildStation(1),
  buildStation(2, { side: 'left', place: { isTruckStop: true, amenities: ['diesel', 'dump_station'] } }),
  buildStation(3, { place: { amenities: ['propane'], unavailableFuelTypes: ['diesel'] } }),
];
const OVERNIGHT_STOPS = [
  buildPark(1, { place: { free: false, hookups: 'full' } }),
  buildPark(2, { place: { kind: 'campground', free: true, hookups: 'none' } }),
  buildPark(3, { place: { kind: 'campground', free: null, hookups: 'unknown' } }),
  buildPark(4, { place: { kind: 'overnight_other', overnightOption: 'retailer', free: true } }),
];

test.each<[StopFilter[], number[]]>([
  [['truck_stop'], [2]],
  [['diesel'], [1, 2]],
  [['propane'], [3]],
  [['dump_station'], [2]],
  [['right_side'], [1, 3]],
  [['diesel', 'right_side'], [1]],
])('fuel filters %j keep the stations at miles %j', (filters, expectedMiles) => {
  const stops = STATIONS.filter((stop) => matchesFilters(stop, filters));

  expect(stops.map(({ routeMile }) => routeMile)).toEqual(expectedMiles);
});

test.each<[StopFilter[], number[]]>([
  [['free'], [2, 4]],
  [['hookups'], [1]],
  [
    ['rv_park', 'retailer'],
    [1, 4],
  ],
  [['campground', 'free'], [2]],
])('overnight filters %j keep the stops at miles %j', (filters, expectedMiles) => {
  const stops = OVERNIGHT_STOPS.filter((stop) => matchesFilters(stop, filters));

  expect(stops.map(({ routeMile }) => routeMile)).toEqual(expectedMiles);
});
