import { formatPayStubKey } from '@kilowage/core';
import type { ReactElement } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { describeStubResult } from '../../features/payStubs/describeStub';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import { useRootNavigation } from '../../navigation/routes';
import type { PeriodRecords } from '../../services/records/recordQueries';

/** The result of each stub that ends in `period`, and "Check my stub" while it has none of its own. */
export function StubLinks({
  period,
  stubs,
}: Pick<PeriodRecords, 'period' | 'stubs'>): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { navigate } = useRootNavigation();
  const periodKey = formatPayStubKey(period);
  return (
    <>
      {stubs.map(({ period: stubPeriod, comparison }) => {
        const { icon, tone, title, message } = describeStubResult(t, comparison);
        const key = formatPayStubKey(stubPeriod);
        return (
          <ListCard key={key} tone={tone}>
            <ListRow
              icon={icon}
              tone={tone}
              title={title}
              subtitle={joinDetails([key !== periodKey && formatPeriod(stubPeriod), message])}
              onPress={() => navigate('PayStub', { period: stubPeriod })}
            />
          </ListCard>
        );
      })}
      {stubs.every((checkedStub) => formatPayStubKey(checkedStub.period) !== periodKey) && (
        <ListCard>
          <ListRow
            icon="receipt"
            tone="warning"
            title={t('payStub.check')}
            subtitle={t('payStub.checkHint')}
            onPress={() => navigate('PayStub', { period })}
          />
        </ListCard>
      )}
    </>
  );
}
