import type { MapStyleElement } from 'react-native-maps';
import { palettes, type MapTheme, type Palette } from '../../shared/theme';

function buildMapStyle(palette: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.outline }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: palette.mapRoad }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: palette.divider }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapWater }] },
  ];
}

export const MAP_STYLES: Record<MapTheme, MapStyleElement[]> = {
  day: buildMapStyle(palettes.day),
  night: buildMapStyle(palettes.night),
};
