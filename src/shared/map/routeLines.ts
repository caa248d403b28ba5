import type { Route } from '../api/types';
import { getRouteLine, sliceRouteLine } from '../geometry/routeLine';
import type { MapLine } from '../services/map';
import { colors } from '../theme';
import type { FuelGap } from '../trip/fuelGaps';
import { ROUTE_LINE_WIDTH } from './AppMap';

/** The route, dashed amber in each fuel gap. */
export function buildRouteLines(route: Route, fuelGaps: readonly FuelGap[]): MapLine[] {
  const line = getRouteLine(route);
  const gapLines = fuelGaps.flatMap(({ startMile, endMile }): MapLine[] => {
    const coordinates = sliceRouteLine(line, startMile, endMile);
    return [
      { id: `gap-background:${startMile}`, coordinates, color: colors.mapLand, width: ROUTE_LINE_WIDTH + 1 },
      { id: `gap:${startMile}`, coordinates, color: colors.warning, width: ROUTE_LINE_WIDTH, isDashed: true },
    ];
  });
  return [{ id: 'route', coordinates: line.points, color: colors.accent, width: ROUTE_LINE_WIDTH }, ...gapLines];
}
