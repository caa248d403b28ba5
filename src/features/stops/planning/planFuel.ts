import type { PlaceSummary, Rig, Stop } from '../../../shared/api/types';
import { canRefuelAt, getUsableRangeMi } from '../../../shared/trip/fuelGaps';
import { MILE_SCALE } from '../utils/routeScale';
import { planStops, type DetourChecks, type PlanInput, type PlanInterval } from './planStops';

/** From this length a rig is hard to turn between ordinary pumps. */
const LONG_RIG_LENGTH_FT = 35;
/** Stations this close to the edge of a fuel gap are equally good for crossing it. */
const GAP_TOLERANCE_MI = 2;

// Costs are in minutes of driving.
const ORDINARY_STATION_COST = 20;
const UNCONFIRMED_DIESEL_COST = 6;
const LEFT_SIDE_COST = 2;
const FULL_TANK_COST = 8;

/** Whether a long rig has no evidence of room at the pumps. */
export function mayBeTooTight({ isTruckStop, maxLengthFt }: PlaceSummary, rig: Rig): boolean {
  return rig.lengthFt >= LONG_RIG_LENGTH_FT && !isTruckStop && !maxLengthFt;
}

function getStationCost({ place, side }: Stop, rig: Rig): number {
  const isDiesel = rig.fuelType === 'diesel';
  const prefersTruckStop = isDiesel || rig.lengthFt >= LONG_RIG_LENGTH_FT;
  return (
    (prefersTruckStop && !place.isTruckStop ? ORDINARY_STATION_COST : 0) +
    (isDiesel && !place.amenities?.includes('diesel') ? UNCONFIRMED_DIESEL_COST : 0) +
    (side === 'left' ? LEFT_SIDE_COST : 0)
  );
}

/** The fewest stations that keep every interval, detours included, within the rig's usable range. */
export function planFuel(input: PlanInput & DetourChecks, rig: Rig): PlanInterval[] {
  const unusableStops = input.stops.filter((stop) => !canRefuelAt(stop, rig));
  return planStops(input, {
    category: 'fuel',
    scale: MILE_SCALE,
    // A detour can fall entirely before or after its station.
    detourShare: 1,
    minEdgeLength: 0,
    maxEdgeLength: getUsableRangeMi(rig),
    gapTolerance: GAP_TOLERANCE_MI,
    isCandidate: (stop) => canRefuelAt(stop, rig),
    isExistingStop: ({ id, kind, placeKind }) =>
      (kind === 'fuel' || placeKind === 'fuel') && !unusableStops.some(({ waypoint }) => waypoint?.id === id),
    existingStopTolerance: 0,
    getStopCost: (stop) => getStationCost(stop, rig),
    // Favors a later station, so that the driver does not top up a tank that is nearly full.
    getEdgeCost: (lengthMi) => FULL_TANK_COST * (1 - lengthMi / getUsableRangeMi(rig)) ** 2,
  });
}
