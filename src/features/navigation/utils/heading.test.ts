import { KINGMAN } from '../../../testing/builders';
import { applyFixToHeading, INITIAL_HEADING_STATE, selectHeadingDeg } from './heading';

function buildEastboundFix(speedMps: number) {
  return { ...KINGMAN, accuracyM: 5, courseDeg: 90, speedMps, timestampMs: 0 };
}

test.each([
  ['the compass while parked', 200, 0, 200],
  ['a compass that agrees with the course', 100, 25, 100],
  ['the course without a compass', null, 25, 90],
  ['the course when the compass disagrees at road speed', 200, 25, 90],
  ['the compass while reversing slowly', 270, 2, 270],
])('the heading follows %s', (_, compassDeg, speedMps, expectedDeg) => {
  const state = applyFixToHeading({ ...INITIAL_HEADING_STATE, compassDeg }, buildEastboundFix(speedMps));

  expect(selectHeadingDeg(state)).toBe(expectedDeg);
});

test('a disturbed compass stays ignored when the vehicle stops', () => {
  const fixes = [buildEastboundFix(25), buildEastboundFix(0)];

  const state = fixes.reduce(applyFixToHeading, { ...INITIAL_HEADING_STATE, compassDeg: 200 });

  expect(selectHeadingDeg(state)).toBe(90);
});
