import { formatRate, type DecimalString } from '@kilowage/core';

/** The initial text of a dollar field: `58.40`. It has no grouping comma, which can be ambiguous. */
export function formatMoneyInput(value: DecimalString | null | undefined): string {
  return value ? formatRate(value).replace(/[$,]/g, '') : '';
}

/** For a field in which zero is shown as empty. */
export function omitZero(value: DecimalString): DecimalString {
  return Number(value) === 0 ? '' : value;
}
