import { t } from '../../../i18n';
import type { Detour, Stop, StopCategory, UnitSystem } from '../../../shared/api/types';
import { formatDistance, formatDuration } from '../../../shared/format/travel';

/** Roads there and back are normally up to this many times the straight off-route distance. */
const NORMAL_DETOUR_RATIO = 3;
const LONG_DETOUR_THRESHOLDS: Record<StopCategory, { excessMi: number; durationMin: number }> = {
  fuel: { excessMi: 2.5, durationMin: 20 },
  overnight: { excessMi: 5, durationMin: 50 },
};

export interface MeasuredDetour extends Detour {
  detourMi: number;
  detourMin: number;
}

export function isMeasured(detour: Detour | null | undefined): detour is MeasuredDetour {
  return typeof detour?.detourMi === 'number' && typeof detour.detourMin === 'number';
}

export function isLongDetour({ detourMi, detourMin }: MeasuredDetour, stop: Stop, category: StopCategory): boolean {
  const { excessMi, durationMin } = LONG_DETOUR_THRESHOLDS[category];
  return detourMi > stop.offRouteMi * NORMAL_DETOUR_RATIO + excessMi || detourMin > durationMin;
}

/** Neither value is rounded down to zero. */
export function formatDetour(
  { detourMi, detourMin }: MeasuredDetour,
  units: UnitSystem,
): { distance: string; duration: string } {
  return { distance: formatDistance(Math.max(0.1, detourMi), units), duration: formatDuration(Math.max(1, detourMin)) };
}

export function formatExit(exitNumber: string | null | undefined): string | null {
  return exitNumber ? t('places.exit', { exitNumber }) : null;
}
