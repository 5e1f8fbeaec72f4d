// A fraction is [numerator, denominator] in lowest terms, so toEqual compares values.

function reduceFraction(numerator, denominator) {
  let [divisor, remainder] = [numerator < 0n ? -numerator : numerator, denominator];
  while (remainder !== 0n) [divisor, remainder] = [remainder, divisor % remainder];
  return [numerator / divisor, denominator / divisor];
}

export function parseFraction(decimal) {
  const [integerDigits, fractionDigits = ''] = String(decimal).split('.');
  return reduceFraction(
    BigInt(integerDigits + fractionDigits),
    10n ** BigInt(fractionDigits.length),
  );
}

export function addFractions(...terms) {
  return terms.reduce(
    (sum, term) => reduceFraction(sum[0] * term[1] + term[0] * sum[1], sum[1] * term[1]),
    [0n, 1n],
  );
}

export function subtractFractions(minuend, [numerator, denominator]) {
  return addFractions(minuend, [-numerator, denominator]);
}

export function multiplyFractions(...factors) {
  return factors.reduce((product, factor) =>
    reduceFraction(product[0] * factor[0], product[1] * factor[1]),
  );
}

/** Formats a non-negative fraction as dollars, rounded half up. */
export function formatFractionAsCurrency([numerator, denominator]) {
  const cents = (numerator * 200n + denominator) / (denominator * 2n);
  return `$${(cents / 100n).toLocaleString('en-US')}.${String(cents % 100n).padStart(2, '0')}`;
}
