import { z } from 'zod';
import { timestampSchema } from '../schemas/primitives';
import { changeEnvelopeSchema } from '../sync/change';
import { apiErrorSchema } from './errors';

export const pullQuerySchema = z.object({ since: timestampSchema.optional() });

export const pullResponseSchema = z.object({
  changes: z.array(changeEnvelopeSchema),
  cursor: timestampSchema,
  hasMore: z.boolean(),
  serverTime: timestampSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** Each element is validated alone with `changeSchema`, so one invalid change blocks no other. */
export const pushRequestSchema = z.object({
  changes: z.array(z.unknown()),
  /** The batch is refused with `pull_required` if it would replace a version stored after this. */
  cursor: timestampSchema.nullish(),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('applied') }),
  z.object({ status: z.literal('stale'), winningChange: changeEnvelopeSchema }),
  z.object({ status: z.literal('rejected'), error: apiErrorSchema }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  results: z.array(pushResultSchema),
  serverTime: timestampSchema,
});
export type PushResponse = z.infer<typeof pushResponseSchema>;
