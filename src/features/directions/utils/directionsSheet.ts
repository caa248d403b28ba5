import { t } from '../../../i18n';
import type { Maneuver, Rig, Route, RouteLeg, Trip, UnitSystem, Waypoint } from '../../../shared/api/types';
import { formatRigDimensions } from '../../../shared/format/dimensions';
import { formatShortNumber } from '../../../shared/format/number';
import { formatDistance, formatDuration, formatRouteMile, roundManeuverDistance } from '../../../shared/format/travel';
import { OSM_COPYRIGHT_URL } from '../../../shared/map/AppMap';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import { listTripWarnings } from '../../../shared/trip/routeWarnings';
import { splitTripIntoDays } from '../../../shared/trip/tripDays';
import { isRouteStale } from '../../../shared/trip/tripStatus';
import { getTripTitle } from '../../../shared/trip/tripTitle';
import { MANEUVER_SYMBOLS, WARNING_SYMBOL, WAYPOINT_SYMBOLS } from './sheetSymbols';

export type SheetRowKind = 'header' | 'notice' | 'section' | 'warning' | 'leg' | 'maneuver' | 'stop' | 'credit';

/** A block that is never split across pages. */
export interface SheetRow {
  kind: SheetRowKind;
  text: string;
  details: string[];
  symbolPath?: string;
  step?: { number: number; distance?: string; routeMile: string };
}

/** The view model of the screen, the printed document and the images. All values are plain text. */
export interface DirectionsSheet {
  title: string;
  rows: SheetRow[];
}

export interface SheetInput {
  trip: Trip;
  route: Route;
  rig: Rig;
  /** Null when fuel along the route has not been checked. */
  fuelGaps: FuelGap[] | null;
}

function joinParts(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeDrive(drive: Pick<RouteLeg, 'distanceMi' | 'durationMin'>, units: UnitSystem): string {
  return joinParts([formatDistance(drive.distanceMi, units), formatDuration(drive.durationMin)]);
}

export function describeStop({ kind, side, exitNumber, phone }: Waypoint): string {
  return joinParts([
    t(`directions.stopKinds.${kind}`),
    side && t(`directions.sides.${side}`),
    exitNumber && t('directions.stopExit', { exitNumber }),
    phone,
  ]);
}

function buildIntroductionRows({ trip, route, rig }: SheetInput): SheetRow[] {
  const plannedRig = trip.plannedRig ?? rig;
  const dayCount = splitTripIntoDays(trip.waypoints, route).length;
  const totals = joinParts([describeDrive(route, rig.units), t('directions.dayCount', { count: dayCount })]);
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

function buildWarningRows({ trip, route, rig, fuelGaps }: SheetInput): SheetRow[] {
  const warnings = [
    ...listTripWarnings({ route, waypoints: trip.waypoints, fuelGaps: fuelGaps ?? [], units: rig.units }),
    ...(fuelGaps === null
      ? [{ title: t('directions.fuelNotChecked'), detail: t('directions.fuelNotCheckedDetail') }]
      : []),
  ];
  if (warnings.length === 0) {
    return [];
  }
  return [
    { kind: 'section', text: t('directions.warnings'), details: [] },
    ...warnings.map(({ title, detail }): SheetRow => ({
      kind: 'warning',
      text: title,
      details: detail ? [detail] : [],
      symbolPath: WARNING_SYMBOL,
    })),
  ];
}

function buildStopRow(waypoint: Waypoint): SheetRow {
  return {
    kind: 'stop',
    text: waypoint.name,
    details: [describeStop(waypoint)],
    symbolPath: WAYPOINT_SYMBOLS[waypoint.kind],
  };
}

function buildManeuverRow(maneuver: Maneuver, units: UnitSystem): SheetRow {
  const { value, unit } = roundManeuverDistance(maneuver.distanceMi, units);
  return {
    kind: 'maneuver',
    text: maneuver.instruction,
    details: [],
    symbolPath: MANEUVER_SYMBOLS[maneuver.kind],
    step: {
      number: maneuver.index + 1,
      distance: maneuver.kind === 'arrive' ? undefined : `${formatShortNumber(value)} ${unit}`,
      routeMile: formatRouteMile(maneuver.routeMile, units),
    },
  };
}

function buildDayRows({ trip: { waypoints }, route, rig: { units } }: SheetInput): SheetRow[] {
  return splitTripIntoDays(waypoints, route).flatMap((day) => {
    const { dayNumber, firstLegIndex, lastLegIndex } = day;
    const rows: SheetRow[] = [
      { kind: 'section', text: t('directions.day', { dayNumber }), details: [describeDrive(day, units)] },
    ];
    if (firstLegIndex === 0) {
      rows.push(buildStopRow(waypoints[0]));
    }
    for (let legIndex = firstLegIndex; legIndex <= lastLegIndex; legIndex++) {
      const endWaypoint = waypoints[legIndex + 1];
      const legTotals = firstLegIndex === lastLegIndex ? [] : [describeDrive(route.legs[legIndex], units)];
      const maneuvers = route.maneuvers.filter((maneuver) => maneuver.legIndex === legIndex);
      rows.push(
        { kind: 'leg', text: t('directions.leg', { name: endWaypoint.name }), details: legTotals },
        ...maneuvers.map((maneuver) => buildManeuverRow(maneuver, units)),
        buildStopRow(endWaypoint),
      );
    }
    return rows;
  });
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
    rows: [...buildIntroductionRows(input), ...buildWarningRows(input), ...buildDayRows(input), buildCreditRow()],
  };
}
