// Checks labelled routes and stops through the real server and Valhalla. See docs/routing.md.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startStack } from '../../dev/stack';
import type { Coordinate, Rig, RouteRequest, StopCategory } from '../../src/shared/api/types';
import { measureDistanceM } from '../../src/shared/geometry/distance';
import { decodePolyline } from '../../src/shared/geometry/routeLine';
import { RoutingClient } from './client';
import { measureSharedLengthM, passesPoint } from './geometry';
import { MOTORHOME } from './rigs';

const MAX_END_POINT_GAP_M = 100;
const MIN_SHARED_LENGTH_M = 30;

interface LabelledCase {
  id: string;
  rig: Partial<Rig>;
  origin: Coordinate;
  destination: Coordinate;
}

interface RouteCase extends LabelledCase {
  expected: 'avoid' | 'use' | 'refuse' | 'avoid-or-refuse';
  probe: Coordinate;
  /** The restricted way and its extract, for a case on a real map. */
  geometry?: Coordinate[];
  extract?: string;
}

interface StopCase extends LabelledCase {
  expected: 'fits' | 'blocked';
  category: StopCategory;
  placeName: string;
}

type Verdict = 'correct' | 'violation' | 'wrongRefusal' | 'needlessDetour' | 'wrongStop';

function buildRequest({ rig, origin, destination }: LabelledCase): RouteRequest {
  return { rig: { ...MOTORHOME, ...rig }, waypoints: [origin, destination] };
}

function passesRestriction(line: Coordinate[], { probe, geometry }: RouteCase): boolean {
  if (geometry === undefined) {
    return passesPoint(line, probe);
  }
  const wayLengthM = measureSharedLengthM(geometry, geometry);
  return measureSharedLengthM(line, geometry) >= Math.min(MIN_SHARED_LENGTH_M, wayLengthM / 2);
}

async function checkRoute(client: RoutingClient, routeCase: RouteCase): Promise<Verdict> {
  const { origin, destination, expected } = routeCase;
  const refusalVerdict = expected === 'avoid' || expected === 'use' ? 'wrongRefusal' : 'correct';
  const { route } = await client.requestRoute(buildRequest(routeCase));
  if (route === undefined) {
    return refusalVerdict;
  }
  const line = decodePolyline(route.routeGeometry);
  const isPassed = passesRestriction(line, routeCase);
  if (isPassed && expected !== 'use') {
    return 'violation';
  }
  if (Math.max(measureDistanceM(line[0], origin), measureDistanceM(line.at(-1)!, destination)) > MAX_END_POINT_GAP_M) {
    return refusalVerdict;
  }
  if (expected === 'refuse') {
    return 'violation';
  }
  return expected === 'use' && !isPassed ? 'needlessDetour' : 'correct';
}

async function checkStop(client: RoutingClient, stopCase: StopCase): Promise<Verdict> {
  const stops = await client.listStops(await client.planRoute(buildRequest(stopCase)), stopCase.category);
  const stop = stops.find(({ place }) => place.name === stopCase.placeName);
  const isCorrect = stopCase.expected === 'fits' ? stop?.fits : stop?.fits === false && stop.blockReason;
  return isCorrect ? 'correct' : 'wrongStop';
}

async function checkExtract(extractPath: string, cases: (RouteCase | StopCase)[]): Promise<Record<Verdict, number>> {
  const counts = { correct: 0, violation: 0, wrongRefusal: 0, needlessDetour: 0, wrongStop: 0 };
  const stack = await startStack({ extractPath });
  try {
    const client = await RoutingClient.connect(stack.server.url);
    for (const testCase of cases) {
      const verdict = await ('placeName' in testCase ? checkStop(client, testCase) : checkRoute(client, testCase));
      counts[verdict] += 1;
      if (verdict !== 'correct') {
        console.error(`${testCase.id}: ${verdict}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await stack.stop();
  }
  return counts;
}

async function checkDirectory(dataDirectory: string): Promise<void> {
  const caseDirectory = path.join(dataDirectory, 'restriction-cases');
  const readCases = <Case>(name: string): Case[] => JSON.parse(readFileSync(path.join(caseDirectory, name), 'utf8'));

  const syntheticCases = [...readCases<RouteCase>('cases.json'), ...readCases<StopCase>('stop-cases.json')];
  const counts: Record<string, Record<Verdict, number>> = {
    network: await checkExtract(path.join(caseDirectory, 'network.osm.pbf'), syntheticCases),
  };
  const realCases = readCases<Required<RouteCase>>('real-cases.json');
  for (const extract of new Set(realCases.map((realCase) => realCase.extract))) {
    const extractPath = path.join(dataDirectory, 'data', 'extracts', `${extract}.osm.pbf`);
    counts[extract] = await checkExtract(
      extractPath,
      realCases.filter((realCase) => realCase.extract === extract),
    );
  }
  console.table(counts);
}

if (process.argv.length !== 3) {
  console.error('usage: npm run check:restrictions -- DATA_DIRECTORY');
  process.exit(2);
}
checkDirectory(path.resolve(process.argv[2])).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
