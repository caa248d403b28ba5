import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinate, ExplorePlace } from '../../../shared/api/types';
import { METERS_PER_MILE } from '../../../shared/format/units';
import { getBounds } from '../../../shared/geometry/bounds';
import { moveCoordinate } from '../../../shared/geometry/distance';
import { AppMap } from '../../../shared/map/AppMap';
import { WaypointPin } from '../../../shared/map/WaypointPin';
import type { EdgeInsets, MapHandle, MapMarker, MapViewport } from '../../../shared/services/map';
import { colors } from '../../../shared/theme';
import { usePlaceMarkers } from '../../places/hooks/usePlaceMarkers';
import type { ExploreSearch } from '../utils/exploreSearch';

const CIRCLE_SEGMENT_COUNT = 120;
const CIRCLE_STYLE = { id: 'radius', color: colors.accent, width: 2, isDashed: true };

function buildCircle(center: Coordinate, radiusMi: number): Coordinate[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, pointIndex) =>
    moveCoordinate(center, (360 * pointIndex) / CIRCLE_SEGMENT_COUNT, radiusMi * METERS_PER_MILE),
  );
}

interface ExploreMapProps {
  search: ExploreSearch;
  places: ExplorePlace[];
  selectedPlaceId: string | null;
  padding: Partial<EdgeInsets>;
  onPlacePress: (place: ExplorePlace) => void;
  onPanEnd: (center: Coordinate) => void;
}

export function ExploreMap({
  search: { area, radiusMi },
  padding,
  onPanEnd,
  ...markerOptions
}: ExploreMapProps): ReactElement {
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const circle = useMemo(() => (area ? buildCircle(area.center, radiusMi) : []), [area, radiusMi]);
  const lines = useMemo(() => (circle.length > 0 ? [{ ...CIRCLE_STYLE, coordinates: circle }] : []), [circle]);
  const placeMarkers = usePlaceMarkers({ ...markerOptions, category: 'overnight', viewport, mapRef });
  const centerMarker: MapMarker | null = area && {
    id: 'center',
    coordinate: area.center,
    content: <WaypointPin kind="origin" />,
    accessibilityLabel:
      area.name ?? t(area.source === 'user' ? 'explore.distance.fromUser' : 'explore.distance.fromMap'),
  };

  useEffect(() => void mapRef.current?.fitBounds(getBounds(circle)), [circle]);

  return (
    <AppMap
      ref={mapRef}
      initialBounds={getBounds(circle)}
      padding={padding}
      lines={lines}
      markers={centerMarker ? [centerMarker, ...placeMarkers] : placeMarkers}
      onViewportChange={(newViewport) => {
        setViewport(newViewport);
        if (newViewport.isUserGesture) {
          onPanEnd(newViewport.center);
        }
      }}
    />
  );
}
