import Big from 'big.js';
import { DECIMAL_RULES } from '../decimalRules';
import { sumDecimals } from '../money';
import {
  WITHHOLDING_KINDS,
  type WithholdingKind,
  type WithholdingPercentages,
} from '../schemas/deductions';
import type { PayStubData } from '../schemas/payStub';

export type StubWithholdings = Pick<PayStubData, 'grossEarnings' | WithholdingKind>;

export function areWithholdingsWithinGross(stub: StubWithholdings): boolean {
  return sumDecimals(WITHHOLDING_KINDS.map((kind) => stub[kind] ?? 0)).lte(stub.grossEarnings);
}

/** Converts each withholding that is not null. The result is empty when `grossEarnings` is 0. */
export function calculateWithholdingPercentages(
  stub: StubWithholdings,
): Partial<WithholdingPercentages> {
  const percentages: Partial<WithholdingPercentages> = {};
  if (new Big(stub.grossEarnings).eq(0)) return percentages;
  for (const kind of WITHHOLDING_KINDS) {
    const amount = stub[kind];
    if (amount === null) continue;
    percentages[`${kind}Pct`] = new Big(amount)
      .times(100)
      .div(stub.grossEarnings)
      .round(DECIMAL_RULES.percent.decimalPlaces, Big.roundHalfUp)
      .toFixed();
  }
  return percentages;
}
