import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BackButton } from '../../../shared/components/BackButton';
import { IconButton } from '../../../shared/components/IconButton';
import { Pill } from '../../../shared/components/Pill';
import { MapToolbar } from '../../../shared/map/MapToolbar';
import type { PlannedTrip } from '../hooks/useRouteStops';
import type { StopTab } from '../hooks/useStopTab';
import { FilterSheet } from './FilterSheet';
import { PlannerSheet } from './PlannerSheet';

interface StopsToolbarProps extends Pick<ViewProps, 'onLayout'> {
  plannedTrip: PlannedTrip;
  tab: StopTab;
  /** Omits the word "Filters". */
  isNarrow: boolean;
}

/** The buttons over the map, and the sheets that they open. */
export function StopsToolbar({ plannedTrip, tab, isNarrow, onLayout }: StopsToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'filters' | 'planner' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const count = tab.filters.length;
  const filterLabel = [!isNarrow && t('stops.filters.title'), count].filter(Boolean).join(' ');
  const filterProps = {
    icon: 'tune-variant',
    accessibilityLabel: count > 0 ? t('stops.filters.activeLabel', { count }) : t('stops.filters.title'),
    onPress: () => setOpenSheet('filters'),
  } as const;
  return (
    <>
      <MapToolbar onLayout={onLayout}>
        <View style={styles.back}>
          <BackButton fill="overlay" />
        </View>
        {filterLabel === '' ? (
          <IconButton {...filterProps} fill="overlay" />
        ) : (
          <Pill {...filterProps} label={filterLabel} color={count > 0 ? 'accent' : 'text'} />
        )}
        <View style={styles.planner}>
          <Pill
            icon="map-marker-path"
            color="accent"
            label={t(`stops.planner.title.${tab.category}`)}
            onPress={() => setOpenSheet('planner')}
          />
        </View>
      </MapToolbar>
      {openSheet === 'filters' && <FilterSheet tab={tab} onClose={closeSheet} />}
      {openSheet === 'planner' && <PlannerSheet plannedTrip={plannedTrip} tab={tab} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ back: { flexGrow: 1 }, planner: { flexShrink: 1 } });
