import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from '../../../i18n';
import type { Trip, UnitSystem } from '../../../shared/api/types';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { describeEndpoints } from '../../../shared/trip/tripTitle';

/** "294 mi · 5 h 40 min". */
export function formatDrive(distanceMi: number, durationMin: number, units: UnitSystem): string {
  return joinFacts([formatDistance(distanceMi, units), formatDuration(durationMin)]);
}

export function formatTripSubtitle({ title, waypoints, distanceMi, durationMin }: Trip, units: UnitSystem): string {
  if (distanceMi !== null && durationMin !== null) {
    return formatDrive(distanceMi, durationMin, units);
  }
  // Without a typed title, the endpoints are already the title.
  return (title.trim() && describeEndpoints(waypoints)) || t('trips.list.notPlanned');
}

export function formatEditDate(updatedAt: string): string {
  if (isToday(updatedAt)) {
    return t('trips.list.editedToday');
  }
  if (isYesterday(updatedAt)) {
    return t('trips.list.editedYesterday');
  }
  return t('trips.list.editedOn', { date: format(updatedAt, isThisYear(updatedAt) ? 'MMM d' : 'MMM d, yyyy') });
}
