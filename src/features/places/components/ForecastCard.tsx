import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError, OfflineError } from '../../../shared/api/ApiError';
import type { WeatherSnapshot } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Shimmer } from '../../../shared/components/Shimmer';
import { joinFacts } from '../../../shared/format/joinFacts';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { spacing } from '../../../shared/theme';
import { useUnits } from '../../../store/rig/rigStore';
import { isWeatherOutdated, useWeather } from '../../../store/stops/weather';
import { formatTemperature, formatWeatherAge, listUpcomingDays } from '../utils/weatherSummary';
import { ForecastColumn } from './ForecastColumn';

function Forecast({ snapshot, nowMs }: { snapshot: WeatherSnapshot; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const days = listUpcomingDays(snapshot, nowMs);
  if (days.length === 0) {
    return <AppText color="textSecondary">{t('places.weather.expired')}</AppText>;
  }
  return (
    <>
      {snapshot.alerts.map((alert) => (
        <Banner key={alert} tone="warning" title={alert} />
      ))}
      <View style={styles.columns}>
        {days.map((day) => (
          <ForecastColumn key={day.date} day={day} units={units} nowMs={nowMs} />
        ))}
      </View>
      {!isWeatherOutdated(snapshot, nowMs) && (
        <AppText variant="label" color="textSecondary" align="center">
          {t('places.weather.now', {
            conditions: joinFacts([formatTemperature(snapshot.tempF, units), snapshot.condition]),
          })}
        </AppText>
      )}
      {!snapshot.areAlertsKnown && (
        <AppText variant="label" color="warning" align="center">
          {t('places.weather.alertsUnknown')}
        </AppText>
      )}
    </>
  );
}

function ForecastFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  if (error instanceof OfflineError) {
    return <AppText color="textSecondary">{t('places.weather.offline')}</AppText>;
  }
  if (error instanceof ApiError && error.body.code === 'weather_not_covered') {
    return <AppText color="textSecondary">{t('places.weather.notCovered')}</AppText>;
  }
  return (
    <>
      <AppText color="textSecondary">{t('places.weather.failed')}</AppText>
      <Button variant="outlined" icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
    </>
  );
}

/** Loads and fails independently of the rest of the screen. */
export function ForecastCard({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentTime();
  const { data: snapshot, error, isPending, refetch } = useWeather(placeId);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t('places.weather.title')}
        </AppText>
        {snapshot && (
          <AppText variant="label" color={isWeatherOutdated(snapshot, nowMs) ? 'warning' : 'textSecondary'}>
            {t('places.weather.updated', { age: formatWeatherAge(snapshot, nowMs) })}
          </AppText>
        )}
      </View>
      {snapshot && <Forecast snapshot={snapshot} nowMs={nowMs} />}
      {!snapshot && error && <ForecastFailure error={error} onRetry={() => void refetch()} />}
      {isPending && (
        <View accessible role="progressbar" aria-label={t('places.weather.loading')} style={styles.columns}>
          {[0, 1, 2].map((dayIndex) => (
            <Shimmer key={dayIndex} width={84} height={118} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  columns: { flexDirection: 'row', justifyContent: 'space-around', gap: spacing.xs },
});
