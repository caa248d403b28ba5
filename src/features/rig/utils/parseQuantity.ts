import {
  INCHES_PER_FOOT,
  KILOGRAMS_PER_POUND,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  METERS_PER_MILE,
} from '../../../shared/format/units';

interface UnitDefinition {
  dimension: 'size' | 'weight' | 'distance';
  /** One unit in meters or kilograms. */
  siValue: number;
  /** Whether typical values reach thousands, so that "26.000" is a grouped integer instead of a decimal. */
  hasThousands: boolean;
  pattern: RegExp;
}

const UNITS = {
  ft: { dimension: 'size', siValue: METERS_PER_FOOT, hasThousands: false, pattern: /^(ft|foot|feet|')$/ },
  in: { dimension: 'size', siValue: METERS_PER_INCH, hasThousands: false, pattern: /^(in|inch|inches|"|'')$/ },
  m: { dimension: 'size', siValue: 1, hasThousands: false, pattern: /^(m|met(er|re)s?)$/ },
  cm: { dimension: 'size', siValue: 0.01, hasThousands: true, pattern: /^(cm|centimet(er|re)s?)$/ },
  mm: { dimension: 'size', siValue: 0.001, hasThousands: true, pattern: /^(mm|millimet(er|re)s?)$/ },
  lb: { dimension: 'weight', siValue: KILOGRAMS_PER_POUND, hasThousands: true, pattern: /^(lbs?|pounds?|#)$/ },
  kg: { dimension: 'weight', siValue: 1, hasThousands: true, pattern: /^(kgs?|kilos?|kilograms?)$/ },
  mi: { dimension: 'distance', siValue: METERS_PER_MILE, hasThousands: true, pattern: /^(mi|miles?)$/ },
  km: { dimension: 'distance', siValue: 1000, hasThousands: true, pattern: /^(kms?|kilomet(er|re)s?)$/ },
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof UNITS;
export type ParseError = 'unreadable' | 'ambiguousFeet' | 'ambiguousLength' | 'ambiguousTons' | 'excessInches';
export type ParseResult = { value: number; error?: undefined } | { value?: undefined; error: ParseError };

const TON_PATTERN = /^(t|tons?|tonnes?)$/;
/** A number with an optional unit, and optionally a second one: `12 ft. 6 in.`, `12'-6"`. */
const QUANTITY_PATTERN = /^([\d., ]+)(?:([a-z'"#]+)\.?(?:[ ,-]*(\d[\d.,]*) ?(?:([a-z'"]+)\.?)?)?)?$/;
/** Decimal feet that cannot be a way of writing inches, or that are the larger reading: 12.5, but not 12.10. */
const UNAMBIGUOUS_FEET_PATTERN = /^\d+([.,](0*|25|50?|75))?$/;
/** 32.10 may mean 32 ft 10 in, which is longer than 32.1 ft. With one decimal, the decimal reading is the longer one. */
const AMBIGUOUS_LENGTH_PATTERN = /[.,]1[01]$/;
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Rounds away floating-point error, so that 15 ft is exactly 180 in. */
export function convertQuantity(value: number, fromUnit: Unit, toUnit: Unit): number {
  return Number(((value * UNITS[fromUnit].siValue) / UNITS[toUnit].siValue).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Accepts a point or comma as the decimal separator, and a point, comma or space between thousands. */
function parseNumber(text: string, unit: Unit): number | null {
  const grouped = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(text);
  if (grouped && UNITS[unit].hasThousands) {
    return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`);
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;
}

function findUnit(text: string): Unit | undefined {
  return (Object.keys(UNITS) as Unit[]).find((unit) => UNITS[unit].pattern.test(text));
}

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]/g, '"')
    .replace(/\s+/g, ' ')
    .replace(/[ -]1\/4| ?¼/, '.25')
    .replace(/[ -]1\/2| ?½/, '.5')
    .replace(/[ -]3\/4| ?¾/, '.75')
    .trim();
}

function findFeetAmbiguity(feetText: string, resultUnit: Unit): ParseError | undefined {
  if (resultUnit === 'in') {
    return UNAMBIGUOUS_FEET_PATTERN.test(feetText) ? undefined : 'ambiguousFeet';
  }
  return AMBIGUOUS_LENGTH_PATTERN.test(feetText) ? 'ambiguousLength' : undefined;
}

/** The result is in inches. */
export function combineFeetAndInches(feet: number, inches: number): ParseResult {
  if (!Number.isInteger(feet)) {
    return { error: 'ambiguousFeet' };
  }
  return feet > 0 && inches >= INCHES_PER_FOOT ? { error: 'excessInches' } : { value: feet * INCHES_PER_FOOT + inches };
}

/** Parses typed or pasted text into a value in `resultUnit`. A number without a unit is in `defaultUnit`. */
export function parseQuantity(text: string, defaultUnit: Unit, resultUnit: Unit): ParseResult {
  const [, paddedNumberText = '', unitText = '', inchesText, inchesUnitText = 'in'] =
    QUANTITY_PATTERN.exec(normalizeText(text)) ?? [];
  const { dimension } = UNITS[resultUnit];
  if (dimension === 'weight' && TON_PATTERN.test(unitText)) {
    return { error: 'ambiguousTons' };
  }
  const numberText = paddedNumberText.trim();
  const unit = unitText === '' ? defaultUnit : findUnit(unitText);
  const number = unit === undefined ? null : parseNumber(numberText, unit);
  if (unit === undefined || number === null || UNITS[unit].dimension !== dimension) {
    return { error: 'unreadable' };
  }
  if (inchesText === undefined) {
    const error = unit === 'ft' ? findFeetAmbiguity(numberText, resultUnit) : undefined;
    return error ? { error } : { value: convertQuantity(number, unit, resultUnit) };
  }
  const inches = parseNumber(inchesText, 'in');
  if (unit !== 'ft' || inches === null || findUnit(inchesUnitText) !== 'in') {
    return { error: 'unreadable' };
  }
  const total = combineFeetAndInches(number, inches);
  return total.error ? total : { value: convertQuantity(total.value, 'in', resultUnit) };
}
