import { DatabaseError } from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** `pg` gives its own connection errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client .* is not queryable|Query read timeout|timeout exceeded)/;

/** Whether `error` or one of its causes is a lost, refused or timed-out database connection. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error instanceof DatabaseError) {
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  // PostgreSQL is the only peer that a handler makes system calls to.
  return (
    'syscall' in error ||
    DRIVER_MESSAGE_PATTERN.test(error.message) ||
    isDatabaseUnavailable(error instanceof AggregateError ? error.errors[0] : error.cause)
  );
}
