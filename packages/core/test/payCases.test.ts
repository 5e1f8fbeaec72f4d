import { expect, test } from 'vitest';
import { estimatePeriod, formatCurrency, getPayPeriod, summarizeYear } from '../src';
import payCases from './fixtures/pay-cases.json';
import { describeInTimeZones } from './support/timeZones';

function formatTotals(estimate) {
  const fields = ['gross', 'taxableGross', 'nonTaxable', 'deductions', 'takeHome'];
  return Object.fromEntries(fields.map((field) => [field, formatCurrency(estimate[field])]));
}

const EVALUATORS_BY_SECTION = {
  periodEstimates: ({ days, deductionSettings }) =>
    formatTotals(estimatePeriod(days, deductionSettings)),
  payPeriods: ({ periodType, periodAnchor, date }) =>
    getPayPeriod({ periodType, periodAnchor }, date),
  yearSummaries: ({ periodType, periodAnchor, deductionSettings, year, days }) => {
    const summary = summarizeYear({ periodType, periodAnchor, ...deductionSettings }, year, days);
    return {
      ...formatTotals(summary.total),
      averageGross: formatCurrency(summary.averageGross),
      periodCount: summary.periods.length,
    };
  },
};

const rows = Object.entries(payCases).flatMap(([section, cases]) =>
  cases.map((payCase) => [
    section,
    payCase.name ?? `${payCase.periodType} from ${payCase.periodAnchor} on ${payCase.date}`,
    payCase,
  ]),
);

describeInTimeZones(() => {
  test.each(rows)('%s: %s', (section, _name, payCase) => {
    expect(EVALUATORS_BY_SECTION[section](payCase)).toEqual(payCase.expected);
  });
});
