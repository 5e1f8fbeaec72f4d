import type { ReactElement } from 'react';
import { useLocale } from '../locales/LocaleContext';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorText } from './ErrorText';
import { Row } from './Layout';

interface ConfirmDialogProps extends Omit<DialogProps, 'children' | 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  error?: string | null;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isBusy,
  error,
  onConfirm,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { t } = useLocale();
  return (
    <Dialog {...props} tone="danger">
      <ErrorText message={error} />
      <Row wrap>
        <Button
          flex
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={props.onCancel}
        />
        <Button
          flex
          variant="destructive"
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
      </Row>
    </Dialog>
  );
}
