import type { Route } from '../../../shared/api/types';
import { KINGMAN } from '../../../testing/builders';
import { buildPlan, HIGHWAY_SPEED_MPS } from './planBuilder';

export const THREE_STOP_PLAN = buildPlan([
  { kind: 'depart', roadName: 'Beale Street', distanceM: 800 },
  { kind: 'left', roadName: 'I-40', distanceM: 9000, speedMps: HIGHWAY_SPEED_MPS },
  { kind: 'exit_right', roadName: 'Cinder Road', exitNumber: '201', distanceM: 900, curveDeg: 60 },
  { kind: 'arrive' },
  { kind: 'depart', roadName: 'Mesa Road', distanceM: 900 },
  { kind: 'right', roadName: 'Lake Road', distanceM: 2500 },
  { kind: 'arrive' },
  { kind: 'depart', roadName: 'Shore Road', distanceM: 700 },
  { kind: 'left', roadName: 'Pine Road', distanceM: 1200 },
  { kind: 'arrive' },
]);

export const LOW_CLEARANCE_ROUTE: Route = {
  ...THREE_STOP_PLAN.route,
  warnings: [{ ...KINGMAN, kind: 'low_clearance', heightIn: 156, routeMile: 3, legIndex: 0, roadName: null }],
};

/** Two 270° loops, 150 m apart, that cross the highway and reverse the direction of travel. */
export const CLOVERLEAF_PLAN = buildPlan([
  { kind: 'depart', distanceM: 6000, speedMps: HIGHWAY_SPEED_MPS },
  { kind: 'exit_right', distanceM: 300, curveDeg: 270 },
  { kind: 'merge', distanceM: 150 },
  { kind: 'exit_right', distanceM: 300, curveDeg: 270 },
  { kind: 'merge', distanceM: 3000, speedMps: HIGHWAY_SPEED_MPS },
  { kind: 'arrive' },
]);

/** To a stop and back on the same two roads. */
export const OUT_AND_BACK_PLAN = buildPlan([
  { kind: 'depart', distanceM: 1500 },
  { kind: 'right', distanceM: 1000 },
  { kind: 'arrive' },
  { kind: 'depart', turnDeg: 180, distanceM: 1000 },
  { kind: 'left', distanceM: 1500 },
  { kind: 'arrive' },
]);

/** One leg that ends where it starts. */
export const LOOP_PLAN = buildPlan([
  { kind: 'depart', distanceM: 1000 },
  { kind: 'u_turn_left', distanceM: 1000 },
  { kind: 'arrive' },
]);
