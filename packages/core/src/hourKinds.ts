export const HOUR_KINDS = ['reg', 'ot1', 'ot2'] as const;
export type HourKind = (typeof HOUR_KINDS)[number];

/** The hour kinds that have a multiplier. */
export const OVERTIME_KINDS = ['ot1', 'ot2'] as const;
export type OvertimeKind = (typeof OVERTIME_KINDS)[number];

/** Field names derive from the kind: `${kind}Hours`, `${kind}Rate` and `${kind}Mult`. */
export type HoursByKind = Record<`${HourKind}Hours`, number>;

/** Half hours are exact in binary floating point, so plain addition is exact. */
export function getTotalHours(hours: HoursByKind): number {
  return HOUR_KINDS.reduce((total, kind) => total + hours[`${kind}Hours`], 0);
}

export function mapHourKinds<Value>(getValue: (kind: HourKind) => Value): Record<HourKind, Value> {
  return { reg: getValue('reg'), ot1: getValue('ot1'), ot2: getValue('ot2') };
}
