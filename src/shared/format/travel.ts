import { t } from '../../i18n';
import type { UnitSystem } from '../api/types';
import { formatNumber, type DecimalCount } from './number';
import { FEET_PER_MILE, KILOMETERS_PER_MILE, METERS_PER_MILE, MINUTES_PER_HOUR } from './units';

export function convertMiles(miles: number, units: UnitSystem): number {
  return units === 'metric' ? miles * KILOMETERS_PER_MILE : miles;
}

/** "294 mi", "6.2 mi". By default, distances under 10 have one decimal. */
export function formatDistance(miles: number, units: UnitSystem, decimalCount?: DecimalCount): string {
  const distance = convertMiles(miles, units);
  const value = formatNumber(distance, decimalCount ?? (distance < 9.95 ? 1 : 0));
  return t(`units.distance.${units}`, { value });
}

export interface ManeuverDistance {
  value: number;
  unit: 'ft' | 'mi' | 'm' | 'km';
}

/** Rounds a distance as road signs do, with feet or meters for a short one. */
export function roundManeuverDistance(miles: number, units: UnitSystem): ManeuverDistance {
  const roundToStep = (value: number, step: number): number => Math.max(step, Math.round(value / step) * step);
  const distance = convertMiles(miles, units);
  if (units === 'imperial' && distance < 0.19) {
    return { value: roundToStep(miles * FEET_PER_MILE, 50), unit: 'ft' };
  }
  if (units === 'metric' && distance < 0.95) {
    return { value: roundToStep(miles * METERS_PER_MILE, distance < 0.2 ? 10 : 50), unit: 'm' };
  }
  const value = distance < 9.95 ? Math.round(distance * 10) / 10 : Math.round(distance);
  return { value, unit: units === 'metric' ? 'km' : 'mi' };
}

/** A position on the route, to start a label: "Mile 152", "Km 245". */
export function formatRouteMile(routeMile: number, units: UnitSystem): string {
  return t(`units.routeMile.${units}`, { value: formatNumber(convertMiles(routeMile, units)) });
}

/** A position on the route, inside a sentence: "mile 152", "km 245". */
export function formatInlineRouteMile(routeMile: number, units: UnitSystem): string {
  return formatRouteMile(routeMile, units).toLowerCase();
}

/** "5 h 40 min", "2 h", "4 min". */
export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return t('units.minutes', { minutes });
  }
  return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursAndMinutes', { hours, minutes });
}
