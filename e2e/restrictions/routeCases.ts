import type { Rig } from '../../src/shared/api/types';
import type { Layout, Offset } from './island';
import {
  CENTER,
  combineLayouts,
  drawBypass,
  drawBypassedRoad,
  drawLadder,
  drawNode,
  drawOnlyRoad,
  drawRoad,
  EAST_END,
  EAST_FORK,
  WEST_END,
  WESTBOUND,
} from './layouts';
import { CAMPER_VAN, FIFTH_WHEEL, HEAVY_COACH, MOTORHOME } from './rigs';

export interface RouteCase {
  title: string;
  layout: Layout;
  /** Default: `MOTORHOME`. */
  rig?: Rig;
  /** Default: `EASTBOUND`. */
  waypoints?: Offset[];
}

const LOW = { maxheight: `11'8"` };
const METRIC_RIG: Rig = { ...MOTORHOME, heightIn: 3.6 / 0.0254, units: 'metric' };

/** The route must not pass `CENTER`. */
export const AVOIDED_CASES: RouteCase[] = [
  { title: 'a low way', layout: drawBypassedRoad(LOW) },
  { title: 'a low node', layout: drawBypassedRoad({}, LOW) },
  { title: 'a clearance a quarter inch too low', layout: drawBypassedRoad({ maxheight: `12'1.75"` }) },
  { title: 'a metric clearance 1 cm too low', layout: drawBypassedRoad({ maxheight: '3.59' }), rig: METRIC_RIG },
  { title: 'a height in inches alone', layout: drawBypassedRoad({ maxheight: '138"' }) },
  { title: 'a height with swapped marks', layout: drawBypassedRoad({ maxheight: `11"4'` }) },
  { title: 'one low lane', layout: drawBypassedRoad({ 'maxheight:lanes': `15'|11'` }) },
  {
    title: 'an unmeasured clearance when tall',
    layout: drawBypassedRoad({ maxheight: 'below_default' }),
    rig: HEAVY_COACH,
  },
  {
    title: 'an unmeasured height bar when tall',
    layout: drawBypassedRoad({}, { barrier: 'height_restrictor' }),
    rig: HEAVY_COACH,
  },
  { title: 'a narrow gate', layout: drawBypassedRoad({}, { barrier: 'gate', maxwidth: '8' }) },
  { title: 'a weight that only fits as tonnes', layout: drawBypassedRoad({ maxweight: '9 tons' }) },
  { title: 'a weight rating', layout: drawBypassedRoad({ maxweightrating: '16,000 lbs' }) },
  { title: 'an axle load on a node', layout: drawBypassedRoad({}, { maxaxleload: '4 st' }) },
  { title: 'a truck length when heavy', layout: drawBypassedRoad({ 'maxlength:hgv': '40 ft' }), rig: HEAVY_COACH },
  {
    title: 'a backward height when westbound',
    layout: drawBypassedRoad({ 'maxheight:physical:backward': '3,3' }),
    waypoints: WESTBOUND,
  },
  { title: 'a spring weight limit', layout: drawBypassedRoad({ 'maxweight:conditional': '6 st @ (Feb-Apr)' }) },
  { title: 'a closure from a length on', layout: drawBypassedRoad({ 'access:conditional': `no @ (length >= 36')` }) },
  { title: 'a motorhome ban', layout: drawBypassedRoad({ motorhome: 'no' }) },
  { title: 'a trailer ban when towing', layout: drawBypassedRoad({ caravan: 'no' }), rig: FIFTH_WHEEL },
  { title: 'a road for trucks only', layout: drawBypassedRoad({ motorcar: 'no', hgv: 'yes' }) },
  { title: 'a truck ban when heavy', layout: drawBypassedRoad({ hgv: 'no' }), rig: HEAVY_COACH },
  {
    title: 'a parkway, even by a long bypass',
    layout: combineLayouts(drawOnlyRoad({ highway: 'trunk', hgv: 'no' }), drawBypass(14_000)),
    rig: CAMPER_VAN,
  },
  { title: 'a ford', layout: drawBypassedRoad({}, { ford: 'yes' }) },
  {
    title: 'a ford after an unavoidable one',
    layout: combineLayouts(drawNode({ ford: 'yes' }, [-1500, 0]), drawBypassedRoad({}, { ford: 'yes' })),
  },
  { title: 'a very rough road', layout: drawBypassedRoad({ smoothness: 'horrible' }) },
  { title: 'an unpaved road', layout: drawBypassedRoad({ surface: 'dirt' }) },
  {
    title: 'a low road whose first bypass is low too',
    layout: combineLayouts(drawNode(LOW, [0, 600]), drawBypassedRoad({}, LOW), drawBypass(-1500)),
  },
  { title: 'a banned road with 21 junctions', layout: drawLadder({ trailer: 'no' }), rig: FIFTH_WHEEL },
  { title: 'a low node just ahead of the start', layout: drawBypassedRoad({}, LOW), waypoints: [[-20, 0], EAST_END] },
  {
    title: 'a low node just before the destination',
    layout: drawBypassedRoad({}, LOW),
    waypoints: [WEST_END, [20, 0]],
  },
  {
    title: 'a banned road beside the destination',
    layout: combineLayouts(drawOnlyRoad({ motorhome: 'no' }), drawBypass(45)),
    waypoints: [WEST_END, [100, 10]],
  },
  {
    title: 'a banned road beside the start',
    layout: combineLayouts(drawOnlyRoad({ motorhome: 'no' }), drawBypass(45)),
    waypoints: [[-100, 10], EAST_END],
  },
  {
    title: 'a low node on the way out and back',
    layout: drawBypassedRoad({}, LOW),
    waypoints: [WEST_END, EAST_END, WEST_END],
  },
];

