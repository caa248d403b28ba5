import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Marker, Polyline, type LatLng } from 'react-native-maps';
import type { Coordinate } from '../../shared/api/types';
import type { MapLine, MapMarker } from '../../shared/services/map';
import { getDashLength } from './dashLength';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_TRACKING_MS = 500;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

interface GoogleLineProps {
  line: MapLine;
  zIndex: number;
  zoom: number;
}

export function GoogleLine({ line, zIndex, zoom }: GoogleLineProps): ReactElement {
  const coordinates = useMemo(() => line.coordinates.map(toLatLng), [line.coordinates]);
  const dashLength = useMemo(
    () => line.isDashed && getDashLength(line.coordinates, zoom),
    [line.isDashed, line.coordinates, zoom],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineDashPattern={dashLength ? [dashLength, dashLength] : undefined}
      zIndex={zIndex}
    />
  );
}

export function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  // A marker that tracks view changes is rasterized on every frame, so tracking ends once it is drawn.
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={marker.accessibilityLabel}
      flat={marker.headingDeg !== undefined}
      rotation={marker.headingDeg}
      tracksViewChanges={isTracking}
      zIndex={marker.zIndex}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}
