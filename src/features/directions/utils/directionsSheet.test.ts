import type { RouteWarning } from '../../../shared/api/types';
import { buildRig, FLAGSTAFF } from '../../../testing/builders';
import { buildSheetInput } from '../testing/sheetInput';
import { buildDirectionsSheet } from './directionsSheet';
import type { SheetInput, SheetRowKind } from './types';

const WARNING_LOCATION = { ...FLAGSTAFF, legIndex: 1, roadName: null };

function listRows(kind: SheetRowKind, overrides: Partial<SheetInput> = {}) {
  return buildDirectionsSheet({ ...buildSheetInput(), ...overrides }).rows.filter((row) => row.kind === kind);
}

function buildRouteWithWarnings(warnings: RouteWarning[]) {
  return { ...buildSheetInput().route, warnings };
}

/** The step numbers and warning titles, in sheet order. */
function listStepsAndWarnings(overrides: Partial<SheetInput>) {
  const { rows } = buildDirectionsSheet({ ...buildSheetInput(), ...overrides });
  return rows.filter(({ kind, step }) => step || kind === 'warning').map(({ step, text }) => step?.number ?? text);
}

test('a day ends at each overnight stop', () => {
  const { rows } = buildDirectionsSheet(buildSheetInput());

  const outline = rows.filter(({ kind }) => kind === 'section' || kind === 'stop').map(({ text }) => text);

  expect(outline).toEqual(['Day 1', 'Kingman, AZ', 'Seligman Fuel', 'Pine RV', 'Day 2', 'Holbrook, AZ']);
});

test('maneuvers and arrivals are numbered across days', () => {
  expect(listRows('maneuver').map(({ step }) => step?.number)).toEqual([1, 3, 5]);
  expect(listRows('stop').map(({ step }) => step?.number)).toEqual([undefined, 2, 4, 6]);
});

test('a metric sheet has no imperial units', () => {
  const { rows } = buildDirectionsSheet({ ...buildSheetInput(), rig: buildRig({ units: 'metric' }) });

  expect(rows[0].details[1]).toBe('Routed for 3.81 m high, 12.2 m long, 2.59 m wide, 11,793 kg');
  expect(JSON.stringify(rows)).not.toMatch(/\b(mi|mile|ft|lb)\b/i);
});

test('a stale route has a notice and the dimensions that it was checked for', () => {
  const rig = buildRig({ heightIn: 162 });

  expect(listRows('header', { rig })[0].details[1]).toContain('12′ 6″ high');
  expect(listRows('notice', { rig }).map(({ text }) => text)).toEqual([
    'This route may not fit your rig',
    'Posted signs come first',
  ]);
});

test('warnings are grouped at the top and repeated after the step on which each occurs', () => {
  const route = buildRouteWithWarnings([
    { ...WARNING_LOCATION, kind: 'ford', routeMile: 100 },
    { ...WARNING_LOCATION, kind: 'ford', routeMile: 200 },
  ]);
  const title = 'Water crossing';

  expect(listStepsAndWarnings({ route })).toEqual(['2 water crossings', 1, 2, 3, title, 4, 5, title, 6]);
});

test('a fuel gap is a warning at the top and where it starts', () => {
  const fuelGaps = [{ startMile: 0, endMile: 140, distanceMi: 140, lastStop: null }];
  const title = 'No fuel for the first 140 mi';

  expect(listStepsAndWarnings({ fuelGaps })).toEqual([title, 1, title, 2, 3, 4, 5, 6]);
});

test('a route that stops short of an overnight stop says so on the day of arrival', () => {
  const routeMile = buildSheetInput().route.legs[1].endRouteMile;
  const route = buildRouteWithWarnings([
    { ...WARNING_LOCATION, kind: 'ends_short', waypointIndex: 2, distanceMi: 0.5, routeMile },
  ]);
  const title = 'The route stops 0.5 mi short of Pine RV';

  expect(listStepsAndWarnings({ route })).toEqual([title, 1, 2, 3, 4, title, 5, 6]);
});

test('a turn-around is noted only on its stop', () => {
  const route = buildRouteWithWarnings([
    { ...WARNING_LOCATION, kind: 'turn_around', waypointIndex: 2, routeMile: 137 },
  ]);

  expect(listRows('stop', { route })[2].details).toContain('You’ll need to turn around here');
  expect(listRows('warning', { route })).toEqual([]);
});

test('missing fuel data is a warning', () => {
  expect(listRows('warning', { fuelGaps: null })).toMatchObject([{ text: 'Fuel not checked' }]);
});

test('the credit has the contributors, the license and the address', () => {
  expect(listRows('credit')[0].text).toMatch(
    /© OpenStreetMap contributors.*Open Database License.*https:\/\/www\.openstreetmap\.org\/copyright/,
  );
});
