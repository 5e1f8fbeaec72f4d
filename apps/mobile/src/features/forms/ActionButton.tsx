import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import type { AsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { ApiError } from '../../services/api/apiError';

/** A button that runs `action`, shows its error, and offers a retry where that can help. */
export function ActionButton({
  action,
  label,
  ...props
}: Omit<ButtonProps, 'onPress'> & { action: AsyncAction }): ReactElement {
  const { t } = useLocale();
  const failure = action.error instanceof ApiError ? action.error.failure : null;
  const canRetryNow = failure?.isRetryable && failure.kind !== 'rateLimited';
  return (
    <>
      <ErrorText message={action.errorMessage} />
      <Button
        {...props}
        label={canRetryNow ? t('common.tryAgain') : label}
        isBusy={action.isPending}
        onPress={action.runAction}
      />
    </>
  );
}
