import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StopCategory, UnitSystem } from '../../../shared/api/types';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import { formatDistance } from '../../../shared/format/travel';
import type { StopTab } from '../hooks/useStopTab';

/** The radius that the server searches. */
const CORRIDOR_RADII_MI: Record<StopCategory, number> = { overnight: 5, fuel: 1 };

/** Says why a tab has no rows. Only a complete list is reported as empty. */
export function EmptyStops({ tab, units }: { tab: StopTab; units: UnitSystem }): ReactElement | null {
  const { t } = useTranslation();
  const { category } = tab;
  const hiddenCount = tab.allStops.filter(({ fits }) => fits).length;
  if (hiddenCount > 0) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title={t('stops.empty.filteredTitle')}
        message={t('stops.empty.filteredMessage', { count: hiddenCount })}
        action={{ label: t('stops.filters.clear'), onPress: () => tab.setFilters([]) }}
      />
    );
  }
  if (tab.list?.isComplete) {
    const distance = formatDistance(CORRIDOR_RADII_MI[category], units, units === 'metric' ? 1 : 0);
    return (
      <EmptyState
        icon={category === 'fuel' ? 'gas-station-off' : 'tent'}
        title={t(`stops.empty.${category}`, { distance })}
        message={t(`stops.empty.message.${category}`)}
      />
    );
  }
  return tab.isSettled || tab.error ? null : <ShimmerRows />;
}
