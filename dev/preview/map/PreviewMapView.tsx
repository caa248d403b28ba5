import { Map as MapLibreMap, type CameraOptions } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { fitCamera, getCameraBounds, type ViewSize } from '../../../src/shared/geometry/mercator';
import {
  MAP_ANIMATION_MS,
  subtractPadding,
  type EdgeInsets,
  type MapCamera,
  type MapViewProps,
} from '../../../src/shared/services/map';
import { buildBaseStyle } from './baseStyle';
import { getLineLayerId, PreviewLine, PreviewMarker } from './PreviewOverlays';
import { TownLabels } from './TownLabels';

/** MapLibre's zoom is for 512-point tiles, one level below the app's. */
const ZOOM_OFFSET = 1;

function toCameraOptions({ center, zoom, headingDeg }: MapCamera): CameraOptions {
  return {
    center: [center.lon, center.lat],
    ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
    ...(headingDeg !== undefined && { bearing: headingDeg }),
  };
}

function getVisibleSize(map: MapLibreMap, padding: EdgeInsets): ViewSize {
  const { width, height } = map.getCanvas().style;
  return subtractPadding({ width: parseFloat(width), height: parseFloat(height) }, padding);
}

export function PreviewMapView({
  ref,
  theme,
  initialBounds,
  padding,
  lines,
  markers,
  isInteractive,
  onViewportChange,
  onPanStart,
}: MapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  const reportViewport = useEffectEvent((map: MapLibreMap, isUserGesture: boolean) => {
    const camera = {
      center: { lat: map.getCenter().lat, lon: map.getCenter().lng },
      zoom: map.getZoom() + ZOOM_OFFSET,
    };
    onViewportChange?.({ ...camera, bounds: getCameraBounds(camera, getVisibleSize(map, padding)), isUserGesture });
  });
  const reportPanStart = useEffectEvent(() => onPanStart?.());

  const createMap = useEffectEvent((container: HTMLElement) => {
    // A covered screen has no size in the browser, so tracking resizes would collapse its map.
    const map = new MapLibreMap({
      container,
      style: buildBaseStyle(theme),
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
      trackResize: false,
    });
    map.jumpTo({ ...toCameraOptions(fitCamera(initialBounds, getVisibleSize(map, padding))), padding });
    return map;
  });

  useLayoutEffect(() => {
    const container = containerRef.current!;
    const map = createMap(container);
    mapRef.current = map;
    map.on('moveend', (event) => reportViewport(map, event.originalEvent !== undefined));
    map.on('dragstart', () => reportPanStart());
    void map.once('style.load', () => {
      setLoadedMap(map);
      reportViewport(map, false);
    });
    const resizeObserver = new ResizeObserver(() => container.clientWidth > 0 && map.resize());
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  const { top, right, bottom, left } = padding;
  useEffect(() => void mapRef.current?.setPadding({ top, right, bottom, left }), [top, right, bottom, left]);

  useEffect(() => {
    for (const layer of buildBaseStyle(theme).layers) {
      Object.entries(layer.paint ?? {}).forEach(([name, value]) => loadedMap?.setPaintProperty(layer.id, name, value));
    }
  }, [loadedMap, theme]);

  useEffect(() => lines.forEach((line) => loadedMap?.moveLayer(getLineLayerId(line.id))), [loadedMap, lines]);

  useImperativeHandle(ref, () => {
    const map = mapRef.current!;
    const moveCamera = (camera: MapCamera, duration = MAP_ANIMATION_MS): void =>
      void map.easeTo({ ...toCameraOptions(camera), padding, duration, easing: (progress) => progress });
    return {
      moveCamera,
      fitBounds: (bounds) => moveCamera({ ...fitCamera(bounds, getVisibleSize(map, padding)), headingDeg: 0 }),
    };
  }, [padding]);

  return (
    <div ref={containerRef} className="preview-map">
      {loadedMap && (
        <>
          <TownLabels map={loadedMap} theme={theme} />
          {lines.map((line) => (
            <PreviewLine key={line.id} map={loadedMap} line={line} />
          ))}
          {markers.map((marker) => (
            <PreviewMarker key={marker.id} map={loadedMap} marker={marker} />
          ))}
        </>
      )}
    </div>
  );
}
