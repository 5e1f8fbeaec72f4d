import Big from 'big.js';
import { EXTRA_TYPE_RULES } from '../extraTypes';
import { HOUR_KINDS, type HourKind, type HoursByKind } from '../hourKinds';
import { sumDecimals } from '../money';
import type { Extra } from '../schemas/dayLog';
import type { Rates } from '../schemas/rates';
import { getHourlyRate } from './rates';

export type PayableExtra = Pick<Extra, 'type' | 'taxable'> &
  Partial<Pick<Extra, 'amount' | 'miles'>>;

/** The fields of a day that determine its pay. */
export interface PayableDay extends HoursByKind {
  rateSnapshot: Rates;
  extras: readonly PayableExtra[];
}

export function calculateExtraAmount(extra: PayableExtra, mileageRate: Rates['mileageRate']): Big {
  const { quantityField } = EXTRA_TYPE_RULES[extra.type];
  const quantity = new Big(extra[quantityField] ?? 0);
  if (quantityField === 'amount') return quantity;
  if (mileageRate === null) throw new RangeError('mileageRate is null for a mileage extra');
  return quantity.times(mileageRate);
}

export function calculateKindPay(day: PayableDay, kind: HourKind): Big {
  return getHourlyRate(day.rateSnapshot, kind).times(day[`${kind}Hours`]);
}

export function calculateDayGross(day: PayableDay): Big {
  return sumDecimals([
    ...HOUR_KINDS.map((kind) => calculateKindPay(day, kind)),
    ...day.extras.map((extra) => calculateExtraAmount(extra, day.rateSnapshot.mileageRate)),
  ]);
}
