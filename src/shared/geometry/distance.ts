import type { Coordinate } from '../api/types';

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Offset {
  eastM: number;
  northM: number;
}

/** The length of one degree of latitude and of longitude on WGS 84. */
export function getMetersPerDegree(lat: number): Coordinate {
  const cosLat = Math.cos(lat * RADIANS_PER_DEGREE);
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * (1 - cosLat * cosLat);
  const normalMeters = (RADIANS_PER_DEGREE * EQUATORIAL_RADIUS_M) / Math.sqrt(curvatureTerm);
  return { lat: (normalMeters * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm, lon: normalMeters * cosLat };
}

/** The vector between two points in a local plane, which is accurate up to a few hundred miles. */
export function measureOffset(from: Coordinate, to: Coordinate): Offset {
  const metersPerDegree = getMetersPerDegree((from.lat + to.lat) / 2);
  return { eastM: (to.lon - from.lon) * metersPerDegree.lon, northM: (to.lat - from.lat) * metersPerDegree.lat };
}

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  const { eastM, northM } = measureOffset(from, to);
  return Math.sqrt(eastM * eastM + northM * northM);
}

export function measureHeadingDeg(from: Coordinate, to: Coordinate): number {
  const { eastM, northM } = measureOffset(from, to);
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

export function moveCoordinate(from: Coordinate, headingDeg: number, distanceM: number): Coordinate {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const lat = from.lat + (Math.cos(headingRad) * distanceM) / getMetersPerDegree(from.lat).lat;
  return { lat, lon: from.lon + (Math.sin(headingRad) * distanceM) / getMetersPerDegree((from.lat + lat) / 2).lon };
}
