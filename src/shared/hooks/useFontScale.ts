import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

const LARGE_TEXT_SCALE = 1.1;

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_TEXT_SCALE;
}
