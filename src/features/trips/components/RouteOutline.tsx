import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { Icon } from '../../../shared/components/Icon';
import { getBounds } from '../../../shared/geometry/bounds';
import { projectLatitude } from '../../../shared/geometry/mercator';
import { decodePolyline } from '../../../shared/geometry/routeLine';
import { colors, radii, type ColorToken } from '../../../shared/theme';

const TILE_SIZE = 76;
const DRAWING_SIZE = 52;

function projectOutline(outline: string): { x: number; y: number }[] {
  const coordinates = decodePolyline(outline);
  const bounds = getBounds(coordinates);
  const [north, south] = [projectLatitude(bounds.north), projectLatitude(bounds.south)];
  const scale = DRAWING_SIZE / (Math.max(bounds.east - bounds.west, north - south) || 1);
  return coordinates.map(({ lat, lon }) => ({
    x: TILE_SIZE / 2 + (lon - (bounds.west + bounds.east) / 2) * scale,
    y: TILE_SIZE / 2 - (projectLatitude(lat) - (north + south) / 2) * scale,
  }));
}

/** A tile with the shape of a route, or an icon for a draft. */
export function RouteOutline({ outline, color }: { outline: string | null; color: ColorToken }): ReactElement {
  if (!outline) {
    return (
      <View style={styles.tile}>
        <Icon name="map-marker-path" size={32} color="textMuted" />
      </View>
    );
  }
  const points = projectOutline(outline);
  const [start, end] = [points[0], points[points.length - 1]];
  return (
    <View style={styles.tile}>
      <Svg width={TILE_SIZE} height={TILE_SIZE}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={start.x} cy={start.y} r={3.5} fill={colors.onAccent} stroke={colors.text} strokeWidth={2} />
        <Circle cx={end.x} cy={end.y} r={4} fill={colors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radii.control,
  },
});
