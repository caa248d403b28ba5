import { Marker, type GeoJSONSource, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { MapLine, MapMarker } from '../../../src/shared/services/map';

export function getLineLayerId(lineId: string): string {
  return `line:${lineId}`;
}

export function PreviewLine({ map, line }: { map: MapLibreMap; line: MapLine }): null {
  const { coordinates, color, width, isDashed } = line;
  const id = getLineLayerId(line.id);

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    map.addLayer({ id, type: 'line', source: id, layout: { 'line-join': 'round' } });
    return () => {
      // React unmounts the parent first, and a removed map has no style.
      if (map.getStyle() !== undefined) {
        map.removeLayer(id).removeSource(id);
      }
    };
  }, [map, id]);

  useEffect(() => {
    map
      .getSource<GeoJSONSource>(id)
      ?.setData({ type: 'LineString', coordinates: coordinates.map(({ lat, lon }) => [lon, lat]) });
  }, [map, id, coordinates]);

  useEffect(() => {
    map.setPaintProperty(id, 'line-color', color).setPaintProperty(id, 'line-width', width);
    map.setPaintProperty(id, 'line-dasharray', isDashed ? [1.4, 1.2] : undefined);
    map.setLayoutProperty(id, 'line-cap', isDashed ? 'butt' : 'round');
  }, [map, id, color, width, isDashed]);

  return null;
}

export function PreviewMarker({ map, marker }: { map: MapLibreMap; marker: MapMarker }): ReactElement {
  const {
    coordinate: { lat, lon },
    headingDeg,
    zIndex = 0,
    onPress,
  } = marker;
  const [mapMarker] = useState(() => new Marker({ element: document.createElement('div') }).setLngLat([lon, lat]));

  useEffect(() => {
    mapMarker.addTo(map);
    // MapLibre labels every marker as a button named "Map marker". The content has its own label.
    mapMarker.getElement().removeAttribute('role');
    mapMarker.getElement().removeAttribute('aria-label');
    return () => void mapMarker.remove();
  }, [map, mapMarker]);

  useEffect(() => {
    mapMarker
      .setLngLat([lon, lat])
      .setRotation(headingDeg ?? 0)
      .setRotationAlignment(headingDeg === undefined ? 'viewport' : 'map');
    mapMarker.getElement().style.setProperty('z-index', String(zIndex + 1));
  }, [mapMarker, lat, lon, headingDeg, zIndex]);

  return createPortal(
    <div
      role="img"
      aria-label={`Map pin: ${marker.accessibilityLabel}`}
      onClick={onPress}
      style={{ cursor: onPress && 'pointer' }}
    >
      {marker.content}
    </div>,
    mapMarker.getElement(),
  );
}
