import { SimulatedDrive } from '../testing/driveSimulation';
import { buildPlan, type Step } from '../testing/planBuilder';
import { LOW_CLEARANCE_ROUTE } from '../testing/plans';
import { formatUtterance } from './promptText';

function listUtterances(distanceBetweenTurnsM: number): string[] {
  const steps: Step[] = [
    { kind: 'depart', distanceM: 500 },
    { kind: 'left', roadName: 'Elm', distanceM: distanceBetweenTurnsM },
    { kind: 'right', roadName: 'Oak', distanceM: 500 },
    { kind: 'arrive' },
  ];
  const drive = new SimulatedDrive(buildPlan(steps));
  drive.driveRemainingLegs();
  return drive.effects
    .flatMap((effect) => (effect.type === 'speak' ? formatUtterance(effect.prompts, 'imperial') : []))
    .filter((text) => text.includes('Oak'));
}

test('a turn 20 m after another is spoken only with that one', () => {
  expect(listUtterances(20)).toEqual(['Turn left onto Elm. Then turn right onto Oak.']);
});

test('a turn 120 m after another is spoken with that one, and again by itself', () => {
  expect(listUtterances(120)).toEqual(['Turn left onto Elm. Then turn right onto Oak.', 'Turn right onto Oak.']);
});

test('a route that starts against the direction of travel says to turn around first', () => {
  const { route, stops } = buildPlan([{ kind: 'depart', roadName: 'Elm', distanceM: 500 }, { kind: 'arrive' }]);
  const warnings = [{ ...route.maneuvers[0], kind: 'turn_around' as const, waypointIndex: 0 }];
  const drive = new SimulatedDrive({ route: { ...route, warnings }, stops });

  drive.driveRemainingLegs();

  expect(formatUtterance(drive.listPrompts('depart'), 'imperial')).toBe(
    'Turn around where it’s safe, then drive on Elm.',
  );
});

test.each([
  ['imperial', '12 feet 9 inches'],
  ['metric', '3.90 meters'],
] as const)('a clearance is rounded down in %s units', (units, expectedText) => {
  const warning = { ...LOW_CLEARANCE_ROUTE.warnings[0], heightIn: 153.9 };

  expect(formatUtterance([{ kind: 'warning', warning, distanceMi: 1 }], units)).toContain(expectedText);
});
