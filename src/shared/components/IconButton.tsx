import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, usePalette, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` on a map, `surface` on a plain screen. */
  fill?: 'overlay' | 'surface';
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  fill,
  color = 'text',
  size = sizes.target,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size },
        fill && { backgroundColor: palette[fill], borderColor: palette.divider, borderWidth: 1 },
      ]}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? 'outline' : color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
