import type { Coordinate } from '../../src/shared/api/types';
import { containsCoordinate } from '../../src/shared/geometry/bounds';
import { measureDistanceM, measureHeadingDeg, moveCoordinate } from '../../src/shared/geometry/distance';
import { METERS_PER_MILE } from '../../src/shared/format/units';
import type { OsmDocument, Tags } from './osmDocument';
import type { Random } from './random';
import type { Road } from './roadNetwork';
import { FUEL_GAP_AREAS } from './scenario';
import { buildLocalityName, generateStop, type SampleStop } from './stops';

const MIN_SEGMENT_COUNT = 4;
const SEGMENT_LENGTH_MI = { interstate: 0.5, highway: 2 };
const RESTRICTED_WAY_LENGTH_M = 20;
const EXIT_RAMP_LENGTH_M = 40;
const STOP_SETBACK_M = 15;

/** Samples the cubic Bézier curve that leaves `start` and reaches `end` on the road's headings. */
function computeRoadShape({ start, end, startHeadingDeg, endHeadingDeg }: Road, segmentCount: number): Coordinate[] {
  const controlDistanceM = measureDistanceM(start, end) / 3;
  const controlPoints = [
    start,
    moveCoordinate(start, startHeadingDeg, controlDistanceM),
    moveCoordinate(end, endHeadingDeg, -controlDistanceM),
    end,
  ];
  const innerPoints = Array.from({ length: segmentCount - 1 }, (_, index) => {
    const t = (index + 1) / segmentCount;
    const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
    const sumAxis = (axis: keyof Coordinate): number =>
      controlPoints.reduce((sum, point, pointIndex) => sum + point[axis] * weights[pointIndex], 0);
    return { lat: sumAxis('lat'), lon: sumAxis('lon') };
  });
  return [start, ...innerPoints, end];
}

/** Adds the way, split around a short way at its middle point if it has a `restriction`. */
function addRestrictedWay(document: OsmDocument, points: Coordinate[], tags: Tags, restriction?: Tags): void {
  if (restriction === undefined) {
    document.addWay(points, tags);
    return;
  }
  const middleIndex = Math.floor(points.length / 2);
  const [previous, next] = points.slice(middleIndex - 1);
  const headingDeg = measureHeadingDeg(previous, next);
  const entrance = moveCoordinate(
    previous,
    headingDeg,
    (measureDistanceM(previous, next) - RESTRICTED_WAY_LENGTH_M) / 2,
  );
  const exit = moveCoordinate(entrance, headingDeg, RESTRICTED_WAY_LENGTH_M);
  document.addWay([...points.slice(0, middleIndex), entrance], tags);
  document.addWay([entrance, exit], { ...tags, ...restriction });
  document.addWay([exit, ...points.slice(middleIndex)], tags);
}

interface Junction {
  point: Coordinate;
  /** Direction of travel on the main road, to which the stop's side refers. */
  headingDeg: number;
  exitNumber: number | undefined;
  accessRoadName: string;
}

function addStop(document: OsmDocument, stop: SampleStop, junction: Junction): void {
  const accessHeadingDeg = junction.headingDeg + (stop.side === 'right' ? 90 : -90);
  const getPointAt = (distanceM: number): Coordinate => moveCoordinate(junction.point, accessHeadingDeg, distanceM);
  const offRoadM = stop.offRoadMi * METERS_PER_MILE;

  let accessStart = junction.point;
  if (junction.exitNumber !== undefined) {
    accessStart = getPointAt(EXIT_RAMP_LENGTH_M);
    document.addWay([junction.point, accessStart], {
      highway: 'motorway_link',
      oneway: 'no',
      'junction:ref': String(junction.exitNumber),
    });
  }
  const accessTags = { highway: 'unclassified', maxspeed: '30 mph', name: junction.accessRoadName };
  addRestrictedWay(document, [accessStart, getPointAt(offRoadM - STOP_SETBACK_M)], accessTags, stop.accessRestriction);
  document.addNode(getPointAt(offRoadM), stop.tags);
}

function isInFuelGap(stop: SampleStop, point: Coordinate): boolean {
  return stop.tags.amenity === 'fuel' && FUEL_GAP_AREAS.some((area) => containsCoordinate(area, point));
}

/** Adds the road, and invents stops along it, each on its own access road. */
export function addRoad(document: OsmDocument, random: Random, road: Road): void {
  const { start, end, startMileMarker, fixedStop } = road;
  const isInterstate = startMileMarker !== undefined;
  const lengthMi = measureDistanceM(start, end) / METERS_PER_MILE;
  const segmentCount = Math.max(
    MIN_SEGMENT_COUNT,
    Math.ceil(lengthMi / SEGMENT_LENGTH_MI[isInterstate ? 'interstate' : 'highway']),
  );
  const segmentLengthMi = lengthMi / segmentCount;
  const points = computeRoadShape(road, segmentCount);
  addRestrictedWay(document, points, road.tags, road.restriction);

  for (let index = 1; index < segmentCount; index++) {
    const isFixed = fixedStop !== undefined && index === Math.floor(segmentCount / 2);
    const stop = isFixed ? fixedStop : generateStop(random, segmentLengthMi, isInterstate);
    if (stop === undefined || isInFuelGap(stop, points[index])) {
      continue;
    }
    const town = index < segmentCount / 2 ? start : end;
    addStop(
      document,
      { ...stop, tags: { ...stop.tags, 'addr:city': town.name, 'addr:state': town.stateCode } },
      {
        point: points[index],
        headingDeg: measureHeadingDeg(points[index - 1], points[index + 1]),
        exitNumber: isInterstate ? Math.ceil(startMileMarker + index * segmentLengthMi) : undefined,
        accessRoadName: `${buildLocalityName(random)} ${random.pickItem(['Road', 'Lane', 'Drive'])}`,
      },
    );
  }
}
