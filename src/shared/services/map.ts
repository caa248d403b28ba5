import type { ComponentType, ReactElement, Ref } from 'react';
import type { Coordinate } from '../api/types';
import type { Bounds } from '../geometry/bounds';
import type { ViewSize } from '../geometry/mercator';
import type { MapTheme } from '../theme';

export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapLine {
  id: string;
  /** Keep this array's identity stable: a new array is sent to the renderer again. */
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapMarker {
  /** Must change with the content's appearance: the native map draws a marker once per id. */
  id: string;
  coordinate: Coordinate;
  /** Drawn centered on the coordinate. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  /** Compass direction in which the content's top points. Upright on screen when omitted. */
  headingDeg?: number;
  onPress?: () => void;
}

export interface MapCamera {
  center: Coordinate;
  /** Web Mercator zoom for 256-point tiles. */
  zoom?: number;
  headingDeg?: number;
}

export interface MapViewport {
  /** Center and bounds of the area inside the map's padding. */
  center: Coordinate;
  bounds: Bounds;
  zoom: number;
  isUserGesture: boolean;
}

export interface MapHandle {
  fitBounds(bounds: Bounds): void;
  moveCamera(camera: MapCamera, durationMs?: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  theme: MapTheme;
  initialBounds: Bounds;
  /** The parts of the map that other views cover. The camera and the map's logo stay inside. */
  padding: EdgeInsets;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  isInteractive: boolean;
  /** Called when the camera has stopped, the first layout included. */
  onViewportChange?: (viewport: MapViewport) => void;
  onPanStart?: () => void;
}

/** A map that fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;

export const MAP_ANIMATION_MS = 350;

/** The size of the part of a map that is inside its padding. */
export function subtractPadding(size: ViewSize, padding: EdgeInsets): ViewSize {
  return {
    width: Math.max(0, size.width - padding.left - padding.right),
    height: Math.max(0, size.height - padding.top - padding.bottom),
  };
}
