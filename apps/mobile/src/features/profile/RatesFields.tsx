import { OVERTIME_KINDS } from '@kilowage/core';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FormMoneyField } from '../../components/form/FormTextField';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/LocaleContext';
import { OvertimeRateCard } from './OvertimeRateCard';
import type { RatesForm } from './ratesForm';

export function RatesFields({ form }: { form: RatesForm }): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <Card tone="reg" gap="sm">
        <Text variant="heading" tone="reg">
          {t('hourKinds.reg')}
        </Text>
        <FormMoneyField
          control={form.control}
          name="regRate"
          label={t('rates.regularRate')}
          isLabelHidden
          suffix={t('rates.perHour')}
        />
      </Card>
      {OVERTIME_KINDS.map((kind) => (
        <OvertimeRateCard key={kind} form={form} kind={kind} />
      ))}
    </>
  );
}
