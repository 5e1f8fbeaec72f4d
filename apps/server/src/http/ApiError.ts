import { MAX_CHANGES_PER_PUSH, type ApiErrorCode } from '@kilowage/core';

/** `invalid_change` appears only inside a push result, so it has no HTTP status. */
type ResponseErrorCode = Exclude<ApiErrorCode, 'invalid_change'>;

const ERROR_RESPONSES: Record<ResponseErrorCode, [statusCode: number, defaultMessage: string]> = {
  invalid_request: [400, 'The request is malformed.'],
  common_password: [400, 'The password is among the most common passwords.'],
  invalid_credentials: [401, 'The e-mail address or password is wrong.'],
  invalid_recovery_code: [401, 'The e-mail address or recovery code is wrong.'],
  invalid_token: [401, 'The token is missing, invalid, expired or revoked.'],
  account_deleted: [401, 'The account has been deleted.'],
  not_found: [404, 'No route matches the method and path.'],
  email_taken: [409, 'An account with this e-mail address exists.'],
  pull_required: [409, 'A change would replace a version stored after cursor.'],
  payload_too_large: [413, 'The request body exceeds the limit of the route.'],
  batch_too_large: [413, `changes must hold at most ${MAX_CHANGES_PER_PUSH} elements.`],
  too_many_requests: [429, 'The rate limit is exceeded; retry after Retry-After seconds.'],
  internal_error: [500, 'The server failed to process the request.'],
  service_unavailable: [503, 'The database is unavailable.'],
};

interface ApiErrorOptions {
  message?: string;
  retryAfterSeconds?: number;
}

/** A failure whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    readonly code: ResponseErrorCode,
    options: ApiErrorOptions = {},
  ) {
    const [statusCode, defaultMessage] = ERROR_RESPONSES[code];
    super(options.message ?? defaultMessage);
    this.statusCode = statusCode;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
