import type { DailyDrivingMaximum, Route } from '../../../shared/api/types';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';
import { findIntervalIndex } from '../../../shared/geometry/findIntervalIndex';

/** Converts between route miles and positions in another unit, counted from the origin. */
export interface RouteScale {
  getPosition: (routeMile: number) => number;
  getRouteMile: (position: number) => number;
  measureDetour: (detour: { detourMi: number; detourMin: number }) => number;
}

export const MILE_SCALE: RouteScale = {
  getPosition: (routeMile) => routeMile,
  getRouteMile: (position) => position,
  measureDetour: ({ detourMi }) => detourMi,
};

/** Piecewise linear interpolation over ascending `inputs`, clamped at both ends. */
function interpolateValue(inputs: number[], outputs: number[], input: number): number {
  if (input >= inputs[inputs.length - 1]) {
    return outputs[outputs.length - 1];
  }
  const index = findIntervalIndex(inputs, input);
  const fraction = Math.max(0, (input - inputs[index]) / (inputs[index + 1] - inputs[index]));
  return outputs[index] + fraction * (outputs[index + 1] - outputs[index]);
}

/** Positions are hours of driving, at a constant speed within each maneuver. */
export function buildHourScale({ maneuvers }: Pick<Route, 'maneuvers'>): RouteScale {
  const miles = maneuvers.map(({ routeMile }) => routeMile);
  const hours = [0];
  maneuvers.slice(0, -1).forEach(({ durationMin }, index) => hours.push(hours[index] + durationMin / MINUTES_PER_HOUR));
  return {
    getPosition: (routeMile) => interpolateValue(miles, hours, routeMile),
    getRouteMile: (position) => interpolateValue(hours, miles, position),
    measureDetour: ({ detourMin }) => detourMin / MINUTES_PER_HOUR,
  };
}

export function buildDayScale(route: Route, { unit }: DailyDrivingMaximum): RouteScale {
  return unit === 'hours' ? buildHourScale(route) : MILE_SCALE;
}