/** The route must pass `CENTER`. */
export const PASSED_CASES: RouteCase[] = [
  {
    title: 'limits equal to the rig',
    layout: drawBypassedRoad({ maxheight: `12'2"`, maxlength: `36'`, maxwidth: `8'5"`, maxweight: '19000 lbs' }),
  },
  { title: 'a metric clearance equal to the rig', layout: drawBypassedRoad({ maxheight: '3.6' }), rig: METRIC_RIG },
  { title: 'a sufficient weight with a decimal comma', layout: drawOnlyRoad({ maxweight: '9,5 t' }) },
  { title: 'a sufficient weight in kilograms', layout: drawOnlyRoad({ maxweight: '8620 kg' }) },
  { title: 'a height for the other direction', layout: drawBypassedRoad({ 'maxheight:physical:backward': '3,3' }) },
  { title: 'a weight for buses', layout: drawBypassedRoad({ 'maxweight:bus': '3 st' }) },
  { title: 'a trailer ban when not towing', layout: drawBypassedRoad({ trailer: 'no' }) },
  { title: 'a closure that exempts motor vehicles', layout: drawBypassedRoad({ access: 'no', motor_vehicle: 'yes' }) },
  {
    title: 'a bridge over a low road',
    layout: combineLayouts(drawBypassedRoad(), drawRoad(LOW, [-60, -15], [60, 15])),
  },
  {
    title: 'a road 4 m beside a low one',
    layout: combineLayouts(drawBypassedRoad(), drawRoad(LOW, [-200, -4], [200, -4])),
  },
  {
    title: 'a junction with a low road that forks at 3 degrees',
    layout: combineLayouts(drawBypassedRoad(), drawRoad(LOW, CENTER, [200, -10])),
  },
  {
    title: 'a ford whose bypass is long',
    layout: combineLayouts(drawOnlyRoad({}, { ford: 'yes' }), drawBypass(14_000)),
  },
];

export const REFUSED_CASES: (RouteCase & { message: string; legIndex?: number })[] = [
  {
    title: 'a low way',
    layout: drawOnlyRoad(LOW),
    message:
      'No route from the start to the destination fits your rig. The way there has a height limit of 11 ft 8 in on Mill Road.',
  },
  {
    title: 'a low node, in metric units',
    layout: drawOnlyRoad({}, { maxheight: '3.2' }),
    rig: METRIC_RIG,
    message: 'a height limit of 3.2 m on Mill Road',
  },
  {
    title: 'a trailer ban',
    layout: drawOnlyRoad({ trailer: 'no' }),
    rig: FIFTH_WHEEL,
    message: 'a ban on trailers on Mill Road',
  },
  {
    title: 'a weak bridge on the second leg',
    layout: drawOnlyRoad({ maxweight: '5 st' }),
    waypoints: [WEST_END, [-1000, 0], EAST_END],
    message: 'from stop 1 to the destination fits your rig. The way there has a weight limit of 10,000 lb',
    legIndex: 1,
  },
  {
    title: 'a weight in kilograms that is just too low',
    layout: drawOnlyRoad({ maxweight: '8600 kg' }),
    message: 'a weight limit of 18,960 lb on Mill Road',
  },
  {
    title: 'a weight that only the router can read',
    layout: drawOnlyRoad({ maxweight: '9 tons gross', maxaxleload: '10 st' }),
    message: 'that your rig can drive',
  },
  {
    title: 'a low node after a stop on a one-way road closed to trucks',
    layout: combineLayouts(
      drawOnlyRoad(),
      drawNode(LOW, [0, 600]),
      drawRoad({ name: 'Park Loop', hgv: 'no', oneway: 'yes' }, CENTER, [0, 600], [500, 600], EAST_FORK),
    ),
    rig: HEAVY_COACH,
    waypoints: [WEST_END, [0, 400], EAST_END],
    message: 'a height limit of 11 ft 8 in on Park Loop',
    legIndex: 1,
  },
  {
    title: 'a destination far up a restricted dead end',
    layout: combineLayouts(drawOnlyRoad(), drawRoad({ name: 'Canyon Road', maxlength: `25'` }, CENTER, [0, 4000])),
    waypoints: [WEST_END, [0, 4000]],
    message: 'a length limit of 25 ft on Canyon Road',
  },
  {
    title: 'a start far from any road',
    layout: drawOnlyRoad(),
    waypoints: [[0, 4000], EAST_END],
    message: 'no road to drive near the start.',
  },
  {
    title: 'a stop far from any road',
    layout: drawOnlyRoad(),
    waypoints: [WEST_END, [0, 4000], EAST_END],
    message: 'no road to drive near stop 1.',
  },
];
