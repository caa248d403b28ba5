import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/api/connection';
import { useCurrentTime } from '../../../shared/hooks/useCurrentTime';
import { useUnits } from '../../../store/rig/rigStore';
import { useWeather } from '../../../store/stops/weather';
import type { PlaceBadge } from '../utils/placeBadges';
import { buildWeatherBadge } from '../utils/weatherSummary';

/** Null while the first snapshot loads. */
export function useWeatherBadge(placeId: string): PlaceBadge | null {
  const { t } = useTranslation();
  const units = useUnits();
  const nowMs = useCurrentTime();
  const isOffline = useIsOffline();
  const { data: snapshot, isError } = useWeather(placeId);
  if (snapshot !== undefined) {
    return buildWeatherBadge(snapshot, units, nowMs, isOffline);
  }
  return isError ? { label: t('places.weather.unavailable'), icon: 'cloud-off-outline', color: 'textSecondary' } : null;
}
