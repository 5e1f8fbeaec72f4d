import { ZodError } from 'zod';
import { describeValidationError } from '../locales/describeValidationError';
import type { MessageKey, Translate } from '../locales/messages';
import { ApiError, type ApiFailure } from '../services/api/apiError';

const REFUSAL_MESSAGES: Partial<Record<string, MessageKey>> = {
  invalid_credentials: 'errors.wrongPassword',
  invalid_recovery_code: 'errors.invalidRecoveryCode',
};

function describeApiFailure(t: Translate, failure: ApiFailure): string {
  switch (failure.kind) {
    case 'refused':
      return t(REFUSAL_MESSAGES[failure.code] ?? 'errors.refused');
    case 'rateLimited':
      return t('errors.rateLimited', {
        count: Math.max(1, Math.ceil(failure.retryAfterMs / 60_000)),
      });
    default:
      return t(`errors.${failure.kind}`);
  }
}

/** Translates what an action threw. An error from neither the API nor a schema gets `fallbackKey`. */
export function describeError(
  t: Translate,
  error: unknown,
  fallbackKey: MessageKey = 'errors.writeFailed',
): string {
  if (error instanceof ApiError) return describeApiFailure(t, error.failure);
  if (error instanceof ZodError) return describeValidationError(t, error.issues[0]?.message ?? '');
  return t(fallbackKey);
}

/** A null `failure` is a failure of the phone's own storage. */
export function describeSyncFailure(t: Translate, failure: ApiFailure | null): string {
  return failure ? describeApiFailure(t, failure) : t('errors.writeFailed');
}
