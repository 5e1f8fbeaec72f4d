import { areRatesEqual, type Rates, type RateSnapshot } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Caption } from '../../components/Caption';
import { FormMoneyField } from '../../components/form/FormTextField';
import { FormSheet } from '../../features/forms/FormSheet';
import { RatesFields } from '../../features/profile/RatesFields';
import { useRatesForm } from '../../features/profile/ratesForm';
import { useLocale } from '../../locales/LocaleContext';

interface DayRatesSheetProps {
  snapshot: RateSnapshot;
  onChange(snapshot: RateSnapshot): void;
  onClose(): void;
}

export function DayRatesSheet({ snapshot, onChange, onClose }: DayRatesSheetProps): ReactElement {
  const { t } = useLocale();
  const form = useRatesForm(snapshot);

  function applyRates(rates: Rates): void {
    // An emptied mileage rate keeps its value, because the day's miles depend on it.
    const mileageRate = rates.mileageRate ?? snapshot.mileageRate;
    const isMileageRateAdded = snapshot.mileageRate === null && mileageRate !== null;
    if (areRatesEqual(snapshot, rates) && !isMileageRateAdded) return;
    onChange({ ...snapshot, ...rates, mileageRate, hasRateOverride: true });
  }

  return (
    <FormSheet
      title={t('dayEditor.dayRates')}
      form={form}
      submitLabel={t('dayEditor.applyDayRates')}
      onSubmit={applyRates}
      onClose={onClose}
    >
      <Caption>{t('dayEditor.dayRatesHint')}</Caption>
      <RatesFields form={form} />
      <FormMoneyField
        control={form.control}
        name="mileageRate"
        label={t('mileage.rate')}
        suffix={t('mileage.perMile')}
      />
    </FormSheet>
  );
}
