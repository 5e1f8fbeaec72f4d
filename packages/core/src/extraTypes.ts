export const EXTRA_TYPES = ['perDiem', 'mealTicket', 'mileage', 'misc'] as const;
export type ExtraType = (typeof EXTRA_TYPES)[number];

export interface ExtraTypeRule {
  /** The field of an extra that holds its quantity, and the `DecimalKind` of that field. */
  quantityField: 'amount' | 'miles';
  isTaxableByDefault: boolean;
}

export const EXTRA_TYPE_RULES: Readonly<Record<ExtraType, ExtraTypeRule>> = {
  perDiem: { quantityField: 'amount', isTaxableByDefault: false },
  mealTicket: { quantityField: 'amount', isTaxableByDefault: true },
  mileage: { quantityField: 'miles', isTaxableByDefault: false },
  misc: { quantityField: 'amount', isTaxableByDefault: true },
};
