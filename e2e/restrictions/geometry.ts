import type { Coordinate } from '../../src/shared/api/types';
import { measureDistanceM, measureHeadingDeg, measureOffset, moveCoordinate } from '../../src/shared/geometry/distance';

const SAMPLE_SPACING_M = 1;
const SHARED_DISTANCE_TOLERANCE_M = 1;
const SHARED_HEADING_TOLERANCE_DEG = 15;
const PASSING_DISTANCE_M = 5;

type Segment = [start: Coordinate, end: Coordinate];

function listSegments(points: Coordinate[]): Segment[] {
  return points.slice(1).map((end, index) => [points[index], end]);
}

function measureSegmentDistanceM([start, end]: Segment, point: Coordinate): number {
  const direction = measureOffset(start, end);
  const offset = measureOffset(start, point);
  const lengthSquared = direction.eastM ** 2 + direction.northM ** 2;
  const projection = (offset.eastM * direction.eastM + offset.northM * direction.northM) / lengthSquared || 0;
  const fraction = Math.min(1, Math.max(0, projection));
  return Math.hypot(offset.eastM - direction.eastM * fraction, offset.northM - direction.northM * fraction);
}

export function passesPoint(line: Coordinate[], point: Coordinate): boolean {
  return listSegments(line).some((segment) => measureSegmentDistanceM(segment, point) <= PASSING_DISTANCE_M);
}

/** The length of `way` that `line` runs along. A line that only crosses it shares nothing. */
export function measureSharedLengthM(line: Coordinate[], way: Coordinate[]): number {
  let sharedLengthM = 0;
  for (const [start, end] of listSegments(way)) {
    const headingDeg = measureHeadingDeg(start, end);
    const parallelSegments = listSegments(line).filter((segment) => {
      const angleDeg = Math.abs(measureHeadingDeg(...segment) - headingDeg) % 180;
      return Math.min(angleDeg, 180 - angleDeg) <= SHARED_HEADING_TOLERANCE_DEG;
    });
    for (let offsetM = SAMPLE_SPACING_M / 2; offsetM < measureDistanceM(start, end); offsetM += SAMPLE_SPACING_M) {
      const sample = moveCoordinate(start, headingDeg, offsetM);
      if (parallelSegments.some((segment) => measureSegmentDistanceM(segment, sample) <= SHARED_DISTANCE_TOLERANCE_M)) {
        sharedLengthM += SAMPLE_SPACING_M;
      }
    }
  }
  return sharedLengthM;
}
