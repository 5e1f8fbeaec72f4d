export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const MAX_HOURS_PER_DAY = 24;
export const HOUR_STEP = 0.5;
export const MAX_NOTE_LENGTH = 500;
export const MAX_LABEL_LENGTH = 60;
export const MAX_EXTRAS_PER_DAY = 20;
export const MAX_RATE_SETS = 10;
export const MAX_NAMED_DEDUCTIONS = 10;

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CHANGES_PER_PUSH = 500;
