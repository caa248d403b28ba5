import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rig, Stop, StopCategory, Trip } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { StatCells } from '../../../shared/components/StatCells';
import { formatNumber } from '../../../shared/format/number';
import { convertMiles, formatDistance } from '../../../shared/format/travel';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { useStoredRoute } from '../../../store/routes/routeStore';
import { useDetour, useDetourGeometry } from '../../../store/stops/detours';
import { useStopList } from '../../../store/stops/stopLists';
import { formatDetour, formatExit, isLongDetour, isMeasured } from '../utils/detourSummary';
import type { PlaceBadge } from '../utils/placeBadges';
import { describePlaceFit } from '../utils/placeFit';
import { findStopWaypoint, locateWaypoints } from '../utils/routeWaypoints';
import { PlaceDetailLayout } from './PlaceDetailLayout';
import { RouteStopActions } from './RouteStopActions';

interface RouteStopDetailProps {
  trip: Trip;
  rig: Rig;
  stop: Stop;
  category: StopCategory;
}

export function RouteStopDetail({ trip, rig, stop, category }: RouteStopDetailProps): ReactElement {
  const { t } = useTranslation();
  const { place } = stop;
  const { units } = rig;
  const { data: route } = useStoredRoute(trip.routeId);
  const { data: list } = useStopList(trip.routeId, category);
  const waypoint = route && findStopWaypoint(stop, category, list?.stops ?? [], locateWaypoints(trip.waypoints, route));
  // Adding the stop makes its detour zero, so the detour stays that of the route which `stop` describes.
  const [detourRouteId] = useState(stop.fits && !waypoint ? trip.routeId : null);
  const sourceRouteId = detourRouteId ?? trip.routeId;
  const { data: detour, isError: hasDetourFailed } = useDetour(detourRouteId, stop);
  const detourGeometry = useDetourGeometry(detourRouteId, stop);

  const fit = describePlaceFit(place, detour?.block ? detour : stop, rig);
  const offRoute = formatDistance(stop.offRouteMi, units, 1);
  const exitLabel = formatExit(detour?.exitNumber ?? waypoint?.exitNumber);
  const routeBadges: PlaceBadge[] = exitLabel === null ? [] : [{ label: exitLabel, icon: 'arrow-top-right' }];
  if (isMeasured(detour)) {
    routeBadges.push({
      label: t('places.detour.distanceAndDuration', formatDetour(detour, units)),
      icon: 'map-marker-path',
    });
  } else if (hasDetourFailed) {
    routeBadges.push({ label: t('places.detour.unavailable'), icon: 'map-marker-path', color: 'textSecondary' });
  }

  return (
    <PlaceDetailLayout
      place={place}
      category={category}
      rig={rig}
      fit={fit}
      approach={{ stop, route, detourGeometry }}
      routeBadges={routeBadges}
      footer={
        sourceRouteId !== null && (
          <RouteStopActions
            source={{ tripId: trip.id, routeId: sourceRouteId, category }}
            stop={stop}
            waypoint={waypoint}
            isBlocked={fit.status === 'blocked'}
          />
        )
      }
    >
      {isRouteStale(trip, rig) && (
        <Banner tone="warning" title={t('places.trip.staleTitle')} message={t('places.trip.staleMessage')} />
      )}
      <StatCells
        cells={[
          { label: t(`places.detail.routeMile.${units}`), value: formatNumber(convertMiles(stop.routeMile, units)) },
          { label: t('places.detail.offRoute'), value: offRoute },
          category === 'fuel'
            ? { label: t('places.detail.side'), value: t(`places.sides.${stop.side}`) }
            : { label: t('places.detail.hookups'), value: t(`places.hookupValues.${place.hookups}`) },
        ]}
      />
      {isMeasured(detour) && isLongDetour(detour, stop, category) && (
        <Banner
          tone="warning"
          title={t('places.detour.longTitle')}
          message={t('places.detour.longMessage', { offRoute, ...formatDetour(detour, units) })}
        />
      )}
    </PlaceDetailLayout>
  );
}
