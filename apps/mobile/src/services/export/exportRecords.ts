import type { DateRange } from '@kilowage/core';
import type { RecordReader } from '../database/recordReader';
import { loadPeriodRecords, loadYearRecords, type PeriodRecords } from '../records/recordQueries';

export type ExportScope = { period: DateRange } | { year: number };

export interface ExportRecords extends Pick<PeriodRecords, 'days' | 'stubs' | 'estimate'> {
  scope: ExportScope;
}

/** The file name of an export, without its extension. It is unique to `scope`. */
export function formatExportName(scope: ExportScope): string {
  return `kilowage-${'year' in scope ? scope.year : `${scope.period.start}_${scope.period.end}`}`;
}

export async function loadExportRecords(
  records: RecordReader,
  scope: ExportScope,
): Promise<ExportRecords> {
  if ('period' in scope) return { ...(await loadPeriodRecords(records, scope.period)), scope };
  const { days, stubs, total } = await loadYearRecords(records, scope.year);
  return { scope, days, stubs, estimate: total };
}
