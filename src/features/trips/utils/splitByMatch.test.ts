import { splitByMatch } from './splitByMatch';

test.each([
  ['grand j', ['Grand', 'J']],
  ['JUNCTION,co', ['Junction', 'CO']],
  ['and', []],
  ['(.*', []],
  ['', []],
])('the query "%s" matches %j', (query, expectedMatches) => {
  const segments = splitByMatch('Grand Junction, CO', query);

  expect(segments.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(expectedMatches);
  expect(segments.map(({ text }) => text).join('')).toBe('Grand Junction, CO');
});
