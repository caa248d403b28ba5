import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing, usePalette, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorToken;
  /** An active pill is filled and ticked. */
  isActive?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

/** A rounded action or filter chip that floats on a map. */
export function Pill({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'text',
  isActive = false,
  role = 'button',
  accessibilityLabel = label,
}: PillProps): ReactElement {
  const palette = usePalette();
  const contentColor = isActive ? 'onAccent' : color;
  const leadingIcon = isActive ? 'check' : icon;
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isActive}
      onPress={onPress}
      style={[
        styles.pill,
        isActive
          ? { backgroundColor: palette.accent, borderColor: palette.accent }
          : { backgroundColor: palette.overlay, borderColor: palette.divider },
      ]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={20} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
