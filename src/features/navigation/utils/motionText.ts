import { secondsInHour } from 'date-fns/constants';
import { t } from '../../../i18n';
import type { UnitSystem } from '../../../shared/api/types';
import { convertMiles } from '../../../shared/format/travel';
import { toMiles } from '../machine/fixes';

const DIRECTIONS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** "NE 42°". */
export function formatHeading(headingDeg: number): string {
  const direction = DIRECTIONS[Math.round((headingDeg / 360) * DIRECTIONS.length) % DIRECTIONS.length];
  return t('navigation.freeDrive.heading', {
    direction: t(`navigation.freeDrive.directions.${direction}`),
    degrees: Math.round(headingDeg) % 360,
  });
}

export function formatSpeed(speedMps: number, units: UnitSystem): string {
  const value = Math.round(convertMiles(toMiles(speedMps * secondsInHour), units));
  return t(`navigation.freeDrive.speed.${units}`, { value });
}
