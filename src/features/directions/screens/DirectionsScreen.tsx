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
import { TripDirections } from '../components/TripDirections';

export function DirectionsScreen({ navigation, route: { params } }: ScreenProps<'Directions'>): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(params.tripId);
  const rig = useRig();
  const { data: route, error, refetch } = useStoredRoute(trip?.routeId);

  const renderContent = (): ReactElement => {
    if (!trip?.routeId) {
      const cause = trip ? 'draft' : 'missing';
      return (
        <EmptyState
          icon="map-marker-path"
          title={t(`directions.${cause}Title`)}
          message={t(`directions.${cause}Message`)}
          action={{ label: t('directions.goBack'), onPress: () => navigation.goBack() }}
        />
      );
    }
    if (route && rig) {
      return <TripDirections trip={trip} route={route} rig={rig} />;
    }
    if (error) {
      return <ErrorCard title={t('directions.loadFailed')} error={error} onRetry={() => void refetch()} />;
    }
    return <ShimmerRows />;
  };

  return (
    <Screen title={t('directions.title')} leading={<BackButton />} isScrollable={route === undefined}>
      {renderContent()}
    </Screen>
  );
}
