import { randomUUID } from 'node:crypto';
import {
  addDays,
  createDefaultProfile,
  createRateSnapshot,
  PROFILE_KEY,
  type CalendarDate,
  type DayLogData,
  type EntityRow,
  type Extra,
  type GoalData,
  type PayProfile,
} from '@kilowage/core';
import { TODAY } from './clock';

/** Weekly from Monday, $50 an hour, OT1 1.5×, OT2 2×, no deductions. */
const DEFAULT_PROFILE: PayProfile = {
  ...createDefaultProfile(TODAY),
  regRate: '50',
  ot1Rate: '50',
  ot2Rate: '50',
};

type ExtraFields = Pick<Extra, 'type' | 'taxable'> & Partial<Extra>;
type DayFields = Partial<Omit<DayLogData, 'extras'>> & { extras?: ExtraFields[] };

export function createProfileRow(fields: Partial<PayProfile> = {}): EntityRow {
  return { entity: 'payProfile', key: PROFILE_KEY, data: { ...DEFAULT_PROFILE, ...fields } };
}

/** The three base rates at `rate`, for a profile or a snapshot. */
export function createRates(rate: string) {
  return createRateSnapshot({ ...DEFAULT_PROFILE, regRate: rate, ot1Rate: rate, ot2Rate: rate });
}

export function createGoalRow(periodStart: CalendarDate, fields: Omit<GoalData, 'id'>): EntityRow {
  return { entity: 'goal', key: periodStart, data: { id: randomUUID(), ...fields } };
}

/** Defaults to 8 Regular hours at the rates of the default profile. */
export function createDayRow(
  date: CalendarDate,
  { extras = [], ...fields }: DayFields = {},
): EntityRow {
  return {
    entity: 'dayLog',
    key: date,
    data: {
      id: randomUUID(),
      regHours: 8,
      ot1Hours: 0,
      ot2Hours: 0,
      note: null,
      rateSnapshot: createRateSnapshot(DEFAULT_PROFILE),
      extras: extras.map((extra) => ({
        id: randomUUID(),
        amount: null,
        miles: null,
        label: null,
        ...extra,
      })),
      ...fields,
    },
  };
}

/** The same day on each of the five dates from `monday`. */
export function createWeekRows(monday: CalendarDate, fields: DayFields = {}): EntityRow[] {
  return Array.from({ length: 5 }, (_, index) => createDayRow(addDays(monday, index), fields));
}
