import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Coordinate, ExplorePlace, Rig } from '../../../shared/api/types';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { MapSheet } from '../../../shared/map/MapSheet';
import { colors, spacing } from '../../../shared/theme';
import { AdBanner } from '../../billing/components/AdBanner';
import { useExploreResults } from '../api/useExploreResults';
import { useExploreSearch } from '../hooks/useExploreSearch';
import { isDifferentArea } from '../utils/exploreSearch';
import { partitionByFit, type ResultRow } from '../utils/resultRows';
import { DistanceSheet } from './DistanceSheet';
import { ExploreMap } from './ExploreMap';
import { FilterChips, useFilterChipsBottom } from './FilterChips';
import { MapActions } from './MapActions';
import { RegionSearch } from './RegionSearch';
import { ResultsHeader } from './ResultsHeader';
import { ResultsList } from './ResultsList';

const HALF_SNAP_INDEX = 1;
const FULL_SNAP_INDEX = 2;
const COLLAPSED_SHEET_HEIGHT = 140;
const HALF_SHEET_RATIO = 0.52;
/** The strip of map above a full sheet, which holds the attribution. */
const MIN_MAP_HEIGHT = 40;

export function ExploreView({ rig }: { rig: Rig }): ReactElement {
  const { height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const chipsBottom = useFilterChipsBottom();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const [snapIndex, setSnapIndex] = useState(HALF_SNAP_INDEX);
  const [footerHeight, setFooterHeight] = useState(0);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const [pannedCenter, setPannedCenter] = useState<Coordinate | null>(null);
  const [isRegionSearchOpen, setIsRegionSearchOpen] = useState(false);
  const [isDistanceSheetOpen, setIsDistanceSheetOpen] = useState(false);

  const controls = useExploreSearch((changes) => {
    setSelectedPlaceId(null);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    if (changes.area || changes.radiusMi) {
      setPannedCenter(null);
      setSnapIndex(HALF_SNAP_INDEX);
    }
  });
  const { search } = controls;
  const query = useExploreResults(search, rig);
  const places = useMemo(() => partitionByFit(query.results?.places ?? []), [query.results]);
  const fittingCount = (query.results?.totalCount ?? 0) - places.blockedPlaces.length;

  const snapPoints = [
    insets.bottom + COLLAPSED_SHEET_HEIGHT,
    Math.round(height * HALF_SHEET_RATIO),
    height - chipsBottom - MIN_MAP_HEIGHT,
  ];
  const isExpanded = snapIndex === FULL_SNAP_INDEX;
  const mapPadding = { top: chipsBottom, bottom: snapPoints[snapIndex] };

  const selectPlace = useCallback(
    (place: ExplorePlace) => {
      setSelectedPlaceId(place.id);
      setSnapIndex(HALF_SNAP_INDEX);
      void listRef.current?.scrollToIndex({ index: places.fittingPlaces.indexOf(place), animated: false });
    },
    [places],
  );

  return (
    <View style={styles.screen}>
      <View aria-hidden={isRegionSearchOpen} style={styles.screen}>
        <ExploreMap
          search={search}
          places={places.fittingPlaces}
          selectedPlaceId={selectedPlaceId}
          padding={mapPadding}
          onPlacePress={selectPlace}
          onPanEnd={(center) => setPannedCenter(isDifferentArea(search, center) ? center : null)}
        />
        {!isExpanded && <MapActions controls={controls} pannedCenter={pannedCenter} mapPadding={mapPadding} />}
        <FilterChips controls={controls} onDistancePress={() => setIsDistanceSheetOpen(true)} />
        <MapSheet
          index={snapIndex}
          snapPoints={snapPoints}
          onChange={setSnapIndex}
          header={
            <ResultsHeader
              placeCount={fittingCount}
              isFreeOnly={search.isFreeOnly}
              isExpanded={isExpanded}
              onToggle={() => setSnapIndex(isExpanded ? HALF_SNAP_INDEX : FULL_SNAP_INDEX)}
            />
          }
        >
          <OfflineStrip />
          <ResultsList
            ref={listRef}
            controls={controls}
            query={query}
            places={places}
            rig={rig}
            selectedPlaceId={selectedPlaceId}
            hiddenHeight={snapPoints[FULL_SNAP_INDEX] - snapPoints[snapIndex] + footerHeight}
          />
        </MapSheet>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
        >
          <AdBanner placement="explore" />
        </View>
      </View>
      <RegionSearch controls={controls} isOpen={isRegionSearchOpen} onOpenChange={setIsRegionSearchOpen} />
      <DistanceSheet
        isVisible={isDistanceSheetOpen}
        controls={controls}
        pannedCenter={pannedCenter}
        onClose={() => setIsDistanceSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    backgroundColor: colors.background,
  },
});
