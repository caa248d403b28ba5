import { MARKUP_NAME } from '../testing/sheetInput';
import { buildBaseName, buildPageBaseName } from './fileName';

test.each([
  ['Cañon City to Moab', 'Directions-Canon-City-to-Moab'],
  [MARKUP_NAME, 'Directions-Bobs-RV-Camp'],
  ['../7/4: 50% #1\n', 'Directions-7-4-50-1'],
  ['\u{1F690}', 'Directions'],
  ['a'.repeat(200), `Directions-${'a'.repeat(60)}`],
])('the title %j gives a safe file name', (title, expected) => {
  expect(buildBaseName(title)).toBe(expected);
});

test('page numbers are zero-padded, and omitted for a single page', () => {
  expect(buildPageBaseName('Directions', 1, 12)).toBe('Directions-02');
  expect(buildPageBaseName('Directions', 0, 1)).toBe('Directions');
});
