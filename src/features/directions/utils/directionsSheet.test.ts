import { buildRig } from '../../../testing/builders';
import { buildSheetInput } from '../testing/sheetInput';
import { buildDirectionsSheet, type SheetInput, type SheetRowKind } from './directionsSheet';

function listRows(kind: SheetRowKind, overrides: Partial<SheetInput> = {}) {
  return buildDirectionsSheet({ ...buildSheetInput(), ...overrides }).rows.filter((row) => row.kind === kind);
}

test('a day ends at each overnight stop', () => {
  const { rows } = buildDirectionsSheet(buildSheetInput());

  const outline = rows.filter(({ kind }) => kind === 'section' || kind === 'stop').map(({ text }) => text);

  expect(outline).toEqual(['Day 1', 'Kingman, AZ', 'Seligman Fuel', 'Pine RV', 'Day 2', 'Holbrook, AZ']);
});

test('maneuvers are numbered across days', () => {
  expect(listRows('maneuver').map(({ step }) => step?.number)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a stop lists its side, exit and phone number where known', () => {
  expect(listRows('stop').flatMap(({ details }) => details)).toEqual([
    'Start',
    'Fuel · Left side of the route',
    'Overnight · Right side of the route · Exit 185 · 928-555-0142',
    'Destination',
  ]);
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

test('a fuel gap is a warning', () => {
  const fuelGaps = [{ startMile: 0, endMile: 140, distanceMi: 140, lastStop: null }];

  expect(listRows('warning', { fuelGaps })).toMatchObject([{ text: 'No fuel for the first 140 mi' }]);
});

test('missing fuel data is a warning', () => {
  expect(listRows('warning', { fuelGaps: null })).toMatchObject([{ text: 'Fuel not checked' }]);
});

test('the credit has the contributors, the license and the address', () => {
  expect(listRows('credit')[0].text).toMatch(
    /© OpenStreetMap contributors.*Open Database License.*https:\/\/www\.openstreetmap\.org\/copyright/,
  );
});
