import type { UnitSystem } from '../../../shared/api/types';
import { convertMiles } from '../../../shared/format/travel';
import type { FuelGap } from '../../../shared/trip/fuelGaps';
import type { DayEnd } from './dayEnds';
import type { ListedStop } from './listedStops';

/** In miles or kilometers. */
const GROUP_LENGTHS: Record<UnitSystem, number> = { imperial: 50, metric: 100 };

/** `start` and `end` are in the driver's distance unit. */
export interface GroupItem {
  type: 'group';
  key: string;
  start: number;
  end: number;
  stopCount: number;
}

type RouteItem = { key: string; routeMile: number } & (
  { type: 'stop'; stop: ListedStop } | { type: 'gap'; gap: FuelGap } | { type: 'dayEnd'; dayEnd: DayEnd }
);

export type ListItem =
  | GroupItem
  | RouteItem
  | { type: 'blockedSummary'; key: string; stopCount: number; isExpanded: boolean }
  | { type: 'blockedStop'; key: string; stop: ListedStop }
  | { type: 'footer'; key: string };

interface ListContent {
  stops: readonly ListedStop[];
  gaps: readonly FuelGap[];
  dayEnds: readonly DayEnd[];
  distanceMi: number;
  units: UnitSystem;
}

/** The sort is stable, so a rule follows the stops at its own mile. */
function sortRouteItems({ stops, gaps, dayEnds }: ListContent): RouteItem[] {
  const getRuleMile = ({ waypointId, routeMile }: DayEnd): number =>
    stops.find(({ waypoint }) => waypoint?.id === waypointId)?.routeMile ?? routeMile;
  return [
    ...stops.map((stop): RouteItem => ({ type: 'stop', key: stop.key, routeMile: stop.routeMile, stop })),
    ...gaps.map((gap, index): RouteItem => ({ type: 'gap', key: `gap:${index}`, routeMile: gap.startMile, gap })),
    ...dayEnds.map((dayEnd): RouteItem => ({
      type: 'dayEnd',
      key: `day:${dayEnd.dayNumber}`,
      routeMile: getRuleMile(dayEnd),
      dayEnd,
    })),
  ].sort((first, second) => first.routeMile - second.routeMile);
}

/** Stops and rules in route order, with a header before the first stop of each group. */
export function buildRouteItems(content: ListContent): ListItem[] {
  const { stops, distanceMi, units } = content;
  if (stops.length === 0) {
    return [];
  }
  const groupLength = GROUP_LENGTHS[units];
  const routeLength = Math.max(1, Math.round(convertMiles(distanceMi, units)));
  const items: ListItem[] = [];
  let group: GroupItem | undefined;
  for (const item of sortRouteItems(content)) {
    if (item.type === 'stop') {
      const position = Math.min(convertMiles(item.routeMile, units), routeLength - 1);
      const start = Math.floor(position / groupLength) * groupLength;
      if (group?.start !== start) {
        group = {
          type: 'group',
          key: `group:${start}`,
          start,
          end: Math.min(start + groupLength, routeLength),
          stopCount: 0,
        };
        items.push(group);
      }
      group.stopCount += 1;
    }
    items.push(item);
  }
  return items;
}

export function buildBlockedItems(stops: readonly ListedStop[], isExpanded: boolean): ListItem[] {
  if (stops.length === 0) {
    return [];
  }
  const stopItems = stops.map((stop): ListItem => ({ type: 'blockedStop', key: `blocked:${stop.key}`, stop }));
  return [
    { type: 'blockedSummary', key: 'blocked', stopCount: stops.length, isExpanded },
    ...(isExpanded ? stopItems : []),
  ];
}
