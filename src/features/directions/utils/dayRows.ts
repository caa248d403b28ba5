import { t } from '../../../i18n';
import type { Maneuver, RouteLeg, UnitSystem } from '../../../shared/api/types';
import { joinFacts } from '../../../shared/format/joinFacts';
import { formatShortNumber } from '../../../shared/format/number';
import { formatDistance, formatDuration, formatRouteMile, roundManeuverDistance } from '../../../shared/format/travel';
import type { TripWarning } from '../../../shared/trip/routeWarnings';
import { splitTripIntoDays } from '../../../shared/trip/tripDays';
import { MANEUVER_SYMBOLS, WAYPOINT_SYMBOLS } from './sheetSymbols';
import { listStopDetails } from './stopDetails';
import type { SheetInput, SheetRow } from './types';
import { buildWarningRow, listUngroupedWarnings } from './warningRows';

export function describeDrive(drive: Pick<RouteLeg, 'distanceMi' | 'durationMin'>, units: UnitSystem): string {
  return joinFacts([formatDistance(drive.distanceMi, units), formatDuration(drive.durationMin)]);
}

function buildStopRow({ trip: { waypoints }, route }: SheetInput, waypointIndex: number): SheetRow {
  const { name, kind } = waypoints[waypointIndex];
  const details = listStopDetails(waypoints, waypointIndex, route);
  if (route.warnings.some((warning) => warning.kind === 'turn_around' && warning.waypointIndex === waypointIndex)) {
    details.push(t('directions.turnAround'));
  }
  return { kind: 'stop', text: name, details, symbolPath: WAYPOINT_SYMBOLS[kind] };
}

/** An arrival is shown as its stop, since the router's instruction calls every stop the destination. */
function buildStepRow(input: SheetInput, maneuver: Maneuver): SheetRow {
  const { units } = input.rig;
  const step = { number: maneuver.index + 1, routeMile: formatRouteMile(maneuver.routeMile, units) };
  if (maneuver.kind === 'arrive') {
    return { ...buildStopRow(input, maneuver.legIndex + 1), step };
  }
  const { value, unit } = roundManeuverDistance(maneuver.distanceMi, units);
  return {
    kind: 'maneuver',
    text: maneuver.instruction,
    details: [],
    symbolPath: MANEUVER_SYMBOLS[maneuver.kind],
    step: { ...step, distance: `${formatShortNumber(value)} ${unit}` },
  };
}

/** An arrival and the next departure share a route mile. Only `ends_short` belongs to the arrival. */
function findManeuverIndex(maneuvers: Maneuver[], warning: TripWarning): number {
  const index = maneuvers.findLastIndex(
    ({ kind, routeMile }) => routeMile <= warning.routeMile && !(kind === 'depart' && warning.kind === 'ends_short'),
  );
  return Math.max(0, index);
}

/** For each maneuver index: its row, then the warnings that apply before the next maneuver. */
function buildRowsByManeuverIndex(input: SheetInput): SheetRow[][] {
  const { maneuvers } = input.route;
  const rowsByIndex = maneuvers.map((maneuver) => [buildStepRow(input, maneuver)]);
  for (const warning of listUngroupedWarnings(input)) {
    rowsByIndex[findManeuverIndex(maneuvers, warning)].push(buildWarningRow(warning));
  }
  return rowsByIndex;
}

export function buildDayRows(input: SheetInput): SheetRow[] {
  const { trip, route, rig } = input;
  const rowsByManeuverIndex = buildRowsByManeuverIndex(input);
  return splitTripIntoDays(trip.waypoints, route).flatMap((day) => {
    const { dayNumber, firstLegIndex, lastLegIndex } = day;
    const rows: SheetRow[] = [
      { kind: 'section', text: t('directions.day', { dayNumber }), details: [describeDrive(day, rig.units)] },
    ];
    if (firstLegIndex === 0) {
      rows.push(buildStopRow(input, 0));
    }
    for (let legIndex = firstLegIndex; legIndex <= lastLegIndex; legIndex++) {
      const { name } = trip.waypoints[legIndex + 1];
      const legTotals = firstLegIndex === lastLegIndex ? [] : [describeDrive(route.legs[legIndex], rig.units)];
      const maneuvers = route.maneuvers.filter((maneuver) => maneuver.legIndex === legIndex);
      rows.push(
        { kind: 'leg', text: t('directions.leg', { name }), details: legTotals },
        ...maneuvers.flatMap(({ index }) => rowsByManeuverIndex[index]),
      );
    }
    return rows;
  });
}
