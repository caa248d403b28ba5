import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../shared/api/connection';
import type { ExplorePlace, Rig } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { formatNumber } from '../../../shared/format/number';
import { spacing } from '../../../shared/theme';
import { BlockedPlaceRow, BlockedSummaryRow } from '../../places/components/BlockedRows';
import { ExplorePlaceRow } from '../../places/components/ExplorePlaceRow';
import type { ExploreQuery } from '../api/useExploreResults';
import type { SearchControls } from '../hooks/useExploreSearch';
import { buildResultRows, type PlacesByFit, type ResultRow } from '../utils/resultRows';
import { ResultsPlaceholder } from './ResultsPlaceholder';

function ResultsNotice({ results, error, retry }: ExploreQuery): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOffline() || (error === null && results?.isComplete !== false)) {
    return null;
  }
  return (
    <View style={styles.note}>
      {error ? (
        <ErrorCard title={t('explore.loadFailed')} error={error} onRetry={retry} />
      ) : (
        <Banner tone="neutral" icon="timer-sand" title={t('explore.incomplete')} />
      )}
    </View>
  );
}

interface ResultsListProps {
  ref: Ref<FlashListRef<ResultRow>>;
  controls: SearchControls;
  query: ExploreQuery;
  places: PlacesByFit;
  rig: Rig;
  selectedPlaceId: string | null;
  /** The height of the part of the list that is below the screen. */
  hiddenHeight: number;
}

export function ResultsList({
  ref,
  controls,
  query,
  places,
  rig,
  selectedPlaceId,
  hiddenHeight,
}: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isBlockedExpanded, setIsBlockedExpanded] = useState(false);
  const rows = useMemo(() => buildResultRows(places, isBlockedExpanded, rig), [places, isBlockedExpanded, rig]);
  const openPlace = useCallback(
    (place: ExplorePlace) => navigation.navigate('PlaceDetail', { source: 'explore', place }),
    [navigation],
  );
  const listedCount = places.fittingPlaces.length;
  const isPartial = query.results !== undefined && query.results.places.length < query.results.totalCount;

  const renderRow = ({ item: row }: { item: ResultRow }): ReactElement => {
    switch (row.kind) {
      case 'place':
        return (
          <ExplorePlaceRow
            place={row.place}
            rig={rig}
            isSelected={row.place.id === selectedPlaceId}
            onPress={openPlace}
          />
        );
      case 'blockedSummary':
        return (
          <BlockedSummaryRow
            label={t('explore.blocked', { count: row.count })}
            isExpanded={isBlockedExpanded}
            onPress={() => setIsBlockedExpanded(!isBlockedExpanded)}
          />
        );
      case 'blockedPlace':
        return <BlockedPlaceRow place={row.place} reason={row.reason} onPress={() => openPlace(row.place)} />;
    }
  };

  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => ('place' in row ? row.place.id : row.kind)}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: hiddenHeight }}
      ListHeaderComponent={
        <>
          <ResultsNotice {...query} />
          {listedCount === 0 && <ResultsPlaceholder controls={controls} query={query} />}
        </>
      }
      ListFooterComponent={
        isPartial ? (
          <AppText variant="label" color="textSecondary" align="center" style={styles.note}>
            {t('explore.partial', { value: formatNumber(listedCount) })}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });
