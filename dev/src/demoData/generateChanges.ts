import {
  addDays,
  getPayPeriod,
  listDates,
  parseCalendarDate,
  toCalendarDate,
  PROFILE_KEY,
  type CalendarDate,
  type Change,
  type DateRange,
  type DayLog,
  type EntityRow,
} from '@kilowage/core';
import { createDayLog, generateDemoDays } from './dayLogs';
import { createDemoProfile, DEMO_SCHEDULE, getContractYear } from './demoProfile';
import { deriveId, selectElement } from './deterministicValues';
import { createPayStubRows } from './payStubs';
import { createRoutineShift, createShift, isStormWeek } from './shifts';

const HISTORY_MONTH_COUNT = 18;
const GOAL_PERIOD_COUNT = 16;
/** The current period and the one that has just ended have no stub yet. */
const UNPAID_PERIOD_COUNT = 2;

const STORM_GOAL = { type: 'otHours', target: '45' } as const;
const ROUTINE_GOALS = [
  { type: 'otHours', target: '6' },
  { type: 'otHours', target: '10' },
  { type: 'gross', target: '3000' },
] as const;

/** Precedes every real edit and deletion, so a generated change loses each conflict with one. */
const BASE_UPDATED_AT_MS = Date.UTC(2000, 0, 1);

export interface BenchmarkDataOptions {
  dayCount: number;
  today: CalendarDate;
  seed: number;
}

function createChange(row: EntityRow, revision = 0): Change {
  return {
    ...row,
    updatedAt: new Date(BASE_UPDATED_AT_MS + revision).toISOString(),
    changeId: deriveId(`change/${row.entity}/${row.key}/${revision}`),
    deleted: false,
  };
}

/** Each raise is a new revision, which replaces a generated profile that nobody has edited. */
function createProfileChange(today: CalendarDate): Change {
  const data = createDemoProfile(today);
  return createChange({ entity: 'payProfile', key: PROFILE_KEY, data }, getContractYear(today));
}

function createDayChange({ date, ...data }: DayLog): Change {
  return createChange({ entity: 'dayLog', key: date, data });
}

function createGoalChange({ start, end }: DateRange): Change {
  const name = `goal/${start}`;
  const goal = isStormWeek(start)
    ? STORM_GOAL
    : selectElement<(typeof ROUTINE_GOALS)[number]>(name, ROUTINE_GOALS);
  const data = { id: deriveId(name), ...goal, periodEnd: end };
  return createChange({ entity: 'goal', key: start, data });
}

/** A profile, 18 months of line work through `today`, recent goals and pay stubs. */
export function generateDemoChanges(today: CalendarDate): Change[] {
  const firstDate = toCalendarDate(parseCalendarDate(today).subtract(HISTORY_MONTH_COUNT, 'month'));
  const { start } = getPayPeriod(DEMO_SCHEDULE, firstDate);
  const recentPeriods = Array.from({ length: GOAL_PERIOD_COUNT }, (_, index) =>
    getPayPeriod(DEMO_SCHEDULE, addDays(today, -7 * index)),
  );
  return [
    createProfileChange(today),
    ...generateDemoDays({ start, end: today }).map(createDayChange),
    ...recentPeriods.map(createGoalChange),
    ...createPayStubRows(recentPeriods.slice(UNPAID_PERIOD_COUNT)).map((row) => createChange(row)),
  ];
}

/** A profile, then exactly `dayCount` consecutive logged days that end on `today`. */
export function generateBenchmarkChanges({
  dayCount,
  today,
  seed,
}: BenchmarkDataOptions): Change[] {
  const days = listDates({ start: addDays(today, 1 - dayCount), end: today }).map((date) =>
    createDayLog(date, createShift(date, seed) ?? createRoutineShift(`${seed}/${date}`)),
  );
  return [createProfileChange(today), ...days.map(createDayChange)];
}
