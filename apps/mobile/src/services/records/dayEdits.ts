import type { CalendarDate, DayLog, DayLogData } from '@kilowage/core';
import type { LocalEdit } from '../sync/applyLocalEdits';
import type { EditPlan } from './editPlan';
import { hasSameData } from './rowContent';
import { createDayEdit, toDayLogData } from './rowEdits';

export interface DaySaveRequest {
  day: DayLog;
  /** The saved day that the editor opened. When its date differs, the day is moved. */
  openedDay: DayLog | null;
  /** Other dates that get a copy, unless they are logged. */
  repeatDates?: readonly CalendarDate[];
}

/** Gives a day and its extras new UUIDs. */
export function copyDay<Day extends DayLogData>(day: Day, generateUuid: () => string): Day {
  const extras = day.extras.map((extra) => ({ ...extra, id: generateUuid() }));
  return { ...day, id: generateUuid(), extras };
}

function createDayTombstone(day: DayLog): LocalEdit {
  return { ...createDayEdit(day), data: null, expectedData: toDayLogData(day) };
}

export function planDaySave({ day, openedDay, repeatDates = [] }: DaySaveRequest): EditPlan {
  return async ({ records, generateUuid }) => {
    const isMoved = openedDay !== null && openedDay.date !== day.date;
    const expectedData = openedDay && !isMoved ? toDayLogData(openedDay) : null;
    // An unchanged form must not replace a version that arrived while it was open.
    const edits: LocalEdit[] = hasSameData(day, openedDay)
      ? []
      : [{ ...createDayEdit(day), expectedData }];
    if (isMoved) edits.push(createDayTombstone(openedDay));

    for (const date of repeatDates) {
      if (date === day.date || (await records.findDay(date))) continue;
      edits.push(createDayEdit({ ...copyDay(day, generateUuid), date }));
    }
    return edits;
  };
}

export function planDayDeletion(day: DayLog): EditPlan {
  return () => [createDayTombstone(day)];
}
