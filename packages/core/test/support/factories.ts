import { addDays, createDefaultProfile, payStubDataSchema } from '../../src';

export function createId(index = 1) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createRates(baseRate = '50', overrides = {}) {
  return {
    regRate: baseRate,
    ot1Rate: baseRate,
    ot1Mult: '1.5',
    ot2Rate: baseRate,
    ot2Mult: '2',
    mileageRate: '0.725',
    ...overrides,
  };
}

export function createSettings(overrides = {}) {
  return {
    fedTaxPct: '0',
    stateTaxPct: '0',
    ficaPct: '0',
    otherWithholdPct: '0',
    duesMode: 'none',
    duesValue: '0',
    ...overrides,
  };
}

export function createNamedDeduction(name, mode, value) {
  return { id: createId(), name, mode, value };
}

/** Weekly from Monday 2026-11-02, at $50 with no deductions. */
export function createProfile(overrides = {}) {
  return { ...createDefaultProfile('2026-11-02'), ...createRates(), ...overrides };
}

export function createRateSet(overrides = {}) {
  return {
    id: createId(2),
    name: 'Nights',
    mode: 'addPercent',
    value: '17.3',
    ot1Mult: '1.5',
    ot2Mult: '2',
    ...overrides,
  };
}

export function createExtra(overrides = {}) {
  return {
    id: createId(),
    type: 'perDiem',
    amount: '100',
    miles: null,
    taxable: false,
    label: null,
    ...overrides,
  };
}

export function createMileageExtra(miles) {
  return createExtra({ type: 'mileage', amount: null, miles });
}

/** 8 Regular hours at $50. */
export function createDayData(overrides = {}) {
  return {
    id: createId(),
    regHours: 8,
    ot1Hours: 0,
    ot2Hours: 0,
    note: null,
    rateSnapshot: createRates(),
    extras: [],
    ...overrides,
  };
}

export function createDay(overrides = {}) {
  return { date: '2026-11-02', ...createDayData(overrides) };
}

export function createConsecutiveDays(dayCount, overrides = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    createDay({ date: addDays('2026-11-02', index), ...overrides }),
  );
}

export function createPayStub(fields) {
  return payStubDataSchema.parse({ id: createId(), ...fields });
}

export function createChange(overrides = {}) {
  return {
    entity: 'dayLog',
    key: '2026-11-19',
    updatedAt: '2026-11-19T23:42:07.120Z',
    changeId: createId(),
    deleted: false,
    data: createDayData(),
    ...overrides,
  };
}
