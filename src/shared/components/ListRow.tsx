import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { sizes, spacing, type ColorToken } from '../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'> {
  label: string;
  labelColor?: ColorToken;
  description?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  labelColor = 'text',
  description,
  icon,
  iconColor = 'textSecondary',
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textSecondary" />,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <View style={styles.firstLine}>
          <AppText color={labelColor} style={styles.wrapping}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="textSecondary" style={styles.wrapping}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="label" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  if (onPress) {
    return (
      <AppPressable onPress={onPress} style={styles.row} {...accessibilityProps}>
        {content}
      </AppPressable>
    );
  }
  return (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
  },
  text: { flex: 1 },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  wrapping: { maxWidth: '100%' },
});
