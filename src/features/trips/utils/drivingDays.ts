import { t } from '../../../i18n';
import type { DailyDrivingMaximum, Route, Trip } from '../../../shared/api/types';
import type { StatCell } from '../../../shared/components/StatCells';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';
import { splitTripIntoDays, type TripDay } from '../../../shared/trip/tripDays';

/** Applies until the driver sets a maximum for the trip. */
const LONG_DAY_THRESHOLD: DailyDrivingMaximum = { unit: 'hours', value: 8 };

function getRatioToMaximum(day: TripDay, maximum: DailyDrivingMaximum | null): number {
  const { unit, value } = maximum ?? LONG_DAY_THRESHOLD;
  return (unit === 'hours' ? day.durationMin / MINUTES_PER_HOUR : day.distanceMi) / value;
}

export function isLongDay(day: TripDay, maximum: DailyDrivingMaximum | null): boolean {
  return getRatioToMaximum(day, maximum) > 1;
}

/** The days that the overnight stops make, or an estimate where a day holds the driving of several. */
export function buildDayCountCell({ waypoints, dailyDrivingMaximum }: Trip, route: Route | undefined): StatCell {
  const plannedCount = 1 + waypoints.filter(({ kind }) => kind === 'overnight').length;
  const missingCount = (route ? splitTripIntoDays(waypoints, route) : []).reduce(
    (sum, day) => sum + Math.max(0, Math.round(getRatioToMaximum(day, dailyDrivingMaximum)) - 1),
    0,
  );
  const dayCount = plannedCount + missingCount;
  return {
    label: t('trips.editor.days', { count: dayCount }),
    value: missingCount === 0 ? String(dayCount) : t('trips.editor.estimatedDayCount', { dayCount }),
  };
}
