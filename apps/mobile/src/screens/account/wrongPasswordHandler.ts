import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { ReportedError } from '../../hooks/useAsyncAction';
import { hasErrorCode } from '../../services/api/apiError';

/** A rejection handler that shows `invalid_credentials` beside the field `name`. */
export function createWrongPasswordHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  name: FieldPath<Values>,
): (error: unknown) => never {
  return (error) => {
    if (!hasErrorCode(error, 'invalid_credentials')) throw error;
    setError(name, { message: 'wrong_password' }, { shouldFocus: true });
    throw new ReportedError();
  };
}
