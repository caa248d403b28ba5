import { measureDistanceM, measureHeadingDeg, moveCoordinate } from './distance';

test('one degree of latitude at 45° is 111,132 m', () => {
  expect(measureDistanceM({ lat: 44.5, lon: -100 }, { lat: 45.5, lon: -100 })).toBeCloseTo(111_132, 0);
});

test('one degree of longitude at 45° is 78,847 m', () => {
  expect(measureDistanceM({ lat: 45, lon: -100 }, { lat: 45, lon: -99 })).toBeCloseTo(78_847, 0);
});

test('the heading due west is 270°', () => {
  expect(measureHeadingDeg({ lat: 35, lon: -110 }, { lat: 35, lon: -111 })).toBe(270);
});

test('moveCoordinate moves by the given distance', () => {
  const start = { lat: 35, lon: -110 };

  expect(measureDistanceM(start, moveCoordinate(start, 40, 5000))).toBeCloseTo(5000, 1);
});
