import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { DailyDrivingMaximum } from '../../../shared/api/types';
import { loadDetours } from '../../../store/stops/detours';
import { planFuel } from '../planning/planFuel';
import { planNights } from '../planning/planNights';
import type { DetourChecks, PlanInterval } from '../planning/planStops';
import { refinePlan } from '../planning/refinePlan';
import type { PlannedTrip } from './useRouteStops';
import type { StopTab } from './useStopTab';

interface StopPlan {
  intervals: PlanInterval[] | undefined;
  /** True while `intervals` belong to earlier inputs. */
  isUpdating: boolean;
}

/** The tab's suggestions, once the current route's list has stopped growing. */
export function useStopPlan(
  { route, rig }: PlannedTrip,
  tab: StopTab,
  maximum: DailyDrivingMaximum,
  skippedKeys: string[],
): StopPlan {
  const { category, allStops: stops, waypoints, filters, isSettled } = tab;
  const buildPlan = (checks: DetourChecks): PlanInterval[] => {
    const input = { stops, waypoints, filters, skippedKeys, ...checks };
    return category === 'fuel' ? planFuel(input, rig) : planNights(input, route, maximum);
  };
  const fittingStopCount = stops.filter(({ fits }) => fits).length;
  const { data, isFetching } = useQuery({
    queryKey: ['stopPlan', route.routeId, category, fittingStopCount, waypoints, rig, maximum, filters, skippedKeys],
    queryFn: ({ signal }) =>
      refinePlan(buildPlan, (uncheckedStops) => loadDetours(route.routeId, uncheckedStops), signal),
    enabled: isSettled,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return { intervals: isSettled ? data : undefined, isUpdating: isFetching };
}
