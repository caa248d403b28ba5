import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ScreenFooter } from '../../../shared/components/ScreenFooter';
import { radii, sizes, spacing, usePalette } from '../../../shared/theme';

/** A card that floats on the map. */
export function FloatingPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { overlay, divider } = usePalette();
  return <View style={[styles.floating, { backgroundColor: overlay, borderColor: divider }, style]} {...viewProps} />;
}

/** A rounded label beside a toolbar's buttons. */
export function ToolbarPanel(viewProps: ViewProps): ReactElement {
  return <FloatingPanel {...viewProps} style={styles.toolbar} />;
}

/** A panel on the bottom edge of the map. */
export function BottomPanel({ style, ...viewProps }: ViewProps): ReactElement {
  const { overlay, divider } = usePalette();
  return (
    <ScreenFooter style={[styles.bottom, { backgroundColor: overlay, borderColor: divider }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  floating: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  toolbar: {
    minHeight: sizes.target,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  bottom: {
    gap: 12,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
});
