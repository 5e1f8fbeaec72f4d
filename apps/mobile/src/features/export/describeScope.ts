import type { Locale } from '../../locales/createLocale';
import type { ExportScope } from '../../services/export/exportRecords';

export function describeScope({ formatRange }: Locale, scope: ExportScope): string {
  return 'year' in scope ? String(scope.year) : formatRange(scope.period);
}
