import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Rig, Route, Trip } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Icon } from '../../../shared/components/Icon';
import { StatCells } from '../../../shared/components/StatCells';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { spacing } from '../../../shared/theme';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { hasBothEndpoints } from '../../../shared/trip/waypoints';
import { buildDayCountCell } from '../utils/drivingDays';
import { preventWrapping } from '../utils/preventWrapping';

interface TripSummaryProps {
  trip: Trip;
  rig: Rig;
  route: Route | undefined;
}

/** The totals and the rig that the route was checked for. A draft shows the rig that it will be checked for. */
export function TripSummary({ trip, rig, route }: TripSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { distanceMi, durationMin, plannedRig } = trip;
  const dimensions = preventWrapping(t('trips.editor.dimensions', formatRigDimensions(plannedRig ?? rig, rig.units)));

  if (distanceMi === null || durationMin === null) {
    return (
      <View>
        <AppText role="heading" variant="title">
          {t(hasBothEndpoints(trip.waypoints) ? 'trips.editor.readyTitle' : 'trips.editor.draftTitle')}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {t('trips.editor.willRouteFor', { dimensions })}
        </AppText>
      </View>
    );
  }
  const towing = t(plannedRig?.isTowing ? 'trips.editor.towing' : 'trips.editor.notTowing');
  return (
    <>
      <StatCells
        cells={[
          { label: t('trips.editor.distance'), value: formatDistance(distanceMi, rig.units) },
          { label: t('trips.editor.driving'), value: formatDuration(durationMin) },
          buildDayCountCell(trip, route),
        ]}
      />
      {isRouteStale(trip, rig) ? (
        <Banner
          tone="warning"
          title={t('trips.editor.staleTitle')}
          message={t('trips.editor.staleMessage', { dimensions, towing })}
        />
      ) : (
        <View style={styles.routedFor}>
          <Icon name="check-circle" size={18} color="success" />
          <AppText variant="label" style={styles.text}>
            {t('trips.editor.routedFor', { dimensions })}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  routedFor: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
