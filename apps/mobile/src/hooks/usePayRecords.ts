import type { DateRange } from '@kilowage/core';
import {
  loadPeriodRecords,
  loadYearRecords,
  type PeriodRecords,
  type YearRecords,
} from '../services/records/recordQueries';
import { useRecordQuery, type QueryResult } from './useRecordQuery';

export function usePeriodRecords(period: DateRange): QueryResult<PeriodRecords> {
  return useRecordQuery({
    key: `period/${period.start}/${period.end}`,
    load: (records) => loadPeriodRecords(records, period),
  });
}

export function useYearRecords(year: number): QueryResult<YearRecords> {
  return useRecordQuery({ key: `year/${year}`, load: (records) => loadYearRecords(records, year) });
}

/** The years that have a log, newest first. */
export function useLoggedYears(): QueryResult<number[]> {
  return useRecordQuery({ key: 'loggedYears', load: (records) => records.listLoggedYears() });
}
