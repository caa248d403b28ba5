import type { UnitSystem } from '../../../shared/api/types';
import { roundManeuverDistance } from '../../../shared/format/travel';
import type { CarEstimate, CarLeg } from '../../../shared/services/car';
import { estimateTravel, getArrival, getDeparture, type TravelEstimate } from '../../navigation/machine/progress';
import type { PlanPosition } from '../../navigation/utils/tripPlan';

export function buildCarEstimate({ distanceMi, durationMin }: TravelEstimate, units: UnitSystem): CarEstimate {
  return { distance: roundManeuverDistance(distanceMi, units), durationMin };
}

export function buildCarLeg(
  { plan, legIndex, routeMile }: Omit<PlanPosition, 'plannedRig'>,
  units: UnitSystem,
): CarLeg {
  const { route, stops } = plan;
  const origin = getDeparture(route, legIndex);
  const { id, name, lat, lon } = stops[legIndex];
  return {
    id: `${route.routeId}:${id}`,
    origin: { lat: origin.lat, lon: origin.lon },
    stop: { name, lat, lon },
    estimate: buildCarEstimate(estimateTravel(route, routeMile, getArrival(route, legIndex).routeMile), units),
  };
}
