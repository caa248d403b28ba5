import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { formatRouteMile } from '../../../shared/format/travel';
import { colors, radii, spacing } from '../../../shared/theme';
import { findNearestStop } from '../../places/utils/routeWaypoints';
import type { StopTab } from '../hooks/useStopTab';
import type { DayEnd } from '../utils/dayEnds';
import type { ListedStop } from '../utils/listedStops';
import { getRailMile, getRailOffset } from '../utils/railLayout';
import { MAX_HEADER_FONT_SCALE } from './CategoryTabs';
import { RailLabels } from './RailLabels';
import { RailTrack, TRACK_HEIGHT } from './RailTrack';

/** A horizontal drag beyond this range moves the rail, and a vertical one the sheet. */
export const DRAG_ACTIVATION_RANGE: [number, number] = [-6, 6];
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const POINTER_SIZE = 8;

interface RouteRailProps {
  tab: StopTab;
  dayEnds: readonly DayEnd[];
  units: UnitSystem;
}

/** The route as a line in miles. It is one adjustable control that snaps to the nearest stop. */
export function RouteRail({ tab, dayEnds, units }: RouteRailProps): ReactElement {
  const { t } = useTranslation();
  const { category, stops, gaps, selectedStop } = tab;
  const [width, setWidth] = useState(0);
  const [bubbleWidth, setBubbleWidth] = useState(0);
  const layout = { width, distanceMi: tab.listRoute.distanceMi };
  const selectedMile = selectedStop?.routeMile ?? 0;
  const mileLabel = formatRouteMile(selectedMile, units);
  const thumbOffset = getRailOffset(layout, selectedMile);
  const bubbleOffset = Math.max(0, Math.min(width - bubbleWidth, thumbOffset - bubbleWidth / 2));

  const moveToStop = (stop: ListedStop | undefined): void => {
    if (stop !== undefined && stop !== selectedStop) {
      tab.revealStop(stop);
    }
  };
  const moveToTouch = ({ x }: { x: number }): void => moveToStop(findNearestStop(stops, getRailMile(layout, x)));
  const moveByOneStop = ({ nativeEvent }: AccessibilityActionEvent): void =>
    moveToStop(
      stops[stops.findIndex((stop) => stop === selectedStop) + (nativeEvent.actionName === 'increment' ? 1 : -1)],
    );
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX(DRAG_ACTIVATION_RANGE).onUpdate(moveToTouch),
    Gesture.Tap().runOnJS(true).onStart(moveToTouch),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('stops.rail.label')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(layout.distanceMi)}
        aria-valuenow={Math.round(selectedMile)}
        aria-valuetext={selectedStop && `${mileLabel}, ${selectedStop.place.name}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={moveByOneStop}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.rail}
      >
        <View style={[styles.bubbleRow, !selectedStop && styles.hidden]}>
          <View style={[styles.pointer, { left: thumbOffset - POINTER_SIZE / 2 }]} />
          <View
            style={[styles.bubble, { left: bubbleOffset }]}
            onLayout={({ nativeEvent }) => setBubbleWidth(nativeEvent.layout.width)}
          >
            <AppText variant="labelStrong" color="onAccent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {mileLabel}
            </AppText>
          </View>
        </View>
        <View>
          <RailTrack {...layout} category={category} stops={stops} gaps={gaps} dayEnds={dayEnds} />
          {selectedStop && (
            <View style={[styles.thumb, { left: thumbOffset - TRACK_HEIGHT / 2, backgroundColor: colors[category] }]} />
          )}
        </View>
        <RailLabels {...layout} dayEnds={dayEnds} units={units} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  rail: { paddingTop: 10, paddingBottom: 6 },
  bubbleRow: { alignItems: 'flex-start', marginBottom: 5 },
  hidden: { opacity: 0 },
  bubble: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.text,
    borderRadius: radii.badge,
  },
  pointer: {
    position: 'absolute',
    bottom: -3,
    width: POINTER_SIZE,
    height: POINTER_SIZE,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
  thumb: {
    position: 'absolute',
    width: TRACK_HEIGHT,
    height: TRACK_HEIGHT,
    borderColor: colors.text,
    borderRadius: radii.round,
    borderWidth: 3,
  },
});
