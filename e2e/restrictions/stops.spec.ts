import { expect } from '@playwright/test';
import { decodePolyline } from '../../src/shared/geometry/routeLine';
import type { RoutingClient } from './client';
import { buildRequest, getIsland, test } from './fixtures';
import { passesPoint } from './geometry';
import type { RouteCase } from './routeCases';
import {
  BLOCKED_CASES,
  FORECOURT,
  REACHABLE_CASES,
  STATION_AT_EXIT,
  STATION_BEFORE_TRACK,
  STATION_BESIDE_MOTORWAY,
} from './stopCases';

async function planStop(client: RoutingClient, routeCase: Omit<RouteCase, 'title'>) {
  const request = buildRequest(routeCase);
  const route = await client.planRoute(request);
  const [stop] = await client.listStops(route, 'fuel');
  return { request, route, stop, detour: await client.getDetour(route, stop.place.id) };
}

for (const routeCase of REACHABLE_CASES) {
  test(`a stop with ${routeCase.title} fits`, async ({ client }) => {
    const { stop, detour } = await planStop(client, routeCase);

    expect(stop).toMatchObject({ fits: true, blockReason: null });
    expect(detour.detourMi).toBeGreaterThan(0.4);
  });
}

for (const { block, ...routeCase } of BLOCKED_CASES) {
  test(`a stop with ${routeCase.title} is blocked`, async ({ client }) => {
    const { stop } = await planStop(client, routeCase);

    expect(stop).toMatchObject({ fits: false, block });
  });
}

test('a detour from a motorway has its exit number and added distance', async ({ client }) => {
  const { detour } = await planStop(client, { layout: STATION_AT_EXIT });

  expect(detour).toMatchObject({ exitNumber: '12', detourMi: expect.closeTo(0.36) });
});

test('a stop between a motorway and a track has no access', async ({ client }) => {
  const { detour } = await planStop(client, { layout: STATION_BESIDE_MOTORWAY });

  expect(detour).toMatchObject({ detourMi: null, block: { cause: 'no_access' } });
});

test('a detour ends on the access road and not on a nearer track', async ({ client }) => {
  const { detour } = await planStop(client, { layout: STATION_BEFORE_TRACK });

  expect(passesPoint(decodePolyline(detour.geometry!), getIsland(STATION_BEFORE_TRACK).locate(FORECOURT))).toBe(true);
});

for (const [title, layout] of [
  ['at an exit', STATION_AT_EXIT],
  ['beside a track', STATION_BEFORE_TRACK],
] as const) {
  test(`adding a stop ${title} lengthens the trip by its detour`, async ({ client }) => {
    const { request, route, stop, detour } = await planStop(client, { layout });
    const [origin, destination] = request.waypoints;
    const { id: placeId, lat, lon } = stop.place;

    const longerRoute = await client.planRoute({ ...request, waypoints: [origin, { lat, lon, placeId }, destination] });

    expect(longerRoute.distanceMi - route.distanceMi).toBeCloseTo(detour.detourMi!);
    expect(longerRoute.durationMin - route.durationMin).toBeCloseTo(detour.detourMin!, 0);
  });
}
