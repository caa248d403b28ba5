import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../../shared/api/connection';
import type { Stop, Waypoint } from '../../../shared/api/types';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { isEndpoint } from '../../../shared/trip/waypoints';
import { addStops, removeStop, useIsEditPending, type StopSource } from '../api/stopEdits';
import { ConnectionHint } from './ConnectionHint';

interface RouteStopActionsProps {
  source: StopSource;
  stop: Stop;
  /** Set when the stop is in the trip. */
  waypoint?: Waypoint;
  isBlocked: boolean;
}

export function RouteStopActions({ source, stop, waypoint, isBlocked }: RouteStopActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isPending = useIsEditPending(stop.place.id);
  if (waypoint && isEndpoint(waypoint)) {
    return (
      <Banner
        tone="success"
        title={t(waypoint.kind === 'origin' ? 'places.trip.isOrigin' : 'places.trip.isDestination')}
      />
    );
  }
  return (
    <>
      <ConnectionHint />
      {waypoint ? (
        <Button
          variant="destructive"
          label={t('places.trip.remove')}
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={() => void removeStop(source.tripId, stop, waypoint.id)}
        />
      ) : (
        <Button
          icon="plus"
          label={t('places.trip.add')}
          isBusy={isPending}
          isDisabled={isOffline || isBlocked}
          onPress={() => void addStops(source, [stop])}
        />
      )}
    </>
  );
}
