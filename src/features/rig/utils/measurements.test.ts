import { editMainText, EMPTY_MEASUREMENT, formatMeasurement, normalizeMeasurement } from './measurements';

test('a height just under a whole foot is shown without 12 inches', () => {
  expect(formatMeasurement('heightIn', 155.98, 'imperial')).toMatchObject({ text: '13', inchesText: '' });
});

test('a width typed in inches alone is rewritten as feet and inches', () => {
  const input = { ...EMPTY_MEASUREMENT, inchesText: '102' };

  expect(normalizeMeasurement('widthIn', input)).toMatchObject({ text: '8', inchesText: '6' });
});

test('inches typed first leave the feet empty', () => {
  expect(normalizeMeasurement('heightIn', { ...EMPTY_MEASUREMENT, inchesText: '6' }).text).toBe('');
});

test('a typed number is not rewritten with fewer decimals', () => {
  const input = { ...EMPTY_MEASUREMENT, units: 'metric', text: '3.815' } as const;

  expect(normalizeMeasurement('heightIn', input)).toEqual(input);
});

test('pasted text with a unit replaces the inches', () => {
  const input = formatMeasurement('heightIn', 150, 'imperial');

  expect(editMainText('heightIn', input, '3.5 m')).toMatchObject({ inchesText: '', exactValue: null });
});

test('editing the feet keeps the inches', () => {
  const input = formatMeasurement('heightIn', 150, 'imperial');

  expect(editMainText('heightIn', input, '11')).toMatchObject({ inchesText: '6', exactValue: null });
});
