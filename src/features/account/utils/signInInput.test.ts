import { parseCode } from './signInInput';

test.each([
  '482913',
  '482 913',
  ' 482913\n',
  '482-913',
  '48 29 13',
  '４８２９１３',
  'Your code is 482913. It lasts 10 minutes.',
])('the pasted text %j gives the code', (text) => {
  expect(parseCode(text, '')).toBe('482913');
});

test('a code pasted after typed digits replaces them', () => {
  expect(parseCode('48482 913', '48')).toBe('482913');
});

test('seven digits are refused instead of truncated', () => {
  expect(parseCode('4829134', '')).toBeNull();
});
