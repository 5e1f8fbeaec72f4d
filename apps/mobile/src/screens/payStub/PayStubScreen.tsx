import type { PayStub } from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { PendingScreen } from '../../features/forms/PendingScreen';
import { usePeriodRecords } from '../../hooks/usePayRecords';
import { useLocale } from '../../locales/LocaleContext';
import type { ScreenProps } from '../../navigation/routes';
import { StubForm } from './StubForm';
import { StubResult } from './StubResult';

/** `saved` lasts until the saved stub has been read back. No reload ends `editing`. */
type StubScreenState = { mode: 'viewing' | 'saved' } | { mode: 'editing'; stub?: PayStub };

export function PayStubScreen({ route }: ScreenProps<'PayStub'>): ReactElement {
  const { t } = useLocale();
  const { period } = route.params;
  const query = usePeriodRecords(period);
  const [state, setState] = useState<StubScreenState>({ mode: 'viewing' });
  const checkedStub = query.data?.stubs.find(
    ({ stub }) => stub.periodStart === period.start && stub.periodEnd === period.end,
  );
  if (state.mode === 'viewing' && query.data && !checkedStub) setState({ mode: 'editing' });
  if (state.mode === 'saved' && checkedStub) setState({ mode: 'viewing' });

  if (state.mode === 'editing') {
    return (
      <StubForm
        period={period}
        stub={state.stub}
        onSaved={() => setState({ mode: 'saved' })}
        onCancel={state.stub && (() => setState({ mode: 'viewing' }))}
      />
    );
  }
  if (!checkedStub) return <PendingScreen title={t('payStub.check')} query={query} />;
  return (
    <StubResult
      {...checkedStub}
      onEdit={() => setState({ mode: 'editing', stub: checkedStub.stub })}
    />
  );
}
