import { buildPlace, buildRoute, buildStop, buildWaypoint } from '../../testing/builders';
import type { StopCategory, Waypoint } from '../api/types';
import { findCheapestInsertionIndex, insertStops, type StopAddition } from './stopInsertion';

/** On this parallel, one degree of longitude is about 57 mi. */
const LATITUDE = 35;
const ORIGIN = buildWaypoint({ kind: 'origin', name: 'Origin', lat: LATITUDE, lon: -114 });
const VIA = buildWaypoint({ name: 'Via', lat: LATITUDE, lon: -112 });
const DESTINATION = buildWaypoint({ kind: 'destination', name: 'Destination', lat: LATITUDE, lon: -110 });

function buildAddition(name: string, lon: number, routeMile: number, category: StopCategory = 'fuel'): StopAddition {
  return { category, stop: buildStop({ place: buildPlace({ id: name, name, lat: LATITUDE, lon }), routeMile }) };
}

function listNamesAfterInsertion(waypoints: Waypoint[], additions: StopAddition[]) {
  return insertStops(waypoints, buildRoute(waypoints), additions).map(({ name }) => name);
}

test('stops are inserted in route order', () => {
  const additions = [buildAddition('C', -111, 170), buildAddition('B', -113, 57), buildAddition('A', -113.5, 28)];

  const names = listNamesAfterInsertion([ORIGIN, VIA, DESTINATION], additions);

  expect(names).toEqual(['Origin', 'A', 'B', 'Via', 'C', 'Destination']);
});

test.each([
  [57, ['Origin', 'A', 'Via', 'Destination']],
  [170, ['Origin', 'Via', 'A', 'Destination']],
])('on an out-and-back trip, route mile %d selects the pass', (routeMile, expectedNames) => {
  const waypoints = [ORIGIN, VIA, { ...DESTINATION, lon: ORIGIN.lon }];

  expect(listNamesAfterInsertion(waypoints, [buildAddition('A', -113, routeMile)])).toEqual(expectedNames);
});

test('a route mile from an earlier route does not misplace the stop', () => {
  const names = listNamesAfterInsertion([ORIGIN, VIA, DESTINATION], [buildAddition('A', -111.9, 105)]);

  expect(names).toEqual(['Origin', 'Via', 'A', 'Destination']);
});

test('an overnight at an existing fuel stop changes its kind', () => {
  const waypoints = [ORIGIN, { ...VIA, kind: 'fuel' as const, placeId: 'A' }, DESTINATION];

  const result = insertStops(waypoints, buildRoute(waypoints), [buildAddition('A', VIA.lon, 113, 'overnight')]);

  expect(result.map(({ kind }) => kind)).toEqual(['origin', 'overnight', 'destination']);
});

test('the cheapest insertion index is in the leg that passes the point', () => {
  expect(findCheapestInsertionIndex([ORIGIN, VIA, DESTINATION], { lat: 35.2, lon: -113 })).toBe(1);
});
