import { useState, type ReactElement } from 'react';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { StubForm } from './StubForm';
import { StubResult } from './StubResult';

export function PayStubScreen({ route }: ScreenProps<'PayStub'>): ReactElement {
  const { t } = useLocale();
  const { period } = route.params;
  const query = usePeriodRecords(period);
  const [isEditing, setIsEditing] = useState(false);
  if (!query.data) return <PendingScreen title={t('payStub.check')} query={query} />;
  const checkedStub = query.data.stubs.find(
    ({ stub }) => stub.periodStart === period.start && stub.periodEnd === period.end,
  );
  if (isEditing)
    return (
      <StubForm period={period} stub={checkedStub?.stub} onClose={() => setIsEditing(false)} />
    );
  if (!checkedStub) return <StubForm period={period} />;
  return <StubResult {...checkedStub} onEdit={() => setIsEditing(true)} />;
}
