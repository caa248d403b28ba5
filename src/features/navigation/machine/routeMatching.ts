import type { Coordinate } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { getMetersPerDegree, measureHeadingDeg } from '../../../shared/geometry/distance';
import { findSegmentIndex, type RouteLine } from '../../../shared/geometry/routeLine';
import { measureAngleDeg } from './fixes';

/** A cell and its neighbors hold every segment within 110 m of the cell, up to 70° of latitude. */
const CELL_SIZE_DEG = 0.004;
const CELLS_PER_ROW = Math.round(360 / CELL_SIZE_DEG);
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));

// Where the route passes a position twice, these penalties select the pass.
const PENALTY_M_PER_DEGREE = 0.5;
const PENALTY_M_PER_ROUTE_M = 0.3;
const MAX_ROUTE_PENALTY_M = 40;

/** Segment indexes by cell key. */
type SegmentGrid = Map<number, number[]>;

export interface MatchQuery {
  position: Coordinate;
  /** Null matches a segment in any direction. */
  headingDeg: number | null;
  maxDistanceM: number;
  maxAngleDeg: number;
  startMile: number;
  endMile: number;
  expectedMile: number;
}

interface SegmentMatch {
  routeMile: number;
  costM: number;
}

function getCellKey(lat: number, lon: number): number {
  return Math.floor(lat / CELL_SIZE_DEG) * CELLS_PER_ROW + Math.floor(lon / CELL_SIZE_DEG);
}

function buildSegmentGrid({ points, miles }: RouteLine): SegmentGrid {
  const grid: SegmentGrid = new Map();
  for (let index = 0; index < points.length - 1; index++) {
    if (miles[index] === miles[index + 1]) {
      continue;
    }
    const { lat, lon } = points[index];
    const latSpan = points[index + 1].lat - lat;
    const lonSpan = points[index + 1].lon - lon;
    const stepCount = Math.ceil((2 * Math.hypot(latSpan, lonSpan)) / CELL_SIZE_DEG);
    for (let step = 0; step <= stepCount; step++) {
      const key = getCellKey(lat + (latSpan * step) / stepCount, lon + (lonSpan * step) / stepCount);
      const cell = grid.get(key);
      if (cell === undefined) {
        grid.set(key, [index]);
      } else if (cell[cell.length - 1] !== index) {
        cell.push(index);
      }
    }
  }
  return grid;
}

const gridsByLine = new WeakMap<RouteLine, SegmentGrid>();

function getSegmentGrid(line: RouteLine): SegmentGrid {
  const grid = gridsByLine.get(line) ?? buildSegmentGrid(line);
  gridsByLine.set(line, grid);
  return grid;
}

function matchSegment(line: RouteLine, index: number, query: MatchQuery): SegmentMatch | null {
  const { points, miles } = line;
  const startMile = Math.max(miles[index], query.startMile);
  const endMile = Math.min(miles[index + 1], query.endMile);
  if (startMile > endMile) {
    return null;
  }
  const segmentMi = miles[index + 1] - miles[index];
  const start = points[index];
  const end = points[index + 1];
  const scale = getMetersPerDegree(query.position.lat);
  const segmentEastM = (end.lon - start.lon) * scale.lon;
  const segmentNorthM = (end.lat - start.lat) * scale.lat;
  const eastM = (query.position.lon - start.lon) * scale.lon;
  const northM = (query.position.lat - start.lat) * scale.lat;

  const projection = (eastM * segmentEastM + northM * segmentNorthM) / (segmentEastM ** 2 + segmentNorthM ** 2);
  const routeMile = Math.min(endMile, Math.max(startMile, miles[index] + projection * segmentMi));
  const fraction = (routeMile - miles[index]) / segmentMi;
  const distanceM = Math.hypot(eastM - fraction * segmentEastM, northM - fraction * segmentNorthM);
  if (distanceM > query.maxDistanceM) {
    return null;
  }
  const angleDeg = query.headingDeg === null ? 0 : measureAngleDeg(query.headingDeg, measureHeadingDeg(start, end));
  if (angleDeg > query.maxAngleDeg) {
    return null;
  }
  const routePenaltyM = Math.abs(routeMile - query.expectedMile) * METERS_PER_MILE * PENALTY_M_PER_ROUTE_M;
  return {
    routeMile,
    costM: distanceM + angleDeg * PENALTY_M_PER_DEGREE + Math.min(routePenaltyM, MAX_ROUTE_PENALTY_M),
  };
}

/** The route mile that best fits the query, or null. It reads only the segments near the position. */
export function matchRouteMile(line: RouteLine, query: MatchQuery): number | null {
  const grid = getSegmentGrid(line);
  const centerKey = getCellKey(query.position.lat, query.position.lon);
  let bestMatch: SegmentMatch | null = null;
  for (const offset of NEIGHBOR_OFFSETS) {
    for (const index of grid.get(centerKey + offset) ?? []) {
      const match = matchSegment(line, index, query);
      if (match !== null && (bestMatch === null || match.costM < bestMatch.costM)) {
        bestMatch = match;
      }
    }
  }
  return bestMatch?.routeMile ?? null;
}

export function getHeadingAtMile(line: RouteLine, routeMile: number): number {
  const index = findSegmentIndex(line, routeMile);
  return measureHeadingDeg(line.points[index], line.points[index + 1]);
}
