import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { Screen } from '../../../shared/components/Screen';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useRig } from '../../../store/rig/rigStore';
import { useStoredRoute } from '../../../store/routes/routeStore';
import { useTrip } from '../../../store/trips/tripStore';
import { MissingTrip } from '../../places/components/MissingTrip';
import { StopsView } from '../components/StopsView';

export function StopsScreen({ navigation, route: { params } }: ScreenProps<'Stops'>): ReactElement {
  const { tripId, category = 'overnight', routeMile = 0 } = params;
  const { t } = useTranslation();
  const trip = useTrip(tripId);
  const rig = useRig();
  const { data: route, error, isLoading, refetch } = useStoredRoute(trip?.routeId);

  if (trip === undefined || rig === null) {
    return <MissingTrip title={t('stops.title')} />;
  }
  if (route !== undefined) {
    return <StopsView plannedTrip={{ trip, route, rig }} initialCategory={category} initialMile={routeMile} />;
  }
  return (
    <Screen title={t('stops.title')} leading={<BackButton />}>
      {isLoading && <ShimmerRows />}
      {error && <ErrorCard title={t('stops.status.routeFailed')} error={error} onRetry={() => void refetch()} />}
      {trip.routeId === null && (
        <EmptyState
          icon="map-marker-path"
          title={t('stops.status.draftTitle')}
          message={t('stops.status.draftMessage')}
          action={{ label: t('stops.status.openTrip'), onPress: () => navigation.popTo('TripEditor', { tripId }) }}
        />
      )}
    </Screen>
  );
}
