import { differenceInDays, differenceInHours, differenceInMinutes, formatISO } from 'date-fns';
import { t } from '../../../i18n';
import type { ForecastDay, UnitSystem, WeatherSnapshot } from '../../../shared/api/types';
import type { IconName } from '../../../shared/components/Icon';
import { joinFacts } from '../../../shared/format/joinFacts';
import { isWeatherOutdated } from '../../../store/stops/weather';
import type { PlaceBadge } from './placeBadges';

/** Sustained wind at which a high-sided vehicle is hard to keep in its lane. */
const STRONG_WIND_MPH = 25;
const FREEZING_POINT_F = 32;

/** The first match wins, so the most hazardous conditions come first. */
const CONDITIONS = [
  { pattern: /thunder|t-storm|tornado|hurricane|tropical/i, key: 'storms', icon: 'weather-lightning-rainy' },
  { pattern: /freezing (rain|drizzle)|sleet|\bice\b|wintry/i, key: 'ice', icon: 'weather-snowy-rainy' },
  { pattern: /snow|blizzard|flurries/i, key: 'snow', icon: 'weather-snowy' },
  { pattern: /rain|shower|drizzle/i, key: 'rain', icon: 'weather-pouring' },
  { pattern: /fog/i, key: 'fog', icon: 'weather-fog' },
  { pattern: /dust|sand/i, key: 'dust', icon: 'weather-dust' },
  { pattern: /haze|smoke/i, key: 'haze', icon: 'weather-hazy' },
  { pattern: /partly/i, key: 'partlyCloudy', icon: 'weather-partly-cloudy' },
  { pattern: /cloud|overcast/i, key: 'cloudy', icon: 'weather-cloudy' },
  { pattern: /sunny/i, key: 'sunny', icon: 'white-balance-sunny' },
  { pattern: /clear/i, key: 'clear', icon: 'weather-night' },
] as const;

/** Shortens forecast text such as "Slight Chance Rain Showers" to a word and an icon. */
export function summarizeCondition(condition: string): { label: string; icon: IconName } {
  const match = CONDITIONS.find(({ pattern }) => pattern.test(condition));
  return match
    ? { label: t(`places.weather.conditions.${match.key}`), icon: match.icon }
    : { label: condition, icon: 'thermometer' };
}

export function formatTemperature(tempF: number | null, units: UnitSystem): string | null {
  if (tempF === null) {
    return null;
  }
  const degrees = units === 'metric' ? ((tempF - FREEZING_POINT_F) * 5) / 9 : tempF;
  return t('places.weather.degrees', { value: Math.round(degrees) });
}

export function formatWeatherAge({ fetchedAt }: WeatherSnapshot, nowMs: number): string {
  const counts = [
    { unit: 'days', count: differenceInDays(nowMs, fetchedAt) },
    { unit: 'hours', count: differenceInHours(nowMs, fetchedAt) },
    { unit: 'minutes', count: differenceInMinutes(nowMs, fetchedAt) },
  ] as const;
  const age = counts.find(({ count }) => count > 0);
  return age ? t(`places.weather.age.${age.unit}`, { count: age.count }) : t('places.weather.age.now');
}

export function isStrongWind(windMph: number | null | undefined): boolean {
  return (windMph ?? 0) >= STRONG_WIND_MPH;
}

export function isFreezing(tempF: number | null | undefined): boolean {
  return (tempF ?? Infinity) <= FREEZING_POINT_F;
}

/** A fresh snapshot keeps all its days, since the place's date can be behind the phone's. */
export function listUpcomingDays(snapshot: WeatherSnapshot, nowMs: number): ForecastDay[] {
  const today = formatISO(nowMs, { representation: 'date' });
  return snapshot.forecast.filter(({ date }) => date >= today || !isWeatherOutdated(snapshot, nowMs));
}

function findHazard(snapshot: WeatherSnapshot, nowMs: number): PlaceBadge | null {
  const today = listUpcomingDays(snapshot, nowMs).at(0);
  if (snapshot.alerts.length > 0) {
    return { label: snapshot.alerts[0], icon: 'alert', color: 'warning' };
  }
  if (isStrongWind(snapshot.windMph) || isStrongWind(today?.windMph)) {
    return { label: t('places.weather.highWind'), icon: 'weather-windy', color: 'warning' };
  }
  if (isFreezing(snapshot.tempF) || isFreezing(today?.lowF)) {
    return { label: t('places.weather.frost'), icon: 'snowflake', color: 'warning' };
  }
  return null;
}

/** "64° · Sunny", "61° · High wind" or an alert's name. An outdated snapshot shows its age instead of the sky. */
export function buildWeatherBadge(
  snapshot: WeatherSnapshot,
  units: UnitSystem,
  nowMs: number,
  isOffline: boolean,
): PlaceBadge {
  const hazard = findHazard(snapshot, nowMs);
  const summary = hazard ?? summarizeCondition(snapshot.condition);
  const hasAge = isOffline || isWeatherOutdated(snapshot, nowMs);
  const temperature = snapshot.alerts.length === 0 && formatTemperature(snapshot.tempF, units);
  const facts = hasAge
    ? [hazard?.label ?? (temperature || summary.label), formatWeatherAge(snapshot, nowMs)]
    : [temperature, summary.label];
  return { ...summary, label: joinFacts(facts) };
}
