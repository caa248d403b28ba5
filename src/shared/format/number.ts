// Creating an Intl.NumberFormat is slow on Hermes, so each precision has one instance.
const FORMATS_BY_DECIMAL_COUNT = [0, 1, 2].map(
  (decimalCount) =>
    new Intl.NumberFormat('en-US', { minimumFractionDigits: decimalCount, maximumFractionDigits: decimalCount }),
);

export type DecimalCount = 0 | 1 | 2;

/** "26,000", "0.2". */
export function formatNumber(value: number, decimalCount: DecimalCount = 0): string {
  return FORMATS_BY_DECIMAL_COUNT[decimalCount].format(value);
}

/** One decimal, omitted when it is zero: "40", "32.5". */
export function formatShortNumber(value: number): string {
  return formatNumber(value, 1).replace(/\.0$/, '');
}
