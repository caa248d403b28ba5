import type { Tags } from '../../dev/sampleRegion/osmDocument';
import type { Layout, Offset } from './island';

//                 +---------- bypass ----------+
//                 |                            |
// WEST_END -- WEST_FORK -- Mill Road: CENTER -- EAST_FORK -- EAST_END
export const WEST_END: Offset = [-2500, 0];
export const WEST_FORK: Offset = [-500, 0];
export const CENTER: Offset = [0, 0];
export const EAST_FORK: Offset = [500, 0];
export const EAST_END: Offset = [2500, 0];
export const EASTBOUND = [WEST_END, EAST_END];
export const WESTBOUND = [EAST_END, WEST_END];

export function combineLayouts(...layouts: Layout[]): Layout {
  return (island) => layouts.forEach((layout) => layout(island));
}

export function drawRoad(tags: Tags, ...offsets: Offset[]): Layout {
  return (island) => island.addRoad(tags, ...offsets);
}

export function drawNode(tags: Tags, offset: Offset): Layout {
  return (island) => island.addRoadNode(tags, offset);
}

/** Mill Road with no bypass. `nodeTags` go on its node at `CENTER`. */
export function drawOnlyRoad(wayTags: Tags = {}, nodeTags: Tags = {}): Layout {
  return combineLayouts(
    drawNode(nodeTags, CENTER),
    drawRoad({ name: 'West Road' }, WEST_END, [-1500, 0], WEST_FORK),
    drawRoad({ name: 'Mill Road', ...wayTags }, WEST_FORK, CENTER, EAST_FORK),
    drawRoad({ name: 'East Road' }, EAST_FORK, [1500, 0], EAST_END),
  );
}

export function drawBypass(northM = 600): Layout {
  return drawRoad({ name: 'Bypass' }, WEST_FORK, [-500, northM], [0, northM], [500, northM], EAST_FORK);
}

export function drawBypassedRoad(wayTags: Tags = {}, nodeTags: Tags = {}): Layout {
  return combineLayouts(drawOnlyRoad(wayTags, nodeTags), drawBypass());
}

/** A fast road with `tags`, and a slow parallel street that meets it every 200 m. */
export function drawLadder(tags: Tags): Layout {
  const eastOffsetsM = Array.from({ length: 21 }, (_, index) => index * 200 - 2000);
  const listRail = (northM: number): Offset[] => eastOffsetsM.map((eastM) => [eastM, northM]);
  return combineLayouts(
    drawRoad({}, WEST_END, [-2000, 0]),
    drawRoad({ highway: 'primary', ...tags }, ...listRail(0)),
    drawRoad({}, [2000, 0], EAST_END),
    drawRoad({ highway: 'residential', maxspeed: '15' }, ...listRail(60)),
    ...eastOffsetsM.map((eastM) => drawRoad({ highway: 'residential' }, [eastM, 0], [eastM, 60])),
  );
}
