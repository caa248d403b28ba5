import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { Route, Waypoint } from '../../../shared/api/types';
import { AppPressable } from '../../../shared/components/AppPressable';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatRouteMile } from '../../../shared/format/travel';
import { MapPin } from '../../../shared/map/MapPin';
import { WaypointPin } from '../../../shared/map/WaypointPin';
import { sizes } from '../../../shared/theme';
import { canMoveWaypoint, countReachedWaypoints, isEndpoint } from '../../../shared/trip/waypoints';
import { useUnits } from '../../../store/rig/rigStore';
import type { TripEditing } from '../hooks/useTripEditing';
import { TIMELINE_MARKER_SIZE, TimelineRow } from './TimelineRow';

const MOVE_ACTIONS = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

interface WaypointRowProps {
  waypoints: Waypoint[];
  index: number;
  route: Route | undefined;
  editing: TripEditing;
}

export function WaypointRow({ waypoints, index, route, editing }: WaypointRowProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const startDrag = useReorderableDrag();
  const waypoint = waypoints[index];
  const { id, kind, name } = waypoint;
  const isReached = kind !== 'origin' && index < countReachedWaypoints(waypoints);
  const arrivingLeg = route?.legs[index - 1];
  const moveActions = MOVE_ACTIONS.filter(({ offset }) => canMoveWaypoint(waypoints, index, index + offset));

  return (
    <TimelineRow
      title={name}
      titleColor={isReached ? 'textSecondary' : 'text'}
      detail={joinFacts([
        t(`trips.waypoints.kinds.${kind}`),
        arrivingLeg && formatRouteMile(arrivingLeg.endRouteMile, units),
        isReached && t('trips.waypoints.reached'),
      ])}
      marker={
        isReached ? (
          <MapPin color="success" icon="check" size={TIMELINE_MARKER_SIZE} />
        ) : (
          <WaypointPin kind={kind} size={TIMELINE_MARKER_SIZE} />
        )
      }
      hasLineAbove={kind !== 'origin'}
      hasLineBelow={kind !== 'destination'}
      disabled={isReached}
      accessibilityHint={t('trips.waypoints.changeHint')}
      accessibilityActions={moveActions.map((action) => ({
        name: action.name,
        label: t(`trips.waypoints.${action.name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) => {
        const action = moveActions.find((candidate) => candidate.name === nativeEvent.actionName);
        if (action) {
          editing.reorderWaypoint(index, index + action.offset);
        }
      }}
      onPress={() => editing.openSearch({ action: 'replace', waypointId: id })}
    >
      {!isReached && !isEndpoint(waypoint) && (
        <IconButton
          icon="close"
          color="textSecondary"
          accessibilityLabel={t('trips.waypoints.remove', { name })}
          onPress={() => editing.removeWaypoint(waypoint)}
        />
      )}
      {moveActions.length > 0 && (
        <AppPressable aria-hidden tabIndex={-1} onPressIn={startDrag} style={styles.dragHandle}>
          <Icon name="drag-horizontal-variant" color="textSecondary" />
        </AppPressable>
      )}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  dragHandle: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
});
