import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeError } from '../../../shared/api/ApiError';
import { useIsOffline } from '../../../shared/api/connection';
import type { Rig } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance, formatInlineRouteMile } from '../../../shared/format/travel';
import { colors, spacing } from '../../../shared/theme';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { planTrip } from '../../../store/trips/tripPlanning';
import type { PlannedTrip } from '../hooks/useRouteStops';
import type { StopTab } from '../hooks/useStopTab';

export function NoticeFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.frame}>{children}</View>;
}

export function StaleRouteNotice({ trip, rig }: PlannedTrip): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate: planAgain, isPending, error } = useMutation({ mutationFn: () => planTrip(trip.id) });
  if (!isRouteStale(trip, rig)) {
    return null;
  }
  return (
    <NoticeFrame>
      <Banner
        tone={error ? 'error' : 'warning'}
        title={t('places.trip.staleTitle')}
        message={error ? describeError(error) : t('places.trip.staleMessage')}
      >
        <Button
          variant="outlined"
          label={t('places.trip.planAgain')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={() => planAgain()}
        />
      </Banner>
    </NoticeFrame>
  );
}

/** Says what the list is missing, and whether more is about to arrive. */
export function ListStatusNotice({ tab }: { tab: StopTab }): ReactElement | null {
  const { t } = useTranslation();
  const { category, list, error } = tab;
  if (error) {
    return (
      <NoticeFrame>
        <ErrorCard
          title={t(list ? 'stops.status.updateFailed' : 'stops.status.loadFailed')}
          error={error}
          onRetry={tab.retry}
        />
      </NoticeFrame>
    );
  }
  if (list === undefined || list.isComplete) {
    return null;
  }
  const isAccessMissing =
    list.incompleteReason === 'checking_access' || list.incompleteReason === 'access_check_unavailable';
  const subject = isAccessMissing ? 'access' : 'places';
  return (
    <NoticeFrame>
      {tab.isSettled ? (
        <Banner
          tone="warning"
          title={t(`stops.status.incomplete.${category}`)}
          message={t(`stops.status.missing.${subject}`)}
        />
      ) : (
        <View role="status" style={styles.progress}>
          <ActivityIndicator size="small" color={colors.accent} />
          <AppText variant="label" color="textSecondary" style={styles.progressLabel}>
            {t(`stops.status.pending.${subject}`)}
          </AppText>
        </View>
      )}
    </NoticeFrame>
  );
}

/** The gap ahead of the selected stop, or the last one. Pressing it selects the last station before it. */
export function FuelGapNotice({ tab, rig }: { tab: StopTab; rig: Rig }): ReactElement | null {
  const { t } = useTranslation();
  const { gaps, stops, selectedStop } = tab;
  const selectedMile = selectedStop && selectedStop !== stops[0] ? selectedStop.routeMile : 0;
  const gap = gaps.find(({ endMile }) => endMile > selectedMile) ?? gaps.at(-1);
  if (gap === undefined) {
    return null;
  }
  const lastStop = tab.allStops.find((stop) => stop === gap.lastStop);
  const range = formatDistance(rig.rangeMi, rig.units);
  return (
    <NoticeFrame>
      <Banner
        tone="warning"
        title={joinFacts([
          t('stops.gap.title', { distance: formatDistance(gap.distanceMi, rig.units) }),
          gaps.length > 1 && t('stops.gap.position', { number: gaps.indexOf(gap) + 1, total: gaps.length }),
        ])}
        message={
          lastStop
            ? t('stops.gap.fillUp', { position: formatInlineRouteMile(gap.startMile, rig.units), range })
            : t('stops.gap.startFull', { range })
        }
        onPress={lastStop && ((): void => tab.revealStop(lastStop))}
      />
    </NoticeFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressLabel: { flex: 1 },
});
