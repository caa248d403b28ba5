import { t } from '../../i18n';
import type { Trip, Waypoint } from '../api/types';
import { findEndpoints } from './waypoints';

const STATE_SUFFIX = /, [A-Z]{2}$/;

/** "Kingman to Holbrook", or null while the trip has neither endpoint. */
export function describeEndpoints(waypoints: Waypoint[]): string | null {
  const endpoints = findEndpoints(waypoints);
  const origin = endpoints.origin?.name.replace(STATE_SUFFIX, '');
  const destination = endpoints.destination?.name.replace(STATE_SUFFIX, '');
  if (origin === undefined) {
    return destination === undefined ? null : t('trips.title.to', { destination });
  }
  if (destination === undefined) {
    return t('trips.title.from', { origin });
  }
  return endpoints.origin?.name === endpoints.destination?.name
    ? t('trips.title.roundTrip', { origin })
    : t('trips.title.fromTo', { origin, destination });
}

/** The title that the driver typed, or one made from the endpoints. */
export function getTripTitle({ title, waypoints }: Pick<Trip, 'title' | 'waypoints'>): string {
  return title.trim() || (describeEndpoints(waypoints) ?? t('trips.title.untitled'));
}
