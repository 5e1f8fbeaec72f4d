import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { useFormState } from 'react-hook-form';
import { useLeaveGuard, type LeaveGuard } from '../../hooks/useLeaveGuard';
import type { DayForm } from './dayForm';

export type DayFormGuardHandle = Omit<LeaveGuard, 'discardDialog'>;

/** The only subscriber to `isDirty`, so that the first edit does not render the whole editor again. */
export function DayFormGuard({
  control,
  ref,
}: Pick<DayForm, 'control'> & { ref: Ref<DayFormGuardHandle> }): ReactNode {
  const { isDirty } = useFormState({ control });
  const { discardDialog, ...guard } = useLeaveGuard(isDirty);
  useImperativeHandle(ref, () => guard);
  return discardDialog;
}
