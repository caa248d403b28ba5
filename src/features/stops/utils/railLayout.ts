import type { Stop } from '../../../shared/api/types';

/** Keeps the thumb inside the rail at both ends. */
const TRACK_INSET = 10;
const MIN_DOT_SPACING = 6;

export interface RailLayout {
  width: number;
  distanceMi: number;
}

export function getRailOffset({ width, distanceMi }: RailLayout, routeMile: number): number {
  return TRACK_INSET + Math.min(1, routeMile / distanceMi) * Math.max(0, width - 2 * TRACK_INSET);
}

export function getRailMile({ width, distanceMi }: RailLayout, offset: number): number {
  return ((offset - TRACK_INSET) / (width - 2 * TRACK_INSET)) * distanceMi;
}

/** Omits a dot that would cover the previous one, so the rail's width bounds their number. */
export function listDotOffsets(layout: RailLayout, stops: readonly Stop[]): number[] {
  const offsets: number[] = [];
  for (const { routeMile } of stops) {
    const offset = getRailOffset(layout, routeMile);
    if (offset - (offsets.at(-1) ?? -Infinity) >= MIN_DOT_SPACING) {
      offsets.push(offset);
    }
  }
  return offsets;
}
