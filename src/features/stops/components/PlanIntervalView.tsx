import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DailyDrivingMaximum, StopCategory } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { ListRow } from '../../../shared/components/ListRow';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';
import { spacing } from '../../../shared/theme';
import type { PlannedTrip } from '../hooks/useRouteStops';
import type { PlanInterval } from '../planning/planStops';
import { formatDrivingAmount } from '../utils/dailyMaximum';
import { buildHourScale } from '../utils/routeScale';
import { SectionHeader } from './ListDividers';

interface PlanIntervalViewProps extends PlannedTrip {
  interval: PlanInterval;
  /** The unit of `interval.excessLength`. */
  excessUnit: DailyDrivingMaximum['unit'];
  dayNumber: number;
  category: StopCategory;
  /** The row of the suggested stop, if any. */
  children: ReactNode;
}

/** One day or one tank of a plan, and the stop at which it ends. */
export function PlanIntervalView({
  route,
  rig,
  interval,
  excessUnit,
  dayNumber,
  category,
  children,
}: PlanIntervalViewProps): ReactElement {
  const { t } = useTranslation();
  const { startMile, endMile, excessLength, waypoint } = interval;
  const { getPosition } = buildHourScale(route);
  const distance = formatDistance(endMile - startMile, rig.units);
  const duration = formatDuration((getPosition(endMile) - getPosition(startMile)) * MINUTES_PER_HOUR);
  const excess = formatDrivingAmount({ unit: excessUnit, value: excessLength }, rig.units);
  return (
    <View>
      {category === 'fuel' ? (
        <SectionHeader title={t('stops.planner.drive', { distance })} detail={duration} />
      ) : (
        <SectionHeader title={t('stops.planner.day', { dayNumber })} detail={joinFacts([distance, duration])} />
      )}
      {excessLength > 0 && (
        <View style={styles.warning}>
          <Banner
            tone="warning"
            title={t(`stops.planner.noStop.${category}`)}
            message={t(`stops.planner.noStopMessage.${category}`, { excess })}
          />
        </View>
      )}
      {children}
      {waypoint?.kind === 'destination' && (
        <ListRow
          icon="flag-checkered"
          iconColor="text"
          label={waypoint.name}
          description={t('stops.planner.destination')}
        />
      )}
      {waypoint && waypoint.kind !== 'destination' && (
        <ListRow icon="check" iconColor="success" label={waypoint.name} description={t('stops.planner.inTrip')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warning: { paddingHorizontal: spacing.md, paddingTop: spacing.sm } });
