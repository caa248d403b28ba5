import type { Coordinate } from '../api/types';
import type { Bounds } from './bounds';
import { RADIANS_PER_DEGREE } from './distance';

export const TILE_SIZE = 256;
/** Keeps markers at the edge of fitted bounds on screen. */
const FIT_MARGIN = 28;
const MAX_FIT_ZOOM = 15;

export interface ViewSize {
  width: number;
  height: number;
}

export interface NorthUpCamera {
  center: Coordinate;
  zoom: number;
}

/** Web Mercator northing, in the units of longitude. */
export function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(northing: number): number {
  return Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The closest camera that shows `bounds` in a view of `size` points. */
export function fitCamera(bounds: Bounds, size: ViewSize): NorthUpCamera {
  const north = projectLatitude(bounds.north);
  const south = projectLatitude(bounds.south);
  const subtractMargins = (length: number): number => Math.max(FIT_MARGIN, length - 2 * FIT_MARGIN);
  const pointsPerDegree = Math.min(
    subtractMargins(size.width) / (bounds.east - bounds.west),
    subtractMargins(size.height) / (north - south),
  );
  return {
    center: { lat: unprojectLatitude((north + south) / 2), lon: (bounds.west + bounds.east) / 2 },
    zoom: Math.min(MAX_FIT_ZOOM, Math.log2((pointsPerDegree * 360) / TILE_SIZE)),
  };
}

export function getCameraBounds({ center, zoom }: NorthUpCamera, size: ViewSize): Bounds {
  const degreesPerPoint = 360 / (TILE_SIZE * 2 ** zoom);
  const halfWidth = (size.width * degreesPerPoint) / 2;
  const halfHeight = (size.height * degreesPerPoint) / 2;
  const northing = projectLatitude(center.lat);
  return {
    south: unprojectLatitude(northing - halfHeight),
    west: center.lon - halfWidth,
    north: unprojectLatitude(northing + halfHeight),
    east: center.lon + halfWidth,
  };
}
