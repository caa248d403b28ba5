import { buildLongSheetInput } from '../testing/sheetInput';
import { buildDirectionsSheet } from './directionsSheet';
import { splitIntoImagePages } from './imagePages';

const buildSheet = (maneuverCount: number) => buildDirectionsSheet(buildLongSheetInput(maneuverCount));

test('1,000 maneuvers are split into bounded pages with every row once, in order', () => {
  const sheet = buildSheet(1000);

  const pages = splitIntoImagePages(sheet);

  expect(Math.max(...pages.map((rows) => rows.length))).toBeLessThanOrEqual(20);
  expect(pages.flatMap((rows) => rows.slice(0, -1))).toEqual(sheet.rows.slice(0, -1));
});

test('each page ends with the credit, the title and its number', () => {
  expect(splitIntoImagePages(buildSheet(20)).map((rows) => rows.at(-1))).toMatchObject([
    { kind: 'credit', details: ['Kingman to Holbrook · Page 1 of 2'] },
    { kind: 'credit', details: ['Kingman to Holbrook · Page 2 of 2'] },
  ]);
});

test('a stop is never separated from the maneuver that reaches it', () => {
  for (let maneuverCount = 2; maneuverCount < 40; maneuverCount++) {
    const firstKinds = splitIntoImagePages(buildSheet(maneuverCount)).map(([row]) => row.kind);

    expect(firstKinds).not.toContain('stop');
  }
});

test('a warning is never separated from its step', () => {
  const { title, rows } = buildSheet(100);
  const warningRow = { kind: 'warning' as const, text: 'Water crossing', details: [] };
  const rowsWithWarnings = rows.flatMap((row) => (row.step ? [row, warningRow, warningRow, warningRow] : row));

  const firstKinds = splitIntoImagePages({ title, rows: rowsWithWarnings }).map(([row]) => row.kind);

  expect(firstKinds).not.toContain('warning');
});
