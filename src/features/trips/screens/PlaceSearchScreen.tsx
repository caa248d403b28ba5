import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GeocodeResult } from '../../../shared/api/types';
import { AppText } from '../../../shared/components/AppText';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { SearchField } from '../../../shared/components/SearchField';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import type { ScreenProps } from '../../../shared/navigation/types';
import { colors, spacing } from '../../../shared/theme';
import { findEndpoints, isEndpoint, type WaypointLocation } from '../../../shared/trip/waypoints';
import { useGeocodeSearch } from '../../../store/geocoding';
import { useRecentPlaces } from '../../../store/trips/recentPlaces';
import { setTripLocation } from '../../../store/trips/tripActions';
import { useTrip } from '../../../store/trips/tripStore';
import { CurrentLocationRow } from '../components/CurrentLocationRow';
import { SearchResultRow } from '../components/SearchResultRow';
import { SearchRow } from '../components/SearchRow';
import { runWithErrorToast } from '../utils/runWithErrorToast';

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { tripId, target } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const waypoints = useTrip(tripId)?.waypoints ?? [];
  const [near] = useState(waypoints.at(0));
  const search = useGeocodeSearch(query, { near });
  const recentPlaces = useRecentPlaces();

  const { origin, destination } = findEndpoints(waypoints);
  const replacedId = target.action === 'replace' ? target.waypointId : null;
  const isOrigin = target.action === 'setOrigin' || replacedId === origin?.id;
  const isDestination = target.action === 'setDestination' || replacedId === destination?.id;
  const canReturnToOrigin = isDestination && !waypoints.every(isEndpoint);

  const selectLocation = (location: WaypointLocation): void => {
    // A second press can arrive while the screen is closing.
    if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.goBack();
      runWithErrorToast(() => setTripLocation(tripId, target, location));
    }
  };
  const renderResult = (result: GeocodeResult, index: number): ReactElement => (
    <SearchResultRow
      key={`${index}:${result.lat},${result.lon}`}
      result={result}
      query={query}
      near={near}
      onSelect={selectLocation}
    />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <BackButton kind="close" />
        <SearchField
          autoFocus
          placeholder={t(`trips.search.placeholders.${target.action}`)}
          value={query}
          isBusy={search.isSearching}
          onChangeText={setQuery}
        />
      </View>
      <OfflineStrip error={search.error} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {!search.isActive && <CurrentLocationRow isOrigin={isOrigin} onSelect={selectLocation} />}
        {!search.isActive && canReturnToOrigin && origin && (
          <SearchRow
            icon="arrow-u-left-top"
            color="accent"
            name={t('trips.search.returnToStart')}
            description={origin.name}
            onPress={() => selectLocation(origin)}
          />
        )}
        {search.error && <ErrorCard title={t('trips.search.failed')} error={search.error} onRetry={search.retry} />}
        {search.isSearching && !search.error && !search.results?.length && <ShimmerRows />}
        {search.results?.map(renderResult)}
        {!search.isSearching && search.results?.length === 0 && (
          <EmptyState
            icon="map-search-outline"
            title={t('trips.search.emptyTitle')}
            message={t('trips.search.emptyMessage', { query: query.trim() })}
          />
        )}
        {(!search.isActive || search.error) && recentPlaces.length > 0 && (
          <>
            <AppText role="heading" variant="bodyStrong" color="textSecondary" style={styles.section}>
              {t('trips.search.recent')}
            </AppText>
            {recentPlaces.map(renderResult)}
          </>
        )}
        {!search.isActive && recentPlaces.length === 0 && (
          <AppText color="textSecondary" style={styles.section}>
            {t('trips.search.hint')}
          </AppText>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginVertical: spacing.sm,
  },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  section: { marginTop: spacing.md, marginBottom: spacing.xs },
});
