import type { Coordinate } from '../api/types';
import { getMetersPerDegree } from './distance';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const CONTIGUOUS_US_BOUNDS: Bounds = { south: 25, west: -124.5, north: 49, east: -67 };

/** The smallest box around the coordinates, or the contiguous United States when there are none. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  if (coordinates.length === 0) {
    return CONTIGUOUS_US_BOUNDS;
  }
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getBoundsAround(center: Coordinate, radiusM: number): Bounds {
  const metersPerDegree = getMetersPerDegree(center.lat);
  const latRadius = radiusM / metersPerDegree.lat;
  const lonRadius = radiusM / metersPerDegree.lon;
  return {
    south: center.lat - latRadius,
    west: center.lon - lonRadius,
    north: center.lat + latRadius,
    east: center.lon + lonRadius,
  };
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}
