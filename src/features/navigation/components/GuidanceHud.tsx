import { addMinutes } from 'date-fns/addMinutes';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../shared/components/AppPressable';
import { Button } from '../../../shared/components/Button';
import { Divider } from '../../../shared/components/Divider';
import { Icon } from '../../../shared/components/Icon';
import { StatCells } from '../../../shared/components/StatCells';
import { AppText } from '../../../shared/components/AppText';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { useIsLargeText } from '../../../shared/hooks/useFontScale';
import { sizes, spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';
import { useTrip } from '../../../store/trips/tripStore';
import { listStopActions } from '../guidance/guidanceActions';
import type { NavigatingState } from '../machine/types';
import { describeStopPosition, estimateTravelToStop } from '../utils/describeGuidance';
import { StopOptionsSheet } from './StopOptionsSheet';

interface GuidanceHudProps {
  tripId: string;
  state: NavigatingState;
  onEnd: () => void;
}

/** The arrival time, time left and distance to the next stop. */
export function GuidanceHud({ tripId, state, onEnd }: GuidanceHudProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useCurrentTime();
  const waypoints = useTrip(tripId)?.waypoints ?? [];
  const [areOptionsVisible, setAreOptionsVisible] = useState(false);
  const stop = state.plan.stops[state.legIndex];
  const { distanceMi, durationMin } = estimateTravelToStop(state);
  const actions = listStopActions(state);
  const isLargeText = useIsLargeText();
  const arrivalCell = {
    label: t('navigation.hud.arrival'),
    value: format(addMinutes(nowMs, durationMin), t('navigation.hud.timeFormat')),
  };
  const timeCell = { label: t('navigation.hud.timeLeft'), value: formatDuration(Math.max(1, durationMin)) };
  const distanceCell = { label: t('navigation.hud.distance'), value: formatDistance(distanceMi, units) };
  return (
    <>
      <StatCells cells={isLargeText ? [arrivalCell, distanceCell] : [arrivalCell, timeCell, distanceCell]} />
      <Divider />
      <View style={styles.row}>
        <AppPressable
          accessibilityHint={t('navigation.stop.options')}
          disabled={actions.length === 0}
          onPress={() => setAreOptionsVisible(true)}
          style={[styles.row, styles.fill]}
        >
          <View style={styles.fill}>
            <AppText variant="label" color="textSecondary">
              {describeStopPosition(stop, waypoints)}
            </AppText>
            <AppText variant="name" numberOfLines={1}>
              {stop.name}
            </AppText>
          </View>
          {actions.length > 0 && <Icon name="dots-horizontal-circle-outline" size={28} color="textSecondary" />}
        </AppPressable>
        <Button variant="destructive" label={t('navigation.end.action')} onPress={onEnd} style={styles.endButton} />
      </View>
      <StopOptionsSheet
        isVisible={areOptionsVisible && actions.length > 0}
        stopName={stop.name}
        actions={actions}
        onClose={() => setAreOptionsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  endButton: { minWidth: 88 },
});
