import type { ExplorePlace, Rig } from '../../../shared/api/types';
import { describePlaceFit } from '../../places/utils/placeFit';

export interface PlacesByFit {
  fittingPlaces: ExplorePlace[];
  blockedPlaces: ExplorePlace[];
}

export type ResultRow =
  | { kind: 'place'; place: ExplorePlace }
  | { kind: 'blockedSummary'; count: number }
  | { kind: 'blockedPlace'; place: ExplorePlace; reason: string };

export function partitionByFit(places: ExplorePlace[]): PlacesByFit {
  return { fittingPlaces: places.filter(({ block }) => !block), blockedPlaces: places.filter(({ block }) => block) };
}

/** The places that fit come first, so each has the same index in `fittingPlaces` and in the rows. */
export function buildResultRows(
  { fittingPlaces, blockedPlaces }: PlacesByFit,
  isBlockedExpanded: boolean,
  rig: Rig,
): ResultRow[] {
  const rows = fittingPlaces.map((place): ResultRow => ({ kind: 'place', place }));
  if (blockedPlaces.length > 0) {
    rows.push({ kind: 'blockedSummary', count: blockedPlaces.length });
  }
  for (const place of isBlockedExpanded ? blockedPlaces : []) {
    rows.push({ kind: 'blockedPlace', place, reason: describePlaceFit(place, place, rig).message });
  }
  return rows;
}
