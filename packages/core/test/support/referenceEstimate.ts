import { addFractions, multiplyFractions, parseFraction, subtractFractions } from './fractions';

const ZERO = parseFraction(0);

function multiplyDecimals(...decimals) {
  return multiplyFractions(...decimals.map(parseFraction));
}

function sumExtras(days, isTaxable) {
  return addFractions(
    ...days.flatMap(({ extras, rateSnapshot }) =>
      extras
        .filter(({ taxable }) => taxable === isTaxable)
        .map(({ type, miles, amount }) =>
          type === 'mileage'
            ? multiplyDecimals(miles, rateSnapshot.mileageRate)
            : parseFraction(amount),
        ),
    ),
  );
}

/** The formulas of docs/pay-calculation.md in BigInt fractions. It shares no code with src. */
export function calculateReferenceEstimate(days, settings) {
  const hourlyPay = days.flatMap(({ regHours, ot1Hours, ot2Hours, rateSnapshot: rates }) => [
    multiplyDecimals(regHours, rates.regRate),
    multiplyDecimals(ot1Hours, rates.ot1Rate, rates.ot1Mult),
    multiplyDecimals(ot2Hours, rates.ot2Rate, rates.ot2Mult),
  ]);
  const totalHours = days.reduce((sum, day) => sum + day.regHours + day.ot1Hours + day.ot2Hours, 0);
  const taxableGross = addFractions(...hourlyPay, sumExtras(days, true));
  const nonTaxable = sumExtras(days, false);

  const formulasByMode = {
    none: () => ZERO,
    pctGross: (value) => multiplyFractions(taxableGross, parseFraction(value), [1n, 100n]),
    perHour: (value) => multiplyDecimals(totalHours, value),
    flatPerPeriod: parseFraction,
  };
  const { fedTaxPct, stateTaxPct, ficaPct, otherWithholdPct } = settings;
  const uncappedDeductions = addFractions(
    ...[fedTaxPct, stateTaxPct, ficaPct, otherWithholdPct].map(formulasByMode.pctGross),
    formulasByMode[settings.duesMode](settings.duesValue),
    ...settings.namedDeductions.map(({ mode, value }) => formulasByMode[mode](value)),
  );
  const uncappedNet = subtractFractions(taxableGross, uncappedDeductions);
  const takeHome = addFractions(uncappedNet[0] < 0n ? ZERO : uncappedNet, nonTaxable);
  const gross = addFractions(taxableGross, nonTaxable);
  return {
    gross,
    taxableGross,
    nonTaxable,
    deductions: subtractFractions(gross, takeHome),
    takeHome,
  };
}
