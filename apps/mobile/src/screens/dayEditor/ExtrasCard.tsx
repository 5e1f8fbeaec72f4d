import { MAX_EXTRAS_PER_DAY, type CalendarDate, type Extra } from '@kilowage/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { describeExtraAmount } from '../../features/days/describeDay';
import { useListEditor } from '../../hooks/useListEditor';
import { describeValidationError } from '../../locales/describeValidationError';
import { useLocale } from '../../locales/LocaleContext';
import { joinDetails } from '../../locales/units';
import type { DayForm } from './dayForm';
import { EXTRA_ICONS } from './extraIcons';
import { ExtraSheet } from './ExtraSheet';

export function ExtrasCard({
  control,
  date,
}: Pick<DayForm, 'control'> & { date: CalendarDate }): ReactElement {
  const { t } = useLocale();
  const { value: extras, onChange: setExtras } = useController({ control, name: 'extras' }).field;
  const { value: snapshot, onChange: setSnapshot } = useController({
    control,
    name: 'rateSnapshot',
  }).field;
  const { editor, openEditor } = useListEditor<Extra>((getUpdatedItems) =>
    setExtras(getUpdatedItems(extras)),
  );
  const isFull = extras.length >= MAX_EXTRAS_PER_DAY;
  return (
    <>
      <ListCard>
        {extras.map((extra) => {
          const typeName = t(`extraTypes.${extra.type}`);
          const setTaxable = (taxable: boolean): void =>
            setExtras(extras.map((other) => (other === extra ? { ...extra, taxable } : other)));
          return (
            <ListRow
              key={extra.id}
              icon={EXTRA_ICONS[extra.type]}
              tone="extras"
              title={joinDetails([typeName, extra.label])}
              subtitle={describeExtraAmount(extra, snapshot)}
              onPress={() => openEditor(extra)}
              accessory={
                <Toggle
                  label={t('extras.typeTaxable', { type: typeName })}
                  caption={t('extras.taxable')}
                  value={extra.taxable}
                  onChange={setTaxable}
                />
              }
            />
          );
        })}
        <Button
          variant="link"
          tone="extras"
          icon="add"
          isDisabled={isFull}
          label={isFull ? describeValidationError(t, 'too_many_extras') : t('extras.add')}
          onPress={() => openEditor(null)}
        />
      </ListCard>
      {editor && (
        <ExtraSheet
          {...editor}
          date={date}
          dayMileageRate={snapshot.mileageRate}
          onMileageRateChange={(mileageRate) => setSnapshot({ ...snapshot, mileageRate })}
        />
      )}
    </>
  );
}
