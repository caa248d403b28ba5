import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test as base } from '@playwright/test';
import { OsmDocument } from '../../dev/sampleRegion/osmDocument';
import { startStack } from '../../dev/stack';
import { computeCacheKey, ensureCacheDirectory } from '../../dev/stack/cache';
import type { Route, RouteRequest } from '../../src/shared/api/types';
import { decodePolyline } from '../../src/shared/geometry/routeLine';
import { STACK_START_TIMEOUT_MS } from '../support/fixtures';
import { RoutingClient } from './client';
import { passesPoint } from './geometry';
import { Island, type Layout, type Offset } from './island';
import { EASTBOUND } from './layouts';
import { MOTORHOME } from './rigs';
import { AVOIDED_CASES, PASSED_CASES, REFUSED_CASES, type RouteCase } from './routeCases';
import {
  BLOCKED_CASES,
  REACHABLE_CASES,
  STATION_AT_EXIT,
  STATION_BEFORE_TRACK,
  STATION_BESIDE_MOTORWAY,
} from './stopCases';
import { TRIP_LAYOUTS } from './tripLayouts';
import { WARNING_CASES } from './warningCases';

const FILE_NAME = 'restrictions.osm';
const ISLANDS_PER_ROW = 12;
/** Wider than any island plus the stop corridor. */
const ISLAND_SPACING_DEG = 0.25;

const cases = [AVOIDED_CASES, PASSED_CASES, REFUSED_CASES, WARNING_CASES, REACHABLE_CASES, BLOCKED_CASES].flat();
const layouts = [
  ...cases.map(({ layout }) => layout),
  ...Object.values(TRIP_LAYOUTS),
  STATION_AT_EXIT,
  STATION_BEFORE_TRACK,
  STATION_BESIDE_MOTORWAY,
];

const network = new OsmDocument();
const islands = new Map<Layout, Island>();
for (const layout of new Set(layouts)) {
  const island = new Island(network, {
    lat: 38.1 + Math.floor(islands.size / ISLANDS_PER_ROW) * ISLAND_SPACING_DEG,
    lon: -100.9 + (islands.size % ISLANDS_PER_ROW) * ISLAND_SPACING_DEG,
  });
  layout(island);
  islands.set(layout, island);
}

export function getIsland(layout: Layout): Island {
  const island = islands.get(layout);
  if (island === undefined) {
    throw new Error('layout is not in the network: add it to `layouts`');
  }
  return island;
}

export function buildRequest({
  layout,
  rig = MOTORHOME,
  waypoints = EASTBOUND,
}: Omit<RouteCase, 'title'>): RouteRequest {
  return { rig, waypoints: getIsland(layout).locateAll(waypoints) };
}

export function passesOffset(route: Route, layout: Layout, offset: Offset): boolean {
  return passesPoint(decodePolyline(route.routeGeometry), getIsland(layout).locate(offset));
}

async function ensureExtract(): Promise<string> {
  const xml = network.formatXml();
  const directory = await ensureCacheDirectory(`restrictions-${computeCacheKey(xml)}`, (buildDirectory) =>
    writeFile(path.join(buildDirectory, FILE_NAME), xml),
  );
  return path.join(directory, FILE_NAME);
}

export const test = base.extend<object, { client: RoutingClient }>({
  client: [
    async ({}, use) => {
      const stack = await startStack({ extractPath: await ensureExtract() });
      await use(await RoutingClient.connect(stack.server.url));
      await stack.stop();
    },
    { scope: 'worker', timeout: STACK_START_TIMEOUT_MS },
  ],
});
