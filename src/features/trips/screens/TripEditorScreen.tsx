import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RigProfile, Trip } from '../../../shared/api/types';
import { BackButton } from '../../../shared/components/BackButton';
import { EmptyState } from '../../../shared/components/EmptyState';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { MapToolbar, useMapToolbarBottom } from '../../../shared/map/MapToolbar';
import type { ScreenProps } from '../../../shared/navigation/types';
import { colors } from '../../../shared/theme';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { useRig } from '../../../store/rig/rigStore';
import { useStoredRoute } from '../../../store/routes/routeStore';
import { useFuelGaps } from '../../../store/stops/useFuelGaps';
import { deleteTripIfBlank } from '../../../store/trips/tripActions';
import { useTrip } from '../../../store/trips/tripStore';
import { TripDetails } from '../components/TripDetails';
import { TripFooter } from '../components/TripFooter';
import { TripMap, type MapHighlight } from '../components/TripMap';
import { getSnapPoints, MIDDLE_SNAP_INDEX, TripSheet } from '../components/TripSheet';
import { TripTitleField } from '../components/TripTitleField';
import { useTripPlanning } from '../hooks/useTripPlanning';

function TripEditor({ trip, rig }: { trip: Trip; rig: RigProfile }): ReactElement {
  const { t } = useTranslation();
  const routeQuery = useStoredRoute(trip.routeId);
  const fuelCheck = useFuelGaps(trip);

  const toolbarBottom = useMapToolbarBottom();
  const [containerHeight, setContainerHeight] = useState(useWindowDimensions().height);
  const isDraft = trip.status === 'draft';
  const snapPoints = useMemo(
    () => getSnapPoints(containerHeight, toolbarBottom, isDraft),
    [containerHeight, toolbarBottom, isDraft],
  );
  const [snapIndex, setSnapIndex] = useState(MIDDLE_SNAP_INDEX);
  const planning = useTripPlanning(trip, rig, () => setSnapIndex(MIDDLE_SNAP_INDEX));

  const [selection, setSelection] = useState<{ routeId: string | null; highlight: MapHighlight } | null>(null);
  const highlight = selection?.routeId === trip.routeId ? selection.highlight : null;
  const showHighlight = (nextHighlight: MapHighlight): void => {
    setSelection({ routeId: trip.routeId, highlight: nextHighlight });
    setSnapIndex(Math.min(snapIndex, MIDDLE_SNAP_INDEX));
  };

  return (
    <View style={styles.screen}>
      <View style={styles.container} onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}>
        <TripMap
          waypoints={trip.waypoints}
          route={routeQuery.data}
          fuelGaps={fuelCheck.gaps}
          highlight={highlight}
          bottomPadding={snapPoints[snapIndex]}
          isCovered={snapIndex > MIDDLE_SNAP_INDEX}
        />
        <MapToolbar>
          <BackButton fill="overlay" />
          <TripTitleField trip={trip} />
          {highlight && (
            <IconButton
              icon="arrow-expand-all"
              fill="overlay"
              accessibilityLabel={t('trips.editor.wholeRoute')}
              onPress={() => setSelection(null)}
            />
          )}
        </MapToolbar>
        <TripSheet
          containerHeight={containerHeight}
          snapPoints={snapPoints}
          snapIndex={snapIndex}
          onSnap={setSnapIndex}
        >
          <TripDetails
            trip={trip}
            rig={rig}
            routeQuery={routeQuery}
            planning={planning}
            fuelCheck={fuelCheck}
            highlight={highlight}
            onHighlight={showHighlight}
          />
        </TripSheet>
      </View>
      <TripFooter trip={trip} isStale={isRouteStale(trip, rig)} planning={planning} />
    </View>
  );
}

export function TripEditorScreen({ route }: ScreenProps<'TripEditor'>): ReactElement {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const trip = useTrip(tripId);
  const rig = useRig();

  useEffect(() => () => deleteTripIfBlank(tripId), [tripId]);

  if (!trip || !rig) {
    return (
      <Screen title="" leading={<BackButton />}>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('trips.editor.deletedTitle')}
          message={t('trips.editor.deletedMessage')}
        />
      </Screen>
    );
  }
  return <TripEditor key={tripId} trip={trip} rig={rig} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  container: { flex: 1, overflow: 'hidden' },
});
