import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MapSheet } from '../../../shared/map/MapSheet';
import { sizes } from '../../../shared/theme';

const HANDLE_HEIGHT = 28;
const COLLAPSED_HEIGHT = 84;
/** The share of the container that shows the map, below its toolbar, at the middle snap point. */
const MAP_HEIGHT_RATIOS = { draft: 0.42, planned: 0.26 };

export const MIDDLE_SNAP_INDEX = 1;

export function getSnapPoints(containerHeight: number, toolbarBottom: number, isDraft: boolean): number[] {
  const mapHeight = containerHeight * MAP_HEIGHT_RATIOS[isDraft ? 'draft' : 'planned'];
  const availableHeight = containerHeight - toolbarBottom;
  const middleHeight = Math.max(COLLAPSED_HEIGHT + sizes.target, availableHeight - mapHeight);
  // The expanded sheet leaves the map's credit visible.
  return [COLLAPSED_HEIGHT, middleHeight, Math.max(middleHeight + 1, availableHeight - HANDLE_HEIGHT)].map(Math.round);
}

interface TripSheetProps {
  containerHeight: number;
  snapPoints: number[];
  snapIndex: number;
  onSnap: (snapIndex: number) => void;
  children: ReactNode;
}

/** Sizes `children` to the visible part of the sheet, so that they scroll to their end at every snap point. */
export function TripSheet({ containerHeight, snapPoints, snapIndex, onSnap, children }: TripSheetProps): ReactElement {
  const sheetTop = useSharedValue(containerHeight - snapPoints[snapIndex]);
  const visibleAreaStyle = useAnimatedStyle(() => ({
    height: Math.max(0, containerHeight - sheetTop.get() - HANDLE_HEIGHT),
  }));
  return (
    <MapSheet
      index={snapIndex}
      snapPoints={snapPoints}
      animatedPosition={sheetTop}
      handleStyle={styles.handle}
      onChange={onSnap}
    >
      <Animated.View style={visibleAreaStyle}>{children}</Animated.View>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  handle: { height: HANDLE_HEIGHT, justifyContent: 'center', padding: 0 },
});
