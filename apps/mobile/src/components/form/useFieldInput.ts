import { useContext } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import type { TextInput } from 'react-native';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';
import { ScrollToInputContext } from './InputScrollProvider';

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
  const scrollToInput = useContext(ScrollToInputContext);

  // Focus alone leaves the error below the input hidden, and does not move a focused input.
  function focusInput(input: TextInput): void {
    if (binding.control.getFieldState(binding.name).invalid) scrollToInput?.(input);
    input.focus();
  }

  return {
    ref: (input: TextInput | null) => ref(input && { focus: () => focusInput(input) }),
    value,
    onChangeText: onChange,
    onBlur,
    error: error && describeValidationError(t, error.message ?? ''),
  };
}
