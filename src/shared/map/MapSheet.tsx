import BottomSheet, {
  BottomSheetHandle,
  type BottomSheetHandleProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';

/** An accessible container would hide its children from VoiceOver. */
const CONTAINER_ACCESSIBILITY_PROPS = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/** The sheet remounts its handle when `handleComponent` changes, so the header reaches it through context. */
const HeaderContext = createContext<ReactNode>(null);

function SheetHandle(handleProps: BottomSheetHandleProps): ReactElement {
  return (
    <BottomSheetHandle {...handleProps} {...CONTAINER_ACCESSIBILITY_PROPS} accessibilityHint={null}>
      {useContext(HeaderContext)}
    </BottomSheetHandle>
  );
}

interface MapSheetProps extends BottomSheetProps {
  /** Heights in points, ascending. */
  snapPoints: number[];
  /** Rendered in the handle. */
  header?: ReactNode;
  /** Receives an index of `snapPoints`, never the -1 of a closed sheet. */
  onChange: (snapIndex: number) => void;
}

/** The sheet over a full-screen map. Only its handle drags it, so that its content scrolls at every height. */
export function MapSheet({ header, onChange, ...sheetProps }: MapSheetProps): ReactElement {
  return (
    <HeaderContext value={header}>
      <BottomSheet
        {...CONTAINER_ACCESSIBILITY_PROPS}
        animateOnMount={false}
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        backgroundStyle={styles.background}
        handleComponent={SheetHandle}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        onChange={(snapIndex) => snapIndex >= 0 && onChange(snapIndex)}
        {...sheetProps}
      />
    </HeaderContext>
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
