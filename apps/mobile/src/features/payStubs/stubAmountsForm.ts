import { createOptionalInputSchema, type StubWithholdings } from '@kilowage/core';
import { formatMoneyInput } from '../../components/form/inputText';

export const optionalAmountInputSchema = createOptionalInputSchema('periodAmount');

export const withholdingInputShape = {
  fedTax: optionalAmountInputSchema,
  stateTax: optionalAmountInputSchema,
  fica: optionalAmountInputSchema,
  otherWithhold: optionalAmountInputSchema,
};

export function toStubAmountInputs(
  stub: StubWithholdings | undefined,
): Record<keyof StubWithholdings, string> {
  return {
    grossEarnings: formatMoneyInput(stub?.grossEarnings),
    fedTax: formatMoneyInput(stub?.fedTax),
    stateTax: formatMoneyInput(stub?.stateTax),
    fica: formatMoneyInput(stub?.fica),
    otherWithhold: formatMoneyInput(stub?.otherWithhold),
  };
}
