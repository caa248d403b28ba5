import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/api/connection';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import { formatDistance } from '../../../shared/format/travel';
import { useUnits } from '../../../store/rig/rigStore';
import type { ExploreQuery } from '../api/useExploreResults';
import { detachFromUser, type SearchControls } from '../hooks/useExploreSearch';
import { RADIUS_OPTIONS_MI } from '../utils/exploreSearch';

function NoPlaces({ search, updateSearch }: SearchControls): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const hasFilters = search.isFreeOnly || search.isHookupsOnly;
  const largerRadiusMi = RADIUS_OPTIONS_MI.find((radiusMi) => radiusMi > search.radiusMi);

  const getAction = (): { label: string; onPress: () => void } | undefined => {
    if (largerRadiusMi !== undefined) {
      const label = t('explore.empty.widen', { distance: formatDistance(largerRadiusMi, units) });
      return { label, onPress: () => updateSearch({ radiusMi: largerRadiusMi }) };
    }
    if (hasFilters) {
      return {
        label: t('explore.empty.clearFilters'),
        onPress: () => updateSearch({ isFreeOnly: false, isHookupsOnly: false }),
      };
    }
    return undefined;
  };

  return (
    <EmptyState
      icon="tent"
      title={t('explore.empty.title', { distance: formatDistance(search.radiusMi, units) })}
      message={t(hasFilters ? 'explore.empty.filteredMessage' : 'explore.empty.message')}
      action={getAction()}
    />
  );
}

interface ResultsPlaceholderProps {
  controls: SearchControls;
  query: ExploreQuery;
}

/** Shown while no place is listed. `ResultsNotice` covers errors and incomplete results. */
export function ResultsPlaceholder({
  controls,
  query: { results, error, offlineSearch },
}: ResultsPlaceholderProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (results) {
    return results.isComplete && results.places.length >= results.totalCount ? <NoPlaces {...controls} /> : null;
  }
  if (isOffline) {
    const action = offlineSearch && {
      label: t('explore.offline.showLast'),
      onPress: (): void => controls.updateSearch(detachFromUser(offlineSearch)),
    };
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('explore.offline.title')}
        message={t('explore.offline.message')}
        action={action ?? undefined}
      />
    );
  }
  if (controls.search.area === null && !controls.isLocating) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('explore.start.title')}
        message={t('explore.start.message')}
        action={{ label: t('explore.location.nearMe'), onPress: controls.searchNearUser }}
      />
    );
  }
  return error ? null : <ShimmerRows />;
}
