import {
  estimatePartialPeriod,
  formatCurrency,
  hasFlatDeductions,
  type CalendarDate,
} from '@kilowage/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ErrorText } from '../../components/ErrorText';
import { Figure } from '../../components/Figure';
import { CrossFieldError } from '../../components/form/CrossFieldError';
import { Column, Row } from '../../components/Layout';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../locales/LocaleContext';
import { dayFormSchema, useDraftDay, type DayForm } from './dayForm';
import { useDateDeductions } from './useDateDeductions';
import type { DayEditorState } from './useDayEditor';

function PayPreview({
  control,
  date,
}: Pick<DayForm, 'control'> & { date: CalendarDate }): ReactElement {
  const { t } = useLocale();
  const deductions = useDateDeductions(date);
  const { takeHome, gross } = estimatePartialPeriod([useDraftDay(control)], deductions);
  return (
    <Column accessible testID="pay-preview" style={{ flex: 6 }}>
      <Caption weight="semibold" tone="success" isCompact>
        {t('pay.estimatedTakeHome')}
      </Caption>
      <Figure value={formatCurrency(takeHome)} />
      <Caption isCompact>{t('dayEditor.previewGross', { amount: formatCurrency(gross) })}</Caption>
      {hasFlatDeductions(deductions) && (
        <Caption variant="small" isCompact>
          {t('dayEditor.flatDeductionsExcluded')}
        </Caption>
      )}
    </Column>
  );
}

export function PayPreviewFooter({ editor }: { editor: DayEditorState }): ReactElement {
  const { t } = useLocale();
  const { control } = editor.form;
  const { isSubmitted } = useFormState({ control });
  const { runAction, errorMessage } = useAsyncAction(() => editor.saveDay());
  return (
    <>
      <CrossFieldError
        control={control}
        schema={dayFormSchema}
        issuePath="totalHours"
        ignoredMessage={isSubmitted ? undefined : 'empty_day'}
      />
      {isSubmitted && (
        <CrossFieldError control={control} schema={dayFormSchema} issuePath="rateSnapshot" />
      )}
      <ErrorText message={errorMessage} />
      <Row>
        <PayPreview control={control} date={editor.date} />
        <Column style={{ flex: 5 }}>
          <Button icon="checkmark" label={t('common.save')} onPress={runAction} />
        </Column>
      </Row>
    </>
  );
}
