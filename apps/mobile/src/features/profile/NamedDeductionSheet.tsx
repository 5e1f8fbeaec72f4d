import {
  createDependentInputParser,
  createPositiveInputSchema,
  DEDUCTION_MODES,
  DEDUCTION_VALUE_KINDS,
  nameSchema,
  type NamedDeduction,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { ChipGroup } from '../../components/ChipGroup';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { ItemEditor } from '../../hooks/useListEditor';
import { useLocale } from '../../locales/LocaleContext';
import { FormSheet } from '../forms/FormSheet';
import { formatDeductionInput } from './deductionsForm';
import { DeductionValueField } from './DeductionValueField';

const namedDeductionFormSchema = z
  .object({
    name: z.string().trim().pipe(nameSchema),
    mode: z.enum(DEDUCTION_MODES),
    value: z.string(),
  })
  .transform(
    createDependentInputParser('value', ({ mode }) =>
      createPositiveInputSchema(DEDUCTION_VALUE_KINDS[mode]),
    ),
  );

export function NamedDeductionSheet({
  item,
  saveItem,
  removeItem,
  closeEditor,
}: ItemEditor<NamedDeduction>): ReactElement {
  const { t } = useLocale();
  const form = useSchemaForm(
    namedDeductionFormSchema,
    item
      ? { ...item, value: formatDeductionInput(item.mode, item.value) }
      : { name: '', mode: 'pctGross', value: '' },
  );
  const { control } = form;
  const { value: mode, onChange: setMode } = useController({
    control,
    name: 'mode',
    rules: { deps: 'value' },
  }).field;
  return (
    <FormSheet
      title={t(item ? 'deductions.editNamed' : 'deductions.addNamed')}
      form={form}
      submitLabel={t('common.done')}
      removeButton={
        item && { label: t('deductions.removeNamed'), onPress: () => void removeItem() }
      }
      onSubmit={saveItem}
      onClose={closeEditor}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('deductions.namePlaceholder')}
      />
      <ChipGroup
        label={t('deductions.mode')}
        options={DEDUCTION_MODES.map((value) => ({ value, label: t(`deductions.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <DeductionValueField control={control} name="value" mode={mode} label={t('common.amount')} />
    </FormSheet>
  );
}
