import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Coordinate } from '../../../shared/api/types';
import { CONTIGUOUS_US_BOUNDS, getBoundsAround } from '../../../shared/geometry/bounds';
import { measureDistanceM } from '../../../shared/geometry/distance';
import { fitCamera, type ViewSize } from '../../../shared/geometry/mercator';
import { AppMap } from '../../../shared/map/AppMap';
import { subtractPadding, type EdgeInsets, type MapHandle, type MapViewProps } from '../../../shared/services/map';
import type { MapTheme } from '../../../shared/theme';
import { usePositionStore } from '../guidance/positionStore';
import { selectHeadingDeg } from '../utils/heading';
import { PositionArrow } from './PositionArrow';

const INITIAL_RADIUS_M = 300;
const PARKED_ZOOM = 16.5;
const HIGHWAY_ZOOM = 14.5;
const HIGHWAY_SPEED_MPS = 28;
/** The share of the uncovered height that is padded at the top, which puts the vehicle in the lower third. */
const TOP_PADDING_RATIO = 0.5;
const MAX_ANIMATION_MS = 1000;

export interface FollowProps {
  theme: MapTheme;
  /** The parts of the map that other views cover. */
  insets: EdgeInsets;
  isFollowing: boolean;
  /** Without it the map ignores gestures. */
  onPanStart?: () => void;
}

interface VehicleMapProps extends FollowProps, Partial<Pick<MapViewProps, 'lines' | 'markers'>> {
  position: Coordinate | null;
  /** The top of the map. The vehicle's course when omitted. */
  roadHeadingDeg?: number;
  /** Kept in view beside the vehicle, and centered while `position` is null. */
  target?: Coordinate;
}

function getSpeedZoom(speedMps: number): number {
  return PARKED_ZOOM + (HIGHWAY_ZOOM - PARKED_ZOOM) * Math.min(1, speedMps / HIGHWAY_SPEED_MPS);
}

function getTargetZoom(position: Coordinate, target: Coordinate, size: ViewSize): number {
  return fitCamera(getBoundsAround(position, measureDistanceM(position, target)), size).zoom;
}

/** A heading-up map that follows the vehicle. */
export function VehicleMap(props: VehicleMapProps): ReactElement {
  const { theme, insets, isFollowing, onPanStart, position, roadHeadingDeg, target, lines, markers = [] } = props;
  const { t } = useTranslation();
  const mapRef = useRef<MapHandle>(null);
  const lastMoveMs = useRef(0);
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });
  const heading = usePositionStore((state) => state.heading);
  const speedZoom = usePositionStore(({ fix }) => getSpeedZoom(fix?.speedMps ?? 0));

  const padding = { ...insets, top: insets.top + subtractPadding(size, insets).height * TOP_PADDING_RATIO };
  const arrowHeadingDeg = selectHeadingDeg(heading) ?? roadHeadingDeg;
  const headingDeg = roadHeadingDeg ?? heading.courseDeg ?? arrowHeadingDeg ?? 0;
  const zoom =
    position && target
      ? Math.min(speedZoom, getTargetZoom(position, target, subtractPadding(size, padding)))
      : speedZoom;
  const center = position ?? target;
  const { lat, lon } = center ?? {};

  // Each move lasts as long as the interval before it, so that the map scrolls without pauses.
  useEffect(() => {
    if (isFollowing && lat !== undefined && lon !== undefined) {
      const durationMs = lastMoveMs.current === 0 ? 0 : Math.min(MAX_ANIMATION_MS, Date.now() - lastMoveMs.current);
      mapRef.current?.moveCamera({ center: { lat, lon }, zoom, headingDeg }, durationMs);
      lastMoveMs.current = Date.now();
    }
  }, [isFollowing, lat, lon, zoom, headingDeg, padding.top, padding.left]);

  const arrow = <PositionArrow theme={theme} hasHeading={arrowHeadingDeg !== undefined} />;
  const label = t('navigation.map.position');
  const arrowMarker = position && {
    id: arrowHeadingDeg === undefined ? 'position-dot' : 'position-arrow',
    coordinate: position,
    content: arrow,
    accessibilityLabel: label,
    headingDeg: arrowHeadingDeg,
    zIndex: 2,
  };
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <AppMap
        ref={mapRef}
        theme={theme}
        initialBounds={center ? getBoundsAround(center, INITIAL_RADIUS_M) : CONTIGUOUS_US_BOUNDS}
        padding={padding}
        lines={lines}
        markers={arrowMarker && !isFollowing ? [...markers, arrowMarker] : markers}
        isInteractive={onPanStart !== undefined}
        onPanStart={onPanStart}
      />
      {/* A marker would jump at each fix. While the map follows, the arrow is fixed on the screen instead. */}
      {position && isFollowing && (
        <View style={[styles.arrowFrame, padding]}>
          <View
            accessible
            role="img"
            aria-label={label}
            style={{ transform: [{ rotate: `${(arrowHeadingDeg ?? headingDeg) - headingDeg}deg` }] }}
          >
            {arrow}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arrowFrame: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
