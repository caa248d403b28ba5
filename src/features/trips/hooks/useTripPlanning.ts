import { useMutation } from '@tanstack/react-query';
import type { RigProfile, Trip } from '../../../shared/api/types';
import { hideToast } from '../../../shared/toast';
import { getRouteRequestKey, planTrip } from '../../../store/trips/tripPlanning';

export interface TripPlanning {
  isPlanning: boolean;
  error: Error | null;
  startPlanning: () => void;
}

/** The state of the latest Plan. An edit of the trip or rig discards it, so that Plan is available at once. */
export function useTripPlanning(trip: Trip, rig: RigProfile, onStart: () => void): TripPlanning {
  const requestKey = getRouteRequestKey(trip, rig);
  const { mutate, variables, isPending, error } = useMutation<void, Error, string>({
    mutationFn: () => planTrip(trip.id),
  });
  const isCurrent = variables === requestKey;
  return {
    isPlanning: isCurrent && isPending,
    error: isCurrent ? error : null,
    startPlanning: () => {
      hideToast();
      onStart();
      mutate(requestKey);
    },
  };
}
