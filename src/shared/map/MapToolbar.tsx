import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The row of controls that floats at the top of a map. */
export function MapToolbar({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return <View style={[styles.toolbar, { top: insets.top + spacing.sm }, style]} {...viewProps} />;
}

/** The distance from the top of the screen to the bottom of a one-row toolbar. */
export function useMapToolbarBottom(): number {
  return useSafeAreaInsets().top + spacing.sm + sizes.target;
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
