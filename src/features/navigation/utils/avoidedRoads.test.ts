import { measureDistanceM } from '../../../shared/geometry/distance';
import { createNavigationState } from '../machine/reduceNavigation';
import { buildPlan } from '../testing/planBuilder';
import { findRoadAhead } from './avoidedRoads';

test.each([
  ['right', 60],
  ['exit_right', 200],
] as const)('the avoided point after a %s maneuver is %i m past it', (kind, expectedDistanceM) => {
  const plan = buildPlan([{ kind: 'depart', distanceM: 80 }, { kind, distanceM: 900 }, { kind: 'arrive' }]);

  const road = findRoadAhead(createNavigationState(plan, 0));

  expect(measureDistanceM(plan.route.maneuvers[1], road)).toBeCloseTo(expectedDistanceM, 0);
});
