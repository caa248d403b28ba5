import { getTimes } from 'suncalc';
import type { Coordinate } from '../../../shared/api/types';
import type { MapTheme } from '../../../shared/theme';
import type { Preferences } from '../../../store/preferences';

interface MapThemeInputs {
  source: Preferences['mapThemeSource'];
  systemTheme: MapTheme;
  position: Coordinate | null;
  nowMs: number;
}

function isSunUp({ lat, lon }: Coordinate, now: Date): boolean {
  const { sunrise, sunset, alwaysUp } = getTimes(now, lat, lon);
  return sunrise === null || sunset === null ? alwaysUp === true : now >= sunrise && now < sunset;
}

/** Sunrise depends on the position, so the system's theme also applies until one is known. */
export function selectMapTheme({ source, systemTheme, position, nowMs }: MapThemeInputs): MapTheme {
  if (source === 'system' || position === null) {
    return systemTheme;
  }
  return isSunUp(position, new Date(nowMs)) ? 'day' : 'night';
}
