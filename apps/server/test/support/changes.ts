import { randomUUID } from 'node:crypto';
import { addDays } from '@kilowage/core';

export const EARLIER_TIMESTAMP = '2026-11-12T08:00:00.000Z';
export const LATER_TIMESTAMP = '2026-11-26T08:00:00.000Z';

export function createDayData(overrides = {}) {
  return {
    id: randomUUID(),
    regHours: 8,
    ot1Hours: 1.5,
    ot2Hours: 2,
    note: null,
    rateSnapshot: {
      regRate: '80.7625',
      ot1Rate: '80.7625',
      ot1Mult: '1.5',
      ot2Rate: '80.7625',
      ot2Mult: '2',
      mileageRate: '0.725',
    },
    extras: [
      {
        id: randomUUID(),
        type: 'perDiem',
        amount: '100',
        miles: null,
        taxable: false,
        label: null,
      },
    ],
    ...overrides,
  };
}

export function createDayChange(overrides = {}) {
  return {
    entity: 'dayLog',
    key: '2026-11-19',
    updatedAt: '2026-11-19T23:42:07.120Z',
    changeId: randomUUID(),
    deleted: false,
    data: createDayData(),
    ...overrides,
  };
}

export function createTombstone(overrides = {}) {
  return createDayChange({ deleted: true, data: null, ...overrides });
}

/** Changes for consecutive dates; `firstIndex` counts days from 2000-01-01. */
export function createDayChanges(count: number, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) =>
    createDayChange({ key: addDays('2000-01-01', firstIndex + index) }),
  );
}

export function listChangeIds(changes: { changeId: string }[]) {
  return changes.map(({ changeId }) => changeId).sort();
}
