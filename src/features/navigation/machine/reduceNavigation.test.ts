import { METERS_PER_MILE } from '../../../shared/format/units';
import { moveCoordinate } from '../../../shared/geometry/distance';
import type { PositionFix } from '../../../shared/services/device';
import { listLegFixes, SimulatedDrive } from '../testing/driveSimulation';
import { buildPlan, HIGHWAY_SPEED_MPS } from '../testing/planBuilder';
import { LOOP_PLAN, LOW_CLEARANCE_ROUTE, OUT_AND_BACK_PLAN, THREE_STOP_PLAN } from '../testing/plans';

const FIRST_LEG_FIXES = listLegFixes(THREE_STOP_PLAN.route);
const HIGHWAY_FIX = FIRST_LEG_FIXES[150];
const WRONG_DIRECTION_FIXES = FIRST_LEG_FIXES.slice(140, 150)
  .reverse()
  .map((fix) => ({ ...fix, courseDeg: 180 }));

function moveEast(fix: PositionFix, distanceM: number): PositionFix {
  return { ...fix, ...moveCoordinate(fix, 90, distanceM) };
}

function driveToHighway(): SimulatedDrive {
  const drive = new SimulatedDrive(THREE_STOP_PLAN);
  drive.sendFixes(FIRST_LEG_FIXES.slice(0, 150));
  return drive;
}

function driveToFirstStop(): SimulatedDrive {
  const drive = new SimulatedDrive(THREE_STOP_PLAN);
  drive.sendFixes(FIRST_LEG_FIXES);
  return drive;
}

test('a second Continue does not skip a leg', () => {
  const drive = driveToFirstStop();

  drive.dispatchEvent({ type: 'continue' });
  drive.dispatchEvent({ type: 'continue' });

  expect(drive.state).toMatchObject({ phase: 'navigating', legIndex: 1 });
});

test('driving on without pressing Continue requests the next leg', () => {
  const drive = driveToFirstStop();

  drive.sendFixes(listLegFixes(THREE_STOP_PLAN.route, 1).slice(0, 30));

  expect(drive.effects.at(-1)).toEqual({ type: 'requestContinue' });
});

test('a loop does not arrive while the vehicle is parked at its start', () => {
  const drive = new SimulatedDrive(LOOP_PLAN);

  drive.sendFixes(Array(60).fill(listLegFixes(LOOP_PLAN.route).at(-1)));

  expect(drive.state).toMatchObject({ phase: 'navigating', routeMile: expect.closeTo(0) });
});

test('the last two prompts for a highway exit come at least 29 and 9 seconds before it', () => {
  const exitPrompts = driveToFirstStop()
    .listPrompts('maneuver')
    .filter(({ maneuver }) => maneuver.kind === 'exit_right');

  const leadSeconds = exitPrompts.map(({ distanceMi }) =>
    Math.floor((distanceMi * METERS_PER_MILE) / HIGHWAY_SPEED_MPS),
  );

  expect(leadSeconds.slice(-2)).toEqual([29, 9]);
});

test('three stray fixes do not count as leaving the route', () => {
  const drive = driveToHighway();

  drive.sendFixes([...Array(3).fill(moveEast(HIGHWAY_FIX, 300)), ...FIRST_LEG_FIXES.slice(153)]);

  expect(drive.countEffects('requestRoute')).toBe(0);
});

test('inaccurate fixes do not count as leaving the route', () => {
  const drive = driveToHighway();

  drive.sendFixes(Array(30).fill({ ...moveEast(HIGHWAY_FIX, 300), accuracyM: 400 }));

  expect(drive.countEffects('requestRoute')).toBe(0);
});

test('driving the route in the wrong direction re-plans', () => {
  const drive = driveToHighway();

  drive.sendFixes(WRONG_DIRECTION_FIXES);

  expect(drive.countEffects('requestRoute')).toBe(1);
});

test('parking on the route in the wrong direction does not count as rejoining it', () => {
  const drive = driveToHighway();
  const parkedFix = { ...FIRST_LEG_FIXES[140], speedMps: 0, courseDeg: null };

  drive.sendFixes([...WRONG_DIRECTION_FIXES, ...Array(10).fill(parkedFix)]);

  expect(drive.state).toMatchObject({ tracking: { status: 'offRoute' }, replan: { isPending: true } });
});

