import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button, type ButtonProps } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from './ActionButton';

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  removeButton?: Pick<ButtonProps, 'label' | 'onPress'> | null;
  /** An error of no single field. The footer keeps it in view. */
  formError?: ReactNode;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(output: Output): Promise<void> | void;
  onClose(): void;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>(
  props: FormSheetProps<Values, Output>,
): ReactElement {
  const { title, form, submitLabel, removeButton, formError, onSubmit, onClose, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const submitAction = useAsyncAction(
    form.handleSubmit(async (output) => {
      await onSubmit(output);
      onClose();
    }),
  );
  return (
    <Sheet
      title={title}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <>
          {formError}
          <ActionButton action={submitAction} label={submitLabel} />
        </>
      }
    >
      {children}
      {removeButton && (
        <Button {...removeButton} variant="link" tone="danger" icon="trash-outline" />
      )}
    </Sheet>
  );
}
