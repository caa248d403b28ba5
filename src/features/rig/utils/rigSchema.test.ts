import { EMPTY_MEASUREMENT } from './measurements';
import { rigSchema } from './rigSchema';

describe.each([
  ['heightIn', 'imperial', ['6', '15'], [`5'11"`, `15'1"`], 'Enter a height from 6 to 15 ft.'],
  ['lengthFt', 'imperial', ['10', '65'], ['9.9', '65.1'], 'Enter a length from 10 to 65 ft.'],
  ['widthIn', 'imperial', ['6', '9'], [`5'11"`, `9'1"`], 'Enter a width from 6 to 9 ft.'],
  ['weightLb', 'imperial', ['2,000', '80,000'], ['1,999', '80,001'], 'Enter a weight from 2,000 to 80,000 lb.'],
  ['rangeMi', 'imperial', ['1', '5,000'], ['', '5,001'], 'Enter a range from 1 to 5,000 mi.'],
  ['heightIn', 'metric', ['1.83', '4.57'], ['1.82', '4.58'], 'Enter a height from 1.83 to 4.57 m.'],
  ['weightLb', 'metric', ['908', '36,287'], ['907', '36,288'], 'Enter a weight from 908 to 36,287 kg.'],
] as const)('%s in %s units', (name, units, validTexts, invalidTexts, expectedMessage) => {
  const getErrorMessage = (text: string) =>
    rigSchema.shape[name]
      .safeParse({ ...EMPTY_MEASUREMENT, units, text })
      .error?.issues[0].message.replace('\u00a0', ' ');

  test.each(validTexts)('accepts "%s"', (text) => {
    expect(getErrorMessage(text)).toBeUndefined();
  });

  test.each(invalidTexts)('rejects "%s" with the valid range', (text) => {
    expect(getErrorMessage(text)).toBe(expectedMessage);
  });
});
