import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/isDatabaseUnavailable';
import { ApiError } from './ApiError';

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const message = `The request body exceeds ${request.routeOptions.bodyLimit} bytes.`;
    return new ApiError('payload_too_large', { message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', { message: error.message });
  }
  request.log.error({ err: error }, 'request failed');
  return new ApiError(isDatabaseUnavailable(error) ? 'service_unavailable' : 'internal_error');
}

/** Answers every failure as `{ code, message }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, retryAfterSeconds } = toApiError(error, request);
  if (retryAfterSeconds !== undefined) reply.header('Retry-After', retryAfterSeconds);
  reply.code(statusCode).send({ code, message });
}

export function handleNotFound(): never {
  throw new ApiError('not_found');
}
