import { formatDistance, formatDuration, formatRouteMile, roundManeuverDistance } from './travel';

test.each([
  [2794.4, 'imperial', '2,794 mi'],
  [6.24, 'imperial', '6.2 mi'],
  [9.96, 'imperial', '10 mi'],
  [100, 'metric', '161 km'],
] as const)('formatDistance writes %s mi in %s as %s', (miles, units, expected) => {
  expect(formatDistance(miles, units)).toBe(expected);
});

test('formatRouteMile converts to kilometers', () => {
  expect(formatRouteMile(152, 'metric')).toBe('Km 245');
});

test.each([
  [4.2, '4 min'],
  [59.6, '1 h'],
  [340, '5 h 40 min'],
])('formatDuration writes %s min as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [0.001, 'imperial', { value: 50, unit: 'ft' }],
  [0.1, 'imperial', { value: 550, unit: 'ft' }],
  [0.31, 'imperial', { value: 0.3, unit: 'mi' }],
  [0.31, 'metric', { value: 500, unit: 'm' }],
  [12.4, 'metric', { value: 20, unit: 'km' }],
] as const)('roundManeuverDistance rounds %s mi in %s to %j', (miles, units, expected) => {
  expect(roundManeuverDistance(miles, units)).toEqual(expected);
});
