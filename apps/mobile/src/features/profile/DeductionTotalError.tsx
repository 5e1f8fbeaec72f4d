import type { ReactElement } from 'react';
import { CrossFieldError } from '../../components/form/CrossFieldError';
import { deductionsFormSchema, type DeductionsForm } from './deductionsForm';

export function DeductionTotalError({ control }: Pick<DeductionsForm, 'control'>): ReactElement {
  return <CrossFieldError control={control} schema={deductionsFormSchema} issuePath="totalPct" />;
}
