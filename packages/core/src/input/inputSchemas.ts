import { z } from 'zod';
import type { DecimalKind, DecimalString } from '../decimalRules';
import { parseDecimalInput } from './parseDecimalInput';

/** Parses typed text; an empty input becomes null. */
export function createOptionalInputSchema(
  kind: DecimalKind,
): z.ZodType<DecimalString | null, string> {
  return z.string().transform((input, context) => {
    const result = parseDecimalInput(input, kind);
    if (result.isValid) return result.value;
    context.issues.push({ code: 'custom', message: `${result.errorCode}:${kind}`, input });
    return z.NEVER;
  });
}

export function createZeroDefaultInputSchema(kind: DecimalKind): z.ZodType<DecimalString, string> {
  return createOptionalInputSchema(kind).transform((value) => value ?? '0');
}

export function createRequiredInputSchema(kind: DecimalKind): z.ZodType<DecimalString, string> {
  return createOptionalInputSchema(kind).pipe(z.string('required'));
}

export function createPositiveInputSchema(kind: DecimalKind): z.ZodType<DecimalString, string> {
  return createRequiredInputSchema(kind).refine((value) => value !== '0', 'must_be_positive');
}

/** Trims typed text and validates it with `schema`; an empty input becomes null. */
export function createOptionalTextInputSchema(
  schema: z.ZodString,
): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .pipe(schema)
    .transform((text) => text || null);
}

/** Builds a transform that parses `valueField` with the schema that its sibling fields select. */
export function createDependentInputParser<
  Field extends string,
  Values extends Record<Field, string>,
>(
  valueField: Field,
  getSchema: (values: Values) => z.ZodType<DecimalString, string>,
): (values: Values, context: z.RefinementCtx) => Values {
  return (values, context) => {
    const { data, error } = getSchema(values).safeParse(values[valueField]);
    for (const { message } of error?.issues ?? []) {
      context.issues.push({
        code: 'custom',
        message,
        path: [valueField],
        input: values[valueField],
      });
    }
    return { ...values, [valueField]: data };
  };
}
