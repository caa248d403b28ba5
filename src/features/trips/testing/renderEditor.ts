import { screen } from '@testing-library/react-native';
import type { GeocodeResult, Route, Trip, Waypoint } from '../../../shared/api/types';
import { requireTrip } from '../../../store/trips/tripStore';
import {
  buildPlannedTrip,
  buildRoute,
  buildTrip,
  buildWaypoint,
  FLAGSTAFF,
  HOLBROOK,
  KINGMAN,
} from '../../../testing/builders';
import type { Handlers } from '../../../testing/fakeApi';
import { renderApp, type RenderedApp } from '../../../testing/renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const TRIP_ID = buildTrip().id;
const TOWNS = Object.entries({ 'Kingman, AZ': KINGMAN, 'Flagstaff, AZ': FLAGSTAFF, 'Holbrook, AZ': HOLBROOK }).map(
  ([name, coordinate]): GeocodeResult => ({ name, ...coordinate, description: null, kind: 'town', placeId: null }),
);

export const EDITOR_STACK: AppOptions['stack'] = [{ name: 'TripEditor', params: { tripId: TRIP_ID } }];

export const EDITOR_HANDLERS: Handlers = {
  'GET /geocode': ({ params }) => ({ results: TOWNS.filter(({ name }) => name.startsWith(params.q)) }),
  'GET /routes/*/avoided-restrictions': () => ({ avoidedRestrictions: [] }),
};

/** Kingman, a stop in Flagstaff, and Holbrook. */
export function buildThreeWaypoints(stopOverrides: Partial<Waypoint> = {}): Waypoint[] {
  const [origin, destination] = buildTrip().waypoints;
  return [origin, buildWaypoint(stopOverrides), { ...destination, order: 2 }];
}

export function renderEditor(trip: Trip = buildTrip(), options: AppOptions = {}): Promise<RenderedApp> {
  const handlers = { ...EDITOR_HANDLERS, ...options.handlers };
  return renderApp({ trips: [trip], stack: EDITOR_STACK, ...options, handlers });
}

export function renderPlannedEditor({
  trip = {},
  route: routeOverrides,
  ...options
}: AppOptions & { trip?: Partial<Trip>; route?: Partial<Route> } = {}): Promise<RenderedApp> {
  const route = buildRoute(trip.waypoints, routeOverrides);
  return renderEditor(buildPlannedTrip(route, trip), { routes: [route], ...options });
}

export function getEditedTrip(): Trip {
  return requireTrip(TRIP_ID);
}

export function listWaypointNames(): string[] {
  return getEditedTrip().waypoints.map(({ name }) => name);
}

export async function pressButton(user: RenderedApp['user'], name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export async function chooseTown(user: RenderedApp['user'], rowName: string | RegExp, townName: string): Promise<void> {
  await pressButton(user, rowName);
  await user.paste(await screen.findByRole('searchbox'), townName);
  await pressButton(user, townName);
}
