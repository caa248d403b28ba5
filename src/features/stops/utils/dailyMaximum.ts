import type { DailyDrivingMaximum, UnitSystem } from '../../../shared/api/types';
import { formatDistance, formatDuration } from '../../../shared/format/travel';
import { KILOMETERS_PER_MILE, MINUTES_PER_HOUR } from '../../../shared/format/units';

type MaximumUnit = DailyDrivingMaximum['unit'];

/** `step` is in hours or miles. The other values count steps. */
interface StepRange {
  step: number;
  minCount: number;
  defaultCount: number;
  maxCount: number;
}

const STEP_RANGES: Record<'hours' | UnitSystem, StepRange> = {
  hours: { step: 0.5, minCount: 2, defaultCount: 10, maxCount: 24 },
  imperial: { step: 25, minCount: 2, defaultCount: 10, maxCount: 32 },
  metric: { step: 50 / KILOMETERS_PER_MILE, minCount: 2, defaultCount: 8, maxCount: 26 },
};

function getStepRange(unit: MaximumUnit, units: UnitSystem): StepRange {
  return STEP_RANGES[unit === 'hours' ? unit : units];
}

export function getDefaultMaximum(unit: MaximumUnit, units: UnitSystem): DailyDrivingMaximum {
  const { step, defaultCount } = getStepRange(unit, units);
  return { unit, value: step * defaultCount };
}

/** The next round value in the driver's units, or null at the end of the range. */
export function stepMaximum(
  { unit, value }: DailyDrivingMaximum,
  direction: 1 | -1,
  units: UnitSystem,
): DailyDrivingMaximum | null {
  const { step, minCount, maxCount } = getStepRange(unit, units);
  const count = Math.round(value / step) + direction;
  return count < minCount || count > maxCount ? null : { unit, value: count * step };
}

/** "4 h 30 min" or "250 mi". The value is not rounded down to zero. */
export function formatDrivingAmount({ unit, value }: DailyDrivingMaximum, units: UnitSystem): string {
  return unit === 'hours'
    ? formatDuration(Math.max(1, value * MINUTES_PER_HOUR))
    : formatDistance(Math.max(0.1, value), units);
}
