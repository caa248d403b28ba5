import type { Coordinate, Rig } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { measureDistanceM } from '../../../shared/geometry/distance';

export const RADIUS_OPTIONS_MI = [25, 50, 100, 250];
/** The fraction of the radius by which the map must move to show a different area. */
const MIN_PAN_RATIO = 0.1;

export interface SearchArea {
  center: Coordinate;
  source: 'user' | 'map';
  /** The city or region that the driver chose. */
  name?: string;
}

export interface ExploreSearch {
  /** Null until a location is known or chosen. */
  area: SearchArea | null;
  radiusMi: number;
  isFreeOnly: boolean;
  isHookupsOnly: boolean;
}

export const DEFAULT_SEARCH: ExploreSearch = { area: null, radiusMi: 50, isFreeOnly: false, isHookupsOnly: false };

type RigParams = Pick<Rig, 'heightIn' | 'lengthFt' | 'widthIn' | 'weightLb' | 'isTowing'>;

export interface ExploreParams extends Coordinate, RigParams {
  radiusMi: number;
  free: boolean;
  hookups: boolean;
}

export function buildExploreParams(
  { area, radiusMi, isFreeOnly, isHookupsOnly }: ExploreSearch,
  rig: Rig,
): ExploreParams | null {
  if (area === null) {
    return null;
  }
  const { lat, lon } = area.center;
  const { heightIn, lengthFt, widthIn, weightLb, isTowing } = rig;
  const rigParams = { heightIn, lengthFt, widthIn, weightLb, isTowing };
  return { lat, lon, radiusMi, free: isFreeOnly, hookups: isHookupsOnly, ...rigParams };
}

export function isDifferentArea({ area, radiusMi }: ExploreSearch, mapCenter: Coordinate): boolean {
  return area === null || measureDistanceM(area.center, mapCenter) > radiusMi * METERS_PER_MILE * MIN_PAN_RATIO;
}
