import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, palettes, type MapTheme } from '../../../shared/theme';

const ARROW_SIZE = 76;

/** Points up. Without a heading it is a dot. */
export function PositionArrow({ theme, hasHeading }: { theme: MapTheme; hasHeading: boolean }): ReactElement {
  const { accent, onAccent } = palettes[theme];
  return (
    <Svg width={ARROW_SIZE} height={ARROW_SIZE} viewBox="-38 -38 76 76">
      <Circle r={38} fill={accent} opacity={0.2} />
      <Circle r={hasHeading ? 25 : 11} fill={accent} stroke={colors.text} strokeWidth={3} />
      {hasHeading && <Path d="M0 -14 L10 11 L0 6 L-10 11 Z" fill={onAccent} />}
    </Svg>
  );
}
