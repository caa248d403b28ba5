import { KINGMAN } from '../../../testing/builders';
import { selectMapTheme } from './mapTheme';

const DEADHORSE = { lat: 70.2, lon: -148.46 };

test.each([
  ['2027-01-08T06:00-07:00', KINGMAN, 'night'],
  ['2027-01-08T09:00-07:00', KINGMAN, 'day'],
  ['2027-06-21T19:00-07:00', KINGMAN, 'day'],
  ['2027-01-08T19:00-07:00', KINGMAN, 'night'],
  ['2027-06-21T01:00-08:00', DEADHORSE, 'day'],
  ['2027-12-21T12:00-09:00', DEADHORSE, 'night'],
] as const)('at %s the theme at %j is %s', (time, position, expectedTheme) => {
  const systemTheme = expectedTheme === 'day' ? 'night' : 'day';

  expect(selectMapTheme({ source: 'timeOfDay', systemTheme, position, nowMs: Date.parse(time) })).toBe(expectedTheme);
});
