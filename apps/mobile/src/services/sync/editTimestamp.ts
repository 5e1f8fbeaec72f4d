import type { RowVersion } from '@kilowage/core';

/** The edit time of a default value: every real version supersedes it. */
export const DEFAULT_VALUE_TIME_MS = 0;

export function isDefaultVersion({ updatedAt }: RowVersion): boolean {
  return Date.parse(updatedAt) === DEFAULT_VALUE_TIME_MS;
}

/** The result is later than `previousVersion`, even if that is dated in the future. */
export function calculateUpdatedAt(
  editTimeMs: number,
  previousVersion: RowVersion | undefined,
): string {
  const earliestTimeMs = previousVersion ? Date.parse(previousVersion.updatedAt) + 1 : 0;
  return new Date(Math.max(editTimeMs, earliestTimeMs)).toISOString();
}
