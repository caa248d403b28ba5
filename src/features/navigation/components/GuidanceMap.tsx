import type { ReactElement } from 'react';
import { getPointAtMile, getRouteLine } from '../../../shared/geometry/routeLine';
import { buildWaypointMarker, WaypointPin } from '../../../shared/map/WaypointPin';
import type { MapMarker } from '../../../shared/services/map';
import type { GuidanceSession } from '../guidance/guidanceStore';
import { useGuidanceLines } from '../hooks/useGuidanceLines';
import { getRouteMile } from '../machine/progress';
import { isRouteUnsafe } from '../machine/replanning';
import { getHeadingAtMile } from '../machine/routeMatching';
import { listStopsAhead } from '../utils/stopsAhead';
import { StopAheadPin } from './NextStopsRail';
import { VehicleMap, type FollowProps } from './VehicleMap';

const WAYPOINT_PIN_SIZE = 40;

function listMarkers(session: GuidanceSession): MapMarker[] {
  const { plan, legIndex } = session.navigation;
  const roadsideMarkers = listStopsAhead(session).map((stopAhead) => ({
    id: `${stopAhead.category}:${stopAhead.stop.place.id}`,
    coordinate: stopAhead.stop.place,
    content: <StopAheadPin stopAhead={stopAhead} />,
    accessibilityLabel: stopAhead.stop.place.name,
  }));
  const waypointMarkers = plan.stops.slice(legIndex).map((stop) => ({
    ...buildWaypointMarker(stop),
    content: <WaypointPin kind={stop.kind} size={WAYPOINT_PIN_SIZE} />,
  }));
  return [...roadsideMarkers, ...waypointMarkers];
}

/** On the route, the vehicle is drawn on the line. Off it, the map keeps the point where it left in view. */
export function GuidanceMap({ session, ...followProps }: FollowProps & { session: GuidanceSession }): ReactElement {
  const state = session.navigation;
  const line = getRouteLine(state.plan.route);
  const routeMile = getRouteMile(state);
  const routePoint = getPointAtMile(line, routeMile);
  const tracking = state.phase === 'navigating' && !isRouteUnsafe(state) ? state.tracking : null;
  const isOnLine = tracking?.status === 'onRoute' && tracking.missCount === 0;
  return (
    <VehicleMap
      {...followProps}
      position={isOnLine ? routePoint : state.fix}
      roadHeadingDeg={isOnLine ? getHeadingAtMile(line, routeMile) : undefined}
      target={state.fix === null || tracking?.status === 'offRoute' ? routePoint : undefined}
      lines={useGuidanceLines(state, followProps.theme)}
      markers={listMarkers(session)}
    />
  );
}
