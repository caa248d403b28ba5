import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { usePalette, type ColorToken } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}

export function loadIconFont(): Promise<void> {
  return MaterialCommunityIcons.loadFont();
}
