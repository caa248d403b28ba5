import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StopCategory } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';
import { spacing } from '../../../shared/theme';
import { joinFacts } from '../../places/utils/joinFacts';
import type { PlannedTrip } from '../hooks/useRouteStops';
import type { PlanInterval } from '../planning/planStops';
import { buildHourScale } from '../utils/routeScale';
import { SectionHeader } from './ListDividers';
import { StopRowLayout } from './StopRowLayout';

interface PlanIntervalViewProps extends PlannedTrip {
  interval: PlanInterval;
  dayNumber: number;
  category: StopCategory;
  deselectedKeys: readonly string[];
  skippedKeys: readonly string[];
  onToggle: (key: string) => void;
  onSkip: (key: string) => void;
}

/** One day or one tank of a plan, and the stop at which it ends. */
export function PlanIntervalView({
  route,
  rig,
  interval,
  dayNumber,
  category,
  deselectedKeys,
  skippedKeys,
  onToggle,
  onSkip,
}: PlanIntervalViewProps): ReactElement {
  const { t } = useTranslation();
  const { startMile, endMile, suggestion, waypoint } = interval;
  const { getPosition } = buildHourScale(route);
  const distance = formatDistance(endMile - startMile, rig.units);
  const duration = formatDuration((getPosition(endMile) - getPosition(startMile)) * MINUTES_PER_HOUR);
  const isChecked = suggestion !== undefined && !deselectedKeys.includes(suggestion.key);
  return (
    <View>
      {category === 'fuel' ? (
        <SectionHeader title={t('stops.planner.drive', { distance })} detail={duration} />
      ) : (
        <SectionHeader title={t('stops.planner.day', { dayNumber })} detail={joinFacts([distance, duration])} />
      )}
      {interval.isOverlong && (
        <View style={styles.warning}>
          <Banner
            tone="warning"
            title={t(`stops.planner.noStop.${category}`)}
            message={t(`stops.planner.noStopMessage.${category}`)}
          />
        </View>
      )}
      {suggestion && (
        <StopRowLayout
          role="checkbox"
          aria-checked={isChecked}
          stop={suggestion}
          category={category}
          rig={rig}
          detour={interval.detour}
          tile={
            <Icon
              name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={36}
              color={isChecked ? 'accent' : 'textSecondary'}
            />
          }
          action={
            skippedKeys.includes(suggestion.key) ? (
              <AppText variant="label" color="textSecondary" style={styles.noAlternative}>
                {t('stops.planner.noAlternative')}
              </AppText>
            ) : (
              <Button
                variant="outlined"
                label={t('stops.planner.skip')}
                accessibilityLabel={t('stops.planner.skipLabel', { name: suggestion.place.name })}
                onPress={() => onSkip(suggestion.key)}
              />
            )
          }
          onPress={() => onToggle(suggestion.key)}
        />
      )}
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

const styles = StyleSheet.create({
  warning: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  noAlternative: { paddingVertical: 14 },
});
