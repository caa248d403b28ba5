import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

interface MapSheetProps extends BottomSheetProps {
  ref?: Ref<BottomSheet>;
  /** Heights in points, ascending. */
  snapPoints: number[];
}

/** The draggable sheet over a full-screen map. */
export function MapSheet(sheetProps: MapSheetProps): ReactElement {
  return (
    <BottomSheet
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.background,
    borderColor: colors.divider,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
  },
  handle: { padding: spacing.sm },
  handleIndicator: { width: 40, backgroundColor: colors.outline },
});
