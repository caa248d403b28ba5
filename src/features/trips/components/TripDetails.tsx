import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import type { Rig, Route, Trip, Waypoint } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { ErrorCard } from '../../../shared/components/ErrorCard';
import { OfflineStrip } from '../../../shared/components/OfflineStrip';
import { ShimmerRows } from '../../../shared/components/Shimmer';
import { countReachedStops, isRouteStale, reopenTrip } from '../../../shared/trip/tripStatus';
import type { FuelGapCheck } from '../../../store/stops/useFuelGaps';
import { useTripEditing } from '../hooks/useTripEditing';
import type { TripPlanning } from '../hooks/useTripPlanning';
import { formatPlanErrorTitle, isRetryable } from '../utils/planError';
import { AvoidedRoadList } from './AvoidedRoadList';
import { BlockedWaypointList } from './BlockedWaypointList';
import { DayList } from './DayList';
import { RouteCheckCard } from './RouteCheckCard';
import type { MapHighlight } from './TripMap';
import { TripSummary } from './TripSummary';
import { WarningList } from './WarningList';
import { WaypointList } from './WaypointList';

interface TripDetailsProps {
  trip: Trip;
  rig: Rig;
  routeQuery: UseQueryResult<Route>;
  planning: TripPlanning;
  fuelCheck: FuelGapCheck;
  highlight: MapHighlight | null;
  onHighlight: (highlight: MapHighlight) => void;
}

/** The scrolling content of the editor's sheet. */
export function TripDetails({
  trip,
  rig,
  routeQuery,
  planning,
  fuelCheck,
  highlight,
  onHighlight,
}: TripDetailsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlatList<Waypoint>>(null);
  const route = routeQuery.data;
  const editing = useTripEditing(trip, route);
  const reachedStopCount = countReachedStops(trip);
  const isFailedDraft = trip.status === 'draft' && planning.error !== null;

  // A new route's warnings and a refusal both appear at the top.
  useEffect(() => {
    if (trip.routeId !== null || planning.error) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [trip.routeId, planning.error]);

  const header = (
    <>
      {planning.error && (
        <ErrorCard
          title={formatPlanErrorTitle(planning.error, trip.waypoints)}
          error={planning.error}
          onRetry={isRetryable(planning.error) ? planning.startPlanning : undefined}
        />
      )}
      {!isFailedDraft && <TripSummary trip={trip} rig={rig} route={route} />}
      <BlockedWaypointList trip={trip} rig={rig} />
      {routeQuery.error && (
        <ErrorCard
          title={t('trips.editor.routeFailed')}
          error={routeQuery.error}
          onRetry={() => void routeQuery.refetch()}
        />
      )}
      {route && (
        <WarningList
          route={route}
          waypoints={trip.waypoints}
          fuelGaps={fuelCheck.gaps}
          highlight={highlight}
          onHighlight={onHighlight}
        />
      )}
      {route && fuelCheck.status === 'unchecked' && (
        <Banner
          tone="neutral"
          icon="gas-station-off"
          title={t('trips.editor.fuelUncheckedTitle')}
          message={t('trips.editor.fuelUncheckedMessage')}
          onPress={() => navigation.navigate('Stops', { tripId: trip.id, category: 'fuel' })}
        />
      )}
    </>
  );
  const footer = (
    <>
      {reachedStopCount > 0 && (
        <Banner tone="neutral" icon="progress-check" title={t('trips.waypoints.progress', { count: reachedStopCount })}>
          <Button
            variant="outlined"
            icon="restart"
            label={t('trips.waypoints.restart')}
            onPress={editing.clearProgress}
          />
        </Banner>
      )}
      {routeQuery.isLoading && <ShimmerRows rowCount={1} />}
      {route && <DayList trip={trip} route={route} />}
      {route && (
        <RouteCheckCard
          route={route}
          rig={rig}
          isStale={isRouteStale(trip, rig)}
          fuelCheck={fuelCheck}
          onHighlight={onHighlight}
        />
      )}
      {trip.avoidedRoads.length > 0 && (
        <AvoidedRoadList roads={trip.avoidedRoads} onRemove={editing.removeAvoidedRoad} onHighlight={onHighlight} />
      )}
    </>
  );

  return (
    <>
      <OfflineStrip error={planning.error} />
      <WaypointList
        ref={listRef}
        waypoints={reopenTrip(trip).waypoints}
        route={route}
        editing={editing}
        header={header}
        footer={footer}
      />
      {editing.confirmation && (
        <ConfirmDialog
          isVisible
          title={t('trips.confirmEdit.title')}
          message={t(`trips.confirmEdit.${editing.confirmation.reason}`)}
          confirmLabel={t('trips.confirmEdit.confirm')}
          onConfirm={editing.confirmation.confirmEdit}
          onCancel={editing.confirmation.cancelEdit}
        />
      )}
    </>
  );
}
