import { randomUUID } from 'node:crypto';
import {
  createDefaultProfile,
  createRateSnapshot,
  type ChangeEnvelope,
  type DayLog,
  type Extra,
  type PayProfile,
} from '@kilowage/core';
import { createDayEdit } from '../../src/services/records/rowEdits';

/** A Thursday. Its default period is 2026-11-16 to 2026-11-22. */
export const TODAY = '2026-11-19';

export const CREDENTIALS = { email: 'lineman@example.com', password: 'bucket truck 4160' };
export const OTHER_CREDENTIALS = { email: 'wireman@example.com', password: 'conduit bender 277' };

/** $50 an hour, weekly, with no deductions. */
export function createProfile(overrides: Partial<PayProfile> = {}): PayProfile {
  const rates = { regRate: '50', ot1Rate: '50', ot2Rate: '50' };
  return { ...createDefaultProfile(TODAY), ...rates, ...overrides };
}

/** 8 Regular hours on `TODAY` at the rates of `createProfile`. */
export function createDay(overrides: Partial<DayLog> = {}): DayLog {
  return {
    id: randomUUID(),
    date: TODAY,
    regHours: 8,
    ot1Hours: 0,
    ot2Hours: 0,
    note: null,
    rateSnapshot: createRateSnapshot(createProfile()),
    extras: [],
    ...overrides,
  };
}

/** A non-taxable $100 per diem. */
export function createExtra(overrides: Partial<Extra> = {}): Extra {
  const quantity = { amount: '100', miles: null };
  return {
    id: randomUUID(),
    type: 'perDiem',
    ...quantity,
    taxable: false,
    label: null,
    ...overrides,
  };
}

/** Versions a row as another client would. */
export function createChange(
  { entity, key, data }: { entity: string; key: string; data: object | null },
  updatedAt = '2026-11-01T00:00:00.000Z',
): ChangeEnvelope {
  const version = { updatedAt, changeId: randomUUID() };
  return { entity, key, ...version, deleted: data === null, data: data && { ...data } };
}

export function createDayChange(overrides: Partial<DayLog> = {}, updatedAt?: string) {
  return createChange(createDayEdit(createDay(overrides)), updatedAt);
}
