import { getMostRecentMonday, type CalendarDate } from './dates';
import type { PayProfile } from './schemas/payProfile';

/** The employee's share of Social Security (6.2%) and Medicare (1.45%). */
export const STANDARD_FICA_PERCENT = '7.65';

/** The profile of a worker who skips every onboarding step on `today`. */
export function createDefaultProfile(today: CalendarDate): PayProfile {
  return {
    periodType: 'weekly',
    periodAnchor: getMostRecentMonday(today),
    regRate: '0',
    ot1Rate: '0',
    ot1Mult: '1.5',
    ot2Rate: '0',
    ot2Mult: '2',
    mileageRate: null,
    fedTaxPct: '0',
    stateTaxPct: '0',
    ficaPct: '0',
    otherWithholdPct: '0',
    duesMode: 'none',
    duesValue: '0',
  };
}
