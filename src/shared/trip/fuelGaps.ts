import type { FuelType, PlaceSummary, Rig, Stop } from '../api/types';

const USABLE_RANGE_RATIO = 0.8;

export interface FuelGap {
  startMile: number;
  endMile: number;
  distanceMi: number;
  /** The station at `startMile`. Null when the gap starts at the origin. */
  lastStop: Stop | null;
}

/** The longest distance between two fuel stops that leaves a reserve in the tank. */
export function getUsableRangeMi(rig: Pick<Rig, 'rangeMi'>): number {
  return rig.rangeMi * USABLE_RANGE_RATIO;
}

export function isKnownToLackFuel(place: PlaceSummary, fuelType: FuelType): boolean {
  return place.unavailableFuelTypes?.includes(fuelType) ?? false;
}

export function canRefuelAt({ fits, place }: Stop, rig: Pick<Rig, 'fuelType'>): boolean {
  return fits && place.caveat !== 'fleet_card' && !isKnownToLackFuel(place, rig.fuelType);
}

/** The intervals without a usable station that exceed the usable range. `fuelStops` are in route order. */
export function findFuelGaps(
  fuelStops: readonly Stop[],
  distanceMi: number,
  rig: Pick<Rig, 'fuelType' | 'rangeMi'>,
): FuelGap[] {
  const usableStops = fuelStops.filter((stop) => canRefuelAt(stop, rig));
  return [null, ...usableStops]
    .map((lastStop, nextIndex): FuelGap => {
      const startMile = lastStop?.routeMile ?? 0;
      const endMile = usableStops[nextIndex]?.routeMile ?? distanceMi;
      return { startMile, endMile, distanceMi: endMile - startMile, lastStop };
    })
    .filter((gap) => gap.distanceMi > getUsableRangeMi(rig));
}
