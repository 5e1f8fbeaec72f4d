import Big, { type BigSource } from 'big.js';

export const ZERO = new Big(0);

export function sumDecimals(values: readonly BigSource[]): Big {
  return values.reduce<Big>((total, value) => total.plus(value), ZERO);
}

/** Multiplication by 0.01 is exact, whereas big.js rounds a quotient. */
export function calculatePercentOf(base: BigSource, percent: BigSource): Big {
  return new Big(base).times(percent).times('0.01');
}

export function roundToCents(amount: BigSource): Big {
  return new Big(amount).round(2, Big.roundHalfUp);
}

function formatMagnitude(value: Big, minDecimalPlaces: number): string {
  const [integerDigits = '0', fractionDigits = ''] = value.abs().toFixed().split('.');
  const groupedDigits = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const paddedFraction = fractionDigits.padEnd(minDecimalPlaces, '0');
  return paddedFraction === '' ? groupedDigits : `${groupedDigits}.${paddedFraction}`;
}

function formatSign(value: Big): string {
  return value.lt(0) ? '\u2212' : '';
}

/** Formats hours, miles, percentages and multipliers with every digit they have: `1,760.5`. */
export function formatDecimal(source: BigSource): string {
  const value = new Big(source);
  return `${formatSign(value)}${formatMagnitude(value, 0)}`;
}

/** Formats a rate with every decimal place it has, and at least two: `$80.7625`, `$58.40`. */
export function formatRate(source: BigSource): string {
  const rate = new Big(source);
  return `${formatSign(rate)}$${formatMagnitude(rate, 2)}`;
}

/** Formats US dollars, rounded half up to cents: `$1,250.50`. */
export function formatCurrency(amount: BigSource): string {
  return formatRate(roundToCents(amount));
}
