import { createContext, useContext, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapSheet } from '../../../shared/map/MapSheet';
import { colors, radii, spacing } from '../../../shared/theme';
import { DRAG_ACTIVATION_RANGE } from './RouteRail';

/** The sheet remounts its handle when `handleComponent` changes, so the header reaches it through context. */
const HeaderContext = createContext<ReactNode>(null);

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      {useContext(HeaderContext)}
    </View>
  );
}

/** A sheet that is dragged by its header, so that its list scrolls at every height. */
export function StopsSheet({
  header,
  ...sheetProps
}: ComponentProps<typeof MapSheet> & { header: ReactNode }): ReactElement {
  return (
    <HeaderContext value={header}>
      <MapSheet
        enableContentPanningGesture={false}
        activeOffsetY={DRAG_ACTIVATION_RANGE}
        handleComponent={SheetHandle}
        {...sheetProps}
      />
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  handle: { paddingHorizontal: spacing.md },
  indicator: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: spacing.sm,
    backgroundColor: colors.outline,
    borderRadius: radii.round,
  },
});
