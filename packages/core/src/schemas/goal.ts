import Big from 'big.js';
import { z } from 'zod';
import type { CalendarDate } from '../dates';
import type { DecimalKind } from '../decimalRules';
import { createExtensibleObjectSchema } from './extensibleObject';
import { createModeValueCheck } from './modeValue';
import { createIssueParams, idSchema, periodBoundarySchema } from './primitives';

export const GOAL_TYPES = ['otHours', 'gross'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const GOAL_TARGET_KINDS: Readonly<Record<GoalType, DecimalKind>> = {
  otHours: 'goalHours',
  gross: 'periodAmount',
};

export const goalDataSchema = createExtensibleObjectSchema({
  id: idSchema,
  type: z.enum(GOAL_TYPES),
  target: z.string(),
  periodEnd: periodBoundarySchema.optional(),
})
  .superRefine(createModeValueCheck('target', (goal) => GOAL_TARGET_KINDS[goal.type]))
  .refine((goal) => new Big(goal.target).gt(0), {
    ...createIssueParams('must_be_positive'),
    path: ['target'],
  });

/** The stored form of a goal. Its `periodStart` is the row key. */
export type GoalData = z.infer<typeof goalDataSchema>;
export type Goal = GoalData & { periodStart: CalendarDate };
