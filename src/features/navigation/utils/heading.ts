import type { PositionFix } from '../../../shared/services/device';
import { getCourseDeg, measureAngleDeg } from '../machine/fixes';

const ROAD_SPEED_MPS = 5;
/** Exceeds the magnetic declination anywhere in the United States. */
const MAX_COMPASS_ERROR_DEG = 25;

export interface HeadingState {
  compassDeg: number | null;
  /** The last reliable GPS course. It outlasts a stop. */
  courseDeg: number | null;
  /** The result of the last comparison at road speed. */
  isCompassDisturbed: boolean;
}

export const INITIAL_HEADING_STATE: HeadingState = { compassDeg: null, courseDeg: null, isCompassDisturbed: false };

export function applyFixToHeading(state: HeadingState, fix: PositionFix): HeadingState {
  const courseDeg = getCourseDeg(fix);
  if (courseDeg === null) {
    return state;
  }
  const { compassDeg } = state;
  const isCompassDisturbed =
    compassDeg !== null && (fix.speedMps ?? 0) >= ROAD_SPEED_MPS
      ? measureAngleDeg(compassDeg, courseDeg) > MAX_COMPASS_ERROR_DEG
      : state.isCompassDisturbed;
  return { compassDeg, courseDeg, isCompassDisturbed };
}

export function selectHeadingDeg({ compassDeg, courseDeg, isCompassDisturbed }: HeadingState): number | null {
  return compassDeg === null || isCompassDisturbed ? courseDeg : compassDeg;
}
