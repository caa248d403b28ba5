import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';

interface ScreenFooterProps extends ViewProps {
  /** Separates the buttons from content that scrolls behind them. */
  hasDivider?: boolean;
}

/** Holds a screen's pinned buttons clear of the home indicator. */
export function ScreenFooter({ hasDivider = false, style, ...viewProps }: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        hasDivider && styles.divider,
        { paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.md) },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
  divider: { borderTopColor: colors.divider, borderTopWidth: 1 },
});
