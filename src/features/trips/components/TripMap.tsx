import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { Coordinate, Route, Waypoint } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { getBounds, getBoundsAround, type Bounds } from '../../../shared/geometry/bounds';
import { getRouteLine } from '../../../shared/geometry/routeLine';
import { AppMap } from '../../../shared/map/AppMap';
import { MapPin } from '../../../shared/map/MapPin';
import { useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { buildRouteLines } from '../../../shared/map/routeLines';
import { buildWaypointMarker } from '../../../shared/map/WaypointPin';
import type { MapHandle, MapMarker } from '../../../shared/services/map';
import type { FuelGap } from '../../../shared/trip/fuelGaps';

const HIGHLIGHT_RADIUS_M = 400;
const SINGLE_WAYPOINT_RADIUS_M = 30_000;

/** A point that the map zooms to and marks. */
export interface MapHighlight {
  id: string;
  title: string;
  icon: IconName;
  coordinate: Coordinate;
  /** The area to show, for a highlight that covers a stretch of the route. */
  bounds?: Bounds;
  /** Which occurrence of a grouped warning this is. */
  locationIndex?: number;
}

interface TripMapProps {
  waypoints: Waypoint[];
  route: Route | undefined;
  fuelGaps: FuelGap[];
  highlight: MapHighlight | null;
  bottomPadding: number;
  /** The camera is left alone while too little of the map shows to fit anything. */
  isCovered: boolean;
}

function getVisibleBounds({ waypoints, route, highlight }: TripMapProps): Bounds {
  if (highlight) {
    return highlight.bounds ?? getBoundsAround(highlight.coordinate, HIGHLIGHT_RADIUS_M);
  }
  if (route) {
    return getRouteLine(route).bounds;
  }
  return waypoints.length === 1 ? getBoundsAround(waypoints[0], SINGLE_WAYPOINT_RADIUS_M) : getBounds(waypoints);
}

function buildHighlightMarker({ id, title, icon, coordinate, locationIndex = 0 }: MapHighlight): MapMarker {
  return {
    id: `${id}:${locationIndex}`,
    coordinate,
    content: <MapPin color="warning" icon={icon} isSelected />,
    accessibilityLabel: title,
    zIndex: 2,
  };
}

export function TripMap(props: TripMapProps): ReactElement {
  const { waypoints, route, fuelGaps, highlight, bottomPadding, isCovered } = props;
  const mapRef = useRef<MapHandle>(null);
  const topPadding = useMapToolbarBottom();
  const lines = useMemo(() => (route ? buildRouteLines(route, fuelGaps) : []), [route, fuelGaps]);
  const markers = useMemo(
    () => [...waypoints.map(buildWaypointMarker), ...(highlight ? [buildHighlightMarker(highlight)] : [])],
    [waypoints, highlight],
  );
  const bounds = getVisibleBounds(props);
  const { south, west, north, east } = bounds;

  useEffect(() => {
    if (!isCovered) {
      mapRef.current?.fitBounds({ south, west, north, east });
    }
  }, [south, west, north, east, bottomPadding, highlight, isCovered]);

  return (
    <AppMap
      ref={mapRef}
      initialBounds={bounds}
      padding={{ top: topPadding, bottom: bottomPadding }}
      lines={lines}
      markers={markers}
    />
  );
}
