const KIB = 1024;
const MIB = 1024 * KIB;

export const DEFAULT_BODY_LIMIT_BYTES = 8 * KIB;
export const MAX_CHANGE_BYTES = 32 * KIB;
/** A profile accumulates deduction versions, and a user has only one. */
export const MAX_PROFILE_CHANGE_BYTES = 384 * KIB;
/** Holds a full batch in which every change has its maximum size. */
export const PUSH_BODY_LIMIT_BYTES = 16 * MIB;
export const MAX_CHANGE_DEPTH = 32;
export const MAX_CHANGES_PER_PAGE = 500;

export const REQUEST_TIMEOUT_MS = 60_000;
export const REQUEST_RATE_WINDOW_SECONDS = 60;
export const AUTH_ATTEMPT_WINDOW_SECONDS = 15 * 60;
export const MAX_FAILED_ATTEMPTS_PER_ACCOUNT = 10;

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const REFRESH_TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;
