import {
  combineLayouts,
  drawBypass,
  drawBypassedRoad,
  drawNode,
  drawOnlyRoad,
  drawRoad,
  EAST_END,
  WEST_END,
} from './layouts';

export const PARALLEL_ROAD_OFFSETS_M = Array.from({ length: 16 }, (_, index) => index * 100);

export const TRIP_LAYOUTS = {
  onlyRoad: drawOnlyRoad(),
  bypassedRoad: drawBypassedRoad(),
  dividedRoad: combineLayouts(
    drawRoad({ name: 'Eastbound', oneway: 'yes' }, [-2500, 20], WEST_END, EAST_END),
    drawRoad({ name: 'Westbound', oneway: 'yes' }, EAST_END, [2500, 20], [-2500, 20]),
  ),
  parallelRoads: combineLayouts(drawOnlyRoad(), ...PARALLEL_ROAD_OFFSETS_M.slice(1).map(drawBypass)),
  lowRoadWithPostedBypass: combineLayouts(
    drawNode({ maxheight: `15'`, maxweight: '20 st' }, [-1500, 0]),
    drawNode({ maxheight: `13'9"` }, [0, 600]),
    drawBypassedRoad({ maxheight: `11'6"` }),
  ),
};
