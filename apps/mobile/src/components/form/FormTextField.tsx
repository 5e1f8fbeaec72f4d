import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField';
import { useFieldInput, type FieldBinding } from './useFieldInput';

export type FormTextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  TextFieldProps;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  return <TextField {...useFieldInput({ control, name })} {...props} />;
}

export function FormNumberField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return <FormTextField variant="number" {...props} />;
}

export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  return <FormNumberField prefix="$" {...props} />;
}
