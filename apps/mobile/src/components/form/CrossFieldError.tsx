import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';
import { ErrorText } from '../ErrorText';

interface CrossFieldErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  schema: z.ZodType<Output, Values>;
  issuePath: string;
  /** An issue message that is not shown. */
  ignoredMessage?: string;
}

/** Shows an issue that several fields cause together; react-hook-form refreshes only a changed field's own. */
export function CrossFieldError<Values extends FieldValues, Output>({
  control,
  schema,
  issuePath,
  ignoredMessage,
}: CrossFieldErrorProps<Values, Output>): ReactElement {
  const { t } = useLocale();
  const issue = schema
    .safeParse(useWatch({ control }))
    .error?.issues.find(({ path, message }) => path[0] === issuePath && message !== ignoredMessage);
  return <ErrorText message={issue && describeValidationError(t, issue.message)} />;
}
