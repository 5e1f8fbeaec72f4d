import { hasRegularRate } from '@kilowage/core';
import type { ReactElement } from 'react';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { useProfile } from '../../hooks/storeContexts';
import { useInitialRecords } from '../../hooks/useRecordQuery';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { DayEditor } from './DayEditor';
import { RateRequiredForm } from './RateRequiredForm';

export function DayEditorScreen({ route }: ScreenProps<'DayEditor'>): ReactElement {
  const { t } = useLocale();
  const { date } = route.params;
  const profile = useProfile();
  const query = useInitialRecords({
    key: `day/${date}`,
    load: async (records) => ({ date, savedDay: await records.findDay(date) }),
  });
  if (!hasRegularRate(profile)) return <RateRequiredForm />;
  if (!query.data) return <PendingScreen title={t('dayEditor.newTitle')} query={query} />;
  return <DayEditor initialTarget={query.data} />;
}
