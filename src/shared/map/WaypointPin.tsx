import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Waypoint, WaypointKind } from '../api/types';
import type { IconName } from '../components/Icon';
import type { MapMarker } from '../services/map';
import { colors, radii, type ColorToken } from '../theme';
import { MapPin } from './MapPin';

const PIN_STYLES: Record<Exclude<WaypointKind, 'origin'>, { color: ColorToken; icon: IconName }> = {
  via: { color: 'accent', icon: 'map-marker' },
  fuel: { color: 'fuel', icon: 'gas-station' },
  overnight: { color: 'overnight', icon: 'rv-truck' },
  destination: { color: 'text', icon: 'flag-checkered' },
};

export function WaypointPin({ kind, size }: { kind: WaypointKind; size?: number }): ReactElement {
  return kind === 'origin' ? <View style={styles.origin} /> : <MapPin {...PIN_STYLES[kind]} size={size} />;
}

export function buildWaypointMarker(waypoint: Waypoint): MapMarker {
  return {
    id: `${waypoint.id}:${waypoint.kind}`,
    coordinate: waypoint,
    content: <WaypointPin kind={waypoint.kind} />,
    accessibilityLabel: waypoint.name,
    zIndex: 1,
  };
}

const styles = StyleSheet.create({
  origin: {
    width: 18,
    height: 18,
    backgroundColor: colors.onAccent,
    borderColor: colors.text,
    borderRadius: radii.round,
    borderWidth: 4,
  },
});
