import { useMemo } from 'react';
import type { Trip } from '../../shared/api/types';
import { findFuelGaps, type FuelGap } from '../../shared/trip/fuelGaps';
import { useRig } from '../rig/rigStore';
import { isStopListPending, useStopList } from './stopLists';

export interface FuelGapCheck {
  status: 'checking' | 'unchecked' | 'checked';
  /** Empty unless `status` is `checked`. */
  gaps: FuelGap[];
}

/** The gaps for the rig's current range and fuel type. Only a complete fuel list counts as checked. */
export function useFuelGaps(trip: Pick<Trip, 'routeId' | 'distanceMi'> | undefined): FuelGapCheck {
  const rig = useRig();
  const { data: list, isError } = useStopList(trip?.routeId, 'fuel');
  const distanceMi = trip?.distanceMi ?? null;
  return useMemo(() => {
    if (rig === null || distanceMi === null) {
      return { status: 'unchecked', gaps: [] };
    }
    if (list?.isComplete) {
      return { status: 'checked', gaps: findFuelGaps(list.stops, distanceMi, rig) };
    }
    const isChecking = !isError && (list === undefined || isStopListPending(list));
    return { status: isChecking ? 'checking' : 'unchecked', gaps: [] };
  }, [rig, distanceMi, list, isError]);
}
