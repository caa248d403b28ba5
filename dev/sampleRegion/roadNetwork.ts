import { measureDistanceM, measureHeadingDeg } from '../../src/shared/geometry/distance';
import { METERS_PER_MILE } from '../../src/shared/format/units';
import type { Town } from '../towns/towns';
import { INTERSTATE_TOWNS } from './interstates';
import type { Tags } from './osmDocument';
import type { Random } from './random';
import { FIXED_STOPS, RESTRICTED_ROADS, type TownLabelPair } from './scenario';
import { buildLocalityName, type SampleStop } from './stops';
import { TownGraph } from './townGraph';

/** A two-way road that curves from one town to another. */
export interface Road {
  start: Town;
  end: Town;
  startHeadingDeg: number;
  endHeadingDeg: number;
  tags: Tags;
  /** On an interstate, the mile marker at `start`, from which its exits are numbered. */
  startMileMarker?: number;
  /** Applies to a short way at the middle of the road. */
  restriction?: Tags;
  fixedStop?: SampleStop;
}

type RoadsByKey = Map<string, Road>;

const HIGHWAY_TAGS = { highway: 'primary', maxspeed: '45 mph' };
const MAX_CURVE_DEG = 22;
const BYPASS_CURVE_DEG = 55;
const RESTRICTION_PROBABILITY = 0.03;
const RANDOM_RESTRICTIONS: Tags[] = [
  ...[`9'6"`, `10'8"`, `11'6"`, `12'4"`, `12'10"`, `13'8"`].map((maxheight) => ({ maxheight })),
  ...['5 st', '10 st', '15 st'].map((maxweight) => ({ maxweight, bridge: 'yes' })),
];

function getRoadKey(first: Town, second: Town): string {
  return [first.id, second.id].sort().join();
}

function buildHighway(random: Random, start: Town, end: Town): Road {
  const headingDeg = measureHeadingDeg(start, end);
  const designation = random.getBoolean(0.5)
    ? { ref: `${start.stateCode === end.stateCode ? start.stateCode : 'US'} ${random.getInteger(2, 199)}` }
    : { name: `${buildLocalityName(random)} ${random.pickItem(['Road', 'Highway', 'Pike'])}` };
  return {
    start,
    end,
    startHeadingDeg: headingDeg + random.getInteger(-MAX_CURVE_DEG, MAX_CURVE_DEG),
    endHeadingDeg: headingDeg + random.getInteger(-MAX_CURVE_DEG, MAX_CURVE_DEG),
    tags: { ...HIGHWAY_TAGS, ...designation },
    restriction: random.getBoolean(RESTRICTION_PROBABILITY) ? random.pickItem(RANDOM_RESTRICTIONS) : undefined,
  };
}

function buildInterstate(routeNumber: string, path: Town[]): Road[] {
  const getHeadingDeg = (index: number): number =>
    measureHeadingDeg(path[index - 1] ?? path[index], path[index + 1] ?? path[index]);
  let mileMarker = 0;
  return path.slice(1).map((end, index) => {
    const start = path[index];
    const startMileMarker = mileMarker;
    // Mile markers restart in each state.
    mileMarker = start.stateCode === end.stateCode ? mileMarker + measureDistanceM(start, end) / METERS_PER_MILE : 0;
    return {
      start,
      end,
      startHeadingDeg: getHeadingDeg(index),
      endHeadingDeg: getHeadingDeg(index + 1),
      startMileMarker,
      tags: { highway: 'motorway', oneway: 'no', maxspeed: '70 mph', ref: `I ${routeNumber}` },
    };
  });
}

/** A longer road between the same towns, so that a restriction never disconnects the network for any rig. */
function buildBypass({ start, end }: Road): Road {
  const headingDeg = measureHeadingDeg(start, end);
  return {
    start,
    end,
    startHeadingDeg: headingDeg + BYPASS_CURVE_DEG,
    endHeadingDeg: headingDeg - BYPASS_CURVE_DEG,
    tags: { ...HIGHWAY_TAGS, name: `${end.name} Truck Route` },
  };
}

function applyScenario(graph: TownGraph, roads: RoadsByKey): void {
  const getRoad = ([firstLabel, secondLabel]: TownLabelPair): Road => {
    const road = roads.get(getRoadKey(graph.getTown(firstLabel), graph.getTown(secondLabel)));
    if (road === undefined) {
      throw new Error(`No road connects the towns: first=${firstLabel}, second=${secondLabel}`);
    }
    return road;
  };
  for (const { towns, name, restriction } of RESTRICTED_ROADS) {
    const road = getRoad(towns);
    road.tags.name = name;
    road.restriction = restriction;
  }
  for (const { towns, stop } of FIXED_STOPS) {
    const road = getRoad(towns);
    const oppositeSide = stop.side === 'left' ? 'right' : 'left';
    road.fixedStop = road.start === graph.getTown(towns[0]) ? stop : { ...stop, side: oppositeSide };
  }
}

export function buildRoadNetwork(random: Random, towns: Town[]): Road[] {
  const graph = new TownGraph(towns);
  const highways = graph.listGabrielEdges().map(([start, end]) => buildHighway(random, start, end));
  const interstates = Object.entries(INTERSTATE_TOWNS).flatMap(([routeNumber, labels]) =>
    buildInterstate(routeNumber, graph.findPath(labels.split(', ').map((label) => graph.getTown(label)))),
  );
  // An interstate replaces the highway between the same towns.
  const roads: RoadsByKey = new Map(
    [...highways, ...interstates].map((road) => [getRoadKey(road.start, road.end), road]),
  );
  applyScenario(graph, roads);
  return [...roads.values()].flatMap((road) => (road.restriction ? [road, buildBypass(road)] : [road]));
}
