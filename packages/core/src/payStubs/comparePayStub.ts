import Big, { type BigSource } from 'big.js';
import { HOUR_KINDS, type HourKind } from '../hourKinds';
import { roundToCents, sumDecimals, ZERO } from '../money';
import { sumLineAmounts, type PayEstimate } from '../pay/estimate';
import { WITHHOLDING_KINDS, type WithholdingKind } from '../schemas/deductions';
import type { PayStubData } from '../schemas/payStub';

export type StubStatus = 'matches' | 'short' | 'over';
export type StubField = 'grossEarnings' | 'nonTaxable' | 'netPay' | HourKind | WithholdingKind;

export interface StubLine<Field extends StubField = StubField> {
  field: Field;
  logged: Big;
  paid: Big;
  /** `paid - logged`. */
  difference: Big;
  status: StubStatus;
}

export interface ReclassifiedHours {
  hours: Big;
  loggedKind: HourKind;
  paidKind: HourKind;
}

export interface StubComparison {
  /** Judged on `payLines` alone. */
  status: StubStatus;
  /** The sum of the differences in `payLines` that exceed the tolerance. */
  difference: Big;
  payLines: StubLine[];
  hoursLines: StubLine<HourKind>[];
  withholdingLines: StubLine[];
  netLines: StubLine[];
  reclassifiedHours: ReclassifiedHours | null;
}

// Payroll rounds each rate and each line to cents.
const TOLERANCE_PER_HOUR = '0.005';
const BASE_TOLERANCE = '0.05';

function getStatus(difference: Big, tolerance: Big): StubStatus {
  if (difference.abs().lte(tolerance)) return 'matches';
  return difference.lt(0) ? 'short' : 'over';
}

function compareField<Field extends StubField>(
  field: Field,
  loggedValue: BigSource,
  paidValue: BigSource | null,
  tolerance: Big,
): StubLine<Field>[] {
  if (paidValue === null) return [];
  // The stub is in cents, so it is compared with the logged amount as displayed.
  const logged = roundToCents(loggedValue);
  const paid = new Big(paidValue);
  const difference = paid.minus(logged);
  return [{ field, logged, paid, difference, status: getStatus(difference, tolerance) }];
}

export function filterDifferingLines<Line extends StubLine>(lines: readonly Line[]): Line[] {
  return lines.filter(({ status }) => status !== 'matches');
}

function findReclassifiedHours(hoursLines: StubLine<HourKind>[]): ReclassifiedHours | null {
  const shortLine = hoursLines.find(({ status }) => status === 'short');
  const overLine = hoursLines.find(({ status }) => status === 'over');
  if (!shortLine || !overLine || filterDifferingLines(hoursLines).length !== 2) return null;
  if (!shortLine.difference.plus(overLine.difference).eq(0)) return null;
  return { hours: overLine.difference, loggedKind: shortLine.field, paidKind: overLine.field };
}

/** `estimate` covers the stub's own start and end dates. */
export function comparePayStub(
  stub: Omit<PayStubData, 'id'>,
  estimate: PayEstimate,
): StubComparison {
  const tolerance = new Big(TOLERANCE_PER_HOUR).times(estimate.totalHours).plus(BASE_TOLERANCE);
  const payLines = [
    ...compareField('grossEarnings', estimate.taxableGross, stub.grossEarnings, tolerance),
    ...compareField('nonTaxable', estimate.nonTaxable, stub.nonTaxable, tolerance),
  ];
  const hoursLines = HOUR_KINDS.flatMap((kind) =>
    compareField(kind, estimate.hoursByKind[kind], stub[`${kind}Hours`], ZERO),
  );
  const withholdingLines = WITHHOLDING_KINDS.flatMap((kind) => {
    const logged = sumLineAmounts(estimate.deductionLines.filter((line) => line.kind === kind));
    return compareField(kind, logged, stub[kind], tolerance);
  });
  const difference = sumDecimals(filterDifferingLines(payLines).map((line) => line.difference));
  return {
    status: getStatus(difference, tolerance),
    difference,
    payLines,
    hoursLines,
    withholdingLines,
    netLines: compareField('netPay', estimate.takeHome, stub.netPay, tolerance),
    reclassifiedHours: findReclassifiedHours(hoursLines),
  };
}
