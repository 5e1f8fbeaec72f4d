import {
  countDaysBetween,
  getPayPeriod,
  type CalendarDate,
  type Extra,
  type HoursByKind,
} from '@kilowage/core';
import { DEMO_SCHEDULE, STORM_RATE_SET } from './demoProfile';
import { isSampled, selectElement } from './deterministicValues';

type ShiftExtra = Pick<Extra, 'type'> & Partial<Extra>;

export interface Shift extends Partial<HoursByKind> {
  note?: string;
  extras?: ShiftExtra[];
  rateSetId?: string;
}

const STORM_INTERVAL_WEEKS = 11;
const TRAVEL_WEEK_PERCENTAGE = 25;
const WORKDAYS_PER_WEEK = 5;
const HOLIDAYS = ['01-01', '07-04', '12-25'];

const MEAL_TICKET: ShiftExtra = { type: 'mealTicket', amount: '25' };
const PER_DIEM: ShiftExtra = { type: 'perDiem', amount: '125' };

const ROUTINE_NOTES = [
  'Pole change-out on County Road 12',
  'Replaced a 50 kVA transformer',
  'Underground fault locate',
  'Held over for switching',
  'Crossarm and cutout replacement',
] as const;
const CALL_OUT_NOTES = ['Call-out: car hit pole', 'Call-out: tree on primary'] as const;
const STORM_NOTES: Record<number, string> = {
  0: 'Storm call, staged at the fairgrounds',
  2: 'Six spans of primary down',
  5: 'Released from storm duty',
};

export function isStormWeek(date: CalendarDate): boolean {
  const weekIndex = Math.floor(countDaysBetween(DEMO_SCHEDULE.periodAnchor, date) / 7);
  return weekIndex % STORM_INTERVAL_WEEKS === 0;
}

function createStormShift(dayIndex: number, seed: string): Shift | undefined {
  if (dayIndex > WORKDAYS_PER_WEEK) return undefined;
  const hours =
    dayIndex < WORKDAYS_PER_WEEK
      ? { regHours: 8, ot1Hours: 4, ot2Hours: selectElement(`${seed}/ot2`, [2, 3.5, 4, 4]) }
      : { ot1Hours: 8, ot2Hours: 4 };
  return {
    ...hours,
    note: STORM_NOTES[dayIndex],
    extras: [PER_DIEM, MEAL_TICKET],
    rateSetId: STORM_RATE_SET.id,
  };
}

/** An out-of-town job: per diem every day, and mileage for the drive out and back. */
function createTravelShift(dayIndex: number, weekSeed: string): Shift {
  const miles = selectElement(`${weekSeed}/miles`, ['86', '112.5', '148', '203']);
  const isDrivingDay = dayIndex === 0 || dayIndex === WORKDAYS_PER_WEEK - 1;
  return {
    regHours: 8,
    ot1Hours: isDrivingDay ? 0 : 2,
    note: dayIndex === 0 ? 'Out of town: 69 kV reconductor' : undefined,
    extras: isDrivingDay ? [PER_DIEM, { type: 'mileage', miles }] : [PER_DIEM],
  };
}

export function createRoutineShift(seed: string): Shift {
  const ot1Hours = selectElement(`${seed}/ot1`, [0, 0, 0, 0, 0.5, 1, 1.5, 2, 2, 3.5]);
  const extras = ot1Hours > 2 ? [MEAL_TICKET] : [];
  if (isSampled(`${seed}/standby`, 3))
    extras.push({ type: 'misc', amount: '75', label: 'Standby pay' });
  const note = isSampled(`${seed}/hasNote`, 10)
    ? selectElement(`${seed}/note`, ROUTINE_NOTES)
    : undefined;
  return { regHours: 8, ot1Hours, note, extras };
}

function createCallOutShift(seed: string): Shift | undefined {
  if (!isSampled(`${seed}/callOut`, 10)) return undefined;
  return {
    ot2Hours: selectElement(`${seed}/ot2`, [2, 3, 4.5, 6]),
    note: selectElement(`${seed}/note`, CALL_OUT_NOTES),
    extras: [MEAL_TICKET],
  };
}

/** Returns undefined for a day off. The result depends only on `date` and `seed`. */
export function createShift(date: CalendarDate, seed: number): Shift | undefined {
  const weekStart = getPayPeriod(DEMO_SCHEDULE, date).start;
  const dayIndex = countDaysBetween(weekStart, date);
  const daySeed = `${seed}/${date}`;
  const weekSeed = `${seed}/week/${weekStart}`;
  if (isStormWeek(date)) return createStormShift(dayIndex, daySeed);
  if (dayIndex >= WORKDAYS_PER_WEEK || HOLIDAYS.includes(date.slice(5)))
    return createCallOutShift(daySeed);
  if (isSampled(weekSeed, TRAVEL_WEEK_PERCENTAGE)) return createTravelShift(dayIndex, weekSeed);
  return createRoutineShift(daySeed);
}
