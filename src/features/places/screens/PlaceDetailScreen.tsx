import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shared/navigation/types';
import { useRig } from '../../../store/rig/rigStore';
import { useTripStore } from '../../../store/trips/tripStore';
import { ExplorePlaceDetail } from '../components/ExplorePlaceDetail';
import { MissingTrip } from '../components/MissingTrip';
import { RouteStopDetail } from '../components/RouteStopDetail';

export function PlaceDetailScreen({ route: { params } }: ScreenProps<'PlaceDetail'>): ReactElement | null {
  const rig = useRig();
  const trip = useTripStore(({ tripsById }) => (params.source === 'route' ? tripsById.get(params.tripId) : undefined));
  if (rig === null) {
    return null;
  }
  if (params.source === 'explore') {
    return <ExplorePlaceDetail key={params.place.id} place={params.place} rig={rig} />;
  }
  const { stop, category } = params;
  return trip ? (
    <RouteStopDetail key={stop.place.id} trip={trip} rig={rig} stop={stop} category={category} />
  ) : (
    <MissingTrip title={stop.place.name} />
  );
}
