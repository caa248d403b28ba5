import {
  buildPlannedTrip,
  buildRig,
  buildRoute,
  buildWaypoint,
  FLAGSTAFF,
  HOLBROOK,
  KINGMAN,
} from '../../../testing/builders';
import type { SheetInput } from '../utils/types';

export const MARKUP_NAME = `Bob's <RV> & "Camp"`;

/** A two-day trip with a fuel stop and an overnight stop. */
export function buildSheetInput({ title = '', campName = 'Pine RV' } = {}): SheetInput {
  const waypoints = [
    buildWaypoint({ order: 0, kind: 'origin', name: 'Kingman, AZ', ...KINGMAN }),
    buildWaypoint({ order: 1, kind: 'fuel', name: 'Seligman Fuel', lat: 35.3256, lon: -112.8774, side: 'left' }),
    buildWaypoint({
      order: 2,
      kind: 'overnight',
      name: campName,
      ...FLAGSTAFF,
      side: 'right',
      phone: '928-555-0142',
    }),
    buildWaypoint({ order: 3, kind: 'destination', name: 'Holbrook, AZ', ...HOLBROOK }),
  ];
  const route = buildRoute(waypoints);
  return { trip: buildPlannedTrip(route, { title, waypoints }), route, rig: buildRig(), fuelGaps: [] };
}

export function buildLongSheetInput(turnCount: number): SheetInput {
  const [departure, arrival] = buildRoute().maneuvers;
  const turns = Array.from({ length: turnCount }, (_, index) => ({
    ...departure,
    index,
    instruction: `Turn onto Road ${index + 1}.`,
  }));
  const route = buildRoute(undefined, { maneuvers: [...turns, { ...arrival, index: turnCount }] });
  return { trip: buildPlannedTrip(route), route, rig: buildRig(), fuelGaps: [] };
}
