import {
  createOptionalTextInputSchema,
  createRateSnapshot,
  createZeroDefaultInputSchema,
  dayLogDataSchema,
  noteSchema,
  tryParseDecimalInput,
  type DayLog,
  type DayLogData,
  type Extra,
  type PayProfile,
  type RateSnapshot,
} from '@kilowage/core';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { SchemaForm } from '../../components/form/useSchemaForm';

const hoursInputSchema = createZeroDefaultInputSchema('hours').transform(Number);

export const dayFormSchema = z
  .object({
    id: z.string(),
    regHours: hoursInputSchema,
    ot1Hours: hoursInputSchema,
    ot2Hours: hoursInputSchema,
    note: createOptionalTextInputSchema(noteSchema),
    rateSnapshot: z.custom<RateSnapshot>(),
    extras: z.array(z.custom<Extra>()),
  })
  .transform((day): z.input<typeof dayLogDataSchema> => day)
  .pipe(dayLogDataSchema);

export type DayForm = SchemaForm<typeof dayFormSchema>;
export type DayFormValues = z.input<typeof dayFormSchema>;

export function toDayFormValues({
  id,
  regHours,
  ot1Hours,
  ot2Hours,
  note,
  rateSnapshot,
  extras,
}: DayLog): DayFormValues {
  return {
    id,
    regHours: String(regHours),
    ot1Hours: String(ot1Hours),
    ot2Hours: String(ot2Hours),
    note: note ?? '',
    rateSnapshot,
    extras,
  };
}

export function createEmptyDayValues(profile: PayProfile, id: string): DayFormValues {
  return {
    id,
    regHours: '0',
    ot1Hours: '0',
    ot2Hours: '0',
    note: '',
    rateSnapshot: createRateSnapshot(profile),
    extras: [],
  };
}

/** The day as typed so far, for previews. Invalid hours count as 0 while their error is showing. */
export function useDraftDay(control: DayForm['control']): Omit<DayLogData, 'id' | 'note'> {
  const [regText, ot1Text, ot2Text, rateSnapshot, extras] = useWatch({
    control,
    name: ['regHours', 'ot1Hours', 'ot2Hours', 'rateSnapshot', 'extras'],
  });
  const parseHours = (text: string): number => Number(tryParseDecimalInput(text, 'hours'));
  return {
    regHours: parseHours(regText),
    ot1Hours: parseHours(ot1Text),
    ot2Hours: parseHours(ot2Text),
    rateSnapshot,
    extras,
  };
}
