import { useMemo } from 'react';
import { getRouteLine, sliceRouteLine } from '../../../shared/geometry/routeLine';
import type { MapLine } from '../../../shared/services/map';
import { palettes, type MapTheme } from '../../../shared/theme';
import { getArrival, getRouteMile } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import type { NavigationState } from '../machine/types';

const ROUTE_WIDTH = 4;
const LEG_WIDTH = 9;
/** Only the current chunk of the leg is sent to the map on each fix. */
const CHUNK_LENGTH_MI = 10;

/** The whole route as a thin line, under a wide one to the next stop unless directions are paused. */
export function useGuidanceLines(state: NavigationState, theme: MapTheme): MapLine[] {
  const line = getRouteLine(state.plan.route);
  const stopMile = getArrival(state.plan.route, state.legIndex).routeMile;
  const routeMile = Math.min(stopMile, getRouteMile(state));
  const chunkEndMile = Math.min(stopMile, Math.ceil(routeMile / CHUNK_LENGTH_MI) * CHUNK_LENGTH_MI);
  const laterChunks = useMemo(() => sliceRouteLine(line, chunkEndMile, stopMile), [line, chunkEndMile, stopMile]);
  const isUnsafe = isRouteUnsafe(state);
  return useMemo(() => {
    const { accent, outline } = palettes[theme];
    const routeLine = { id: 'route', coordinates: line.points, color: outline, width: ROUTE_WIDTH };
    if (isUnsafe) {
      return [routeLine];
    }
    return [
      routeLine,
      { id: 'later-chunks', coordinates: laterChunks, color: accent, width: LEG_WIDTH },
      { id: 'chunk', coordinates: sliceRouteLine(line, routeMile, chunkEndMile), color: accent, width: LEG_WIDTH },
    ];
  }, [line, laterChunks, routeMile, chunkEndMile, isUnsafe, theme]);
}
