import {
  estimatePartialPeriod,
  EXTRA_TYPE_RULES,
  formatCurrency,
  formatRate,
  type CalendarDate,
  type DecimalString,
  type Extra,
  type ExtraType,
} from '@kilowage/core';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  FormMoneyField,
  FormNumberField,
  FormTextField,
} from '../../components/form/FormTextField';
import { omitZero } from '../../components/form/inputText';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { FormSheet } from '../../features/forms/FormSheet';
import { useProfile, useRecordStore } from '../../hooks/storeContexts';
import type { ItemEditor } from '../../hooks/useListEditor';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { useLocale } from '../../locales/LocaleContext';
import {
  extraFormSchema,
  formatQuantityInput,
  getExtraQuantity,
  type ExtraFormOutput,
} from './extraForm';
import { ExtraTypePicker } from './ExtraTypePicker';
import { useDateDeductions } from './useDateDeductions';
import { useLastQuantityText } from './useLastQuantityText';

interface ExtraSheetProps extends ItemEditor<Extra> {
  date: CalendarDate;
  dayMileageRate: DecimalString | null;
  onMileageRateChange(mileageRate: DecimalString): void;
}

export function ExtraSheet({
  item,
  date,
  dayMileageRate,
  onMileageRateChange,
  ...editor
}: ExtraSheetProps): ReactElement {
  const { t } = useLocale();
  const profile = useProfile();
  const updateProfile = useProfileUpdate();
  const updatePreferences = useRecordStore((state) => state.updatePreferences);
  const deductions = useDateDeductions(date);
  const getLastQuantityText = useLastQuantityText(date);
  // Fixed like the form's default values, so that a pull cannot hide a required field.
  const [knownMileageRate] = useState(omitZero(dayMileageRate ?? profile.mileageRate ?? '0'));
  const initialType = item?.type ?? 'perDiem';
  const form = useSchemaForm(extraFormSchema, {
    type: initialType,
    quantity: item
      ? formatQuantityInput(initialType, getExtraQuantity(item))
      : getLastQuantityText(initialType),
    taxable: item?.taxable ?? EXTRA_TYPE_RULES[initialType].isTaxableByDefault,
    label: item?.label ?? '',
    mileageRate: knownMileageRate,
  });
  const { control } = form;
  const values = useWatch({ control });
  const { type = initialType, quantity } = values;
  const { value: isTaxable, onChange: setIsTaxable } = useController({
    control,
    name: 'taxable',
  }).field;
  const isMileage = type === 'mileage';
  const isRemembered = !item && quantity !== '' && quantity === getLastQuantityText(type);

  function selectType(newType: ExtraType): void {
    const { quantityField, isTaxableByDefault } = EXTRA_TYPE_RULES[newType];
    // A typed amount carries over to another type in dollars; a remembered one does not.
    const keepsQuantity =
      quantity && !isRemembered && quantityField === EXTRA_TYPE_RULES[type].quantityField;
    form.reset(
      {
        ...form.getValues(),
        type: newType,
        taxable: isTaxableByDefault,
        quantity: keepsQuantity ? quantity : getLastQuantityText(newType),
      },
      { keepDefaultValues: Boolean(item ?? (keepsQuantity || values.label)) },
    );
  }

  function describeTakeHome(): string {
    const output = extraFormSchema.safeParse(values).data;
    if (!isTaxable || !output) return t(isTaxable ? 'extras.taxableHint' : 'extras.nonTaxableHint');
    const rateSnapshot = { ...profile, mileageRate: output.mileageRate };
    const day = { regHours: 0, ot1Hours: 0, ot2Hours: 0, rateSnapshot, extras: [output.fields] };
    return t('extras.takeHomeHint', {
      amount: formatCurrency(estimatePartialPeriod([day], deductions).takeHome),
    });
  }

  async function saveExtra({ fields, mileageRate }: ExtraFormOutput): Promise<void> {
    if (mileageRate && !knownMileageRate)
      await updateProfile((storedProfile) => ({ ...storedProfile, mileageRate }));
    await updatePreferences({ lastExtraQuantities: { [fields.type]: getExtraQuantity(fields) } });
    if (mileageRate && mileageRate !== dayMileageRate) onMileageRateChange(mileageRate);
    await editor.saveItem(fields);
  }

  return (
    <FormSheet
      title={t(item ? 'extras.edit' : 'extras.add')}
      form={form}
      submitLabel={t(item ? 'common.done' : `extras.submit.${type}`)}
      removeButton={item && { label: t('extras.remove'), onPress: () => void editor.removeItem() }}
      onSubmit={saveExtra}
      onClose={editor.closeEditor}
    >
      <ExtraTypePicker value={type} onChange={selectType} />
      <FormNumberField
        control={control}
        name="quantity"
        label={t(isMileage ? 'extras.miles' : 'common.amount')}
        prefix={isMileage ? undefined : '$'}
        suffix={isRemembered ? t('extras.remembered') : undefined}
        hint={
          isMileage && knownMileageRate
            ? t('mileage.summary', { rate: formatRate(knownMileageRate) })
            : undefined
        }
      />
      {isMileage && !knownMileageRate && (
        <FormMoneyField
          control={control}
          name="mileageRate"
          label={t('mileage.rate')}
          suffix={t('mileage.perMile')}
          hint={t('mileage.firstUseHint')}
        />
      )}
      <ListCard>
        <ListRow
          title={t('extras.taxable')}
          subtitle={describeTakeHome()}
          accessory={
            <Toggle label={t('extras.taxable')} value={isTaxable} onChange={setIsTaxable} />
          }
        />
      </ListCard>
      <FormTextField
        control={control}
        name="label"
        label={t('extras.label')}
        placeholder={t('extras.label')}
        isLabelHidden
      />
    </FormSheet>
  );
}
