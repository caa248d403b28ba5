import { METERS_PER_MILE } from '../../../shared/format/units';
import type { PositionFix } from '../../../shared/services/device';

const MAX_ACCURACY_M = 50;
/** A receiver's course is noise below this speed. */
const MIN_COURSE_SPEED_MPS = 2;
const MAX_PARKED_SPEED_MPS = 0.5;

export function toMiles(meters: number): number {
  return meters / METERS_PER_MILE;
}

export function isAccurate(fix: PositionFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}

export function isParked(fix: PositionFix): boolean {
  return fix.speedMps !== null && fix.speedMps <= MAX_PARKED_SPEED_MPS;
}

/** The direction of travel, or null when the fix has no reliable one. */
export function getCourseDeg(fix: PositionFix): number | null {
  return (fix.speedMps ?? 0) >= MIN_COURSE_SPEED_MPS ? fix.courseDeg : null;
}

/** The angle between two headings, from 0 to 180. */
export function measureAngleDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return Math.min(differenceDeg, 360 - differenceDeg);
}

/** A distance ahead of the vehicle that grows with its speed. */
export interface Lookahead {
  minimumM: number;
  seconds: number;
}

export function getLookaheadMi({ minimumM, seconds }: Lookahead, speedMps: number): number {
  return toMiles(Math.max(minimumM, seconds * speedMps));
}
