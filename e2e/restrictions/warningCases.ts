import { expect } from '@playwright/test';
import {
  CENTER,
  combineLayouts,
  drawBypass,
  drawOnlyRoad,
  drawRoad,
  EAST_END,
  EAST_FORK,
  WEST_END,
  WEST_FORK,
} from './layouts';
import { CAMPER_VAN, FIFTH_WHEEL, HEAVY_COACH } from './rigs';
import type { RouteCase } from './routeCases';

const HAIRPIN = drawRoad({}, WEST_END, CENTER, [10, 4], [14, 14], [10, 24], [0, 28], [-2500, 500]);
const DIVIDED_ROAD = combineLayouts(
  drawRoad({ name: 'South Street', oneway: 'yes' }, WEST_END, CENTER, EAST_FORK),
  drawRoad({ name: 'Cross Street' }, [0, -300], CENTER, [0, 40], [0, 300]),
  drawRoad({ name: 'North Street', oneway: 'yes' }, [500, 40], [0, 40], [-2500, 40]),
);
const GRAVEL_SECTION = combineLayouts(
  drawRoad({ name: 'Mill Road' }, WEST_END, WEST_FORK),
  drawRoad({ name: 'Mill Road', surface: 'gravel' }, WEST_FORK, EAST_FORK),
  drawRoad({ name: 'Mill Road' }, EAST_FORK, EAST_END),
);

/** `warnings` lists every warning of the route. */
export const WARNING_CASES: (RouteCase & { warnings: Record<string, unknown>[] })[] = [
  {
    title: '5 in of clearance',
    layout: drawOnlyRoad({ maxheight: `12'7"` }),
    warnings: [{ kind: 'low_clearance', heightIn: 151, roadName: 'Mill Road', routeMile: expect.closeTo(1.24) }],
  },
  { title: '6 in of clearance', layout: drawOnlyRoad({ maxheight: `12'8"` }), warnings: [] },
  {
    title: 'an unmeasured clearance',
    layout: drawOnlyRoad({ maxheight: 'below_default' }),
    warnings: [{ kind: 'unmeasured_clearance' }],
  },
  {
    title: 'an unreadable value',
    layout: drawOnlyRoad({ maxweight: 'see sign' }),
    warnings: [{ kind: 'unreadable_restriction', restrictionKind: 'weight', tagValue: 'see sign' }],
  },
  {
    title: 'gravel on part of a road',
    layout: GRAVEL_SECTION,
    warnings: [{ kind: 'unpaved', distanceMi: expect.closeTo(0.62, 1), routeMile: expect.closeTo(1.24, 1) }],
  },
  { title: 'an unavoidable ford', layout: drawOnlyRoad({}, { ford: 'yes' }), warnings: [{ kind: 'ford' }] },
  {
    title: 'an unavoidable rough road',
    layout: drawOnlyRoad({ '4wd_only': 'yes' }),
    warnings: [{ kind: 'rough_road' }],
  },
  {
    title: 'a ferry',
    layout: drawOnlyRoad({ highway: undefined, route: 'ferry', motor_vehicle: 'yes' }),
    warnings: [{ kind: 'ferry' }],
  },
  {
    title: 'a winter closure',
    layout: drawOnlyRoad({ 'motor_vehicle:conditional': 'no @ (Nov-Apr)' }),
    warnings: [{ kind: 'seasonal_closure', roadName: 'Mill Road' }],
  },
  {
    title: 'an unavoidable truck ban when heavy',
    layout: drawOnlyRoad({ hgv: 'no' }),
    rig: HEAVY_COACH,
    warnings: [{ kind: 'truck_ban' }],
  },
  {
    title: 'an unavoidable truck ban when light',
    layout: drawOnlyRoad({ hgv: 'no' }),
    rig: CAMPER_VAN,
    warnings: [{ kind: 'truck_ban' }],
  },
  {
    title: 'a destination on a road closed to trucks',
    layout: drawOnlyRoad({ hgv: 'no' }),
    rig: HEAVY_COACH,
    waypoints: [WEST_END, CENTER],
    warnings: [{ kind: 'truck_ban' }],
  },
  {
    title: 'a destination on a restricted road',
    layout: drawOnlyRoad({ maxweight: '3 st' }),
    waypoints: [WEST_END, [-100, 0]],
    warnings: [{ kind: 'ends_short', waypointIndex: 1, distanceMi: expect.closeTo(0.25) }],
  },
  {
    title: 'a destination 60 m into a low tunnel',
    layout: drawOnlyRoad({ maxheight: `9'` }),
    waypoints: [WEST_END, [-440, 0]],
    warnings: [{ kind: 'ends_short', distanceMi: expect.closeTo(0.04) }],
  },
  {
    title: 'a hairpin when long',
    layout: HAIRPIN,
    rig: FIFTH_WHEEL,
    waypoints: [WEST_END, [-2500, 500]],
    warnings: [{ kind: 'sharp_turn' }],
  },
  { title: 'a hairpin when short', layout: HAIRPIN, waypoints: [WEST_END, [-2500, 500]], warnings: [] },
  {
    title: 'two close left turns',
    layout: DIVIDED_ROAD,
    rig: FIFTH_WHEEL,
    waypoints: [
      [-1000, 0],
      [-2000, 40],
    ],
    warnings: [{ kind: 'u_turn' }],
  },
  { title: 'a stop on the way', layout: drawOnlyRoad(), waypoints: [WEST_END, [100, 0], EAST_END], warnings: [] },
  {
    title: 'a stop on a short loop',
    layout: combineLayouts(drawOnlyRoad(), drawBypass()),
    waypoints: [WEST_END, [100, 0], WEST_END],
    warnings: [],
  },
  {
    title: 'a stop on a long loop',
    layout: combineLayouts(drawOnlyRoad(), drawBypass(5000)),
    waypoints: [WEST_END, [100, 0], WEST_END],
    warnings: [{ kind: 'turn_around', waypointIndex: 1 }],
  },
  {
    title: 'a stop on a short dead end',
    layout: combineLayouts(drawOnlyRoad(), drawRoad({}, CENTER, [0, 300])),
    waypoints: [WEST_END, [0, 200], EAST_END],
    warnings: [{ kind: 'turn_around', waypointIndex: 1 }],
  },
  {
    title: 'a destination 60 m along a closed road',
    layout: drawOnlyRoad({ access: 'no' }),
    waypoints: [WEST_END, [-440, 0]],
    warnings: [{ kind: 'ends_short', distanceMi: expect.closeTo(0.04) }],
  },
];
