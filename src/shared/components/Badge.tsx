import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, spacing, usePalette, type ColorToken } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorToken;
}

export function Badge({ label, icon, color = 'text' }: BadgeProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color, palette) }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="labelStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
