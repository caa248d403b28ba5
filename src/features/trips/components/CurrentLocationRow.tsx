import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useServices } from '../../../shared/services';
import type { WaypointLocation } from '../../../shared/trip/waypoints';
import { fetchPositionName } from '../../../store/geocoding';
import { SearchRow } from './SearchRow';

interface CurrentLocationRowProps {
  isOrigin: boolean;
  onSelect: (location: WaypointLocation) => void;
}

export function CurrentLocationRow({ isOrigin, onSelect }: CurrentLocationRowProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const { permission, requestPermission } = useLocationPermission();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async (): Promise<WaypointLocation | null> => {
      if ((await requestPermission()) !== 'granted') {
        return null;
      }
      const { lat, lon } = await location.getCurrentPosition();
      return { name: await fetchPositionName({ lat, lon }), lat, lon, placeId: null };
    },
  });

  // A callback passed to `mutate` does not run after unmount, so a late fix cannot replace a typed place.
  const selectCurrentLocation = (): void =>
    mutate(undefined, {
      onSuccess: (currentLocation) => currentLocation && onSelect(currentLocation),
    });

  if (permission === 'denied') {
    return (
      <SearchRow
        icon="crosshairs-off"
        color="textSecondary"
        name={t(isOrigin ? 'trips.search.locationDenied' : 'trips.search.locationDeniedForStop')}
        description={t('trips.search.locationDeniedDetail')}
        onPress={() => void location.openSettings()}
      />
    );
  }
  return (
    <SearchRow
      icon="crosshairs-gps"
      color={isError ? 'errorText' : 'accent'}
      name={t(isPending ? 'trips.search.locating' : 'trips.search.useCurrentLocation')}
      description={isError ? t('trips.search.locationFailed') : null}
      isBusy={isPending}
      onPress={selectCurrentLocation}
    />
  );
}
