import { t } from '../../i18n';
import type { RestrictionSummary, Rig, UnitSystem } from '../api/types';
import { formatNumber, formatShortNumber } from './number';
import { INCHES_PER_FOOT, KILOGRAMS_PER_POUND, METERS_PER_FOOT, METERS_PER_INCH } from './units';

const INCHES_PER_CENTIMETER = 0.01 / METERS_PER_INCH;
/** Absorbs unit conversion error before a value is rounded down. */
const ROUNDING_EPSILON = 1e-6;

/** A height or width: "12 ft 6 in", or "12′ 6″" in the compact style; "3.81 m". */
export function formatInches(totalInches: number, units: UnitSystem, style: 'words' | 'compact' = 'words'): string {
  if (units === 'metric') {
    return t('units.meters', { value: formatNumber(totalInches * METERS_PER_INCH, 2) });
  }
  const roundedInches = Math.round(totalInches);
  const feet = Math.floor(roundedInches / INCHES_PER_FOOT);
  const inches = roundedInches % INCHES_PER_FOOT;
  if (style === 'compact') {
    return t('units.feetAndInchesCompact', { feet, inches });
  }
  return inches === 0 ? t('units.feet', { value: feet }) : t('units.feetAndInches', { feet, inches });
}

/** Rounds a height or width restriction down to a whole inch or centimeter. The result is in inches. */
export function roundDownClearance(clearanceIn: number, units: UnitSystem): number {
  const stepIn = units === 'metric' ? INCHES_PER_CENTIMETER : 1;
  return Math.floor(clearanceIn / stepIn + ROUNDING_EPSILON) * stepIn;
}

export function formatClearance(clearanceIn: number, units: UnitSystem): string {
  return formatInches(roundDownClearance(clearanceIn, units), units);
}

export function formatLength(lengthFt: number, units: UnitSystem): string {
  return units === 'metric'
    ? t('units.meters', { value: formatShortNumber(lengthFt * METERS_PER_FOOT) })
    : t('units.feet', { value: formatShortNumber(lengthFt) });
}

export function formatWeight(weightLb: number, units: UnitSystem): string {
  return units === 'metric'
    ? t('units.kilograms', { value: formatNumber(weightLb * KILOGRAMS_PER_POUND) })
    : t('units.pounds', { value: formatNumber(weightLb) });
}

export type RigDimensionTexts = Record<'height' | 'length' | 'width' | 'weight', string>;

export function formatRigDimensions(rig: Rig, units: UnitSystem): RigDimensionTexts {
  return {
    height: formatInches(rig.heightIn, units, 'compact'),
    length: formatLength(rig.lengthFt, units),
    width: formatInches(rig.widthIn, units, 'compact'),
    weight: formatWeight(rig.weightLb, units),
  };
}

/** The posted value of a restriction, or null for one without a value, such as a ban. */
export function formatRestrictionValue(
  { kind, value }: Pick<RestrictionSummary, 'kind' | 'value'>,
  units: UnitSystem,
): string | null {
  if (value === null) {
    return null;
  }
  if (kind === 'height' || kind === 'width') {
    return formatClearance(value, units);
  }
  return kind === 'length' ? formatLength(value, units) : formatWeight(value, units);
}

/** "11 ft 6 in clearance on Main Street", "trailer ban". */
export function describeRestriction(restriction: RestrictionSummary, units: UnitSystem): string {
  const value = formatRestrictionValue(restriction, units) ?? t('restrictions.unmeasured');
  const description = t(`restrictions.kinds.${restriction.kind}`, { value });
  return restriction.roadName === null
    ? description
    : t('restrictions.onRoad', { description, roadName: restriction.roadName });
}
