import type { Tags } from '../../dev/sampleRegion/osmDocument';
import type { Layout, Offset } from './island';
import {
  CENTER,
  combineLayouts,
  drawNode,
  drawOnlyRoad,
  drawRoad,
  EAST_END,
  EAST_FORK,
  WEST_END,
  WEST_FORK,
} from './layouts';
import { HEAVY_COACH } from './rigs';
import type { RouteCase } from './routeCases';

const LOW = { maxheight: `9'6"` };
const MOTORWAY = { highway: 'motorway', oneway: 'yes' };
const RAMP = { highway: 'motorway_link', oneway: 'yes' };
const STATION: Offset = [15, 400];
export const FORECOURT: Offset = [0, 400];

function drawStation(offset = STATION, tags: Tags = {}): Layout {
  return (island) => island.addPlace({ amenity: 'fuel', name: 'Hilltop Fuel', ...tags }, offset);
}

/** A station at the end of a side road from `CENTER`. */
function drawSideRoad(wayTags: Tags = {}, nodeTags: Tags = {}, stationTags: Tags = {}): Layout {
  return combineLayouts(
    drawOnlyRoad(),
    drawNode(nodeTags, [0, 200]),
    drawRoad({ highway: 'unclassified', name: 'Depot Road', ...wayTags }, CENTER, [0, 200], FORECOURT),
    drawStation(STATION, stationTags),
  );
}

/** A station whose only road leaves the route a mile before it, along a way with `wayTags`. */
function drawLongSideRoad(wayTags: Tags): Layout {
  return combineLayouts(
    drawOnlyRoad(),
    drawRoad(wayTags, [-1500, 0], [-1500, 400]),
    drawRoad({}, [-1500, 400], FORECOURT),
    drawStation(),
  );
}

/** Exit 12 leads to a frontage road through `FORECOURT`, and back onto the motorway. */
const MOTORWAY_EXIT = combineLayouts(
  drawNode({ highway: 'motorway_junction', ref: '12' }, WEST_FORK),
  drawRoad(MOTORWAY, WEST_END, WEST_FORK, EAST_FORK, EAST_END),
  drawRoad(RAMP, WEST_FORK, [-400, 30], [-300, 400]),
  drawRoad({ name: 'Frontage Road' }, [-300, 400], FORECOURT, [300, 400]),
  drawRoad(RAMP, [300, 400], [400, 30], EAST_FORK),
);

export const STATION_AT_EXIT = combineLayouts(MOTORWAY_EXIT, drawStation([0, 415]));
export const STATION_BESIDE_MOTORWAY = combineLayouts(
  MOTORWAY_EXIT,
  drawRoad({ highway: 'track' }, FORECOURT, [0, 70]),
  drawStation([0, 25]),
);
export const STATION_BEFORE_TRACK = combineLayouts(
  drawSideRoad(),
  drawRoad({ highway: 'track' }, EAST_FORK, [22, 400]),
);

export const REACHABLE_CASES: RouteCase[] = [
  { title: 'an underpass that the rig clears', layout: drawSideRoad({ maxheight: `14'` }) },
  {
    title: 'a second, legal access road',
    layout: combineLayouts(drawSideRoad({}, LOW), drawRoad({}, FORECOURT, [-500, 400], WEST_FORK)),
  },
  {
    title: 'a low lane nearer than its own road',
    layout: combineLayouts(drawSideRoad(), drawRoad({ highway: 'service', ...LOW }, FORECOURT, [20, 420], [20, 380])),
  },
  {
    title: 'a nearer low lane that only the audit can read',
    layout: combineLayouts(
      drawSideRoad(),
      drawRoad({ highway: 'service', maxheight: '9′6″' }, FORECOURT, [20, 420], [20, 380]),
    ),
  },
  {
    title: 'a nearer lane behind a height bar',
    layout: combineLayouts(
      drawSideRoad(),
      drawNode(LOW, [20, 420]),
      drawRoad({ highway: 'service' }, FORECOURT, [20, 420], [20, 380]),
    ),
  },
  {
    title: 'a low road as the only way onward',
    layout: combineLayouts(drawSideRoad(), drawRoad(LOW, FORECOURT, [0, 600], [500, 600], EAST_FORK)),
  },
  { title: 'an access road closed to trucks', layout: drawSideRoad({ hgv: 'no' }), rig: HEAVY_COACH },
  { title: 'a sufficient weight in kilograms', layout: drawSideRoad({ maxweight: '8620 kg' }) },
  { title: 'a track as its only road', layout: drawSideRoad({ highway: 'track' }) },
];

export const BLOCKED_CASES: (RouteCase & { block: Record<string, unknown> })[] = [
  {
    title: 'a low canopy',
    layout: drawSideRoad({}, {}, LOW),
    block: { cause: 'place_restriction', restriction: { kind: 'height', value: 114 } },
  },
  {
    title: 'a low node on its only road',
    layout: drawSideRoad({}, LOW),
    block: { cause: 'access_restriction', restriction: { kind: 'height', value: 114, roadName: 'Depot Road' } },
  },
  {
    title: 'a weight limit on all of its only road',
    layout: drawSideRoad({ maxweight: '4 st' }),
    block: { cause: 'access_restriction', restriction: { kind: 'weight', value: 8000 } },
  },
  {
    title: 'a motorhome ban on its only road',
    layout: drawSideRoad({ motorhome: 'no' }),
    block: { cause: 'access_restriction', restriction: { kind: 'motorhome_ban' } },
  },
  { title: 'a closed access road', layout: drawSideRoad({ access: 'no' }), block: { cause: 'no_access' } },
  {
    title: 'a closure a mile away on its only road',
    layout: drawLongSideRoad({ access: 'no' }),
    block: { cause: 'no_access' },
  },
  {
    title: 'a truck lane a mile away as its only road',
    layout: drawLongSideRoad({ highway: 'service', motor_vehicle: 'no', hgv: 'designated' }),
    block: { cause: 'access_restriction', restriction: { kind: 'motor_vehicle_ban' } },
  },
  {
    title: 'an access road for trucks only',
    layout: drawSideRoad({ motor_vehicle: 'no', hgv: 'designated' }),
    block: { cause: 'access_restriction', restriction: { kind: 'motor_vehicle_ban' } },
  },
];
