import {
  createRateSnapshot,
  EXTRA_TYPE_RULES,
  listDates,
  type CalendarDate,
  type DateRange,
  type DayLog,
} from '@kilowage/core';
import { createDemoProfile } from './demoProfile';
import { deriveId } from './deterministicValues';
import { createShift, type Shift } from './shifts';

const DEMO_SEED = 1;

export function createDayLog(date: CalendarDate, shift: Shift): DayLog {
  const { regHours = 0, ot1Hours = 0, ot2Hours = 0, note = null, extras = [], rateSetId } = shift;
  return {
    date,
    id: deriveId(`dayLog/${date}`),
    regHours,
    ot1Hours,
    ot2Hours,
    note,
    rateSnapshot: createRateSnapshot(createDemoProfile(date), { rateSetId }),
    extras: extras.map((extra, index) => ({
      id: deriveId(`extra/${date}/${index}`),
      amount: null,
      miles: null,
      taxable: EXTRA_TYPE_RULES[extra.type].isTaxableByDefault,
      label: null,
      ...extra,
    })),
  };
}

export function generateDemoDays(range: DateRange): DayLog[] {
  return listDates(range).flatMap((date) => {
    const shift = createShift(date, DEMO_SEED);
    return shift ? createDayLog(date, shift) : [];
  });
}
