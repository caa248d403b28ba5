import type { Detour, Stop } from '../../../shared/api/types';
import type { DetourChecks, PlanInterval } from './planStops';

/** By iteration, in minutes. As it rises, the plan settles on checked stops instead of trying every alternative. */
const UNCHECKED_COSTS = [0, 1, 3, 8, 20, 40];
const FINAL_UNCHECKED_COST = 200;

/** Plans, loads the suggestions' real detours, and plans again until every suggestion has been checked. */
export async function refinePlan(
  buildPlan: (checks: DetourChecks) => PlanInterval[],
  loadDetours: (stops: Stop[]) => Promise<(Detour | null)[]>,
  signal: AbortSignal,
): Promise<PlanInterval[]> {
  const detours = new Map<string, Detour | null>();
  for (let iteration = 0; ; iteration++) {
    const plan = buildPlan({ detours, uncheckedCost: UNCHECKED_COSTS[iteration] ?? FINAL_UNCHECKED_COST });
    const uncheckedStops = plan.flatMap(({ suggestion }) => suggestion ?? []).filter(({ key }) => !detours.has(key));
    if (uncheckedStops.length === 0 || signal.aborted) {
      return plan;
    }
    const results = await loadDetours(uncheckedStops);
    uncheckedStops.forEach(({ key }, index) => detours.set(key, results[index]));
  }
}
