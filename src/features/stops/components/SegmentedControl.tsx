import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { colors, radii, sizes, spacing } from '../../../shared/theme';

export function SegmentedControl({
  role,
  children,
}: {
  role: 'tablist' | 'radiogroup';
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} style={styles.control}>
      {children}
    </View>
  );
}

interface SegmentProps {
  role: 'tab' | 'radio';
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function Segment({ role, accessibilityLabel, isSelected, onPress, children }: SegmentProps): ReactElement {
  const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      {...state}
      onPress={onPress}
      style={[styles.segment, isSelected && styles.selected]}
    >
      {children}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', backgroundColor: colors.surface, borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    minWidth: '40%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1.5,
  },
  selected: { backgroundColor: colors.surfaceRaised, borderColor: colors.accent },
});
