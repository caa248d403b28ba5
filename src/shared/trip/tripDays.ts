import type { Route, Waypoint } from '../api/types';

export interface TripDay {
  dayNumber: number;
  firstLegIndex: number;
  lastLegIndex: number;
  distanceMi: number;
  durationMin: number;
}

/** Groups the legs into days. A day ends at each overnight waypoint; leg `n` starts at waypoint `n`. */
export function splitTripIntoDays(waypoints: readonly Waypoint[], route: Pick<Route, 'legs'>): TripDay[] {
  const days: TripDay[] = [];
  route.legs.forEach(({ distanceMi, durationMin }, legIndex) => {
    const day = days.at(-1);
    if (day === undefined || waypoints[legIndex]?.kind === 'overnight') {
      days.push({
        dayNumber: days.length + 1,
        firstLegIndex: legIndex,
        lastLegIndex: legIndex,
        distanceMi,
        durationMin,
      });
    } else {
      day.lastLegIndex = legIndex;
      day.distanceMi += distanceMi;
      day.durationMin += durationMin;
    }
  });
  return days;
}
