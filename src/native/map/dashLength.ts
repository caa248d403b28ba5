import { PixelRatio, Platform } from 'react-native';
import type { Coordinate } from '../../shared/api/types';
import { METERS_PER_MILE } from '../../shared/format/units';
import { measureDistanceM } from '../../shared/geometry/distance';
import { getCameraBounds } from '../../shared/geometry/mercator';
import { buildRouteLine } from '../../shared/geometry/routeLine';

const DASH_LENGTH_POINTS = 8;
/** iOS allocates a span for each dash and gap of the whole line, visible or not, on the main thread. */
const MAX_SPAN_COUNT = 4000;

/** The length of a dash and of a gap. Google Maps measures it in pixels on Android, and in meters on iOS. */
export function getDashLength(coordinates: readonly Coordinate[], zoom: number): number {
  if (Platform.OS === 'android') {
    return PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_POINTS);
  }
  const [center] = coordinates;
  const { west, east } = getCameraBounds({ center, zoom }, { width: DASH_LENGTH_POINTS, height: 0 });
  const preferredLengthM = measureDistanceM({ lat: center.lat, lon: west }, { lat: center.lat, lon: east });
  const lineLengthM = buildRouteLine([...coordinates]).miles[coordinates.length - 1] * METERS_PER_MILE;
  return Math.max(preferredLengthM, lineLengthM / MAX_SPAN_COUNT);
}
