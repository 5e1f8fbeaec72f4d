import { addDays, getPayPeriod, getYear } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { ChipGroup } from '../../components/ChipGroup';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { ExportSheet } from '../../features/export/ExportSheet';
import { useCurrentPeriod, useProfile, useToday } from '../../hooks/storeContexts';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLoggedYears } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import type { ExportScope } from '../../services/export/exportRecords';

export function ExportSection(): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const currentPeriod = useCurrentPeriod();
  const lastPeriod = getPayPeriod(useProfile(), addDays(currentPeriod.start, -1));
  const currentYear = getYear(useToday());
  const loggedYears = useLoggedYears().data ?? [];
  const defaultYear =
    loggedYears.find((year) => year <= currentYear) ?? loggedYears[0] ?? currentYear;
  const [scope, setScope] = useState<ExportScope | null>(null);
  return (
    <>
      <SectionLabel label={t('export.section')} />
      <ListCard tone="accent">
        <ListRow
          icon="today"
          title={t('log.currentPeriod')}
          subtitle={formatPeriod(currentPeriod)}
          onPress={() => setScope({ period: currentPeriod })}
        />
        <ListRow
          icon="calendar"
          tone="goal"
          title={t('log.lastPeriod')}
          subtitle={formatPeriod(lastPeriod)}
          onPress={() => setScope({ period: lastPeriod })}
        />
        <ListRow
          icon="bar-chart"
          tone="extras"
          title={t('export.year')}
          subtitle={t('export.yearHint')}
          onPress={() => setScope({ year: defaultYear })}
        />
      </ListCard>
      {scope && (
        <ExportSheet scope={scope} onClose={() => setScope(null)}>
          {'year' in scope && loggedYears.length > 1 && (
            <ChipGroup
              label={t('history.chooseYear')}
              options={loggedYears.map(String).map((year) => ({ value: year, label: year }))}
              value={String(scope.year)}
              onChange={(year) => setScope({ year: Number(year) })}
            />
          )}
        </ExportSheet>
      )}
    </>
  );
}
