import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { Screen } from '../../../shared/components/Screen';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useSavedGuidanceStore } from '../../../store/guidance/savedGuidance';
import { useSavedProgressStore } from '../../../store/guidance/savedProgress';
import { useRig } from '../../../store/rig/rigStore';
import { useStoredRoute } from '../../../store/routes/routeStore';
import { useTrip } from '../../../store/trips/tripStore';
import { RoutePreviewView } from '../components/RoutePreviewView';
import { selectStartPosition } from '../utils/tripPlan';

export function RoutePreviewScreen({ route: { params } }: ScreenProps<'RoutePreview'>): ReactElement {
  const { t } = useTranslation();
  const trip = useTrip(params.tripId);
  const rig = useRig();
  const replannedRoute = useSavedGuidanceStore((state) => state.replannedRoute);
  const progress = useSavedProgressStore((state) => state.progress);
  const { data: tripRoute, error, refetch } = useStoredRoute(trip?.routeId);
  const position = useMemo(
    () => trip && tripRoute && selectStartPosition({ trip, tripRoute, replannedRoute, progress, rig }),
    [trip, tripRoute, replannedRoute, progress, rig],
  );

  if (trip && position) {
    return <RoutePreviewView trip={trip} position={position} />;
  }
  const hasRoute = Boolean(trip?.routeId);
  return (
    <Screen title={t('navigation.preview.title')} leading={<BackButton />}>
      {!hasRoute && (
        <EmptyState
          icon="map-marker-off"
          title={t('navigation.preview.missingTitle')}
          message={t('navigation.preview.missingMessage')}
        />
      )}
      {error && <ErrorCard title={t('navigation.preview.loadFailed')} error={error} onRetry={() => void refetch()} />}
      {hasRoute && !error && <ShimmerRows />}
    </Screen>
  );
}
