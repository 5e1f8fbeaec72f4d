import { changeSchema, type Change, type PushResult } from '@kilowage/core';
import { MAX_CHANGE_BYTES, MAX_CHANGE_DEPTH, MAX_PROFILE_CHANGE_BYTES } from '../limits';

const MAX_REPORTED_ISSUES = 5;

export type ChangeValidation =
  { status: 'valid'; change: Change } | Extract<PushResult, { status: 'rejected' }>;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (!isObject(value)) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

/** The schemas keep unknown fields uninspected, so only these limits bound them. */
function findLimitViolation(candidate: unknown): string | undefined {
  // Depth comes first, because JSON.stringify overflows the stack on a deeply nested value.
  if (exceedsDepth(candidate, MAX_CHANGE_DEPTH))
    return `nested deeper than ${MAX_CHANGE_DEPTH} levels`;
  const isProfile = isObject(candidate) && candidate.entity === 'payProfile';
  const maxBytes = isProfile ? MAX_PROFILE_CHANGE_BYTES : MAX_CHANGE_BYTES;
  const byteCount = Buffer.byteLength(JSON.stringify(candidate));
  return byteCount > maxBytes ? `larger than ${maxBytes} bytes` : undefined;
}

function rejectChange(message: string): ChangeValidation {
  return { status: 'rejected', error: { code: 'invalid_change', message } };
}

/** A rejection's message lists `path: cause` pairs, separated by semicolons. */
export function validateChange(candidate: unknown): ChangeValidation {
  const limitViolation = findLimitViolation(candidate);
  if (limitViolation) return rejectChange(`change: ${limitViolation}`);
  const result = changeSchema.safeParse(candidate);
  if (result.success) return { status: 'valid', change: result.data };
  return rejectChange(
    result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => `${path.join('.') || 'change'}: ${message}`)
      .join('; '),
  );
}
