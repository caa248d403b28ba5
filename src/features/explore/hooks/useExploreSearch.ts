import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getIsOffline } from '../../../shared/api/connection';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { useServices } from '../../../shared/services';
import { showToast } from '../../../shared/toast';
import { useSavedSearch } from '../api/savedSearch';
import { DEFAULT_SEARCH, type ExploreSearch } from '../utils/exploreSearch';

export interface SearchControls {
  search: ExploreSearch;
  updateSearch: (changes: Partial<ExploreSearch>) => void;
  /** Prompts for the location permission if necessary. */
  searchNearUser: () => void;
  isLocating: boolean;
}

/** The driver may have moved since a search was saved, so its center is no longer their location. */
export function detachFromUser(search: ExploreSearch): ExploreSearch {
  return { ...search, area: search.area && { ...search.area, source: 'map' } };
}

/** Starts at the last search, or at the driver's location if the permission is already granted. */
export function useExploreSearch(onChange: (changes: Partial<ExploreSearch>) => void): SearchControls {
  const { t } = useTranslation();
  const { location } = useServices();
  const { permission, requestPermission } = useLocationPermission();
  const [lastSearch] = useState(useSavedSearch()?.search ?? DEFAULT_SEARCH);
  const [search, setSearch] = useState(detachFromUser(lastSearch));
  const positionRequest = useMutation({ mutationFn: () => location.getCurrentPosition() });

  const updateSearch = (changes: Partial<ExploreSearch>): void => {
    if (changes.area) {
      // Discards a pending position, which would replace the chosen area.
      positionRequest.reset();
    }
    setSearch((currentSearch) => ({ ...currentSearch, ...changes }));
    onChange(changes);
  };

  const locateUser = (): void =>
    positionRequest.mutate(undefined, {
      onSuccess: ({ lat, lon }) => updateSearch({ area: { center: { lat, lon }, source: 'user' } }),
      onError: () => showToast({ message: t('explore.location.failed') }),
    });

  const searchNearUser = async (): Promise<void> => {
    if ((await requestPermission()) === 'granted') {
      locateUser();
    } else {
      const action = { label: t('common.openSettings'), onPress: (): void => void location.openSettings() };
      showToast({ message: t('explore.location.deniedTitle'), action });
    }
  };

  const locateInitially = useEffectEvent(() => {
    const isAreaUnchanged = search.area?.center === lastSearch.area?.center;
    // Offline, a new position would hide the saved results.
    const needsPosition = lastSearch.area === null || (lastSearch.area.source === 'user' && !getIsOffline());
    if (isAreaUnchanged && needsPosition) {
      locateUser();
    }
  });
  useEffect(() => {
    if (permission === 'granted') {
      locateInitially();
    }
  }, [permission]);

  return { search, updateSearch, searchNearUser: () => void searchNearUser(), isLocating: positionRequest.isPending };
}
