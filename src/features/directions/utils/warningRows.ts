import { t } from '../../../i18n';
import type { RouteWarning } from '../../../shared/api/types';
import { listTripWarnings, type TripWarning } from '../../../shared/trip/routeWarnings';
import { WARNING_SYMBOL } from './sheetSymbols';
import type { SheetInput, SheetRow } from './types';

/** Omits turn-arounds, which the rows of their stops mention. */
function listWarnings({ trip, route, rig, fuelGaps }: SheetInput): TripWarning[] {
  const warnings = listTripWarnings({ route, waypoints: trip.waypoints, fuelGaps: fuelGaps ?? [], units: rig.units });
  return warnings.filter(({ kind }) => kind !== 'turn_around');
}

/** One warning per occurrence, in route order. */
export function listUngroupedWarnings(input: SheetInput): TripWarning[] {
  const describeOccurrence = (warning: RouteWarning): TripWarning[] =>
    listWarnings({ ...input, route: { ...input.route, warnings: [warning] }, fuelGaps: [] });
  return [
    ...input.route.warnings.flatMap(describeOccurrence),
    ...listWarnings(input).filter(({ kind }) => kind === 'fuel_gap'),
  ].sort((first, second) => first.routeMile - second.routeMile);
}

export function buildWarningRow({ title, detail }: Pick<TripWarning, 'title' | 'detail'>): SheetRow {
  return { kind: 'warning', text: title, details: detail ? [detail] : [], symbolPath: WARNING_SYMBOL };
}

/** The section that groups the warnings of the whole trip, or no rows if there are none. */
export function buildWarningSummaryRows(input: SheetInput): SheetRow[] {
  const rows = listWarnings(input).map(buildWarningRow);
  if (input.fuelGaps === null) {
    rows.push(buildWarningRow({ title: t('directions.fuelNotChecked'), detail: t('directions.fuelNotCheckedDetail') }));
  }
  return rows.length === 0 ? [] : [{ kind: 'section', text: t('directions.warnings'), details: [] }, ...rows];
}
