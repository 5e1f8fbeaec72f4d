import type { FastifyRequest } from 'fastify';

interface SerializedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Logs the route pattern instead of the URL, whose path and query the client controls. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions.url, remoteAddress: request.ip };
}

function getStackFrames({ stack = '', message }: Error): string {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .join('\n');
}

/**
 * Keeps an allowlist of fields. Messages are dropped, because drizzle's holds the query
 * parameters, and those of PostgreSQL and `JSON.parse` quote their input.
 */
function serializeError(error: unknown): SerializedError {
  const message = '[redacted]';
  if (!(error instanceof Error)) return { type: typeof error, message, stack: '' };
  const { code, syscall, table, column, constraint } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    message,
    stack: getStackFrames(error),
    code,
    syscall,
    table,
    column,
    constraint,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export const LOG_SERIALIZERS = { req: serializeRequest, err: serializeError };
