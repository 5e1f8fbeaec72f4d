import {
  formatPayStubKey,
  PROFILE_KEY,
  type DateRange,
  type DayLog,
  type DayLogData,
  type Goal,
  type PayProfile,
  type PayStub,
} from '@kilowage/core';
import type { LocalEdit } from '../sync/applyLocalEdits';

// The fields that form a row's key are not repeated in its data.

export function toDayLogData({ date, ...data }: DayLog): DayLogData {
  return data;
}

export function createDayEdit(day: DayLog): LocalEdit {
  return { entity: 'dayLog', key: day.date, data: toDayLogData(day) };
}

export function createProfileEdit(data: PayProfile): LocalEdit {
  return { entity: 'payProfile', key: PROFILE_KEY, data };
}

export function createGoalEdit({ periodStart, ...data }: Goal): LocalEdit {
  return { entity: 'goal', key: periodStart, data };
}

export function createPayStubEdit({ periodStart, periodEnd, ...data }: PayStub): LocalEdit {
  const period: DateRange = { start: periodStart, end: periodEnd };
  return { entity: 'payStub', key: formatPayStubKey(period), data };
}

export function createTombstone({ entity, key }: LocalEdit): LocalEdit {
  return { entity, key, data: null };
}
