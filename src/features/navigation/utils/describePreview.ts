import { t } from '../../../i18n';
import type { Rig, Trip, UnitSystem } from '../../../shared/api/types';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import type { TripWarning } from '../../../shared/trip/routeWarnings';
import { findManeuverAtMile } from '../machine/progress';
import { listPlanWarnings } from './describeGuidance';
import { findReplanReason, restartIfFinished, type PlanPosition } from './tripPlan';

/** Absorbs the difference between the server's route miles and those of the decoded line. */
const ROUTE_MILE_TOLERANCE = 0.01;

/** Omits the warnings of the part already driven. */
export function listRemainingWarnings(
  { plan, routeMile }: PlanPosition,
  fuelGaps: FuelGap[],
  units: UnitSystem,
): TripWarning[] {
  const { legIndex } = findManeuverAtMile(plan.route, routeMile);
  const warnings = plan.route.warnings.filter(
    (warning) => warning.legIndex >= legIndex && warning.routeMile >= routeMile - ROUTE_MILE_TOLERANCE,
  );
  const route = { ...plan.route, warnings };
  const remainingGaps = fuelGaps.filter(({ endMile }) => endMile > routeMile);
  return listPlanWarnings({ ...plan, route }, remainingGaps, units);
}

/** Why Go plans the trip again first, or null when it does not. */
export function describeStalePlan(position: PlanPosition, trip: Trip, rig: Rig | null): string | null {
  const reason = findReplanReason(position, restartIfFinished(trip), rig);
  return reason === null ? null : t(`navigation.preview.staleReasons.${reason}`);
}

export function describePlannedRig(rig: Rig, units: UnitSystem): string {
  return t('navigation.preview.routedFor', formatRigDimensions(rig, units));
}
