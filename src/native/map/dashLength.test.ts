import { moveCoordinate } from '../../shared/geometry/distance';
import { getDashLength } from './dashLength';

const START = { lat: 0, lon: 0 };

function buildLine(lengthM) {
  return [START, moveCoordinate(START, 90, lengthM)];
}

test('a dash on iOS is 8 points long, in meters', () => {
  const metersPerPointAtZoom15 = 4.777;

  expect(getDashLength(buildLine(1000), 15)).toBeCloseTo(8 * metersPerPointAtZoom15, 1);
});

test('a long line at street zoom has at most 4,000 spans on iOS', () => {
  expect(2_000_000 / getDashLength(buildLine(2_000_000), 17)).toBeCloseTo(4000, 0);
});
