import type { DailyDrivingMaximum, Route } from '../../../shared/api/types';
import { MINUTES_PER_HOUR } from '../../../shared/format/units';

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
  const endIndex = inputs.findIndex((value) => value > input);
  if (endIndex <= 0) {
    return outputs[endIndex === 0 ? 0 : outputs.length - 1];
  }
  const fraction = (input - inputs[endIndex - 1]) / (inputs[endIndex] - inputs[endIndex - 1]);
  return outputs[endIndex - 1] + fraction * (outputs[endIndex] - outputs[endIndex - 1]);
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
