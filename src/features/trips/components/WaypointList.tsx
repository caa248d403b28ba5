import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { MAX_WAYPOINT_COUNT } from '../../../shared/api/limits';
import type { Route, Waypoint } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { spacing } from '../../../shared/theme';
import { canAddStop, findEndpoints } from '../../../shared/trip/waypoints';
import type { TripEditing } from '../hooks/useTripEditing';
import { MissingEndpointRow } from './MissingEndpointRow';
import { TimelineRow } from './TimelineRow';
import { WaypointRow } from './WaypointRow';

interface WaypointListProps {
  ref: Ref<FlatList<Waypoint>>;
  waypoints: Waypoint[];
  route: Route | undefined;
  editing: TripEditing;
  /** Scrolls with the list, above and below it. */
  header: ReactNode;
  footer: ReactNode;
}

export function WaypointList({ ref, waypoints, route, editing, header, footer }: WaypointListProps): ReactElement {
  const { t } = useTranslation();
  // The inset leaves the screen's left edge to the back gesture.
  const panGesture = useMemo(() => Gesture.Pan().hitSlop({ left: -spacing.xxl }), []);
  const { origin, destination } = findEndpoints(waypoints);
  const isFull = !canAddStop(waypoints);

  return (
    <ReorderableList
      ref={ref}
      data={waypoints}
      keyExtractor={({ id }) => id}
      renderItem={({ index }) => <WaypointRow waypoints={waypoints} index={index} route={route} editing={editing} />}
      onReorder={({ from, to }) => editing.reorderWaypoint(from, to)}
      panGesture={panGesture}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          <View style={styles.header}>{header}</View>
          {!origin && <MissingEndpointRow kind="origin" editing={editing} />}
        </>
      }
      ListFooterComponent={
        <>
          {!destination && <MissingEndpointRow kind="destination" editing={editing} />}
          {waypoints.length > 0 && (
            <TimelineRow
              marker={<Icon name="plus" color={isFull ? 'outline' : 'accent'} />}
              title={t('trips.waypoints.addStop')}
              titleColor={isFull ? 'textMuted' : 'accent'}
              detail={isFull ? t('common.waypointLimit', { limit: MAX_WAYPOINT_COUNT }) : undefined}
              disabled={isFull}
              onPress={() => editing.openSearch({ action: 'addStop' })}
            />
          )}
          <View style={styles.footer}>{footer}</View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  footer: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
});
