import type { z } from 'zod';
import type { DecimalKind } from '../decimalRules';
import { createDecimalSchema } from './primitives';

/** Builds a refinement for `valueField`, a decimal whose kind depends on a sibling mode field. */
export function createModeValueCheck<Field extends string, Parent extends Record<Field, string>>(
  valueField: Field,
  getKind: (parent: Parent) => DecimalKind,
): (parent: Parent, context: z.RefinementCtx) => void {
  return (parent, context) => {
    const { error } = createDecimalSchema(getKind(parent)).safeParse(parent[valueField]);
    for (const { message } of error?.issues ?? []) {
      context.addIssue({ code: 'custom', message, path: [valueField], continue: false });
    }
  };
}
