import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const colors = {
  background: '#1A1A2E',
  surface: '#16213E',
  surfaceRaised: '#0F3460',
  overlay: '#000814F0',
  scrim: '#000814B8',
  divider: '#2A2A4A',
  text: '#FFFFFF',
  textSecondary: '#AAAACC',
  textMuted: '#9A9ABF',
  outline: '#7A7AA0',
  accent: '#00BFFF',
  onAccent: '#0A0C1C',
  overnight: '#B4A7FF',
  fuel: '#F59E0B',
  warning: '#F59E0B',
  success: '#22C55E',
  error: '#EF4444',
  errorText: '#FF8A80',
  pro: '#FFD166',
  mapLand: '#131C31',
  mapRoad: '#3A4A6B',
  mapWater: '#0F3460',
};

export type Palette = typeof colors;
export type ColorToken = keyof Palette;
export type MapTheme = 'day' | 'night';

/** The day palette applies to the driving map and what floats on it. All other screens stay navy. */
export const palettes: Record<MapTheme, Palette> = {
  night: colors,
  day: {
    ...colors,
    background: '#FFFFFF',
    surface: '#F1F3F8',
    surfaceRaised: '#DCEBF8',
    overlay: '#FFFFFFF5',
    divider: '#D9DCE6',
    text: '#0A0C1C',
    textSecondary: '#44446A',
    textMuted: '#5A5A80',
    accent: '#0062B1',
    onAccent: '#FFFFFF',
    overnight: '#5B45D6',
    fuel: '#9A4A00',
    warning: '#9A4A00',
    success: '#166534',
    error: '#B91C1C',
    errorText: '#B91C1C',
    pro: '#9A4A00',
    mapLand: '#EEF0EA',
    mapRoad: '#FFFFFF',
    mapWater: '#B5D5EE',
  },
};

/** Black on white, for the directions sheet. */
export const paperColors = { background: '#FFFFFF', text: '#000000', rule: '#B8B8B8', band: '#EDEDED' };

export const PaletteContext = createContext<Palette>(colors);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

const TINT_RATIO = 0.14;

/** The opaque fill of a badge, tile or banner: a little of its color mixed into the background. */
export function getTint(token: ColorToken, palette: Palette = colors): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (hexColor: string): number => parseInt(hexColor.slice(offset, offset + 2), 16);
    return Math.round(readChannel(palette[token]) * TINT_RATIO + readChannel(palette.background) * (1 - TINT_RATIO));
  });
  return `rgb(${channels.join(', ')})`;
}

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radii = { badge: 6, control: 12, card: 20, sheet: 24, round: 999 } as const;
export const sizes = { target: 48, button: 56, field: 64 } as const;

export const typography = StyleSheet.create({
  display: { fontSize: 48, lineHeight: 54, fontWeight: '700' },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  name: { fontSize: 18, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  attribution: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
});

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;
