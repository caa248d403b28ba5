import './mockListLayout';
import { screen } from '@testing-library/react-native';
import type { RigProfile, Stop, Trip, WaypointKind } from '../../../shared/api/types';
import { buildPlannedTrip, buildRig, buildRoute, buildWaypoint } from '../../../testing/builders';
import type { Handlers } from '../../../testing/fakeApi';
import { renderApp } from '../../../testing/renderApp';
import { requireTrip } from '../../../store/trips/tripStore';
import { buildDetour, getRoadPoint } from './stopBuilders';

export const TRIP_ID = 'trip-1';

interface StopsOptions {
  overnight?: Stop[];
  fuel?: Stop[];
  /** The waypoints' positions on a straight road. */
  roadMiles?: number[];
  rig?: Partial<RigProfile>;
  trip?: Partial<Trip>;
  handlers?: Handlers;
}

function getWaypointKind(index: number, waypointCount: number): WaypointKind {
  if (index === 0) {
    return 'origin';
  }
  return index === waypointCount - 1 ? 'destination' : 'via';
}

/** Opens Stops Along Route on its Overnight tab. */
export function renderStops({
  overnight = [],
  fuel = [],
  roadMiles = [0, 300],
  rig,
  trip,
  handlers,
}: StopsOptions = {}) {
  const waypoints = roadMiles.map((mile, order) =>
    buildWaypoint({
      order,
      kind: getWaypointKind(order, roadMiles.length),
      name: `Town ${mile}`,
      ...getRoadPoint(mile),
    }),
  );
  const route = buildRoute(trip?.waypoints ?? waypoints);
  return renderApp({
    rig: buildRig(rig),
    trips: [buildPlannedTrip(route, { id: TRIP_ID, waypoints, ...trip })],
    routes: [route],
    stack: [{ name: 'Stops', params: { tripId: TRIP_ID } }],
    handlers: {
      'GET /places/along': ({ params }) => ({ stops: params.category === 'fuel' ? fuel : overnight, isComplete: true }),
      'GET /places/detours': ({ params }) => ({
        detours: [...overnight, ...fuel]
          .filter(({ place }) => params.placeIds.split(',').includes(place.id))
          .map((stop) => buildDetour(stop)),
      }),
      ...handlers,
    },
  });
}

export async function renderFuelStops(options: StopsOptions) {
  const app = await renderStops(options);
  await app.user.press(await screen.findByRole('tab', { name: /^Fuel/ }));
  return app;
}

export function listWaypointNames() {
  return requireTrip(TRIP_ID).waypoints.map(({ name }) => name);
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
