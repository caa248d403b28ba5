import { t } from '../../i18n';
import type { Trip, Waypoint } from '../api/types';
import { findEndpoints } from './waypoints';

const STATE_SUFFIX = /, [A-Z]{2}$/;

/** "Kingman" for "Kingman, AZ". */
export function getShortName({ name }: { name: string }): string {
  return name.replace(STATE_SUFFIX, '');
}

/** "Kingman to Holbrook", or null while the trip has neither endpoint. */
export function describeEndpoints(waypoints: Waypoint[]): string | null {
  const { origin, destination } = findEndpoints(waypoints);
  if (origin === undefined) {
    return destination === undefined ? null : t('trips.title.to', { destination: getShortName(destination) });
  }
  if (destination === undefined) {
    return t('trips.title.from', { origin: getShortName(origin) });
  }
  if (origin.lat === destination.lat && origin.lon === destination.lon) {
    return t('trips.title.roundTrip', { origin: getShortName(origin) });
  }
  return getShortName(origin) === getShortName(destination)
    ? t('trips.title.fromTo', { origin: origin.name, destination: destination.name })
    : t('trips.title.fromTo', { origin: getShortName(origin), destination: getShortName(destination) });
}

/** The title that the driver typed, or one made from the endpoints. */
export function getTripTitle({ title, waypoints }: Pick<Trip, 'title' | 'waypoints'>): string {
  return title.trim() || (describeEndpoints(waypoints) ?? t('trips.title.untitled'));
}
