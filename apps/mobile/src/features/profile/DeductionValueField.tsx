import type { DeductionMode } from '@kilowage/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormNumberField, type FormTextFieldProps } from '../../components/form/FormTextField';
import { useLocale } from '../../locales/LocaleContext';

export function DeductionValueField<Values extends FieldValues, Output>({
  mode,
  ...props
}: FormTextFieldProps<Values, Output> & { mode: DeductionMode }): ReactElement {
  const { t } = useLocale();
  return (
    <FormNumberField
      {...props}
      prefix={mode === 'pctGross' ? undefined : '$'}
      suffix={t(`deductions.units.${mode}`)}
    />
  );
}
