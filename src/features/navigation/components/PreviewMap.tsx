import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBounds } from '../../../shared/geometry/bounds';
import { getRouteLine, sliceRouteLine } from '../../../shared/geometry/routeLine';
import { AppMap, ROUTE_LINE_WIDTH } from '../../../shared/map/AppMap';
import { buildWaypointMarker, WaypointPin } from '../../../shared/map/WaypointPin';
import type { EdgeInsets, MapHandle } from '../../../shared/services/map';
import { palettes, type MapTheme } from '../../../shared/theme';
import type { PlanPosition } from '../utils/tripPlan';

interface PreviewMapProps {
  position: PlanPosition;
  theme: MapTheme;
  insets: EdgeInsets;
}

/** The part of a route that is still to drive. */
export function PreviewMap({ position: { plan, legIndex, routeMile }, theme, insets }: PreviewMapProps): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const { route } = plan;
  const coordinates = useMemo(() => sliceRouteLine(getRouteLine(route), routeMile, Infinity), [route, routeMile]);
  const bounds = useMemo(() => getBounds(coordinates), [coordinates]);
  const { top, right, bottom, left } = insets;
  useEffect(() => mapRef.current?.fitBounds(bounds), [bounds, top, right, bottom, left]);

  const startMarker = {
    id: 'start',
    coordinate: coordinates[0],
    content: <WaypointPin kind="origin" />,
    accessibilityLabel: t('navigation.origin'),
  };
  return (
    <AppMap
      ref={mapRef}
      theme={theme}
      initialBounds={bounds}
      padding={insets}
      lines={[{ id: 'route', coordinates, color: palettes[theme].accent, width: ROUTE_LINE_WIDTH }]}
      markers={[startMarker, ...plan.stops.slice(legIndex).map(buildWaypointMarker)]}
    />
  );
}
