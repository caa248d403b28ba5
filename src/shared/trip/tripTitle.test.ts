import { buildTrip } from '../../testing/builders';
import { getTripTitle } from './tripTitle';

const [origin, destination] = buildTrip().waypoints;

test.each([
  ['Kingman to Holbrook', [origin, destination]],
  ['Kingman, AZ to Kingman, KS', [origin, { ...destination, name: 'Kingman, KS' }]],
  ['Round trip from Kingman', [origin, { ...origin, kind: destination.kind }]],
  ['KOA to KOA', [origin, destination].map((waypoint) => ({ ...waypoint, name: 'KOA' }))],
  ['Trip from Kingman', [origin]],
  ['Trip to Holbrook', [destination]],
  ['New trip', []],
])('a blank title falls back to "%s"', (expectedTitle, waypoints) => {
  expect(getTripTitle({ title: ' ', waypoints })).toBe(expectedTitle);
});

test('a typed title takes precedence', () => {
  expect(getTripTitle(buildTrip({ title: 'Route 66' }))).toBe('Route 66');
});
