import { describeRestriction, formatClearance, formatInches, formatLength, formatWeight } from './dimensions';

test.each([
  [150, 'imperial', '12 ft 6 in'],
  [143.8, 'imperial', '12 ft'],
  [150, 'metric', '3.81 m'],
] as const)('formatInches writes %s in %s as %s', (inches, units, expected) => {
  expect(formatInches(inches, units)).toBe(expected);
});

test.each([
  [3.8 / 0.0254, 'imperial', '12 ft 5 in'],
  [3.81 / 0.0254, 'imperial', '12 ft 6 in'],
  [138, 'metric', '3.50 m'],
  [3.3 / 0.0254, 'metric', '3.30 m'],
] as const)('formatClearance rounds %s down in %s to %s', (inches, units, expected) => {
  expect(formatClearance(inches, units)).toBe(expected);
});

test('formatLength keeps a half foot', () => {
  expect(formatLength(32.5, 'imperial')).toBe('32.5 ft');
});

test('formatWeight converts to kilograms', () => {
  expect(formatWeight(26_000, 'metric')).toBe('11,793 kg');
});

test.each([
  [{ kind: 'height', value: 138.9, roadName: 'Main Street' }, '11 ft 6 in clearance on Main Street'],
  [{ kind: 'height', value: null, roadName: null }, 'low clearance'],
  [{ kind: 'weight', value: 20_000, roadName: null }, '20,000 lb weight limit'],
  [{ kind: 'trailer_ban', value: null, roadName: 'Mill Road' }, 'trailer ban on Mill Road'],
] as const)('describeRestriction words %j', (restriction, expected) => {
  expect(describeRestriction({ ...restriction, lat: 0, lon: 0 }, 'imperial')).toBe(expected);
});
