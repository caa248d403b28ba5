import { t } from '../../../i18n';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { joinFacts } from '../../../shared/format/joinFacts';
import { OSM_COPYRIGHT_URL } from '../../../shared/map/AppMap';
import { splitTripIntoDays } from '../../../shared/trip/tripDays';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { buildDayRows, describeDrive } from './dayRows';
import { WARNING_SYMBOL } from './sheetSymbols';
import type { DirectionsSheet, SheetInput, SheetRow } from './types';
import { buildWarningSummaryRows } from './warningRows';

function buildIntroductionRows({ trip, route, rig }: SheetInput): SheetRow[] {
  const plannedRig = trip.plannedRig ?? rig;
  const dayCount = splitTripIntoDays(trip.waypoints, route).length;
  const totals = joinFacts([describeDrive(route, rig.units), t('directions.dayCount', { count: dayCount })]);
  const rigSummary = t(
    plannedRig.isTowing ? 'directions.rigSummaryTowing' : 'directions.rigSummary',
    formatRigDimensions(plannedRig, rig.units),
  );
  const staleNotice: SheetRow = {
    kind: 'notice',
    text: t('directions.staleTitle'),
    details: [t('directions.staleDetail')],
    symbolPath: WARNING_SYMBOL,
  };
  return [
    { kind: 'header', text: getTripTitle(trip), details: [totals, rigSummary] },
    ...(isRouteStale(trip, rig) ? [staleNotice] : []),
    { kind: 'notice', text: t('common.signageTitle'), details: [t('common.signageMessage')] },
  ];
}

export function buildCreditRow(): SheetRow {
  return {
    kind: 'credit',
    text: `${t('directions.credit', { credit: t('common.osmCredit') })} ${OSM_COPYRIGHT_URL}`,
    details: [],
  };
}

export function buildDirectionsSheet(input: SheetInput): DirectionsSheet {
  return {
    title: getTripTitle(input.trip),
    rows: [
      ...buildIntroductionRows(input),
      ...buildWarningSummaryRows(input),
      ...buildDayRows(input),
      buildCreditRow(),
    ],
  };
}
