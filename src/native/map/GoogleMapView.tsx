import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { fitCamera, getCameraBounds, type ViewSize } from '../../shared/geometry/mercator';
import { MAP_ANIMATION_MS, subtractPadding, type MapCamera, type MapViewProps } from '../../shared/services/map';
import { palettes } from '../../shared/theme';
import { GoogleLine, GoogleMarker, toLatLng } from './GoogleMapOverlays';
import { MAP_STYLES } from './mapStyles';

function toGoogleCamera({ center, zoom, headingDeg }: MapCamera): Partial<Camera> {
  return {
    center: toLatLng(center),
    ...(zoom !== undefined && { zoom }),
    ...(headingDeg !== undefined && { heading: headingDeg }),
  };
}

export function GoogleMapView(props: MapViewProps): ReactElement {
  const { ref, theme, initialBounds, padding, lines, markers, isInteractive, onViewportChange, onPanStart } = props;
  const mapRef = useRef<MapView>(null);
  const [size, setSize] = useState<ViewSize | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [zoomLevel, setZoomLevel] = useState<number | null>(null);
  /** The last camera request made before the native map could accept it. */
  const pendingRequest = useRef<((visibleSize: ViewSize) => MapCamera) | null>(null);
  const isMotionReduced = useReducedMotion();
  const visibleSize = size && subtractPadding(size, padding);

  const requestCamera = (getCamera: (visibleSize: ViewSize) => MapCamera, durationMs: number): void => {
    if (!isReady || visibleSize === null) {
      pendingRequest.current = getCamera;
    } else if (durationMs === 0 || isMotionReduced) {
      mapRef.current?.setCamera(toGoogleCamera(getCamera(visibleSize)));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(getCamera(visibleSize)), { duration: durationMs });
    }
  };

  useImperativeHandle(ref, () => ({
    fitBounds: (bounds) =>
      requestCamera((viewSize) => ({ ...fitCamera(bounds, viewSize), headingDeg: 0 }), MAP_ANIMATION_MS),
    moveCamera: (camera, durationMs = MAP_ANIMATION_MS) => requestCamera(() => camera, durationMs),
  }));

  const reportViewport = async (isUserGesture: boolean): Promise<void> => {
    // getCamera rejects when the map unmounts during the call.
    const googleCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (googleCamera?.zoom === undefined || visibleSize === null) {
      return;
    }
    const camera = {
      center: { lat: googleCamera.center.latitude, lon: googleCamera.center.longitude },
      zoom: googleCamera.zoom,
    };
    setZoomLevel(Math.round(camera.zoom));
    onViewportChange?.({ ...camera, bounds: getCameraBounds(camera, visibleSize), isUserGesture });
  };

  const applyFirstCamera = useEffectEvent(() => {
    requestCamera(pendingRequest.current ?? ((viewSize): MapCamera => fitCamera(initialBounds, viewSize)), 0);
    void reportViewport(false);
  });
  // Android accepts padding only once the map is ready, and padding shifts the camera's center.
  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => applyFirstCamera());
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  const initialCamera = visibleSize && fitCamera(initialBounds, visibleSize);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {initialCamera && (
        <MapView
          ref={mapRef}
          provider={PROVIDER_GOOGLE}
          style={StyleSheet.absoluteFill}
          customMapStyle={MAP_STYLES[theme]}
          loadingBackgroundColor={palettes[theme].mapLand}
          initialCamera={{ center: toLatLng(initialCamera.center), zoom: initialCamera.zoom, heading: 0, pitch: 0 }}
          mapPadding={isReady ? padding : undefined}
          paddingAdjustmentBehavior="never"
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          moveOnMarkerPress={false}
          showsCompass={false}
          toolbarEnabled={false}
          onMapReady={() => setIsReady(true)}
          onPanDrag={onPanStart}
          onRegionChangeComplete={(_region, details) => void reportViewport(details.isGesture === true)}
        >
          {lines.map((line, lineIndex) => (
            <GoogleLine key={line.id} line={line} zIndex={lineIndex} zoom={zoomLevel ?? initialCamera.zoom} />
          ))}
          {markers.map((marker) => (
            <GoogleMarker key={`${marker.id}:${theme}`} marker={marker} />
          ))}
        </MapView>
      )}
    </View>
  );
}
