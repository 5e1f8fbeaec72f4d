/** A Thursday. Its weekly period under the default profile is November 16 to 22. */
export const TODAY = '2026-11-19';

/** Evening in America/Chicago, where the UTC date is already the next day. */
export const DEFAULT_START_TIME = `${TODAY}T18:42:00-06:00`;
