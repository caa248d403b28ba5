import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '../../../shared/api/connection';
import type { StopCategory } from '../../../shared/api/types';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { useFontScale } from '../../../shared/hooks/useFontScale';
import { MapSheet } from '../../../shared/map/MapSheet';
import { useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import { sizes, spacing } from '../../../shared/theme';
import { ConnectionHint } from '../../places/components/ConnectionHint';
import type { PlannedTrip } from '../hooks/useRouteStops';
import { useStopTab, type StopTab } from '../hooks/useStopTab';
import { findDayEnds } from '../utils/dayEnds';
import { CategoryTabs } from './CategoryTabs';
import { DRAG_ACTIVATION_RANGE, RouteRail } from './RouteRail';
import { StopListView } from './StopListView';
import { FuelGapNotice, ListStatusNotice, NoticeFrame, StaleRouteNotice } from './StopNotices';
import { StopsMap } from './StopsMap';
import { StopsToolbar } from './StopsToolbar';

const COLLAPSED_SHEET_HEIGHT = 180;
const MIDDLE_SHEET_RATIO = 0.675;
const MIDDLE_SNAP_INDEX = 1;
const EXPANDED_SNAP_INDEX = 2;

// Sizes in points, divided by the font scale.
const MIN_TOOLBAR_WIDTH_FOR_FILTER_LABEL = 345;
const MIN_HEIGHT_FOR_PINNED_NOTICES = 740;
const MIN_HEIGHT_FOR_INITIAL_MAP = 600;

interface StopsViewProps {
  plannedTrip: PlannedTrip;
  initialCategory: StopCategory;
  initialMile: number;
}

export function StopsView({ plannedTrip, initialCategory, initialMile }: StopsViewProps): ReactElement {
  const { trip, route, rig } = plannedTrip;
  const isOffline = useIsOffline();
  const overnightTab = useStopTab(plannedTrip, 'overnight', initialMile);
  const fuelTab = useStopTab(plannedTrip, 'fuel', initialMile);
  const tabs = [overnightTab, fuelTab];
  const [chosenCategory, setChosenCategory] = useState<StopCategory | null>(null);
  const activeTab = (chosenCategory ?? initialCategory) === 'fuel' ? fuelTab : overnightTab;
  // Once the driver has switched tabs both lists stay mounted, so that each keeps its scroll position.
  const mountedTabs = chosenCategory === null ? [activeTab] : tabs;
  const { waypoints, allStops: overnightStops } = overnightTab;
  const dayEnds = useMemo(
    () => findDayEnds(route, waypoints, overnightStops, trip.dailyDrivingMaximum),
    [route, waypoints, overnightStops, trip.dailyDrivingMaximum],
  );

  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = useFontScale();
  const [toolbarSize, setToolbarSize] = useState({ width: Infinity, height: 0 });
  const toolbarBottom = useMapToolbarBottom() + Math.max(0, toolbarSize.height - sizes.target);
  const snapPoints = useMemo(
    () => [COLLAPSED_SHEET_HEIGHT, Math.round(height * MIDDLE_SHEET_RATIO), height - toolbarBottom - spacing.sm],
    [height, toolbarBottom],
  );
  const [snapIndex, setSnapIndex] = useState(
    height / fontScale < MIN_HEIGHT_FOR_INITIAL_MAP ? EXPANDED_SNAP_INDEX : MIDDLE_SNAP_INDEX,
  );
  const areNoticesPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_NOTICES;

  const renderNotices = (tab: StopTab): ReactElement => (
    <>
      <ListStatusNotice tab={tab} />
      <FuelGapNotice tab={tab} rig={rig} />
    </>
  );
  const renderListHeader = (tab: StopTab): ReactElement => (
    <>
      {isOffline && (
        <NoticeFrame>
          <ConnectionHint />
        </NoticeFrame>
      )}
      <StaleRouteNotice {...plannedTrip} />
      {!areNoticesPinned && renderNotices(tab)}
    </>
  );

  return (
    <View style={styles.container}>
      <StopsMap
        route={route}
        tab={activeTab}
        padding={{ top: toolbarBottom, bottom: snapPoints[Math.min(snapIndex, MIDDLE_SNAP_INDEX)] }}
        onPinPress={() => setSnapIndex(MIDDLE_SNAP_INDEX)}
      />
      <StopsToolbar
        plannedTrip={plannedTrip}
        tab={activeTab}
        isNarrow={toolbarSize.width / fontScale < MIN_TOOLBAR_WIDTH_FOR_FILTER_LABEL}
        onLayout={({ nativeEvent }) => setToolbarSize(nativeEvent.layout)}
      />
      <MapSheet
        activeOffsetY={DRAG_ACTIVATION_RANGE}
        snapPoints={snapPoints}
        index={snapIndex}
        onChange={setSnapIndex}
        header={
          <View style={styles.header}>
            <CategoryTabs tabs={tabs} activeCategory={activeTab.category} onChange={setChosenCategory} />
            <RouteRail tab={activeTab} dayEnds={dayEnds} units={rig.units} />
          </View>
        }
      >
        <OfflineStrip />
        <View style={styles.container}>
          {mountedTabs.map((tab) => (
            <View
              key={tab.category}
              aria-hidden={tab !== activeTab}
              style={[StyleSheet.absoluteFill, tab !== activeTab && styles.hidden]}
            >
              {areNoticesPinned && renderNotices(tab)}
              <StopListView
                {...plannedTrip}
                tab={tab}
                dayEnds={dayEnds}
                header={renderListHeader(tab)}
                bottomInset={snapPoints[EXPANDED_SNAP_INDEX] - snapPoints[snapIndex] + insets.bottom}
              />
            </View>
          ))}
        </View>
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  // The negative margin cancels the handle's padding.
  header: { padding: spacing.sm, paddingBottom: 0, marginBottom: -spacing.sm },
  hidden: { opacity: 0, pointerEvents: 'none', transform: [{ translateX: '-100%' }] },
});
