import { calculateDayGross, formatCurrency, getTotalHours, type DayLog } from '@kilowage/core';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useShowToast } from '../../components/Toast';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLocale } from '../../locales/LocaleContext';
import { planDayDeletion, planDaySave } from '../../services/records/dayEdits';

interface DeleteDayDialogProps {
  day: DayLog;
  onDeleted?(): void;
  onClose(): void;
}

/** Confirms, deletes, and offers Undo. */
export function DeleteDayDialog({ day, onDeleted, onClose }: DeleteDayDialogProps): ReactElement {
  const { t } = useLocale();
  const { commitEdits } = useAccount();
  const showToast = useShowToast();
  const date = useDateLabels().formatDay(day.date);

  function offerUndo(message: string): void {
    const undoDeletion = (): void => {
      commitEdits(planDaySave({ day, openedDay: null })).catch(() =>
        offerUndo(t('errors.writeFailed')),
      );
    };
    showToast({ message, action: { label: t('common.undo'), onPress: undoDeletion } });
  }

  const { runAction, errorMessage } = useAsyncAction(async () => {
    await commitEdits(planDayDeletion(day));
    offerUndo(t('deleteDay.done', { date }));
    onClose();
    onDeleted?.();
  });

  return (
    <ConfirmDialog
      icon="trash"
      title={t('deleteDay.title', { date })}
      message={t(day.extras.length > 0 ? 'deleteDay.messageWithExtras' : 'deleteDay.message', {
        hours: t('common.hourCount', { count: getTotalHours(day) }),
        extras: t('common.extraCount', { count: day.extras.length }),
        gross: formatCurrency(calculateDayGross(day)),
      })}
      confirmLabel={t('common.delete')}
      error={errorMessage}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}
