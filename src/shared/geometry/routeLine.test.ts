import { buildRouteLine, decodePolyline, getPointAtMile, sliceRouteLine } from './routeLine';

const corner = { lat: 0, lon: 1 };
const end = { lat: 1, lon: 1 };
const line = buildRouteLine([{ lat: 0, lon: 0 }, corner, end]);

test('decodePolyline reads precision 6', () => {
  expect(decodePolyline('_izlhA~rlgdF')).toEqual([{ lat: 38.5, lon: -120.2 }]);
});

test('getPointAtMile interpolates within a segment', () => {
  expect(getPointAtMile(line, line.miles[1] / 4)).toEqual({ lat: 0, lon: 0.25 });
});

test('getPointAtMile clamps a mile past the end', () => {
  expect(getPointAtMile(line, 1000)).toEqual(end);
});

test('sliceRouteLine keeps the vertices between its ends', () => {
  expect(sliceRouteLine(line, line.miles[1] / 2, line.miles[2])).toEqual([{ lat: 0, lon: 0.5 }, corner, end]);
});
