import {
  createOptionalInputSchema,
  createRequiredInputSchema,
  HOUR_KINDS,
  type DateRange,
  type PayStub,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { Caption } from '../../components/Caption';
import { Card } from '../../components/Card';
import { FormMoneyField, FormNumberField } from '../../components/form/FormTextField';
import { formatMoneyInput } from '../../components/form/inputText';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { FormScreen } from '../../features/forms/FormScreen';
import {
  optionalAmountInputSchema,
  toStubAmountInputs,
  withholdingInputShape,
} from '../../features/payStubs/stubAmountsForm';
import { WithholdingGrid } from '../../features/profile/WithholdingGrid';
import { useAccount } from '../../hooks/storeContexts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLocale } from '../../locales/LocaleContext';
import { createPayStubEdit } from '../../services/records/rowEdits';

const hoursInputSchema = createOptionalInputSchema('stubHours').transform((hours) =>
  hours === null ? null : Number(hours),
);

const stubFormSchema = z.object({
  ...withholdingInputShape,
  grossEarnings: createRequiredInputSchema('periodAmount'),
  regHours: hoursInputSchema,
  ot1Hours: hoursInputSchema,
  ot2Hours: hoursInputSchema,
  nonTaxable: optionalAmountInputSchema,
  netPay: optionalAmountInputSchema,
});

interface StubFormProps {
  period: DateRange;
  stub?: PayStub;
  onSaved(): void;
  /** Replaces leaving the screen. */
  onCancel?(): void;
}

export function StubForm({ period, stub, onSaved, onCancel }: StubFormProps): ReactElement {
  const { t } = useLocale();
  const { formatPeriod } = useDateLabels();
  const { commitEdits } = useAccount();
  const form = useSchemaForm(stubFormSchema, {
    ...toStubAmountInputs(stub),
    regHours: String(stub?.regHours ?? ''),
    ot1Hours: String(stub?.ot1Hours ?? ''),
    ot2Hours: String(stub?.ot2Hours ?? ''),
    nonTaxable: formatMoneyInput(stub?.nonTaxable),
    netPay: formatMoneyInput(stub?.netPay),
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const guard = useLeaveGuard(isDirty, onCancel);
  const saveAction = useAsyncAction(
    form.handleSubmit(async (fields) => {
      if (stub && !isDirty) return onSaved();
      await commitEdits(({ generateUuid }) => [
        {
          ...createPayStubEdit({
            id: generateUuid(),
            ...stub,
            ...fields,
            periodStart: period.start,
            periodEnd: period.end,
          }),
          expectedData: stub ? createPayStubEdit(stub).data : null,
        },
      ]);
      onSaved();
    }),
  );

  return (
    <FormScreen
      title={t('payStub.check')}
      trailing={<Caption weight="semibold">{formatPeriod(period)}</Caption>}
      guard={guard}
      saveAction={saveAction}
      saveLabel={t('payStub.compare')}
    >
      <Card tone="success">
        <FormMoneyField
          control={control}
          name="grossEarnings"
          label={t('payStub.fields.grossEarnings')}
          hint={t('payStub.grossHint')}
        />
      </Card>
      <Caption align="center">{t('payStub.optionalHint')}</Caption>
      <Card gap="md">
        <Text variant="heading">{t('pay.hours')}</Text>
        <Row align="flex-start">
          {HOUR_KINDS.map((kind) => (
            <Column key={kind} flex gap="xs">
              <Caption aria-hidden weight="semibold" tone={kind}>
                {t(`hourKinds.${kind}`)}
              </Caption>
              <FormNumberField
                control={control}
                name={`${kind}Hours`}
                label={t('common.kindHours', { kind: t(`hourKinds.${kind}`) })}
                isLabelHidden
              />
            </Column>
          ))}
        </Row>
      </Card>
      <Card gap="md">
        <FormMoneyField
          control={control}
          name="nonTaxable"
          label={t('payStub.fields.nonTaxable')}
          hint={t('payStub.nonTaxableHint')}
        />
      </Card>
      <Card gap="md">
        <Text variant="heading">{t('deductions.withholding')}</Text>
        <WithholdingGrid
          renderField={(kind) => (
            <FormMoneyField control={control} name={kind} label={t(`deductionKinds.${kind}`)} />
          )}
        />
        <FormMoneyField control={control} name="netPay" label={t('payStub.fields.netPay')} />
      </Card>
    </FormScreen>
  );
}
