import { listDriveFaults } from '../testing/driveFaults';
import { createNoise, listLegFixes, SimulatedDrive } from '../testing/driveSimulation';
import { buildPlan } from '../testing/planBuilder';
import { CLOVERLEAF_PLAN, LOOP_PLAN, OUT_AND_BACK_PLAN, THREE_STOP_PLAN } from '../testing/plans';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

const SHORT_ROADS_PLAN = buildPlan([
  { kind: 'depart', distanceM: 12 },
  { kind: 'right', distanceM: 15 },
  { kind: 'left', distanceM: 900 },
  { kind: 'left', distanceM: 10 },
  { kind: 'right', distanceM: 15 },
  { kind: 'left', distanceM: 600 },
  { kind: 'right', distanceM: 15 },
  { kind: 'arrive' },
]);

describe.each(SEEDS)('with 15 m of noise from seed %i', (seed) => {
  test.each([
    ['a three-stop trip', THREE_STOP_PLAN],
    ['a cloverleaf', CLOVERLEAF_PLAN],
    ['an out-and-back', OUT_AND_BACK_PLAN],
    ['a loop', LOOP_PLAN],
    ['a route with turns a few meters apart', SHORT_ROADS_PLAN],
  ])('%s announces each maneuver once per stage and in order, prompts once per stop and never re-plans', (_, plan) => {
    const drive = new SimulatedDrive(plan, createNoise(seed));

    drive.driveRemainingLegs();

    expect(listDriveFaults(drive)).toEqual([]);
  });

  test('a highway exit is announced at every stage', () => {
    const drive = new SimulatedDrive(THREE_STOP_PLAN, createNoise(seed));

    drive.driveRemainingLegs();

    const exitPrompts = drive.listPrompts('maneuver').filter(({ maneuver }) => maneuver.kind === 'exit_right');
    expect(exitPrompts.map(({ stage }) => stage)).toEqual(['follow', 'early', 'prepare', 'final']);
  });

  test('a 2-minute signal loss causes no fault', () => {
    const drive = new SimulatedDrive(THREE_STOP_PLAN, createNoise(seed));
    const fixes = listLegFixes(THREE_STOP_PLAN.route).map((fix, second) =>
      second >= 100 && second < 220 ? null : fix,
    );

    drive.sendFixes(fixes);
    drive.dispatchEvent({ type: 'continue' });
    drive.driveRemainingLegs();

    expect(listDriveFaults(drive)).toEqual([]);
  });

  test('guidance resumes after a cloverleaf that was driven without a signal', () => {
    const drive = new SimulatedDrive(CLOVERLEAF_PLAN, createNoise(seed));
    const fixes = listLegFixes(CLOVERLEAF_PLAN.route).map((fix, second) =>
      second >= 180 && second < 300 ? null : fix,
    );

    drive.sendFixes(fixes);

    expect(drive.state.phase).toBe('arrived');
    expect(drive.countEffects('requestRoute')).toBe(0);
  });

  test('a wrong turn re-plans once, and the new route leads to the stop', () => {
    const drive = new SimulatedDrive(THREE_STOP_PLAN, createNoise(seed));
    const wrongRoad = buildPlan([
      { kind: 'depart', distanceM: 800 },
      { kind: 'right', distanceM: 200 },
      { kind: 'arrive' },
    ]);
    const plan = buildPlan([{ kind: 'depart', turnDeg: 90, distanceM: 900 }, { kind: 'arrive' }], wrongRoad.stops[0]);

    drive.sendFixes(listLegFixes(wrongRoad.route));
    drive.dispatchEvent({ type: 'replanSucceeded', plan });
    drive.driveRemainingLegs();

    expect(drive.countEffects('requestRoute')).toBe(1);
    expect(drive.listPrompts('arrival')).toEqual([{ kind: 'arrival', stop: plan.stops[0] }]);
  });
});
