import { decode, encode } from '@googlemaps/polyline-codec';
import type { Coordinate, Route } from '../api/types';
import { METERS_PER_MILE } from '../format/units';
import { getBounds, type Bounds } from './bounds';
import { measureDistanceM } from './distance';
import { findIntervalIndex } from './findIntervalIndex';

const POLYLINE_PRECISION = 6;

/** A route's geometry with the route mile of each point. It has at least two points. */
export interface RouteLine {
  points: Coordinate[];
  miles: Float64Array;
  bounds: Bounds;
}

export function decodePolyline(polyline: string): Coordinate[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

export function encodePolyline(points: readonly Coordinate[]): string {
  return encode(
    points.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function buildRouteLine(points: Coordinate[]): RouteLine {
  const miles = new Float64Array(points.length);
  for (let index = 1; index < points.length; index++) {
    miles[index] = miles[index - 1] + measureDistanceM(points[index - 1], points[index]) / METERS_PER_MILE;
  }
  return { points, miles, bounds: getBounds(points) };
}

const linesByRoute = new WeakMap<Route, RouteLine>();

/** Decodes the route's geometry once per route object. */
export function getRouteLine(route: Route): RouteLine {
  const line = linesByRoute.get(route) ?? buildRouteLine(decodePolyline(route.routeGeometry));
  linesByRoute.set(route, line);
  return line;
}

/** The index of the first point of the segment that contains `routeMile`. */
export function findSegmentIndex({ miles }: RouteLine, routeMile: number): number {
  return findIntervalIndex(miles, routeMile);
}

/** A mile outside the route gives its nearer end. */
export function getPointAtMile(line: RouteLine, routeMile: number): Coordinate {
  const index = findSegmentIndex(line, routeMile);
  const start = line.points[index];
  const end = line.points[index + 1];
  const segmentMi = line.miles[index + 1] - line.miles[index];
  const fraction = segmentMi === 0 ? 0 : Math.min(1, Math.max(0, (routeMile - line.miles[index]) / segmentMi));
  return { lat: start.lat + (end.lat - start.lat) * fraction, lon: start.lon + (end.lon - start.lon) * fraction };
}

export function sliceRouteLine(line: RouteLine, startMile: number, endMile: number): Coordinate[] {
  const innerPoints = line.points.slice(findSegmentIndex(line, startMile) + 1, findSegmentIndex(line, endMile) + 1);
  return [getPointAtMile(line, startMile), ...innerPoints, getPointAtMile(line, endMile)];
}
