import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { ReportedError } from '../../hooks/useAsyncAction';
import { FIELD_REFUSAL_CODES } from '../../locales/describeValidationError';
import { hasErrorCode } from '../../services/api/apiError';

/** A rejection handler that shows each API error code of `fieldsByCode` beside its field. */
export function createRefusalHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldsByCode: Partial<Record<(typeof FIELD_REFUSAL_CODES)[number], FieldPath<Values>>>,
): (error: unknown) => never {
  return (error) => {
    const code = FIELD_REFUSAL_CODES.find((candidate) => hasErrorCode(error, candidate));
    const fieldName = code && fieldsByCode[code];
    if (!fieldName) throw error;
    setError(fieldName, { message: code }, { shouldFocus: true });
    throw new ReportedError();
  };
}
