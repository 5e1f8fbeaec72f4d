import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Caption } from '../../components/Caption';
import { Screen } from '../../components/Screen';
import { ExportButton } from '../../features/export/ExportButton';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { useYearRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { BreakdownCards } from './BreakdownCards';
import { EstimateCard } from './EstimateCard';

export function YearDetailScreen({ route }: ScreenProps<'YearDetail'>): ReactElement {
  const { t } = useLocale();
  const { year } = route.params;
  const title = t('breakdown.yearTitle', { year });
  const query = useYearRecords(year);
  if (!query.data) return <PendingScreen title={title} query={query} />;
  return (
    <Screen header={<BackHeader title={title} trailing={<ExportButton scope={{ year }} />} />}>
      <EstimateCard estimate={query.data.total} />
      <BreakdownCards estimate={query.data.total} />
      <Caption align="center">{t('breakdown.yearFootnote')}</Caption>
    </Screen>
  );
}
