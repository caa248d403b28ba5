import { useColorScheme } from 'react-native';
import type { Coordinate } from '../../../shared/api/types';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import type { MapTheme } from '../../../shared/theme';
import { usePreferencesStore } from '../../../store/preferences';
import { selectMapTheme } from '../utils/mapTheme';

export function useMapTheme(position: Coordinate | null): MapTheme {
  const source = usePreferencesStore((state) => state.mapThemeSource);
  const systemTheme = useColorScheme() === 'dark' ? 'night' : 'day';
  return selectMapTheme({ source, systemTheme, position, nowMs: useCurrentTime() });
}
