import { formatEditDate } from './tripText';

jest.useFakeTimers({ now: new Date('2027-04-20T08:00') });

test.each([
  ['2027-04-20T00:01', 'Edited today'],
  ['2027-04-19T23:59', 'Edited yesterday'],
  ['2027-03-03T12:00', 'Edited Mar 3'],
  ['2026-04-20T12:00', 'Edited Apr 20, 2026'],
])('an edit at %s local time reads "%s"', (localTime, expectedText) => {
  expect(formatEditDate(new Date(localTime).toISOString())).toBe(expectedText);
});
