import {
  estimatePeriod,
  formatPayStubKey,
  sumLineAmounts,
  type DateRange,
  type DayLog,
  type EntityRow,
  type WithholdingKind,
} from '@kilowage/core';
import { generateDemoDays } from './dayLogs';
import { createDemoProfile } from './demoProfile';
import { deriveId } from './deterministicValues';
import { isStormWeek } from './shifts';

const MATCHING_STUB_COUNT = 3;

/** In a storm week, payroll pays the last day's OT2 hours as OT1. */
function listPaidDays(period: DateRange): DayLog[] {
  return generateDemoDays(period).map((day, index, days) =>
    isStormWeek(day.date) && index === days.length - 1
      ? { ...day, ot1Hours: day.ot1Hours + day.ot2Hours, ot2Hours: 0 }
      : day,
  );
}

function createPayStubRow(period: DateRange): EntityRow {
  const estimate = estimatePeriod(listPaidDays(period), createDemoProfile(period.end));
  const getWithholding = (kind: WithholdingKind): string =>
    sumLineAmounts(estimate.deductionLines.filter((line) => line.kind === kind)).toFixed(2);
  const key = formatPayStubKey(period);
  return {
    entity: 'payStub',
    key,
    data: {
      id: deriveId(`payStub/${key}`),
      grossEarnings: estimate.taxableGross.toFixed(2),
      regHours: estimate.hoursByKind.reg,
      ot1Hours: estimate.hoursByKind.ot1,
      ot2Hours: estimate.hoursByKind.ot2,
      nonTaxable: estimate.nonTaxable.toFixed(2),
      fedTax: getWithholding('fedTax'),
      stateTax: getWithholding('stateTax'),
      fica: getWithholding('fica'),
      otherWithhold: null,
      netPay: estimate.takeHome.toFixed(2),
    },
  };
}

/** Covers the latest storm week and the latest other weeks of `paidPeriods`, which is newest first. */
export function createPayStubRows(paidPeriods: DateRange[]): EntityRow[] {
  return [
    ...paidPeriods.filter(({ start }) => isStormWeek(start)).slice(0, 1),
    ...paidPeriods.filter(({ start }) => !isStormWeek(start)).slice(0, MATCHING_STUB_COUNT),
  ].map(createPayStubRow);
}
