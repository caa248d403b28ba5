import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { ensureSampleRegion } from '../../dev/sampleRegion';
import { createRandom } from '../../dev/sampleRegion/random';
import { startStack } from '../../dev/stack';
import { createGuestClient } from '../../dev/stack/apiClient';
import { listTowns } from '../../dev/towns/towns';
import { STACK_START_TIMEOUT_MS } from '../support/fixtures';

const MOTORHOME = {
  heightIn: 150,
  lengthFt: 40,
  widthIn: 102,
  weightLb: 21_000,
  fuelType: 'diesel',
  rangeMi: 200,
  units: 'imperial',
  isTowing: false,
};
const LARGEST_RIG = { ...MOTORHOME, heightIn: 180, lengthFt: 65, widthIn: 108, weightLb: 80_000, isTowing: true };
const VAN = { ...MOTORHOME, heightIn: 110, lengthFt: 22, weightLb: 9000 };
const TOWN_PAIR_COUNT = 20;
const FAILED_ROUTE_COUNT = 20;
const MAX_ROUTER_GROWTH_KB = 100_000;

let stack;
let client;

test.beforeAll(async () => {
  test.setTimeout(STACK_START_TIMEOUT_MS);
  stack = await startStack({ extractPath: await ensureSampleRegion() });
  client = await createGuestClient(stack.server.url);
});

test.afterAll(() => stack?.stop());

async function getJson(path, params) {
  return (await client.get(path, { params })).data;
}

async function planRoute(rig, towns) {
  return (await client.post('/route', { rig, waypoints: towns.map(({ lat, lon }) => ({ lat, lon })) })).data;
}

async function planDenverToMoab(rig) {
  const searches = await Promise.all(['denver co', 'Moab, Utah'].map((q) => getJson('/geocode', { q })));
  return planRoute(
    rig,
    searches.map(({ results }) => results[0]),
  );
}

async function listStops({ routeId }, category) {
  const getStopList = () => getJson('/places/along', { routeId, category });
  await expect.poll(async () => (await getStopList()).isComplete).toBe(true);
  return (await getStopList()).stops;
}

async function findOvernightStop(name) {
  const stops = await listStops(await planDenverToMoab(MOTORHOME), 'overnight');
  return stops.find(({ place }) => place.name === name);
}

async function requestOffshoreRoutes() {
  const body = JSON.stringify({ costing: 'truck', locations: [-140, -141].map((lon) => ({ lat: 30, lon })) });
  for (let index = 0; index < FAILED_ROUTE_COUNT; index++) {
    expect((await fetch(`${stack.router.url}/route`, { method: 'POST', body })).status).toBe(400);
  }
}

function measureRouterMemoryKb() {
  return Number(execFileSync('ps', ['-o', 'rss=', '-p', String(stack.router.childProcess.pid)], { encoding: 'utf8' }));
}

test("failed routes do not grow the router's memory", async () => {
  await requestOffshoreRoutes();
  const initialMemoryKb = measureRouterMemoryKb();

  await requestOffshoreRoutes();

  expect(measureRouterMemoryKb() - initialMemoryKb).toBeLessThan(MAX_ROUTER_GROWTH_KB);
});

test('every town is on a road', async () => {
  const response = await fetch(`${stack.router.url}/towns.json`);

  expect((await response.json()).length).toBe(listTowns().length);
});

test('the largest rig can travel between random towns', async () => {
  const random = createRandom(1);
  const towns = listTowns();

  for (let index = 0; index < TOWN_PAIR_COUNT; index++) {
    const route = await planRoute(LARGEST_RIG, [random.pickItem(towns), random.pickItem(towns)]);
    expect(route.warnings.map(({ kind }) => kind)).not.toContain('ends_short');
  }
});

for (const [rigName, rig, expectedRoadName] of [
  ['van', VAN, 'Dewey Bridge Road'],
  ['motorhome', MOTORHOME, 'Moab Truck Route'],
]) {
  test(`a ${rigName} reaches Moab by ${expectedRoadName}`, async () => {
    const route = await planDenverToMoab(rig);

    expect(route.maneuvers.map(({ roadName }) => roadName)).toContain(expectedRoadName);
  });
}

for (const [name, expectedCause] of [
  ['Aspen Hollow Campground', 'place_restriction'],
  ['Old Trestle RV Park', 'access_restriction'],
]) {
  test(`${name} is blocked with cause ${expectedCause}`, async () => {
    expect(await findOvernightStop(name)).toMatchObject({ fits: false, block: { cause: expectedCause } });
  });
}

test('the last 160 mi to Moab have no fuel', async () => {
  const route = await planDenverToMoab(MOTORHOME);

  const stops = await listStops(route, 'fuel');

  expect(route.distanceMi - stops.at(-1).routeMile).toBeGreaterThan(160);
});

test('the server reads a three-day forecast from the weather fake', async () => {
  const { place } = await findOvernightStop('Red Canyon RV Resort');

  const weather = await getJson(`/weather/${encodeURIComponent(place.id)}`);

  expect(weather).toMatchObject({ tempF: expect.any(Number), areAlertsKnown: true });
  expect(weather.forecast).toHaveLength(3);
});
