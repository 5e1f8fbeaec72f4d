import { z } from 'zod';
import { MAX_RATE_SETS } from '../limits';
import { deductionSettingsSchema } from './deductions';
import { createIssueParams, periodBoundarySchema } from './primitives';
import { rateSetSchema, ratesSchema } from './rates';

export const PERIOD_TYPES = ['weekly', 'biweekly', 'semimonthly'] as const;

export const payScheduleSchema = z.object({
  periodType: z.enum(PERIOD_TYPES),
  periodAnchor: periodBoundarySchema,
});
export type PaySchedule = z.infer<typeof payScheduleSchema>;

const deductionVersionSchema = deductionSettingsSchema.safeExtend({
  effectiveFrom: periodBoundarySchema,
});
export type DeductionVersion = z.infer<typeof deductionVersionSchema>;

/**
 * The top-level deduction fields are the latest version, in force from `effectiveFrom`
 * (absent: from the beginning). `earlierDeductions` holds the superseded versions, oldest first.
 * A `regRate` of 0 means that the worker has not set a rate.
 */
export const payProfileSchema = deductionSettingsSchema.safeExtend({
  ...ratesSchema.shape,
  ...payScheduleSchema.shape,
  rateSets: z
    .array(rateSetSchema)
    .max(MAX_RATE_SETS, createIssueParams('too_many_rate_sets'))
    .optional(),
  effectiveFrom: periodBoundarySchema.optional(),
  earlierDeductions: z.array(deductionVersionSchema).optional(),
});
export type PayProfile = z.infer<typeof payProfileSchema>;
