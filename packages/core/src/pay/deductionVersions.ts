import isDeepEqual from 'fast-deep-equal';
import type { CalendarDate, DateRange } from '../dates';
import { MIN_DATE } from '../limits';
import type { DeductionSettings } from '../schemas/deductions';
import type { DeductionVersion, PayProfile } from '../schemas/payProfile';
import { listDeductionRules } from './payLines';

export type DeductionHistory = DeductionSettings &
  Pick<PayProfile, 'effectiveFrom' | 'earlierDeductions'>;

function pickDeductionSettings(source: DeductionSettings): Required<DeductionSettings> {
  const { fedTaxPct, stateTaxPct, ficaPct, otherWithholdPct, duesMode, duesValue } = source;
  const namedDeductions = source.namedDeductions ?? [];
  return {
    fedTaxPct,
    stateTaxPct,
    ficaPct,
    otherWithholdPct,
    duesMode,
    duesValue,
    namedDeductions,
  };
}

function listDeductionVersions(history: DeductionHistory): DeductionVersion[] {
  const effectiveFrom = history.effectiveFrom ?? MIN_DATE;
  return [
    ...(history.earlierDeductions ?? []),
    { ...pickDeductionSettings(history), effectiveFrom },
  ];
}

/** Returns the version in force on the last day of `period`. */
export function getDeductionSettings(
  history: DeductionHistory,
  period: DateRange,
): DeductionSettings {
  return listDeductionVersions(history).reduce((selected, version) =>
    version.effectiveFrom <= period.end ? version : selected,
  );
}

export function areDeductionsEqual(left: DeductionSettings, right: DeductionSettings): boolean {
  return isDeepEqual(listDeductionRules(left), listDeductionRules(right));
}

/** Puts `settings` in force from `effectiveFrom`. `MIN_DATE` replaces the whole history. */
export function applyDeductionSettings(
  profile: PayProfile,
  settings: DeductionSettings,
  effectiveFrom: CalendarDate,
): PayProfile {
  const earlierDeductions = listDeductionVersions(profile).filter(
    (version) => version.effectiveFrom < effectiveFrom,
  );
  return { ...profile, ...pickDeductionSettings(settings), effectiveFrom, earlierDeductions };
}
