import { t } from '../../i18n';
import type { Coordinate, Route, RouteWarning, UnitSystem, Waypoint } from '../api/types';
import type { IconName } from '../components/Icon';
import { formatClearance } from '../format/dimensions';
import { formatDistance, formatInlineRouteMile, formatRouteMile } from '../format/travel';
import { getPointAtMile, getRouteLine } from '../geometry/routeLine';
import type { FuelGap } from './fuelGaps';

type WarningKind = RouteWarning['kind'] | 'fuel_gap';

/** In order of severity, highest first. */
const WARNING_ICONS: Record<WarningKind, IconName> = {
  low_clearance: 'arrow-collapse-vertical',
  unmeasured_clearance: 'arrow-collapse-vertical',
  unreadable_restriction: 'sign-caution',
  ford: 'waves',
  seasonal_closure: 'snowflake-alert',
  truck_ban: 'truck-alert',
  fuel_gap: 'gas-station-off',
  ends_short: 'map-marker-alert',
  turn_around: 'backup-restore',
  u_turn: 'arrow-u-down-left',
  sharp_turn: 'arrow-right-top',
  rough_road: 'terrain',
  unpaved: 'road-variant',
  ferry: 'ferry',
};
const KINDS_BY_SEVERITY = Object.keys(WARNING_ICONS);
const MIN_DISPLAYED_DISTANCE_MI = 0.1;

export interface WarningLocation {
  routeMile: number;
  coordinate: Coordinate;
}

/** `routeMile` and `coordinate` are those of the first location. */
export interface TripWarning extends WarningLocation {
  id: string;
  kind: WarningKind;
  title: string;
  detail?: string;
  icon: IconName;
  /** Every occurrence of a grouped warning, in route order. */
  locations: WarningLocation[];
  /** Where a fuel gap ends. */
  endMile?: number;
}

interface WarningSources {
  route: Route;
  waypoints: Waypoint[];
  fuelGaps: FuelGap[];
  units: UnitSystem;
}

function getGroupKey(warning: RouteWarning): string {
  switch (warning.kind) {
    case 'sharp_turn':
    case 'u_turn':
      return `${warning.kind}:${warning.legIndex}`;
    case 'turn_around':
    case 'ends_short':
      return `${warning.kind}:${warning.waypointIndex}`;
    case 'low_clearance':
      return `${warning.kind}:${warning.heightIn}`;
    case 'unreadable_restriction':
      return `${warning.kind}:${warning.restrictionKind}:${warning.tagValue}`;
    default:
      return warning.kind;
  }
}

function formatGroupTitle(group: RouteWarning[], { waypoints, units }: WarningSources): string {
  const [warning] = group;
  const count = group.length;
  const getName = (waypointIndex: number): string => waypoints[waypointIndex]?.name ?? t('warnings.unnamedStop');
  switch (warning.kind) {
    case 'low_clearance':
      return t('warnings.low_clearance', { count, height: formatClearance(warning.heightIn, units) });
    case 'unreadable_restriction':
      return t('warnings.unreadable_restriction', {
        subject: t(`warnings.subjects.${warning.restrictionKind}`),
        value: warning.tagValue,
      });
    case 'turn_around':
      return t('warnings.turn_around', { name: getName(warning.waypointIndex) });
    case 'ends_short':
      return t(warning.waypointIndex === 0 ? 'warnings.startsAway' : 'warnings.ends_short', {
        name: getName(warning.waypointIndex),
        distance: formatDistance(warning.distanceMi, units),
      });
    case 'unpaved': {
      const totalMi = group.reduce((sum, other) => sum + (other.kind === 'unpaved' ? other.distanceMi : 0), 0);
      return t('warnings.unpaved', { distance: formatDistance(Math.max(MIN_DISPLAYED_DISTANCE_MI, totalMi), units) });
    }
    default:
      return t(`warnings.${warning.kind}`, { count });
  }
}

function formatGroupDetail(group: RouteWarning[], units: UnitSystem): string {
  const start = formatRouteMile(group[0].routeMile, units);
  const end = formatInlineRouteMile(group[group.length - 1].routeMile, units);
  const position = start.toLowerCase() === end ? start : t('warnings.mileRange', { start, end });
  const { roadName } = group[0];
  const isOnOneRoad = roadName !== null && group.every((warning) => warning.roadName === roadName);
  return isOnOneRoad ? t('restrictions.onRoad', { description: position, roadName }) : position;
}

function listRouteWarnings(sources: WarningSources): TripWarning[] {
  const groupsByKey = new Map<string, RouteWarning[]>();
  for (const warning of [...sources.route.warnings].sort((first, second) => first.routeMile - second.routeMile)) {
    const key = getGroupKey(warning);
    groupsByKey.set(key, [...(groupsByKey.get(key) ?? []), warning]);
  }
  return [...groupsByKey].map(([id, group]) => {
    const locations = group.map(({ routeMile, lat, lon }) => ({ routeMile, coordinate: { lat, lon } }));
    const { kind } = group[0];
    return {
      ...locations[0],
      id,
      kind,
      title: formatGroupTitle(group, sources),
      detail: formatGroupDetail(group, sources.units),
      icon: WARNING_ICONS[kind],
      locations,
    };
  });
}

function buildFuelGapWarning(gap: FuelGap, { route, units }: WarningSources): TripWarning {
  const location = { routeMile: gap.startMile, coordinate: getPointAtMile(getRouteLine(route), gap.startMile) };
  const distance = formatDistance(gap.distanceMi, units);
  const texts = gap.lastStop
    ? {
        title: t('warnings.fuelGap', { distance, position: formatInlineRouteMile(gap.startMile, units) }),
        detail: t('warnings.fillUpAt', { name: gap.lastStop.place.name }),
      }
    : { title: t('warnings.fuelGapFromStart', { distance }), detail: t('warnings.fillUpBeforeLeaving') };
  return {
    ...location,
    ...texts,
    id: `fuel_gap:${gap.startMile}`,
    kind: 'fuel_gap',
    icon: WARNING_ICONS.fuel_gap,
    locations: [location],
    endMile: gap.endMile,
  };
}

/** The trip's warnings in the driver's units, most severe first, with repeats grouped. */
export function listTripWarnings(sources: WarningSources): TripWarning[] {
  const warnings = [...listRouteWarnings(sources), ...sources.fuelGaps.map((gap) => buildFuelGapWarning(gap, sources))];
  return warnings.sort(
    (first, second) =>
      KINDS_BY_SEVERITY.indexOf(first.kind) - KINDS_BY_SEVERITY.indexOf(second.kind) ||
      first.routeMile - second.routeMile,
  );
}
