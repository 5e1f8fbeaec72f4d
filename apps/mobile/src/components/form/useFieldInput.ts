import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FieldInput {
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

/** Connects a text input to a form field, and translates the field's error. */
export function useFieldInput<Values extends FieldValues, Output>(
  binding: FieldBinding<Values, Output>,
): FieldInput {
  const { t } = useLocale();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController(binding);
  return {
    ref,
    value,
    onChangeText: onChange,
    onBlur,
    error: error && describeValidationError(t, error.message ?? ''),
  };
}
