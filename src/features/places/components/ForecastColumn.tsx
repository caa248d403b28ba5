import { format, isSameDay, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ForecastDay, UnitSystem } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { convertMiles } from '../../../shared/format/travel';
import { formatTemperature, isFreezing, isStrongWind, summarizeCondition } from '../utils/weatherSummary';

interface ForecastColumnProps {
  day: ForecastDay;
  units: UnitSystem;
  nowMs: number;
}

export function ForecastColumn({ day, units, nowMs }: ForecastColumnProps): ReactElement {
  const { t } = useTranslation();
  const date = parseISO(day.date);
  const dayName = isSameDay(date, nowMs) ? t('places.weather.today') : format(date, 'EEE');
  const high = formatTemperature(day.highF, units);
  const low = formatTemperature(day.lowF, units);
  const wind =
    day.windMph === null
      ? null
      : t(`places.weather.wind.${units}`, { value: Math.round(convertMiles(day.windMph, units)) });
  const spokenFacts = [
    dayName,
    day.condition,
    high && t('places.weather.high', { temperature: high }),
    low && t('places.weather.low', { temperature: low }),
    wind,
  ];
  return (
    <View accessible aria-label={spokenFacts.filter(Boolean).join(', ')} style={styles.column}>
      <AppText variant="label" color="textSecondary">
        {dayName}
      </AppText>
      <Icon name={summarizeCondition(day.condition).icon} size={28} />
      <View style={styles.temperatures}>
        {high && <AppText variant="name">{high}</AppText>}
        {low && <AppText color={isFreezing(day.lowF) ? 'warning' : 'textSecondary'}>{low}</AppText>}
        {isFreezing(day.lowF) && <Icon name="snowflake" size={14} color="warning" />}
      </View>
      {wind && (
        <AppText variant="label" align="center" color={isStrongWind(day.windMph) ? 'warning' : 'textSecondary'}>
          {wind}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center', gap: 1 },
  temperatures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
});
