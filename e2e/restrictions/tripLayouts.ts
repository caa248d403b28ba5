import { combineLayouts, drawBypassedRoad, drawNode, drawOnlyRoad } from './layouts';

export const TRIP_LAYOUTS = {
  onlyRoad: drawOnlyRoad(),
  bypassedRoad: drawBypassedRoad(),
  lowRoadWithPostedBypass: combineLayouts(
    drawNode({ maxheight: `15'`, maxweight: '20 st' }, [-1500, 0]),
    drawNode({ maxheight: `13'9"` }, [0, 600]),
    drawBypassedRoad({ maxheight: `11'6"` }),
  ),
};
