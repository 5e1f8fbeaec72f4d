import { useState, type ReactNode } from 'react';
import { useLocale } from '../locales/LocaleContext';
import { ConfirmDialog } from './ConfirmDialog';

export interface DiscardPrompt {
  discardDialog: ReactNode;
  /** Runs `action` at once when nothing is unsaved, and otherwise after the worker agrees. */
  confirmDiscard(action: () => void): void;
}

export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const { t } = useLocale();
  const [pendingAction, setPendingAction] = useState<(() => void) | null>(null);
  return {
    confirmDiscard: (action) => (isDirty ? setPendingAction(() => action) : action()),
    discardDialog: pendingAction && (
      <ConfirmDialog
        icon="alert-circle"
        title={t('discard.title')}
        message={t('discard.message')}
        cancelLabel={t('discard.cancel')}
        confirmLabel={t('discard.confirm')}
        onCancel={() => setPendingAction(null)}
        onConfirm={() => {
          setPendingAction(null);
          pendingAction();
        }}
      />
    ),
  };
}
