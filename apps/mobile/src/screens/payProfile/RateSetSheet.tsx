import {
  applyRateSet,
  createDependentInputParser,
  createPositiveInputSchema,
  createZeroDefaultInputSchema,
  getHourlyRate,
  HOUR_KINDS,
  nameSchema,
  OVERTIME_KINDS,
  RATE_SET_MODES,
  RATE_SET_VALUE_KINDS,
  type RateSet,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormNumberField, FormTextField } from '../../components/form/FormTextField';
import { formatMoneyInput } from '../../components/form/inputText';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Row } from '../../components/Layout';
import { Statistic } from '../../components/Statistic';
import { FormSheet } from '../../features/forms/FormSheet';
import { MultiplierField } from '../../features/profile/MultiplierField';
import { findKindAboveRateLimit } from '../../features/profile/rateSetLimit';
import { multiplierInputShape } from '../../features/profile/ratesForm';
import { useProfile } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ItemEditor } from '../../hooks/useListEditor';
import { useLocale } from '../../locales/LocaleContext';
import { formatHourlyRate } from '../../locales/units';

const rateSetFormSchema = z
  .object({
    ...multiplierInputShape,
    name: z.string().trim().pipe(nameSchema),
    mode: z.enum(RATE_SET_MODES),
    value: z.string(),
  })
  .transform(
    createDependentInputParser('value', ({ mode }) =>
      // A premium of 0 makes a set that differs only in its multipliers.
      (mode === 'fixedRate' ? createPositiveInputSchema : createZeroDefaultInputSchema)(
        RATE_SET_VALUE_KINDS[mode],
      ),
    ),
  );

export function RateSetSheet({
  item,
  saveItem,
  removeItem,
  closeEditor,
}: ItemEditor<RateSet>): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const schema = rateSetFormSchema.refine(
    (rateSet) => !findKindAboveRateLimit(profile, [rateSet]),
    { error: 'rate_set_too_high', path: ['value'] },
  );
  const form = useSchemaForm(
    schema,
    item
      ? { ...item, value: item.mode === 'addPercent' ? item.value : formatMoneyInput(item.value) }
      : {
          name: '',
          mode: 'addPercent',
          value: '',
          ot1Mult: profile.ot1Mult,
          ot2Mult: profile.ot2Mult,
        },
  );
  const { control } = form;
  const { value: mode, onChange: setMode } = useController({
    control,
    name: 'mode',
    rules: { deps: 'value' },
  }).field;
  // The preview does not wait for a name.
  const draft = schema.safeParse({ ...useWatch({ control }), name: mode }).data;
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const removeAction = useAsyncAction(removeItem);

  return (
    <FormSheet
      title={t(item ? 'rateSets.edit' : 'rateSets.add')}
      form={form}
      submitLabel={t('common.save')}
      removeButton={
        item && { label: t('rateSets.delete'), onPress: () => setIsConfirmingRemoval(true) }
      }
      onSubmit={saveItem}
      onClose={closeEditor}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('rateSets.hint')}
      />
      <ChipGroup
        label={t('rateSets.mode')}
        options={RATE_SET_MODES.map((value) => ({ value, label: t(`rateSets.modes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      <FormNumberField
        control={control}
        name="value"
        label={t(`rateSets.valueLabels.${mode}`)}
        prefix={mode === 'addPercent' ? undefined : '$'}
        suffix={mode === 'addPercent' ? '%' : t('rates.perHour')}
        hint={t(mode === 'fixedRate' ? 'rateSets.fixedHint' : 'rateSets.premiumHint')}
      />
      {OVERTIME_KINDS.map((kind) => (
        <MultiplierField key={kind} control={control} name={`${kind}Mult`} kind={kind} />
      ))}
      {draft && (
        <Card tone="goal" padding="md" testID="rate-set-preview">
          <Row>
            {HOUR_KINDS.map((kind) => (
              <Statistic
                key={kind}
                label={t(`hourKinds.${kind}`)}
                value={formatHourlyRate(getHourlyRate(applyRateSet(profile, draft), kind))}
              />
            ))}
          </Row>
        </Card>
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          icon="trash"
          title={t('rateSets.deleteTitle')}
          message={t('rateSets.deleteMessage')}
          confirmLabel={t('common.delete')}
          error={removeAction.errorMessage}
          onConfirm={removeAction.runAction}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FormSheet>
  );
}
