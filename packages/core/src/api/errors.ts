import { z } from 'zod';

export type ApiErrorCode =
  | 'invalid_request'
  | 'common_password'
  | 'invalid_credentials'
  | 'invalid_recovery_code'
  | 'invalid_token'
  | 'account_deleted'
  | 'not_found'
  | 'email_taken'
  | 'pull_required'
  | 'payload_too_large'
  | 'batch_too_large'
  | 'too_many_requests'
  | 'invalid_change'
  | 'internal_error'
  | 'service_unavailable';

/** `code` is an `ApiErrorCode`, or a code that a newer server has added. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
