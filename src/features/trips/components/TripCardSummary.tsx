import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip, TripStatus } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { spacing, type ColorToken } from '../../../shared/theme';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { useRig, useUnits } from '../../../store/rig/rigStore';
import { formatEditDate, formatTripSubtitle } from '../utils/tripText';
import { RouteOutline } from './RouteOutline';

const STATUS_BADGES: Record<TripStatus, { icon: IconName; color: ColorToken }> = {
  draft: { icon: 'pencil-outline', color: 'text' },
  planned: { icon: 'check', color: 'accent' },
  active: { icon: 'navigation-variant', color: 'accent' },
  completed: { icon: 'flag-checkered', color: 'success' },
};

export function TripCardSummary({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const rig = useRig();
  const units = useUnits();
  const isCompleted = trip.status === 'completed';
  return (
    <View style={styles.summary}>
      <RouteOutline outline={trip.routeOutline} color={isCompleted ? 'textMuted' : 'accent'} />
      <View style={styles.fill}>
        <AppText variant="name" numberOfLines={2}>
          {getTripTitle(trip)}
        </AppText>
        <AppText color="textSecondary">{formatTripSubtitle(trip, units)}</AppText>
        <View style={styles.statusRow}>
          <Badge label={t(`trips.statuses.${trip.status}`)} {...STATUS_BADGES[trip.status]} />
          <AppText variant="label" color="textMuted">
            {formatEditDate(trip.updatedAt)}
          </AppText>
        </View>
        {!isCompleted && isRouteStale(trip, rig) && (
          <View style={styles.notice}>
            <Icon name="alert" size={16} color="warning" />
            <AppText variant="labelStrong" color="warning" style={styles.fill}>
              {t('trips.list.stale')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md, padding: spacing.md - 1 },
  fill: { flex: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.sm },
});
