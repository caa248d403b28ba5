import { parseQuantity } from './parseQuantity';

test.each([
  ['12', 144],
  ['12.5', 150],
  ['12,5', 150],
  [`12'6"`, 150],
  [`12' 6''`, 150],
  [`12'-6"`, 150],
  ['12’ 6”', 150],
  ['12′6', 150],
  ['12 ft. 6 in.', 150],
  ['12 Feet, 6 Inches', 150],
  ['12½', 150],
  [`12' 10 1/2"`, 154.5],
  ['150 in', 150],
  ['3.81 m', 150],
  ['381cm', 150],
  ['3,810 mm', 150],
])('a height of %s is %d in', (text, expectedInches) => {
  expect(parseQuantity(text, 'ft', 'in')).toEqual({ value: expectedInches });
});

test.each(['12,5', '12.5', ' 12,50 ', '12,500', '12.5 metres'])('a metric length of "%s" is 12.5 m', (text) => {
  expect(parseQuantity(text, 'm', 'm')).toEqual({ value: 12.5 });
});

test.each([
  '26000',
  '26,000',
  '26.000',
  '26 000',
  '26\u00a0000',
  '26\u202f000',
  '26,000.00',
  '26.000,0',
  '26,000 LBS.',
])('a weight of "%s" is 26,000 lb', (text) => {
  expect(parseQuantity(text, 'lb', 'lb')).toEqual({ value: 26_000 });
});

test.each(['12.6', '12,10', '12.11'])('a height of %s ft is ambiguous', (text) => {
  expect(parseQuantity(text, 'ft', 'in')).toEqual({ error: 'ambiguousFeet' });
});

test.each(['32.10', '32,11'])('a length of %s ft is ambiguous', (text) => {
  expect(parseQuantity(text, 'ft', 'ft')).toEqual({ error: 'ambiguousLength' });
});

test('a length with one decimal is in decimal feet', () => {
  expect(parseQuantity('32.6', 'ft', 'ft')).toEqual({ value: 32.6 });
});

test('tons are ambiguous', () => {
  expect(parseQuantity('13 tons', 'lb', 'lb')).toEqual({ error: 'ambiguousTons' });
});

test('12 or more inches after feet are rejected', () => {
  expect(parseQuantity(`12' 14"`, 'ft', 'in')).toEqual({ error: 'excessInches' });
});

test.each(['about 12', 'NaN', '-12', '1.25E+01', '１２', '12..5', '12 6', '12-13', '12 kg', '.', '3 m 80'])(
  '"%s" is no height',
  (text) => {
    expect(parseQuantity(text, 'ft', 'in')).toEqual({ error: 'unreadable' });
  },
);
