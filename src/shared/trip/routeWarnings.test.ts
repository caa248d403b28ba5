import { buildRoute, buildTrip, FLAGSTAFF } from '../../testing/builders';
import type { RouteWarning, UnitSystem } from '../api/types';
import { listTripWarnings } from './routeWarnings';

function listWarnings(warningFields: Partial<RouteWarning>[], units: UnitSystem = 'imperial') {
  const warnings = warningFields.map(
    (fields) => ({ ...FLAGSTAFF, routeMile: 10, legIndex: 0, roadName: null, ...fields }) as RouteWarning,
  );
  const route = buildRoute(undefined, { warnings });
  return listTripWarnings({ route, waypoints: buildTrip().waypoints, fuelGaps: [], units });
}

test.each<[string, Partial<RouteWarning>]>([
  ['Tight clearance: 12 ft 9 in', { kind: 'low_clearance', heightIn: 153 }],
  ['Clearance not listed on the map', { kind: 'unmeasured_clearance' }],
  [
    'Check the posted height limit: the map says “12/14”',
    { kind: 'unreadable_restriction', restrictionKind: 'height', tagValue: '12/14' },
  ],
  ['Road closes for part of the year', { kind: 'seasonal_closure' }],
  ['Road closed to trucks', { kind: 'truck_ban' }],
  ['The route stops 0.4 mi short of Holbrook, AZ', { kind: 'ends_short', waypointIndex: 1, distanceMi: 0.42 }],
  ['The route starts 0.4 mi from Kingman, AZ', { kind: 'ends_short', waypointIndex: 0, distanceMi: 0.42 }],
  ['You’ll need to turn around at Holbrook, AZ', { kind: 'turn_around', waypointIndex: 1 }],
  ['0.1 mi of unpaved road', { kind: 'unpaved', distanceMi: 0.02 }],
])('a warning reads "%s"', (expectedTitle, fields) => {
  expect(listWarnings([fields])[0].title).toBe(expectedTitle);
});

test('a warning uses metric units', () => {
  const [warning] = listWarnings([{ kind: 'low_clearance', heightIn: 153, roadName: 'Mill Road' }], 'metric');

  expect(warning).toMatchObject({ title: 'Tight clearance: 3.88 m', detail: 'Km 16 on Mill Road' });
});

test('sharp turns are grouped by leg', () => {
  const warnings = listWarnings([
    { kind: 'sharp_turn', routeMile: 25 },
    { kind: 'sharp_turn', routeMile: 10 },
    { kind: 'sharp_turn', routeMile: 90, legIndex: 1 },
  ]);

  expect(warnings).toMatchObject([
    { title: '2 sharp turns', detail: 'Mile 10 to mile 25' },
    { title: 'Sharp turn', detail: 'Mile 90' },
  ]);
});

test('unpaved distances are summed', () => {
  const warnings = listWarnings([
    { kind: 'unpaved', distanceMi: 1.2 },
    { kind: 'unpaved', distanceMi: 2.3 },
  ]);

  expect(warnings).toMatchObject([{ title: '3.5 mi of unpaved road' }]);
});

test('the most severe warning comes first', () => {
  const warnings = listWarnings([{ kind: 'ferry' }, { kind: 'low_clearance', heightIn: 153, routeMile: 200 }]);

  expect(warnings.map(({ kind }) => kind)).toEqual(['low_clearance', 'ferry']);
});
