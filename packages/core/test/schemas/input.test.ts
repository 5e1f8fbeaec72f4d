import { expect, test } from 'vitest';
import {
  createOptionalInputSchema,
  createOptionalTextInputSchema,
  createPositiveInputSchema,
  createRequiredInputSchema,
  createZeroDefaultInputSchema,
  labelSchema,
  parseValidationMessage,
} from '../../src';
import { listIssues } from '../support/listIssues';

test('an empty input is null, zero or an error, by schema', () => {
  expect(createOptionalInputSchema('amount').parse(' ')).toBeNull();
  expect(createZeroDefaultInputSchema('percent').parse('')).toBe('0');
  expect(listIssues(createRequiredInputSchema('rate'), '')).toEqual(['required']);
  expect(listIssues(createPositiveInputSchema('rate'), '')).toEqual(['required']);
});

test('a positive input rejects zero in any notation', () => {
  expect(listIssues(createPositiveInputSchema('rate'), '$0.00')).toEqual(['must_be_positive']);
});

test.each([
  createOptionalInputSchema,
  createZeroDefaultInputSchema,
  createRequiredInputSchema,
  createPositiveInputSchema,
])('%o gives a canonical value or one issue', (createSchema) => {
  expect(createSchema('rate').parse('$58,40')).toBe('58.4');
  expect(listIssues(createSchema('rate'), '1001')).toEqual(['above_maximum:rate']);
});

test('text is trimmed before validation', () => {
  const schema = createOptionalTextInputSchema(labelSchema);
  expect(schema.parse('  ')).toBeNull();
  expect(schema.parse(` ${'a'.repeat(60)} `)).toBe('a'.repeat(60));
  expect(listIssues(schema, 'a'.repeat(61))).toEqual(['label_too_long']);
});

test.each([
  ['above_maximum:rate', 'above_maximum', 'rate'],
  ['required', 'required', null],
  ['Invalid input: expected string', 'invalid_value', null],
])('the message %j decodes to %s', (message, code, decimalKind) => {
  expect(parseValidationMessage(message)).toEqual({ code, decimalKind });
});
