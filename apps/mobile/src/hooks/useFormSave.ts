import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';

/** Guards a screen's form, and saves it and goes back. An unchanged form writes nothing. */
export function useFormSave<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  saveOutput: (output: Output) => Promise<void>,
): { guard: LeaveGuard; saveAction: AsyncAction } {
  const { isDirty } = useFormState({ control: form.control });
  const guard = useLeaveGuard(isDirty);
  const saveAction = useAsyncAction(
    form.handleSubmit(async (output) => {
      if (isDirty) await saveOutput(output);
      guard.leaveScreen();
    }),
  );
  return { guard, saveAction };
}
