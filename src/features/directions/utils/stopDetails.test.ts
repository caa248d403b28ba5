import type { Waypoint } from '../../../shared/api/types';
import { moveCoordinate } from '../../../shared/geometry/distance';
import { buildRoute, buildWaypoint, KINGMAN } from '../../../testing/builders';
import { listStopDetails } from './stopDetails';

const ROUTE_END = moveCoordinate(KINGMAN, 90, 50_000);
const origin = buildWaypoint({ kind: 'origin', ...KINGMAN });
const eastboundRoute = buildRoute([origin, buildWaypoint(ROUTE_END)]);

function listFuelStopDetails(overrides: Partial<Waypoint>, route = eastboundRoute) {
  return listStopDetails([origin, buildWaypoint({ kind: 'fuel', ...ROUTE_END, ...overrides })], 1, route);
}

test.each([
  { headingDeg: 0, side: 'right', expected: 'Fuel · On your left' },
  { headingDeg: 180, side: 'left', expected: 'Fuel · On your right' },
] as const)('the arrival side overrides a saved side of $side', ({ headingDeg, side, expected }) => {
  expect(listFuelStopDetails({ ...moveCoordinate(ROUTE_END, headingDeg, 30), side })).toEqual([expected]);
});

test('a stop at the end of its access road has its side of the main road', () => {
  const details = listFuelStopDetails({ ...moveCoordinate(ROUTE_END, 90, 30), side: 'left' });

  expect(details).toEqual(['Fuel · Left of the main road']);
});

test.each([
  { leadMi: 1, expected: 'Fuel · Exit 185' },
  { leadMi: 20, expected: 'Fuel' },
])('an exit that the route takes $leadMi mi before the stop gives $expected', ({ leadMi, expected }) => {
  const [departure, arrival] = eastboundRoute.maneuvers;
  const exit = { ...departure, exitNumber: '185', routeMile: arrival.routeMile - leadMi };

  expect(listFuelStopDetails({}, { ...eastboundRoute, maneuvers: [departure, exit, arrival] })).toEqual([expected]);
});

test('the phone number is formatted on its own line', () => {
  expect(listFuelStopDetails({ phone: '+1 928 555 0142' })).toEqual(['Fuel', '(928) 555-0142']);
});
