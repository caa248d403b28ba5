import { t } from '../../../i18n';
import type { UnitSystem } from '../../../shared/api/types';
import { formatNumber, type DecimalCount } from '../../../shared/format/number';
import { INCHES_PER_FOOT } from '../../../shared/format/units';
import { combineFeetAndInches, convertQuantity, parseQuantity, type ParseResult } from './parseQuantity';

const DECIMAL_COUNTS = { ft: 2, in: 1, m: 2, lb: 0, kg: 0, mi: 0, km: 0 } satisfies Record<string, DecimalCount>;

export type FieldUnit = keyof typeof DECIMAL_COUNTS;
export type MeasurementName = 'heightIn' | 'lengthFt' | 'widthIn' | 'weightLb' | 'rangeMi';

/** `imperial` and `metric` are the units of the form field. `min` and `max` are in `storedUnit`. */
interface MeasurementRule extends Record<UnitSystem, FieldUnit> {
  storedUnit: FieldUnit;
  min: number;
  max: number;
}

export const MEASUREMENT_RULES: Record<MeasurementName, MeasurementRule> = {
  heightIn: { storedUnit: 'in', min: 6 * INCHES_PER_FOOT, max: 15 * INCHES_PER_FOOT, imperial: 'ft', metric: 'm' },
  lengthFt: { storedUnit: 'ft', min: 10, max: 65, imperial: 'ft', metric: 'm' },
  widthIn: { storedUnit: 'in', min: 6 * INCHES_PER_FOOT, max: 9 * INCHES_PER_FOOT, imperial: 'ft', metric: 'm' },
  weightLb: { storedUnit: 'lb', min: 2000, max: 80_000, imperial: 'lb', metric: 'kg' },
  rangeMi: { storedUnit: 'mi', min: 1, max: 5000, imperial: 'mi', metric: 'km' },
};

export interface MeasurementInput {
  units: UnitSystem;
  text: string;
  /** The second input of a height or width in feet and inches. */
  inchesText: string;
  /** The value that the texts show rounded, in the stored unit. Null once the driver edits them. */
  exactValue: number | null;
}

export const EMPTY_MEASUREMENT: MeasurementInput = { units: 'imperial', text: '', inchesText: '', exactValue: null };

export function hasInchesInput(name: MeasurementName, units: UnitSystem): boolean {
  return units === 'imperial' && MEASUREMENT_RULES[name].storedUnit === 'in';
}

function containsUnit(text: string): boolean {
  return /[^\d\s.,]/.test(text);
}

/** The result is in the stored unit and may be out of range. An empty input is zero. */
export function parseMeasurement(name: MeasurementName, input: MeasurementInput): ParseResult {
  if (input.exactValue !== null) {
    return { value: input.exactValue };
  }
  const rule = MEASUREMENT_RULES[name];
  const main = parseQuantity(input.text.trim() || '0', rule[input.units], rule.storedUnit);
  if (main.error || !hasInchesInput(name, input.units)) {
    return main;
  }
  const inches = parseQuantity(input.inchesText.trim() || '0', 'in', 'in');
  if (inches.error) {
    return inches;
  }
  return inches.value === 0 ? main : combineFeetAndInches(main.value / INCHES_PER_FOOT, inches.value);
}

/** Readable text with a unit, such as a pasted "3.8 m", is the whole measurement and replaces the inches. */
export function editMainText(name: MeasurementName, input: MeasurementInput, text: string): MeasurementInput {
  const textOnly = { units: input.units, text, inchesText: '', exactValue: null };
  const isComplete = containsUnit(text) && !parseMeasurement(name, textOnly).error;
  return isComplete ? textOnly : { ...textOnly, inchesText: input.inchesText };
}

function formatFieldNumber(value: number, unit: FieldUnit): string {
  return formatNumber(value, DECIMAL_COUNTS[unit]).replace(/(\.\d*[1-9])0+$|\.0+$/, '$1');
}

export function formatMeasurement(name: MeasurementName, exactValue: number, units: UnitSystem): MeasurementInput {
  if (hasInchesInput(name, units)) {
    const totalInches = Number(exactValue.toFixed(DECIMAL_COUNTS.in));
    const feet = Math.floor(totalInches / INCHES_PER_FOOT);
    const inches = totalInches % INCHES_PER_FOOT;
    return {
      units,
      text: feet === 0 ? '' : String(feet),
      inchesText: inches === 0 ? '' : formatFieldNumber(inches, 'in'),
      exactValue,
    };
  }
  const { storedUnit, [units]: unit } = MEASUREMENT_RULES[name];
  return {
    units,
    text: formatFieldNumber(convertQuantity(exactValue, storedUnit, unit), unit),
    inchesText: '',
    exactValue,
  };
}

/** Shows the same value in other units. Empty or unreadable text stays as typed. */
export function convertMeasurement(
  name: MeasurementName,
  input: MeasurementInput,
  units: UnitSystem,
): MeasurementInput {
  const { value } = parseMeasurement(name, input);
  return value ? formatMeasurement(name, value, units) : { ...input, units };
}

/** Rewrites the texts to show how they were parsed, unless that would only round a typed number. */
export function normalizeMeasurement(name: MeasurementName, input: MeasurementInput): MeasurementInput {
  const normalized = convertMeasurement(name, input, input.units);
  const isLossless = parseMeasurement(name, { ...normalized, exactValue: null }).value === normalized.exactValue;
  return isLossless || containsUnit(input.text) ? normalized : input;
}

/** The bounds are rounded inward, so that both numbers in the message are accepted. */
export function describeValidRange(name: MeasurementName, units: UnitSystem): string {
  const { storedUnit, min, max, [units]: unit } = MEASUREMENT_RULES[name];
  const scale = 10 ** DECIMAL_COUNTS[unit];
  const formatBound = (bound: number, round: (value: number) => number): string =>
    formatFieldNumber(round(convertQuantity(bound * scale, storedUnit, unit)) / scale, unit);
  return t(`rig.errors.outOfRange.${name}`, {
    min: formatBound(min, Math.ceil),
    max: formatBound(max, Math.floor),
    unit: t(`rig.unitSymbols.${unit}`),
  });
}
