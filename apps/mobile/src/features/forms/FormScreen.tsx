import type { ReactElement, ReactNode } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../locales/LocaleContext';
import { ActionButton } from './ActionButton';

interface FormScreenProps {
  title: string;
  trailing?: ReactNode;
  guard: LeaveGuard;
  saveAction: AsyncAction;
  saveLabel?: string;
  /** An error of no single field. The footer keeps it in view. */
  formError?: ReactNode;
  children: ReactNode;
}

/** A screen with one form and its Save button. */
export function FormScreen({
  title,
  trailing,
  guard,
  saveAction,
  saveLabel,
  formError,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen
      header={<BackHeader title={title} trailing={trailing} />}
      footer={
        <>
          {formError}
          <ActionButton action={saveAction} label={saveLabel ?? t('common.save')} />
        </>
      }
    >
      {children}
      {guard.discardDialog}
    </Screen>
  );
}