test('a fix on the return leg after an hour without a signal does not complete the stop', () => {
  const drive = new SimulatedDrive(OUT_AND_BACK_PLAN);
  const outboundFixes = listLegFixes(OUT_AND_BACK_PLAN.route).slice(0, 60);

  drive.sendFixes([...outboundFixes, ...Array(3600).fill(null), { ...outboundFixes[59], courseDeg: 270 }]);

  expect(drive.countEffects('completeStop')).toBe(0);
});

test('Continue at an overnight stop waits for a new fix', () => {
  const stops = THREE_STOP_PLAN.stops.map((stop) => ({ ...stop, kind: 'overnight' as const }));
  const drive = new SimulatedDrive({ ...THREE_STOP_PLAN, stops });
  drive.sendFixes(FIRST_LEG_FIXES);

  drive.dispatchEvent({ type: 'continue' });

  expect(drive.state).toMatchObject({ legIndex: 1, fix: null, tracking: { status: 'locating' } });
});

test('repeated offline failures are spoken once', () => {
  const drive = driveToHighway();

  for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
    drive.sendFixes(Array(15).fill(moveEast(HIGHWAY_FIX, 300)));
    drive.dispatchEvent({ type: 'replanFailed', failure: 'offline' });
  }

  expect(drive.countEffects('requestRoute')).toBe(3);
  expect(drive.listPrompts('replanFailed')).toHaveLength(1);
});

test('a refused request is not repeated from the same position', () => {
  const drive = driveToHighway();
  drive.sendFixes(Array(5).fill(moveEast(HIGHWAY_FIX, 300)));

  drive.dispatchEvent({ type: 'replanFailed', failure: 'noRoute' });
  drive.sendFixes(Array(60).fill(moveEast(HIGHWAY_FIX, 300)));

  expect(drive.countEffects('requestRoute')).toBe(1);
});

test.each(['avoidedRoad', 'rigChanged'] as const)(
  'a route that awaits a re-plan for %s gives no directions',
  (reason) => {
    const drive = driveToHighway();
    const promptCount = drive.listPrompts('maneuver').length;

    drive.dispatchEvent({ type: 'replanNeeded', reason });
    drive.sendFixes(FIRST_LEG_FIXES.slice(150));

    expect(drive.listPrompts('maneuver')).toHaveLength(promptCount);
  },
);

test('a low clearance is announced once, at least half a mile ahead', () => {
  const drive = new SimulatedDrive({ ...THREE_STOP_PLAN, route: LOW_CLEARANCE_ROUTE });

  drive.driveRemainingLegs();

  expect(drive.listPrompts('warning').map(({ distanceMi }) => distanceMi >= 0.5)).toEqual([true]);
});

test('a warning that a turn prompt interrupts is spoken again', () => {
  const { route, stops } = buildPlan([
    { kind: 'depart', distanceM: 150 },
    { kind: 'left', distanceM: 2000 },
    { kind: 'arrive' },
  ]);
  const warnings = [{ ...LOW_CLEARANCE_ROUTE.warnings[0], routeMile: 0.4 }];
  const drive = new SimulatedDrive({ route: { ...route, warnings }, stops });

  drive.sendFixes(listLegFixes(route).slice(0, 5));

  expect(drive.effects).toMatchObject([
    { prompts: [{ kind: 'depart' }, { stage: 'prepare' }, { kind: 'warning' }] },
    { prompts: [{ stage: 'final' }, { kind: 'warning' }] },
  ]);
});

test('a turn prompt that a re-plan notice interrupts is spoken again', () => {
  const drive = new SimulatedDrive(THREE_STOP_PLAN);
  drive.sendFixes(FIRST_LEG_FIXES.slice(0, 59));

  drive.dispatchEvent({ type: 'replanNeeded', reason: 'tripChanged' });
  drive.sendFixes([FIRST_LEG_FIXES[59]]);

  expect(drive.listPrompts('maneuver', 'replanning').slice(-3)).toMatchObject([
    { stage: 'final' },
    { kind: 'replanning' },
    { stage: 'final' },
  ]);
});
