import { moveCoordinate } from '../../src/shared/geometry/distance';
import type { Town } from '../towns/towns';
import type { OsmDocument } from './osmDocument';
import type { Road } from './roadNetwork';

const MIN_POPULATION = 5000;
const STREET_LENGTH_M = 450;
const STREET_TAGS = { highway: 'unclassified', maxspeed: '30 mph' };
const AVENUE_NAMES = ['Broadway', 'Depot Avenue', 'Grand Avenue', 'Lincoln Avenue', 'Park Avenue'];

/** Returns the heading in the middle of the widest angle between `headingsDeg`. */
function findFreeHeadingDeg(headingsDeg: number[]): number {
  const sortedDeg = headingsDeg.map((headingDeg) => (headingDeg + 360) % 360).sort((first, second) => first - second);
  const anglesDeg = sortedDeg.map((headingDeg, index) => (sortedDeg[index + 1] ?? sortedDeg[0] + 360) - headingDeg);
  const widestIndex = anglesDeg.indexOf(Math.max(...anglesDeg));
  return sortedDeg[widestIndex] + anglesDeg[widestIndex] / 2;
}

/** Adds two streets from the town's center, and returns the town moved to their far end. */
function addStreets(document: OsmDocument, town: Town, avenueHeadingDeg: number): Town {
  const corner = moveCoordinate(town, avenueHeadingDeg + 90, STREET_LENGTH_M);
  const junction = { ...town, ...moveCoordinate(corner, avenueHeadingDeg, -STREET_LENGTH_M) };
  document.addWay([town, corner], { ...STREET_TAGS, name: 'Main Street' });
  document.addWay([corner, junction], { ...STREET_TAGS, name: AVENUE_NAMES[town.id % AVENUE_NAMES.length] });
  return junction;
}

/**
 * Puts streets between each larger town's center and its roads, so that a trip starts and ends with turns.
 * Returns `roads` with their ends moved to those streets.
 */
export function addTownStreets(document: OsmDocument, roads: Road[]): Road[] {
  const roadHeadingsDeg = new Map<Town, number[]>();
  for (const { start, end, startHeadingDeg, endHeadingDeg } of roads) {
    roadHeadingsDeg.set(start, [...(roadHeadingsDeg.get(start) ?? []), startHeadingDeg]);
    roadHeadingsDeg.set(end, [...(roadHeadingsDeg.get(end) ?? []), endHeadingDeg + 180]);
  }
  const junctions = new Map<Town, Town>();
  for (const [town, headingsDeg] of roadHeadingsDeg) {
    if (town.population >= MIN_POPULATION) {
      junctions.set(town, addStreets(document, town, findFreeHeadingDeg(headingsDeg)));
    }
  }
  return roads.map((road) => ({
    ...road,
    start: junctions.get(road.start) ?? road.start,
    end: junctions.get(road.end) ?? road.end,
  }));
}
