import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rig, Trip, Waypoint } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { useStopList } from '../../../store/stops/stopLists';
import { describePlaceFit } from '../../places/utils/placeFit';

/** Names each waypoint that the rig does not fit, such as one chosen by search or before a rig change. */
export function BlockedWaypointList({ trip, rig }: { trip: Trip; rig: Rig }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listsByCategory = {
    overnight: useStopList(trip.routeId, 'overnight').data,
    fuel: useStopList(trip.routeId, 'fuel').data,
  };

  const renderBanner = ({ id, name, placeId, placeKind }: Waypoint): ReactElement | null => {
    const category = placeKind === 'fuel' ? 'fuel' : 'overnight';
    const stop = listsByCategory[category]?.stops.find(({ place }) => place.id === placeId);
    if (stop === undefined) {
      return null;
    }
    // The server's result for a stale route applies to the earlier rig.
    const fit = describePlaceFit(stop.place, isRouteStale(trip, rig) ? {} : stop, rig);
    return fit.status === 'blocked' ? (
      <Banner
        key={id}
        tone="error"
        title={t('trips.editor.stopDoesNotFit', { name })}
        message={fit.message}
        onPress={() => navigation.navigate('PlaceDetail', { source: 'route', tripId: trip.id, category, stop })}
      />
    ) : null;
  };

  return <>{trip.waypoints.map(renderBanner)}</>;
}
